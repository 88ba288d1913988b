import type {Tag} from '../../types/filters';
import type {Place} from '../../types/models';
import {getChangedFields} from '../changedFields';
import {createWrite, type Write} from '../definitions';
import {
  assignTagsOperation,
  createTagOperation,
  deleteTagOperation,
  editTagOperation,
  type TagFields,
} from './tagOperations';

export function createTagWrite(id: string, fields: TagFields): Write {
  return createWrite(createTagOperation, {id, fields});
}

/** Returns no write if nothing changed. */
export function createTagEditWrites(tag: Tag, fields: TagFields): Write[] {
  const changes = getChangedFields<TagFields>(tag, fields);
  return Object.keys(changes).length > 0
    ? [createWrite(editTagOperation, {tag, changes})]
    : [];
}

export function createTagDeletionWrite(tag: Tag): Write {
  return createWrite(deleteTagOperation, {tag});
}

/** Returns no write if `tagIds` has the same ids as `previousTagIds`. */
export function createAssignmentWrites(
  place: Place,
  tagIds: string[],
  previousTagIds: string[] = [],
): Write[] {
  const isUnchanged =
    tagIds.length === previousTagIds.length &&
    tagIds.every(id => previousTagIds.includes(id));
  return isUnchanged ? [] : [createWrite(assignTagsOperation, {place, tagIds})];
}
