import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { asStaff, orderCitations, paidWork } from '../../../test/growth';
import { startTestServer } from '../../../test/server';
import { addAuditedSite } from '../../../test/sites';
import { DAY } from '../../platform/clock';
import { refundOrder } from '../orders/refunds';
import { deliveredWork, ordersWaitingOnCustomer } from './digest';
import { listDirectories, saveDirectory } from './directories';
import { addRating } from './ratings';
import { listCitationSets } from './service';

let t;
beforeAll(async () => {
  t = await startTestServer();
});
afterAll(() => t.close());

const dentist = {
  title: 'Maple Dental',
  address: {
    lines: ['12 North Main Street', 'Suite 4'],
    town: 'Salem',
    region: 'OR',
    postalCode: '97301',
  },
  phone: '(503) 555-0142',
  categories: [{ id: 'dentist', name: 'Dentist' }],
};
const listed = {
  title: 'Maple Dental, LLC',
  address: '12 N Main St #4, Salem, OR 97301',
  phone: '503.555.0142',
};

let customers = 0;
function customer(locations = [dentist]) {
  const email = `buyer${++customers}@example.com`;
  t.google.addUser({ email, locations });
  return t.onboard(email);
}

async function pass(days) {
  t.clock.advance(days * DAY);
  await t.sweep('sweep-proofs');
}

const alertTitles = async ({ workspaceId }) =>
  (await t.query('select title from alerts where workspace_id = $1', [workspaceId])).map(
    ({ title }) => title,
  );

async function listings(api) {
  const [{ id: setId }] = await api('GET /growth/citations');
  return (await api('GET /growth/citations/{setId}', { params: { setId } })).listings;
}

describe('citations', () => {
  test('match the country and trade, and follow the catalogue as staff edit it', async () => {
    const plumber = {
      title: 'Pipes',
      country: 'GB',
      categories: [{ id: 'plumber', name: 'Plumber' }],
    };
    const { api } = await customer([
      dentist,
      plumber,
      { title: 'Shut', status: 'closedPermanently' },
    ]);
    async function names() {
      const { locations, lists, directories, leftOut } = await api('GET /growth/citation-quote');
      expect(leftOut).toBe(1);
      return locations.map(({ list }) =>
        lists[list].map((id) => directories.find((d) => d.id === id).name),
      );
    }
    const [us, gb] = await names();
    expect(us).toEqual(expect.arrayContaining(['Yelp', 'Healthgrades', 'Bing Places']));
    expect(gb).toEqual(expect.arrayContaining(['Yell', 'Checkatrade', 'Bing Places']));
    expect([...us, ...gb]).not.toContain('Avvo');
    expect(us).not.toContain('Yell');

    const save = (directory) => asStaff(t, (_, tx) => saveDirectory(tx, directory));
    const yell = (await listDirectories(t.deps.db.system)).find(({ name }) => name === 'Yell');
    await save({ ...yell, countries: 'GB', isOffered: false });
    const added = {
      name: 'Pipe Finder',
      domain: 'https://www.pipes.example/',
      countries: 'uk',
      category: 'home-services',
    };
    await save(added);
    expect((await names())[1]).toContain('Pipe Finder');
    expect((await names())[1]).not.toContain('Yell');
    await expect(save(added)).rejects.toThrow('already has this domain');
    await expect(save({ ...added, domain: 'business.google.com' })).rejects.toMatchObject({
      fields: { domain: expect.stringContaining('Google') },
    });
  });

  test('show only once paid, and never store a service-area business’s street', async () => {
    const { api } = await customer([
      dentist,
      { title: 'Van Plumbing', address: null, phone: dentist.phone },
    ]);
    const { locations, directories } = await api('GET /growth/citation-quote');
    const body = {
      platform: 'web',
      directoryIds: directories.filter(({ name }) => name === 'Yelp').map(({ id }) => id),
      locations: locations.map(({ id, details }) => ({
        locationId: id,
        details: { ...details, address: dentist.address, hideAddress: false },
      })),
    };
    const order = await api('POST /growth/citations', { body });
    expect(await api('GET /growth')).toEqual([]);
    const work = await paidWork(t, api, order);
    expect(await work.order()).toMatchObject({ quantity: 2, scope: '2 locations' });
    const sets = await api('GET /growth/citations');
    expect(sets.map(({ address }) => address)).toEqual([
      '12 North Main Street, Suite 4, Salem, OR 97301',
      'Hidden (serves Salem, OR)',
    ]);
    expect((await work.lines())[1].cells.address).toBe('Hidden (serves Salem, OR)');

    body.locations[0].details.phone = '555 0142';
    await expect(api('POST /growth/citations', { body })).rejects.toThrow(
      'not a whole phone number',
    );
  });

  test('go live, mismatch or stay unchecked by what the page shows', async () => {
    const member = await customer();
    const { api } = member;
    const work = await paidWork(t, api, await orderCitations(api, ['Manta', 'Superpages', 'Yelp']));
    const pages = [
      listed,
      { ...listed, phone: '(503) 555-0143', structured: true },
      { ...listed, condition: 'blocked' },
    ];
    const urls = pages.map((page) => t.publishers.publish('listing', page));
    for (const [place, url] of urls.entries()) await work.update(place, { url, state: 'Live' });

    expect(await listings(api)).toMatchObject([
      { state: 'live', proof: { result: 'confirmed' } },
      {
        state: 'mismatch',
        findings: { phone: { value: '(503) 555-0143', same: false }, address: { same: true } },
      },
      { state: 'submitted', proof: { result: 'unchecked' } },
    ]);
    expect(await alertTitles(member)).toEqual(
      expect.arrayContaining(['Listings are going live', 'A listing has a mismatch']),
    );

    await work.update(2, { attested: 'yes' });
    expect(await work.order()).toMatchObject({ state: 'inProgress', delivered: 2 });
    t.publishers.change(urls[1], { phone: listed.phone });
    await pass(6);
    expect((await listings(api))[1].state).toBe('mismatch');
    await pass(1.1);
    expect(await listings(api)).toMatchObject([
      { state: 'live' },
      { state: 'live' },
      { state: 'live', attestedAt: expect.any(String) },
    ]);
    expect(await work.order()).toMatchObject({ state: 'complete', delivered: 3 });

    // An attestation gives way to what a later check can read.
    t.publishers.change(urls[2], { condition: 'up', address: '21 N Main St #4, Salem, OR 97301' });
    await pass(7.1);
    expect((await listings(api))[2]).toMatchObject({ state: 'mismatch', attestedAt: null });
    expect((await work.order()).state).toBe('inProgress');
  });

  test('survive a page with characters that the database refuses', async () => {
    const { api } = await customer();
    const work = await paidWork(t, api, await orderCitations(api, ['Yelp']));
    const page = { ...listed, title: 'Maple \0 Dental \ud83d Group', structured: true };
    await work.update(0, { url: t.publishers.publish('listing', page) });
    expect(await listings(api)).toMatchObject([{ state: 'mismatch' }]);
  });

  test('are never live on staff’s word alone, nor twice by one page', async () => {
    const { api } = await customer();
    const work = await paidWork(t, api, await orderCitations(api, ['Manta', 'Yelp']));
    await expect(work.update(0, { state: 'Live' })).rejects.toThrow('Give the URL');
    await expect(
      work.update([0, 1], { url: t.publishers.publish('listing', listed) }),
    ).rejects.toThrow('same URL');
    await work.update(0, { url: 'http://127.0.0.1:' + new URL(t.url).port });
    expect(await listings(api)).toMatchObject([
      {
        state: 'submitted',
        proof: { result: 'unchecked', reason: 'The address is not on the public internet.' },
      },
      { state: 'queued', url: null },
    ]);
  });

  test('can wait on the customer, and complete with a rejection', async () => {
    const { api, workspaceId } = await customer();
    const work = await paidWork(t, api, await orderCitations(api, ['Yelp']));
    await expect(work.update(0, { state: 'needs you' })).rejects.toThrow('in a note');
    await work.update(0, { state: 'needs you', note: 'Which code did Yelp send?' });
    expect(await ordersWaitingOnCustomer(t.deps, { workspaceId }, {})).toMatchObject([
      { id: work.orderId, waiting: 1 },
    ]);

    const answer = { params: { lineId: work.ids[0] }, body: { message: '4821' } };
    await expect(
      (await customer()).api('POST /growth/listings/{lineId}/answer', answer),
    ).rejects.toMatchObject({ status: 404 });
    await api('POST /growth/listings/{lineId}/answer', answer);
    expect((await work.lines())[0]).toMatchObject({ state: 'queued', cells: { reply: '4821' } });
    await work.update(0, { state: 'Rejected', note: 'Yelp refused it.' });
    expect(await work.order()).toMatchObject({ state: 'complete', delivered: 0 });
  });

  test('follow the selection and a member’s limits, and outlive a location', async () => {
    const { api, locations, workspaceId } = await customer([
      dentist,
      { ...dentist, title: 'Oak Dental' },
    ]);
    await paidWork(t, api, await orderCitations(api, ['Manta', 'Yelp']));
    const [maple, oak] = locations;
    const queued = async (query) => (await api('GET /growth', { query }))[0].counts.queued;
    expect([await queued({}), await queued({ location: oak.id })]).toEqual([4, 2]);
    const limited = { workspaceId, limits: { groupIds: [], locationIds: [oak.id] } };
    expect(await listCitationSets(t.deps, limited, {})).toMatchObject([{ name: 'Oak Dental' }]);

    await api('PATCH /locations/{locationId}', {
      params: { locationId: maple.id },
      body: { archived: true },
    });
    expect(await queued({})).toBe(2);
    await api('DELETE /locations/{locationId}', { params: { locationId: maple.id } });
    expect(await queued({})).toBe(4);
    expect(await listCitationSets(t.deps, limited, {})).toHaveLength(1);
  });
});

describe('authority', () => {
  async function linkOrder() {
    const member = await customer();
    const site = await addAuditedSite(t, member.api);
    const buy = (url) =>
      member.api('POST /growth/links', {
        body: { platform: 'web', siteId: site.id, targets: [{ url, links: 1, anchor: '' }] },
      });
    await expect(buy('elsewhere.example/page')).rejects.toMatchObject({
      fields: { 'targets.0.url': expect.any(String) },
    });
    const work = await paidWork(t, member.api, await buy('/services'));
    const target = `${t.website.url}/services/?utm_source=guest`;
    const url = t.publishers.publish('post', {
      title: 'Healthy teeth',
      target,
      anchor: 'a dentist',
      rel: 'Sponsored',
    });
    await work.update(0, { url, rating: '41', provider: 'ahrefs' });
    return {
      ...member,
      site,
      work,
      url,
      target,
      link: async () => (await member.api('GET /growth/links')).links[0],
    };
  }

  test('a link is lost only after three misses in a row, and returns to the queue', async () => {
    const { work, url, target, link, ...member } = await linkOrder();
    expect(await link()).toMatchObject({
      state: 'live',
      title: 'Healthy teeth',
      anchor: 'a dentist',
      rel: ['sponsored'],
      domainRating: { rating: 41, provider: 'Ahrefs' },
    });
    expect((await work.order()).state).toBe('complete');

    const states = [];
    const gone = { condition: 'gone' };
    const unlinked = { condition: 'up', target: '' };
    for (const change of [
      gone,
      gone,
      { condition: 'up' },
      unlinked,
      { condition: 'blocked' },
      unlinked,
      gone,
    ]) {
      t.publishers.change(url, change);
      await pass(7.1);
      states.push((await link()).state);
    }
    expect(states).toEqual([...Array(6).fill('live'), 'lost']);
    expect(await work.order()).toMatchObject({ state: 'inProgress', delivered: 0 });
    expect(await alertTitles(member)).toContain('A link was lost');

    await work.update(0, { url: t.publishers.publish('post', { title: 'Second try', target }) });
    expect(await link()).toMatchObject({ state: 'live', title: 'Second try', rel: [] });
  });

  test('a trend holds one provider’s ratings, and a refund stops work and checks', async () => {
    const { api, site, work, link } = await linkOrder();
    const rate = (day, rating, provider) =>
      asStaff(t, (deps, tx) => addRating(deps, tx, { siteId: site.id, day, rating, provider }));
    await rate('2025-01-01', '30', 'Moz');
    await rate('1 Feb 2025', '12', 'Ahrefs');
    await rate('2025-03-01', '14,5', 'AHREFS');
    await expect(rate('', '101', '')).rejects.toMatchObject({
      fields: { rating: expect.any(String), provider: expect.any(String) },
    });
    expect((await api('GET /growth/links')).trends[0].ratings).toEqual([
      { day: '2025-02-01', rating: 12, provider: 'Ahrefs' },
      { day: '2025-03-01', rating: 14.5, provider: 'Ahrefs' },
    ]);

    await asStaff(t, (deps, tx) => refundOrder(deps, tx, work.orderId, { reason: 'Asked' }));
    const { proof } = await link();
    await pass(8);
    expect((await link()).proof).toEqual(proof);
    expect(await api('GET /growth')).toMatchObject([{ isActive: false }]);
    await expect(work.update(0, { note: 'Late' })).rejects.toThrow('refunded');
  });
});

test('content is published only after the customer approves the draft that they read', async () => {
  const { api, workspaceId } = await customer();
  const site = await addAuditedSite(t, api);
  const pieces = [{ kind: 'blog', title: 'Flossing', brief: 'Why flossing matters, for parents.' }];
  const work = await paidWork(
    t,
    api,
    await api('POST /growth/content', { body: { platform: 'web', siteId: site.id, pieces } }),
  );
  const params = { lineId: work.ids[0] };
  const review = (revision, changes) =>
    api('POST /growth/content/{lineId}/review', { params, body: { revision, changes } });
  const text = 'Flossing once a day keeps a child’s gums healthy.';
  const url = t.publishers.publish('piece', {
    title: 'Coming soon',
    text: 'There is nothing to read on this page yet, so come back later.',
  });

  await work.update(0, { draft: 'Floss.' });
  await expect(work.update(0, { url })).rejects.toThrow('not approved');
  await review(1, 'Longer, please.');
  expect((await work.lines())[0]).toMatchObject({
    state: 'changesRequested',
    cells: { reply: 'Longer, please.' },
  });
  await work.update(0, { draft: text, state: 'Approved' });
  await expect(review(1, null)).rejects.toThrow('newer draft');
  await review(2, null);

  await work.update(0, { url });
  expect(await api('GET /growth/content')).toMatchObject([
    { state: 'approved', proof: { result: 'missing' } },
  ]);
  t.publishers.change(url, { title: 'Flossing', text });
  await pass(1.1);
  const day = t.clock.now().toISOString().slice(0, 10);
  expect(await api('GET /growth/content/{lineId}', { params })).toMatchObject({
    state: 'published',
    draft: text,
    deliveredOn: day,
  });
  expect((await work.order()).state).toBe('complete');
  const delivered = (from, to) => deliveredWork(t.deps, { workspaceId }, {}, { from, to });
  expect(await delivered(day, day)).toMatchObject([{ product: 'content', title: 'Flossing', url }]);
  expect(await delivered('2020-01-01', '2020-12-31')).toEqual([]);
});
