import { createHash, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import { sampleUsers } from '../sample/users';
import { startGoogle } from './server';
import { BUSINESS_SCOPE } from './tokens';

const verifier = 'v'.repeat(43);
const redirect_uri = 'https://app.example/callback';
let now = new Date('2027-03-17T09:00:00Z');
let google;
beforeAll(async () => void (google = await startGoogle({ now: () => now })));
afterEach(() => google.clearFailures());
afterAll(() => google.close());

const authUrl = (more = {}, at = google) =>
  `${at.url}/o/oauth2/v2/auth?${new URLSearchParams({
    client_id: at.clientId,
    response_type: 'code',
    redirect_uri,
    scope: `openid ${BUSINESS_SCOPE}`,
    access_type: 'offline',
    state: 'kept',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...more,
  })}`;

async function token(form, at = google) {
  const client = { client_id: at.clientId, client_secret: at.clientSecret };
  const body = new URLSearchParams({ ...client, ...form });
  return (await fetch(`${at.url}/token`, { method: 'POST', body })).json();
}

async function signIn(choices, { params = {}, code_verifier = verifier, at = google } = {}) {
  const code = new URL(await at.authorize(authUrl(params, at), choices)).searchParams.get('code');
  return token({ grant_type: 'authorization_code', code, code_verifier, redirect_uri }, at);
}

async function call(accessToken, path, { method = 'GET', body, at = google, signal } = {}) {
  const headers = { authorization: `Bearer ${accessToken}` };
  const init = { method, headers, signal, body: JSON.stringify(body) };
  const response = await fetch(at.url + path, init);
  return { status: response.status, ...(await response.json()) };
}

async function owner(locations = [{}], at = google) {
  const user = at.addUser({ email: `${randomUUID()}@example.test`, locations });
  const tokens = await signIn({ email: user.email }, { at });
  const account = `accounts/${user.accounts[0].id}`;
  return {
    ...user,
    tokens,
    account,
    reviews: `/v4/${account}/locations/${user.locationIds[0]}/reviews`,
    get: (path, options) => call(tokens.access_token, path, { at, ...options }),
  };
}

describe('sign-in', () => {
  it('gives a refresh token only at first consent, or when asked to consent again', async () => {
    const { email, tokens } = await owner();
    expect(tokens.refresh_token).toBeTruthy();
    expect(await signIn({ email })).not.toHaveProperty('refresh_token');
    const again = await signIn({ email }, { params: { prompt: 'consent' } });
    expect(again.refresh_token).toBeTruthy();
  });

  it('lets the user decline the scope or cancel', async () => {
    const { email } = await owner();
    const { scope, access_token } = await signIn({ email, declineScope: true });
    expect(scope).toBe('openid');
    const { error } = await call(access_token, '/v1/accounts');
    expect(error.details[0].reason).toBe('ACCESS_TOKEN_SCOPE_INSUFFICIENT');
    expect(await google.authorize(authUrl(), { email, cancel: true })).toBe(
      `${redirect_uri}?state=kept&error=access_denied`,
    );
  });

  it('enforces PKCE', async () => {
    const { email } = await owner();
    expect((await fetch(authUrl({ code_challenge: '' }))).status).toBe(400);
    expect((await signIn({ email }, { code_verifier: 'wrong' })).error).toBe('invalid_grant');
  });

  it('expires access tokens, and ends every token of a revoked grant', async () => {
    const { email, tokens, get } = await owner();
    const renew = () => token({ grant_type: 'refresh_token', refresh_token: tokens.refresh_token });
    google.expireAccessTokens();
    expect((await get('/v1/accounts')).status).toBe(401);
    const { access_token } = await renew();
    expect((await call(access_token, '/v1/accounts')).status).toBe(200);
    google.revokeGrant(email);
    expect((await call(access_token, '/v1/accounts')).status).toBe(401);
    expect((await renew()).error).toBe('invalid_grant');
  });
});

describe('failures', () => {
  it.each([
    ['rateLimit', 429, { reason: 'RATE_LIMIT_EXCEEDED', metadata: { quota_limit_value: '300' } }],
    ['quotaZero', 429, { reason: 'RATE_LIMIT_EXCEEDED', metadata: { quota_limit_value: '0' } }],
    ['serviceDisabled', 403, { reason: 'SERVICE_DISABLED' }],
    ['scope', 403, { reason: 'ACCESS_TOKEN_SCOPE_INSUFFICIENT' }],
    ['invalid', 400, { fieldViolations: [{ field: 'name' }] }],
    ['forbidden', 403],
    ['notFound', 404],
    ['serverError', 500],
  ])('gives %s to one API, so many times', async (kind, code, detail) => {
    const { get, reviews, email } = await owner();
    google.fail({ api: 'reviews', times: 1 }, kind);
    expect((await get('/v1/accounts')).status).toBe(200);
    expect((await get(reviews)).error).toMatchObject({
      code,
      ...(detail && { details: [detail] }),
    });
    expect((await get(reviews)).status).toBe(200);
    const log = google.requests.filter(({ user, api }) => user === email && api === 'reviews');
    expect(log.map(({ status }) => status)).toEqual([code, 200]);
  });

  it('hangs, talks nonsense, or fails one location alone', async () => {
    const { get, reviews, locationIds } = await owner([{}, {}]);
    google.fail({ times: 1 }, 'hang');
    await expect(get(reviews, { signal: AbortSignal.timeout(1000) })).rejects.toThrow('timeout');
    google.clearFailures();
    google.fail({ location: locationIds[0] }, 'nonsense');
    expect((await get(reviews)).reviews).toBe(42);
    expect(await get(reviews.replace(...locationIds))).toEqual({ status: 200 });
  });

  it('refuses what Google refuses', async () => {
    const { get, account, reviews, locationIds } = await owner([{}, { status: 'unverified' }]);
    const [other] = (await owner()).locationIds;
    const paths = {
      [`/v1/${account}/locations`]: 400,
      [`/v1/${account}/locations?readMask=address`]: 400,
      [`${reviews}?orderBy=createTime`]: 400,
      [reviews.replace(...locationIds)]: 403,
      [`/v1/locations/${other}/VoiceOfMerchantState`]: 403,
      [`${reviews}/deleted`]: 404,
    };
    for (const [path, status] of Object.entries(paths)) {
      expect([path, (await get(path)).status]).toEqual([path, status]);
    }
  });

  it('counts the quota for each API', async () => {
    const small = await startGoogle({ quotaPerMinute: 2 });
    const { get, reviews } = await owner([{}], small);
    const statuses = [];
    for (const path of [reviews, reviews, reviews, '/v1/accounts']) {
      statuses.push((await get(path)).status);
    }
    await small.close();
    expect(statuses).toEqual([200, 200, 429, 200]);
  });
});

describe('reviews', () => {
  it('pages newest first, and can omit one from a later page', async () => {
    const described = [1, 2, 3].map((n) => ({
      id: `r${n}`,
      createTime: `2027-03-0${n}T00:00:00Z`,
    }));
    const { get, reviews, account, locationIds } = await owner([{ reviews: described }]);
    google.editReview(locationIds[0], 'r1', { rating: 2 });
    const first = await get(`${reviews}?pageSize=2`);
    expect(first).toMatchObject({
      reviews: [{ reviewId: 'r1', starRating: 'TWO' }, { reviewId: 'r3' }],
      totalReviewCount: 3,
      averageRating: 4,
    });
    google.omitFromLaterPages(['r2']);
    expect((await get(`${reviews}?pageToken=${first.nextPageToken}`)).reviews).toBeUndefined();
    expect((await get(`${reviews}/r2`)).reviewId).toBe('r2');

    google.deleteReview(locationIds[0], 'r3');
    const body = { locationNames: [`${account}/locations/${locationIds[0]}`] };
    const batch = await get(`/v4/${account}/locations:batchGetReviews`, { method: 'POST', body });
    expect(batch.locationReviews.map(({ review }) => review.reviewId)).toEqual(['r1', 'r2']);
  });

  it('moderates replies, and tells their state only in lists', async () => {
    const { get, reviews, locationIds } = await owner([{ reviews: [{ id: 'r' }] }]);
    const put = (comment) => get(`${reviews}/r/reply`, { method: 'PUT', body: { comment } });
    const state = async () => (await get(reviews)).reviews[0].reviewReply?.reviewReplyState;

    expect((await put('é'.repeat(2049))).status).toBe(400);
    expect((await put('é'.repeat(2048))).status).toBe(200);
    expect(await state()).toBe('PENDING');
    expect((await get(`${reviews}/r`)).reviewReply).not.toHaveProperty('reviewReplyState');
    now = new Date(now.getTime() + 600_000);
    expect(await state()).toBe('APPROVED');
    google.moderateReply(locationIds[0], 'r', 'REJECTED');
    expect(await state()).toBe('REJECTED');
    await get(`${reviews}/r/reply`, { method: 'DELETE' });
    expect(await state()).toBeUndefined();
  });
});

it('keeps grants, replies and the sample’s past across a restart a day later', async () => {
  const dir = mkdtempSync(join(tmpdir(), 'google-'));
  const start = (day) => {
    const at = new Date(day);
    const stateFile = join(dir, 'state.json');
    return startGoogle({ now: () => at, users: sampleUsers({ now: at }), stateFile });
  };
  const [{ id }] = sampleUsers()[0].locations;
  const metrics = `/v1/locations/${id}:fetchMultiDailyMetricsTimeSeries?daily_metrics=CALL_CLICKS&daily_range.start_date.year=2026&daily_range.start_date.month=3&daily_range.start_date.day=1&daily_range.end_date.year=2027&daily_range.end_date.month=3&daily_range.end_date.day=1`;

  let at = await start('2027-03-17');
  const { access_token } = await signIn({ email: 'owner@demo.example' }, { at });
  const replied = at.replyElsewhere(id, at.reviews(id)[0].id, 'Thank you.');
  const before = { metrics: await call(access_token, metrics, { at }), reviews: at.reviews(id) };
  await at.close();

  at = await start('2027-03-18');
  const after = { metrics: await call(access_token, metrics, { at }), reviews: at.reviews(id) };
  await at.close();
  rmSync(dir, { recursive: true });
  expect(after.metrics).toEqual({ ...before.metrics, status: 200 });
  expect(after.reviews).toContainEqual(replied);
  const words = ({ reviews }) => reviews.map((review) => `${review.id} ${review.comment}`);
  expect(words(after)).toEqual(expect.arrayContaining(words(before)));
});
