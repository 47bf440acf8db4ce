import { StyleSheet } from 'react-native';
import { MIN_HEIGHTS } from '../../constants/layout';
import ControlSurface from './ControlSurface';
import Touchable from './Touchable';

/** `isSmall` shrinks the visible circle and keeps the touch target. */
export default function IconButton({
  icon,
  variant = 'headerIcon',
  isSmall,
  ...touchableProps
}) {
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <ControlSurface
        variant={variant}
        icon={icon}
        iconSize={isSmall ? 20 : 22}
        style={isSmall ? styles.small : styles.target}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_HEIGHTS.iconButton,
    height: MIN_HEIGHTS.iconButton,
    alignItems: 'center',
    justifyContent: 'center',
  },
  small: { width: MIN_HEIGHTS.pill, height: MIN_HEIGHTS.pill },
});
