import type { Selection } from '@local-seo/core/api/common';
import type { ReviewSync } from '@local-seo/core/api/reviews';
import type { GoogleProblem } from '@local-seo/core/google-problems';
import { and, count, eq, lt, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { later, MINUTE } from '../../platform/clock';
import { anyOf } from '../../platform/database/columns';
import type { Scope } from '../../platform/database/tenancy';
import { connections } from '../connections/schema';
import { locations } from '../locations/schema';
import { selected, selectedIds } from '../locations/selection';
import { syncReviewsJob } from './events';
import { reviewSyncs } from './schema';
import { isDue, isVerified } from './sync-state';

/** Up to here, a refresh can afford a request for each location, which finds more than a poll. */
const FEW_LOCATIONS = 10;

export const getReviewSync = ({ db, clock }: Deps, scope: Scope, selection: Selection) =>
  db.tenant(scope, async (tx): Promise<ReviewSync> => {
    const standing = sql<GoogleProblem | 'unverified' | null>`case
      when ${connections.id} is null or ${connections.deadSince} is not null then 'reconnect'
      when (${isVerified}) is not true then 'unverified'
      else ${reviewSyncs.problem} end`;
    const rows = await tx
      .select({
        standing,
        total: count(),
        done: count(reviewSyncs.completeAt),
        pending: sql`count(*) filter (where ${isDue(clock.now())})`.mapWith(Number),
      })
      .from(locations)
      .leftJoin(connections, eq(connections.id, locations.connectionId))
      .leftJoin(reviewSyncs, eq(reviewSyncs.locationId, locations.id))
      .where(await selected(tx, selection))
      .groupBy(standing);

    const verified = rows.filter((row) => row.standing !== 'unverified');
    return {
      total: verified.reduce((sum, row) => sum + row.total, 0),
      done: verified.reduce((sum, row) => sum + row.done, 0),
      pending: rows.find((row) => !row.standing)?.pending ?? 0,
      unverified: rows.find((row) => row.standing === 'unverified')?.total ?? 0,
      problems: rows.flatMap(({ standing, total }) =>
        standing && standing !== 'unverified' ? { problem: standing, locations: total } : [],
      ),
    };
  });

/** Pull-to-refresh. */
export const requestReviewSync = ({ db, clock, queue }: Deps, scope: Scope, selection: Selection) =>
  db.tenant(scope, async (tx) => {
    const now = clock.now();
    const locationIds = await selectedIds(tx, selection);
    const { pollDueAt, listDueAt, triedAt } = reviewSyncs;
    const set =
      locationIds.length <= FEW_LOCATIONS
        ? { listDueAt: now }
        : {
            pollDueAt: sql`case when ${pollDueAt} is not null then ${now}::timestamptz end`,
            listDueAt: sql`case when ${pollDueAt} is null then ${now} else ${listDueAt} end`,
          };
    const { rowCount } = await tx
      .update(reviewSyncs)
      .set(set)
      .where(and(anyOf(reviewSyncs.locationId, locationIds), lt(triedAt, later(now, -MINUTE))));
    const { workspaceId } = scope;
    if (rowCount) await queue.enqueue(tx, syncReviewsJob, { workspaceId }, { priority: 1 });
  });
