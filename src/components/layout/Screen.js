import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme';

export default function Screen({ children }) {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
