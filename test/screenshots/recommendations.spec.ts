import {pressControl} from '../e2e/support/actions';
import {expect, test} from '../e2e/support/fixtures';
import {createFriendship} from '../e2e/support/friends';
import {captureScreen} from './support/captureScreen';
import {captureLoadingAndError} from './support/requestStates';

async function openRecommendations(page) {
  await pressControl(page, 'Social', 'tab');
  await pressControl(page, /Where should we eat/);
}

test('a group with places in common', async ({demoAccount, openApp}) => {
  const page = await openApp(demoAccount);
  await openRecommendations(page);
  await expect(page.getByText('Choose who’s coming')).toBeVisible();
  await captureScreen(page, 'choose-friends');

  await captureLoadingAndError(page, 'results', /^\/recommendations$/, () =>
    pressControl(page, 'Maya'),
  );
  await pressControl(page, 'Jon');
  await expect(page.getByText('Best for all 3 of you')).toBeVisible();
  await captureScreen(page, 'results');
});

test('a group with nothing in common', async ({createAccount, openApp}) => {
  const [account, friend] = [await createAccount(), await createAccount()];
  await createFriendship(account, friend);
  await friend.logVisit(await friend.savePlace('karl fazer'), {rating: 5});
  const page = await openApp(account);
  await openRecommendations(page);
  await pressControl(page, friend.handle);
  await expect(page.getByText('Your group’s favorites')).toBeVisible();
  await captureScreen(page, 'no-overlap');

  await pressControl(page, 'Any food');
  await pressControl(page, 'Ramen');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await captureScreen(page, 'empty');
});

test('no friends', async ({createAccount, openApp}) => {
  const page = await openApp(await createAccount());
  await openRecommendations(page);
  await expect(
    page.getByRole('heading', {name: 'Better with friends', exact: true}),
  ).toBeVisible();
  await captureScreen(page, 'no-friends');
});
