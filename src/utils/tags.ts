import {zTagColor} from '../types/api/zod.gen';
import type {Tag, TagColor} from '../types/filters';
import type {SavedPlace} from '../types/models';
import {sortByKey} from './sorting';

export const MAX_TAG_COUNT = 200;
export const MAX_TAG_NAME_LENGTH = 30;

/** The key by which names are unique. Matches the server's `fold_tag_name`. */
export function foldTagName(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

export function getLeastUsedColor(tags: readonly Tag[]): TagColor {
  return sortByKey(
    zTagColor.options,
    color => tags.filter(tag => tag.color === color).length,
  )[0];
}

/** Returns the number of places by tag id. An unused tag has no entry. */
export function countPlacesByTag(
  savedPlaces: readonly SavedPlace[],
): Map<string, number> {
  const placeCounts = new Map<string, number>();
  for (const tagId of savedPlaces.flatMap(saved => saved.tag_ids)) {
    placeCounts.set(tagId, (placeCounts.get(tagId) ?? 0) + 1);
  }
  return placeCounts;
}
