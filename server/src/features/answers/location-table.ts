import { statusNames } from '@local-seo/core/answers/profile-watch';
import type { LocationRow, LocationTable, TableQuery } from '@local-seo/core/api/answers';
import { deltaOf, formatDelta } from '@local-seo/core/delta';
import type { LocationSums } from '@local-seo/core/figures';
import { cardMetrics, metricLabels, type Metric } from '@local-seo/core/metrics';
import { formatAddress, type PostalAddress, type ProfileStatus } from '@local-seo/core/profile';
import { totalOf } from '@local-seo/core/score';
import { and, isNotNull, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { toCsv, type Cell } from '../../platform/csv';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import type { Scope } from '../../platform/database/tenancy';
import type { Download } from '../../platform/feature';
import { locations } from '../locations/schema';
import { selected } from '../locations/selection';
import { byTitle } from '../locations/service';
import { loadPeriod } from '../performance/service';
import { reviewSyncs, reviewTotals } from '../reviews/schema';
import { scores } from '../score/schema';
import { loadDrops } from './drops';
import { wordSearch } from './word-search';

const LOW_RATING = 4;

async function loadScores(tx: Tx, ids: string[]) {
  const rows = await tx
    .select({
      id: scores.locationId,
      newest: sql<[number, number, number] | null>`${scores.signals} -> 0`,
    })
    .from(scores)
    .where(anyOf(scores.locationId, ids));
  return new Map(
    rows.map(({ id, newest }) => [
      id,
      newest && totalOf({ discovery: newest[0], engagement: newest[1], conversion: newest[2] }),
    ]),
  );
}

/** Leaves out a location whose reviews have not arrived: its counts are unknown, not zero. */
async function loadReviewCounts(tx: Tx, ids: string[]) {
  const { locationId: id, count, rated, stars, unanswered } = reviewTotals;
  const rows = await tx
    .select({ id, count, rated, stars, unanswered })
    .from(reviewTotals)
    .where(anyOf(id, ids));
  const counts = new Map(rows.map((row) => [row.id, row]));
  const rest = ids.filter((other) => !counts.has(other));
  const withNone = await tx
    .select({ id: reviewSyncs.locationId })
    .from(reviewSyncs)
    .where(and(anyOf(reviewSyncs.locationId, rest), isNotNull(reviewSyncs.completeAt)));
  for (const row of withNone)
    counts.set(row.id, { ...row, count: 0, rated: 0, stars: 0, unanswered: 0 });
  return counts;
}

/** No joins: until a new import has been analysed, the planner makes them quadratic. */
async function loadStandings(tx: Tx, query: TableQuery, now: Date) {
  const where = await selected(tx, query);
  const rows = await tx
    .select({
      id: locations.id,
      storeCode: sql<string | null>`${locations.profile} ->> 'storeCode'`,
      address: sql<PostalAddress | null>`${locations.profile} -> 'address'`,
      status: sql<ProfileStatus>`coalesce(${locations.profile} ->> 'status', 'open')`,
    })
    .from(locations)
    .where(where);
  const ids = rows.map(({ id }) => id);
  const scoreOf = await loadScores(tx, ids);
  const reviewsOf = await loadReviewCounts(tx, ids);
  const drops = query.show === 'drops' ? await loadDrops(tx, where, now) : [];

  const standings = rows.map(({ id, storeCode, address, status }) => {
    const reviews = reviewsOf.get(id);
    return {
      id,
      storeCode,
      status,
      address: address && formatAddress(address),
      score: scoreOf.get(id) ?? null,
      rating: reviews?.rated ? Math.round((100 * reviews.stars) / reviews.rated) / 100 : null,
      reviews: reviews?.count ?? null,
      unanswered: reviews?.unanswered ?? null,
    };
  });
  return { standings, dropped: new Set(drops.map(({ id }) => id)) };
}

function cardFigures({ total, current, previous }: LocationSums): LocationRow['figures'] {
  const of = (metric: Metric) => ({
    total: total && total[metric],
    delta: deltaOf(current && current[metric], previous && previous[metric]),
  });
  return {
    views: of('views'),
    calls: of('calls'),
    websiteClicks: of('websiteClicks'),
    directions: of('directions'),
  };
}

export async function getLocationTable(
  deps: Deps,
  scope: Scope,
  query: TableQuery,
): Promise<LocationTable> {
  const [{ period, locations: loaded }, { standings, dropped }] = await Promise.all([
    loadPeriod(deps, scope, query),
    deps.db.tenant(scope, (tx) => loadStandings(tx, query, deps.clock.now())),
  ]);
  const byId = new Map(standings.map((standing) => [standing.id, standing]));
  const all = loaded.flatMap(({ id, title, sums }) => {
    const standing = byId.get(id);
    return standing ? { ...standing, title, figures: cardFigures(sums) } : [];
  });

  const filters: Record<NonNullable<TableQuery['show']>, (row: LocationRow) => boolean> = {
    drops: ({ id }) => dropped.has(id),
    unanswered: ({ unanswered }) => !!unanswered,
    lowRating: ({ rating }) => rating !== null && rating < LOW_RATING,
    notOpen: ({ status }) => status !== 'open',
  };
  const matches = wordSearch(query.search);
  const rows = all
    .filter((row) => !query.show || filters[query.show](row))
    .filter(({ title, storeCode, address }) => matches(title, storeCode, address))
    .sort(byTitle);
  return { range: period.range, comparisonRange: period.comparisonRange, total: all.length, rows };
}

type CsvColumn = [title: string, cell: (row: LocationRow) => Cell];

const csvColumns: CsvColumn[] = [
  ['Location', (row) => row.title],
  ['Store code', (row) => row.storeCode],
  ['Address', (row) => row.address],
  ['Status', (row) => statusNames[row.status]],
  ...cardMetrics.flatMap((metric): CsvColumn[] => [
    [metricLabels[metric], (row) => row.figures[metric].total],
    [
      `${metricLabels[metric]} change (%)`,
      ({ figures }) => {
        const { delta } = figures[metric];
        if (delta === 'noChange') return 0;
        return typeof delta === 'number' ? delta : formatDelta(delta);
      },
    ],
  ]),
  ['Score', (row) => row.score],
  ['Rating', (row) => row.rating],
  ['Reviews', (row) => row.reviews],
  ['Unanswered reviews', (row) => row.unanswered],
];

export async function exportLocationTable(
  deps: Deps,
  scope: Scope,
  query: TableQuery,
): Promise<Download> {
  const { range, rows } = await getLocationTable(deps, scope, query);
  return {
    name: `locations-${range.from}-to-${range.to}.csv`,
    content: toCsv([
      csvColumns.map(([title]) => title),
      ...rows.map((row) => csvColumns.map(([, cell]) => cell(row))),
    ]),
  };
}
