import { createHash } from 'node:crypto';

import type { ReplyState } from '@local-seo/core/reviews/reply';
import { and, eq, getTableColumns, isNotNull, ne, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Deps } from '../../deps';
import { DAY, later } from '../../platform/clock';
import { anyOf, excluded } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import type { GoogleReview } from '../../providers/google/reviews';
import { locations } from '../locations/schema';
import { isPresent, recount } from './figures';
import { alertOfNew, alertOfRemoved } from './review-alerts';
import { replyDrafts, reviews } from './schema';
import { searchWords } from './search';

export interface Place {
  workspaceId: string;
  locationId: string;
}

type Row = typeof reviews.$inferSelect;

/** Google takes at most this long to moderate a reply. */
const LONGEST_MODERATION = 30 * DAY;

/** A version 8 UUID that is the same whenever the review is fetched. */
export function reviewIdOf(locationId: string, googleId: string) {
  const hex = createHash('sha256').update(`${locationId}/${googleId}`).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-a$4-$5');
}

/** Makes writers of one location's reviews take turns. Null if it was deleted meanwhile. */
export async function lockLocation(tx: Tx, locationId: string) {
  const [location] = await tx
    .select({ title: locations.title, importedAt: locations.importedAt })
    .from(locations)
    .where(eq(locations.id, locationId))
    .for('no key update');
  return location;
}

function replyColumns(reply: GoogleReview['reply'], before: Row | undefined, now: Date) {
  if (!reply) {
    return {
      replyText: null,
      replyState: null,
      replyViolation: null,
      repliedAt: null,
      answeredAt: null,
    };
  }
  // Where Google gives no state, a reply that is new to us is not yet known to be public.
  const known = !reply.state && before?.replyText === reply.text ? before : undefined;
  const assumed: ReplyState = later(reply.at, LONGEST_MODERATION) < now ? 'posted' : 'pending';
  const replyState = reply.state ?? known?.replyState ?? assumed;
  return {
    replyText: reply.text,
    replyState,
    replyViolation: known?.replyViolation ?? reply.violation,
    repliedAt: reply.at,
    answeredAt: replyState === 'rejected' ? null : (before?.answeredAt ?? reply.at),
  };
}

const differs = (row: Row, before: Row) =>
  +row.updatedAt !== +before.updatedAt ||
  (['rating', 'text', 'replyText', 'replyState', 'removedAt'] as const).some(
    (key) => row[key] !== before[key],
  );

const everyColumn = Object.fromEntries(
  Object.keys(getTableColumns(reviews)).map((key) => [key, excluded(toSnakeCase(key))]),
);

/**
 * Stores what Google said at `fetchedAt`, unless something newer is stored. Says whether anything
 * changed; the caller then owes `settleChanges` and the `reviewsChanged` event.
 */
export async function storeReviews(
  deps: Deps,
  tx: Tx,
  place: Place,
  fetched: GoogleReview[],
  fetchedAt: Date,
) {
  const { workspaceId, locationId } = place;
  const location = await lockLocation(tx, locationId);
  if (!location || fetched.length === 0) return false;
  const byId = new Map(fetched.map((review) => [reviewIdOf(locationId, review.googleId), review]));
  const stored = await tx
    .select()
    .from(reviews)
    .where(anyOf(reviews.id, [...byId.keys()]));
  const previous = new Map(stored.map((row) => [row.id, row]));

  const rows = [...byId].flatMap(([id, { reply, ...review }]): Row[] => {
    const before = previous.get(id);
    if (before && before.fetchedAt > fetchedAt) return [];
    const words = searchWords(workspaceId, review);
    const ours = { id, workspaceId, locationId, fetchedAt, words, removedAt: null };
    return [{ ...ours, ...review, ...replyColumns(reply, before, fetchedAt) }];
  });
  if (rows.length === 0) return false;
  await tx
    .insert(reviews)
    .values(rows)
    .onConflictDoUpdate({ target: reviews.id, set: everyColumn });

  await alertOfNew(
    deps,
    tx,
    { ...place, ...location },
    rows.filter(({ id }) => !previous.has(id)),
  );
  return rows.some((row) => !previous.has(row.id) || differs(row, previous.get(row.id)!));
}

/** Only for reviews that Google has confirmed as gone. Their text stays until its 30 days end. */
export async function markRemoved(deps: Deps, tx: Tx, place: Place, reviewIds: string[]) {
  const location = await lockLocation(tx, place.locationId);
  if (!location) return;
  const removed = await tx
    .update(reviews)
    .set({ removedAt: deps.clock.now() })
    .where(and(anyOf(reviews.id, reviewIds), isPresent))
    .returning();
  await alertOfRemoved(deps, tx, { ...place, ...location }, removed);
}

/** Brings all that follows from a location's reviews up to date. */
export async function settleChanges(tx: Tx, { workspaceId, locationId }: Place) {
  await recount(tx, { workspaceId, locationId });
  // A draft is done once Google holds it: pasted there by hand, or sent although no answer came.
  await tx.delete(replyDrafts).where(
    and(
      eq(replyDrafts.locationId, locationId),
      ne(replyDrafts.state, 'sending'),
      sql`exists (select from ${reviews} where ${reviews.id} = ${replyDrafts.reviewId}
        and ${reviews.replyText} = ${replyDrafts.text} and ${isNotNull(reviews.answeredAt)})`,
    ),
  );
}
