import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  UNDO_DURATION_MS,
  useEditSavedPlace,
  useRemoveSavedPlace,
} from '../../hooks/useSavedPlaceWrites';
import type {Undoable} from '../../sync/syncEngine';
import type {SavedPlace} from '../../types/models';
import {openActionMenu, showSaveFailure, showToast} from '../shared';

/** Returns a function that opens a saved place's menu: change its status, or remove it. */
export function usePlaceMenu(): (savedPlace: SavedPlace) => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const editSavedPlace = useEditSavedPlace();
  const removeSavedPlace = useRemoveSavedPlace();

  async function toggleStatus(savedPlace: SavedPlace) {
    const status = savedPlace.status === 'visited' ? 'wishlist' : 'visited';
    await editSavedPlace(savedPlace, {status});
    showToast({
      message: t(`placeDetail.movedTo.${status}`),
      entityId: savedPlace.place.id,
    });
  }

  async function undoRemoval(removal: Undoable) {
    if (!(await removal.undo())) {
      showToast({message: t('placeDetail.undoExpired')});
    }
  }

  async function removePlaceWithUndo(savedPlace: SavedPlace) {
    const removal = await removeSavedPlace(savedPlace);
    navigation.goBack();
    showToast({
      message: t('placeDetail.removed', {name: savedPlace.place.name}),
      action: {
        label: t('common.undo'),
        onPress: () => undoRemoval(removal).catch(showSaveFailure),
      },
      durationMs: UNDO_DURATION_MS,
    });
  }

  return savedPlace => {
    const isVisited = savedPlace.status === 'visited';
    openActionMenu({
      title: savedPlace.place.name,
      actions: [
        {
          label: isVisited
            ? t('placeDetail.moveToWishlist')
            : t('placeDetail.markVisited'),
          icon: isVisited ? 'bookmark-outline' : 'check-circle-outline',
          onPress: () => toggleStatus(savedPlace).catch(showSaveFailure),
        },
        {
          label: t('common.remove'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => removePlaceWithUndo(savedPlace).catch(showSaveFailure),
        },
      ],
    });
  };
}
