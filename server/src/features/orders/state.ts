import { randomUUID } from 'node:crypto';

import {
  canMove,
  CHECKOUT_MINUTES,
  orderName,
  productWords,
  type OrderState,
} from '@local-seo/core/orders';
import { eq } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Tx } from '../../platform/database/database';
import { raiseAlerts } from '../alerts/raise';
import { orderHistory, orders, type OrderRow } from './schema';

/** Everything that changes an order or its money takes this lock first. */
export async function lockOrder(tx: Tx, orderId: string): Promise<OrderRow | undefined> {
  // Unlike `update`, this lock lets other transactions add rows that refer to the order.
  const [order] = await tx.select().from(orders).where(eq(orders.id, orderId)).for('no key update');
  return order;
}

export async function addHistory({ clock }: Deps, tx: Tx, { id, state }: OrderRow, note: string) {
  await tx.insert(orderHistory).values({ orderId: id, state, note, at: clock.now() });
}

type Changes = Partial<Omit<OrderRow, 'id' | 'number' | 'state'>>;

export async function updateOrder(tx: Tx, order: OrderRow, changes: Changes) {
  await tx.update(orders).set(changes).where(eq(orders.id, order.id));
  return { ...order, ...changes };
}

/** The only way that a locked order changes state. */
export async function moveOrder(
  deps: Deps,
  tx: Tx,
  order: OrderRow,
  state: OrderState,
  note: string,
  changes: Changes = {},
): Promise<OrderRow> {
  if (!canMove(order.state, state)) {
    throw new Error(`An order cannot go from ${order.state} to ${state}.`);
  }
  const set = { ...changes, state };
  await tx.update(orders).set(set).where(eq(orders.id, order.id));
  const moved = { ...order, ...set };
  await addHistory(deps, tx, moved, note);
  return moved;
}

export const failOrder = (deps: Deps, tx: Tx, pending: OrderRow) =>
  moveOrder(deps, tx, pending, 'failed', `Not paid within ${CHECKOUT_MINUTES} minutes`);

/** Tells those who may see the order. Call it only in the transaction that makes the news. */
export async function alertOrder(deps: Deps, tx: Tx, order: OrderRow, news: string) {
  const { id: orderId, workspaceId, product, scope } = order;
  await raiseAlerts(deps, tx, [
    {
      workspaceId,
      kind: 'order',
      key: `order:${randomUUID()}`,
      title: `${orderName(order)}: ${news}`,
      body: `${productWords[product].name} for ${scope}`,
      target: { type: 'order', orderId },
    },
  ]);
}
