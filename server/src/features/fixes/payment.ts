import type { BuyPlatform } from '@local-seo/core/orders';
import { and, eq, gt, isNull, notExists, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { later, MINUTE } from '../../platform/clock';
import type { Tx } from '../../platform/database/database';
import { priceOnSale } from '../orders/catalogue';
import type { OrderEvent } from '../orders/events';
import { refundOrder } from '../orders/refunds';
import { orders } from '../orders/schema';
import { coveringOrder, createOrder, lockPaidOrder, reportProgress } from '../orders/selling';
import { isOpen } from '../sites/issue-state';
import { issues, sites } from '../sites/schema';
import { lockSite } from '../sites/tally';
import type { SiteScope } from './events';
import { fixes } from './schema';
import { launchFixes } from './states';

const TIME_TO_PAY = 10 * MINUTE;
const SITE_REMOVED = { reason: 'The site was removed before any fix was made' };

/** A pending order for the site. Changing one's choice, or a double tap, does not make another. */
export async function orderAutoFix(
  deps: Deps,
  tx: Tx,
  actor: Actor,
  site: { id: string; label: string },
  platform: BuyPlatform,
) {
  const { unitCents } = await priceOnSale(deps, tx, 'autoFix', platform);
  const isReusable = and(
    eq(orders.siteId, site.id),
    eq(orders.product, 'autoFix'),
    eq(orders.state, 'pending'),
    eq(orders.unitCents, unitCents),
    gt(orders.expiresAt, later(deps.clock.now(), TIME_TO_PAY)),
  );
  const [pending] = await tx.select({ id: orders.id }).from(orders).where(isReusable);
  if (pending) return pending.id;
  const lines = [{ description: `30 days of auto-fix for ${site.label}`, quantity: 1 }];
  const input = { platform, scope: site.label, siteId: site.id, lines };
  return (await createOrder(deps, tx, actor, { product: 'autoFix', ...input })).id;
}

/** Starts the fixes that waited for payment, except those that are no longer needed. */
export async function fulfil(deps: Deps, { workspaceId, orderId, product }: OrderEvent) {
  if (product !== 'autoFix') return;
  await deps.db.tenant({ workspaceId }, async (tx) => {
    const order = await lockPaidOrder(tx, orderId);
    if (!order) return;
    const { siteId } = order;
    if (!siteId || (await tx.$count(sites, eq(sites.id, siteId))) === 0) {
      return refundOrder(deps, tx, orderId, SITE_REMOVED);
    }
    await lockSite(tx, siteId);
    const isWaiting = and(eq(fixes.siteId, siteId), eq(fixes.state, 'awaitingPayment'));
    const itsOpenIssues = tx
      .select({ id: issues.id })
      .from(issues)
      .where(and(sql`${issues.id} = any(${fixes.issueIds})`, isOpen));
    await tx.delete(fixes).where(and(isWaiting, isNull(fixes.startedIn), notExists(itsOpenIssues)));
    await launchFixes(deps, tx, siteId, isWaiting, { state: 'applying' });
    if (order.delivered === 0) {
      await reportProgress(deps, tx, orderId, { delivered: 0, isComplete: false });
    }
  });
}

export const refundUnused = (deps: Deps, scope: SiteScope) =>
  deps.db.tenant(scope, async (tx) => {
    const order = await coveringOrder(deps, tx, scope.siteId);
    if (order?.delivered === 0) await refundOrder(deps, tx, order.id, SITE_REMOVED);
  });
