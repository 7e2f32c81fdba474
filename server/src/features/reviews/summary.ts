import type { Selection } from '@local-seo/core/api/common';
import type { ReviewSummary } from '@local-seo/core/api/reviews';
import { addDays, dayOf, lengthOf, mondayOf, type DayRange } from '@local-seo/core/days';
import { rangeEndingOn } from '@local-seo/core/periods';
import { and, count, sql, type SQLWrapper } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import type { Scope } from '../../platform/database/tenancy';
import { selectedIds } from '../locations/selection';
import { isPresent, weeksSince, writtenIn } from './figures';
import { reviews, reviewTotals } from './schema';

const USUAL_DAYS = 90;

const ratio = (part: number, whole: number) => (whole > 0 ? part / whole : null);
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const totalOf = (column: SQLWrapper) => sql<number>`coalesce(sum(${column}), 0)::int`;

/** The reviews written in a range. Removed ones do not count. */
export async function summarizeReviews(
  tx: Tx,
  locationIds: string[],
  range: DayRange,
): Promise<ReviewSummary> {
  const monday = mondayOf(range.from);
  const where = and(anyOf(reviews.locationId, locationIds), isPresent, writtenIn(range));
  const cells = await tx
    .select({ week: weeksSince(monday, reviews.createdAt), rating: reviews.rating, count: count() })
    .from(reviews)
    .where(where)
    .groupBy(sql`1, 2`);
  const minutes = sql`date_part('epoch', ${reviews.answeredAt} - ${reviews.createdAt}) / 60`;
  const [replies] = await tx
    .select({
      count: count(reviews.answeredAt),
      median: sql<number | null>`percentile_cont(0.5) within group (order by ${minutes})`,
    })
    .from(reviews)
    .where(where);
  const [allTime] = await tx
    .select({
      count: totalOf(reviewTotals.count),
      rated: totalOf(reviewTotals.rated),
      stars: totalOf(reviewTotals.stars),
      unanswered: totalOf(reviewTotals.unanswered),
    })
    .from(reviewTotals)
    .where(anyOf(reviewTotals.locationId, locationIds));

  const weeks = Array.from(
    { length: Math.ceil(lengthOf({ from: monday, to: range.to }) / 7) },
    (_, index) => ({ week: addDays(monday, 7 * index), count: 0 }),
  );
  const distribution = [0, 0, 0, 0, 0];
  for (const cell of cells) {
    weeks[cell.week]!.count += cell.count;
    if (cell.rating) distribution[cell.rating - 1]! += cell.count;
  }
  const written = sum(cells.map((cell) => cell.count));
  const { rated, stars, ...counts } = allTime!;
  return {
    range,
    count: written,
    average: ratio(sum(distribution.map((many, index) => many * (index + 1))), sum(distribution)),
    distribution,
    perWeek: (written * 7) / lengthOf(range),
    weeks,
    replyRate: ratio(100 * replies!.count, written),
    medianReplyMinutes: replies!.median,
    allTime: { ...counts, average: ratio(stars, rated) },
  };
}

export const getReviewSummary = (
  { db, clock }: Deps,
  scope: Scope,
  { from, to, ...selection }: Selection & Partial<DayRange>,
) =>
  db.tenant(scope, async (tx) => {
    const today = dayOf(clock.now());
    const last = to ?? (from && from > today ? from : today);
    const range = from ? { from, to: last } : rangeEndingOn(last, USUAL_DAYS);
    return summarizeReviews(tx, await selectedIds(tx, selection), range);
  });
