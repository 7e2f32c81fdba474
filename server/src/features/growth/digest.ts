// Reads for other features: reports, and what needs the customer's attention.
import type { Selection } from '@local-seo/core/api/common';
import type { DayRange } from '@local-seo/core/days';
import { deliveredStates, progressOf } from '@local-seo/core/growth';
import { and, between, inArray } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { anyOf } from '../../platform/database/columns';
import type { Scope } from '../../platform/database/tenancy';
import { lines } from './schema';
import { listWorkOrders, selectedBatches } from './service';

/** The listings, links and pieces that went live in a period and still are, oldest first. */
export async function deliveredWork(
  deps: Deps,
  scope: Scope,
  selection: Selection,
  days: DayRange,
) {
  const parts = (await selectedBatches(deps, scope, selection)).filter(
    ({ order }) => order.isActive,
  );
  const byId = new Map(parts.map((batch) => [batch.id, batch]));
  const rows = await deps.db.tenant(scope, (tx) =>
    tx
      .select({
        batchId: lines.batchId,
        title: lines.title,
        url: lines.url,
        day: lines.deliveredOn,
      })
      .from(lines)
      .where(
        and(
          anyOf(lines.batchId, [...byId.keys()]),
          inArray(lines.state, deliveredStates),
          between(lines.deliveredOn, days.from, days.to),
        ),
      )
      .orderBy(lines.deliveredOn, lines.number),
  );
  return rows.map(({ batchId, day, ...line }) => {
    const { product, name } = byId.get(batchId)!;
    return { ...line, product, subject: name, day: day! };
  });
}

/** Orders with listings that need the customer, or drafts for them to review. */
export async function ordersWaitingOnCustomer(deps: Deps, scope: Scope, selection: Selection) {
  return (await listWorkOrders(deps, scope, selection))
    .map((order) => ({ ...order, waiting: progressOf(order.counts).waiting }))
    .filter(({ isActive, waiting }) => isActive && waiting > 0);
}
