import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

import { passMinutes, payOrder, watchOrder } from '../../../test/orders';
import { startTestServer } from '../../../test/server';
import { addAuditedSite } from '../../../test/sites';
import { closeOrders } from './closing';
import { refundOrder, resolveFailedRefund } from './refunds';
import { coveringOrder, createOrder, reportProgress } from './selling';
import { listOrders } from './service';

let t, owner, site;
beforeAll(async () => {
  t = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  owner = await t.onboard('owner@demo.example');
  site = await addAuditedSite(t, owner.api);
});
afterEach(() => t.square.behave());
afterAll(() => t.close());

async function run(work) {
  const result = await t.deps.db.system.transaction(work);
  await t.settle();
  return result;
}

/** Ten directories at $2, unless `input` says otherwise. */
async function newOrder(input = {}, member = owner) {
  const lines = [{ description: 'Sample', quantity: input.product === 'autoFix' ? 1 : 10 }];
  const order = { product: 'citations', platform: 'web', scope: 'Sample', lines, ...input };
  const { id } = await run((tx) => createOrder(t.deps, tx, member, order));
  return watchOrder(t, member.api, id);
}

async function paidOrder(input?, member = owner) {
  const order = await newOrder(input, member);
  const { paymentRef } = await payOrder(t, member.api, order.orderId);
  return { ...order, payment: t.square.seller.payments.find(({ id }) => id === paymentRef) };
}

const refund = ({ orderId }, amountCents?) =>
  run((tx) => refundOrder(t.deps, tx, orderId, { amountCents, reason: 'Sample' }));
const progress = ({ orderId }, delivered, isComplete) =>
  run((tx) => reportProgress(t.deps, tx, orderId, { delivered, isComplete }));
const refunded = ({ payment }) => t.square.seller.refundedOf(payment);

test('partial refunds add up to a full one, and never to more', async () => {
  const order = await paidOrder();
  await progress(order, 10, true);
  await refund(order, 600);
  expect(await order.read()).toMatchObject({
    state: 'complete',
    refundedCents: 600,
    refundingCents: 0,
  });
  await expect(refund(order, 1401)).rejects.toThrow('between $0.01 and $14.00');
  const both = await Promise.allSettled([refund(order, 1000), refund(order, 1000)]);
  expect(both.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  await refund(order);
  await refund(order);
  expect(await order.read()).toMatchObject({ state: 'refunded', refundedCents: 2000 });
  expect(refunded(order)).toBe(2000);
  expect(await order.alerts()).toEqual([
    'paid',
    'complete',
    '$6.00 refunded',
    '$10.00 refunded',
    '$4.00 refunded',
  ]);
});

test('a refund whose reply is lost is made once and counted once', async () => {
  const order = await paidOrder();
  t.square.behave({ losesReplies: true });
  await refund(order, 600);
  t.square.behave();
  await passMinutes(t, 5);
  expect(refunded(order)).toBe(600);
  expect(await order.read()).toMatchObject({ refundedCents: 600, refundingCents: 0 });
});

test('a refund that fails at Square stays owed until it is sent again', async () => {
  const order = await paidOrder();
  t.square.behave({ refundOutcome: 'FAILED' });
  await refund(order);
  expect(await order.read()).toMatchObject({
    state: 'paid',
    refundedCents: 0,
    refundingCents: 2000,
  });
  t.square.behave();
  const [{ id }] = await t.query(`select id from refunds where state = 'failed'`);
  await run((tx) => resolveFailedRefund(t.deps, tx, id, true));
  expect(await order.read()).toMatchObject({ state: 'refunded', refundingCents: 0 });
});

test('a refund made in Square’s dashboard reaches the order', async () => {
  const order = await paidOrder();
  await t.square.setRefundStatus(t.square.startRefund(order.payment, 2000), 'COMPLETED');
  await t.settle();
  expect(await order.read()).toMatchObject({ state: 'refunded', refundedCents: 2000 });
});

test('a dashboard refund is found weeks after the payment, without its webhook', async () => {
  const order = await paidOrder();
  await passMinutes(t, 30);
  await passMinutes(t, 20 * 24 * 60);
  t.square.behave({ holdsWebhooks: true });
  await t.square.setRefundStatus(t.square.startRefund(order.payment, 500), 'COMPLETED');
  // The seller's other refunds push it on to a later page.
  const other = await t.square.charge({
    orderId: 'OTHER',
    total: { amount: 100, currency: 'USD' },
  });
  for (let count = 0; count < 100; count++) t.square.startRefund(other, 1);
  await passMinutes(t, 60);
  expect(await order.read()).toMatchObject({ refundedCents: 0 });
  await t.sweep('sweep-refunds');
  expect(await order.read()).toMatchObject({ state: 'paid', refundedCents: 500 });
});

test('auto-fix covers a site once, for 30 days, and is refunded if nothing was fixed', async () => {
  const input = { product: 'autoFix', siteId: site.id };
  const pair = [await newOrder(input), await newOrder(input)];
  await expect(pair[0].open()).rejects.toThrow('no longer connected');
  const body = { type: 'other', ...t.website.webhook };
  await owner.api('PUT /sites/{siteId}/cms', { params: { siteId: site.id }, body });
  const opened = await Promise.all(pair.map((order) => order.open()));
  await Promise.all(opened.map(({ link }) => t.square.charge(link)));
  await t.settle();
  const states = async () =>
    (await Promise.all(pair.map(({ read }) => read()))).map(({ state }) => String(state)).sort();
  expect(await states()).toEqual(['inProgress', 'refunded']);
  await expect(newOrder(input)).rejects.toThrow('already covers');

  await passMinutes(t, 29 * 24 * 60);
  expect(await coveringOrder(t.deps, t.deps.db.system, site.id)).toBeDefined();
  await passMinutes(t, 24 * 60);
  expect(await states()).toEqual(['refunded', 'refunded']);

  const used = await paidOrder(input);
  await progress(used, 1, true);
  await passMinutes(t, 30 * 24 * 60);
  expect(await used.read()).toMatchObject({ state: 'complete', refundedCents: 0 });
  expect(await coveringOrder(t.deps, t.deps.db.system, site.id)).toBeUndefined();
});

test('a limited member sees only orders wholly for their locations, which outlive them', async () => {
  const [mine, other] = owner.locations.map(({ id }) => id);
  const own = await newOrder({ locationIds: [mine] });
  const shared = await newOrder({ locationIds: [mine, other] });
  const ofSite = await newOrder({ product: 'content', siteId: site.id });
  const elsewhere = await newOrder({ product: 'content', siteId: randomUUID() });
  const { orders } = await listOrders(t.deps, {
    ...owner,
    limits: { groupIds: [], locationIds: [mine] },
  });
  const all = [own, shared, ofSite, elsewhere];
  expect(all.map(({ orderId }) => orders.some(({ id }) => id === orderId))).toEqual([
    true,
    false,
    true,
    false,
  ]);

  await owner.api('DELETE /locations/{locationId}', { params: { locationId: mine } });
  expect(await own.read()).toMatchObject({ scope: 'Sample' });
});

test('a deleted workspace gets back what was not delivered, though Square is down just then', async () => {
  const leaver = await t.onboard('empty@demo.example');
  const [partly, whole] = [await paidOrder({}, leaver), await paidOrder({}, leaver)];
  await progress(partly, 3, false);
  await refund(partly, 400);
  await progress(whole, 10, true);
  const abandoned = await (await newOrder({}, leaver)).open();
  const late = await (await newOrder({}, leaver)).open();

  t.square.behave({ isDown: true, holdsWebhooks: true });
  await run((tx) => closeOrders(t.deps, tx, leaver.workspaceId));
  await t.query('delete from workspaces where id = $1', [leaver.workspaceId]);
  const payment = await t.square.charge(late.link);
  t.square.behave();
  await passMinutes(t, 5);

  expect([partly, whole, { payment }].map(refunded)).toEqual([1400, 0, 2000]);
  expect(abandoned.link.isDeleted).toBe(true);
  const ledger = await t.query('select * from checkouts where order_id is null');
  expect(ledger).toHaveLength(4);
  expect(JSON.stringify(ledger)).not.toMatch(
    new RegExp([leaver.workspaceId, leaver.userId, partly.orderId].join('|')),
  );
});
