import {
  removeSavedPlace,
  savePlace,
  updateSavedPlace,
} from '../../services/savedPlaces';
import type {BaseTexts} from '../../types/api';
import type {Place, SavedPlace} from '../../types/models';
import {
  createWrite,
  type OperationDefinition,
  type Write,
} from '../definitions';
import {replacedTextsSnapshot} from '../replacedTexts/replacedTexts';
import {
  editSavedPlace,
  mergeSavedPlace,
  savedPlacesSnapshot,
} from './savedPlacesSnapshot';

export type SavedPlaceFields = Pick<
  SavedPlace,
  'status' | 'note' | 'source_note'
>;

function createSavedPlace(
  place: Place,
  fields: SavedPlaceFields,
  createdAt: string,
): SavedPlace {
  return {
    id: place.id,
    place,
    ...fields,
    current_rating: null,
    rating_scale: null,
    visits: [],
    tag_ids: [],
    created_at: createdAt,
    updated_at: createdAt,
  };
}

export const savePlaceOperation: OperationDefinition<
  {place: Place; fields: SavedPlaceFields},
  SavedPlace
> = {
  type: 'savedPlace.save',
  getEntityIds: ({place}) => [place.id],
  apply: (editor, {place, fields}, updatedAt) =>
    editor.setItem(savedPlacesSnapshot, place.id, existing =>
      existing
        ? {
            ...existing,
            status: existing.status === 'visited' ? 'visited' : fields.status,
            note: fields.note ?? existing.note,
            source_note: fields.source_note ?? existing.source_note,
          }
        : createSavedPlace(place, fields, updatedAt),
    ),
  send: (api, {place, fields}, context) =>
    savePlace(api, {place_id: place.id, ...fields}, context),
  merge: mergeSavedPlace,
  invalidates: [replacedTextsSnapshot],
  describe: ({place, fields}, t) => ({
    title: place.name,
    action: t('sync.actions.savePlace'),
    texts: [fields.source_note, fields.note],
  }),
};

/** Saves the place again before a write that was refused because it is gone. */
export function getSavePrerequisites(
  {place}: {place: Place},
  errorCode: string,
): Write[] {
  const fields = {status: 'wishlist', note: null, source_note: null} as const;
  return ['saved_place_not_found', 'visit_not_found'].includes(errorCode)
    ? [createWrite(savePlaceOperation, {place, fields})]
    : [];
}

export const editSavedPlaceOperation: OperationDefinition<
  {place: Place; changes: Partial<SavedPlaceFields>; baseTexts: BaseTexts},
  SavedPlace
> = {
  type: 'savedPlace.edit',
  getEntityIds: ({place}) => [place.id],
  apply: (editor, {place, changes}, updatedAt) =>
    editSavedPlace(editor, place.id, () => ({
      ...changes,
      updated_at: updatedAt,
    })),
  send: (api, {place, changes, baseTexts}, context) =>
    updateSavedPlace(
      api,
      place.id,
      {...changes, base_texts: baseTexts},
      context,
    ),
  merge: mergeSavedPlace,
  invalidates: [replacedTextsSnapshot],
  describe: ({place, changes}, t) => ({
    title: place.name,
    action: changes.status
      ? t(`sync.actions.moveTo.${changes.status}`)
      : t('sync.actions.editPlace'),
    texts: [changes.source_note, changes.note],
  }),
  getPrerequisites: getSavePrerequisites,
};

export const removeSavedPlaceOperation: OperationDefinition<
  {place: Place},
  undefined
> = {
  type: 'savedPlace.remove',
  getEntityIds: ({place}) => [place.id],
  apply: (editor, {place}) =>
    editor.setItem(savedPlacesSnapshot, place.id, () => undefined),
  send: (api, {place}, context) => removeSavedPlace(api, place.id, context),
  describe: ({place}, t) => ({
    title: place.name,
    action: t('sync.actions.removePlace'),
  }),
};

export const savedPlaceOperations = [
  savePlaceOperation,
  editSavedPlaceOperation,
  removeSavedPlaceOperation,
];
