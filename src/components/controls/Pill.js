import { StyleSheet } from 'react-native';
import { MIN_HEIGHTS, SPACING } from '../../constants/layout';
import ControlSurface from './ControlSurface';
import Touchable from './Touchable';

/** A small button inside a full-size touch target. */
export default function Pill({
  label,
  accessibleName = label,
  variant = 'secondary',
  maxFontScale,
  isTall,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      label={accessibleName}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <ControlSurface
        variant={variant}
        label={label}
        maxFontScale={maxFontScale}
        style={[styles.surface, isTall && styles.tall]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_HEIGHTS.touchTarget,
    minWidth: MIN_HEIGHTS.touchTarget,
    justifyContent: 'center',
  },
  surface: {
    minHeight: MIN_HEIGHTS.pill,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  tall: { minHeight: MIN_HEIGHTS.iconButton },
});
