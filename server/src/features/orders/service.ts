import type { Order, OrderSummary } from '@local-seo/core/api/orders';
import { found } from '@local-seo/core/errors';
import { RETRY_HOURS } from '@local-seo/core/orders';
import { desc, eq, lt } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { HOUR, later } from '../../platform/clock';
import type { Tx } from '../../platform/database/database';
import { checkouts, orderHistory, orders, type OrderRow } from './schema';

const PAGE_SIZE = 50;

const summaryOfOrder = (order: OrderRow): OrderSummary => ({
  id: order.id,
  number: order.number,
  product: order.product,
  state: order.state,
  scope: order.scope,
  siteId: order.siteId,
  quantity: order.quantity,
  delivered: order.delivered,
  unitCents: order.unitCents,
  amountCents: order.amountCents,
  refundedCents: order.refundedCents,
  refundingCents: order.refundingCents,
  currency: order.currency,
  createdAt: order.createdAt.toISOString(),
  paidAt: order.paidAt?.toISOString() ?? null,
  coversUntil: order.coversUntil?.toISOString() ?? null,
});

export function isPayable({ clock }: Deps, { state, createdAt, expiresAt }: OrderRow) {
  const now = clock.now();
  if (state === 'pending' && now < expiresAt) return true;
  return (state === 'pending' || state === 'failed') && now < later(createdAt, RETRY_HOURS * HOUR);
}

export async function latestCheckout(tx: Tx, orderId: string) {
  const [checkout] = await tx
    .select()
    .from(checkouts)
    .where(eq(checkouts.orderId, orderId))
    .orderBy(desc(checkouts.createdAt))
    .limit(1);
  return checkout;
}

export const findOrder = async (tx: Tx, orderId: string) =>
  found((await tx.select().from(orders).where(eq(orders.id, orderId)))[0], 'order');

export const historyOf = (tx: Tx, orderId: string) =>
  tx.select().from(orderHistory).where(eq(orderHistory.orderId, orderId)).orderBy(orderHistory.id);

export async function listOrders({ db }: Deps, actor: Actor, before?: number) {
  const rows = await db.tenant(actor, (tx) =>
    tx
      .select()
      .from(orders)
      .where(before === undefined ? undefined : lt(orders.number, before))
      .orderBy(desc(orders.number))
      .limit(PAGE_SIZE + 1),
  );
  const page = rows.slice(0, PAGE_SIZE).map(summaryOfOrder);
  return { orders: page, next: rows.length > PAGE_SIZE ? page.at(-1)!.number : null };
}

export const getOrder = (deps: Deps, actor: Actor, orderId: string) =>
  deps.db.tenant(actor, async (tx): Promise<Order> => {
    const order = await findOrder(tx, orderId);
    const history = await historyOf(tx, orderId);
    return {
      ...summaryOfOrder(order),
      lines: order.lines,
      expiresAt: order.expiresAt.toISOString(),
      isPayable: isPayable(deps, order),
      attempt: (await latestCheckout(tx, orderId))?.attempt ?? null,
      paymentRef: order.paymentRef,
      receiptUrl: order.receiptUrl,
      history: history.map(({ at, state, note }) => ({ at: at.toISOString(), state, note })),
    };
  });
