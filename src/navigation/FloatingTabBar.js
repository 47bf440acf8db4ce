import { Platform, useWindowDimensions, View } from 'react-native';
import ControlSurface from '../components/controls/ControlSurface';
import Touchable from '../components/controls/Touchable';
import { CONTENT_COLUMN, RADII, TAB_BAR_HEIGHT } from '../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../constants/typography';
import { useBottomOffsets, useIsCompact } from '../hooks/useLayout';
import { createStyleHook } from '../hooks/useTheme';

const TAB_ICONS = { Home: 'home-variant', Sets: 'view-grid', Settings: 'cog' };

// React Native maps the tab role to no iOS accessibility trait.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export default function FloatingTabBar({ state, navigation }) {
  const styles = useStyles();
  const { barOffset } = useBottomOffsets();
  const { fontScale } = useWindowDimensions();
  const hasIcons = !useIsCompact() || fontScale <= 1;

  return (
    <View style={[styles.frame, { bottom: barOffset }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const icon = isSelected
            ? TAB_ICONS[name]
            : `${TAB_ICONS[name]}-outline`;
          return (
            <Touchable
              key={key}
              role={TAB_ROLE}
              label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <ControlSurface
                variant={isSelected ? 'accent' : 'headerMuted'}
                icon={hasIcons && icon}
                label={name}
                maxFontScale={MAX_BAR_FONT_SCALE}
                style={styles.tabSurface}
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: { ...CONTENT_COLUMN, position: 'absolute' },
  bar: {
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: 7,
    borderWidth: 1,
    borderColor: colors.headerControl,
    borderRadius: RADII.round,
    backgroundColor: colors.header,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  tab: { flex: 1 },
  tabSurface: { flex: 1, gap: 5 },
}));
