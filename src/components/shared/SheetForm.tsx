import type {FieldValues, FormState, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ApiError} from '../../services/apiError';
import {Banner} from './Banner';
import {Button} from './Button';
import {useCloseSheet} from './sheetStore';

/**
 * Returns a submit handler that validates `form`, awaits `save` and closes the sheet.
 * If `save` rejects, the sheet stays open with its input and SubmitButton shows why.
 */
export function useSheetSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<unknown>,
): () => Promise<void> {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();

  return () =>
    form.handleSubmit(async values => {
      try {
        await save(values);
        closeSheet();
      } catch (error) {
        form.setError('root', {
          message:
            error instanceof ApiError ? error.message : t('common.saveFailed'),
        });
      }
    })();
}

interface SubmitButtonProps<Values extends FieldValues> {
  label: string;
  formState: FormState<Values>;
  onPress: () => void;
}

/** A sheet's main button, below the form's save error if it has one. */
export function SubmitButton<Values extends FieldValues>({
  label,
  formState,
  onPress,
}: SubmitButtonProps<Values>) {
  const message = formState.errors.root?.message;
  return (
    <>
      {!!message && <Banner isRounded tone="error" message={message} />}
      <Button
        label={label}
        isLoading={formState.isSubmitting}
        onPress={onPress}
      />
    </>
  );
}
