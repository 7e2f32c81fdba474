import { formatMoney, type Currency } from '@local-seo/core/money';
import { AUTO_FIX_DAYS, canMove, orderName, productWords } from '@local-seo/core/orders';
import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { DAY, later } from '../../platform/clock';
import type { Tx } from '../../platform/database/database';
import type { SquarePayment } from '../../providers/square/replies';
import { recordActivity } from '../workspaces/activity';
import { squareOf } from './catalogue';
import { orderPaid } from './events';
import { oweRefund, reconcileSoon, refundOrder } from './refunds';
import { checkouts, payments, type Checkout, type OrderRow } from './schema';
import { coveringOrder } from './selling';
import { addHistory, alertOrder, moveOrder } from './state';

/** Has the order's open payment links deleted now. */
export async function expireCheckouts(deps: Deps, tx: Tx, orderId: string) {
  const open = await tx
    .update(checkouts)
    .set({ expiresAt: sql`least(${checkouts.expiresAt}, ${deps.clock.now()})` })
    .where(and(eq(checkouts.orderId, orderId), isNull(checkouts.closedAt)))
    .returning({ id: checkouts.id });
  for (const { id } of open) await reconcileSoon(deps, tx, id);
}

async function isSiteCovered(deps: Deps, tx: Tx, siteId: string) {
  // Two orders for one site can be paid at the same moment.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`cover ${siteId}`}))`);
  return Boolean(await coveringOrder(deps, tx, siteId));
}

async function markPaid(deps: Deps, tx: Tx, unpaid: OrderRow, payment: SquarePayment) {
  const now = deps.clock.now();
  const isAutoFix = unpaid.product === 'autoFix';
  const isNeedless = isAutoFix && (await isSiteCovered(deps, tx, unpaid.siteId!));
  const amount = formatMoney(unpaid.amountCents, unpaid.currency);
  const order = await moveOrder(deps, tx, unpaid, 'paid', `${amount} paid`, {
    paymentRef: payment.id,
    receiptUrl: payment.receiptUrl ?? null,
    paidAt: now,
    coversUntil: isAutoFix && !isNeedless ? later(now, AUTO_FIX_DAYS * DAY) : null,
  });
  await expireCheckouts(deps, tx, order.id);
  const what = `${productWords[order.product].name} (${orderName(order)})`;
  await recordActivity(
    deps,
    tx,
    { workspaceId: order.workspaceId, userId: order.createdBy },
    { kind: 'order', summary: `paid ${amount} for ${what}` },
  );
  if (isNeedless) {
    return refundOrder(deps, tx, order.id, { reason: 'Another order already covers this site.' });
  }
  await alertOrder(deps, tx, order, 'paid');
  const { workspaceId, id: orderId, product } = order;
  await deps.queue.publish(tx, orderPaid, { workspaceId, orderId, product });
}

/**
 * Books a completed payment, once: it pays the order, or else goes back. The checkout and its
 * order, which is missing once the workspace is deleted, must be locked.
 */
export async function bookPayment(
  deps: Deps,
  tx: Tx,
  { checkout, order }: { checkout: Checkout; order: OrderRow | undefined },
  payment: SquarePayment,
) {
  const { amount } = payment.totalMoney;
  const currency = payment.totalMoney.currency as Currency;
  const [isNew] = await tx
    .insert(payments)
    .values({
      ref: payment.id,
      checkoutId: checkout.id,
      amountCents: amount,
      currency,
      paidAt: deps.clock.now(),
    })
    .onConflictDoNothing()
    .returning();
  if (!isNew) return;

  const isMatch =
    amount === checkout.amountCents &&
    currency === checkout.currency &&
    payment.locationId === squareOf(deps).locationId;
  if (order && isMatch && canMove(order.state, 'paid')) return markPaid(deps, tx, order, payment);

  await oweRefund(deps, tx, payment.id, amount);
  if (!order) return;
  const note = isMatch
    ? `A second payment of ${formatMoney(amount, currency)} is being refunded`
    : 'A payment that did not match the order is being refunded';
  await addHistory(deps, tx, order, note);
  await alertOrder(deps, tx, order, 'extra payment being refunded');
}
