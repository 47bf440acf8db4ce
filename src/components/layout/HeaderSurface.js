import { View } from 'react-native';
import { CONTENT_COLUMN, RADII } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';
import Gradient from '../base/Gradient';

/** The dark, full-width background with rounded lower corners. */
export default function HeaderSurface({ style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, style]}>
      <Gradient name="appBarGradient" isHorizontal />
      <View style={CONTENT_COLUMN}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  surface: {
    borderBottomLeftRadius: RADII.panel,
    borderBottomRightRadius: RADII.panel,
    backgroundColor: colors.appBarGradient[1],
    overflow: 'hidden',
  },
}));
