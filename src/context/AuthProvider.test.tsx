import {act, screen} from '@testing-library/react-native';

import {enterText, pressControl} from '../../test/actions';
import {reopenApp} from '../../test/device';
import {createPlace, createSavedPlace, createUser} from '../../test/factories';
import {renderApp} from '../../test/renderApp';
import {flushPromises} from '../../test/sync/setUpHeadlessApp';
import {deviceStorage} from '../sync/deviceStorage';
import {USER_STORAGE_KEY} from '../sync/storedAccount';

const FAILURE_TITLE = 'Couldn’t open your account';

describe('a keystore error at launch', () => {
  async function renderAfterKeystoreError() {
    const app = await renderApp({
      savedPlaces: [createSavedPlace({place: createPlace({name: 'Savoy'})})],
    });
    jest
      .spyOn(app.platform.tokenStorage, 'loadTokens')
      .mockRejectedValueOnce(new Error('The keystore is locked.'));
    await app.restartApp();
    return app;
  }

  it('shows an error instead of Sign-in', async () => {
    await renderAfterKeystoreError();

    expect(screen.getByText(FAILURE_TITLE)).toBeVisible();
  });

  it('ends with Retry', async () => {
    await renderAfterKeystoreError();

    await pressControl('Retry');

    expect(await screen.findByText('Savoy')).toBeVisible();
  });

  it('ends when the app comes to the foreground', async () => {
    await renderAfterKeystoreError();

    await reopenApp();

    expect(await screen.findByText('Savoy')).toBeVisible();
  });

  it('leads on to Sign-in, and keeps the stored data', async () => {
    await renderAfterKeystoreError();
    const keys = await deviceStorage.getAllKeys();

    await pressControl('Sign in again');

    expect(await screen.findByText('Continue with e-mail')).toBeVisible();
    expect(await deviceStorage.getAllKeys()).toEqual(keys);
  });
});

it('shows an error instead of Sign-in if the cached user is unreadable while offline', async () => {
  const {setOnline, restartApp} = await renderApp();
  await deviceStorage.setItem(USER_STORAGE_KEY, '{');
  await setOnline(false);

  await restartApp();

  expect(await screen.findByText(FAILURE_TITLE)).toBeVisible();
});

describe('a read of the user that began before the handle was set', () => {
  /** Returns the functions that deliver the read's response and the handle's. */
  async function submitHandleDuringRead() {
    const {server} = await renderApp({user: createUser({handle: null})});
    const deliverRead = server.delayNextResponse('GET /me');
    await reopenApp();
    const deliverHandle = server.delayNextResponse('PUT /handle');
    await enterText('Handle', 'ann_eats');
    await pressControl('Start saving places');
    return {deliverRead, deliverHandle};
  }

  it('does not return to the handle screen if it arrives just before', async () => {
    const {deliverRead, deliverHandle} = await submitHandleDuringRead();

    await act(async () => {
      deliverRead();
      await flushPromises();
      deliverHandle();
    });

    expect(await screen.findByText('Save your first place')).toBeVisible();
  });

  it('does not return to the handle screen if it arrives after', async () => {
    const {deliverRead, deliverHandle} = await submitHandleDuringRead();
    await act(async () => deliverHandle());

    await act(async () => deliverRead());

    expect(await screen.findByText('Save your first place')).toBeVisible();
  });
});
