import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useCurrentUser} from '../../hooks/useAuth';
import {useSetDisplayName} from '../../hooks/useDisplayName';
import {i18n} from '../../i18n';
import {createTextSchema} from '../../utils/textSchemas';
import {
  FormTextField,
  Sheet,
  SubmitButton,
  useSheetDraft,
  useSheetSubmit,
} from '../shared';

const MAX_NAME_LENGTH = 50;

const nameFormSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(
    1,
    i18n.t('social.displayName.required'),
  ),
});

export function DisplayNameForm() {
  const {t} = useTranslation();
  const setDisplayName = useSetDisplayName();
  const form = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: {name: useCurrentUser().display_name},
  });
  useSheetDraft(form, 'displayName');
  const submitForm = useSheetSubmit(form, ({name}) => setDisplayName(name));

  return (
    <Sheet
      title={t('social.displayName.edit')}
      isDirty={form.formState.isDirty}
      footer={
        <SubmitButton
          label={t('common.save')}
          formState={form.formState}
          onPress={submitForm}
        />
      }>
      <FormTextField
        control={form.control}
        name="name"
        label={t('social.displayName.label')}
        hint={t('social.displayName.hint')}
        characterLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
