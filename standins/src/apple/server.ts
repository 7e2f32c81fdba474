import { createHash, generateKeyPair, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { Hono } from 'hono';
import { html } from 'hono/html';
import { exportJWK, jwtVerify, SignJWT, type JWTPayload } from 'jose';

import { listen, page, type ListenOptions } from '../http';

const ISSUER = 'https://appleid.apple.com';
const CODE_LIFE_MS = 5 * 60_000;
const client = {
  teamId: 'TEAM123456',
  keyId: 'KEY1234567',
  servicesId: 'example.demo.web',
  bundleId: 'example.demo.app',
};

interface Approval {
  email: string;
  share?: 'email' | 'relay' | 'none';
  /** Replaces claims of the identity token. */
  claims?: JWTPayload;
  /** Signs the identity token with a key that Apple does not publish. */
  wrongKey?: boolean;
}

interface Grant extends Approval {
  clientId: string;
  nonce: string;
  redirectUri?: string;
  issuedAt: number;
}

const generate = promisify(generateKeyPair);
const rsaKeys = () => generate('rsa', { modulusLength: 2048 });
const hash = (text: string) => createHash('sha256').update(text).digest('hex');

const signInPage = page(
  'Apple',
  'Sign in with a sample account',
  html`<p class="muted">apple@demo.example</p>
    <form method="post">
      <label><input type="checkbox" name="relay" /> Hide my email</label>
      <div class="actions">
        <button class="primary" name="decision" value="continue">Continue</button>
        <button name="decision" value="cancel">Cancel</button>
      </div>
    </form>`,
);

const postBackPage = (action: string, fields: Record<string, string>) =>
  page(
    'Apple',
    'Returning to the app',
    html`<form method="post" action="${action}">
        ${Object.entries(fields).map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`)}
      </form>
      <script>
        document.forms[0].submit();
      </script>`,
  );

/** Sign in with Apple: the web flow, the codes of the native sheet, and revocation. */
export async function startApple(options: ListenOptions = {}) {
  const developerKeys = await generate('ec', { namedCurve: 'P-256' });
  let signingKeys: ReturnType<typeof rsaKeys> | undefined;
  const appleKeys = () => (signingKeys ??= rsaKeys());
  const codes = new Map<string, Grant>();
  /** The accounts that have a grant, by refresh token. */
  const grants = new Map<string, string>();
  const control = { down: false };

  function issueCode(grant: Omit<Grant, 'issuedAt'>) {
    const code = randomUUID();
    codes.set(code, { ...grant, issuedAt: Date.now() });
    return code;
  }

  function approve(query: URLSearchParams, approval: Approval | 'cancel'): Record<string, string> {
    const [state = '', nonce = '', clientId = '', redirectUri] = [
      'state',
      'nonce',
      'client_id',
      'redirect_uri',
    ].map((name) => query.get(name) ?? undefined);
    if (approval === 'cancel') return { state, error: 'user_cancelled_authorize' };
    const isFirst = ![...grants.values()].includes(approval.email);
    const user = JSON.stringify({ name: { firstName: 'Sample', lastName: 'Person' } });
    return {
      state,
      code: issueCode({ ...approval, clientId, nonce, redirectUri }),
      ...(isFirst && { user }),
    };
  }

  async function identityToken({
    email,
    share = 'email',
    nonce,
    clientId,
    claims,
    wrongKey,
  }: Grant) {
    const now = Math.floor(Date.now() / 1000);
    const address =
      share === 'relay' ? `${hash(email).slice(0, 10)}@privaterelay.appleid.com` : email;
    // Apple sends these flags as strings as often as booleans.
    const mail = share !== 'none' && {
      email: address,
      email_verified: 'true',
      is_private_email: share === 'relay',
    };
    const sub = `001234.${hash(email).slice(0, 32)}.0001`;
    return new SignJWT({
      iss: ISSUER,
      aud: clientId,
      sub,
      iat: now,
      exp: now + 600,
      nonce,
      ...mail,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: 'apple' })
      .sign((await (wrongKey ? rsaKeys() : appleKeys())).privateKey);
  }

  async function clientForm(request: Request) {
    const form = Object.fromEntries(new URLSearchParams(await request.text()));
    const expected = {
      issuer: client.teamId,
      subject: form.client_id,
      audience: ISSUER,
      algorithms: ['ES256'],
    };
    const secret = await jwtVerify(
      form.client_secret ?? '',
      developerKeys.publicKey,
      expected,
    ).catch(() => null);
    return secret?.protectedHeader.kid === client.keyId ? form : null;
  }

  const app = new Hono()
    .use(async (c, next) => (control.down ? c.text('Service Unavailable', 503) : next()))
    .get('/auth/keys', async (c) =>
      c.json({
        keys: [{ ...(await exportJWK((await appleKeys()).publicKey)), kid: 'apple', alg: 'RS256' }],
      }),
    )
    .get('/auth/authorize', (c) => {
      const { client_id, response_mode, scope } = c.req.query();
      const isValid = client_id === client.servicesId && (!scope || response_mode === 'form_post');
      return isValid ? c.html(signInPage) : c.text('invalid_request', 400);
    })
    .post('/auth/authorize', async (c) => {
      const query = new URL(c.req.url).searchParams;
      const { decision, relay } = await c.req.parseBody();
      const approval: Approval = { email: 'apple@demo.example', share: relay ? 'relay' : 'email' };
      const fields = approve(query, decision === 'cancel' ? 'cancel' : approval);
      return c.html(postBackPage(query.get('redirect_uri') ?? '', fields));
    })
    .post('/auth/token', async (c) => {
      const form = await clientForm(c.req.raw);
      if (!form) return c.json({ error: 'invalid_client' }, 400);
      const grant = codes.get(form.code ?? '');
      codes.delete(form.code ?? '');
      const fits =
        grant && grant.clientId === form.client_id && grant.redirectUri === form.redirect_uri;
      if (!fits || Date.now() - grant.issuedAt > CODE_LIFE_MS)
        return c.json({ error: 'invalid_grant' }, 400);
      const refreshToken = randomUUID();
      grants.set(refreshToken, grant.email);
      return c.json({
        access_token: randomUUID(),
        token_type: 'Bearer',
        expires_in: 3600,
        refresh_token: refreshToken,
        id_token: await identityToken(grant),
      });
    })
    .post('/auth/revoke', async (c) => {
      const form = await clientForm(c.req.raw);
      if (!form) return c.json({ error: 'invalid_client' }, 400);
      const revoked = grants.get(form.token ?? '');
      for (const [token, email] of grants) if (email === revoked) grants.delete(token);
      return c.body(null, 200);
    });

  return {
    ...(await listen(app, options)),
    ...client,
    privateKey: developerKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    control,
    hasGrant: (email: string) => [...grants.values()].includes(email),
    /** The post that a browser would make once the user has decided. */
    authorize(authUrl: string, approval: Approval | 'cancel') {
      const query = new URL(authUrl).searchParams;
      const body = new URLSearchParams(approve(query, approval));
      return new Request(query.get('redirect_uri')!, { method: 'POST', body });
    },
    /** The code that the sheet on iOS would give the app. */
    nativeCode: (nonce: string, approval: Approval) =>
      issueCode({ ...approval, nonce, clientId: client.bundleId }),
  };
}
