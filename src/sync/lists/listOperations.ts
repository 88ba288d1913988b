import {createList, deleteList, updateList} from '../../services/lists';
import type {UserSummary} from '../../types/api';
import type {SmartRules} from '../../types/filters';
import type {PlaceList} from '../../types/lists';
import type {OperationDefinition} from '../definitions';
import {
  removeList,
  editList,
  listsSnapshot,
  mergeList,
  mergeNewList,
  type ListReference,
} from './listsSnapshot';

export interface ListFields extends Pick<
  PlaceList,
  'name' | 'description' | 'visibility'
> {
  /** Only for a Smart List. */
  smart_rules?: SmartRules;
}

export const createListOperation: OperationDefinition<
  {id: string; fields: ListFields; owner: UserSummary},
  PlaceList
> = {
  type: 'list.create',
  getEntityIds: ({id, fields}) => [id, ...(fields.smart_rules?.tag_ids ?? [])],
  apply: (editor, {id, fields, owner}, updatedAt) =>
    editor.setItem(
      listsSnapshot,
      id,
      (existing): PlaceList =>
        existing ?? {
          id,
          share_url: null,
          is_smart: fields.smart_rules !== undefined,
          smart_rules: null,
          ...fields,
          role: 'owner',
          owner,
          members: [],
          items: [],
          revision: 0,
          created_at: updatedAt,
          updated_at: updatedAt,
        },
    ),
  send: (api, {id, fields}, context) =>
    createList(api, {id, ...fields}, context),
  merge: mergeNewList,
  describe: ({fields}, t) => ({
    title: fields.name,
    action: t('lists.operations.create'),
    texts: [fields.description],
  }),
};

export const editListOperation: OperationDefinition<
  {list: ListReference; changes: Partial<ListFields>},
  PlaceList
> = {
  type: 'list.edit',
  getEntityIds: ({list, changes}) => [
    list.id,
    ...(changes.smart_rules?.tag_ids ?? []),
  ],
  apply: (editor, {list, changes}, updatedAt) =>
    editList(editor, list.id, ({visibility, share_url: shareUrl}) => ({
      ...changes,
      share_url:
        (changes.visibility ?? visibility) === 'link' ? shareUrl : null,
      updated_at: updatedAt,
    })),
  send: (api, {list, changes}, context) =>
    updateList(api, list.id, changes, context),
  merge: mergeList,
  describe: ({list, changes}, t) => ({
    title: list.name,
    action: t('lists.operations.edit'),
    texts: [changes.name, changes.description],
  }),
};

export const deleteListOperation: OperationDefinition<
  {list: ListReference},
  undefined
> = {
  type: 'list.delete',
  getEntityIds: ({list}) => [list.id],
  apply: (editor, {list}) => removeList(editor, list.id),
  send: (api, {list}, context) => deleteList(api, list.id, context),
  describe: ({list}, t) => ({
    title: list.name,
    action: t('lists.operations.delete'),
  }),
};

export const listOperations = [
  createListOperation,
  editListOperation,
  deleteListOperation,
];
