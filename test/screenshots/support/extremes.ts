import {randomUUID} from 'node:crypto';

import {DEMO_POSITION} from '../../../dev/standIns/location';
import type {Account} from '../../e2e/support/account';

export const LONG_USER_NAME =
  'Maximiliana-Alexandrina Featherstonehaugh 山田花子';
export const LONG_LIST_NAME =
  '東京のラーメン and other late dinners after a very long day out';

/** Creates a place with a 60-character name and one with a Japanese name. */
export async function createExtremePlaces(account: Account) {
  const places = [
    {
      name: 'The Blue Door Supper Club and Natural Wine Room by the Docks',
      category: 'wine_bar',
    },
    {name: '元祖札幌味噌らーめん横丁 すすきの本店', category: 'ramen'},
  ].map(fields => ({id: randomUUID(), ...DEMO_POSITION, ...fields}));
  for (const place of places) {
    await account.api.post('/places', place);
    await account.api.post('/saved-places', {
      place_id: place.id,
      status: 'wishlist',
    });
  }
  return places;
}
