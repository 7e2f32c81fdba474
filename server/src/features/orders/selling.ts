// What a product's feature calls to sell. All of it runs in the caller's transaction.
import { AppError } from '@local-seo/core/errors';
import { formatMoney } from '@local-seo/core/money';
import {
  CHECKOUT_MINUTES,
  isPaidFor,
  type BuyPlatform,
  type OrderLine,
  type Product,
} from '@local-seo/core/orders';
import { and, eq, gt } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { later, MINUTE } from '../../platform/clock';
import type { Tx } from '../../platform/database/database';
import { priceOnSale } from './catalogue';
import { orders } from './schema';
import { addHistory, alertOrder, lockOrder, moveOrder, updateOrder } from './state';

const MAX_ORDER_CENTS = 1_000_000_000;

interface NewOrder {
  product: Product;
  platform: BuyPlatform;
  /** In words: "example.com", "Main Street Dental" or "12 locations". */
  scope: string;
  /** Give a site or locations: they decide which limited members see the order. */
  siteId?: string;
  locationIds?: string[];
  lines: OrderLine[];
}

/** The auto-fix order that pays for fixes on the site now, if any. */
export async function coveringOrder({ clock }: Deps, tx: Tx, siteId: string) {
  const covers = and(eq(orders.siteId, siteId), gt(orders.coversUntil, clock.now()));
  return (await tx.select().from(orders).where(covers)).find(isPaidFor);
}

export async function refuseIfCovered(
  deps: Deps,
  tx: Tx,
  { product, siteId }: { product: Product; siteId?: string | null },
) {
  if (product !== 'autoFix' || !siteId || !(await coveringOrder(deps, tx, siteId))) return;
  throw new AppError('conflict', 'Auto-fix already covers this site.');
}

/** Makes a pending order at the catalogue's price. The caller has checked the scope. */
export async function createOrder(deps: Deps, tx: Tx, actor: Actor, input: NewOrder) {
  const { product, platform, scope, siteId, locationIds = [], lines } = input;
  const { unitCents, currency } = await priceOnSale(deps, tx, product, platform);
  await refuseIfCovered(deps, tx, input);
  const quantity = lines.reduce((sum, line) => sum + line.quantity, 0);
  const amountCents = quantity * unitCents;
  if (quantity < 1) throw new AppError('invalid_input', 'There is nothing to order.');
  if (amountCents > MAX_ORDER_CENTS) {
    const most = formatMoney(MAX_ORDER_CENTS, currency);
    throw new AppError('too_large', `One order can be for at most ${most}.`);
  }
  const now = deps.clock.now();
  const [order] = await tx
    .insert(orders)
    .values({
      product,
      scope,
      siteId,
      locationIds,
      lines,
      quantity,
      unitCents,
      amountCents,
      currency,
      workspaceId: actor.workspaceId,
      createdBy: actor.userId,
      state: 'pending',
      createdAt: now,
      expiresAt: later(now, CHECKOUT_MINUTES * MINUTE),
    })
    .returning();
  await addHistory(deps, tx, order!, 'Order created');
  return order!;
}

/** Locks the order and returns it, if work may be done for it. */
export async function lockPaidOrder(tx: Tx, orderId: string) {
  const order = await lockOrder(tx, orderId);
  return order && isPaidFor(order) ? order : undefined;
}

interface Progress {
  /** Units delivered so far. Deleting the account refunds the rest. */
  delivered: number;
  isComplete: boolean;
}

/** Moves a paid order to in progress or complete, or back. Repeating it changes nothing. */
export async function reportProgress(deps: Deps, tx: Tx, orderId: string, progress: Progress) {
  const paid = await lockPaidOrder(tx, orderId);
  if (!paid) return;
  const order = await updateOrder(tx, paid, { delivered: progress.delivered });
  const state = progress.isComplete ? 'complete' : 'inProgress';
  if (state === order.state) return;
  const started = order.state === 'complete' ? 'Work resumed' : 'Work started';
  await moveOrder(deps, tx, order, state, progress.isComplete ? 'Work completed' : started);
  if (progress.isComplete) await alertOrder(deps, tx, order, 'complete');
}
