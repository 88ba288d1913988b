import {zTagResponse} from '../../types/api/zod.gen';
import type {Tag} from '../../types/filters';
import type {SnapshotDefinition, SnapshotEditor} from '../definitions';

export const tagsSnapshot: SnapshotDefinition<Tag> = {
  name: 'tags',
  path: '/tags',
  itemSchema: zTagResponse,
  getKey: tag => tag.id,
};

/** Stores `tag` under its own id, which differs from the write's if that was an alias. */
export function mergeTag(editor: SnapshotEditor, tag: Tag): void {
  editor.setItem(tagsSnapshot, tag.id, () => tag);
}
