import { Pressable, StyleSheet } from 'react-native';
import { useExclusiveCallback } from '../../hooks/useExclusiveCallback';

/**
 * The base of every control. `label` is the accessible name. When `onPress`
 * returns a promise, further presses are ignored until it settles.
 */
export default function Touchable({
  label,
  role = 'button',
  onPress,
  disabled,
  style,
  ...pressableProps
}) {
  const handlePress = useExclusiveCallback(() => onPress());
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
