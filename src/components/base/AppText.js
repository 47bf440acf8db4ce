import { StyleSheet, Text } from 'react-native';
import { TEXT_STYLES } from '../../constants/typography';
import { useColors } from '../../hooks/useTheme';

/** `variant` is a key of TEXT_STYLES and `color` is a theme color name. */
export default function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}) {
  const colors = useColors();
  return (
    <Text
      style={[
        styles[variant],
        isCentered && styles.centered,
        isTabular && styles.tabular,
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
