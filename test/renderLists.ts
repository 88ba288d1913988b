import type {PlaceList} from '../src/types/lists';
import {pressControl} from './actions';
import {renderApp} from './renderApp';
import {InMemoryServer, type ServerData} from './server';
import {registerListRoutes} from './server/listRoutes';
import {registerSocialRoutes, type SocialData} from './server/socialRoutes';

type Data = ServerData & Partial<SocialData>;

/** Starts the app on Wishlist, against a server that holds `initialLists`. */
export async function renderAppWithLists(
  initialLists: PlaceList[],
  data: Data = {},
) {
  const listedPlaces = initialLists.flatMap(({items}) =>
    items.map(({place}) => place),
  );
  const server = new InMemoryServer({
    ...data,
    places: [...listedPlaces, ...(data.places ?? [])],
  });
  registerSocialRoutes(server, data);
  const lists = registerListRoutes(server, initialLists);
  const app = await renderApp({server});
  await app.platform.socket.acceptConnection();

  return {
    ...app,
    lists,
    getItemNames: (list: PlaceList) =>
      lists.get(list.id).items.map(({place}) => place.name),
    /** Changes the server's list as another member would, or with null takes it away. */
    async changeListElsewhere(
      {id}: PlaceList,
      changes: Partial<PlaceList> | null,
    ) {
      const list = lists.get(id);
      if (changes) {
        lists.set(id, {...list, ...changes, revision: list.revision + 1});
      } else {
        lists.delete(id);
      }
      await app.platform.socket.emitEvent({type: 'list.updated', list_id: id});
    },
  };
}

export async function renderLists(lists: PlaceList[], data?: Data) {
  const app = await renderAppWithLists(lists, data);
  await pressControl('Lists');
  return app;
}

export async function renderListDetail(list: PlaceList, data?: Data) {
  const app = await renderLists([list], data);
  await pressControl(new RegExp(list.name));
  return app;
}
