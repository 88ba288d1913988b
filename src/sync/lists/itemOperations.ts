import {addListItem, moveListItem, removeListItem} from '../../services/lists';
import type {PlaceList} from '../../types/lists';
import type {Place} from '../../types/models';
import {isCustomPlace} from '../../utils/customPlaces';
import {containsPlace, moveAfterPredecessor} from '../../utils/lists';
import type {OperationDefinition} from '../definitions';
import {editList, mergeList, type ListReference} from './listsSnapshot';

interface ItemPayload {
  list: ListReference;
  place: Place;
}

/** The entity id that marks one item's row. */
export function getItemEntityId(listId: string, placeId: string): string {
  return `${listId}/${placeId}`;
}

function getItemEntityIds({list, place}: ItemPayload): string[] {
  return [list.id, getItemEntityId(list.id, place.id)];
}

export const addItemOperation: OperationDefinition<
  ItemPayload & {userId: string},
  PlaceList
> = {
  type: 'list.addItem',
  // An item needs no save, so it waits only for a place that may not have been created yet.
  getEntityIds: payload => [
    ...getItemEntityIds(payload),
    ...(isCustomPlace(payload.place) ? [payload.place.id] : []),
  ],
  apply: (editor, {list, place, userId}) =>
    editList(editor, list.id, current =>
      containsPlace(current, place.id)
        ? {}
        : {items: [...current.items, {place, added_by: userId}]},
    ),
  send: (api, {list, place}, context) =>
    addListItem(api, list.id, place.id, context),
  merge: mergeList,
  describe: ({list, place}, t) => ({
    title: list.name,
    action: t('lists.operations.addItem', {name: place.name}),
  }),
};

export const removeItemOperation: OperationDefinition<
  ItemPayload,
  PlaceList | undefined
> = {
  type: 'list.removeItem',
  getEntityIds: getItemEntityIds,
  apply: (editor, {list, place}) =>
    editList(editor, list.id, ({items}) => ({
      items: items.filter(item => item.place.id !== place.id),
    })),
  send: (api, {list, place}, context) =>
    removeListItem(api, list.id, place.id, context),
  merge: mergeList,
  describe: ({list, place}, t) => ({
    title: list.name,
    action: t('lists.operations.removeItem', {name: place.name}),
  }),
};

export const moveItemOperation: OperationDefinition<
  ItemPayload & {predecessorIds: string[]},
  PlaceList | undefined
> = {
  type: 'list.moveItem',
  getEntityIds: getItemEntityIds,
  apply: (editor, {list, place, predecessorIds}) =>
    editList(editor, list.id, ({items}) => ({
      items: moveAfterPredecessor(items, place.id, predecessorIds),
    })),
  send: (api, {list, place, predecessorIds}, context) =>
    moveListItem(api, list.id, place.id, predecessorIds, context),
  merge: mergeList,
  describe: ({list, place}, t) => ({
    title: list.name,
    action: t('lists.operations.moveItem', {name: place.name}),
  }),
};

export const itemOperations = [
  addItemOperation,
  removeItemOperation,
  moveItemOperation,
];
