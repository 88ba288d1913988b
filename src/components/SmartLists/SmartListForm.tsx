import {zodResolver} from '@hookform/resolvers/zod';
import {replaceEqualDeep} from '@tanstack/react-query';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useListWrites} from '../../hooks/useListWrites';
import {useSmartListMatches, type SmartList} from '../../hooks/useSmartLists';
import {zSmartRules} from '../../types/api/zod.gen';
import {MAX_LIST_NAME_LENGTH} from '../../utils/lists';
import {EMPTY_RULES} from '../../utils/placeFilter';
import {listNameSchema} from '../Lists/ListForm';
import {
  AppText,
  FormTextField,
  IconTile,
  openSheet,
  Sheet,
  SubmitButton,
  useSheetDraft,
  useSheetSubmit,
} from '../shared';
import {SmartRuleFields} from './SmartRuleFields';

const smartListFormSchema = z.object({
  name: listNameSchema,
  rules: zSmartRules,
});

interface SmartListFormProps {
  /** The list to edit. Without it, the form creates one. */
  list?: SmartList;
  onCreate?: (listId: string) => void;
}

export function openSmartListForm(props: SmartListFormProps): void {
  openSheet(<SmartListForm {...props} />);
}

function SmartListForm({list, onCreate}: SmartListFormProps) {
  const {t} = useTranslation();
  const {createList, editList} = useListWrites();
  const form = useForm<z.infer<typeof smartListFormSchema>>({
    resolver: zodResolver(smartListFormSchema),
    defaultValues: {
      name: list?.name ?? '',
      rules: list?.smart_rules ?? EMPTY_RULES,
    },
  });
  useSheetDraft(form, `smartList/${list?.id ?? 'new'}`);
  const {control, formState} = form;
  const {field} = useController({control, name: 'rules'});
  const {matches} = useSmartListMatches(field.value, {prompt: true});

  const submitForm = useSheetSubmit(form, async ({name, rules}) => {
    if (list) {
      // Equal rules keep their identity, so a rename does not send them.
      await editList(list, {
        name,
        smart_rules: replaceEqualDeep(list.smart_rules, rules),
      });
      return;
    }
    const listId = await createList({
      name,
      description: null,
      visibility: 'private',
      smart_rules: rules,
    });
    onCreate?.(listId);
  });

  return (
    <Sheet
      title={list ? t('smartLists.edit') : t('smartLists.new')}
      subtitle={t('smartLists.form.subtitle')}
      leading={<IconTile icon="auto-fix" size={42} />}
      isDirty={formState.isDirty}
      footer={
        <>
          {/* The name field may have scrolled out of view, so its error shows here too. */}
          <AppText
            aria-live="polite"
            variant="label"
            color={formState.errors.name ? 'error' : 'textSecondary'}
            align="center">
            {formState.errors.name?.message ??
              (matches
                ? t('smartLists.form.matchCount', {count: matches.length})
                : t('smartLists.location.needed'))}
          </AppText>
          <SubmitButton
            label={list ? t('common.save') : t('smartLists.form.create')}
            formState={formState}
            onPress={submitForm}
          />
        </>
      }>
      <FormTextField
        control={control}
        name="name"
        label={t('lists.form.name')}
        placeholder={t('smartLists.form.namePlaceholder')}
        characterLimit={MAX_LIST_NAME_LENGTH}
        returnKeyType="done"
      />
      <SmartRuleFields
        rules={field.value}
        onChange={changes => field.onChange({...field.value, ...changes})}
      />
    </Sheet>
  );
}
