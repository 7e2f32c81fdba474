import { AppError, found } from '@local-seo/core/errors';
import {
  CHECKOUT_MINUTES,
  orderName,
  productWords,
  type BuyPlatform,
} from '@local-seo/core/orders';
import { and, eq, isNull } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { later, MINUTE } from '../../platform/clock';
import type { Tx } from '../../platform/database/database';
import { cmsConnections } from '../fixes/schema';
import { findSite } from '../sites/lookup';
import { priceOnSale, squareOf } from './catalogue';
import { reconcileCheckout } from './reconcile';
import { checkouts, type Checkout, type OrderRow } from './schema';
import { refuseIfCovered } from './selling';
import { getOrder, isPayable, latestCheckout } from './service';
import { lockOrder, moveOrder, updateOrder } from './state';

export const RETURN_PATH = '/square/return';

/** Where the buyer goes from Square's page. Arriving there proves nothing. */
export const checkoutAddress = ({ publicUrl }: Deps, platform: string, orderId: string) =>
  `${platform === 'web' ? `${publicUrl}/` : 'localseo://'}checkout/${orderId}`;

async function checkStillSold(deps: Deps, tx: Tx, order: OrderRow, platform: BuyPlatform) {
  if (order.paymentRef) throw new AppError('conflict', 'This order is already paid.');
  if (!isPayable(deps, order)) {
    throw new AppError('conflict', 'This order is too old to pay. Please make a new one.');
  }
  const { unitCents, currency } = await priceOnSale(deps, tx, order.product, platform);
  if (unitCents !== order.unitCents || currency !== order.currency) {
    throw new AppError('conflict', 'The price has changed. Please make a new order.');
  }
  if (order.siteId) await findSite(tx, order.siteId);
  await refuseIfCovered(deps, tx, order);
  if (order.product !== 'autoFix') return;
  const works = and(eq(cmsConnections.siteId, order.siteId!), eq(cmsConnections.status, 'ready'));
  if ((await tx.$count(cmsConnections, works)) === 0) {
    throw new AppError('conflict', 'This site’s CMS is no longer connected. Connect it, then pay.');
  }
}

/** The order's open checkout, or a new one. The order's lock makes a double tap share one. */
async function openCheckout(deps: Deps, tx: Tx, orderId: string, platform: BuyPlatform) {
  const order = found(await lockOrder(tx, orderId), 'order');
  await checkStillSold(deps, tx, order, platform);
  const now = deps.clock.now();
  const latest = await latestCheckout(tx, orderId);
  if (latest?.attempt === 'processing') {
    throw new AppError('conflict', 'Square is still processing your payment. Please wait.');
  }
  if (latest && latest.expiresAt > now) return { order, checkout: latest };

  const expiresAt = later(now, CHECKOUT_MINUTES * MINUTE);
  if (order.state === 'pending') await updateOrder(tx, order, { expiresAt });
  else await moveOrder(deps, tx, order, 'pending', 'Checkout opened again', { expiresAt });
  const { amountCents, currency } = order;
  const [checkout] = await tx
    .insert(checkouts)
    .values({
      orderId,
      amountCents,
      currency,
      platform,
      attempt: 'open',
      createdAt: now,
      expiresAt,
      dueAt: later(now, MINUTE),
    })
    .returning();
  return { order, checkout: checkout! };
}

async function createLink(deps: Deps, order: OrderRow, checkout: Checkout) {
  const { name, unit } = productWords[order.product];
  const link = await squareOf(deps).createLink({
    key: checkout.id,
    name: `${name}, per ${unit} (${orderName(order)})`,
    quantity: order.quantity,
    unitCents: order.unitCents,
    currency: order.currency,
    returnUrl: `${deps.publicUrl}${RETURN_PATH}/${checkout.platform}/${order.id}`,
  });
  // Nobody learns of a link that is not on record, so none can be paid unnoticed.
  const [stored] = await deps.db.system
    .update(checkouts)
    .set(link)
    .where(and(eq(checkouts.id, checkout.id), isNull(checkouts.closedAt)))
    .returning();
  if (!stored) throw new AppError('conflict');
  return link.url;
}

async function askSquare(
  deps: Deps,
  actor: Actor,
  orderId: string,
  when: (checkout: Checkout) => boolean,
) {
  const latest = await deps.db.tenant(actor, (tx) => latestCheckout(tx, orderId));
  if (latest && when(latest)) await reconcileCheckout(deps, { checkoutId: latest.id });
}

export async function payOrder(deps: Deps, actor: Actor, orderId: string, platform: BuyPlatform) {
  // A second link is never made before asking whether the first was paid.
  await askSquare(deps, actor, orderId, ({ expiresAt }) => expiresAt <= deps.clock.now());
  const { order, checkout } = await deps.db.tenant(actor, (tx) =>
    openCheckout(deps, tx, orderId, platform),
  );
  return { url: checkout.url ?? (await createLink(deps, order, checkout)) };
}

export async function checkOrder(deps: Deps, actor: Actor, orderId: string) {
  await askSquare(deps, actor, orderId, ({ dueAt }) => dueAt !== null);
  return getOrder(deps, actor, orderId);
}
