import type {
  ListCreate,
  ListInvitationCreate,
  ListItemCreate,
  ListItemMove,
  ListPatch,
  ShareLinkRequest,
} from '../../src/types/api';
import type {PlaceList} from '../../src/types/lists';
import {
  canEditItems,
  moveAfterPredecessor,
  toListPreview,
} from '../../src/utils/lists';
import {createList, createUserSummary} from '../listFactories';
import {createErrorResponse, createSnapshotResponse} from './http';
import type {InMemoryServer} from './InMemoryServer';
import {getPlace} from './placeRoutes';

export const SHARE_URL = 'https://forkmark.test/l/token';

/** Serves `initialLists`, and returns them by id for the test to read and change. */
export function registerListRoutes(
  server: InMemoryServer,
  initialLists: PlaceList[] = [],
): Map<string, PlaceList> {
  const lists = new Map(initialLists.map(list => [list.id, list]));

  function getList(listId = ''): PlaceList {
    const list = lists.get(listId);
    if (!list) {
      throw createErrorResponse(404, 'list_not_found', 'No such list.');
    }
    return list;
  }

  function storeList(list: PlaceList): PlaceList {
    const shareUrl = list.visibility === 'link' ? SHARE_URL : null;
    lists.set(list.id, {
      ...list,
      share_url: shareUrl,
      revision: list.revision + 1,
    });
    return getList(list.id);
  }

  function onListWrite<Body>(
    pattern: string,
    getChanges: (
      list: PlaceList,
      body: Body,
      params: Record<string, string>,
    ) => Partial<PlaceList>,
  ): void {
    server.on<Body>(pattern, ({params, body}) => {
      const list = getList(params.list_id);
      return storeList({...list, ...getChanges(list, body, params)});
    });
  }

  server.on('GET /lists', request =>
    createSnapshotResponse(request, [...lists.values()].filter(canEditItems)),
  );
  server.on('GET /lists/{list_id}', ({params}) => getList(params.list_id));
  server.on('GET /friends/{user_id}/lists', ({params}) => ({
    items: [...lists.values()]
      .filter(({owner}) => owner.id === params.user_id)
      .map(toListPreview),
  }));
  server.on<ShareLinkRequest>('POST /list-links/open', ({body}) =>
    getList(body.token),
  );
  server.on<ListCreate>('POST /lists', ({body}) => {
    const {id, display_name} = server.user;
    return storeList(
      createList({
        ...body,
        is_smart: Boolean(body.smart_rules),
        owner: createUserSummary({id, display_name}),
      }),
    );
  });
  for (const pattern of [
    'DELETE /lists/{list_id}',
    'POST /lists/{list_id}/invitation/decline',
  ]) {
    server.on(pattern, ({params}) => {
      lists.delete(params.list_id);
    });
  }
  server.on('DELETE /lists/{list_id}/members/{user_id}', ({params}) => {
    const list = getList(params.list_id);
    storeList({
      ...list,
      role: params.user_id === server.user.id ? 'viewer' : list.role,
      members: list.members.filter(({user}) => user.id !== params.user_id),
    });
  });

  onListWrite<ListPatch>('PATCH /lists/{list_id}', (_, body) => body);
  onListWrite('POST /lists/{list_id}/invitation/accept', () => ({
    role: 'collaborator',
  }));
  onListWrite<ListInvitationCreate>(
    'POST /lists/{list_id}/members',
    ({members}, body) => ({
      members: [
        ...members,
        ...body.user_ids.map(id => ({
          user: createUserSummary({id}),
          status: 'invited' as const,
        })),
      ],
    }),
  );
  onListWrite<ListItemCreate>(
    'POST /lists/{list_id}/items',
    ({items}, body) => ({
      items: [
        ...items,
        {place: getPlace(server, body.place_id), added_by: server.user.id},
      ],
    }),
  );
  onListWrite(
    'DELETE /lists/{list_id}/items/{place_id}',
    ({items}, _, params) => ({
      items: items.filter(({place}) => place.id !== params.place_id),
    }),
  );
  onListWrite<ListItemMove>(
    'PUT /lists/{list_id}/items/{place_id}/position',
    ({items}, body, params) => ({
      items: moveAfterPredecessor(items, params.place_id, body.predecessor_ids),
    }),
  );
  return lists;
}
