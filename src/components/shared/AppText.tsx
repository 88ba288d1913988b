import {Text, type TextProps} from 'react-native';
import {
  getMaxFontScale,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(typography[variant].fontSize)}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
