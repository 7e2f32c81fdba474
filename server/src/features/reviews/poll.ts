import type { GoogleProblem } from '@local-seo/core/google-problems';

import type { Deps } from '../../deps';
import { anyOf } from '../../platform/database/columns';
import type { GoogleClient } from '../../providers/google/client';
import { batchReviews, type GoogleReview } from '../../providers/google/reviews';
import { reviews, reviewSyncs } from './schema';
import { reviewIdOf, settleChanges, storeReviews } from './store';
import { afterFailure, afterSuccess, type Synced } from './sync-state';

interface Fetched {
  location: Synced;
  review: GoogleReview;
}

/** Most polls bring nothing new, and then this one read is all that they cost. */
async function newsAmong({ db }: Deps, page: Fetched[]) {
  if (page.length === 0) return [];
  const idOf = ({ location, review }: Fetched) => reviewIdOf(location.locationId, review.googleId);
  const { id, updatedAt, replyText, replyState, removedAt } = reviews;
  const rows = await db.tenant(page[0]!.location, (tx) =>
    tx
      .select({ id, updatedAt, replyText, replyState, removedAt })
      .from(reviews)
      .where(anyOf(id, page.map(idOf))),
  );
  return page.filter((fetched) => {
    const { reply, updatedAt } = fetched.review;
    const row = rows.find((one) => one.id === idOf(fetched));
    if (!row || row.removedAt || +row.updatedAt !== +updatedAt) return true;
    return row.replyText !== (reply?.text ?? null) || row.replyState !== (reply?.state ?? null);
  });
}

const inBatch = (batch: Synced[]) =>
  anyOf(
    reviewSyncs.locationId,
    batch.map(({ locationId }) => locationId),
  );

/** Fetches what was written or edited since the last poll, for up to 50 locations of one account. */
export async function pollBatch(
  deps: Deps,
  google: GoogleClient,
  batch: Synced[],
  changed: Set<string>,
) {
  const { db, clock } = deps;
  const startedAt = clock.now();
  const since = Math.min(...batch.map(({ sync }) => +(sync?.polledAt ?? 0)));

  for await (const page of batchReviews(google, batch)) {
    const news = await newsAmong(deps, page.reviews);
    for (const location of new Set(news.map((fetched) => fetched.location))) {
      const own = news
        .filter((fetched) => fetched.location === location)
        .map(({ review }) => review);
      await db.tenant(location, async (tx) => {
        if (!(await storeReviews(deps, tx, location, own, startedAt))) return;
        await settleChanges(tx, location);
        changed.add(location.locationId);
      });
    }
    // Google publishes some reviews late, so news at a page's end leads on even if it is older.
    const last = page.reviews.at(-1);
    if (last && +last.review.updatedAt < since && !news.includes(last)) break;
  }
  await db.tenant(batch[0]!, (tx) =>
    tx.update(reviewSyncs).set(afterSuccess(startedAt)).where(inBatch(batch)),
  );
}

export function recordFailedPoll({ db, clock }: Deps, batch: Synced[], problem: GoogleProblem) {
  const { outcome, retryAt } = afterFailure(batch[0]!, problem, clock.now());
  // One location can spoil a batch. Listing each by itself finds out which.
  const set =
    problem === 'noAccess'
      ? { pollDueAt: null, listDueAt: clock.now() }
      : { ...outcome, pollDueAt: retryAt };
  return db.tenant(batch[0]!, (tx) => tx.update(reviewSyncs).set(set).where(inBatch(batch)));
}
