import { addDays, dayOf, lengthOf, type DayRange } from '@local-seo/core/days';
import { firstRowWithViews, sumRange, type MetricDays } from '@local-seo/core/metric-days';
import { storedMetrics } from '@local-seo/core/metrics';
import { selectionSettledDay, settledDay } from '@local-seo/core/periods';
import { eq, lt, sql, type SQL } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Tx } from '../../platform/database/database';
import { purgeCutoff } from '../connections/retention';
import { locations } from '../locations/schema';
import { metricHistories as histories } from './schema';

export async function saveHistory(
  tx: Tx,
  location: { workspaceId: string; locationId: string },
  days: MetricDays,
  fetchedAt: Date,
) {
  const counts = days.counts.every((count) => count <= 0xff_ff)
    ? Uint16Array.from(days.counts)
    : days.counts;
  const firstRow = firstRowWithViews(days);
  const set = {
    firstDay: days.from,
    settledDay: settledDay(
      dayOf(fetchedAt),
      (day) => sumRange(days, { from: day, to: day })?.views ?? 0,
    ),
    firstViewDay: firstRow === null ? null : addDays(days.from, firstRow),
    bytesPerCount: counts.BYTES_PER_ELEMENT,
    fetchedAt,
    counts: Buffer.from(counts.buffer, counts.byteOffset, counts.byteLength),
  };
  await tx
    .insert(histories)
    .values({ ...location, ...set })
    .onConflictDoUpdate({ target: histories.locationId, set });
}

/** The database cuts out a range's bytes; the part of it that lies outside the history is left off. */
function slice(range: DayRange) {
  const dayBytes = sql`(${histories.bytesPerCount} * ${sql.raw(String(storedMetrics.length))})`;
  const start = sql`(${range.from}::date - ${histories.firstDay}) * ${dayBytes} + 1`;
  return sql<Buffer>`substring(${histories.counts} from ${start} for ${lengthOf(range)}::int * ${dayBytes})`;
}

function unpack(bytes: Buffer, bytesPerCount: number) {
  const Counts = bytesPerCount === 2 ? Uint16Array : Uint32Array;
  return new Counts(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.length / bytesPerCount);
}

interface HistoryRow {
  id: string;
  title: string;
  /** Null, like all that follow, until the first sync. */
  first_day: string | null;
  settled_day: string;
  first_view_day: string | null;
  bytes_per_count: number;
}

/**
 * The one way to read metrics: each location that matches `where`, with its days in each named
 * range. `history` is null until the location's first sync.
 */
export async function loadHistories<Name extends string>(
  tx: Tx,
  where: SQL,
  ranges: Record<Name, DayRange>,
) {
  const named = Object.entries<DayRange>(ranges);
  const slices = named.map(([name, range]) => sql`${slice(range)} as ${sql.identifier(name)}`);
  // Plain SQL, since mapping the rows through the query builder costs as much as fetching them.
  const { rows } = await tx.execute(sql`
    select ${locations.id}, ${locations.title}, ${histories.firstDay}, ${histories.settledDay},
      ${histories.firstViewDay}, ${histories.bytesPerCount}, ${sql.join(slices, sql`, `)}
    from ${locations} left join ${histories} on ${histories.locationId} = ${locations.id}
    where ${where}`);

  return (rows as (HistoryRow & Record<string, Buffer>)[]).map((row) => {
    const { id, title, first_day: firstDay } = row;
    if (!firstDay) return { id, title, history: null };
    const days = {} as Record<Name, MetricDays>;
    for (const [name, { from }] of named) {
      const counts = unpack(row[name]!, row.bytes_per_count);
      days[name as Name] = { from: from > firstDay ? from : firstDay, counts };
    }
    const history = { settledDay: row.settled_day, firstViewDay: row.first_view_day, ...days };
    return { id, title, history };
  });
}

/** The settled day of the locations that match `where`, and when Google last answered for any. */
export async function loadFreshness(tx: Tx, where: SQL, now: Date) {
  const [row] = await tx
    .select({
      settledDays: sql<string[] | null>`json_agg(${histories.settledDay})`,
      fetchedAt: sql<Date | null>`max(${histories.fetchedAt})`.mapWith(histories.fetchedAt),
    })
    .from(histories)
    .innerJoin(locations, eq(locations.id, histories.locationId))
    .where(where);
  return {
    settledDay: selectionSettledDay(dayOf(now), row!.settledDays ?? []),
    fetchedAt: row!.fetchedAt as Date | null,
  };
}

export const purgeStaleHistories = ({ db, clock }: Deps) =>
  db.system.delete(histories).where(lt(histories.fetchedAt, purgeCutoff(clock.now())));
