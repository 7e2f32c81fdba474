import { addDays, type Day, type DayRange } from '@local-seo/core/days';
import { and, count, eq, gte, isNotNull, isNull, lt, lte, sql, type SQLWrapper } from 'drizzle-orm';

import { DAY, later } from '../../platform/clock';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { reviews, reviewSyncs, reviewTotals } from './schema';

const REPLY_RATE_WEEKS = 26;
const POOR_RATING = 2;
export const POOR_FOR_DAYS = 30;

export const isPresent = isNull(reviews.removedAt);
export const isUnanswered = isNull(reviews.answeredAt);

/** Reviews belong to their day in UTC. */
export const writtenIn = ({ from, to }: Partial<DayRange>) =>
  and(
    from ? gte(reviews.createdAt, new Date(from)) : undefined,
    to ? lt(reviews.createdAt, new Date(addDays(to, 1))) : undefined,
  );

export const weeksSince = (monday: Day, instant: SQLWrapper) =>
  sql<number>`floor(date_part('epoch', ${instant} - ${`${monday}T00:00Z`}::timestamptz) / 604800)::int`;

export interface ReviewWeek {
  newReviews: number;
  /** Reviews of the 26 weeks that end with this one, and those answered by its end. */
  received: number;
  answered: number;
}

/**
 * Each location's `weeks` weeks from a Monday on, oldest first. A location whose history has not
 * arrived is left out, since its counts are unknown rather than zero.
 */
export async function loadReviewWeeks(tx: Tx, locationIds: string[], monday: Day, weeks: number) {
  const known = await tx
    .select({ id: reviewSyncs.locationId })
    .from(reviewSyncs)
    .where(and(anyOf(reviewSyncs.locationId, locationIds), isNotNull(reviewSyncs.completeAt)));
  const range = {
    from: addDays(monday, -7 * (REPLY_RATE_WEEKS - 1)),
    to: addDays(monday, 7 * weeks - 1),
  };
  const rows = await tx
    .select({
      id: reviews.locationId,
      written: sql<number[]>`json_agg(${weeksSince(monday, reviews.createdAt)})`,
      answered: sql<(number | null)[]>`json_agg(${weeksSince(monday, reviews.answeredAt)})`,
    })
    .from(reviews)
    .where(and(anyOf(reviews.locationId, locationIds), isPresent, writtenIn(range)))
    .groupBy(reviews.locationId);

  const blank = (): ReviewWeek => ({ newReviews: 0, received: 0, answered: 0 });
  const result = new Map(known.map(({ id }) => [id, Array.from({ length: weeks }, blank)]));
  for (const { id, written, answered } of rows) {
    const own = result.get(id);
    if (!own) continue;
    written.forEach((first, index) => {
      if (first >= 0) own[first]!.newReviews++;
      for (
        let week = Math.max(0, first);
        week < Math.min(weeks, first + REPLY_RATE_WEEKS);
        week++
      ) {
        own[week]!.received++;
        if ((answered[index] ?? Infinity) <= week) own[week]!.answered++;
      }
    });
  }
  return result;
}

/**
 * Each location's rating and counts over all time, and its unanswered reviews of 1 or 2 stars from
 * the last 30 days. A location without stored reviews may be left out.
 */
export async function loadReviewStandings(tx: Tx, locationIds: string[], now: Date) {
  const totals = await tx
    .select()
    .from(reviewTotals)
    .where(anyOf(reviewTotals.locationId, locationIds));
  const poor = await tx
    .select({
      locationId: reviews.locationId,
      count: count(),
      newestId: sql<string>`(array_agg(${reviews.id} order by ${reviews.createdAt} desc))[1]`,
    })
    .from(reviews)
    .where(
      and(
        anyOf(reviews.locationId, locationIds),
        isPresent,
        isUnanswered,
        lte(reviews.rating, POOR_RATING),
        gte(reviews.createdAt, later(now, -POOR_FOR_DAYS * DAY)),
      ),
    )
    .groupBy(reviews.locationId);
  const poorOf = new Map(poor.map((row) => [row.locationId, row]));
  return new Map(
    totals.map(({ locationId, count, rated, stars, unanswered }) => [
      locationId,
      {
        rating: rated ? stars / rated : null,
        count,
        unanswered,
        poorUnanswered: poorOf.get(locationId)?.count ?? 0,
        newestPoorId: poorOf.get(locationId)?.newestId ?? null,
      },
    ]),
  );
}

/** Call it whenever a location's reviews have changed. */
export async function recount(tx: Tx, location: { workspaceId: string; locationId: string }) {
  const [totals] = await tx
    .select({
      count: count(),
      rated: count(reviews.rating),
      stars: sql<number>`coalesce(sum(${reviews.rating}), 0)::int`,
      unanswered: sql<number>`(count(*) filter (where ${isUnanswered}))::int`,
    })
    .from(reviews)
    .where(and(eq(reviews.locationId, location.locationId), isPresent));
  const { workspaceId, locationId } = location;
  await tx
    .insert(reviewTotals)
    .values({ workspaceId, locationId, ...totals! })
    .onConflictDoUpdate({ target: reviewTotals.locationId, set: totals! });
}
