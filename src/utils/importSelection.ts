import type {ImportItem, RowDecision} from '../types/api';
import type {Place} from '../types/models';

/** The user's choices, by row index. Null keeps the row as their own place. */
export type PlaceChoices = ReadonlyMap<number, Place | null>;

export interface ReviewRow {
  item: ImportItem;
  /** Null for the user's own place; undefined while the row needs a choice. */
  place: Place | null | undefined;
  /** Equal for rows that add the same saved place; null if the row adds none. */
  newSaveKey: string | null;
}

/** The rows of `items` that are not confirmed yet, with `choices` applied. */
export function createReviewRows(
  items: ImportItem[],
  choices: PlaceChoices,
  savedPlaceIds: ReadonlySet<string>,
): ReviewRow[] {
  return items
    .filter(item => !item.is_confirmed)
    .map(item => {
      const isAutomatic =
        item.group !== 'needs_choice' && !choices.has(item.index);
      const place = isAutomatic ? item.place : choices.get(item.index);
      const addsNoSave =
        item.status === null ||
        item.group === 'already_saved' ||
        (!!place && savedPlaceIds.has(place.id));
      const newSaveKey = addsNoSave ? null : (place?.id ?? item.source_key);
      return {item, place, newSaveKey};
    });
}

export function listSelectedRows(
  rows: ReviewRow[],
  selection: ReadonlySet<number>,
): ReviewRow[] {
  return rows.filter(row => selection.has(row.item.index));
}

export function collectNewSaveKeys(rows: ReviewRow[]): Set<string> {
  return new Set(rows.flatMap(row => row.newSaveKey ?? []));
}

/** Adds `additions` to `selected` in order, as far as `capacity` new saves allow. */
export function extendSelection(
  selected: ReviewRow[],
  additions: ReviewRow[],
  capacity: number,
): Set<number> {
  const selection = new Set(selected.map(row => row.item.index));
  const keys = collectNewSaveKeys(selected);
  for (const {item, place, newSaveKey} of additions) {
    const isWithinCapacity =
      newSaveKey === null || keys.has(newSaveKey) || keys.size < capacity;
    if (place !== undefined && isWithinCapacity) {
      selection.add(item.index);
      if (newSaveKey !== null) {
        keys.add(newSaveKey);
      }
    }
  }
  return selection;
}

export function createDecision({item, place}: ReviewRow): RowDecision {
  return {index: item.index, place_id: place?.id ?? null};
}
