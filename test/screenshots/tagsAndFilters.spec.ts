import {randomUUID} from 'node:crypto';

import {signInAs} from '../e2e/support/account';
import {pressControl} from '../e2e/support/actions';
import {expect, test} from '../e2e/support/fixtures';
import {createRules} from '../tagFactories';
import {captureScreen, captureWhenVisible} from './support/captureScreen';
import {
  captureLoadingAndError,
  restartWithoutCache,
} from './support/requestStates';

async function openDemoAccount(openApp, name) {
  const page = await openApp(await signInAs({email: `${name}@example.com`}));
  await expect(page.getByText(/places to try/)).toBeVisible();
  return page;
}

async function openTags(page) {
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, /^Tags/);
}

test('filters', async ({openApp}) => {
  const page = await openDemoAccount(openApp, 'pro');
  await pressControl(page, 'Visited', 'tab');
  await pressControl(page, 'By city');
  await pressControl(page, 'Filters');
  await pressControl(page, 'Date night');
  await page.getByLabel('Minimum rating').click();
  await captureScreen(page, 'filters');

  await pressControl(page, /^Show \d+ places?$/);
  await captureScreen(page, 'by-city');

  await pressControl(page, /^Filters/);
  await page.getByLabel('Maximum rating').click({position: {x: 8, y: 22}});
  await pressControl(page, 'Other');
  await page.getByLabel('Number of days').fill('1');
  await pressControl(page, 'No places match');
  await captureScreen(page, 'no-results');

  await pressControl(page, 'Ranked', 'radio');
  await pressControl(page, 'City');
  await pressControl(page, 'Helsinki');
  await captureScreen(page, 'ranked');
});

test('tags', async ({openApp}) => {
  const page = await openDemoAccount(openApp, 'pro');
  await page.getByRole('searchbox').fill('date night terrace');
  await page
    .getByRole('button', {name: / · Helsinki/})
    .first()
    .click();
  await captureScreen(page, 'place-detail');

  await pressControl(page, 'Edit');
  await captureScreen(page, 'edit-sheet');

  await pressControl(page, 'Close');
  await openTags(page);
  await captureScreen(page, 'tags');

  await pressControl(page, /Terrace/);
  await page.getByRole('textbox', {name: 'Name'}).fill('date NIGHT');
  await pressControl(page, 'Save');
  await captureScreen(page, 'tag-form');

  await pressControl(page, 'Delete tag');
  await captureScreen(page, 'tag-deletion');
});

test('Smart Lists', async ({openApp}) => {
  const page = await openDemoAccount(openApp, 'pro');
  await pressControl(page, 'Lists');
  await captureScreen(page, 'lists');

  await pressControl(page, /Great and close by/);
  await captureScreen(page, 'smart-list');

  await pressControl(page, 'Edit rules');
  await captureScreen(page, 'smart-list-editor');
});

test('empty states', async ({openApp, createAccount}) => {
  const account = await createAccount({tier: 'pro'});
  await account.api.post('/lists', {
    id: randomUUID(),
    name: 'Places for a very long Sunday lunch with the family 家族でランチ',
    visibility: 'private',
    smart_rules: createRules({
      categories: ['ramen', 'pizza', 'cafe'],
      tag_ids: [randomUUID()],
      radius_m: 2000,
    }),
  });
  const page = await openApp(account);
  await openTags(page);
  await captureScreen(page, 'tags-empty');

  await pressControl(page, 'Wishlist', 'tab');
  await page.evaluate(() => window.previewPlatform.location.setDenied(true));
  await pressControl(page, 'Lists');
  await captureScreen(page, 'lists-no-location');

  await pressControl(page, /Sunday lunch/);
  await captureScreen(page, 'smart-list-no-location');

  await page.evaluate(() => window.previewPlatform.location.setDenied(false));
  await captureScreen(page, 'smart-list-empty');
});

test('tags that are not loaded', async ({openApp, createAccount}) => {
  const page = await openApp(await createAccount({tier: 'pro'}));
  await captureLoadingAndError(page, 'tags', /^\/tags$/, async () => {
    await restartWithoutCache(page, '/');
    await openTags(page);
  });
});

test('offline changes', async ({openApp, createAccount}) => {
  const page = await openApp(await createAccount({tier: 'pro'}));
  await openTags(page);
  await pressControl(page, 'New tag');
  await page.context().setOffline(true);
  await page
    .getByRole('textbox', {name: 'Name'})
    .fill('深夜まで営業 and good for big groups');
  await pressControl(page, 'Create tag');
  await captureWhenVisible(page, 'Waiting to sync', 'tags-pending');

  await pressControl(page, 'Wishlist', 'tab');
  await pressControl(page, 'Lists');
  await pressControl(page, /New Smart List/);
  await pressControl(page, 'Create Smart List');
  await captureScreen(page, 'smart-list-invalid');

  await page.getByRole('textbox', {name: 'Name'}).fill('Late dinners');
  await pressControl(page, 'Create Smart List');
  await captureWhenVisible(page, 'Nothing matches yet', 'smart-list-pending');
});

test('Lists of a new free user', async ({openApp, account}) => {
  const page = await openApp(account);
  await pressControl(page, 'Lists');
  await expect(page.getByText('New Smart List')).toBeVisible();
  await captureScreen(page, 'lists-empty');
});

test('after a lapse', async ({openApp}) => {
  const page = await openDemoAccount(openApp, 'lapsed');
  await captureScreen(page, 'lapsed-wishlist');

  await page.getByRole('searchbox').fill('date night terrace');
  await page
    .getByRole('button', {name: / · Helsinki/})
    .first()
    .click();
  await pressControl(page, 'Edit');
  await captureScreen(page, 'lapsed-edit-sheet');

  await pressControl(page, 'Close');
  await pressControl(page, 'Back');
  await pressControl(page, 'Lists');
  await pressControl(page, /Great and close by/);
  await captureScreen(page, 'lapsed-smart-list');

  await openTags(page);
  await captureScreen(page, 'lapsed-tags');
});
