import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role and the app's pressed and disabled states. */
export function Touchable({
  style,
  disabled,
  ...pressableProps
}: TouchableProps) {
  // A busy control's label reports progress, so it keeps its full contrast.
  const isDimmed = disabled && !pressableProps['aria-busy'];

  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        isDimmed && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.5},
});
