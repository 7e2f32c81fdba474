// What the customer reads.
import type { Selection } from '@local-seo/core/api/common';
import type { CitationSet, Piece, WorkOrder } from '@local-seo/core/api/growth';
import { found } from '@local-seo/core/errors';
import type { GrowthProduct } from '@local-seo/core/growth';
import { isPaidFor } from '@local-seo/core/orders';
import { and, eq, getTableColumns, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import type { Scope } from '../../platform/database/tenancy';
import { locations } from '../locations/schema';
import { selected } from '../locations/selection';
import { byTitle } from '../locations/service';
import { orders } from '../orders/schema';
import { siteLocations } from '../sites/schema';
import { trendsOf } from './ratings';
import { batches, lines } from './schema';
import { shownBacklink, shownContentItem, shownListing } from './shown-line';

/** All also holds the work for deleted locations and for sites that have no location. */
async function inSelection(tx: Tx, selection: Selection) {
  const ids = tx
    .select({ id: locations.id })
    .from(locations)
    .where(await selected(tx, selection));
  const linked = tx
    .select({ id: siteLocations.siteId })
    .from(siteLocations)
    .where(inArray(siteLocations.locationId, ids));
  const isAll = !selection.location && !selection.group;
  const others = isAll ? isNull(batches.locationId) : inArray(batches.siteId, linked);
  return or(inArray(batches.locationId, ids), others);
}

type Counted = Pick<typeof batches.$inferSelect, 'orderId' | 'product' | 'counts'>;

/**
 * Keeps the rows of paid orders, newest first. An order can span locations that a limited member
 * cannot see, so its state is read outside their transaction, and nothing else of it is shown.
 */
async function withOrders<Row extends Counted>({ db }: Deps, rows: Row[]) {
  const { number, state, paidAt, amountCents, refundedCents, refundingCents } = orders;
  const states = await db.system
    .select({ id: orders.id, number, state, paidAt, amountCents, refundedCents, refundingCents })
    .from(orders)
    .where(anyOf(orders.id, [...new Set(rows.map((row) => row.orderId))]));
  const byId = new Map(states.map((order) => [order.id, order]));
  return rows
    .flatMap((row) => {
      const order = byId.get(row.orderId);
      if (!order?.paidAt) return [];
      const shown: WorkOrder = {
        id: order.id,
        number: order.number,
        product: row.product,
        state: order.state,
        isActive: isPaidFor(order),
        paidAt: order.paidAt.toISOString(),
        counts: row.counts,
      };
      return [{ ...row, order: shown }];
    })
    .sort((a, b) => b.order.number - a.order.number);
}

async function readBatches(deps: Deps, scope: Scope, where: (tx: Tx) => Promise<SQL | undefined>) {
  const { id, orderId, product, siteId, name, address, counts } = batches;
  const rows = await deps.db.tenant(scope, async (tx) =>
    tx
      .select({ id, orderId, product, siteId, name, address, counts })
      .from(batches)
      .where(await where(tx)),
  );
  return withOrders(deps, rows);
}

export const selectedBatches = (
  deps: Deps,
  scope: Scope,
  within: Selection,
  only?: GrowthProduct,
) =>
  readBatches(deps, scope, async (tx) =>
    and(await inSelection(tx, within), only && eq(batches.product, only)),
  );

async function findBatch(deps: Deps, scope: Scope, product: GrowthProduct, batchId: string) {
  const isIt = and(eq(batches.id, batchId), eq(batches.product, product));
  return found((await readBatches(deps, scope, async () => isIt))[0], 'order');
}

const { brief: _brief, draft: _draft, ...summaryColumns } = getTableColumns(lines);

/** In the order of the batches. */
async function linesOf<Batch extends { id: string }>(tx: Tx, parts: Batch[]) {
  const isIn = anyOf(
    lines.batchId,
    parts.map(({ id }) => id),
  );
  const rows = await tx.select(summaryColumns).from(lines).where(isIn).orderBy(lines.number);
  const places = new Map(parts.map(({ id }, place) => [id, place]));
  return rows
    .map((line) => ({ line, place: places.get(line.batchId)! }))
    .sort((a, b) => a.place - b.place)
    .map(({ line, place }) => ({ line, batch: parts[place]! }));
}

export async function listWorkOrders(deps: Deps, scope: Scope, selection: Selection) {
  const { rows } = await deps.db.tenant(scope, async (tx) =>
    tx.execute<Counted>(sql`
      select order_id as "orderId", product, jsonb_object_agg(state, count) as counts
      from (
        select order_id, product, key as state, sum(value::int) as count
        from growth_batches, jsonb_each_text(counts)
        where ${await inSelection(tx, selection)}
        group by order_id, product, key
      ) as sums
      group by order_id, product`),
  );
  return (await withOrders(deps, rows)).map(({ order }) => order);
}

export async function listCitationSets(deps: Deps, scope: Scope, selection: Selection) {
  const parts = await selectedBatches(deps, scope, selection, 'citations');
  return parts
    .sort((a, b) => byTitle({ title: a.name }, { title: b.name }))
    .map(({ id, orderId, name, address, counts }): CitationSet => ({
      id,
      orderId,
      name,
      address,
      counts,
    }));
}

export async function getCitationSet(deps: Deps, scope: Scope, setId: string) {
  const batch = await findBatch(deps, scope, 'citations', setId);
  return deps.db.tenant(scope, async (tx) => {
    const [whole] = await tx
      .select({ details: batches.details })
      .from(batches)
      .where(eq(batches.id, setId));
    const listings = (await linesOf(tx, [batch])).map(({ line }) => shownListing(line));
    return { order: batch.order, details: found(whole?.details, 'order'), listings };
  });
}

export async function listLinks(deps: Deps, scope: Scope, selection: Selection) {
  const parts = await selectedBatches(deps, scope, selection, 'authority');
  return deps.db.tenant(scope, async (tx) => ({
    links: (await linesOf(tx, parts)).map(({ line }) => shownBacklink(line)),
    trends: await trendsOf(
      tx,
      new Map(parts.flatMap(({ siteId, name }) => (siteId ? [[siteId, name]] : []))),
    ),
  }));
}

export async function listContent(deps: Deps, scope: Scope, selection: Selection) {
  const parts = await selectedBatches(deps, scope, selection, 'content');
  const rows = await deps.db.tenant(scope, (tx) => linesOf(tx, parts));
  return rows.map(({ line, batch }) => shownContentItem(line, batch.name));
}

/** In a tenant transaction, this is the check that the caller may see the line. */
export const findLine = async (tx: Tx, lineId: string) =>
  found((await tx.select().from(lines).where(eq(lines.id, lineId)))[0], 'item');

export async function getPiece(deps: Deps, scope: Scope, lineId: string): Promise<Piece> {
  const line = await deps.db.tenant(scope, (tx) => findLine(tx, lineId));
  const { name, order } = await findBatch(deps, scope, 'content', line.batchId);
  const { brief, draft, revision } = line;
  return {
    ...shownContentItem(line, name),
    isActive: order.isActive,
    brief: brief!,
    draft,
    revision,
  };
}
