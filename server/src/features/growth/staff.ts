// What the back office calls. All of it runs in the caller's system transaction.
import { dayOf } from '@local-seo/core/days';
import { AppError, found } from '@local-seo/core/errors';
import { progressOf, sumCounts, type LineState } from '@local-seo/core/growth';
import { isPaidFor } from '@local-seo/core/orders';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { orders } from '../orders/schema';
import { lockOrder } from '../orders/state';
import { columnsOf, editableValue, lineLabel, type EditableKey } from './columns';
import { editLine, type EditContext, type Edits } from './edit-line';
import { changedKeys, saveLines, type LineChange } from './save-lines';
import { batches, lines, type Line } from './schema';

/** An order with its columns, its counts, and the details that the buyer confirmed. */
export async function readWork(tx: Tx, orderId: string) {
  const order = found((await tx.select().from(orders).where(eq(orders.id, orderId)))[0], 'order');
  const { product } = order;
  if (product === 'autoFix') throw new AppError('invalid_input', 'Auto-fix has no lines.');
  const { id, name, details, counts } = batches;
  const parts = await tx
    .select({ id, name, details, counts })
    .from(batches)
    .where(eq(batches.orderId, orderId))
    .orderBy(batches.firstNumber);
  const sum = sumCounts(parts.map((part) => part.counts));
  return {
    order,
    product,
    columns: columnsOf[product],
    batches: parts,
    counts: sum,
    ...progressOf(sum),
  };
}
export type Work = Awaited<ReturnType<typeof readWork>>;

export async function lockWork(tx: Tx, orderId: string) {
  if (!isPaidFor(found(await lockOrder(tx, orderId), 'order'))) {
    throw new AppError('conflict', 'This order is unpaid or refunded, so its lines cannot change.');
  }
  return readWork(tx, orderId);
}

export const selectLines = (tx: Tx, orderId: string, where?: SQL) =>
  tx
    .select()
    .from(lines)
    .where(and(eq(lines.orderId, orderId), where))
    .orderBy(lines.number);

/** Gives a line's text for each of `columns`. */
export function cellReader({ order, batches: parts }: Work, columns: Work['columns']) {
  const subjects = new Map(parts.map((part) => [part.id, { ...part, orderNumber: order.number }]));
  return (line: Line) => columns.map(({ value }) => value(line, subjects.get(line.batchId)!));
}

export interface LineFilter {
  lineId?: string;
  state?: LineState;
  batchId?: string;
  /** Part of a directory's name, a title or a URL. */
  search?: string;
  offset?: number;
  limit?: number;
}

/** A page of lines, each with its text by column key, and how many pass the filter. */
export async function listLines(tx: Tx, work: Work, filter: LineFilter = {}) {
  const { lineId, state, batchId, search, offset = 0, limit = 200 } = filter;
  const text = sql`lower(concat_ws(' ', ${lines.title}, ${lines.url}, ${lines.targetUrl}))`;
  const where = and(
    lineId ? eq(lines.id, lineId) : undefined,
    state && eq(lines.state, state),
    batchId ? eq(lines.batchId, batchId) : undefined,
    search ? sql`strpos(${text}, lower(${search})) > 0` : undefined,
  );
  const rows = await selectLines(tx, work.order.id, where).offset(offset).limit(limit);
  const read = cellReader(work, work.columns);
  return {
    matching: where
      ? await tx.$count(lines, and(eq(lines.orderId, work.order.id), where))
      : work.total,
    lines: rows.map((line) => ({
      id: line.id,
      batchId: line.batchId,
      state: line.state,
      result: line.result,
      cells: Object.fromEntries(read(line).map((cell, at) => [work.columns[at]!.key, cell])),
    })),
  };
}

interface Request {
  line: Line;
  edits: Edits;
}

/** One page cannot be the proof of two things that were paid for. */
async function sharedUrls(tx: Tx, { order }: Work, changes: LineChange[]) {
  const moved = changes.filter(({ before, after }) => after.url && after.url !== before.url);
  const leaving = new Set(
    changes.flatMap((c) => (c.after.url === c.before.url ? [] : [c.after.id])),
  );
  const { id, number, batchId, url, targetUrl } = lines;
  const holders = await tx
    .select({ id, number, batchId, url, targetUrl })
    .from(lines)
    .where(
      and(
        anyOf(batchId, [...new Set(moved.map(({ after }) => after.batchId))]),
        anyOf(
          url,
          moved.map(({ after }) => after.url!),
        ),
      ),
    );
  // Locations of one brand can share a page, such as its Facebook page.
  const keyOf = (line: (typeof holders)[number]) => `${line.batchId} ${line.targetUrl} ${line.url}`;
  const taken = new Map(holders.filter((l) => !leaving.has(l.id)).map((l) => [keyOf(l), l.number]));
  return moved.flatMap(({ after }) => {
    const other = taken.get(keyOf(after));
    if (other === undefined) taken.set(keyOf(after), after.number);
    const message = `${lineLabel(order.number, { number: other ?? 0 })} has the same URL.`;
    return other === undefined ? [] : [{ line: after, key: 'url', message }];
  });
}

/** Works out what edits would change, and which of them are refused, without writing. */
export async function planEdits(
  { clock }: Deps,
  tx: Tx,
  work: Work,
  requests: Request[],
  order?: EditContext['order'],
) {
  const context = { product: work.product, now: clock.now(), today: dayOf(clock.now()), order };
  const changes: LineChange[] = [];
  const errors: { line: Line; key: string; message: string }[] = [];
  for (const { line, edits } of requests) {
    const result = editLine(line, edits, context);
    for (const [key, message] of Object.entries(result.errors ?? {}))
      errors.push({ line, key, message });
    const change = { before: line, after: result.line ?? line };
    if (changedKeys(change).length > 0) changes.push(change);
  }
  return { changes, errors: errors.concat(await sharedUrls(tx, work, changes)) };
}

/** Each changed cell in words, for a preview and for the audit trail. */
export const describeChange = ({ order, columns }: Work, change: LineChange) =>
  columns.flatMap(({ key, label, editable }) => {
    if (!editable) return [];
    const before = editableValue(change.before, key as EditableKey);
    const after = editableValue(change.after, key as EditableKey);
    const line = { label: lineLabel(order.number, change.after), title: change.after.title };
    return before === after ? [] : [{ ...line, field: label, before, after }];
  });

async function linesById(tx: Tx, orderId: string, lineIds: string[], where?: SQL) {
  if (lineIds.length === 0) throw new AppError('invalid_input', 'Select at least one line.');
  return selectLines(tx, orderId, and(anyOf(lines.id, lineIds), where));
}

/**
 * Sets columns of one line or many, all or nothing, from text as typed. A key that is left out
 * stays; `''` empties it. Returns what changed.
 */
export async function updateLines(
  deps: Deps,
  tx: Tx,
  orderId: string,
  lineIds: string[],
  edits: Edits,
) {
  const work = await lockWork(tx, orderId);
  const rows = await linesById(tx, orderId, lineIds);
  found(rows[new Set(lineIds).size - 1], 'line');
  const { changes, errors } = await planEdits(
    deps,
    tx,
    work,
    rows.map((line) => ({ line, edits })),
  );
  const [first] = errors;
  if (first) {
    const fields = Object.fromEntries(
      errors.toReversed().map(({ key, message }) => [key, message]),
    );
    throw new AppError(
      'invalid_input',
      `${lineLabel(work.order.number, first.line)}: ${first.message}`,
      fields,
    );
  }
  await saveLines(deps, tx, work.order, changes);
  return changes.flatMap((change) => describeChange(work, change));
}

/** Fetches delivered lines again now. Returns how many of them had something to fetch. */
export async function recheckLines(deps: Deps, tx: Tx, orderId: string, lineIds: string[]) {
  const { order } = await lockWork(tx, orderId);
  const rows = await linesById(tx, orderId, lineIds, isNotNull(lines.dueAt));
  const dueAt = deps.clock.now();
  await saveLines(
    deps,
    tx,
    order,
    rows.map((before) => ({ before, after: { ...before, dueAt } })),
  );
  return rows.length;
}
