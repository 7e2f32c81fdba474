import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { apiClient, runAuthFlow } from '../../../test/client';
import { startTestServer } from '../../../test/server';
import { DAY, MINUTE } from '../../platform/clock';

let t;
beforeAll(async () => {
  t = await startTestServer();
});
afterAll(() => t.close());

let users = 0;
const addUser = (more = {}) =>
  t.google.addUser({ email: `user${++users}@example.test`, locations: [{}], ...more }).email;
const viaGoogle = (email, request = {}, api = t.stranger, choices = {}) =>
  runAuthFlow(api, request, (url) => t.google.authorize(url, { email, ...choices }));
const viaApple = (approval, request = {}, api = t.stranger) =>
  runAuthFlow(api, { provider: 'apple', ...request }, async (url) =>
    t.apple.authorize(url, approval),
  );
const finish = (flow, api = t.stranger) => api('POST /auth/finish', { body: flow.finish });
const asUser = async (flow) =>
  apiClient(t.url, { authorization: `Bearer ${(await finish(flow)).token}` });

describe('Google sign-in', () => {
  it('makes one user with one connection, which a later sign-in without a refresh token keeps', async () => {
    const email = addUser();
    const first = await (await t.signIn(email))('GET /me');
    expect(first).toMatchObject({
      user: { email },
      workspace: { role: 'owner', googleConnected: true },
    });

    const again = await t.signIn(email);
    expect(await again('GET /me')).toEqual(first);
    t.google.expireAccessTokens();
    await again('POST /profiles/refresh');
    await t.settle();
    expect(await again('GET /profiles')).toMatchObject({ problem: null, profiles: [{}] });
  });

  it('signs in a user who declines the scope, and lets them connect later', async () => {
    const email = addUser();
    const api = await t.signIn(email, { declineScope: true });
    expect((await api('GET /me')).workspace.googleConnected).toBe(false);
    expect(await t.connect(api, email, { declineScope: true })).toMatchObject({
      connectionId: null,
    });
    expect(await t.connect(api, email)).toMatchObject({
      connectionId: expect.any(String),
      token: null,
    });
  });

  it('does not trust an unverified address', async () => {
    const api = await t.signIn(addUser({ emailVerified: false }));
    expect((await api('GET /me')).user.email).toBeNull();
  });

  it('returns to the app on cancel', async () => {
    const { back } = await viaGoogle(addUser(), {}, t.stranger, { cancel: true });
    expect(back.href).toBe('localseo://auth/finish?error=cancelled');
  });

  it('accepts a ticket once, in time, and only with its verifier', async () => {
    const email = addUser();
    const refused = { code: 'sign_in_failed' };
    const stolen = await viaGoogle(email);
    await expect(
      finish({ finish: { ...stolen.finish, verifier: 'x'.repeat(43) } }),
    ).rejects.toMatchObject(refused);

    const used = await viaGoogle(email);
    await finish(used);
    await expect(finish(used)).rejects.toMatchObject(refused);

    const late = await viaGoogle(email);
    t.clock.advance(3 * MINUTE);
    await expect(finish(late)).rejects.toMatchObject(refused);
  });

  it('lets only the user who began connecting finish it', async () => {
    const [starter, other] = [await t.signIn(addUser()), await t.signIn(addUser())];
    const flow = await viaGoogle(addUser(), { intent: 'connect' }, starter);
    await expect(finish(flow, other)).rejects.toMatchObject({ code: 'sign_in_failed' });
  });

  it('stores no token in the clear', async () => {
    await t.signIn(addUser());
    const [{ refresh_token_sealed: sealed }] = await t.query('select * from connections limit 1');
    expect(sealed).not.toContain(t.deps.secrets.open(sealed).slice(0, 12));
  });
});

describe('sessions', () => {
  it('gives the web an HttpOnly cookie that no other origin can use', async () => {
    const flow = await viaGoogle(addUser(), { platform: 'web' });
    expect(flow.back.origin).toBe(t.url);
    const response = await t.stranger.send('POST /auth/finish', { body: flow.finish });
    expect((await response.json()).token).toBeNull();
    const cookie = response.headers.get('set-cookie');
    expect(cookie).toMatch(/HttpOnly.*SameSite=Lax/);

    const browser = (origin) => apiClient(t.url, { cookie: cookie.split(';')[0], origin });
    await expect(browser('https://other.example')('POST /auth/sign-out')).rejects.toMatchObject({
      status: 403,
    });
    await browser(t.url)('POST /auth/sign-out');
    await expect(browser(t.url)('GET /me')).rejects.toMatchObject({ status: 401 });
  });

  it('ends one that is revoked from another device, or unused for 60 days', async () => {
    const email = addUser();
    const [phone, tablet] = [await t.signIn(email), await t.signIn(email)];
    const { devices } = await phone('GET /account');
    await phone('DELETE /account/devices/{deviceId}', {
      params: { deviceId: devices.find((one) => !one.current).id },
    });
    await expect(tablet('GET /me')).rejects.toMatchObject({ status: 401 });

    t.clock.advance(59 * DAY);
    await phone('GET /me');
    t.clock.advance(61 * DAY);
    await expect(phone('GET /me')).rejects.toMatchObject({ status: 401 });
  });
});

describe('Sign in with Apple', () => {
  it.each([
    ['email', 'email@apple.test'],
    ['relay', expect.stringMatching(/@privaterelay\.appleid\.com$/)],
    ['none', null],
  ])('makes an account that shares %s, without a Google connection', async (share, email) => {
    const api = await asUser(await viaApple({ email: `${share}@apple.test`, share }));
    expect(await api('GET /me')).toMatchObject({
      user: { email, name: 'Sample Person' },
      workspace: { googleConnected: false },
    });
  });

  it('finds the same user through the sheet on iOS', async () => {
    const approval = { email: 'both@apple.test' };
    const web = await asUser(await viaApple(approval));
    let ticket;
    const flow = await runAuthFlow(t.stranger, { provider: 'apple' }, async (url) => {
      const { state, nonce } = Object.fromEntries(new URL(url).searchParams);
      ({ ticket } = await t.stranger('POST /auth/apple', {
        body: { state, code: t.apple.nativeCode(nonce, approval), name: null },
      }));
      return t.apple.authorize(url, approval);
    });
    // The sheet used up the state, so the same request cannot also end by redirect.
    expect(flow.back.searchParams.get('error')).toBe('failed');
    const native = await asUser({ finish: { ...flow.finish, ticket } });
    expect((await native('GET /me')).user).toEqual((await web('GET /me')).user);
  });

  it.each([
    ['signature', { wrongKey: true }],
    ['issuer', { claims: { iss: 'https://other.example' } }],
    ['audience', { claims: { aud: 'another.app' } }],
    ['expiry', { claims: { exp: 1 } }],
    ['nonce', { claims: { nonce: 'replayed' } }],
  ])('refuses an identity token with the wrong %s', async (_, fault) => {
    const { back } = await viaApple({ email: 'fault@apple.test', ...fault });
    expect(back.search).toBe('?error=failed');
  });

  it('links providers only for a signed-in user, never by email', async () => {
    const [email, otherEmail] = [addUser(), addUser()];
    const google = await t.signIn(email);
    const idOf = async (api) => (await api('GET /me')).user.id;
    expect(await idOf(await asUser(await viaApple({ email })))).not.toBe(await idOf(google));
    await expect(
      finish(await viaApple({ email }, { intent: 'link' }, google), google),
    ).rejects.toMatchObject({ code: 'conflict' });

    await finish(await viaApple({ email: otherEmail }, { intent: 'link' }, google), google);
    expect(await idOf(await asUser(await viaApple({ email: otherEmail })))).toBe(
      await idOf(google),
    );
  });
});
