import { ROW_LAYOUT } from '../../constants/layout';
import Icon from '../base/Icon';
import IconTile from '../base/IconTile';
import Touchable from '../controls/Touchable';
import RowText from './RowText';

export default function MenuRow({
  icon,
  title,
  subtitle,
  maxSubtitleLines,
  hasChevron,
  isDestructive,
  ...touchableProps
}) {
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      style={ROW_LAYOUT}
      {...touchableProps}
    >
      <IconTile name={icon} isDestructive={isDestructive} />
      <RowText
        title={title}
        titleColor={isDestructive ? 'danger' : 'text'}
        subtitle={subtitle}
        maxSubtitleLines={maxSubtitleLines}
      />
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </Touchable>
  );
}
