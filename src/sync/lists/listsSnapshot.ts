import {z} from 'zod';

import {zListResponse} from '../../types/api/zod.gen';
import type {PlaceList} from '../../types/lists';
import type {SnapshotDefinition, SnapshotEditor} from '../definitions';

/** What an operation stores of its list. The name describes the operation to the user. */
export type ListReference = Pick<PlaceList, 'id' | 'name'>;

/** The lists that the user owns or collaborates on, with their items. */
export const listsSnapshot: SnapshotDefinition<PlaceList> = {
  name: 'lists',
  path: '/lists',
  itemSchema: z.compile(zListResponse),
  getKey: list => list.id,
};

export function toListReference({id, name}: ListReference): ListReference {
  return {id, name};
}

/** Responses can arrive out of order, so the higher `revision` wins. */
function getNewerList(current: PlaceList, received: PlaceList): PlaceList {
  return current.revision > received.revision ? current : received;
}

/** Stores a list that the user has just created or joined. */
export function mergeNewList(editor: SnapshotEditor, list: PlaceList): void {
  editor.setItem(listsSnapshot, list.id, current =>
    getNewerList(current ?? list, list),
  );
}

/** Does nothing if the list is absent, so a late response never restores lost access. */
export function mergeList(editor: SnapshotEditor, list: PlaceList): void {
  editor.setItem(
    listsSnapshot,
    list.id,
    current => current && getNewerList(current, list),
  );
}

export function editList(
  editor: SnapshotEditor,
  listId: string,
  getChanges: (list: PlaceList) => Partial<PlaceList>,
): void {
  editor.setItem(
    listsSnapshot,
    listId,
    list => list && {...list, ...getChanges(list)},
  );
}

export function removeList(editor: SnapshotEditor, listId: string): void {
  editor.setItem(listsSnapshot, listId, () => undefined);
}
