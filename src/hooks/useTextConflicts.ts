import {useMemo} from 'react';

import {createWrite, type Write} from '../sync/definitions';
import {
  dismissReplacedTextOperation,
  isConflictText,
  replacedTextsSnapshot,
  type ConflictText,
} from '../sync/replacedTexts/replacedTexts';
import {
  createEditWrites,
  createVisitEditWrites,
} from '../sync/savedPlaces/writes';
import type {SavedPlace, Visit} from '../types/models';
import {useEnqueue} from './useEnqueue';
import {useSavedPlaces} from './useSavedPlaces';
import {useSnapshot} from './useSnapshot';

/** A replaced text, with the record that it belonged to. */
export interface TextConflict {
  replacedText: ConflictText;
  savedPlace: SavedPlace;
  /** Set if the text was a visit's note. */
  visit?: Visit;
}

/** Leaves out text whose place or visit the user has since removed. */
export function useTextConflicts(): TextConflict[] {
  const {items: replacedTexts} = useSnapshot(replacedTextsSnapshot);
  const {savedPlaces} = useSavedPlaces();
  return useMemo(
    () =>
      replacedTexts.filter(isConflictText).flatMap(replacedText => {
        const {place_id: placeId, visit_id: visitId} = replacedText;
        const savedPlace = savedPlaces.find(({place}) => place.id === placeId);
        const visit = savedPlace?.visits.find(({id}) => id === visitId);
        return savedPlace && (visit || visitId === null)
          ? {replacedText, savedPlace, visit}
          : [];
      }),
    [replacedTexts, savedPlaces],
  );
}

function createDismissalWrite({replacedText, savedPlace}: TextConflict): Write {
  return createWrite(dismissReplacedTextOperation, {
    place: savedPlace.place,
    replacedTextId: replacedText.id,
  });
}

function createRestorationWrites(conflict: TextConflict): Write[] {
  const {replacedText, savedPlace, visit} = conflict;
  const changes = {[replacedText.field]: replacedText.text};
  const editWrites = visit
    ? createVisitEditWrites(savedPlace.place, visit, changes)
    : createEditWrites(savedPlace, changes);
  return [...editWrites, createDismissalWrite(conflict)];
}

export function useDismissReplacedText() {
  return useEnqueue(createDismissalWrite);
}

export function useRestoreReplacedText() {
  return useEnqueue(createRestorationWrites);
}
