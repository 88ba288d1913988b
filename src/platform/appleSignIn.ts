export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The raw nonce. The token's `nonce` claim is its SHA-256 digest in lowercase hex. */
  nonce: string;
  /** Apple supplies the name on the first authorization only. */
  fullName: string | null;
}

export interface AppleSignIn {
  isSupported: boolean;
  /** Resolves to null when the user cancels. */
  signIn(): Promise<AppleCredential | null>;
}
