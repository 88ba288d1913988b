import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useProAccess} from '../../hooks/useProAccess';
import {Chip, ChipGroup, Section} from '../shared';
import {TagChips} from './TagChips';
import {TagChoices} from './TagChoices';
import {openTagForm} from './TagForm';

/** The Save sheet's tags, bound to its form's `tagIds`. Read-only without Pro. */
export function TagSelection() {
  const {t} = useTranslation();
  const {isPro, requirePro} = useProAccess();
  const {control} = useFormContext<{tagIds: string[]}>();
  const {field} = useController({control, name: 'tagIds'});

  return (
    <Section label={t('tags.title')}>
      {isPro ? (
        <TagChoices value={field.value} onChange={field.onChange}>
          <Chip
            label={t('tags.new')}
            icon="plus"
            onPress={() =>
              openTagForm({
                onCreate: tagId => field.onChange([...field.value, tagId]),
              })
            }
          />
        </TagChoices>
      ) : (
        <ChipGroup>
          <TagChips tagIds={field.value} />
          <Chip
            label={t('tags.locked')}
            isLocked
            onPress={() => requirePro('tags')}
          />
        </ChipGroup>
      )}
    </Section>
  );
}
