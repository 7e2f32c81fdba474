import { addDays, dayOf } from '@local-seo/core/days';
import type { GoogleProblem } from '@local-seo/core/google-problems';
import type { MetricDays } from '@local-seo/core/metric-days';
import { HISTORY_DAYS, rangeEndingOn } from '@local-seo/core/periods';
import { and, eq, gt, isNull, lte, or, sql } from 'drizzle-orm';
import pLimit from 'p-limit';

import type { Deps } from '../../deps';
import { DAY, HOUR, later, MINUTE } from '../../platform/clock';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import type { JobRun } from '../../platform/jobs';
import type { GoogleClient } from '../../providers/google/client';
import { GoogleError } from '../../providers/google/errors';
import { fetchMetrics } from '../../providers/google/performance';
import { googleFor } from '../connections/access';
import { locations } from '../locations/schema';
import { isActive } from '../locations/selection';
import { metricsSynced, syncMetricsJob } from './events';
import { saveHistory } from './history';
import { metricHistories, metricSyncs } from './schema';

/** A workspace syncs for one turn, then goes to the back of the queue. */
const TURN_MS = 10_000;
const TURN_LOCATIONS = 500;
/** Enough to fill the quota when Google takes a second to answer. */
const PARALLEL_REQUESTS = 6;

export const isDue = (now: Date) => or(isNull(metricSyncs.dueAt), lte(metricSyncs.dueAt, now))!;

function retryDelay(problem: GoogleProblem | null, failures: number) {
  if (problem !== 'delayed') return DAY;
  return Math.min(HOUR, (MINUTE / 2) * 2 ** failures) * (0.5 + Math.random() / 2);
}

const dueLocations = (tx: Tx, now: Date) =>
  tx
    .select({
      locationId: locations.id,
      workspaceId: locations.workspaceId,
      googleName: locations.googleName,
      connectionId: locations.connectionId,
      failures: metricSyncs.failures,
    })
    .from(locations)
    .leftJoin(metricSyncs, eq(metricSyncs.locationId, locations.id))
    .where(and(isActive, isDue(now)))
    .orderBy(sql`${metricSyncs.dueAt} nulls first`)
    .limit(TURN_LOCATIONS);

type Due = Awaited<ReturnType<typeof dueLocations>>[number];

const record = (deps: Deps, due: Due, triedAt: Date, outcome: MetricDays | GoogleProblem) =>
  deps.db.tenant(due, async (tx) => {
    const location = { workspaceId: due.workspaceId, locationId: due.locationId };
    // It may have been deleted while Google answered.
    const isIt = eq(locations.id, due.locationId);
    const [row] = await tx
      .select({ id: locations.id })
      .from(locations)
      .where(isIt)
      .for('key share');
    if (!row) return;
    if (typeof outcome !== 'string') await saveHistory(tx, location, outcome, triedAt);
    const problem = typeof outcome === 'string' ? outcome : null;
    const failures = problem ? Math.min((due.failures ?? 0) + 1, 100) : 0;
    const set = {
      triedAt,
      problem,
      failures,
      dueAt: later(triedAt, retryDelay(problem, failures)),
    };
    await tx
      .insert(metricSyncs)
      .values({ ...location, ...set })
      .onConflictDoUpdate({ target: metricSyncs.locationId, set });
  });

async function fetchedLately(tx: Tx, now: Date) {
  const rows = await tx
    .select({ id: metricHistories.locationId })
    .from(metricHistories)
    .where(gt(metricHistories.fetchedAt, later(now, -DAY)));
  return rows.map(({ id }) => id);
}

/** Refetches whole histories: that is one request either way, and keeps all of it within 30 days. */
export async function syncMetrics(
  deps: Deps,
  workspace: { workspaceId: string },
  { signal, isRetry }: JobRun,
) {
  const { db, clock, queue, log } = deps;
  const due = await db.tenant(workspace, (tx) => dueLocations(tx, clock.now()));
  const turnEnds = performance.now() + TURN_MS;
  const clients = new Map<string | null, GoogleClient>();
  const fetched: string[] = [];
  /** Google's verdict on the whole project, which no other location would escape. */
  let refusal: GoogleProblem | undefined;
  let isUnfinished = due.length === TURN_LOCATIONS;

  async function fetchOne({ connectionId, googleName, locationId }: Due, now: Date) {
    if (refusal) return refusal;
    if (!clients.has(connectionId)) clients.set(connectionId, googleFor(deps, connectionId));
    const range = rangeEndingOn(addDays(dayOf(now), -1), HISTORY_DAYS);
    try {
      const days = await fetchMetrics(clients.get(connectionId)!, googleName, range);
      fetched.push(locationId);
      return days;
    } catch (err) {
      log.warn({ err, locationId }, 'metrics not fetched');
      const problem = err instanceof GoogleError ? err.problem : 'delayed';
      if (problem === 'quotaZero' || problem === 'apiDisabled') refusal = problem;
      return problem;
    }
  }

  await pLimit(PARALLEL_REQUESTS).map(due, async (location) => {
    if (performance.now() > turnEnds || signal.aborted) return void (isUnfinished = true);
    const now = clock.now();
    await record(deps, location, now, await fetchOne(location, now));
  });

  await db.tenant(workspace, async (tx) => {
    if (isUnfinished) await queue.enqueue(tx, syncMetricsJob, workspace);
    // An attempt that was cut off never announced what it had stored.
    const locationIds = isRetry ? await fetchedLately(tx, clock.now()) : fetched;
    if (locationIds.length > 0)
      await queue.publish(tx, metricsSynced, { ...workspace, locationIds });
  });
}

/** Makes locations due, and puts their workspace's next turn ahead of the daily syncs. */
export async function syncNow(deps: Deps, tx: Tx, workspaceId: string, locationIds: string[]) {
  await tx
    .update(metricSyncs)
    .set({ dueAt: deps.clock.now(), problem: null })
    .where(anyOf(metricSyncs.locationId, locationIds));
  await deps.queue.enqueue(tx, syncMetricsJob, { workspaceId }, { priority: 1 });
}

export async function enqueueDueSyncs({ db, clock, queue }: Deps) {
  const due = await db.system
    .selectDistinct({ workspaceId: locations.workspaceId })
    .from(locations)
    .leftJoin(metricSyncs, eq(metricSyncs.locationId, locations.id))
    .where(and(isActive, isDue(clock.now())));
  await queue.enqueueEach(db.system, syncMetricsJob, due);
}
