import {createIdentity, signInAs} from './support/account';
import {pressControl} from './support/actions';
import {expect, test} from './support/fixtures';

async function signUp(page, {email, handle}) {
  await pressControl(page, 'Continue with e-mail');
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await pressControl(page, 'Send code');
  const codeLabel = await page.getByText(/^Code \d{6}$/).textContent();
  await page.getByLabel('Six-digit code').fill(codeLabel.slice(-6));
  await page.getByRole('textbox', {name: 'Handle'}).fill(handle);
  await pressControl(page, 'Start saving places');
}

async function openSaveSheet(page, searchText, placeName) {
  await page.getByRole('searchbox', {name: 'Search places'}).fill(searchText);
  await pressControl(page, `Save ${placeName}`);
}

async function logVisit(page, placeName, ratingLabel) {
  await pressControl(page, new RegExp(placeName));
  await pressControl(page, 'Log visit');
  await pressControl(page, ratingLabel, 'radio');
  await pressControl(page, 'Save visit');
  await expect(page.getByRole('button', {name: 'Save visit'})).toBeHidden();
  await pressControl(page, 'Back');
}

async function expectRanking(page, placeNames) {
  await pressControl(page, 'Visited', 'tab');
  await pressControl(page, 'Ranked', 'radio');
  for (const [index, placeName] of placeNames.entries()) {
    await expect(
      page.getByRole('button', {name: `Ranked number ${index + 1}`}),
    ).toContainText(placeName);
  }
}

async function fetchRatings(account) {
  const {data} = await account.api.get('/saved-places');
  return Object.fromEntries(
    data.items.map(item => [item.place.name, item.current_rating]),
  );
}

test('acceptance check 1: empty start', async ({openApp, account}) => {
  const page = await openApp(account);

  await expect(page.getByText('Save your first place')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Search', exact: true}),
  ).toBeVisible();
});

test('acceptance check 3: logging a visit', async ({openApp, account}) => {
  const placeRatedThree = await account.savePlace('strindberg');
  await account.logVisit(placeRatedThree, {rating: 3});
  const place = await account.savePlace('karl fazer');
  const page = await openApp(account);

  await logVisit(page, place.name, '4 stars');

  await expect(page.getByText('Nothing to try yet')).toBeVisible();
  await expectRanking(page, [place.name, placeRatedThree.name]);
});

test('a new user’s ranking survives a restart of the server and the app', async ({
  openApp,
  secondApi,
}) => {
  const identity = createIdentity();
  const ranking = ['Karl Fazer Café', 'Café Strindberg'];
  const page = await openApp(undefined, {
    apiUrl: secondApi.url,
    showDevPanel: true,
  });
  await signUp(page, identity);

  await pressControl(page, 'Search');
  await openSaveSheet(page, 'strindberg', 'Café Strindberg');
  await pressControl(page, 'Visited', 'radio');
  await pressControl(page, '3 stars', 'radio');
  await pressControl(page, 'Save');
  await openSaveSheet(page, 'fazer', 'Karl Fazer Café');
  await pressControl(page, 'Save');
  await pressControl(page, 'Back');
  await logVisit(page, 'Karl Fazer Café', '4 stars');
  await expectRanking(page, ranking);

  await secondApi.restart();
  await page.reload();

  await expectRanking(page, ranking);
  // The page could be showing its cache alone.
  const account = await signInAs(identity);
  await expect
    .poll(() => fetchRatings(account))
    .toEqual({'Karl Fazer Café': 4, 'Café Strindberg': 3});
});
