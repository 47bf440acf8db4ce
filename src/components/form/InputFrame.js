import { StyleSheet, View } from 'react-native';
import { MIN_HEIGHTS, RADII } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';

/** The border is a separate layer, so that a change of its width does not move the content. */
export default function InputFrame({
  isFocused,
  hasError,
  style,
  children,
  ...viewProps
}) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]} {...viewProps}>
      {children}
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.border,
          isFocused && styles.focused,
          hasError && styles.invalid,
        ]}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    minHeight: MIN_HEIGHTS.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.surface,
  },
  border: {
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADII.input,
    pointerEvents: 'none',
  },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderWidth: 2, borderColor: colors.danger },
}));
