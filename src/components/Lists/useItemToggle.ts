import {useTranslation} from 'react-i18next';
import {useListWrites} from '../../hooks/useListWrites';
import type {PlaceList} from '../../types/lists';
import type {Place} from '../../types/models';
import {containsPlace, MAX_ITEM_COUNT} from '../../utils/lists';
import {showToast} from '../shared';

/** Returns a function that adds a place to a list, or removes it if it is there. */
export function useItemToggle(): (
  list: PlaceList,
  place: Place,
) => Promise<void> {
  const {t} = useTranslation();
  const {addItem, removeItem} = useListWrites();

  return async (list, place) => {
    if (containsPlace(list, place.id)) {
      await removeItem(list, place);
    } else if (list.items.length < MAX_ITEM_COUNT) {
      await addItem(list, place);
    } else {
      showToast({
        message: t('lists.itemLimit', {name: list.name, limit: MAX_ITEM_COUNT}),
      });
    }
  };
}
