import {test as base, expect, type Page} from '@playwright/test';

import {TOKEN_STORAGE_KEY} from '../../../dev/standIns/browser/tokenStorage';
import {type Account, createIdentity, getDevApi, signInAs} from './account';
import {startApi} from './servers';

interface OpenOptions {
  /** A deep link's path. */
  path?: string;
  apiUrl?: string;
  showDevPanel?: boolean;
  appVersion?: string;
}

interface Fixtures {
  /** Creates an empty account. `name` is the start of its handle. */
  createAccount(options?: {
    name?: string;
    tier?: 'free' | 'pro';
  }): Promise<Account>;
  /** An empty free account. */
  account: Account;
  /** The first demo account. All tests of a run share it, so do not change its data. */
  demoAccount: Account;
  /** Opens the app on a new device: signed in as `account`, or signed out without one. */
  openApp(account?: Account, options?: OpenOptions): Promise<Page>;
  /** Another API process on the same database and Redis, for this test only. */
  secondApi: {url: string; restart(): Promise<void>};
}

// Chromium logs these for every refused or offline request, which tests cause on purpose.
const NETWORK_ERROR = /^(Failed to load resource|WebSocket connection to)/;

function collectErrors(page, errorMessages) {
  page.on('pageerror', error => errorMessages.push(error.stack));
  page.on('console', message => {
    if (message.type() === 'error' && !NETWORK_ERROR.test(message.text())) {
      errorMessages.push(message.text());
    }
  });
}

async function createSignedInState(account, origin) {
  const tokens = await getDevApi().signIn(account.email);
  const localStorage = [
    {name: TOKEN_STORAGE_KEY, value: JSON.stringify(tokens)},
  ];
  return {cookies: [], origins: [{origin, localStorage}]};
}

export const test = base.extend<Fixtures>({
  async createAccount({}, provide) {
    await provide(async ({name, tier} = {}) => {
      const account = await signInAs(createIdentity(name));
      if (tier) {
        await account.setTier(tier);
      }
      return account;
    });
  },

  async account({createAccount}, provide) {
    await provide(await createAccount());
  },

  async demoAccount({}, provide) {
    const [identity] = await getDevApi().listAccounts();
    await provide(await signInAs(identity));
  },

  async openApp({browser}, provide) {
    const baseURL = process.env.E2E_PREVIEW_URL;
    const contexts = [];
    const errorMessages = [];

    await provide(
      async (
        account,
        {
          path = '/',
          apiUrl = process.env.E2E_API_URL,
          showDevPanel = false,
          appVersion,
        } = {},
      ) => {
        const context = await browser.newContext({
          baseURL,
          storageState:
            account && (await createSignedInState(account, baseURL)),
        });
        contexts.push(context);
        await context.addInitScript(
          settings => {
            window.previewSettings = settings;
          },
          {apiUrl, showDevPanel, appVersion},
        );
        const page = await context.newPage();
        collectErrors(page, errorMessages);
        await page.goto(path);
        return page;
      },
    );

    await Promise.all(contexts.map(context => context.close()));
    expect(errorMessages, 'errors in the page').toEqual([]);
  },

  async secondApi({}, provide) {
    const python = process.env.E2E_PYTHON;
    let api = await startApi(python, process.env);
    await provide({
      url: api.url,
      async restart() {
        await api.stop();
        api = await startApi(python, process.env, api.port);
      },
    });
    await api.stop();
  },
});

export {expect};
