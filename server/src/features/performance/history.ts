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
  const rows = await tx
    .select({
      id: locations.id,
      title: locations.title,
      firstDay: histories.firstDay,
      settledDay: histories.settledDay,
      firstViewDay: histories.firstViewDay,
      bytesPerCount: histories.bytesPerCount,
      slices: Object.fromEntries(named.map(([name, range]) => [name, slice(range)])),
    })
    .from(locations)
    .leftJoin(histories, eq(histories.locationId, locations.id))
    .where(where);

  return rows.map(({ id, title, firstDay, settledDay, firstViewDay, bytesPerCount, slices }) => {
    if (!firstDay || !settledDay) return { id, title, history: null };
    const days = {} as Record<Name, MetricDays>;
    for (const [name, { from }] of named) {
      const counts = unpack(slices[name]!, bytesPerCount!);
      days[name as Name] = { from: from > firstDay ? from : firstDay, counts };
    }
    return { id, title, history: { settledDay, firstViewDay, ...days } };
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
