import {useTranslation} from 'react-i18next';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import {useSmartLists} from '../../hooks/useSmartLists';
import {useTagWrites} from '../../hooks/useTags';
import type {Tag} from '../../types/filters';
import {countPlacesByTag} from '../../utils/tags';
import {
  askConfirmation,
  Button,
  showSaveFailure,
  useCloseSheet,
} from '../shared';

/** Asks first, naming the places and Smart Lists that the deletion affects. */
export function DeleteTagButton({tag}: {tag: Tag}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const {savedPlaces} = useSavedPlaces();
  const {smartLists} = useSmartLists();
  const {deleteTag} = useTagWrites();

  function describeEffects(): string {
    const placeCount = countPlacesByTag(savedPlaces).get(tag.id) ?? 0;
    const affectedLists = smartLists.filter(list =>
      list.smart_rules.tag_ids.includes(tag.id),
    );
    const sentences: string[] = [
      t('tags.deletion.places', {count: placeCount}),
    ];
    if (affectedLists.length > 0) {
      sentences.push(
        t('tags.deletion.smartLists', {
          count: affectedLists.length,
          name: affectedLists[0].name,
        }),
      );
    }
    return sentences.join(' ');
  }

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('tags.deletion.title', {name: tag.name}),
      message: describeEffects(),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteTag(tag).then(closeSheet, showSaveFailure);
    }
  }

  return (
    <Button
      label={t('tags.form.delete')}
      variant="destructiveText"
      size="medium"
      onPress={confirmDeletion}
    />
  );
}
