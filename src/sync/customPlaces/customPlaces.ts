// The places that the user added because the dataset lacks them.
import {createPlace, updatePlace} from '../../services/places';
import {zPlaceResponse} from '../../types/api/zod.gen';
import type {Place} from '../../types/models';
import {getChangedFields} from '../changedFields';
import {
  createWrite,
  type OperationDefinition,
  type SnapshotDefinition,
  type SnapshotEditor,
  type Write,
} from '../definitions';
import {listsSnapshot} from '../lists/listsSnapshot';
import {editSavedPlace} from '../savedPlaces/savedPlacesSnapshot';

export type CustomPlaceFields = Pick<
  Place,
  'name' | 'category' | 'address' | 'lat' | 'lng'
>;

export const customPlacesSnapshot: SnapshotDefinition<Place> = {
  name: 'customPlaces',
  path: '/custom-places',
  itemSchema: zPlaceResponse,
  getKey: place => place.id,
};

/** Changes the place, and its copies in the user's save and lists. */
function editPlace(
  editor: SnapshotEditor,
  placeId: string,
  changes: Partial<Place>,
): void {
  const hasCopy = ({place}: {place: Place}) => place.id === placeId;
  const editCopy = <Holder extends {place: Place}>(holder: Holder): Holder => ({
    ...holder,
    place: {...holder.place, ...changes},
  });

  editor.setItem(
    customPlacesSnapshot,
    placeId,
    place => place && {...place, ...changes},
  );
  editSavedPlace(editor, placeId, editCopy);
  editor.mapItems(listsSnapshot, list =>
    list.items.some(hasCopy)
      ? {
          ...list,
          items: list.items.map(item =>
            hasCopy(item) ? editCopy(item) : item,
          ),
        }
      : list,
  );
}

const createPlaceOperation: OperationDefinition<{place: Place}, Place> = {
  type: 'customPlace.create',
  getEntityIds: ({place}) => [place.id],
  apply: (editor, {place}) =>
    editor.setItem(customPlacesSnapshot, place.id, stored => stored ?? place),
  send: (api, {place: {id, name, category, address, lat, lng}}, context) =>
    createPlace(api, {id, name, category, address, lat, lng}, context),
  merge: (editor, place) =>
    editor.setItem(customPlacesSnapshot, place.id, () => place),
  describe: ({place}, t) => ({
    title: place.name,
    action: t('sync.actions.addCustomPlace'),
    texts: [place.address],
  }),
};

const editPlaceOperation: OperationDefinition<
  {place: Place; changes: Partial<CustomPlaceFields>},
  Place
> = {
  type: 'customPlace.edit',
  getEntityIds: ({place}) => [place.id],
  apply: (editor, {place, changes}) => editPlace(editor, place.id, changes),
  send: (api, {place, changes}, context) =>
    updatePlace(api, place.id, changes, context),
  merge: (editor, place) => editPlace(editor, place.id, place),
  describe: ({place, changes}, t) => ({
    title: place.name,
    action: t('sync.actions.editCustomPlace'),
    texts: [changes.name, changes.address],
  }),
};

export const customPlaceOperations = [createPlaceOperation, editPlaceOperation];

export function createPlaceWrite(place: Place): Write {
  return createWrite(createPlaceOperation, {place});
}

/** Returns no write if nothing changed. */
export function createPlaceEditWrites(
  place: Place,
  fields: CustomPlaceFields,
): Write[] {
  const changes = getChangedFields<CustomPlaceFields>(place, fields);
  if ('lat' in changes || 'lng' in changes) {
    // The server reads the two only as a pair.
    changes.lat = fields.lat;
    changes.lng = fields.lng;
  }
  return Object.keys(changes).length > 0
    ? [createWrite(editPlaceOperation, {place, changes})]
    : [];
}
