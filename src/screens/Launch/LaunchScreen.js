import { View } from 'react-native';
import RotationIllustration from '../../components/base/RotationIllustration';
import { createStyleHook } from '../../hooks/useTheme';

/** Continues the native launch screen until the data has loaded. */
export default function LaunchScreen() {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading Rotacell"
      style={styles.screen}
    >
      <RotationIllustration size={180} isLogo />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.header },
}));
