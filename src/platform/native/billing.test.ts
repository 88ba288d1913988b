import {AppState, Platform} from 'react-native';

import {nativeBilling} from './billing';
import StoreBilling from './specs/NativeStoreBilling';

jest.mock('./specs/NativeStoreBilling', () => ({
  getProduct: jest.fn(),
  purchase: jest.fn(),
  restore: jest.fn(),
  getUnfinishedTransactions: jest.fn(),
  finishTransaction: jest.fn(),
  onTransaction: jest.fn(() => ({remove: jest.fn()})),
}));

const USER_ID = '0b0f0a52-4c3e-4a0e-9a55-0d8f3c1d2e4f';
const TRANSACTION = {
  id: '42',
  productId: 'app.forkmark.pro.yearly',
  token: 'token',
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  StoreBilling.getUnfinishedTransactions.mockResolvedValue([]);
  StoreBilling.purchase.mockResolvedValue({
    status: 'purchased',
    transaction: TRANSACTION,
  });
});

test('asks for two subscriptions and a one-time product', async () => {
  await nativeBilling.getProducts();

  expect(StoreBilling.getProduct.mock.calls).toEqual([
    ['app.forkmark.pro.monthly', true],
    ['app.forkmark.pro.yearly', true],
    ['app.forkmark.pro.lifetime', false],
  ]);
});

test('lists only the products that the store offers', async () => {
  const price = {displayPrice: '49,99 €', price: 49.99, currencyCode: 'EUR'};
  StoreBilling.getProduct.mockImplementation(async (_id, isSubscription) =>
    isSubscription ? null : price,
  );

  expect(await nativeBilling.getProducts()).toEqual([
    {id: 'lifetime', ...price},
  ]);
});

test("passes the user's id to the store", async () => {
  await nativeBilling.purchase('yearly', USER_ID);

  expect(StoreBilling.purchase).toHaveBeenCalledWith(
    'app.forkmark.pro.yearly',
    true,
    USER_ID,
  );
});

test.each([
  ['ios', 'app_store', 'token'],
  [
    'android',
    'play_store',
    '{"product_id":"app.forkmark.pro.yearly","purchase_token":"token"}',
  ],
])('builds the receipt on %s', async (os, store, receipt) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(await nativeBilling.purchase('yearly', USER_ID)).toEqual({
    status: 'purchased',
    transaction: {id: '42', product: 'yearly', store, receipt},
  });
});

test.each(['pending', 'cancelled'])('reports a %s purchase', async status => {
  StoreBilling.purchase.mockResolvedValue({status});

  expect(await nativeBilling.purchase('yearly', USER_ID)).toEqual({status});
});

test('finishes a transaction only on request', async () => {
  const {transaction} = await nativeBilling.purchase('yearly', USER_ID);
  expect(StoreBilling.finishTransaction).not.toHaveBeenCalled();

  await nativeBilling.finishTransaction(transaction);

  expect(StoreBilling.finishTransaction).toHaveBeenCalledWith('42');
});

test('restores only products that the app sells', async () => {
  StoreBilling.restore.mockResolvedValue([
    TRANSACTION,
    {...TRANSACTION, id: '43', productId: 'app.forkmark.retired'},
  ]);

  expect(await nativeBilling.restore()).toMatchObject([{id: '42'}]);
});

test('redelivers an unfinished transaction on subscription', async () => {
  StoreBilling.getUnfinishedTransactions.mockResolvedValue([TRANSACTION]);

  expect(await new Promise(nativeBilling.onEntitlement)).toMatchObject({
    id: '42',
  });
});

test('redelivers an unfinished transaction on foregrounding', async () => {
  const delivery = new Promise(nativeBilling.onEntitlement);
  StoreBilling.getUnfinishedTransactions.mockResolvedValue([TRANSACTION]);

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(await delivery).toMatchObject({id: '42'});
});

test('reports a transaction that completes outside a purchase', async () => {
  const delivery = new Promise(nativeBilling.onEntitlement);

  StoreBilling.onTransaction.mock.lastCall[0](TRANSACTION);

  expect(await delivery).toMatchObject({id: '42'});
});

test('reports nothing to a listener that has unsubscribed', async () => {
  const unfinished = Promise.resolve([TRANSACTION]);
  StoreBilling.getUnfinishedTransactions.mockReturnValue(unfinished);
  const listener = jest.fn();

  nativeBilling.onEntitlement(listener)();
  await unfinished;

  expect(listener).not.toHaveBeenCalled();
});
