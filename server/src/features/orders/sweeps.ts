import { AUTO_FIX_DAYS } from '@local-seo/core/orders';
import { and, eq, lte, notExists, sql, type SQL } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { later, MINUTE } from '../../platform/clock';
import type { Tx } from '../../platform/database/database';
import { reconcileJob } from './events';
import { refundOrder } from './refunds';
import { checkouts, orders, type OrderRow } from './schema';
import { failOrder, lockOrder } from './state';

/** Runs `work` on each order that still meets the condition once it is locked. */
async function forEachOrder(
  { db }: Deps,
  where: SQL | undefined,
  work: (tx: Tx, order: OrderRow) => Promise<unknown>,
) {
  for (const { id } of await db.system.select({ id: orders.id }).from(orders).where(where)) {
    await db.system.transaction(async (tx) => {
      const order = await lockOrder(tx, id);
      if (order && (await tx.$count(orders, and(eq(orders.id, id), where)))) await work(tx, order);
    });
  }
}

export async function sweepCheckouts(deps: Deps) {
  const { db, queue } = deps;
  const now = deps.clock.now();
  for (const { id } of await db.system.select().from(checkouts).where(lte(checkouts.dueAt, now))) {
    await db.system.transaction(async (tx) => {
      // Stands only if the job fails, as it does while Square is down.
      const dueAt = later(now, 5 * MINUTE);
      await tx.update(checkouts).set({ dueAt }).where(eq(checkouts.id, id));
      await queue.enqueue(tx, reconcileJob, { checkoutId: id });
    });
  }

  // Pay was never tapped, so there is nothing to ask Square and nobody to alert.
  const isAbandoned = and(
    eq(orders.state, 'pending'),
    lte(orders.expiresAt, now),
    notExists(db.system.select().from(checkouts).where(eq(checkouts.orderId, orders.id))),
  );
  await forEachOrder(deps, isAbandoned, (tx, order) => failOrder(deps, tx, order));
}

export function refundUnusedCover(deps: Deps) {
  const isUnused = and(
    lte(orders.coversUntil, deps.clock.now()),
    eq(orders.delivered, 0),
    sql`${orders.refundedCents} + ${orders.refundingCents} < ${orders.amountCents}`,
  );
  const reason = `No fix was verified in ${AUTO_FIX_DAYS} days.`;
  return forEachOrder(deps, isUnused, (tx, { id }) => refundOrder(deps, tx, id, { reason }));
}
