// Turns what a user entered into outbox writes.
import {v4 as createUuid} from 'uuid';

import type {
  Place,
  SavedPlace,
  SavedPlaceStatus,
  Visit,
} from '../../types/models';
import {getChangedFields} from '../changedFields';
import {createWrite, type Write} from '../definitions';
import {
  editSavedPlaceOperation,
  savePlaceOperation,
  type SavedPlaceFields,
} from './savedPlaceOperations';
import {
  editVisitOperation,
  logVisitOperation,
  type VisitInput,
} from './visitOperations';

interface SavePlaceInput {
  place: Place;
  status: SavedPlaceStatus;
  note?: string | null;
  source_note?: string | null;
  visit?: VisitInput;
}

/** Blank text is null, as on the server. */
function normalizeText(text: string | null | undefined): string | null {
  return text?.trim() || null;
}

function normalizeFields({
  status,
  note,
  source_note: sourceNote,
}: Omit<SavePlaceInput, 'place'>): SavedPlaceFields {
  return {
    status,
    note: normalizeText(note),
    source_note: normalizeText(sourceNote),
  };
}

function normalizeVisit(visit: VisitInput): VisitInput {
  return {
    visited_on: visit.visited_on,
    rating: visit.rating,
    rating_scale: visit.rating === null ? null : visit.rating_scale,
    note: normalizeText(visit.note),
  };
}

export function createSaveWrites({
  place,
  visit,
  ...fields
}: SavePlaceInput): Write[] {
  return [
    createWrite(savePlaceOperation, {place, fields: normalizeFields(fields)}),
    ...(visit ? [createVisitWrite(place, visit)] : []),
  ];
}

/** Returns no write if nothing changed. */
export function createEditWrites(
  savedPlace: SavedPlace,
  input: Partial<SavedPlaceFields>,
): Write[] {
  const current = normalizeFields(savedPlace);
  const next = normalizeFields({
    ...current,
    ...getChangedFields(current, input),
  });
  const changes = getChangedFields(current, next);
  const baseTexts = {note: current.note, source_note: current.source_note};
  const payload = {place: savedPlace.place, changes, baseTexts};
  return Object.keys(changes).length > 0
    ? [createWrite(editSavedPlaceOperation, payload)]
    : [];
}

export function createVisitWrite(place: Place, input: VisitInput): Write {
  const visit = {id: createUuid(), ...normalizeVisit(input)};
  return createWrite(logVisitOperation, {place, visit});
}

/** Returns no write if nothing changed. */
export function createVisitEditWrites(
  place: Place,
  visit: Visit,
  input: Partial<VisitInput>,
): Write[] {
  const current = normalizeVisit(visit);
  const next = normalizeVisit({
    ...current,
    ...getChangedFields(current, input),
  });
  const changes = getChangedFields(current, next);
  if ('rating' in changes || 'rating_scale' in changes) {
    // The server reads the two only as a pair.
    changes.rating = next.rating;
    changes.rating_scale = next.rating_scale;
  }
  const payload = {place, visit: {id: visit.id, ...current}, changes};
  return Object.keys(changes).length > 0
    ? [createWrite(editVisitOperation, payload)]
    : [];
}
