import {appleAuth} from '@invertase/react-native-apple-authentication';

import type {AppleCredential, AppleSignIn} from '../appleSignIn';

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Object &&
    'code' in error &&
    error.code === appleAuth.Error.CANCELED
  );
}

async function requestCredential(): Promise<AppleCredential> {
  // The library generates a random nonce, sends Apple its SHA-256 digest and returns the raw value.
  const {identityToken, authorizationCode, nonce, fullName} =
    await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      // Apple omits the name unless FULL_NAME is the first scope.
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
      nonceEnabled: true,
    });
  if (!identityToken || !authorizationCode) {
    throw new Error('Apple returned no identityToken or no authorizationCode.');
  }
  const nameParts = [fullName?.givenName, fullName?.familyName].filter(Boolean);
  return {
    identityToken,
    authorizationCode,
    nonce,
    fullName: nameParts.join(' ') || null,
  };
}

export const nativeAppleSignIn: AppleSignIn = {
  isSupported: appleAuth.isSupported,
  async signIn() {
    try {
      return await requestCredential();
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
