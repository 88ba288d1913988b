import {updateSavedPlace} from '../../services/savedPlaces';
import {createTag, deleteTag, updateTag} from '../../services/tags';
import type {Tag} from '../../types/filters';
import type {Place, SavedPlace} from '../../types/models';
import type {OperationDefinition} from '../definitions';
import {getSavePrerequisites} from '../savedPlaces/savedPlaceOperations';
import {
  editSavedPlace,
  mergeSavedPlace,
  savedPlacesSnapshot,
} from '../savedPlaces/savedPlacesSnapshot';
import {mergeTag, tagsSnapshot} from './tagsSnapshot';

export type TagFields = Pick<Tag, 'name' | 'color'>;

export const createTagOperation: OperationDefinition<
  {id: string; fields: TagFields},
  Tag
> = {
  type: 'tag.create',
  getEntityIds: ({id}) => [id],
  apply: (editor, {id, fields}, updatedAt) =>
    editor.setItem(
      tagsSnapshot,
      id,
      existing =>
        existing ?? {
          id,
          ...fields,
          created_at: updatedAt,
          updated_at: updatedAt,
        },
    ),
  send: (api, {id, fields}, context) =>
    createTag(api, {id, ...fields}, context),
  merge: mergeTag,
  describe: ({fields}, t) => ({
    title: fields.name,
    action: t('tags.operations.create'),
  }),
};

export const editTagOperation: OperationDefinition<
  {tag: Tag; changes: Partial<TagFields>},
  Tag
> = {
  type: 'tag.edit',
  getEntityIds: ({tag}) => [tag.id],
  apply: (editor, {tag, changes}, updatedAt) =>
    editor.setItem(
      tagsSnapshot,
      tag.id,
      existing => existing && {...existing, ...changes, updated_at: updatedAt},
    ),
  send: (api, {tag, changes}, context) =>
    updateTag(api, tag.id, changes, context),
  merge: mergeTag,
  describe: ({tag, changes}, t) => ({
    title: tag.name,
    action: t('tags.operations.edit'),
    texts: [changes.name],
  }),
};

/** Leaves the tag's id in Smart List rules, where it matches nothing. */
export const deleteTagOperation: OperationDefinition<{tag: Tag}, undefined> = {
  type: 'tag.delete',
  getEntityIds: ({tag}) => [tag.id],
  apply: (editor, {tag}) => {
    editor.setItem(tagsSnapshot, tag.id, () => undefined);
    editor.mapItems(savedPlacesSnapshot, saved =>
      saved.tag_ids.includes(tag.id)
        ? {...saved, tag_ids: saved.tag_ids.filter(id => id !== tag.id)}
        : saved,
    );
  },
  send: (api, {tag}, context) => deleteTag(api, tag.id, context),
  describe: ({tag}, t) => ({
    title: tag.name,
    action: t('tags.operations.delete'),
  }),
};

/** Separate from the place's own write, which must succeed even if Pro has lapsed since. */
export const assignTagsOperation: OperationDefinition<
  {place: Place; tagIds: string[]},
  SavedPlace
> = {
  type: 'tag.assign',
  getEntityIds: ({place, tagIds}) => [place.id, ...tagIds],
  apply: (editor, {place, tagIds}, updatedAt) =>
    editSavedPlace(editor, place.id, () => ({
      tag_ids: tagIds,
      updated_at: updatedAt,
    })),
  send: (api, {place, tagIds}, context) =>
    updateSavedPlace(api, place.id, {tag_ids: tagIds}, context),
  merge: mergeSavedPlace,
  describe: ({place}, t) => ({
    title: place.name,
    action: t('tags.operations.assign'),
  }),
  getPrerequisites: getSavePrerequisites,
};

export const tagOperations = [
  createTagOperation,
  editTagOperation,
  deleteTagOperation,
  assignTagsOperation,
];
