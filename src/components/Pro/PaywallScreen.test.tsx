import {act, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {createBillingStandIn} from '../../../dev/standIns/billing';
import {pressControl} from '../../../test/actions';
import {createUser} from '../../../test/factories';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server';
import {openPaywall} from '../../navigation/paywall';

const VERIFY = 'POST /entitlements/verify';

const countFinished = ({billing}) =>
  billing.state.getState().finishedIds.length;

async function renderPaywall({outcome = 'purchased', ...options} = {}) {
  const app = await renderApp(options);
  app.platform.billing.setOutcome(outcome);
  await act(async () => openPaywall());
  await screen.findByText('FORKMARK PRO');
  return app;
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('plans', () => {
  test('shows the store’s prices, with the yearly plan selected', async () => {
    await renderPaywall();

    const yearly = await screen.findByRole('radio', {checked: true});

    expect(yearly).toHaveTextContent(/Yearly.*Save 44%.*€19\.99/);
    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  test.each([
    ['ios', 'App Store'],
    ['android', 'Google Play'],
  ])('names the store of %s in the renewal terms', async (os, storeName) => {
    jest.replaceProperty(Platform, 'OS', os);
    await renderPaywall();

    await pressControl(/Monthly/, 'radio');

    expect(
      screen.getByText(new RegExp(`€2.99 a month .* ${storeName} account`)),
    ).toBeOnTheScreen();
  });

  test('shows a skeleton until the store answers', async () => {
    const billing = createBillingStandIn();
    billing.getProducts = () => new Promise(() => {});

    await renderPaywall({platform: {billing}});

    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  });

  test('loads the prices on Retry after the store was unavailable', async () => {
    const {platform} = await renderPaywall({outcome: 'unavailable'});
    await screen.findByText('Prices didn’t load');
    platform.billing.setOutcome('purchased');

    await pressControl('Retry');

    expect(await screen.findByText('€49.99')).toBeOnTheScreen();
  });

  test('cannot start a purchase while offline', async () => {
    const {setOnline} = await renderPaywall();

    await setOnline(false);

    expect(
      await screen.findByRole('button', {name: 'Continue'}),
    ).toBeDisabled();
  });

  test('opens the Terms', async () => {
    await renderPaywall();

    await pressControl('Terms', 'link');

    expect(screen.getByText('Terms of Use')).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test('grants the selected plan and finishes the transaction', async () => {
    const {platform} = await renderPaywall();
    await pressControl(/Lifetime/, 'radio');

    await pressControl('Continue');

    expect(await screen.findByText('Pro · Lifetime')).toBeOnTheScreen();
    expect(countFinished(platform)).toBe(1);
  });

  test.each([
    ['cancelled', /You haven’t been charged/],
    ['pending', /waiting for approval/],
    ['failed', /didn’t go through/],
  ])('explains a %s purchase', async (outcome, message) => {
    const {server} = await renderPaywall({outcome});

    await pressControl('Continue');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(server.getRequests(VERIFY)).toEqual([]);
  });

  test('grants a pending purchase once it is approved', async () => {
    const {platform} = await renderPaywall({outcome: 'pending'});
    await pressControl('Continue');

    await act(async () => platform.billing.approvePendingPurchase());

    expect(await screen.findByText('You’re on Pro')).toBeOnTheScreen();
  });

  test('shows the server’s refusal and leaves the transaction unfinished', async () => {
    const {server, platform} = await renderPaywall();
    server.refuseNext(
      VERIFY,
      409,
      'purchase_in_use',
      'Another account has it.',
    );

    await pressControl('Continue');

    expect(await screen.findByText('Another account has it.')).toBeVisible();
    expect(countFinished(platform)).toBe(0);
  });
});

describe('a paid transaction that the server has not verified', () => {
  async function purchaseDuringOutage() {
    const app = await renderPaywall();
    app.server.refuseNext(VERIFY, 503, 'store_unavailable', 'Unavailable.');
    await pressControl('Continue');
    await screen.findByText(/Your purchase is safe/);
    return app;
  }

  test('is confirmed without a second payment', async () => {
    const {platform} = await purchaseDuringOutage();

    await pressControl('Confirm purchase');

    expect(await screen.findByText('You’re on Pro')).toBeOnTheScreen();
    expect(platform.billing.state.getState().transactions).toHaveLength(1);
  });

  test('is granted on reconnection', async () => {
    const {setOnline} = await purchaseDuringOutage();

    await setOnline(false);
    await setOnline(true);

    expect(await screen.findByText('You’re on Pro')).toBeOnTheScreen();
  });

  test('is granted at the next start', async () => {
    const {server, platform, restartApp} = await purchaseDuringOutage();

    await restartApp();

    expect([server.user.tier, countFinished(platform)]).toEqual(['pro', 1]);
  });
});

describe('restore', () => {
  async function renderWithPastPurchases(count) {
    const billing = createBillingStandIn();
    for (let index = 0; index < count; index++) {
      await billing.finishTransaction(billing.addTransaction('monthly'));
    }
    return renderPaywall({platform: {billing}});
  }

  test('says when the store account has no purchase', async () => {
    await renderWithPastPurchases(0);

    await pressControl('Restore purchases');

    expect(await screen.findByText(/no active Pro purchase/)).toBeVisible();
  });

  test('says the same when the only purchase has ended', async () => {
    const {server} = await renderWithPastPurchases(1);
    server.on(VERIFY, () => server.user);

    await pressControl('Restore purchases');

    expect(await screen.findByText(/no active Pro purchase/)).toBeVisible();
  });

  test('grants one purchase although another is refused', async () => {
    const {server} = await renderWithPastPurchases(2);
    server.refuseNext(VERIFY, 422, 'invalid_receipt', 'Invalid.');

    await pressControl('Restore purchases');

    expect(await screen.findByText('You’re on Pro')).toBeOnTheScreen();
  });
});

describe('a subscriber', () => {
  function renderSubscription(fields) {
    const user = createUser({tier: 'pro', pro_source: 'yearly'});
    const server = new InMemoryServer({user});
    const entitlement = {
      store: 'app_store',
      product: 'yearly',
      active: true,
      expires_at: '2031-05-15T12:00:00Z',
      will_renew: true,
      ...fields,
    };
    server.on('GET /entitlements', () => ({items: [entitlement]}));
    return renderPaywall({server});
  }

  test('sees when a cancelled plan ends', async () => {
    await renderSubscription({will_renew: false});

    expect(await screen.findByText(/^Ends on .*2031/)).toBeOnTheScreen();
  });

  test('manages the plan in the store', async () => {
    const {platform} = await renderSubscription();

    await pressControl('Manage subscription');

    expect(platform.links.openStoreSubscriptions).toHaveBeenCalled();
  });

  test('is sent to the other store if the plan was bought there', async () => {
    await renderSubscription({store: 'play_store'});

    expect(await screen.findByText(/your Google Play account/)).toBeVisible();
  });
});
