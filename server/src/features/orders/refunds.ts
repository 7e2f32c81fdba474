import { AppError, found } from '@local-seo/core/errors';
import { formatMoney } from '@local-seo/core/money';
import { isPaidFor, keptCents } from '@local-seo/core/orders';
import { and, eq, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Tx } from '../../platform/database/database';
import { reconcileJob } from './events';
import { checkouts, payments, refunds, type OrderRow } from './schema';
import { addHistory, alertOrder, lockOrder, moveOrder, updateOrder } from './state';

export async function reconcileSoon(deps: Deps, tx: Tx, checkoutId: string) {
  await tx.update(checkouts).set({ dueAt: deps.clock.now() }).where(eq(checkouts.id, checkoutId));
  await deps.queue.enqueue(tx, reconcileJob, { checkoutId });
}

/** Notes a debt. A job pays it, however long Square is down and even if the order is deleted. */
export async function oweRefund(deps: Deps, tx: Tx, paymentRef: string, amountCents: number) {
  const [payment] = await tx.select().from(payments).where(eq(payments.ref, paymentRef));
  await reconcileSoon(deps, tx, payment!.checkoutId);
  await tx
    .insert(refunds)
    .values({ paymentRef, amountCents, state: 'owed', createdAt: deps.clock.now() });
}

const sumOf = (...states: string[]) =>
  sql`coalesce(sum(${refunds.amountCents}) filter (where ${refunds.state} in ${states}), 0)`.mapWith(
    Number,
  );

/** Brings a locked order into line with the refunds of its payment. */
export async function applyRefunds(deps: Deps, tx: Tx, before: OrderRow) {
  if (!before.paymentRef) return before;
  const [sums] = await tx
    .select({ completed: sumOf('completed'), open: sumOf('owed', 'pending', 'failed') })
    .from(refunds)
    .where(eq(refunds.paymentRef, before.paymentRef));
  const refundedCents = sums!.completed;
  // A refund made in Square's own dashboard can overtake one of ours.
  const refundingCents = Math.min(sums!.open, before.amountCents - refundedCents);
  if (refundedCents === before.refundedCents && refundingCents === before.refundingCents)
    return before;
  const order = await updateOrder(tx, before, { refundedCents, refundingCents });

  if (refundedCents <= before.refundedCents) return order;
  const note = `${formatMoney(refundedCents - before.refundedCents, order.currency)} refunded`;
  await alertOrder(deps, tx, order, note);
  if (refundedCents === order.amountCents) return moveOrder(deps, tx, order, 'refunded', note);
  await addHistory(deps, tx, order, note);
  return order;
}

interface RefundInput {
  /** Left out, all that is not yet refunded. */
  amountCents?: number;
  /** The customer reads it in the order's history. */
  reason: string;
}

/**
 * Refunds part or all of an order; the money moves after the transaction. Refunding all of an
 * order that has nothing left does nothing, so a job may do that twice.
 */
export async function refundOrder(deps: Deps, tx: Tx, orderId: string, input: RefundInput) {
  const order = found(await lockOrder(tx, orderId), 'order');
  const left = isPaidFor(order) ? keptCents(order) : 0;
  if (input.amountCents === undefined && left === 0) return;
  const { amountCents = left, reason } = input;
  const money = (cents: number) => formatMoney(cents, order.currency);
  if (!Number.isInteger(amountCents) || amountCents < 1 || amountCents > left) {
    const message =
      left > 0 ? `Refund between ${money(1)} and ${money(left)}.` : 'Nothing is left to refund.';
    throw new AppError('invalid_input', message, { amount: message });
  }
  await oweRefund(deps, tx, order.paymentRef!, amountCents);
  await addHistory(deps, tx, order, `Refund of ${money(amountCents)} started: ${reason}`);
  await applyRefunds(deps, tx, order);
}

/** For staff: sends a refund that Square refused again, or gives it up. */
export async function resolveFailedRefund(deps: Deps, tx: Tx, refundId: string, retry: boolean) {
  const isIt = and(eq(refunds.id, refundId), eq(refunds.state, 'failed'));
  const [owner] = await tx
    .select({ orderId: checkouts.orderId })
    .from(refunds)
    .innerJoin(payments, eq(payments.ref, refunds.paymentRef))
    .innerJoin(checkouts, eq(checkouts.id, payments.checkoutId))
    .where(isIt);
  const order = owner?.orderId ? await lockOrder(tx, owner.orderId) : undefined;
  const [dropped] = await tx.update(refunds).set({ state: 'dropped' }).where(isIt).returning();
  const refund = found(dropped, 'failed refund');
  // Square would answer the old idempotency key with the old refusal.
  if (retry) await oweRefund(deps, tx, refund.paymentRef, refund.amountCents);
  if (!order) return refund;
  if (!retry) await addHistory(deps, tx, order, 'A refund that Square refused was withdrawn');
  await applyRefunds(deps, tx, order);
  return refund;
}
