import {useMemo} from 'react';

import {tagsSnapshot} from '../sync/tags/tagsSnapshot';
import {
  createAssignmentWrites,
  createTagDeletionWrite,
  createTagEditWrites,
  createTagWrite,
} from '../sync/tags/writes';
import type {Tag} from '../types/filters';
import {sortByKey} from '../utils/sorting';
import {foldText} from '../utils/textFilter';
import {useEnqueue} from './useEnqueue';
import {useSnapshot, type SnapshotState} from './useSnapshot';

interface TagsState extends Omit<SnapshotState<Tag>, 'items'> {
  /** Ordered by name. */
  tags: Tag[];
}

export function useTags(): TagsState {
  const {items, ...state} = useSnapshot(tagsSnapshot);
  const tags = useMemo(
    () => sortByKey(items, tag => foldText(tag.name)),
    [items],
  );
  return {tags, ...state};
}

/** Each function resolves once the change is on the device, and rejects only if the storage fails. */
export function useTagWrites() {
  return {
    createTag: useEnqueue(createTagWrite),
    editTag: useEnqueue(createTagEditWrites),
    deleteTag: useEnqueue(createTagDeletionWrite),
    assignTags: useEnqueue(createAssignmentWrites),
  };
}
