import type {TagCreate, TagPatch} from '../../src/types/api';
import type {Tag} from '../../src/types/filters';
import {createTag} from '../tagFactories';
import {createErrorResponse, createSnapshotResponse} from './http';
import type {InMemoryServer} from './InMemoryServer';

/** Serves `initialTags`, and returns them by id for the test to read and change. */
export function registerTagRoutes(
  server: InMemoryServer,
  initialTags: Tag[] = [],
): Map<string, Tag> {
  const tags = new Map(initialTags.map(tag => [tag.id, tag]));

  function storeTag(tag: Tag): Tag {
    tags.set(tag.id, tag);
    return tag;
  }

  server.on('GET /tags', request =>
    createSnapshotResponse(request, tags.values()),
  );
  server.on<TagCreate>('POST /tags', ({body}) =>
    storeTag(createTag(body.name, body)),
  );
  server.on<TagPatch>('PATCH /tags/{tag_id}', ({params, body}) => {
    const tag = tags.get(params.tag_id);
    return tag
      ? storeTag({...tag, ...body})
      : createErrorResponse(404, 'tag_not_found', 'No such tag.');
  });
  server.on('DELETE /tags/{tag_id}', ({params}) => {
    tags.delete(params.tag_id);
    server.savedPlaces.forEach((saved, placeId) => {
      const tagIds = saved.tag_ids.filter(id => id !== params.tag_id);
      server.savedPlaces.set(placeId, {...saved, tag_ids: tagIds});
    });
  });
  return tags;
}
