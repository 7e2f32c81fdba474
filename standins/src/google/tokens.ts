import { createHmac, randomUUID } from 'node:crypto';
import type { User } from './directory';
import type { Grant, State } from './state';

export const CLIENT_ID = 'stand-in.apps.example';
export const CLIENT_SECRET = 'stand-in-secret';
export const BUSINESS_SCOPE = 'https://www.googleapis.com/auth/business.manage';
export const ACCESS_SECONDS = 3599;

interface Claims {
  kind: 'access' | 'refresh';
  email: string;
  sub: string;
  scopes: string[];
  generation: number;
  expiries: number;
  issuedAt: number;
}

const signature = (body: string) =>
  createHmac('sha256', CLIENT_SECRET).update(body).digest('base64url');

/** Tokens describe themselves, so that they still work after a restart. */
export function createTokens(state: State) {
  let expiries = 0;
  const grantOf = (sub: string): Grant => state.grants[sub] ?? { scopes: [], generation: 0 };

  function setGrant(sub: string, grant: Grant) {
    state.grants[sub] = grant;
    state.save();
  }

  return {
    grantedScopes: (sub: string) => grantOf(sub).scopes,
    grant(sub: string, scopes: string[]) {
      const before = grantOf(sub);
      setGrant(sub, { ...before, scopes: [...new Set([...before.scopes, ...scopes])] });
    },
    revoke: (sub: string) => setGrant(sub, { scopes: [], generation: grantOf(sub).generation + 1 }),
    expireAccessTokens() {
      expiries++;
    },

    issue(kind: Claims['kind'], { email, sub }: Pick<User, 'email' | 'sub'>, scopes: string[]) {
      const { generation } = grantOf(sub);
      const claims = { kind, email, sub, scopes, generation, expiries, issuedAt: Date.now() };
      const body = Buffer.from(JSON.stringify({ ...claims, id: randomUUID() })).toString(
        'base64url',
      );
      return `${kind}.${body}.${signature(body)}`;
    },

    /** The claims of a token that is genuine and still alive. */
    read(token = '') {
      const [, body = '', signed] = token.split('.');
      if (signed !== signature(body)) return undefined;
      const claims: Claims = JSON.parse(Buffer.from(body, 'base64url').toString());
      const expired =
        claims.kind === 'access' &&
        (claims.expiries < expiries || Date.now() > claims.issuedAt + ACCESS_SECONDS * 1000);
      return expired || claims.generation < grantOf(claims.sub).generation ? undefined : claims;
    },
  };
}

export type Tokens = ReturnType<typeof createTokens>;
