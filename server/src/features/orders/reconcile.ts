import { and, eq, isNull } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { DAY, HOUR, later, MINUTE } from '../../platform/clock';
import type { Tx } from '../../platform/database/database';
import type { SquarePayment } from '../../providers/square/replies';
import { squareOf } from './catalogue';
import { bookPayment } from './payments';
import { bookRefunds, fetchRefunds, refundsOf, sendRefunds } from './refund-sync';
import { applyRefunds } from './refunds';
import { checkouts, payments, type Checkout } from './schema';
import { alertOrder, failOrder, lockOrder } from './state';

/** How long after its expiry we ask about a checkout that Square says it does not know. */
const UNKNOWN_FOR = 30 * DAY;

const isIt = ({ id }: { id: string }) => eq(checkouts.id, id);

/** The order first and then the checkout, as everywhere. */
async function lock(tx: Tx, stale: Checkout) {
  const order = stale.orderId ? await lockOrder(tx, stale.orderId) : undefined;
  const [checkout] = await tx.select().from(checkouts).where(isIt(stale)).for('no key update');
  return { order, checkout: checkout! };
}

function attemptOf(before: Checkout['attempt'], seen: SquarePayment[]) {
  if (seen.some(({ status }) => status === 'APPROVED' || status === 'PENDING')) return 'processing';
  if (seen.some(({ status }) => status === 'COMPLETED')) return 'open';
  return seen.length > 0 || before !== 'open' ? 'declined' : 'open';
}

/** Asks Square about the checkout's payments and refunds, and books them. */
async function ask(deps: Deps, checkout: Checkout, reportedRef?: string) {
  if (!checkout.orderRef) return 'unpaid';
  const square = squareOf(deps);
  const listed = await square.paymentRefsOf(checkout.orderRef);
  if (!listed) {
    deps.log.error({ checkoutId: checkout.id }, 'checkout belongs to another Square account');
    return 'unknown';
  }
  // A payment can be reported before Square's order lists it.
  const refs = new Set(listed);
  if (reportedRef) refs.add(reportedRef);
  const isBooked = eq(payments.checkoutId, checkout.id);
  const booked = (await deps.db.system.select().from(payments).where(isBooked)).map(
    ({ ref }) => ref,
  );
  for (const ref of booked) refs.add(ref);

  const all = await Promise.all([...refs].map(square.getPayment));
  const seen = all.filter(({ orderId }) => orderId === checkout.orderRef);
  const completed = seen.filter(({ status }) => status === 'COMPLETED');
  for (const payment of completed) {
    const refunds = await fetchRefunds(deps, payment);
    if (refunds.length === 0 && booked.includes(payment.id)) continue;
    await deps.db.system.transaction(async (tx) => {
      await bookPayment(deps, tx, await lock(tx, checkout), payment);
      if (refunds.length === 0) return;
      await bookRefunds(deps, tx, payment.id, refunds);
      const { order } = await lock(tx, checkout);
      if (order) await applyRefunds(deps, tx, order);
    });
  }
  const attempt = attemptOf(checkout.attempt, seen);
  if (attempt !== checkout.attempt) {
    await deps.db.system.update(checkouts).set({ attempt }).where(isIt(checkout));
  }
  return completed.length > 0 ? 'paid' : 'unpaid';
}

/** Square's links never expire, so we delete them. A paid one is spent, and is left alone. */
async function closeLink(deps: Deps, checkout: Checkout, isPaid: boolean) {
  const { linkRef } = checkout;
  try {
    if (linkRef && !isPaid) await squareOf(deps).deleteLink(linkRef);
  } catch (err) {
    // The order fails all the same. Deleting is tried again, and a late payment still counts.
    return deps.log.warn({ err, checkoutId: checkout.id }, 'payment link not deleted');
  }
  await deps.db.system
    .update(checkouts)
    .set({ closedAt: deps.clock.now(), url: null })
    .where(and(isIt(checkout), linkRef ? undefined : isNull(checkouts.linkRef)));
}

/** Every minute while it can be paid, then ever more rarely until it has been quiet for a day. */
async function nextLook(tx: Tx, checkout: Checkout, now: Date) {
  const { expiresAt, closedAt, attempt } = checkout;
  if (now < expiresAt) return new Date(Math.min(+expiresAt, +now + MINUTE));
  const states = (await refundsOf(tx, checkout.id)).map(({ refund }) => refund.state);
  if (states.includes('owed')) return now;
  const isUnsettled = !closedAt || attempt === 'processing' || states.includes('pending');
  if (!isUnsettled && later(closedAt, DAY) < now) return null;
  return later(now, Math.min(Math.max(+now - +expiresAt, MINUTE), 6 * HOUR));
}

/**
 * Brings one checkout into line with Square. Webhooks, the sweep and the buyer's return all lead
 * here, in any order and any number of times.
 */
export async function reconcileCheckout(
  deps: Deps,
  { checkoutId, paymentRef }: { checkoutId: string; paymentRef?: string },
) {
  const { db, clock } = deps;
  const askedAt = clock.now();
  const checkout = (
    await db.system
      .select()
      .from(checkouts)
      .where(isIt({ id: checkoutId }))
  )[0]!;
  const isExpired = checkout.expiresAt <= askedAt;

  await sendRefunds(deps, checkoutId);
  const answer = await ask(deps, checkout, paymentRef);
  // Another account's link can still be paid, and is deleted if its credentials come back.
  const isForsaken = answer === 'unknown' && later(checkout.expiresAt, UNKNOWN_FOR) < askedAt;
  if (isExpired && !checkout.closedAt && answer !== 'unknown') {
    await closeLink(deps, checkout, answer === 'paid');
    // The buyer may have paid between the question and the deletion.
    if (answer === 'unpaid') await ask(deps, checkout);
  }

  await db.system.transaction(async (tx) => {
    const { order, checkout: current } = await lock(tx, checkout);
    // An order that was retried has a later checkout, which decides.
    if (isExpired && order?.state === 'pending' && order.expiresAt <= checkout.expiresAt) {
      await alertOrder(deps, tx, await failOrder(deps, tx, order), 'not paid');
    }
    const dueAt = isForsaken ? null : await nextLook(tx, current, clock.now());
    await tx.update(checkouts).set({ dueAt }).where(isIt(checkout));
  });
}
