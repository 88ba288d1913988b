import type {Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {spacing, useTheme} from '../../theme';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The themed text input inside TextField and SearchField. */
export function BaseInput({style, ...inputProps}: BaseInputProps) {
  const {colors, scheme} = useTheme();

  return (
    <TextInput
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[styles.input, {color: colors.text}, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: spacing.sm,
    paddingHorizontal: 0,
    fontSize: 15,
    // The surrounding field draws the focus indicator.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
