import { randomUUID } from 'node:crypto';

import { addDays, dayOf } from '@local-seo/core/days';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { fixer } from '../../../test/fixes';
import { orderCitations, paidWork } from '../../../test/growth';
import { startTestServer } from '../../../test/server';
import { addAuditedSite, auditAgain } from '../../../test/sites';
import { DAY, HOUR } from '../../platform/clock';
import { noteProfileChange } from './profile-watch';

let t;
beforeAll(async () => {
  t = await startTestServer({ now: '2027-03-17T09:00:00Z' });
});
afterAll(() => t.close());

const ago = (days) => addDays(dayOf(t.clock.now()), -days);
const usual = { searchMobile: 60, mapsMobile: 40, calls: 20, websiteClicks: 6, directions: 10 };
const steady = () => usual;
/** Differs in the newest settled week. */
function lastWeek(changes) {
  const from = ago(9);
  return (day) => ({ ...usual, ...(day >= from && changes) });
}
const review = (rating, days, reply = null) => ({
  rating,
  reply,
  createTime: `${ago(days)}T08:00:00Z`,
});

async function onboard(...locations) {
  const email = `${randomUUID()}@example.test`;
  const { locationIds: googleIds } = t.google.addUser({ email, locations });
  return { ...(await t.onboard(email)), email, googleIds };
}
const attention = async (api, query = {}) =>
  (await api('GET /answers/attention', { query })).entries;
const titles = (rows) => rows.map(({ title }) => title);

async function limitedTo(api, location) {
  const group = await api('POST /groups', { body: { name: 'Client', locationIds: [location.id] } });
  return (await t.join(api, 'viewer', [group.id])).api;
}

describe('needs attention', () => {
  it('ranks what is wrong, and shows a limited member only their own', async () => {
    const { api, locations } = await onboard(
      {
        title: 'A',
        metrics: steady,
        reviews: [review(1, 2), review(2, 3, 'Sorry'), review(1, 40)],
      },
      { title: 'B', metrics: lastWeek({ calls: 8 }), reviews: [review(2, 5), review(3, 1)] },
      { title: 'C', status: 'suspended' },
      { title: 'D', status: 'unverified' },
      { title: 'Noise', metrics: lastWeek({ websiteClicks: 4 }) },
      { title: 'Rise', metrics: lastWeek({ calls: 60 }) },
      { title: 'Shut', metrics: lastWeek({ calls: 0 }), status: 'closedTemporarily' },
    );
    expect((await attention(api)).map(({ title, detail }) => [title, detail])).toEqual([
      ['1 profile is suspended', 'C'],
      ['2 poor reviews have no reply', 'A and 1 more'],
      ['Calls down 60%', 'B: 56 in 7 days, against 140 the week before.'],
      ['1 profile is unverified', 'D'],
    ]);
    expect(await attention(api, { location: locations[4].id })).toEqual([]);
    expect(await attention(await limitedTo(api, locations[0]))).toMatchObject([
      {
        detail: 'A',
        action: { label: 'Read', path: expect.stringMatching(/^\/reviews\/[\w-]+$/) },
      },
    ]);
  });

  it('names the worst drops, and leaves the rest to the table', async () => {
    const { api } = await onboard(
      ...[8, 0, 6, 2, 4].map((calls) => ({
        title: `${calls} calls`,
        metrics: lastWeek({ calls }),
      })),
      { metrics: steady },
    );
    expect(titles(await attention(api))).toEqual([
      'Calls down 100%',
      'Calls down 90%',
      'Calls down 80%',
      'Unusual drops at 2 more locations',
    ]);
    expect((await api('GET /answers/locations', { query: { show: 'drops' } })).rows).toHaveLength(
      5,
    );
  });

  it('lists an order while it waits, and marks its completion for its own location', async () => {
    const { api, locations } = await onboard({}, {});
    const [own, other] = locations.map(({ id }) => ({ location: id }));
    const work = await paidWork(t, api, await orderCitations(api, ['Yelp'], own));
    await work.update(0, { state: 'needs you', note: 'Which code did Yelp send?' });
    expect(titles(await attention(api, own))).toEqual(['1 listing waits for you']);
    expect(await attention(api, other)).toEqual([]);

    await work.update(0, { state: 'rejected', note: 'Yelp refused it.' });
    expect(await attention(api)).toEqual([]);
    const events = async (query) => (await api('GET /answers/events', { query })).events;
    expect(await events(own)).toEqual([
      { day: ago(0), label: `Order ${work.number} completed: Citation network` },
    ]);
    expect([await events(other), await events({ to: ago(1) })]).toEqual([[], []]);
  });

  it('lists a lost fix until it is fixed again', async () => {
    const { api } = await onboard({});
    const { id } = await addAuditedSite(t, api);
    const f = fixer(t, api, id);
    await f.connect({ type: 'other', ...t.website.webhook });
    const title = await f.find('metaTitle', '/about/');
    await f.fix([title]);
    expect((await api('GET /answers/events')).events).toContainEqual({
      day: ago(0),
      label: '1 website fix went live',
    });

    t.website.edit('/about/', 'metaTitle', null);
    await auditAgain(t, api, id);
    expect(await attention(api)).toMatchObject([
      { title: '1 website fix was lost', action: { path: `/seo/${id}/fixes?state=reopened` } },
    ]);
    await f.fix([title]);
    expect(await attention(api)).toEqual([]);
  });
});

it('explains the same change as the card', async () => {
  const { api } = await onboard(
    { title: 'Fewer calls', metrics: lastWeek({ calls: 8 }) },
    { title: 'More views', metrics: lastWeek({ searchMobile: 160, calls: 22 }) },
    { title: 'Lagging', metrics: lastWeek({ calls: 1 }), lagDays: 6 },
    { title: 'Steady', metrics: steady },
  );
  const query = { days: 7, metric: 'calls' };
  const { explained } = await api('GET /answers/change', { query });
  const { current, previous } = (await api('GET /performance', { query })).figures.calls;
  expect(explained).toMatchObject({
    current,
    previous,
    change: -70,
    locations: [
      { title: 'Fewer calls', change: -84 },
      { title: 'More views', change: 14 },
    ],
    others: { count: 1, change: 0 },
    parts: [
      { part: 'views', change: 114 },
      { part: 'rate', change: -184, previous: 200, current: 125 },
    ],
  });
});

it('tabulates, filters and exports the locations', async () => {
  const { api, locations } = await onboard(
    {
      title: '=Café',
      metrics: lastWeek({ calls: 8 }),
      reviews: [review(5, 9, 'Thanks'), review(2, 4)],
    },
    { title: 'Harbor', storeCode: 'H-7', metrics: steady },
    { title: 'Pending', status: 'unverified' },
  );
  const rows = async (query, caller = api) =>
    (await caller('GET /answers/locations', { query: { days: 7, ...query } })).rows;
  const [{ scores }] = (await api('GET /score')).locations;
  expect(await rows({})).toMatchObject([
    {
      figures: { calls: { total: 56, delta: -60 } },
      score: scores.total,
      rating: 3.5,
      unanswered: 1,
    },
    { figures: { calls: { total: 140, delta: 'noChange' } }, rating: null, unanswered: 0 },
    { figures: { calls: { total: null, delta: 'noData' } }, score: null, unanswered: null },
  ]);
  for (const [query, title] of [
    [{ search: 'CAFE' }, '=Café'],
    [{ search: 'h-7' }, 'Harbor'],
    [{ show: 'unanswered' }, '=Café'],
    [{ show: 'lowRating' }, '=Café'],
    [{ show: 'notOpen' }, 'Pending'],
  ])
    expect(titles(await rows(query))).toEqual([title]);
  expect(titles(await rows({}, await limitedTo(api, locations[1])))).toEqual(['Harbor']);

  const csv = await api('GET /answers/locations/export', { query: { days: 7, show: 'drops' } });
  const [header, ...lines] = csv.toString().trim().split('\r\n');
  expect(header).toContain('Calls,Calls change (%)');
  expect(lines).toEqual([expect.stringMatching(/^'=Café,.*,Open,700,0,56,-60,.*,3.5,2,1$/)]);
});

describe('search terms', () => {
  const terms = (api, query = {}) => api('GET /answers/search-terms', { query });
  const requests = (email) =>
    t.google.requests.filter(({ path, user }) => user === email && path.includes('keywords'));
  const counts = (february, before) => (month) =>
    Object.entries(month === '2027-02' ? february : before).map(([keyword, count]) => ({
      keyword,
      count,
    }));

  it('combines months, thresholds and brands, within a member’s groups', async () => {
    const { api, locations } = await onboard(
      {
        title: 'Maple Dental',
        keywords: counts(
          { dentist: 100, 'maple dental': 30, braces: 4 },
          { dentist: 60, braces: 50 },
        ),
      },
      { title: 'Zed', keywords: counts({ dentist: 9, secret: 20 }, { dentist: 3, secret: 20 }) },
      { title: 'Zz', status: 'unverified' },
    );
    expect(await terms(api)).toMatchObject({ month: null, locations: { pending: 2 } });
    await t.sweep('sweep-search-terms');

    expect(await terms(api)).toMatchObject({
      months: ['2027-02', '2027-01', '2026-12', '2026-11'],
      locations: { total: 3, reported: 2, compared: 2, pending: 0 },
      problem: null,
      brand: { count: 30, terms: 1 },
      other: { count: 120, terms: 3 },
      rising: [
        { term: 'maple dental' },
        { term: 'dentist', change: { value: 26, isExact: false } },
      ],
      falling: [{ term: 'braces', count: null, below: { threshold: 15, locations: 1 } }],
    });
    const names = async (...call) => (await terms(...call)).terms.map(({ term }) => term);
    expect(await names(api, { kind: 'other', search: 'DENT' })).toEqual(['dentist']);
    expect(await names(api, { month: '2027-01' })).toEqual(['dentist', 'braces', 'secret']);
    expect(await names(await limitedTo(api, locations[0]))).not.toContain('secret');
  });

  it('reads page after page, up to the limit', async () => {
    const keywords = Array.from({ length: 620 }, (_, n) => ({ keyword: `t${n}`, count: 900 - n }));
    const { api, email } = await onboard({ keywords });
    await t.sweep('sweep-search-terms');
    expect((await terms(api)).matching).toBe(500);
    expect(requests(email)).toHaveLength(4 * 5);
  });

  it('waits for any workspace’s first import of metrics', async () => {
    const importing = await onboard({});
    const { email } = await onboard({});
    await t.query('delete from metric_syncs where workspace_id = $1', [importing.workspaceId]);
    await t.sweep('sweep-search-terms');
    expect(requests(email)).toHaveLength(0);
    await t.sweep('sweep-metrics-syncs', 'sweep-search-terms');
    expect(requests(email)).toHaveLength(4);
  });

  it('retries, refetches within 28 days, and purges at day 30', async () => {
    const { api, email } = await onboard({ keywords: [{ keyword: 'dentist', count: 40 }] });
    async function pass(milliseconds) {
      t.clock.advance(milliseconds);
      await t.sweep('sweep-search-terms', 'purge-search-terms');
      return terms(api);
    }
    const recover = t.google.fail({ api: 'performance', user: email }, 'unavailable');
    expect(await pass(0)).toMatchObject({ month: null, problem: 'delayed' });
    recover();
    expect(await pass(HOUR)).toMatchObject({ month: '2027-02', problem: null });
    expect((await pass(DAY)).month).toBe('2027-02');
    expect(requests(email)).toHaveLength(1 + 4);
    expect((await pass(16 * DAY)).month).toBe('2027-03');

    t.google.revokeGrant(email);
    expect(await pass(29 * DAY)).toMatchObject({ month: '2027-03', problem: 'reconnect' });
    expect(await attention(api)).toMatchObject([
      { title: '1 location is cut off from Google', action: { label: 'Reconnect' } },
    ]);
    expect((await pass(DAY)).month).toBeNull();
  });
});

describe('profile watch', () => {
  const complete = { website: 'https://example.test/', description: 'Teeth.' };
  const alerts = async (api) => (await api('GET /alerts', { query: { kind: 'profile' } })).alerts;

  it('lists what each profile lacks, worst first', async () => {
    const { api } = await onboard(
      { title: 'Bare', hours: [], categories: [] },
      { title: 'Complete', ...complete },
      { title: 'Gone', status: 'closedPermanently' },
      { title: 'Hidden', ...complete, status: 'suspended' },
    );
    expect(await api('GET /answers/profiles')).toMatchObject({
      checked: 4,
      profiles: [
        { title: 'Hidden', lacks: [] },
        { title: 'Bare', lacks: ['hours', 'description', 'categories', 'website'] },
      ],
      changes: [],
    });
  });

  it('alerts with before and after, to those who see the location', async () => {
    const { api, googleIds, locations } = await onboard(
      { title: 'A', ...complete },
      { title: 'B' },
    );
    const client = await limitedTo(api, locations[1]);
    t.google.changeLocation(googleIds[0], {
      phone: '(503) 555-0199',
      website: null,
      status: 'closedPermanently',
    });
    t.google.changeLocation(googleIds[1], { description: 'Not watched.' });
    t.clock.advance(DAY + HOUR);
    await t.sweep('sweep-profile-listings');

    expect(await alerts(api)).toMatchObject([
      {
        title: 'Profile changed at A',
        body: [
          'Phone: (503) 555-0100 → (503) 555-0199',
          'Website: https://example.test/ → none',
          'Status: Open → Permanently closed',
        ].join('\n'),
      },
    ]);
    expect(titles((await api('GET /answers/profiles')).changes)).toEqual(['A']);
    expect([await alerts(client), (await client('GET /answers/profiles')).changes]).toEqual([
      [],
      [],
    ]);

    t.clock.advance(28 * DAY + HOUR);
    await t.sweep('purge-profile-changes');
    expect((await api('GET /answers/profiles')).changes).toEqual([]);
  });

  it('notes a change once, however often its job runs', async () => {
    const { api, workspaceId, locations } = await onboard({ title: 'Old' });
    const [{ id: locationId }] = locations;
    const [{ profile }] = await t.query('select profile from locations where id = $1', [
      locationId,
    ]);
    const event = { workspaceId, locationId, before: profile, after: { ...profile, title: 'New' } };
    await noteProfileChange(t.deps, event);
    await noteProfileChange(t.deps, event);
    await noteProfileChange(t.deps, { ...event, locationId: randomUUID() });
    expect(titles(await alerts(api))).toEqual(['Name changed at Old']);
    expect((await api('GET /answers/profiles')).changes).toHaveLength(1);
  });
});
