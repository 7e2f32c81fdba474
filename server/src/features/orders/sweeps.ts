import { AUTO_FIX_DAYS } from '@local-seo/core/orders';
import { and, eq, inArray, lte, notExists, sql, type SQL } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { DAY, later, MINUTE } from '../../platform/clock';
import type { Tx } from '../../platform/database/database';
import { reconcileJob } from './events';
import { checkoutsBehind } from './refund-sync';
import { reconcileSoon, refundOrder } from './refunds';
import { checkouts, orders, type OrderRow } from './schema';
import { failOrder, lockOrder } from './state';

/** Far longer than any outage of ours, so that no record of the last look is needed. */
const REFUND_LOOKBACK = 14 * DAY;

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
  // One that is locked is being worked on, and is the next sweep's if it is still due.
  const isDue = db.system
    .select({ id: checkouts.id })
    .from(checkouts)
    .where(lte(checkouts.dueAt, now))
    .for('no key update', { skipLocked: true });
  const due = await db.system
    .update(checkouts)
    // Stands only if the job fails, as it does while Square is down.
    .set({ dueAt: later(now, 5 * MINUTE) })
    .where(inArray(checkouts.id, isDue))
    .returning({ checkoutId: checkouts.id });
  for (const job of due) await queue.enqueue(db.system, reconcileJob, job);

  // Pay was never tapped, so there is nothing to ask Square and nobody to alert.
  const isAbandoned = and(
    eq(orders.state, 'pending'),
    lte(orders.expiresAt, now),
    notExists(db.system.select().from(checkouts).where(eq(checkouts.orderId, orders.id))),
  );
  await forEachOrder(deps, isAbandoned, (tx, order) => failOrder(deps, tx, order));
}

/** Finds refunds made in Square's dashboard, however old the payment, whose webhook was lost. */
export async function sweepRefunds(deps: Deps) {
  const { square, db, clock } = deps;
  for await (const page of square?.refundsSince(later(clock.now(), -REFUND_LOOKBACK)) ?? []) {
    for (const checkoutId of await checkoutsBehind(db.system, page)) {
      await db.system.transaction((tx) => reconcileSoon(deps, tx, checkoutId));
    }
  }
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
