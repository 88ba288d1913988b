import {createIdentity, getDevApi} from './support/account';
import {pressControl} from './support/actions';
import {expect, test} from './support/fixtures';
import {createFriendship} from './support/friends';
import {addCollaborator, createList, getItemNames} from './support/lists';

const COLLABORATION_TIMEOUT_MS = 5000;

test('acceptance check 8: collaboration', async ({
  createAccount,
  openApp,
  secondApi,
}) => {
  const [ann, ben] = [
    await createAccount({name: 'ann'}),
    await createAccount({name: 'ben'}),
  ];
  await createFriendship(ann, ben);
  const annPage = await openApp(ann);
  const benPage = await openApp(ben, {
    apiUrl: secondApi.url,
    path: '/notifications',
  });

  await pressControl(annPage, 'Lists');
  await pressControl(annPage, 'New list');
  await annPage.getByRole('textbox', {name: 'Name'}).fill('Team lunches');
  await pressControl(annPage, 'Create list');
  await pressControl(annPage, 'Invite');
  await pressControl(annPage, new RegExp(ben.handle), 'checkbox');
  await pressControl(annPage, 'Invite 1 friend');

  await pressControl(benPage, 'Accept the invitation to Team lunches');
  await pressControl(benPage, /invited you to Team lunches/);
  await pressControl(benPage, 'Add places');
  await benPage.getByRole('searchbox').fill('kappeli');
  await pressControl(benPage, 'Add Kappeli');

  await expect(
    annPage.getByRole('button', {
      name: new RegExp(`Kappeli.*Added by ${ben.handle}`),
    }),
  ).toBeVisible({timeout: COLLABORATION_TIMEOUT_MS});
});

test('dragging a handle reorders the list', async ({account, openApp}) => {
  const list = await createList(account, ['kappeli', 'strindberg', 'vltava']);
  const [first, second, third] = await getItemNames(account, list.id);
  const page = await openApp(account, {path: `/lists/${list.id}`});
  const handles = page.getByTestId('drag-handle');

  await handles.first().hover();
  const {x, y, width, height} = await handles.last().boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height, {steps: 40});
  await page.mouse.up();

  await expect
    .poll(() => getItemNames(account, list.id))
    .toEqual([second, third, first]);
});

test('ending a friendship closes the collaborator’s open list', async ({
  account,
  createAccount,
  openApp,
}) => {
  const friend = await createAccount();
  await createFriendship(account, friend);
  const list = await createList(account, ['kappeli']);
  await addCollaborator(account, list.id, friend);
  const page = await openApp(friend, {path: `/lists/${list.id}`});
  await expect(page.getByText('Kappeli')).toBeVisible();

  await account.api.delete(`/friends/${friend.id}`);

  await expect(page.getByText('This list isn’t available')).toBeVisible();
});

test('a share link opens its list in the app after signing up', async ({
  account,
  openApp,
}) => {
  const list = await createList(account, ['kappeli'], {visibility: 'link'});
  const {email, handle} = createIdentity();
  const page = await openApp(undefined, {
    path: new URL(list.share_url).pathname,
  });

  await pressControl(page, 'Continue with e-mail');
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await pressControl(page, 'Send code');
  await page.getByLabel('Six-digit code').waitFor();
  const codes = await getDevApi().listSignInCodes();
  await page
    .getByLabel('Six-digit code')
    .fill(codes.find(({recipient}) => recipient === email).code);
  await page.getByRole('textbox', {name: 'Handle'}).fill(handle);
  await pressControl(page, 'Start saving places');

  await expect(page.getByRole('button', {name: 'Save Kappeli'})).toBeVisible();
});
