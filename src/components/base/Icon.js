import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useColors } from '../../hooks/useTheme';

/** A decorative icon. `color` is a theme color name. */
export default function Icon({ name, size = 20, color = 'text', style }) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      style={style}
      aria-hidden
    />
  );
}
