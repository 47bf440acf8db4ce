import { View } from 'react-native';
import AppText from '../../components/base/AppText';
import Touchable from '../../components/controls/Touchable';
import { MIN_HEIGHTS } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { createStyleHook } from '../../hooks/useTheme';
import { SECTIONS } from './sections';

/** The number of sets in each state. Pressing one selects its section. */
export default function SectionCounts({ rotation, onSelect }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {SECTIONS.map((section, index) => {
        const label = `${rotation[section.state].length} ${section.countLabel}`;
        return (
          <Touchable
            key={section.state}
            label={label}
            accessibilityHint="Scrolls to this section"
            onPress={() => onSelect(section)}
            style={styles.count}
          >
            {index > 0 && <View style={styles.separator} />}
            <AppText
              variant="caption"
              color="onHeaderMuted"

              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap' },
  count: {
    minHeight: MIN_HEIGHTS.iconButton,
    minWidth: MIN_HEIGHTS.iconButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  separator: {
    width: 2,
    height: 2,
    marginHorizontal: 5,
    borderRadius: 1,
    backgroundColor: colors.onHeaderMuted,
  },
}));
