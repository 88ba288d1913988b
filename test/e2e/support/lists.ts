import {randomUUID} from 'node:crypto';

import type {Account} from './account';

/** Creates a list of the places that `placeNames` find. */
export async function createList(
  owner: Account,
  placeNames: string[] = [],
  fields = {},
) {
  const id = randomUUID();
  await owner.api.post('/lists', {
    id,
    name: 'Date night',
    visibility: 'private',
    ...fields,
  });
  for (const placeName of placeNames) {
    const place = await owner.findPlace(placeName);
    await owner.api.post(`/lists/${id}/items`, {place_id: place.id});
  }
  return (await owner.api.get(`/lists/${id}`)).data;
}

export async function addCollaborator(
  owner: Account,
  listId: string,
  friend: Account,
) {
  await owner.api.post(`/lists/${listId}/members`, {user_ids: [friend.id]});
  await friend.api.post(`/lists/${listId}/invitation/accept`);
}

export async function getItemNames(account: Account, listId: string) {
  const {data} = await account.api.get(`/lists/${listId}`);
  return data.items.map(({place}) => place.name);
}
