import {v4 as createUuid} from 'uuid';

import {
  createPlaceEditWrites,
  createPlaceWrite,
  customPlacesSnapshot,
  type CustomPlaceFields,
} from '../sync/customPlaces/customPlaces';
import type {Place} from '../types/models';
import {CUSTOM_PROVIDER_PREFIX} from '../utils/customPlaces';
import {useEnqueue} from './useEnqueue';
import {useSnapshot, useSnapshotItem} from './useSnapshot';

/** The places that the user added, saved or not. */
export function useCustomPlaces(): Place[] {
  return useSnapshot(customPlacesSnapshot).items;
}

export function useCustomPlace(placeId: string): Place | undefined {
  return useSnapshotItem(customPlacesSnapshot, placeId);
}

/** The returned function resolves with the place once it is stored on the device. */
export function useCreatePlace(): (
  fields: CustomPlaceFields,
) => Promise<Place> {
  const enqueuePlace = useEnqueue(createPlaceWrite);

  return async fields => {
    const id = createUuid();
    const place = {
      ...fields,
      id,
      provider_id: `${CUSTOM_PROVIDER_PREFIX}${id}`,
      // The server derives both from the position.
      city: '',
      country_code: '',
      website: null,
      phone: null,
    };
    await enqueuePlace(place);
    return place;
  };
}

export function useEditPlace() {
  return useEnqueue(createPlaceEditWrites);
}
