import {pressControl} from './support/actions';
import {expect, test} from './support/fixtures';
import {createFriendship} from './support/friends';

test('a recommendation becomes a list that the group is invited to', async ({
  createAccount,
  openApp,
}) => {
  const [account, friend] = [await createAccount(), await createAccount()];
  await createFriendship(account, friend);
  const place = await account.savePlace('karl fazer');
  await friend.savePlace('karl fazer');
  const page = await openApp(account);
  await pressControl(page, 'Social', 'tab');
  await pressControl(page, /Where should we eat/);
  await pressControl(page, friend.handle);
  await expect(page.getByText('You both want to go')).toBeVisible();

  await pressControl(page, 'Make it a shared list');

  await expect
    .poll(async () => (await friend.api.get('/notifications')).data.items[0])
    .toMatchObject({type: 'list_invite'});
  expect((await account.api.get('/lists')).data.items).toMatchObject([
    {items: [{place: {id: place.id}}]},
  ]);
});
