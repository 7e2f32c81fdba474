import { createPrivateKey } from 'node:crypto';

import { createRemoteJWKSet, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';

import { originSetting, readOptionalSettings, type Env } from '../../platform/settings';
import type { AuthChecks, Identity } from '../identity';

const ISSUER = 'https://appleid.apple.com';
const TIMEOUT_MS = 15_000;

const shape = {
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: z.string().transform((pem, context) => {
    try {
      return createPrivateKey(pem.replaceAll('\\n', '\n'));
    } catch {
      context.addIssue('must be the text of the .p8 file');
      return z.NEVER;
    }
  }),
  /** The client for the web and Android. */
  APPLE_SERVICES_ID: z.string(),
  /** The client for iOS. */
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_BASE_URL: originSetting.default(ISSUER),
};

const tokensSchema = z.object({ id_token: z.string(), refresh_token: z.string() });
const claimsSchema = z.object({
  sub: z.string(),
  nonce: z.string(),
  email: z.string().optional(),
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});
const revocationSchema = z.object({ clientId: z.string(), token: z.string() });
const userSchema = z.object({
  name: z.object({ firstName: z.string().optional(), lastName: z.string().optional() }),
});

/** Apple sends the name once, unsigned, as JSON beside the code. */
function nameIn(user = '{}') {
  const name = userSchema.safeParse(JSON.parse(user)).data?.name;
  return [name?.firstName, name?.lastName].filter(Boolean).join(' ').slice(0, 100) || null;
}

export function createApple(env: Env) {
  const keys = ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY', 'APPLE_SERVICES_ID'] as const;
  const settings = readOptionalSettings(shape, env, [...keys]);
  if (!settings) return null;
  const { APPLE_BASE_URL: baseUrl, APPLE_SERVICES_ID: servicesId } = settings;
  const appleKeys = createRemoteJWKSet(new URL('/auth/keys', baseUrl));

  const post = async (path: string, clientId: string, form: Record<string, string>) => {
    const secret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
      .setIssuer(settings.APPLE_TEAM_ID)
      .setSubject(clientId)
      .setAudience(ISSUER)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(settings.APPLE_PRIVATE_KEY);
    const response = await fetch(baseUrl + path, {
      method: 'POST',
      body: new URLSearchParams({ ...form, client_id: clientId, client_secret: secret }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) {
      const reply: unknown = await response.json().catch(() => undefined);
      const cause = z.object({ error: z.string() }).safeParse(reply).data?.error ?? response.status;
      throw new Error(`Apple answered "${cause}".`, { cause });
    }
    return response;
  };

  /** Trading the code also yields the token that deleting the account must revoke. */
  async function trade(
    clientId: string,
    form: Record<string, string>,
    nonce: string,
    name: string | null,
  ) {
    const response = await post('/auth/token', clientId, {
      grant_type: 'authorization_code',
      ...form,
    });
    const tokens = tokensSchema.parse(await response.json());
    const { payload } = await jwtVerify(tokens.id_token, appleKeys, {
      issuer: ISSUER,
      audience: clientId,
      algorithms: ['RS256'],
      requiredClaims: ['exp'],
    });
    const claims = claimsSchema.parse(payload);
    if (claims.nonce !== nonce) throw new Error('The identity token is for another sign-in.');
    const email = (claims.email_verified && claims.email) || null;
    const identity: Identity = { sub: claims.sub, email, name };
    return { identity, revocation: JSON.stringify({ clientId, token: tokens.refresh_token }) };
  }

  return {
    authorizationUrl({ redirectUri, state, nonce }: AuthChecks) {
      const query = new URLSearchParams({
        client_id: servicesId,
        redirect_uri: redirectUri,
        response_type: 'code',
        response_mode: 'form_post',
        scope: 'name email',
        state,
        nonce,
      });
      // Apple does not read `+` as a space.
      return `${baseUrl}/auth/authorize?${query.toString().replaceAll('+', '%20')}`;
    },
    exchange: async (code: string, { redirectUri, nonce }: AuthChecks, user?: string) =>
      trade(servicesId, { code, redirect_uri: redirectUri }, nonce, nameIn(user)),
    async exchangeNative(code: string, { nonce }: AuthChecks, name: string | null) {
      if (!settings.APPLE_BUNDLE_ID) throw new Error('APPLE_BUNDLE_ID is not set.');
      return trade(settings.APPLE_BUNDLE_ID, { code }, nonce, name);
    },
    /** Apple judges the client before the code, so a made-up code tests our credentials. */
    check: () =>
      post('/auth/token', servicesId, { grant_type: 'authorization_code', code: 'check' }).catch(
        (error: Error) => {
          if (error.cause === 'invalid_grant') return;
          throw new Error(
            `${error.message} Check the APPLE_ settings against the key in Apple's portal.`,
          );
        },
      ),
    async revoke(revocation: string) {
      const { clientId, token } = revocationSchema.parse(JSON.parse(revocation));
      await post('/auth/revoke', clientId, { token, token_type_hint: 'refresh_token' });
    },
  };
}
