import { View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';
import Gradient from '../base/Gradient';

/** The gold-edged card inside a HeaderPanel. */
export default function HeroCard({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Gradient name="heroGradient" />
      <View style={styles.highlight} />
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  highlight: {
    position: 'absolute',
    top: -30,
    right: -28,
    width: 92,
    height: 92,
    borderRadius: RADII.round,
    backgroundColor: colors.accentHighlight,
  },
}));
