import type { GoogleProblem } from '@local-seo/core/google-problems';
import { and, eq, lt, max } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { DAY, later, MINUTE } from '../../platform/clock';
import type { Tx } from '../../platform/database/database';
import type { GoogleClient } from '../../providers/google/client';
import {
  BATCH_SIZE,
  getReview,
  listReviews,
  type GoogleReview,
} from '../../providers/google/reviews';
import { isPresent } from './figures';
import { reviews, reviewSyncs } from './schema';
import { lockLocation, markRemoved, settleChanges, storeReviews } from './store';
import { afterFailure, afterSuccess, type Synced } from './sync-state';

/** Between 7 and 14 days, by location, so that those imported together do not refetch together. */
const refetchInterval = (locationId: string) =>
  (7 + (7 * Number.parseInt(locationId.slice(0, 2), 16)) / 255) * DAY;

const presentAt = ({ locationId }: Synced) => and(eq(reviews.locationId, locationId), isPresent);
const pendingAt = (location: Synced) => and(presentAt(location), eq(reviews.replyState, 'pending'));

/** Tomorrow, or sooner while a reply is in moderation: the newer it is, the sooner. */
async function nextListing(tx: Tx, location: Synced, now: Date) {
  const [pending] = await tx
    .select({ at: max(reviews.repliedAt) })
    .from(reviews)
    .where(pendingAt(location));
  const wait = pending?.at ? (+now - +pending.at) / 2 : DAY;
  return later(now, Math.min(DAY, Math.max(MINUTE, wait)));
}

type SyncColumns = Omit<typeof reviewSyncs.$inferInsert, 'workspaceId' | 'locationId'>;

const record = ({ db }: Deps, location: Synced, columns: (tx: Tx) => Promise<SyncColumns>) =>
  db.tenant(location, async (tx) => {
    const { workspaceId, locationId } = location;
    if (!(await lockLocation(tx, locationId))) return;
    await settleChanges(tx, location);
    const set = await columns(tx);
    await tx
      .insert(reviewSyncs)
      .values({ workspaceId, locationId, ...set })
      .onConflictDoUpdate({ target: reviewSyncs.locationId, set });
  });

/** A page may leave a review out, so only Google's own "not found" removes one. */
async function askAboutUnlisted(
  { db }: Deps,
  google: GoogleClient,
  location: Synced,
  listedAt: Date,
) {
  const unlisted = await db.tenant(location, (tx) =>
    tx
      .select({ id: reviews.id, googleId: reviews.googleId })
      .from(reviews)
      .where(and(presentAt(location), lt(reviews.fetchedAt, listedAt))),
  );
  const present: GoogleReview[] = [];
  const gone: string[] = [];
  for (const { id, googleId } of unlisted) {
    const review = await getReview(google, location, googleId);
    if (review) present.push(review);
    else gone.push(id);
  }
  return { present, gone };
}

/**
 * Finds what a poll cannot: replies to older reviews, their moderation, and removals. The first
 * page is usually enough; all are read when a refetch is due or Google's count is not ours.
 */
export async function listLocation(
  deps: Deps,
  google: GoogleClient,
  location: Synced,
  changed: Set<string>,
) {
  const { db, clock } = deps;
  const { locationId, sync } = location;
  const startedAt = clock.now();
  const read = <T>(work: (tx: Tx) => Promise<T>) => db.tenant(location, work);
  const countStored = () => read(async (tx) => tx.$count(reviews, presentAt(location)));
  const seen = new Set<string>();
  async function store(fetched: GoogleReview[]) {
    for (const { googleId } of fetched) seen.add(googleId);
    if (await read((tx) => storeReviews(deps, tx, location, fetched, startedAt)))
      changed.add(locationId);
  }

  const pending = await read((tx) =>
    tx.select({ googleId: reviews.googleId }).from(reviews).where(pendingAt(location)),
  );
  let isWhole =
    !sync?.completeAt || later(sync.completeAt, refetchInterval(locationId)) < startedAt;
  let total = 0;
  for await (const page of listReviews(google, location, 'updateTime desc')) {
    await store(page.reviews);
    total ||= page.totalReviewCount;
    const last = page.reviews.at(-1);
    const hasCaughtUp = last && +last.updatedAt < +(sync?.polledAt ?? 0);
    isWhole ||= !page.nextPageToken;
    if (isWhole || !hasCaughtUp || pending.some(({ googleId }) => !seen.has(googleId))) continue;
    isWhole = total - (await countStored()) !== sync?.unlisted;
    if (!isWhole) break;
  }

  let whole = {};
  if (isWhole) {
    const { present, gone } = await askAboutUnlisted(deps, google, location, startedAt);
    for (const review of present) await store([review]);
    if (gone.length > 0) await read((tx) => markRemoved(deps, tx, location, gone));

    // In another order, the reviews that were left out fall on other pages.
    for (const order of ['rating', 'rating desc'] as const) {
      if (total <= BATCH_SIZE || seen.size >= total) break;
      for await (const page of listReviews(google, location, order)) {
        await store(page.reviews);
        if (seen.size >= total) break;
      }
    }
    if (gone.length > 0 || !sync?.completeAt) changed.add(locationId);
    whole = { completeAt: startedAt, unlisted: total - (await countStored()) };
  }

  await record(deps, location, async (tx) => ({
    ...afterSuccess(startedAt),
    ...whole,
    listDueAt: await nextListing(tx, location, clock.now()),
  }));
}

export function recordFailedListing(deps: Deps, location: Synced, problem: GoogleProblem) {
  const { outcome, retryAt } = afterFailure(location, problem, deps.clock.now());
  return record(deps, location, async () => ({ ...outcome, pollDueAt: null, listDueAt: retryAt }));
}
