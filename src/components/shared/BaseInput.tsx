import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useContext} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {useTheme} from '../../theme';
import {SheetIdContext} from './sheetStore';

/** The themed text input inside TextField and SearchField. */
export function BaseInput({style, ...inputProps}: TextInputProps) {
  const {colors, scheme} = useTheme();
  // A sheet moves above the keyboard only for its own input component.
  const isInSheet = useContext(SheetIdContext) !== null;
  const Input = isInSheet ? BottomSheetTextInput : TextInput;

  return (
    <Input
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
    padding: 0,
    fontSize: 15,
    // The surrounding field draws the focus indicator.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
