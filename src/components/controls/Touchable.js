import { useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useExclusiveCallback } from '../../hooks/useExclusiveCallback';
import { DoubleTapContext } from './DoubleTapGuard';

/**
 * The base of every control. `label` is the accessible name. When `onPress`
 * returns a promise, further presses are ignored until it settles.
 * `isRepeatable` allows taps in quick succession.
 */
export default function Touchable({
  label,
  role = 'button',
  onPress,
  disabled,
  isRepeatable,
  style,
  ...pressableProps
}) {
  const blockTouchesAt = useContext(DoubleTapContext);
  const handlePress = useExclusiveCallback(event => {
    // A press through a screen reader or a keyboard has no coordinates.
    const { pageX, pageY } = event.nativeEvent;
    if (pageX !== undefined && !isRepeatable) {
      blockTouchesAt({ pageX, pageY });
    }
    return onPress();
  });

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
