import { View } from 'react-native';
import { RADII } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';

export default function Card({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStyleHook(colors => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
