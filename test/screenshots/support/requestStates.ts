import {expect, type Page} from '@playwright/test';

import {captureScreen} from './captureScreen';

/** Restarts the app at `path`, still signed in but with nothing cached. */
export async function restartWithoutCache(page: Page, path: string) {
  const {origin} = new URL(page.url());
  await page.goto('about:blank');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'indexeddb',
  });
  await page.goto(path);
}

/**
 * Holds the API requests whose path matches `pathPattern`, runs `openScreen` and captures
 * `<name>-loading`. Then answers them with a 502 and captures `<name>-error`.
 */
export async function captureLoadingAndError(
  page: Page,
  name: string,
  pathPattern: RegExp,
  openScreen: () => Promise<unknown>,
) {
  const isHeld = ({origin, pathname}) =>
    origin === process.env.E2E_API_URL && pathPattern.test(pathname);
  let failRequests;
  const failure = new Promise(resolve => {
    failRequests = resolve;
  });
  await page.route(isHeld, async route => {
    await failure;
    await route.fulfill({
      status: 502,
      headers: {'Access-Control-Allow-Origin': '*'},
    });
  });

  await openScreen();
  await expect(
    page.getByRole('progressbar', {name: 'Loading'}).last(),
  ).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  failRequests();
  await expect(page.getByRole('button', {name: 'Retry'}).last()).toBeVisible();
  await captureScreen(page, `${name}-error`);
  await page.unroute(isHeld);
}
