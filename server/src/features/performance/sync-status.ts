import type { Selection } from '@local-seo/core/api/common';
import type { SyncStatus } from '@local-seo/core/api/performance';
import type { GoogleProblem } from '@local-seo/core/google-problems';
import { and, count, eq, isNotNull, lt, min, or, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { later, MINUTE } from '../../platform/clock';
import type { Scope } from '../../platform/database/tenancy';
import { purgeTime } from '../connections/retention';
import { connections } from '../connections/schema';
import { locations } from '../locations/schema';
import { selected } from '../locations/selection';
import { metricHistories, metricSyncs } from './schema';
import { isDue, syncNow } from './sync';

export const getSyncStatus = ({ db, clock }: Deps, scope: Scope, selection: Selection) =>
  db.tenant(scope, async (tx): Promise<SyncStatus> => {
    const problem = sql<GoogleProblem | null>`case
      when ${connections.id} is null or ${connections.deadSince} is not null then 'reconnect'
      else ${metricSyncs.problem} end`;
    const rows = await tx
      .select({
        problem,
        total: count(),
        done: count(metricHistories.locationId),
        pending: sql`count(*) filter (where ${isDue(clock.now())})`.mapWith(Number),
        oldest: min(metricHistories.fetchedAt),
      })
      .from(locations)
      .leftJoin(connections, eq(connections.id, locations.connectionId))
      .leftJoin(metricSyncs, eq(metricSyncs.locationId, locations.id))
      .leftJoin(metricHistories, eq(metricHistories.locationId, locations.id))
      .where(await selected(tx, selection))
      .groupBy(problem);

    return {
      total: rows.reduce((sum, row) => sum + row.total, 0),
      done: rows.reduce((sum, row) => sum + row.done, 0),
      pending: rows.find((row) => !row.problem)?.pending ?? 0,
      problems: rows.flatMap(({ problem, total, oldest }) =>
        problem
          ? { problem, locations: total, purgeAt: oldest && purgeTime(oldest).toISOString() }
          : [],
      ),
    };
  });

/** Pull-to-refresh. A location that failed may be tried again sooner. */
export const requestSync = (deps: Deps, scope: Scope, selection: Selection) =>
  deps.db.tenant(scope, async (tx) => {
    const triedBefore = (minutes: number) =>
      lt(metricSyncs.triedAt, later(deps.clock.now(), -minutes * MINUTE));
    const isRested = or(triedBefore(15), and(isNotNull(metricSyncs.problem), triedBefore(1)));
    const rows = await tx
      .select({ id: locations.id })
      .from(locations)
      .innerJoin(metricSyncs, eq(metricSyncs.locationId, locations.id))
      .where(and(await selected(tx, selection), isRested));
    if (rows.length > 0)
      await syncNow(
        deps,
        tx,
        scope.workspaceId,
        rows.map(({ id }) => id),
      );
    return { queued: rows.length };
  });
