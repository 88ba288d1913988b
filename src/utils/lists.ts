import type {UserSummary} from '../types/api';
import type {ListItem, ListPreview, PlaceList} from '../types/lists';

export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_LIST_COUNT = 500;
export const MAX_ITEM_COUNT = 1000;
export const MAX_COLLABORATOR_COUNT = 20;
export const COVER_CATEGORY_COUNT = 4;
const MAX_PREDECESSOR_COUNT = 50;

export function canEditItems({role}: PlaceList): boolean {
  return role === 'owner' || role === 'collaborator';
}

export function containsPlace({items}: PlaceList, placeId: string): boolean {
  return items.some(({place}) => place.id === placeId);
}

/** The owner, then the collaborators who have accepted. */
export function getActiveUsers({owner, members}: PlaceList): UserSummary[] {
  const activeMembers = members.filter(({status}) => status === 'active');
  return [owner, ...activeMembers.map(({user}) => user)];
}

export function toListPreview({id, name, items}: PlaceList): ListPreview {
  return {
    id,
    name,
    item_count: items.length,
    categories: items
      .slice(0, COVER_CATEGORY_COUNT)
      .map(({place}) => place.category),
  };
}

/** The place ids above `index`, nearest first. */
export function getPredecessorIds(
  items: readonly ListItem[],
  index: number,
): string[] {
  return items
    .slice(Math.max(0, index - MAX_PREDECESSOR_COUNT), index)
    .map(({place}) => place.id)
    .reverse();
}

/** Puts an item after the first of `predecessorIds` that is present, or at the top. */
export function moveAfterPredecessor(
  items: ListItem[],
  placeId: string,
  predecessorIds: readonly string[],
): ListItem[] {
  const movedItem = items.find(({place}) => place.id === placeId);
  if (movedItem === undefined) {
    return items;
  }
  const reordered = items.filter(item => item !== movedItem);
  const indexes = new Map(reordered.map(({place}, index) => [place.id, index]));
  const predecessorIndex = predecessorIds
    .map(id => indexes.get(id))
    .find(index => index !== undefined);
  reordered.splice((predecessorIndex ?? -1) + 1, 0, movedItem);
  return reordered;
}
