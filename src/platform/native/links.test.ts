import {Linking, Platform} from 'react-native';

import {createNativeLinks} from './links';

test.each([
  ['ios', 'https://apps.apple.com/app/id123'],
  ['android', 'https://play.google.com/store/apps/details?id=app.forkmark'],
])('opens the store page on %s', async (os, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', os);

  await createNativeLinks('123').openStorePage();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  [
    'android',
    'https://play.google.com/store/account/subscriptions?package=app.forkmark',
  ],
])("opens the store's subscriptions on %s", async (os, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', os);

  await createNativeLinks('123').openStoreSubscriptions();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test("opens the app's system settings", async () => {
  await createNativeLinks('123').openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
