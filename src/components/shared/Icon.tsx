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
  /** Grows with the text size, for an icon that is part of a line of text. */
  isInline?: boolean;
}

/** A decorative glyph, hidden from screen readers: label the control around it. */
export function Icon({
  name,
  size = 20,
  color = 'text',
  colorValue,
  isInline = false,
}: IconProps) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      allowFontScaling={isInline}
      maxFontSizeMultiplier={2}
      name={name}
      size={size}
      color={colorValue ?? colors[color]}
    />
  );
}
