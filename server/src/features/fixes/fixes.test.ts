import { fixKinds } from '@local-seo/core/fixes';
import { startWebsite } from '@local-seo/standins/website/website';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { fixer } from '../../../test/fixes';
import { payOrder } from '../../../test/orders';
import { startTestServer } from '../../../test/server';
import { addAuditedSite, auditAgain } from '../../../test/sites';
import { MINUTE } from '../../platform/clock';
import { refundOrder } from '../orders/refunds';

let t, api, website, f, title;

beforeAll(async () => {
  website = await startWebsite();
  t = await startTestServer({ origins: [website.url], env: { LOG_LEVEL: 'silent' } });
  ({ api } = await t.onboard('owner@demo.example'));
});
afterAll(() => Promise.all([t.close(), website.close()]));

beforeEach(async () => {
  if (f) await api('DELETE /sites/{siteId}', { params: f.params });
  await website.close();
  website = await startWebsite({ port: Number(new URL(website.url).port), now: t.clock.now });
  f = fixer(t, api, (await addAuditedSite(t, api, website.url)).id);
  await f.connect({ type: 'other', ...website.webhook });
  title = await f.find('metaTitle', '/about/');
});

const html = async (path = '/about/') => (await fetch(website.url + path)).text();
const issueState = async ({ issueId }) =>
  (await api('GET /issues/{issueId}', { params: { issueId } })).state;
const order = (orderId) => api('GET /orders/{orderId}', { params: { orderId } });

/** Serves /about/ as it is now, whatever happens behind it. */
async function cachePage() {
  const stale = await html();
  website.control.intercept = ({ url }) =>
    url.endsWith('/about/')
      ? new Response(stale, { headers: { 'content-type': 'text/html' } })
      : undefined;
}

function refuseWrites(status, headers = {}) {
  website.control.intercept = async (request) =>
    (await request.clone().text()).includes('"fix.')
      ? Response.json({ message: 'The page is locked' }, { status, headers })
      : undefined;
}

test('a fix waits for payment, changes the live page, and can be undone', async () => {
  const [before, page] = [await f.site(), await html()];
  const chosen = [{ ...title, proposed: ' Meet our <gentle>\n dentists & hygienists ' }];
  const [orderId, again] = await Promise.all([f.choose(chosen), f.choose(chosen)]);
  await f.wait(MINUTE);
  expect(again).toBe(orderId);
  expect(await f.list()).toMatchObject({ counts: { awaitingPayment: 1 } });
  expect(website.received).toEqual([]);

  expect(await payOrder(t, api, orderId)).toMatchObject({ state: 'complete', delivered: 1 });
  const fix = await f.latest();
  expect(fix).toMatchObject({
    state: 'fixed',
    before: null,
    after: 'Meet our <gentle> dentists & hygienists',
    verifiedAt: expect.any(String),
  });
  expect(await html()).toContain('<title>Meet our &lt;gentle&gt; dentists &amp; hygienists');
  const after = await f.site();
  expect(after.fixedIssues).toBe(before.fixedIssues + 1);
  expect(after.healthScore).toBeGreaterThan(before.healthScore);

  await f.act('undo', fix.id);
  expect(await f.latest()).toMatchObject({ state: 'undone', canUndo: false });
  expect(await html()).toBe(page);
  expect(await f.site()).toEqual(before);
});

test('fixing all leaves the next audit nothing to fix', async () => {
  const { items } = await f.preview();
  expect(new Set(items.map((item) => item.kind))).toEqual(new Set(fixKinds));
  await f.fix(items);
  expect((await f.list()).counts).toEqual({ fixed: items.length });
  const receipts = (await f.list()).items;
  expect((await f.list({ cursor: receipts[4].id })).items).toEqual(receipts.slice(5));
  const { healthScore, fixedIssues } = await f.site();
  expect(await auditAgain(t, api, f.params.siteId)).toMatchObject({ healthScore, fixedIssues });
  expect(await f.preview()).toMatchObject({ items: [], isCovered: true });
});

test('an abandoned choice does not run with a later one', async () => {
  await f.choose([title]);
  await f.fix([await f.find('canonical', '/new-patients/')]);
  expect(website.received.map((event) => event.kind)).toEqual(['canonical']);
});

test('no fix runs when checkout lapses, and the same choice can be paid for later', async () => {
  const lapsed = await f.choose([{ ...title, proposed: 'Chosen earlier' }]);
  t.clock.advance(31 * MINUTE);
  await t.sweep();
  expect((await order(lapsed)).state).toBe('failed');
  expect(website.received).toEqual([]);
  const { orderId } = await api('POST /sites/{siteId}/fixes/resume', {
    params: f.params,
    body: {},
  });
  await payOrder(t, api, orderId);
  expect(await html()).toContain('<title>Chosen earlier');
});

test('nothing is sold without a working connection or a valid value', async () => {
  const { orders } = await api('GET /orders');
  const canonical = await f.find('canonical', '/new-patients/');
  await expect(f.choose([title, { ...canonical, proposed: 'javascript:1' }])).rejects.toMatchObject(
    {
      fields: { 'items.1.value': expect.stringContaining('https://') },
    },
  );
  website.control.intercept = () => Response.json({ kinds: ['canonical'] });
  await expect(f.choose([title])).rejects.toThrow(/does not offer/);
  website.control.intercept = () => new Response(null, { status: 401 });
  await expect(f.choose([title])).rejects.toThrow(/Check the secret/);
  await api('DELETE /sites/{siteId}/cms', { params: f.params });
  await expect(f.choose([title])).rejects.toThrow(/No CMS/);
  expect(await f.find('metaTitle', '/about/')).toMatchObject({ proposed: title.proposed });
  expect((await api('GET /orders')).orders).toHaveLength(orders.length);
});

test('a credential is sealed, never returned, and not replaced by a wrong one', async () => {
  const wrong = { type: 'other', ...website.webhook, secret: 'not-the-right-secret' };
  await expect(f.connect(wrong)).rejects.toThrow(/Check the secret/);
  await expect(f.connect({ ...wrong, endpoint: 'http://site.invalid' })).rejects.toThrow(/https/);
  const tested = await api('POST /sites/{siteId}/cms/test', { params: f.params });
  expect(tested.status).toBe('ready');
  const stored = await t.query('select * from cms_connections');
  expect(JSON.stringify([tested, stored])).not.toContain(website.webhook.secret);
});

test('a cached page is fixed only once it shows the value', async () => {
  await cachePage();
  const orderId = await f.fix([title]);
  expect(await issueState(title)).toBe('fixing');
  expect(await order(orderId)).toMatchObject({ state: 'inProgress', delivered: 0 });
  website.control.intercept = undefined;
  await f.wait(MINUTE);
  expect(await issueState(title)).toBe('fixed');
  expect(website.received).toHaveLength(1);
});

test('a write that never shows fails, and can still be undone', async () => {
  await cachePage();
  await f.fix([title]);
  for (let round = 0; round < 5; round++) await f.wait(31 * MINUTE);
  const fix = await f.latest();
  expect(fix).toMatchObject({ state: 'failed', problem: expect.stringContaining('cache') });
  expect(await issueState(title)).toBe('failed');
  await f.act('undo', fix.id);
  website.control.intercept = undefined;
  expect(await html()).not.toContain('<title>');
});

test('a refusal shows the CMS’s words, and Retry works', async () => {
  refuseWrites(422);
  await f.fix([title]);
  expect(await f.latest()).toMatchObject({
    state: 'failed',
    problem: 'The webhook answered 422: The page is locked',
    canUndo: false,
  });
  website.control.intercept = undefined;
  await f.all('retry');
  expect(await issueState(title)).toBe('fixed');
});

test('a write whose answer was lost can be undone, even while the page cannot be read', async () => {
  website.control.intercept = async (request) => {
    if (!(await request.clone().text()).includes('"fix.apply"')) return undefined;
    website.edit('/about/', 'metaTitle', title.proposed);
    website.control.intercept = ({ method }) =>
      method === 'GET' ? new Response(null, { status: 403 }) : undefined;
    return new Response(null, { status: 504 });
  };
  await f.fix([title]);
  for (let round = 0; round < 5; round++) await f.wait(31 * MINUTE);
  const fix = await f.latest();
  expect(fix).toMatchObject({ state: 'failed', canUndo: true, canDrop: false });
  await expect(f.act('undo', fix.id)).rejects.toMatchObject({ code: 'provider_failed' });
  await f.act('undo', fix.id, { overwrite: true });
  website.control.intercept = undefined;
  expect(await html()).not.toContain('<title>');
});

test('a written fix that waits for a new order can be undone without one', async () => {
  await cachePage();
  await f.fix([title]);
  for (let round = 0; round < 5; round++) await f.wait(31 * MINUTE);
  await t.query('update orders set covers_until = null');
  await f.choose([title]);
  const fix = await f.latest();
  expect(fix).toMatchObject({ state: 'awaitingPayment', canUndo: true });
  await f.act('undo', fix.id);
  website.control.intercept = undefined;
  expect(await html()).not.toContain('<title>');
});

test('undo restores what the owner wrote after an earlier attempt failed', async () => {
  refuseWrites(422);
  await f.fix([title]);
  website.control.intercept = undefined;
  website.edit('/about/', 'metaTitle', 'Us');
  await auditAgain(t, api, f.params.siteId);
  await f.fix([await f.find('metaTitle', '/about/')]);
  const fix = await f.latest();
  expect(fix).toMatchObject({ state: 'fixed', before: 'Us' });
  await f.act('undo', fix.id);
  expect(await html()).toContain('<title>Us</title>');
});

test('a failed fix can be dropped, but not a written one', async () => {
  const drop = async () =>
    api('DELETE /fixes/{fixId}', { params: { fixId: (await f.latest()).id } });
  refuseWrites(422);
  await f.fix([title]);
  await drop();
  expect(await issueState(title)).toBe('open');
  website.control.intercept = undefined;
  await f.fix([title]);
  await expect(drop()).rejects.toThrow(/Undo it instead/);

  refuseWrites(422);
  await f.act('undo', (await f.latest()).id);
  expect(await f.latest()).toMatchObject({
    state: 'fixed',
    problem: expect.stringMatching(/^Undo/),
  });
});

test('Retry-After pauses the whole site, and a refund meanwhile stops the fixes', async () => {
  refuseWrites(429, { 'retry-after': '600' });
  const orderId = await f.fix((await f.preview({ type: 'metaTitle' })).items);
  website.control.intercept = undefined;
  await f.wait(5 * MINUTE);
  await t.deps.db.system.transaction((tx) => refundOrder(t.deps, tx, orderId, { reason: 'Asked' }));
  await f.wait(6 * MINUTE);
  expect(Object.keys((await f.list()).counts)).toEqual(['awaitingPayment']);
  expect(await issueState(title)).toBe('open');
  expect(website.received).toEqual([]);
});

test('asks before overwriting a value that changed, when fixing and when undoing', async () => {
  website.edit('/about/', 'metaTitle', 'Written by the owner');
  await f.fix([title]);
  const fix = await f.latest();
  expect(fix).toMatchObject({ state: 'needsConfirmation', liveValue: 'Written by the owner' });
  expect(website.received).toEqual([]);

  await f.act('overwrite', fix.id);
  expect(await f.latest()).toMatchObject({ state: 'fixed', before: 'Written by the owner' });

  website.edit('/about/', 'metaTitle', 'Second thoughts');
  await expect(f.act('undo', fix.id)).rejects.toMatchObject({ code: 'live_value_changed' });
  await f.act('undo', fix.id, { overwrite: true });
  expect(await html()).toContain('<title>Written by the owner');
});

test('a value that the owner already put there is not billed as our work', async () => {
  website.edit('/about/', 'metaTitle', title.proposed);
  const orderId = await f.fix([title]);
  expect(await f.latest()).toMatchObject({ state: 'fixed', canUndo: false });
  expect((await order(orderId)).delivered).toBe(0);
  await api('DELETE /sites/{siteId}', { params: f.params });
  f = undefined;
  await t.settle();
  const { amountCents, refundedCents, refundingCents } = await order(orderId);
  expect(refundedCents + refundingCents).toBe(amountCents);
});

test('a later audit reopens a fix that was lost', async () => {
  await f.fix([title]);
  const lost = await f.latest();
  website.edit('/about/', 'metaTitle', null);
  await auditAgain(t, api, f.params.siteId);
  expect(await issueState(title)).toBe('open');
  expect((await f.latest()).state).toBe('reopened');

  expect(await f.fix([title])).toBeNull();
  expect((await f.list()).counts).toEqual({ reopened: 1, fixed: 1 });
  await expect(f.act('undo', lost.id)).rejects.toThrow(/later fix/);
});

test.each([
  ['before the write', 'new.started_in is not null'],
  ['between the write and its record', 'new.is_written'],
  ['after the check', `new.state = 'fixed'`],
])('a crash %s neither loses nor repeats a fix', async (_, moment) => {
  await t.query(`create or replace function crash() returns trigger language plpgsql
    as $$ begin raise 'crashed'; end $$`);
  await t.query(`create trigger crash before update on fixes
    for each row when (${moment}) execute function crash()`);
  await f.fix([title]);
  expect(await issueState(title)).toBe('fixing');

  await t.query('drop trigger crash on fixes');
  await t.restart();
  await f.wait(MINUTE);
  expect(await issueState(title)).toBe('fixed');
  expect(website.received).toHaveLength(1);
  await f.act('undo', (await f.latest()).id);
  expect(await html()).not.toContain('<title>');
});
