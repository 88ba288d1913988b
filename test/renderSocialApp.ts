import {renderApp} from './renderApp';
import {InMemoryServer, type ServerData} from './server';
import {registerSocialRoutes, type SocialData} from './server/socialRoutes';

/** Starts the app with these friends, activity and notifications. `data` stays editable. */
export async function renderSocialApp(
  options: ServerData & Partial<SocialData> = {},
  prepareServer?: (server: InMemoryServer) => void,
) {
  const server = new InMemoryServer(options);
  const data = registerSocialRoutes(server, options);
  prepareServer?.(server);
  return {...(await renderApp({server})), data};
}
