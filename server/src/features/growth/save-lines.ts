import { progressOf, sumCounts } from '@local-seo/core/growth';
import { eq, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Deps } from '../../deps';
import type { Tx } from '../../platform/database/database';
import type { OrderRow } from '../orders/schema';
import { reportProgress } from '../orders/selling';
import { proveJob } from './events';
import { announce } from './news';
import { batches, type Line } from './schema';

export interface LineChange {
  before: Line;
  after: Line;
}

export const changedKeys = ({ before, after }: LineChange) =>
  (Object.keys(after) as (keyof Line)[]).filter((key) => after[key] !== before[key]);

/** A fetched page can hold a null character or half an emoji, which the database refuses. */
const storable = (_: string, value: unknown) =>
  typeof value === 'string' ? value.replace(/[\0\p{Cs}]/gu, '') : value;

/** One statement for any number of lines, which writes only the columns that changed. */
async function write(tx: Tx, changes: LineChange[]) {
  const keys = [...new Set(changes.flatMap(changedKeys))];
  if (keys.length === 0) return;
  const columns = keys.map((key) => [key, toSnakeCase(key)] as const);
  const records = changes.map(({ after }) => ({
    id: after.id,
    ...Object.fromEntries(columns.map(([key, column]) => [column, after[key]])),
  }));
  const assignments = columns.map(([, column]) => `"${column}" = changed."${column}"`).join();
  await tx.execute(sql`update growth_lines set ${sql.raw(assignments)}
    from jsonb_populate_recordset(null::growth_lines, ${JSON.stringify(records, storable)}::jsonb) as changed
    where growth_lines.id = changed.id`);
}

const recount = (tx: Tx, batchIds: string[]) =>
  tx.execute(sql`update growth_batches set counts = (
      select jsonb_object_agg(state, count) from (
        select state, count(*) from growth_lines where batch_id = growth_batches.id group by state
      ) as counted)
    where id = any(${sql.param(batchIds)})`);

/**
 * The only way that lines change: it keeps the counts, the order's state, the checks and the
 * customer's alerts in step. Needs a system transaction that holds the order's lock.
 */
export async function saveLines(deps: Deps, tx: Tx, order: OrderRow, changes: LineChange[]) {
  if (changes.length === 0) return;
  await write(tx, changes);
  const moved = changes.filter(({ before, after }) => before.state !== after.state);
  if (moved.length > 0) await recount(tx, [...new Set(moved.map(({ after }) => after.batchId))]);

  const now = deps.clock.now();
  if (changes.some(({ after }) => after.dueAt && after.dueAt <= now)) {
    await deps.queue.enqueue(tx, proveJob, { orderId: order.id });
  }
  await announce(deps, tx, order, changes);
  const parts = await tx
    .select({ counts: batches.counts })
    .from(batches)
    .where(eq(batches.orderId, order.id));
  const { delivered, resolved, total } = progressOf(sumCounts(parts.map(({ counts }) => counts)));
  await reportProgress(deps, tx, order.id, { delivered, isComplete: resolved === total });
}
