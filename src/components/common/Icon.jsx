import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useTheme } from 'react-native-paper';

/** A decorative icon. `color` is a key of the theme's colors, or a color value. */
export default function Icon({
  name,
  size = 22,
  color = 'onSurfaceVariant',
  style,
}) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
}
