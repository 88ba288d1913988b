import {createWrite} from '../sync/definitions';
import {
  dismissReplacedTextOperation,
  isConflictText,
  replacedTextsSnapshot,
} from '../sync/replacedTexts/replacedTexts';
import type {ReplacedTextResponse} from '../types/api';
import type {Place} from '../types/models';
import {useEnqueue} from './useEnqueue';
import {useSnapshot} from './useSnapshot';

/** Returns the imported text that did not fit in the place's notes, oldest first. */
export function useImportedTexts(placeId: string): ReplacedTextResponse[] {
  const {items} = useSnapshot(replacedTextsSnapshot);
  return items.filter(
    text => text.place_id === placeId && !isConflictText(text),
  );
}

function createDeletionWrite(place: Place, replacedTextId: string) {
  return createWrite(dismissReplacedTextOperation, {place, replacedTextId});
}

export function useDeleteImportedText() {
  return useEnqueue(createDeletionWrite);
}
