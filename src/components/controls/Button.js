import { StyleSheet } from 'react-native';
import { MIN_HEIGHTS, RADII, SPACING } from '../../constants/layout';
import ControlSurface from './ControlSurface';
import Touchable from './Touchable';

export default function Button({
  label,
  icon,
  variant = 'primary',
  ...touchableProps
}) {
  return (
    <Touchable label={label} {...touchableProps}>
      <ControlSurface
        variant={variant}
        icon={icon}
        label={label}
        textVariant="heading"
        style={styles.surface}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: {
    minHeight: MIN_HEIGHTS.control,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
});
