import type { GoogleProblem } from '@local-seo/core/google-problems';
import { and, eq } from 'drizzle-orm';
import pLimit from 'p-limit';

import type { Deps } from '../../deps';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import type { JobRun } from '../../platform/jobs';
import type { GoogleClient } from '../../providers/google/client';
import { GoogleError } from '../../providers/google/errors';
import { BATCH_SIZE } from '../../providers/google/reviews';
import { googleFor } from '../connections/access';
import { locations } from '../locations/schema';
import { isActive } from '../locations/selection';
import { reviewsChanged, syncReviewsJob } from './events';
import { listLocation, recordFailedListing } from './listing';
import { pollBatch, recordFailedPoll } from './poll';
import { reviewSyncs } from './schema';
import { isDue, isVerified, syncedLocations, type Synced } from './sync-state';

/** A workspace syncs for one turn, then goes to the back of the queue. */
const TURN_MS = 10_000;
const PARALLEL_REQUESTS = 4;

/** When one location of an account is due, all are polled: that keeps its batches full. */
function dueBatches(all: Synced[], now: Date) {
  const accounts = new Map<string, Synced[]>();
  for (const location of all.filter(({ sync }) => sync?.pollDueAt)) {
    const key = `${location.connectionId} ${location.accountName}`;
    if (!accounts.has(key)) accounts.set(key, []);
    accounts.get(key)!.push(location);
  }
  return [...accounts.values()]
    .filter((account) => account.some(({ sync }) => sync!.pollDueAt! <= now))
    .flatMap((account) =>
      Array.from({ length: Math.ceil(account.length / BATCH_SIZE) }, (_, index) =>
        account.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
      ),
    );
}

export async function syncReviews(
  deps: Deps,
  workspace: { workspaceId: string },
  { signal, isRetry }: JobRun,
) {
  const { db, clock, queue, log } = deps;
  const turnEnds = performance.now() + TURN_MS;
  const clients = new Map<string | null, GoogleClient>();
  const changed = new Set<string>();
  /** Google's verdict on the whole project, which no other location would escape. */
  let refusal: GoogleProblem | undefined;
  let isUnfinished = false;

  async function attempt(
    { connectionId, locationId }: Synced,
    work: (google: GoogleClient) => Promise<void>,
  ) {
    if (refusal) return refusal;
    if (!clients.has(connectionId)) clients.set(connectionId, googleFor(deps, connectionId));
    try {
      await work(clients.get(connectionId)!);
      return null;
    } catch (err) {
      log.warn({ err, locationId }, 'reviews not fetched');
      const problem = err instanceof GoogleError ? err.problem : 'delayed';
      if (problem === 'quotaZero' || problem === 'apiDisabled') refusal = problem;
      return problem;
    }
  }

  // Polls come first and are never put off, so that a long import does not hold up the news.
  const batches = dueBatches(await db.tenant(workspace, syncedLocations), clock.now());
  await pLimit(PARALLEL_REQUESTS).map(batches, async (batch) => {
    if (signal.aborted) return void (isUnfinished = true);
    const problem = await attempt(batch[0]!, (google) => pollBatch(deps, google, batch, changed));
    if (problem) await recordFailedPoll(deps, batch, problem);
  });

  const all = await db.tenant(workspace, syncedLocations);
  // An attempt that was cut off never announced what it had stored.
  if (isRetry) for (const { locationId } of all) changed.add(locationId);
  const due = all.filter(({ sync }) => !sync || sync.listDueAt <= clock.now());
  await pLimit(PARALLEL_REQUESTS).map(due, async (location) => {
    if (performance.now() > turnEnds || signal.aborted) return void (isUnfinished = true);
    const problem = await attempt(location, (google) =>
      listLocation(deps, google, location, changed),
    );
    if (problem) await recordFailedListing(deps, location, problem);
  });

  await db.tenant(workspace, async (tx) => {
    if (isUnfinished) await queue.enqueue(tx, syncReviewsJob, workspace);
    if (changed.size > 0)
      await queue.publish(tx, reviewsChanged, { ...workspace, locationIds: [...changed] });
  });
}

/** Has each location listed at the next sweep or sync. */
export const makeListingsDue = (tx: Tx, locationIds: string[], now: Date) =>
  tx.update(reviewSyncs).set({ listDueAt: now }).where(anyOf(reviewSyncs.locationId, locationIds));

export async function startSync(
  deps: Deps,
  { workspaceId, locationIds }: { workspaceId: string; locationIds: string[] },
) {
  await deps.db.tenant({ workspaceId }, async (tx) => {
    await makeListingsDue(tx, locationIds, deps.clock.now());
    await deps.queue.enqueue(tx, syncReviewsJob, { workspaceId }, { priority: 1 });
  });
}

export async function enqueueDueSyncs({ db, clock, queue }: Deps) {
  const due = await db.system
    .selectDistinct({ workspaceId: locations.workspaceId })
    .from(locations)
    .leftJoin(reviewSyncs, eq(reviewSyncs.locationId, locations.id))
    .where(and(isActive, isVerified, isDue(clock.now())));
  await queue.enqueueEach(db.system, syncReviewsJob, due);
}
