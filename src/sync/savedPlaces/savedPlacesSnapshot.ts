import {z} from 'zod';

import {zSavedPlaceResponse} from '../../types/api/zod.gen';
import type {SavedPlace} from '../../types/models';
import type {SnapshotDefinition, SnapshotEditor} from '../definitions';

/** Keyed by place id: the client never needs the id of the save itself. */
export const savedPlacesSnapshot: SnapshotDefinition<SavedPlace> = {
  name: 'savedPlaces',
  path: '/saved-places',
  // Validating every save is most of the work of a start, and of a download.
  itemSchema: z.compile(zSavedPlaceResponse),
  getKey: savedPlace => savedPlace.place.id,
};

/** The `merge` of every write that answers with the whole saved place. */
export function mergeSavedPlace(
  editor: SnapshotEditor,
  savedPlace: SavedPlace,
): void {
  editor.setItem(savedPlacesSnapshot, savedPlace.place.id, () => savedPlace);
}

/** Does nothing if the place is not saved, so an edit never recreates it. */
export function editSavedPlace(
  editor: SnapshotEditor,
  placeId: string,
  getChanges: (savedPlace: SavedPlace) => Partial<SavedPlace>,
): void {
  editor.setItem(
    savedPlacesSnapshot,
    placeId,
    savedPlace => savedPlace && {...savedPlace, ...getChanges(savedPlace)},
  );
}
