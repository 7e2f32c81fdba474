import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/server';
import { DAY, HOUR, MINUTE } from '../../platform/clock';

let t;
beforeAll(async () => {
  t = await startTestServer({ env: { GOOGLE_TIMEOUT_MS: '3000' } });
});
afterEach(() => t.google.clearFailures());
afterAll(() => t.close());

let users = 0;
function addUser(count = 1) {
  const email = `user${++users}@example.test`;
  return t.google.addUser({ email, locations: Array.from({ length: count }, () => ({})) });
}
const calls = async (api) =>
  (await api('GET /performance', { query: { days: 7 } })).figures.calls.total;
const problems = async (api) => (await api('GET /sync')).problems.map(({ problem }) => problem);
const fetches = (email) =>
  t.google.requests.filter(({ api, user }) => api === 'performance' && user === email);

async function pass(milliseconds) {
  t.clock.advance(milliseconds);
  await t.sweep('sweep-profile-listings', 'sweep-metrics-syncs', 'purge-profiles', 'purge-metrics');
}

describe('sync', () => {
  it('runs on import, daily, and on a throttled pull-to-refresh', async () => {
    const { email } = addUser(2);
    const { api } = await t.onboard(email);
    expect(await api('GET /sync')).toEqual({ total: 2, done: 2, pending: 0, problems: [] });
    expect(await api('POST /sync', { body: {} })).toEqual({ queued: 0 });

    await pass(16 * MINUTE);
    expect(fetches(email)).toHaveLength(2);
    expect(await api('POST /sync', { body: {} })).toEqual({ queued: 2 });
    await t.settle();
    await pass(DAY + MINUTE);
    expect(fetches(email)).toHaveLength(6);
  });

  it.each(['rateLimit', 'unavailable', 'hang', 'nonsense', 'notJson'])(
    'keeps the data, says "delayed" and recovers after %s',
    async (failure) => {
      const { email } = addUser();
      const { api } = await t.onboard(email);
      t.google.fail({ api: 'performance', user: email }, failure);
      await pass(DAY + MINUTE);
      expect([await problems(api), await calls(api)]).toEqual([['delayed'], 28]);

      t.google.clearFailures();
      await pass(2 * MINUTE);
      expect(await problems(api)).toEqual([]);
    },
  );

  it.each([
    ['quotaZero', 'quotaZero'],
    ['serviceDisabled', 'apiDisabled'],
  ])('stops asking after %s', async (failure, problem) => {
    const { email } = addUser(20);
    t.google.fail({ api: 'performance', user: email }, failure);
    const { api } = await t.onboard(email);
    await pass(HOUR);
    expect(await api('GET /sync')).toMatchObject({
      done: 0,
      pending: 0,
      problems: [{ problem, locations: 20 }],
    });
    expect(fetches(email).length).toBeLessThanOrEqual(6);
  });

  it('does not let one location stop the others', async () => {
    const { email, locationIds } = addUser(3);
    t.google.fail({ api: 'performance', location: locationIds[0] }, 'forbidden');
    const { api } = await t.onboard(email);
    expect(await api('GET /sync')).toMatchObject({
      total: 3,
      done: 2,
      problems: [{ problem: 'noAccess', locations: 1 }],
    });
  });

  it('renews an access token that Google refuses', async () => {
    const { api } = await t.onboard(addUser().email);
    t.google.expireAccessTokens();
    await pass(16 * MINUTE);
    await api('POST /sync', { body: {} });
    await t.settle();
    expect(await problems(api)).toEqual([]);
  });

  it('warns of a dead connection, purges at day 30, and restores on reconnecting', async () => {
    const { email } = addUser();
    const { api, locations } = await t.onboard(email);
    const group = await api('POST /groups', {
      body: { name: 'Kept', locationIds: [locations[0].id] },
    });
    t.google.revokeGrant(email);

    await pass(29 * DAY);
    expect(await api('GET /connections')).toMatchObject([{ status: 'reconnect' }]);
    expect((await api('GET /sync')).problems).toMatchObject([
      { problem: 'reconnect', purgeAt: expect.any(String) },
    ]);
    expect(await calls(api)).toBe(28);

    await pass(DAY);
    expect(await calls(api)).toBeNull();
    expect(await api('GET /locations')).toMatchObject([
      { purged: true, address: null, title: expect.stringContaining('removed') },
    ]);
    expect(await api('GET /groups')).toEqual([group]);

    await t.connect(api, email);
    expect(await api('GET /locations')).toEqual(locations);
    expect([await problems(api), await calls(api)]).toEqual([[], 28]);
  });

  it('pauses and purges an archived location, and restores it', async () => {
    const { email } = addUser();
    const { api, locations } = await t.onboard(email);
    const params = { locationId: locations[0].id };
    await api('PATCH /locations/{locationId}', { params, body: { archived: true } });
    await pass(30 * DAY);
    expect(fetches(email)).toHaveLength(1);
    expect(await api('GET /locations')).toMatchObject([
      { purged: true, title: locations[0].title },
    ]);

    await api('PATCH /locations/{locationId}', { params, body: { archived: false } });
    await t.settle();
    expect(await api('GET /locations')).toEqual(locations);
    expect(await calls(api)).toBe(28);
  });
});
