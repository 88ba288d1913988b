import {expect, test} from './support/headlessFixtures';

test('a device that was offline erases a deleted account when it reconnects', async ({
  account,
  startDevice,
}) => {
  await account.savePlace('karl fazer');
  const {app, network} = await startDevice();
  network.disconnect();
  await account.api.delete('/me', {params: {handle: account.handle}});

  network.reconnect();
  await app.start();

  await expect.poll(() => app.storage.getAllKeys()).toEqual([]);
});
