import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';

import { orderLinks, passMinutes, payOrder, watchOrder } from '../../../test/orders';
import { startTestServer } from '../../../test/server';
import { addAuditedSite } from '../../../test/sites';
import { setPrice } from './catalogue';

let t, api, site;
beforeAll(async () => {
  t = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  ({ api } = await t.onboard('owner@demo.example'));
  site = await addAuditedSite(t, api);
});
afterEach(() => {
  t.square.behave();
  t.square.held.length = 0;
});
afterAll(() => t.close());

const newOrder = async () => watchOrder(t, api, await orderLinks(api, site.id));
const states = async (order) => (await order.read()).history.map(({ state }) => state);

async function charge(link, oddities?) {
  const payment = await t.square.charge(link, oddities);
  await t.settle();
  return payment;
}

test('a paid order has its receipt, history, alert and activity, and no card detail is kept', async () => {
  const order = await newOrder();
  expect(await order.read()).toMatchObject({
    state: 'pending',
    amountCents: 29_800,
    attempt: null,
  });
  const paid = await payOrder(t, api, order.orderId);

  const payment = t.square.seller.payments.at(-1);
  expect(payment.amount_money).toEqual({ amount: 29_800, currency: 'USD' });
  expect(paid).toMatchObject({ state: 'paid', paymentRef: payment.id, isPayable: false });
  expect((await fetch(paid.receiptUrl)).status).toBe(200);
  expect(await states(order)).toEqual(['pending', 'paid']);
  expect(await order.alerts()).toEqual(['paid']);
  expect((await api('GET /orders')).orders[0].id).toBe(order.orderId);
  expect(await t.query(`select summary from activity where kind = 'order'`)).toContainEqual({
    summary: `paid $298.00 for Authority boost (Order ${paid.number})`,
  });
  await expect(order.open()).rejects.toThrow('already paid');

  for (const table of ['orders', 'order_history', 'checkouts', 'payments', 'pgboss.job']) {
    expect(JSON.stringify(await t.query(`select * from ${table}`))).not.toMatch(
      /VISA|last_?4|exp_?year/i,
    );
  }
});

test('a double tap on Pay, even after a lost reply, makes one link', async () => {
  const order = await newOrder();
  const before = t.square.seller.links.length;
  t.square.behave({ losesReplies: true });
  await expect(order.open()).rejects.toMatchObject({ code: 'provider_failed' });
  t.square.behave();
  const [first, second] = await Promise.all([order.open(), order.open()]);
  expect(second.url).toBe(first.url);
  expect(t.square.seller.links).toHaveLength(before + 1);
});

test('coming back proves nothing, and a declined card leaves the order open', async () => {
  const order = await newOrder();
  const { url } = await order.open();
  const back = (await t.square.visit(url, 'leave')).headers.get('location');
  const screen = await fetch(back, { redirect: 'manual' });
  expect(screen.headers.get('location')).toBe(`${t.url}/checkout/${order.orderId}`);
  await t.square.visit(url, 'decline');
  await t.settle();
  expect(await order.read()).toMatchObject({ state: 'pending', attempt: 'declined' });
  expect(await payOrder(t, api, order.orderId)).toMatchObject({ state: 'paid' });
});

describe('webhooks', () => {
  test('duplicated and reordered, pay once', async () => {
    const order = await newOrder();
    t.square.behave({ holdsWebhooks: true });
    const payment = await charge((await order.open()).link, { status: 'APPROVED' });
    await t.square.setPaymentStatus(payment, 'COMPLETED');
    const [approved, completed] = t.square.held;
    const answers = await Promise.all(
      [completed, completed, approved].map((body) => t.square.deliver(body)),
    );
    await t.settle();
    expect(answers).toEqual([204, 204, 204]);
    expect(await states(order)).toEqual(['pending', 'paid']);
    expect(await order.alerts()).toEqual(['paid']);
  });

  test('lost, are made up for by the buyer’s return or the sweep', async () => {
    const [returning, gone] = [await newOrder(), await newOrder()];
    t.square.behave({ holdsWebhooks: true });
    for (const order of [returning, gone]) await charge((await order.open()).link);
    const params = { orderId: returning.orderId };
    expect(await api('POST /orders/{orderId}/check', { params })).toMatchObject({ state: 'paid' });
    expect(await gone.read()).toMatchObject({ state: 'pending' });
    await passMinutes(t, 1);
    expect(await gone.read()).toMatchObject({ state: 'paid' });
  });

  test('forged, or about another order’s payment, pay nothing', async () => {
    const { paymentRef } = await payOrder(t, api, (await newOrder()).orderId);
    const order = await newOrder();
    const { link } = await order.open();
    const about = (order_id) =>
      JSON.stringify({
        data: { object: { payment: { id: paymentRef, order_id, status: 'COMPLETED' } } },
      });
    expect(await t.square.deliver(about(link.orderId), 'another key')).toBe(403);
    expect(await t.square.deliver(about(link.orderId))).toBe(204);
    expect(await t.square.deliver(about('ANOTHER-SALE'))).toBe(204);
    await t.settle();
    expect(await order.read()).toMatchObject({ state: 'pending' });
  });
});

test.for([
  ['amount', { amount_money: { amount: 29_799, currency: 'USD' } }],
  ['location', { location_id: 'ELSEWHERE' }],
  ['currency', { amount_money: { amount: 29_800, currency: 'CAD' } }],
])('a payment with another %s pays nothing, and goes back', async ([, oddities]) => {
  const order = await newOrder();
  const payment = await charge((await order.open()).link, oddities);
  expect(await order.read()).toMatchObject({ state: 'pending', paymentRef: null });
  expect(t.square.seller.refundedOf(payment)).toBe(payment.amount_money.amount);
});

describe('after 30 minutes', () => {
  test('the link is deleted and the order fails; trying again pays it', async () => {
    const order = await newOrder();
    const { link } = await order.open();
    await passMinutes(t, 28);
    expect(await order.read()).toMatchObject({ state: 'pending' });
    await passMinutes(t, 2);
    expect(await order.read()).toMatchObject({ state: 'failed', isPayable: true });
    expect(link.isDeleted).toBe(true);

    await order.open();
    await passMinutes(t, 5);
    await payOrder(t, api, order.orderId);
    expect(await states(order)).toEqual(['pending', 'failed', 'pending', 'paid']);
    expect(await order.alerts()).toEqual(['not paid', 'paid']);
  });

  test('an order that never reached Square fails quietly, and a day later cannot be paid', async () => {
    const order = await newOrder();
    await passMinutes(t, 24 * 60);
    expect(await order.read()).toMatchObject({ state: 'failed', isPayable: false });
    expect(await order.alerts()).toEqual([]);
    await expect(order.open()).rejects.toThrow('too old');
  });

  test('a payment made just before the deletion counts', async () => {
    const order = await newOrder();
    const { link } = await order.open();
    const beforeDelete = async (deleted) =>
      deleted === link && !t.square.seller.isPaid(link) && t.square.charge(link);
    t.square.behave({ holdsWebhooks: true, beforeDelete });
    await passMinutes(t, 30);
    expect(await states(order)).toEqual(['pending', 'paid']);
  });

  test('nothing fails while Square cannot be asked', async () => {
    const order = await newOrder();
    await order.open();
    t.square.behave({ isDown: true });
    await passMinutes(t, 30);
    expect(await order.read()).toMatchObject({ state: 'pending' });
    t.square.behave();
    await passMinutes(t, 5);
    expect(await order.read()).toMatchObject({ state: 'failed' });
  });

  test('a checkout of another Square account fails, and is asked about for 30 days', async () => {
    const [restored, forsaken] = [await newOrder(), await newOrder()];
    const [{ link }] = [await restored.open(), await forsaken.open()];
    t.square.seller.links.splice(-2);
    await passMinutes(t, 30);
    expect(await states(forsaken)).toEqual(['pending', 'failed']);

    t.square.behave({ holdsWebhooks: true });
    await charge(link);
    t.square.seller.links.push(link);
    await passMinutes(t, 2 * 24 * 60);
    expect(await states(restored)).toEqual(['pending', 'failed', 'paid']);

    const dueAt = async () =>
      (await t.query('select due_at from checkouts where order_id = $1', [forsaken.orderId]))[0]
        .due_at;
    expect(await dueAt()).not.toBeNull();
    await passMinutes(t, 29 * 24 * 60);
    expect(await dueAt()).toBeNull();
  });

  test('a payment that completes late moves failed to paid, without its webhook', async () => {
    const order = await newOrder();
    const payment = await charge((await order.open()).link, { status: 'APPROVED' });
    await passMinutes(t, 30);
    await expect(order.open()).rejects.toThrow('still processing');
    t.square.behave({ holdsWebhooks: true });
    await t.square.setPaymentStatus(payment, 'COMPLETED');
    await passMinutes(t, 10);
    expect(await states(order)).toEqual(['pending', 'failed', 'paid']);
  });

  test('a second payment, on a link that could not be deleted, is refunded', async () => {
    const order = await newOrder();
    const { link } = await order.open();
    t.square.behave({ refusesDeletes: true });
    await passMinutes(t, 30);
    const { paymentRef } = await payOrder(t, api, order.orderId);
    const second = await charge(link);
    expect(t.square.seller.refundedOf(second)).toBe(29_800);
    expect(await order.read()).toMatchObject({ state: 'paid', paymentRef, refundedCents: 0 });
  });
});

test('the catalogue decides what is sold, where and for how much', async () => {
  const order = await newOrder();
  const offer = async (platform) =>
    (await api('GET /catalogue', { query: { platform } })).authority;
  const price = (unitCents, platforms) =>
    setPrice(t.deps, t.deps.db.system, 'authority', { unitCents, platforms });

  await price(15_000, ['web']);
  expect(await offer('web')).toEqual({ unitCents: 15_000, currency: 'USD', unavailable: null });
  expect(await offer('ios')).toMatchObject({ unavailable: 'This cannot be bought here.' });
  await expect(order.open()).rejects.toThrow('price has changed');
  await price(null, ['web']);
  await expect(newOrder()).rejects.toThrow('not on sale');
  await price(14_900, ['web']);
});

test('without Square, purchases are not set up', async () => {
  const env = { SQUARE_ACCESS_TOKEN: '', SQUARE_LOCATION_ID: '', SQUARE_WEBHOOK_SIGNATURE_KEY: '' };
  const free = await startTestServer({ env });
  const { autoFix } = await (
    await free.signIn('empty@demo.example')
  )('GET /catalogue').finally(free.close);
  expect(autoFix.unavailable).toBe('Purchases are not set up on this server.');
});
