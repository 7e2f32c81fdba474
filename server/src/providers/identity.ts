/** Who a sign-in provider says that someone is. */
export interface Identity {
  sub: string;
  /** Only an address that the provider has verified. */
  email: string | null;
  name: string | null;
}

/** What ties a provider's answer to the request that we made. */
export interface AuthChecks {
  redirectUri: string;
  state: string;
  nonce: string;
  codeVerifier: string;
}
