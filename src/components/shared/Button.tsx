import {ActivityIndicator, StyleSheet} from 'react-native';
import {
  getHitSlop,
  radii,
  spacing,
  useIsLargeText,
  useTheme,
  type ColorName,
} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const variants = {
  primary: {fill: 'primary', content: 'onPrimary', border: 'transparent'},
  secondary: {fill: 'transparent', content: 'text', border: 'border'},
  tinted: {fill: 'primaryTint', content: 'primary', border: 'transparent'},
  surface: {fill: 'surface', content: 'text', border: 'border'},
  inverse: {
    fill: 'inverseSurface',
    content: 'onInverseSurface',
    border: 'transparent',
  },
  destructive: {fill: 'errorTint', content: 'error', border: 'transparent'},
  text: {fill: 'transparent', content: 'primary', border: 'transparent'},
  destructiveText: {
    fill: 'transparent',
    content: 'error',
    border: 'transparent',
  },
} as const satisfies Record<string, Record<string, ColorName>>;

const sizes = {
  large: {minHeight: 50, paddingHorizontal: 24, iconSize: 20, text: 'rowTitle'},
  medium: {
    minHeight: 44,
    paddingHorizontal: 18,
    iconSize: 18,
    text: 'bodyStrong',
  },
  small: {minHeight: 34, paddingHorizontal: 13, iconSize: 16, text: 'label'},
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const {colors} = useTheme();
  const {fill, content, border} = variants[variant];
  const {minHeight, paddingHorizontal, iconSize, text} = sizes[size];
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={getHitSlop(minHeight)}
      style={[
        styles.button,
        {
          minHeight,
          paddingHorizontal,
          backgroundColor: colors[fill],
          borderColor: colors[border],
        },
        isLargeText && styles.largeTextButton,
        variant === 'text' && styles.textButton,
        style,
      ]}
      {...touchableProps}>
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={iconSize} color={content} />
      )}
      <AppText
        variant={text}
        color={content}
        maxFontSizeMultiplier={1.8}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  largeTextButton: {paddingVertical: spacing.sm, paddingHorizontal: 14},
  textButton: {paddingHorizontal: 0},
  label: {flexShrink: 1, fontWeight: '700', textAlign: 'center'},
});
