import { randomUUID } from 'node:crypto';

import { addDays, dayOf } from '@local-seo/core/days';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/server';
import { DAY } from '../../platform/clock';
import { recomputeScoresAndSwings } from './recompute';

/** A Wednesday: the week that began on 8 March has just settled. */
const TODAY = '2027-03-17';
const ago = (days) => addDays(TODAY, -days);
const usual = { searchMobile: 40, mapsMobile: 20, calls: 10, websiteClicks: 6, directions: 10 };
const since = (day, changes) => ({ metrics: (on) => ({ ...usual, ...(on >= day && changes) }) });

let t;
beforeAll(async () => {
  t = await startTestServer({ now: `${TODAY}T09:00:00Z` });
});
afterAll(() => t.close());

function onboard(...locations) {
  const email = `${randomUUID()}@example.test`;
  t.google.addUser({ email, locations });
  return t.onboard(email);
}

describe('the score', () => {
  it('falls over the four weeks in which calls halve', async () => {
    const { api } = await onboard(since('2027-02-15', { calls: 5 }));
    const { current, trend } = await api('GET /score');

    // Calls 50, directions 100, actions per view 75.
    expect(current).toMatchObject({ week: '2027-03-08', conversion: 75, total: 93, change: -7 });
    expect(current.inputs.calls).toEqual({ value: 35, reference: 70, score: 50, judged: 1 });
    expect(trend.map(({ conversion }) => conversion)).toEqual([
      ...Array(8).fill(100),
      94,
      88,
      81,
      75,
    ]);
    expect(trend[0].week).toBe('2026-12-21');
  });

  it('counts reviews and replies once they have arrived', async () => {
    const createTime = `${ago(20)}T12:00:00Z`;
    const reviews = Array.from({ length: 5 }, (_, n) => ({
      createTime,
      reply: n ? null : 'Thanks',
    }));
    const { current } = await (await onboard({ reviews })).api('GET /score');
    expect(current.inputs.replyRate).toEqual({ value: 1, reference: 5, score: 20, judged: 1 });
    expect(current.engagement).toBe(60);
  });

  it('is collecting data with two weeks of history, and says until when', async () => {
    const { api } = await onboard({ historyStart: '2027-03-01' }, { metrics: () => ({}) });
    expect(await api('GET /score')).toMatchObject({
      current: null,
      trend: [],
      locations: [
        { state: 'collecting', scores: null, expectedOn: '2027-03-31' },
        { state: 'collecting', scores: null, expectedOn: null },
      ],
    });
  });

  it('is the mean of a selection’s scored locations', async () => {
    const { api, locations } = await onboard(
      since('2027-02-15', { calls: 5 }),
      { lagDays: 5 },
      { historyStart: '2027-03-01' },
      { status: 'unverified' },
    );
    const all = await api('GET /score');
    expect(all.current).toMatchObject({ discovery: 100, conversion: 88, total: 96 });
    expect(all.locations.map(({ state, scores }) => scores?.total ?? state)).toEqual([
      93,
      100,
      'collecting',
      'waiting',
    ]);

    const [falling, lagging] = locations.map(({ id }) => id);
    const { id } = await api('POST /groups', { body: { name: 'One', locationIds: [lagging] } });
    const group = await api('GET /score', { query: { group: id } });
    expect(group.current).toMatchObject({ week: '2027-03-01', total: 100 });
    await api('DELETE /locations/{locationId}', { params: { locationId: falling } });
    expect((await api('GET /score')).current.total).toBe(100);
  });
});

describe('swings', () => {
  const swings = async (api) => (await api('GET /alerts', { query: { kind: 'swing' } })).alerts;
  const today = () => dayOf(t.clock.now());

  async function daysPass(days) {
    for (let day = 0; day < days; day++) {
      t.clock.advance(DAY);
      await t.sweep('sweep-metrics-syncs');
    }
  }

  /** Someone with steady locations, whose figures a test can change from tomorrow's sync on. */
  async function watcher(settings = {}, count = 1) {
    const email = `${randomUUID()}@example.test`;
    const locations = Array.from({ length: count }, () => since(TODAY));
    const { locationIds } = t.google.addUser({ email, locations });
    const user = await t.onboard(email);
    const token = `ExponentPushToken[${randomUUID()}]`;
    await user.api('PUT /push-token', { body: { token } });
    await user.api('PATCH /alert-settings', { body: settings });
    return {
      ...user,
      change: (changes) => locationIds.forEach((id) => t.google.changeLocation(id, changes)),
      pushes: () => t.push.deliveredTo(token),
    };
  }

  it('raises and pushes one when website clicks go from 50 to 20', async () => {
    const { api, change, pushes, locations } = await watcher();
    const range = { from: addDays(today(), -8), to: addDays(today(), -2) };
    const clicks = { [addDays(range.from, -1)]: 50, [range.from]: 20 };
    change({ metrics: (day) => ({ ...usual, websiteClicks: clicks[day] }) });
    await daysPass(1);
    t.clock.advance(DAY / 24);
    await api('POST /sync', { body: {} });
    await t.settle();

    const alerts = await swings(api);
    const locationId = locations[0].id;
    expect(alerts).toMatchObject([
      {
        title: 'Website clicks down 60%',
        target: { type: 'metric', metric: 'websiteClicks', locationId, range },
        swing: { rise: false, unusual: true },
      },
    ]);
    expect(pushes()).toMatchObject([
      {
        body: 'Sample Shop 1: 20 in 7 days, against 50 the week before. Unusual.',
        data: { kind: 'swing', refId: locationId, alertId: alerts[0].id },
      },
    ]);
  });

  it('follows each setting, updates one that becomes unusual, and is quiet for a week', async () => {
    const users = [
      await watcher(),
      await watcher({ onlyUnusualSwings: true }),
      await watcher({ swingThresholdPct: 80 }),
      await watcher({ swing: false }),
    ];
    const [plain, choosy, tolerant] = users;
    const seen = () =>
      Promise.all(
        users.map(async ({ api }) => (await swings(api)).map(({ swing }) => swing.unusual)),
      );
    // Three of the seven days are without calls at tomorrow's sync, and one more each day.
    for (const { change } of users) change(since(addDays(today(), -4), { calls: 0 }));

    await daysPass(1);
    expect(await seen()).toEqual([[false], [], [], []]);
    expect((await plain.api('GET /alerts', { query: { kind: 'unusual' } })).alerts).toEqual([]);
    await daysPass(1);
    expect(await seen()).toEqual([[true], [true], [], []]);
    const { alerts } = await plain.api('GET /alerts', { query: { kind: 'unusual' } });
    expect(alerts).toMatchObject([{ title: 'Calls down 57.1%' }]);
    await daysPass(5);
    expect(await seen()).toEqual([[true], [true], [true], []]);
    expect([plain, choosy, tolerant].map(({ pushes }) => pushes().length)).toEqual([1, 1, 1]);
    await daysPass(1);
    expect(await seen()).toEqual([[true, true], [true], [true], []]);
  });

  it('is raised once by several workers at the same time', async () => {
    const { api, change, pushes, workspaceId, locations } = await watcher({ swing: false });
    change(since(addDays(today(), -8), { calls: 0 }));
    await daysPass(1);
    await api('PATCH /alert-settings', { body: { swing: true } });
    const changed = { workspaceId, locationIds: [locations[0].id] };
    await Promise.all([1, 2, 3].map(() => recomputeScoresAndSwings(t.deps, changed)));
    await t.settle();
    expect([(await swings(api)).length, pushes().length]).toEqual([1, 1]);
  });

  it('is never raised by Google’s lag', async () => {
    const { api, change } = await watcher({ swingThresholdPct: 5 });
    for (const lagDays of [2, 5, 10]) {
      change({ lagDays });
      await daysPass(1);
    }
    expect(await swings(api)).toEqual([]);
  });

  it('makes one push of many locations’ swings', async () => {
    const { api, change, pushes } = await watcher({}, 6);
    change(since(addDays(today(), -8), { directions: 20 }));
    await daysPass(1);
    expect(await swings(api)).toHaveLength(6);
    expect(pushes()).toMatchObject([{ title: '6 new alerts', body: '6 swings' }]);
  });
});

it('removes scores and swings with Google’s other content', async () => {
  const { api, locations } = await onboard(since(addDays(dayOf(t.clock.now()), -9), { calls: 0 }));
  const params = { locationId: locations[0].id };
  const left = async (table) =>
    (await t.query(`select from ${table} where location_id = $1`, [params.locationId])).length;
  await api('PATCH /locations/{locationId}', { params, body: { archived: true } });
  expect(await api('GET /alerts/unread')).toEqual({ count: 0 });
  expect([await left('scores'), await left('alerts')]).toEqual([1, 1]);

  t.clock.advance(30 * DAY);
  await t.sweep('purge-metrics', 'remove-old-alerts');
  expect([await left('scores'), await left('alerts')]).toEqual([0, 0]);
});
