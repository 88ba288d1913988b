import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useListWrites} from '../../hooks/useListWrites';
import {i18n} from '../../i18n';
import {zListVisibility} from '../../types/api/zod.gen';
import type {PlaceList} from '../../types/lists';
import type {Place} from '../../types/models';
import {MAX_LIST_NAME_LENGTH} from '../../utils/lists';
import {
  createTextSchema,
  NOTE_LIMIT,
  noteSchema,
} from '../../utils/textSchemas';
import {
  Banner,
  FormTextField,
  openSheet,
  Sheet,
  SubmitButton,
  useSheetDraft,
  useSheetSubmit,
} from '../shared';
import {VisibilityOptions} from './VisibilityOptions';

export const listNameSchema = createTextSchema(MAX_LIST_NAME_LENGTH).min(
  1,
  i18n.t('lists.form.nameRequired'),
);

const listFormSchema = z.object({
  name: listNameSchema,
  description: noteSchema,
  visibility: zListVisibility,
});

interface ListFormProps {
  /** The list to edit. Without it, the form creates one. */
  list?: PlaceList;
  /** The first items of a new list. */
  places?: Place[];
  onCreate?: (listId: string) => void;
}

export function openListForm(props: ListFormProps): void {
  openSheet(<ListForm {...props} />);
}

function ListForm({list, places, onCreate}: ListFormProps) {
  const {t} = useTranslation();
  const {createList, editList} = useListWrites();
  const form = useForm<z.infer<typeof listFormSchema>>({
    resolver: zodResolver(listFormSchema),
    defaultValues: {
      name: list?.name ?? '',
      description: list?.description ?? '',
      visibility: list?.visibility ?? 'private',
    },
  });
  useSheetDraft(form, `list/${list?.id ?? 'new'}`);
  const {control, formState} = form;
  const {field: visibility} = useController({control, name: 'visibility'});
  const {name, description} = formState.dirtyFields;

  const submitForm = useSheetSubmit(form, async values => {
    const fields = {...values, description: values.description || null};
    if (list) {
      await editList(list, fields);
      return;
    }
    const listId = await createList({...fields, places});
    onCreate?.(listId);
  });

  return (
    <Sheet
      title={list ? t('lists.form.editTitle') : t('lists.new')}
      isDirty={Boolean(name || description)}
      footer={
        <SubmitButton
          label={list ? t('common.save') : t('lists.form.create')}
          formState={formState}
          onPress={submitForm}
        />
      }>
      <FormTextField
        control={control}
        name="name"
        label={t('lists.form.name')}
        placeholder={t('lists.form.namePlaceholder')}
        characterLimit={MAX_LIST_NAME_LENGTH}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="description"
        label={t('lists.form.description')}
        placeholder={t('lists.form.descriptionPlaceholder')}
        characterLimit={NOTE_LIMIT}
        multiline
      />
      <VisibilityOptions
        value={visibility.value}
        onChange={visibility.onChange}
      />
      {list?.visibility === 'link' && visibility.value !== 'link' && (
        <Banner
          isRounded
          icon="link-variant-off"
          message={t('lists.form.linkRevoked')}
        />
      )}
    </Sheet>
  );
}
