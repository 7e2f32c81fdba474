import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { orderLinks, payOrder, watchOrder } from '../../test/orders';
import { startTestServer } from '../../test/server';
import { addAuditedSite } from '../../test/sites';
import { createApp } from '../app';
import { HOUR } from '../platform/clock';
import { toXlsx } from '../platform/workbook';

let t, api, site, admin;
beforeAll(async () => {
  t = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  ({ api } = await t.onboard('owner@demo.example'));
  site = await addAuditedSite(t, api);
  admin = await signIn('staff@demo.example');
});
afterAll(() => t.close());

/** Keeps cookies, and follows no redirect. */
function browser(cookies = new Map()) {
  async function send(path, { headers = {}, ...init } = {}) {
    const cookie = [...cookies].map((pair) => pair.join('=')).join('; ');
    const url = path.startsWith('http') ? path : `${t.url}/backoffice${path}`;
    const response = await fetch(url, {
      ...init,
      headers: { cookie, ...headers },
      redirect: 'manual',
    });
    for (const line of response.headers.getSetCookie())
      cookies.set(...line.split(';')[0].split('='));
    const bytes = Buffer.from(await response.arrayBuffer());
    return {
      bytes,
      status: response.status,
      to: response.headers.get('location'),
      text: bytes.toString(),
    };
  }
  const post = (path, fields = {}, headers = { origin: t.url }) =>
    send(path, {
      method: 'POST',
      headers,
      body: fields instanceof FormData ? fields : new URLSearchParams(fields),
    });
  return { get: send, post, cookies };
}

async function signIn(email, finisher?) {
  const visitor = browser();
  const callback = await t.google.authorize((await visitor.get('/sign-in/google')).to, { email });
  const result = await (finisher ?? visitor).get((await visitor.get(callback)).to);
  return { ...visitor, result };
}

async function paidOrder() {
  const order = watchOrder(t, api, await orderLinks(api, site.id));
  const { number } = await payOrder(t, api, order.orderId);
  return { ...order, number, path: `/orders/${order.orderId}` };
}

const lastChange = async () =>
  (await t.query('select * from audit_trail order by id desc limit 1'))[0];

const guardedRoutes = (method) =>
  createApp(t.deps)
    .routes.filter(
      (route) => route.method === method && /^\/backoffice(?!\/(assets|sign-in))/.test(route.path),
    )
    .map(({ path }) => t.url + path.replace(/:[^/]+/g, crypto.randomUUID()));

describe('access', () => {
  test('a customer’s session opens no page and sends no form', async () => {
    const token = api.headers.authorization.replace('Bearer ', '');
    const customer = browser(
      new Map([
        ['session', token],
        ['staff_session', token],
      ]),
    );
    const answers = await Promise.all([
      ...guardedRoutes('GET').map((url) => customer.get(url)),
      ...guardedRoutes('POST').map((url) => customer.post(url)),
    ]);
    expect(answers.length).toBeGreaterThan(25);
    expect(new Set(answers.map(({ to }) => to))).toEqual(new Set([`${t.url}/backoffice/sign-in`]));
  });

  test('no form is taken from another site, or without an origin', async () => {
    for (const url of guardedRoutes('POST')) {
      expect((await admin.post(url, {}, { origin: 'https://elsewhere.example' })).status).toBe(403);
      expect((await admin.post(url, {}, {})).status).toBe(403);
    }
  });

  test('sign-in needs a verified staff address, and the browser that began it', async () => {
    expect((await signIn('owner@demo.example')).result).toMatchObject({ status: 403 });
    t.google.addUser({ email: 'unverified@demo.example', emailVerified: false });
    await admin.post('/staff', { email: 'unverified@demo.example' });
    expect((await signIn('unverified@demo.example')).result).toMatchObject({ status: 403 });
    expect((await signIn('staff@demo.example', browser())).result).toMatchObject({ status: 400 });
  });

  test('administrators alone add staff, and someone removed is out at once', async () => {
    await admin.post('/staff', { email: ' Empty@Demo.example ' });
    const colleague = await signIn('empty@demo.example');
    expect((await colleague.get('/orders')).status).toBe(200);
    expect((await colleague.post('/staff', { email: 'friend@demo.example' })).status).toBe(403);
    await admin.post('/staff/remove', { email: 'empty@demo.example' });
    expect((await colleague.get('/orders')).status).toBe(303);
    expect(await lastChange()).toMatchObject({
      email: 'staff@demo.example',
      summary: 'Removed empty@demo.example from the staff',
    });
  });
});

test('the queue holds paid orders, and filters by assignee, due date and words', async () => {
  const [late, other] = [await paidOrder(), await paidOrder()];
  const unpaid = { orderId: await orderLinks(api, site.id) };
  await admin.post(`${late.path}/plan`, { assignee: 'staff@demo.example', dueOn: '2020-01-01' });
  async function listed(query) {
    const { text } = await admin.get(`/orders?${query}`);
    return [late, other, unpaid].map(({ orderId }) => text.includes(orderId));
  }
  expect(await listed('')).toEqual([true, true, false]);
  expect(await listed('state=overdue')).toEqual([true, false, false]);
  expect(await listed('assignee=nobody')).toEqual([false, true, false]);
  expect(await listed(`q=${other.number}&assignee=nobody&product=authority`)).toEqual([
    false,
    true,
    false,
  ]);
  expect(await listed('q=%25&state=all')).toEqual([false, false, false]);
  expect(await listed('state=pending')).toEqual([false, false, true]);
});

test('a note stays text, and away from the customer', async () => {
  const order = await paidOrder();
  await admin.post(`${order.path}/notes`, { text: '<script>alert(1)</script>' });
  expect((await admin.get(order.path)).text).toContain('&lt;script&gt;alert(1)');
  expect(JSON.stringify(await order.read())).not.toContain('alert(1)');
});

test('a refund form that is sent twice refunds once; a refused one keeps what was typed', async () => {
  const order = await paidOrder();
  const form = { kept: '29800', reason: 'One link fell through', amount: '$149' };
  const tooMuch = await admin.post(`${order.path}/refund`, { ...form, amount: '298.01' });
  expect(tooMuch.status).toBe(400);
  expect(tooMuch.text).toContain('value="One link fell through"');
  const twice = await Promise.all([1, 2].map(() => admin.post(`${order.path}/refund`, form)));
  expect(twice.map(({ status }) => status).sort((a, b) => a - b)).toEqual([303, 409]);
  await t.settle();
  expect(await order.read()).toMatchObject({ state: 'paid', refundedCents: 14_900 });
  await admin.post(`${order.path}/refund`, { kept: '14900', reason: 'Cancelled', extent: 'all' });
  await t.settle();
  expect(await order.read()).toMatchObject({ state: 'refunded' });
  expect((await admin.get('/refunds')).text).toContain('$149.00');
});

test('a refund that Square refuses is flagged, and can be given up', async () => {
  const order = await paidOrder();
  t.square.behave({ refundOutcome: 'REJECTED' });
  await admin.post(`${order.path}/refund`, { kept: '29800', reason: 'Goodwill', amount: '10' });
  await t.settle();
  t.square.behave();
  expect((await admin.get('/orders')).text).toContain('Square refused a refund');
  const [, path] = /action="\/backoffice(\/refunds\/[^"]+)"/.exec(
    (await admin.get('/refunds')).text,
  );
  await admin.post(path, { choice: 'drop' });
  expect(await order.read()).toMatchObject({ refundedCents: 0, refundingCents: 0 });
});

test('an import is previewed, and applied whole or not at all', async () => {
  const order = await paidOrder();
  async function upload(...rows) {
    const form = new FormData();
    form.set(
      'file',
      new Blob([['Line;State;Note to customer', ...rows].join('\r\n')]),
      'lines.csv',
    );
    return t.url + (await admin.post(`${order.path}/import`, form)).to;
  }
  const row = (line, state) => `L${order.number}-${line};${state};Site closed`;

  const faulty = await upload(row(1, 'cancelled'), row(2, 'soon'));
  expect((await admin.get(faulty)).text).toMatch(/<td>3<\/td><td>State: /);
  expect((await admin.post(faulty)).status).toBe(400);
  expect((await admin.get(`${order.path}/export/csv`)).text).not.toContain('Site closed');

  const sound = await upload(row(1, 'cancelled'), row(2, 'CANCELLED'));
  expect((await admin.get(sound)).text).toContain('Import 2 lines');
  await admin.post(sound);
  expect(await order.read()).toMatchObject({ state: 'complete', delivered: 0 });
  expect(await lastChange()).toMatchObject({
    summary: 'Updated 2 lines from a file',
    detail: expect.stringContaining('State: “Planned” to “Cancelled”'),
  });
  expect((await admin.get(`/audit/${(await lastChange()).id}`)).text).toContain(
    '-2 Note to customer',
  );
  expect((await admin.get('/audit')).text).toContain('Updated 2 lines from a file');
  expect((await admin.get(`/orders?q=Order+${order.number}`)).text).toContain('Refund due');
});

test('a line’s form saves what was typed, and keeps what a colleague saved meanwhile', async () => {
  const { orderId, path } = await paidOrder();
  const link = async () =>
    (await api('GET /growth/links')).links.find((line) => line.orderId === orderId);
  const page = `${path}/lines/${(await link()).id}`;
  const shown = (await admin.get(page)).text.matchAll(/name="shown\.(\w+)" value="([^"]*)"/g);
  const form = Object.fromEntries(
    [...shown].flatMap(([, key, value]) => [
      [key, value],
      [`shown.${key}`, value],
    ]),
  );
  expect(form).toMatchObject({ anchor: '', state: 'Planned' });
  await admin.post(page, { anchor: 'family dentist' });
  await admin.post(page, { ...form, note: 'Pitched' });
  expect(await link()).toMatchObject({ anchor: 'family dentist', note: 'Pitched' });
});

test('an exported workbook, filled in, is imported through the pages', async () => {
  const order = await paidOrder();
  const { bytes } = await admin.get(`${order.path}/export/xlsx`);
  async function upload(content) {
    const form = new FormData();
    form.set('file', new Blob([content]), 'lines.xlsx');
    return admin.post(`${order.path}/import`, form);
  }
  expect((await admin.get(t.url + (await upload(bytes)).to)).text).toContain('nothing to import');
  expect(await upload(bytes.subarray(0, 200))).toMatchObject({ status: 400 });

  const table = [
    ['Links, January'],
    [],
    ['line', 'DR', 'Provider', 'Rated on'],
    [`L${order.number}-1`, 41, 'ahrefs', '5 Jan 2026'],
  ];
  const preview = t.url + (await upload(await toXlsx(table, [16, 16, 16, 16]))).to;
  expect((await admin.get(preview)).text).toContain('Import 1 line');
  await admin.post(preview);
  const { links } = await api('GET /growth/links');
  expect(links.find(({ orderId }) => orderId === order.orderId).domainRating).toEqual({
    rating: 41,
    provider: 'Ahrefs',
    day: '2026-01-05',
  });
});

test('prices and Buy switches reach the catalogue', async () => {
  const offer = async (platform) => (await api('GET /catalogue', { query: { platform } })).content;
  expect((await admin.post('/prices/content', { price: '12.345' })).status).toBe(400);
  await admin.post('/prices/content', { price: '1,200.50', platforms: 'android' });
  expect(await offer('android')).toMatchObject({ unitCents: 120_050, unavailable: null });
  expect((await offer('ios')).unavailable).not.toBeNull();
  await admin.post('/prices/content', { price: '', platforms: 'android' });
  expect((await offer('android')).unitCents).toBeNull();
});

test('a directory is added, and withdrawn', async () => {
  const fields = {
    name: 'Sample Pages',
    domain: 'sample-pages.example',
    countries: 'us, ca',
    category: 'general',
  };
  const saved = () => t.query(`select * from directories where name = 'Sample Pages'`);
  await admin.post('/directories/new', { ...fields, isOffered: 'on' });
  expect(await saved()).toMatchObject([{ countries: ['US', 'CA'], is_offered: true }]);
  await admin.post(`/directories/${(await saved())[0].id}`, fields);
  expect(await saved()).toMatchObject([{ is_offered: false }]);
});

test('a failed job shows its reason without secrets or data, and runs again', async () => {
  await paidOrder();
  const message = 'No answer from https://pat:hunter2@shop.example/x?key=hunter2';
  const [{ id, data }] = await t.query(
    `update pgboss.job set state = 'failed', output = $1 where id =
      (select id from pgboss.job where name = 'reconcile-checkout' and state = 'completed' limit 1) returning id, data`,
    [{ message }],
  );
  const { text } = await admin.get('/jobs');
  expect(text).toContain('No answer from');
  expect(text).not.toMatch(new RegExp(`hunter2|${data.checkoutId}`));
  await admin.post('/jobs', {
    name: 'reconcile-checkout',
    cause: /name="cause" value="(\w+)"/.exec(text)[1],
  });
  await t.hurry();
  expect(await t.query('select state from pgboss.job where id = $1', [id])).toEqual([
    { state: 'completed' },
  ]);
});

test('a session ends at sign-out, and after 12 hours', async () => {
  const second = await signIn('staff@demo.example');
  const copy = browser(new Map(second.cookies));
  await second.post('/sign-out');
  expect((await copy.get('/orders')).status).toBe(303);
  t.clock.advance(12 * HOUR);
  expect((await admin.get('/orders')).status).toBe(303);
});
