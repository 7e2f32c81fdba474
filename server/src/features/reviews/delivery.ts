import { AppError } from '@local-seo/core/errors';
import type { SendFailure } from '@local-seo/core/reviews/reply';
import { and, eq, lt } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { later, MINUTE } from '../../platform/clock';
import type { Tx } from '../../platform/database/database';
import type { JobRun } from '../../platform/jobs';
import { GoogleError } from '../../providers/google/errors';
import {
  getReview,
  putReply,
  splitTranslation,
  type GoogleReview,
} from '../../providers/google/reviews';
import { googleFor } from '../connections/access';
import { locations } from '../locations/schema';
import { recordActivity } from '../workspaces/activity';
import { reviewsChanged } from './events';
import { versionOf } from './read';
import { replyDrafts, reviews } from './schema';
import { lockLocation, settleChanges, storeReviews, type Place } from './store';
import { makeListingsDue } from './sync';

/** A reply that has waited this long is not sent after all: its sender has moved on. */
const LONGEST_SEND = 30 * MINUTE;

/** What it takes to reach a review at Google. */
export async function readTarget(tx: Tx, reviewId: string) {
  const { workspaceId, locationId, googleId } = reviews;
  const { accountName, googleName, connectionId } = locations;
  const [target] = await tx
    .select({ workspaceId, locationId, googleId, accountName, googleName, connectionId })
    .from(reviews)
    .innerJoin(locations, eq(locations.id, locationId))
    .where(eq(reviews.id, reviewId));
  return target;
}

/** Stamped with the present, so that a sync that began earlier cannot undo it. */
export async function storeOne(deps: Deps, tx: Tx, place: Place, review: GoogleReview) {
  const { workspaceId, locationId } = place;
  if (!(await storeReviews(deps, tx, place, [review], deps.clock.now()))) return;
  await settleChanges(tx, place);
  await deps.queue.publish(tx, reviewsChanged, { workspaceId, locationIds: [locationId] });
}

function failureOf(error: unknown): SendFailure {
  if (error instanceof AppError && error.code === 'reply_consent_required') return 'consent';
  if (!(error instanceof GoogleError) || error.problem === 'delayed') return 'unavailable';
  return error.problem === 'reconnect' ? 'reconnect' : 'refused';
}

/** Looks before it writes, so it overwrites nothing unseen, and a second run posts nothing. */
export async function deliverReply(
  deps: Deps,
  job: { workspaceId: string; reviewId: string },
  { isLastAttempt }: JobRun,
) {
  const { db, clock, log } = deps;
  const isSending = and(eq(replyDrafts.reviewId, job.reviewId), eq(replyDrafts.state, 'sending'));
  const { draft, target } = await db.tenant(job, async (tx) => ({
    draft: (await tx.select().from(replyDrafts).where(isSending))[0],
    target: await readTarget(tx, job.reviewId),
  }));
  if (!draft || !target) return;

  async function send(
    { text, replaces, updatedAt }: typeof replyDrafts.$inferSelect,
    to: NonNullable<typeof target>,
  ): Promise<{ live?: GoogleReview; failure?: SendFailure }> {
    const google = googleFor(deps, to.connectionId);
    const live = await getReview(google, to, to.googleId);
    if (!live) return { failure: 'reviewRemoved' };
    if (live.reply?.text === splitTranslation(text).text) return { live };
    if (live.reply && versionOf(live.reply.text) !== replaces)
      return { live, failure: 'unseenReply' };
    if (later(updatedAt, LONGEST_SEND) < clock.now()) return { live, failure: 'unavailable' };
    return { live: { ...live, reply: await putReply(google, to, to.googleId, text) } };
  }

  const { live, failure } = await send(draft, target).catch((err: unknown) => {
    const failure = failureOf(err);
    if (failure === 'unavailable' && !isLastAttempt) throw err;
    log.warn({ err, reviewId: job.reviewId }, 'reply not sent');
    return { live: undefined, failure };
  });

  await db.tenant(job, async (tx) => {
    const { workspaceId, locationId } = target;
    if (!(await lockLocation(tx, locationId))) return;
    if (failure) await tx.update(replyDrafts).set({ state: 'failed', failure }).where(isSending);
    else if ((await tx.delete(replyDrafts).where(isSending)).rowCount) {
      const summary = draft.replaces ? 'edited a reply' : 'replied to a review';
      await recordActivity(
        deps,
        tx,
        { workspaceId, userId: draft.sentBy },
        { kind: 'reply', summary, locationId },
      );
    }
    if (live) await storeOne(deps, tx, target, live);
    // Only a listing tells how moderation went, whether a lost write arrived, or what was removed.
    await makeListingsDue(tx, [locationId], clock.now());
  });
}

/** For a job that died on its last attempt, which would otherwise show as sending for ever. */
export const failStalledReplies = ({ db, clock }: Deps) =>
  db.system
    .update(replyDrafts)
    .set({ state: 'failed', failure: 'unavailable' })
    .where(
      and(
        eq(replyDrafts.state, 'sending'),
        lt(replyDrafts.updatedAt, later(clock.now(), -LONGEST_SEND)),
      ),
    );
