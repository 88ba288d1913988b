import {randomBytes, randomUUID} from 'node:crypto';
import axios from 'axios';

import {createDevApi} from '../../../dev/panel/devApi';
import {DEMO_POSITION} from '../../../dev/standIns/location';

export type Account = Awaited<ReturnType<typeof signInAs>>;

export const getDevApi = () => createDevApi(process.env.E2E_API_URL);

/** Returns a handle and an e-mail address that no other test uses. */
export function createIdentity(name = 'user') {
  const handle = `${name}_${randomBytes(3).toString('hex')}`;
  return {handle, email: `${handle}@example.com`};
}

/** Signs in without a code, creating the account if needed, and arranges data over HTTP. */
export async function signInAs({email, handle}) {
  const tokens = await getDevApi().signIn(email, handle);
  const api = axios.create({
    baseURL: process.env.E2E_API_URL,
    headers: {Authorization: `Bearer ${tokens.accessToken}`},
  });
  api.interceptors.response.use(undefined, ({config, response, message}) => {
    throw new Error(
      `${config.method} ${config.url}: ${message} ${JSON.stringify(response?.data)}`,
    );
  });

  /** Returns the best search result for `name` in central Helsinki. */
  async function findPlace(name) {
    const {data} = await api.get('/places/search', {
      params: {q: name, ...DEMO_POSITION},
    });
    if (data.items.length === 0) {
      throw new Error(`No bundled place matches "${name}"`);
    }
    return data.items[0];
  }

  /** Saves the place that `name` finds, and returns that place. */
  async function savePlace(name, fields = {}) {
    const place = await findPlace(name);
    await api.post('/saved-places', {
      place_id: place.id,
      status: 'wishlist',
      ...fields,
    });
    return place;
  }

  async function logVisit(place, fields = {}) {
    await api.post('/visits', {
      id: randomUUID(),
      place_id: place.id,
      visited_on: '2025-06-15',
      ...(fields.rating && {rating_scale: 'five'}),
      ...fields,
    });
  }

  return {
    id: (await api.get('/me')).data.id,
    email,
    handle,
    api,
    findPlace,
    savePlace,
    logVisit,
    setTier: tier => getDevApi().setTier(tokens.accessToken, tier),
  };
}
