import {act} from '@testing-library/react-native';

import {reopenApp} from './device';
import {createUser} from './factories';
import {renderApp} from './renderApp';
import {InMemoryServer} from './server';
import {registerListRoutes} from './server/listRoutes';
import {registerTagRoutes} from './server/tagRoutes';

/** Starts the app on Wishlist, as a Pro user unless `tier` says otherwise. */
export async function renderAppWithTags({
  tier = 'pro',
  tags = [],
  lists = [],
  platform = {},
  ...data
} = {}) {
  const server = new InMemoryServer({user: createUser({tier}), ...data});
  const serverTags = registerTagRoutes(server, tags);
  const serverLists = registerListRoutes(server, lists);

  return {
    ...(await renderApp({server, platform})),
    tags: serverTags,
    lists: serverLists,
    async endSubscription() {
      server.user = createUser({id: server.user.id});
      await reopenApp();
      await act(async () => {});
    },
  };
}
