import { createHash, randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import type { Context } from 'hono';
import { auth } from 'hono/utils/basic-auth';
import { z } from 'zod';
import type { Directory, User } from './directory';
import { idToken, publicKeys } from './id-tokens';
import { accountListPage, consentPage, refusalPage } from './sign-in-pages';
import { ACCESS_SECONDS, BUSINESS_SCOPE, CLIENT_ID, CLIENT_SECRET } from './tokens';
import type { Tokens } from './tokens';

export const CONSENT_PATH = '/signin/consent';
const CODE_MS = 10 * 60_000;

// Google answers with the long names of these scopes.
const longName = (scope: string) =>
  ['email', 'profile'].includes(scope)
    ? `https://www.googleapis.com/auth/userinfo.${scope}`
    : scope;

const authorization = z.object({
  client_id: z.literal(CLIENT_ID),
  response_type: z.literal('code'),
  redirect_uri: z.url({ protocol: /^https?$/ }),
  scope: z.string().transform((scope) => scope.split(' ').map(longName)),
  code_challenge: z.string().min(43),
  code_challenge_method: z.literal('S256'),
  state: z.string().optional(),
  nonce: z.string().optional(),
  access_type: z.enum(['online', 'offline']).optional(),
  prompt: z.string().optional(),
  include_granted_scopes: z.string().optional(),
});
type Authorization = z.infer<typeof authorization>;

interface Code {
  request: Authorization;
  user: User;
  scopes: string[];
  withRefreshToken: boolean;
  expiresAt: number;
}

const formOf = async (c: Context) => Object.fromEntries(new URLSearchParams(await c.req.text()));

export function oauthRoutes(directory: Directory, tokens: Tokens) {
  const codes = new Map<string, Code>();

  function allow(request: Authorization, user: User, withBusiness: boolean) {
    const earlier = tokens.grantedScopes(user.sub);
    const accepted = request.scope.filter((scope) => withBusiness || scope !== BUSINESS_SCOPE);
    tokens.grant(user.sub, accepted);
    const code = `4/${randomUUID()}`;
    codes.set(code, {
      request,
      user,
      scopes: request.include_granted_scopes === 'true' ? tokens.grantedScopes(user.sub) : accepted,
      withRefreshToken:
        request.access_type === 'offline' &&
        (earlier.length === 0 || Boolean(request.prompt?.split(' ').includes('consent'))),
      expiresAt: Date.now() + CODE_MS,
    });
    return code;
  }

  const access = (user: Pick<User, 'email' | 'sub'>, scopes: string[]) => ({
    access_token: tokens.issue('access', user, scopes),
    expires_in: ACCESS_SECONDS,
    scope: scopes.join(' '),
    token_type: 'Bearer',
  });

  async function exchange({ code = '', code_verifier = '', redirect_uri }: Record<string, string>) {
    const issued = codes.get(code);
    codes.delete(code);
    if (!issued || issued.expiresAt < Date.now()) return undefined;
    const { request, user, scopes, withRefreshToken } = issued;
    const challenge = createHash('sha256').update(code_verifier).digest('base64url');
    if (challenge !== request.code_challenge || redirect_uri !== request.redirect_uri) {
      return undefined;
    }
    return {
      ...access(user, scopes),
      refresh_token: withRefreshToken ? tokens.issue('refresh', user, scopes) : undefined,
      id_token: scopes.includes('openid') ? await idToken(user, request.nonce) : undefined,
    };
  }

  function refresh({ refresh_token }: Record<string, string>) {
    const claims = tokens.read(refresh_token);
    return claims?.kind === 'refresh' ? access(claims, claims.scopes) : undefined;
  }

  return new Hono()
    .get('/o/oauth2/v2/auth', (c) => {
      const { error } = authorization.safeParse(c.req.query());
      if (error) return c.html(refusalPage(z.prettifyError(error)), 400);
      const consentUrl = ({ email }: User) =>
        `${CONSENT_PATH}?${new URLSearchParams({ ...c.req.query(), email }).toString()}`;
      return c.html(accountListPage([...directory.users.values()], consentUrl));
    })
    .on(['GET', 'POST'], CONSENT_PATH, async (c) => {
      const request = authorization.safeParse(c.req.query()).data;
      const user = directory.users.get(c.req.query('email') ?? '');
      if (!request || !user) return c.html(refusalPage('Start again from the app.'), 400);
      if (c.req.method === 'GET') {
        return c.html(consentPage(user, request.scope.includes(BUSINESS_SCOPE)));
      }
      const { decision, business } = await formOf(c);
      const callback = new URL(request.redirect_uri);
      if (request.state) callback.searchParams.set('state', request.state);
      if (decision === 'allow') callback.searchParams.set('code', allow(request, user, !!business));
      else callback.searchParams.set('error', 'access_denied');
      return c.redirect(callback);
    })
    .post('/token', async (c) => {
      const form = await formOf(c);
      const client = auth(c.req.raw) ?? { username: form.client_id, password: form.client_secret };
      if (
        decodeURIComponent(client.username ?? '') !== CLIENT_ID ||
        decodeURIComponent(client.password ?? '') !== CLIENT_SECRET
      ) {
        return c.json({ error: 'invalid_client', error_description: 'Unauthorized' }, 401);
      }
      if (form.grant_type !== 'authorization_code' && form.grant_type !== 'refresh_token') {
        return c.json({ error: 'unsupported_grant_type' }, 400);
      }
      const answer = form.grant_type === 'refresh_token' ? refresh(form) : await exchange(form);
      return answer
        ? c.json(answer)
        : c.json({ error: 'invalid_grant', error_description: 'Bad Request' }, 400);
    })
    .post('/revoke', async (c) => {
      const claims = tokens.read(c.req.query('token') ?? (await formOf(c)).token);
      if (!claims) return c.json({ error: 'invalid_token' }, 400);
      tokens.revoke(claims.sub);
      return c.json({});
    })
    .get('/oauth2/v3/certs', async (c) => c.json(await publicKeys()));
}
