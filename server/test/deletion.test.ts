import { afterAll, beforeAll, expect, test } from 'vitest';

import { furnish, startServerFor } from './furnish';
import { passMinutes } from './orders';
import { allRows, tableOf } from './traces';

let t, w, kept;
beforeAll(async () => {
  t = await startServerFor(2, { env: { LOG_LEVEL: 'silent' } });
  [w, kept] = await Promise.all([furnish(t, 'quillon'), furnish(t, 'zephyrine')]);
}, 240_000);
afterAll(() => t.close());

const everyRow = () => allRows(t.query, ['public', 'pgboss']);
const rowsOf = async ({ traces }) =>
  (await everyRow()).filter((row) => traces.find(row).length > 0);
const remove = (api, sharedWorkspaceIds: string[] = []) =>
  api('POST /account/delete', { body: { confirm: 'delete', sharedWorkspaceIds } });
const hasGrant = (email) => t.google.grantedScopes(email).length > 0;

test('a shared workspace is not deleted unless it is named', async () => {
  await expect(remove(w.api)).rejects.toMatchObject({ code: 'handover_required' });
  await expect(remove(w.api, [kept.workspaceId])).rejects.toMatchObject({ status: 409 });
  expect(await w.api('GET /locations')).toHaveLength(2);
});

test('only payment records stay, and providers that were down are told later', async () => {
  const isPayment = (row) => ['checkouts', 'payments', 'refunds'].includes(tableOf(row));
  const { orders } = await w.api('GET /orders');
  const refs = await t.query(`select payment_ref, product from orders
    where workspace_id = '${w.workspaceId}' and payment_ref is not null`);
  const before = { own: await rowsOf(w), kept: await rowsOf(kept) };
  const paymentIds = before.own
    .filter(isPayment)
    .flatMap((row) => /"id": "(.+?)"/.exec(row)?.[1] ?? []);
  const left = async () =>
    (await everyRow()).filter((row) => w.traces.find(row).some((id) => !paymentIds.includes(id)));
  expect(new Set(before.own.map(tableOf)).size).toBeGreaterThan(40);

  t.google.fail({ api: 'oauth' }, 'unavailable');
  t.apple.control.down = true;
  t.square.behave({ isDown: true });
  await remove(w.api, [w.workspaceId]);
  await t.settle();

  expect(await left()).toEqual([]);
  expect(await rowsOf(kept)).toEqual(before.kept);
  await expect(w.api('GET /me')).rejects.toMatchObject({ status: 401 });
  await expect(w.members.manager.api('GET /me')).rejects.toMatchObject({ code: 'not_a_member' });
  expect(await w.members.manager.own('GET /locations')).toEqual([]);
  const grants = () => [hasGrant(w.email), t.apple.hasGrant(w.email), !w.north.openLink.isDeleted];
  expect(grants()).toEqual([true, true, true]);

  t.google.clearFailures();
  t.apple.control.down = false;
  t.square.behave();
  await t.hurry();
  await passMinutes(t, 10);

  expect(grants()).toEqual([false, false, false]);
  expect(refs).toHaveLength(8);
  for (const { payment_ref: ref, product } of refs) {
    const payment = t.square.seller.payments.find(({ id }) => id === ref);
    const { amountCents } = orders.find((order) => order.product === product && order.paidAt);
    // Only the fix was delivered.
    expect(t.square.seller.refundedOf(payment)).toBe(product === 'autoFix' ? 0 : amountCents);
    expect(await t.query('select amount_cents from payments where ref = $1', [ref])).toEqual([
      { amount_cents: amountCents },
    ]);
  }
  expect(await left()).toEqual([]);
  expect([hasGrant(kept.email), t.apple.hasGrant(kept.email)]).toEqual([true, true]);
});

test('a grant that another workspace uses is not revoked until that one goes too', async () => {
  const [first, second] = ['first', 'second'].map(
    (name) => t.google.addUser({ email: `${name}@example.test`, locations: [{}] }).email,
  );
  const [leaving, staying] = [await t.signIn(first), await t.signIn(second)];
  await t.connect(staying, first);
  await remove(leaving);
  await t.settle();
  expect(hasGrant(first)).toBe(true);
  await remove(staying);
  await t.settle();
  expect([hasGrant(first), hasGrant(second)]).toEqual([false, false]);
});

test('a workspace that was handed over keeps its work, and nothing of the person', async () => {
  const heir = kept.members.manager;
  await kept.api('PUT /members/{userId}', {
    params: { userId: heir.userId },
    body: { role: 'owner', groupIds: null },
  });
  const paths = ['/locations', '/groups', '/sites', '/orders', '/growth', '/saved-replies'];
  const work = () => Promise.all(paths.map((path) => heir.api(`GET ${path}`)));
  const [locations, ...rest] = await work();
  await remove(kept.api);
  await t.settle();

  expect(await work()).toEqual([locations.map((one) => ({ ...one, connectionId: null })), ...rest]);
  const person = new RegExp(`${kept.userId}|${kept.email}|Olive ${kept.name}`, 'i');
  expect((await everyRow()).filter((row) => person.test(row))).toEqual([]);
  expect(hasGrant(kept.email)).toBe(false);
});
