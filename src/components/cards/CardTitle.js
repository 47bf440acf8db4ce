import { View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';
import AppText from '../base/AppText';
import Icon from '../base/Icon';

/** The dark strip at the top of a card, ending in a `count` or a `caption`. */
export default function CardTitle({ icon, title, count, caption }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <View style={styles.heading}>
        <Icon name={icon} size={16} color="accent" />
        <AppText
          role="heading"
          variant="overline"
          color="accent"
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      {count !== undefined && (
        <AppText variant="captionStrong" color="onHeader" isTabular>
          {count}
        </AppText>
      )}
      {caption && (
        <AppText variant="caption" color="onHeader">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.cardTitleBackground,
  },
  heading: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flexShrink: 1 },
}));
