import { isPaidFor, undeliveredCents } from '@local-seo/core/orders';
import { eq } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Tx } from '../../platform/database/database';
import { expireCheckouts } from './payments';
import { oweRefund } from './refunds';
import { orders } from './schema';

/**
 * Cancels a workspace's open checkouts, owes back its undelivered work and deletes its orders.
 * Jobs then tell Square, for as long as that takes, and refund any payment that arrives later.
 */
export async function closeOrders(deps: Deps, tx: Tx, workspaceId: string) {
  const isTheirs = eq(orders.workspaceId, workspaceId);
  for (const order of await tx.select().from(orders).where(isTheirs).for('update')) {
    await expireCheckouts(deps, tx, order.id);
    const owed = isPaidFor(order) ? undeliveredCents(order) : 0;
    if (owed > 0) await oweRefund(deps, tx, order.paymentRef!, owed);
  }
  await tx.delete(orders).where(isTheirs);
}
