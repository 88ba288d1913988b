// Each returned function resolves once the change is stored on the device. It
// rejects only if the storage fails, and the form should then stay open.
import {useCallback} from 'react';

import {createWrite, type Write} from '../sync/definitions';
import {removeSavedPlaceOperation} from '../sync/savedPlaces/savedPlaceOperations';
import {deleteVisitOperation} from '../sync/savedPlaces/visitOperations';
import {
  createEditWrites,
  createSaveWrites,
  createVisitEditWrites,
  createVisitWrite,
} from '../sync/savedPlaces/writes';
import type {Undoable} from '../sync/syncEngine';
import type {Place, SavedPlace, Visit} from '../types/models';
import {useSyncEngine} from './useAuth';
import {useEnqueue} from './useEnqueue';

export type {VisitInput} from '../sync/savedPlaces/visitOperations';
export {UNDO_DURATION_MS} from '../sync/syncEngine';

function createVisitDeletionWrite(place: Place, visit: Visit): Write {
  return createWrite(deleteVisitOperation, {place, visit});
}

export function useSavePlace() {
  return useEnqueue(createSaveWrites);
}

export function useEditSavedPlace() {
  return useEnqueue(createEditWrites);
}

export function useRemoveSavedPlace(): (
  savedPlace: SavedPlace,
) => Promise<Undoable> {
  const engine = useSyncEngine();
  return useCallback(
    ({place}) =>
      engine.enqueueUndoable(createWrite(removeSavedPlaceOperation, {place})),
    [engine],
  );
}

/** The place must be saved already; `useSavePlace` takes a first visit. */
export function useLogVisit() {
  return useEnqueue(createVisitWrite);
}

export function useEditVisit() {
  return useEnqueue(createVisitEditWrites);
}

export function useDeleteVisit() {
  return useEnqueue(createVisitDeletionWrite);
}
