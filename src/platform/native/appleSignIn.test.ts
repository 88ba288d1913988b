import {appleAuth} from '@invertase/react-native-apple-authentication';

import {nativeAppleSignIn} from './appleSignIn';

const RESPONSE = {
  identityToken: 'token',
  authorizationCode: 'code',
  nonce: 'raw-nonce',
  fullName: {givenName: 'Ann', familyName: 'Lee'},
};

const performRequest = jest.spyOn(appleAuth, 'performRequest');

test('is unsupported without the iOS module, as on Android', () => {
  expect(nativeAppleSignIn.isSupported).toBe(false);
});

test('requests the name, the e-mail address and a nonce', async () => {
  performRequest.mockResolvedValue(RESPONSE);

  await nativeAppleSignIn.signIn();

  expect(performRequest).toHaveBeenLastCalledWith({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    nonceEnabled: true,
  });
});

test('returns what the server verifies', async () => {
  performRequest.mockResolvedValue(RESPONSE);

  expect(await nativeAppleSignIn.signIn()).toEqual({
    ...RESPONSE,
    fullName: 'Ann Lee',
  });
});

test('returns no name after the first authorization', async () => {
  performRequest.mockResolvedValue({
    ...RESPONSE,
    fullName: {givenName: null, familyName: null},
  });

  expect(await nativeAppleSignIn.signIn()).toMatchObject({fullName: null});
});

test('resolves to null when the user cancels', async () => {
  performRequest.mockRejectedValue({code: appleAuth.Error.CANCELED});

  expect(await nativeAppleSignIn.signIn()).toBeNull();
});

test('rejects a response without an identity token', async () => {
  performRequest.mockResolvedValue({...RESPONSE, identityToken: null});

  await expect(nativeAppleSignIn.signIn()).rejects.toThrow('identityToken');
});
