import { and, lt, not, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { anyOf } from '../../platform/database/columns';
import { purgeCutoff } from '../connections/retention';
import { reviewsChanged } from './events';
import { isPresent } from './figures';
import { reviews, reviewSyncs, reviewTotals } from './schema';

/** Drafts and assignments stay. Without its sync row, a location is fetched afresh when it can be. */
export const purgeLocations = (
  { db, queue }: Deps,
  event: { workspaceId: string; locationIds: string[] },
) =>
  db.tenant(event, async (tx) => {
    for (const table of [reviews, reviewTotals, reviewSyncs]) {
      await tx.delete(table).where(anyOf(table.locationId, event.locationIds));
    }
    await queue.publish(tx, reviewsChanged, event);
  });

/** A location whose reviews could not all be refetched loses them all: a part would mislead. */
export async function purgeStaleReviews(deps: Deps) {
  const { db, clock } = deps;
  const isStale = lt(reviews.fetchedAt, purgeCutoff(clock.now()));
  const stale = await db.system
    .select({
      workspaceId: reviews.workspaceId,
      locationIds: sql<string[]>`array_agg(distinct ${reviews.locationId})`,
    })
    .from(reviews)
    .where(and(isStale, isPresent))
    .groupBy(reviews.workspaceId);
  for (const workspace of stale) await purgeLocations(deps, workspace);
  await db.system.delete(reviews).where(and(isStale, not(isPresent)));
}
