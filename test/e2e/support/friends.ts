import type {Account} from './account';

export async function sendFriendRequest(sender: Account, addressee: Account) {
  await sender.api.post('/friends/requests', {handle: addressee.handle});
}

export async function createFriendship(requester: Account, addressee: Account) {
  await sendFriendRequest(requester, addressee);
  await addressee.api.post(`/friends/requests/${requester.id}/accept`);
}
