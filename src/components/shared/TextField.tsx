import {useState, type ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyles, radii, spacing} from '../../theme';
import {AppText} from './AppText';
import {BaseInput, type BaseInputProps} from './BaseInput';
import {Icon, type IconName} from './Icon';
import {useAnnouncement} from './useAnnouncement';

interface TextFieldProps extends BaseInputProps {
  label: string;
  icon?: IconName;
  error?: string;
  /** Shown below the input while there is no `error`. */
  hint?: string;
  /** Shows a counter. Longer text is kept, for the form's schema to refuse. */
  characterLimit?: number;
  trailing?: ReactNode;
}

export function TextField({
  label,
  icon,
  error,
  hint,
  characterLimit,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const length = inputProps.value?.length ?? 0;
  const message = error ?? hint;
  const hasCounter = characterLimit !== undefined && length > 0;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText
          variant="sectionLabel"
          color="textSecondary"
          style={styles.label}>
          {label}
        </AppText>
        {hasCounter && (
          <AppText
            variant="caption"
            color={length > characterLimit ? 'error' : 'textSecondary'}>
            {t('common.characterCount', {length, limit: characterLimit})}
          </AppText>
        )}
      </View>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <BaseInput
          aria-label={label}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      {!!message && (
        <AppText
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="secondary"
          color={error ? 'error' : 'textSecondary'}>
          {message}
        </AppText>
      )}
    </View>
  );
}

interface FormTextFieldProps<
  Values extends FieldValues,
> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to a react-hook-form field and its validation error. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  error,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      // A refused submission focuses the field, which may have scrolled out of view.
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? error}
      {...fieldProps}
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  field: {gap: spacing.sm},
  labelRow: {flexDirection: 'row', gap: spacing.sm},
  label: {flex: 1},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.error},
  multiline: {
    minHeight: 84,
    maxHeight: 160,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
