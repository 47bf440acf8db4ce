import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColors } from '../hooks/useTheme';

/** Sets the color that shows behind screens during a transition. */
export default function ThemedNavigationContainer({ children }) {
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
