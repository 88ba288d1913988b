import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenPlace} from '../../hooks/useOpenPlace';
import {categoryStyles} from '../../theme';
import type {Place} from '../../types/models';
import {joinDetails, openActionMenu} from '../shared';

/** Returns a map's `onPinsPress`: it opens Place Detail, after a choice if pins overlap. */
export function useOpenPlaces(
  places: readonly Place[],
): (placeIds: string[]) => void {
  const {t} = useTranslation();
  const openPlace = useOpenPlace();

  return useCallback(
    placeIds => {
      const pressedPlaces = places.filter(({id}) => placeIds.includes(id));
      if (pressedPlaces.length === 1) {
        openPlace(pressedPlaces[0]);
      } else if (pressedPlaces.length > 1) {
        openActionMenu({
          title: t('map.placesHere', {count: pressedPlaces.length}),
          actions: pressedPlaces.map(place => ({
            label: place.name,
            description: joinDetails(
              t(`categories.${place.category}`),
              place.address,
            ),
            icon: categoryStyles[place.category].icon,
            onPress: () => openPlace(place),
          })),
        });
      }
    },
    [places, openPlace, t],
  );
}
