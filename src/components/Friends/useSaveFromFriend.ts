import {useTranslation} from 'react-i18next';
import {useSaveLimit} from '../../hooks/useProAccess';
import {useSavePlace} from '../../hooks/useSavedPlaceWrites';
import type {UserSummary} from '../../types/api';
import type {Place} from '../../types/models';
import {openSaveSheet} from '../SavePlace/SavePlaceSheet';
import {showSaveFailure, showToast} from '../shared';

export type SaveFromFriend = (place: Place, friend: UserSummary) => void;

/** Saves a place to the wishlist in one tap, with the friend as its source. */
export function useSaveFromFriend(): SaveFromFriend {
  const {t} = useTranslation();
  const {requireCapacity} = useSaveLimit();
  const savePlace = useSavePlace();

  function showSavedToast(place: Place) {
    showToast({
      message: t('savePlace.savedTo.wishlist'),
      action: {label: t('common.edit'), onPress: () => openSaveSheet(place)},
    });
  }

  return (place, friend) =>
    requireCapacity(() =>
      savePlace({
        place,
        status: 'wishlist',
        source_note: friend.display_name,
      }).then(() => showSavedToast(place), showSaveFailure),
    );
}
