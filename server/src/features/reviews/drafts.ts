import type { ReviewDetail } from '@local-seo/core/api/reviews';
import { AppError, found } from '@local-seo/core/errors';
import { hasRole } from '@local-seo/core/roles';
import { eq } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import type { Tx } from '../../platform/database/database';
import { actorOf } from '../auth/authenticate';
import { recordActivity } from '../workspaces/activity';
import { readReview } from './read';
import { replyAssignments, replyDrafts, reviews } from './schema';
import { lockLocation } from './store';

/** Reads a review that nobody else can change until the transaction ends. */
export async function holdReview(tx: Tx, reviewId: string) {
  const [row] = await tx
    .select({ locationId: reviews.locationId })
    .from(reviews)
    .where(eq(reviews.id, reviewId));
  await lockLocation(tx, found(row, 'review').locationId);
  return readReview(tx, reviewId);
}

export function refuseWhileSending({ draft }: ReviewDetail) {
  if (draft?.state === 'sending') {
    throw new AppError('conflict', 'A reply to this review is being sent. Wait for it to finish.');
  }
}

type DraftColumns = Pick<typeof replyDrafts.$inferInsert, 'text' | 'state' | 'replaces' | 'sentBy'>;

export async function writeDraft(
  { clock }: Deps,
  tx: Tx,
  actor: Actor,
  review: ReviewDetail,
  columns: DraftColumns,
) {
  // A reply that a manager approves or touches up is still its writer's.
  const isReviewing = review.draft?.state === 'awaitingApproval' && hasRole(actor.role, 'manager');
  const set = { ...columns, failure: null, updatedAt: clock.now() };
  const writer = { writtenBy: actor.userId };
  await tx
    .insert(replyDrafts)
    .values({
      reviewId: review.id,
      workspaceId: actor.workspaceId,
      locationId: review.locationId,
      ...set,
      ...writer,
    })
    .onConflictDoUpdate({
      target: replyDrafts.reviewId,
      set: { ...set, ...(!isReviewing && writer) },
    });
}

/** Never sends anything, so a device may repeat it whenever it is back online. */
export const saveDraft = (deps: Deps, actor: Actor, reviewId: string, text: string) =>
  deps.db.tenant(actor, async (tx) => {
    const review = await holdReview(tx, reviewId);
    const { draft, reply } = review;
    if (draft?.text === text.trim()) return review;
    refuseWhileSending(review);
    if (!text.trim() || (reply?.text === text.trim() && reply.state !== 'rejected')) {
      await tx.delete(replyDrafts).where(eq(replyDrafts.reviewId, reviewId));
    } else {
      const staysSubmitted = draft?.state === 'awaitingApproval' && hasRole(actor.role, 'manager');
      const state = staysSubmitted ? 'awaitingApproval' : 'draft';
      await writeDraft(deps, tx, actor, review, { text: text.trim(), state });
    }
    return readReview(tx, reviewId);
  });

export const returnToWriter = (deps: Deps, actor: Actor, reviewId: string) =>
  deps.db.tenant(actor, async (tx) => {
    const { draft, locationId } = await holdReview(tx, reviewId);
    if (draft?.state !== 'awaitingApproval') {
      throw new AppError('conflict', 'This reply no longer awaits approval.');
    }
    await tx
      .update(replyDrafts)
      .set({ state: 'returned' })
      .where(eq(replyDrafts.reviewId, reviewId));
    const summary = 'sent a reply back for changes';
    await recordActivity(deps, tx, actor, { kind: 'reply', summary, locationId });
    return readReview(tx, reviewId);
  });

export async function assignReply(
  deps: Deps,
  actor: Actor,
  reviewId: string,
  userId: string | null,
) {
  const { workspaceId } = actor;
  const assignee = userId ? await actorOf(deps, workspaceId, userId) : null;
  return deps.db.tenant(actor, async (tx) => {
    const { locationId } = await holdReview(tx, reviewId);
    await tx.delete(replyAssignments).where(eq(replyAssignments.reviewId, reviewId));
    if (userId) {
      const { role, limits } = found(assignee, 'member');
      if (!hasRole(role, 'responder') || (limits && !limits.locationIds.includes(locationId))) {
        throw new AppError('invalid_input', "That member cannot answer this location's reviews.");
      }
      await tx.insert(replyAssignments).values({ reviewId, workspaceId, locationId, userId });
    }
    const summary = userId ? 'assigned a reply' : 'unassigned a reply';
    await recordActivity(deps, tx, actor, { kind: 'reply', summary, locationId });
    return readReview(tx, reviewId);
  });
}
