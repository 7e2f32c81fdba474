import { createRemoteJWKSet, jwtVerify } from 'jose';
import * as oidc from 'openid-client';
import { z } from 'zod';

import type { AuthChecks, Identity } from '../identity';
import { GoogleError } from './errors';

const BUSINESS_SCOPE = 'https://www.googleapis.com/auth/business.manage';
const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export interface AccessToken {
  accessToken: string;
  expiresInSeconds: number;
}

/** Access to business profiles. The refresh token comes only with a fresh consent. */
export interface BusinessGrant extends AccessToken {
  refreshToken: string | null;
}

interface OAuthOptions {
  clientId: string;
  clientSecret: string;
  baseUrl: string | undefined;
  timeoutMs: number;
}

const tokensSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
  id_token: z.string(),
  refresh_token: z.string().optional(),
  scope: z.string(),
});

const claimsSchema = z.object({
  sub: z.string(),
  nonce: z.string(),
  email: z.string().optional(),
  email_verified: z.boolean().optional(),
  name: z.string().optional(),
});

export function createOAuth({ clientId, clientSecret, baseUrl, timeoutMs }: OAuthOptions) {
  const at = (host: string, path: string) => (baseUrl ?? `https://${host}`) + path;
  const tokenUrl = at('oauth2.googleapis.com', '/token');
  const server = {
    issuer: ISSUERS[0]!,
    authorization_endpoint: at('accounts.google.com', '/o/oauth2/v2/auth'),
    token_endpoint: tokenUrl,
  };
  const credentials = { client_id: clientId, client_secret: clientSecret };
  const client = new oidc.Configuration(server, clientId, clientSecret);
  if (baseUrl) oidc.allowInsecureRequests(client);
  const keys = createRemoteJWKSet(new URL(at('www.googleapis.com', '/oauth2/v3/certs')));

  // openid-client's grants accept one issuer, and Google signs with either of two.
  async function post(url: string, form: Record<string, string>) {
    const body = new URLSearchParams(form);
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await fetch(url, { method: 'POST', body, signal }).catch(() => {
      throw new GoogleError('delayed', 'Google did not answer.');
    });
    const reply: unknown = await response.json().catch(() => undefined);
    const error = z.object({ error: z.string() }).safeParse(reply).data?.error;
    return { ok: response.ok, reply, error };
  }

  async function grant<Tokens>(form: Record<string, string>, schema: z.ZodType<Tokens>) {
    const { reply, error } = await post(tokenUrl, { ...form, ...credentials });
    if (error === 'invalid_grant') throw new GoogleError('reconnect', 'The grant has ended.');
    const tokens = schema.safeParse(reply);
    if (!tokens.success) throw new GoogleError('delayed', `Google gave no token (${error}).`);
    return tokens.data;
  }

  return {
    async authorizationUrl(checks: AuthChecks, ask: { business: boolean; consent: boolean }) {
      return oidc.buildAuthorizationUrl(client, {
        redirect_uri: checks.redirectUri,
        state: checks.state,
        nonce: checks.nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(checks.codeVerifier),
        code_challenge_method: 'S256',
        scope: `openid email profile${ask.business ? ` ${BUSINESS_SCOPE}` : ''}`,
        prompt: ask.consent ? 'select_account consent' : 'select_account',
        ...(ask.business && { access_type: 'offline', include_granted_scopes: 'true' }),
      }).href;
    },

    async exchange(code: string, checks: AuthChecks) {
      const form = { code, redirect_uri: checks.redirectUri, code_verifier: checks.codeVerifier };
      const tokens = await grant({ grant_type: 'authorization_code', ...form }, tokensSchema);
      const { payload } = await jwtVerify(tokens.id_token, keys, {
        issuer: ISSUERS,
        audience: clientId,
        algorithms: ['RS256'],
        requiredClaims: ['exp'],
      });
      const claims = claimsSchema.parse(payload);
      if (claims.nonce !== checks.nonce) throw new Error('The ID token is for another sign-in.');

      const identity: Identity = {
        sub: claims.sub,
        email: (claims.email_verified && claims.email) || null,
        name: claims.name ?? null,
      };
      const business: BusinessGrant = {
        accessToken: tokens.access_token,
        expiresInSeconds: tokens.expires_in,
        refreshToken: tokens.refresh_token ?? null,
      };
      const isGranted = tokens.scope.split(' ').includes(BUSINESS_SCOPE);
      return { identity, business: isGranted ? business : null };
    },

    async refresh(refreshToken: string): Promise<AccessToken> {
      const tokens = await grant(
        { grant_type: 'refresh_token', refresh_token: refreshToken },
        tokensSchema.pick({ access_token: true, expires_in: true }),
      );
      return { accessToken: tokens.access_token, expiresInSeconds: tokens.expires_in };
    },

    /** Google judges the client before the token, so a made-up token tests our credentials. */
    async check() {
      const form = { grant_type: 'refresh_token', refresh_token: 'check', ...credentials };
      const { error } = await post(tokenUrl, form);
      if (error !== 'invalid_grant') {
        throw new Error(
          `Google answered "${error}". Check GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET.`,
        );
      }
    },

    /** Ends every grant of that Google account to us, not only this token. */
    async revoke(token: string) {
      const { ok, error } = await post(at('oauth2.googleapis.com', '/revoke'), { token });
      if (!ok && error !== 'invalid_token') throw new GoogleError('delayed', 'Not revoked.');
    },
  };
}
