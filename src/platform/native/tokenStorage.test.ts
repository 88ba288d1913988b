import {
  deleteItem,
  getItem,
  IntegrityViolationError,
  setItem,
} from 'react-native-sensitive-info';

import {nativeTokenStorage} from './tokenStorage';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-sensitive-info', () => ({
  ...jest.requireActual('react-native-sensitive-info'),
  deleteItem: jest.fn(),
  getItem: jest.fn(),
  setItem: jest.fn(),
}));

const TOKENS = {accessToken: 'access', refreshToken: 'refresh'};
const SERVICE = 'app.forkmark.auth';

test('stores both tokens in one entry that needs no biometric prompt', async () => {
  await nativeTokenStorage.saveTokens(TOKENS);

  expect(setItem).toHaveBeenCalledWith('tokens', JSON.stringify(TOKENS), {
    service: SERVICE,
    accessControl: 'none',
  });
});

test('loads the stored tokens', async () => {
  getItem.mockResolvedValue({value: JSON.stringify(TOKENS)});

  expect(await nativeTokenStorage.loadTokens()).toEqual(TOKENS);
});

test('loads null when nothing is stored', async () => {
  getItem.mockResolvedValue(null);

  expect(await nativeTokenStorage.loadTokens()).toBeNull();
});

test('loads null when the entry is permanently unreadable', async () => {
  getItem.mockRejectedValue(new IntegrityViolationError());

  expect(await nativeTokenStorage.loadTokens()).toBeNull();
});

test('does not report a keychain failure as being signed out', async () => {
  getItem.mockRejectedValue(new Error('Keychain is locked'));

  await expect(nativeTokenStorage.loadTokens()).rejects.toThrow('locked');
});

test('deletes the entry', async () => {
  await nativeTokenStorage.clearTokens();

  expect(deleteItem).toHaveBeenCalledWith('tokens', {service: SERVICE});
});
