import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {createStyles, radii, spacing, useTheme} from '../../theme';
import {AppText, FieldError} from '../shared';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  value: string;
  onChange: (code: string) => void;
  error?: string;
}

/** One box per digit, under a single transparent input that takes typing, paste and autofill. */
export function CodeField({value, onChange, error}: CodeFieldProps) {
  const {t} = useTranslation();
  const {scheme} = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === value.length && styles.activeBox,
                !!error && styles.invalidBox,
              ]}>
              <AppText variant="detailTitle" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('signIn.code.label')}
          value={value}
          onChangeText={text =>
            onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
          }
          autoFocus
          autoComplete="one-time-code"
          caretHidden
          inputMode="numeric"
          keyboardAppearance={scheme}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  field: {gap: spacing.sm},
  boxes: {flexDirection: 'row', gap: spacing.sm},
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: {borderWidth: 2, borderColor: colors.primary},
  invalidBox: {borderColor: colors.error},
  // iOS delivers no touches to a view with an opacity of 0.01 or less.
  input: {opacity: 0.02, color: colors.transparent},
}));
