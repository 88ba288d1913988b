import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme, type ColorName} from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A computed color, such as a category's. Overrides `color`. */
  colorValue?: string;
}

/** A decorative glyph, hidden from screen readers: label the control around it. */
export function Icon({name, size = 20, color = 'text', colorValue}: IconProps) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colorValue ?? colors[color]}
    />
  );
}
