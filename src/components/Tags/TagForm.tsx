import {zodResolver} from '@hookform/resolvers/zod';
import type {TFunction} from 'i18next';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import {useTags, useTagWrites} from '../../hooks/useTags';
import {zTagColor} from '../../types/api/zod.gen';
import type {Tag} from '../../types/filters';
import {
  foldTagName,
  getLeastUsedColor,
  MAX_TAG_COUNT,
  MAX_TAG_NAME_LENGTH,
} from '../../utils/tags';
import {createTextSchema} from '../../utils/textSchemas';
import {
  FormTextField,
  openSheet,
  Sheet,
  SubmitButton,
  useSheetDraft,
  useSheetSubmit,
} from '../shared';
import {DeleteTagButton} from './DeleteTagButton';
import {TagColorPicker} from './TagColorPicker';
import {TagSwatch} from './TagSwatch';

function createTagSchema(otherTags: Tag[], t: TFunction) {
  const takenNames = new Set(otherTags.map(tag => foldTagName(tag.name)));
  return z.object({
    name: createTextSchema(MAX_TAG_NAME_LENGTH)
      .min(1, t('tags.form.nameRequired'))
      .refine(
        name => !takenNames.has(foldTagName(name)),
        t('tags.form.nameTaken'),
      )
      .refine(
        () => otherTags.length < MAX_TAG_COUNT,
        t('tags.form.limitReached', {limit: MAX_TAG_COUNT}),
      ),
    color: zTagColor,
  });
}

interface TagFormProps {
  /** The tag to edit. Without it, the form creates one. */
  tag?: Tag;
  onCreate?: (tagId: string) => void;
}

export function openTagForm(props: TagFormProps = {}): void {
  openSheet(<TagForm {...props} />);
}

function TagForm({tag, onCreate}: TagFormProps) {
  const {t} = useTranslation();
  const {createTag, editTag} = useTagWrites();
  const otherTags = useTags().tags.filter(({id}) => id !== tag?.id);
  const form = useForm({
    resolver: zodResolver(createTagSchema(otherTags, t)),
    defaultValues: {
      name: tag?.name ?? '',
      color: tag?.color ?? getLeastUsedColor(otherTags),
    },
  });
  useSheetDraft(form, `tag/${tag?.id ?? 'new'}`);
  const {control, formState} = form;
  const {field: color} = useController({control, name: 'color'});

  const submitForm = useSheetSubmit(form, async fields => {
    if (tag) {
      await editTag(tag, fields);
      return;
    }
    const tagId = createUuid();
    await createTag(tagId, fields);
    onCreate?.(tagId);
  });

  return (
    <Sheet
      title={tag ? t('tags.form.editTitle') : t('tags.new')}
      leading={<TagSwatch color={color.value} icon="tag" />}
      isDirty={formState.dirtyFields.name}
      footer={
        <>
          <SubmitButton
            label={tag ? t('common.save') : t('tags.form.create')}
            formState={formState}
            onPress={submitForm}
          />
          {tag && <DeleteTagButton tag={tag} />}
        </>
      }>
      <FormTextField
        control={control}
        name="name"
        label={t('tags.form.name')}
        placeholder={t('tags.form.namePlaceholder')}
        characterLimit={MAX_TAG_NAME_LENGTH}
        autoFocus={!tag}
        returnKeyType="done"
      />
      <TagColorPicker value={color.value} onChange={color.onChange} />
    </Sheet>
  );
}
