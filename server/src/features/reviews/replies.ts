import type { ReviewDetail } from '@local-seo/core/api/reviews';
import { AppError } from '@local-seo/core/errors';
import { hasRole } from '@local-seo/core/roles';
import { and, eq, inArray, not } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import type { Tx } from '../../platform/database/database';
import { GoogleError } from '../../providers/google/errors';
import { deleteReply, getReview } from '../../providers/google/reviews';
import { googleFor } from '../connections/access';
import { connections } from '../connections/schema';
import { recordActivity } from '../workspaces/activity';
import { members, users } from '../workspaces/schema';
import { readTarget, storeOne } from './delivery';
import { holdReview, refuseWhileSending, writeDraft } from './drafts';
import { sendReplyJob } from './events';
import { nameOf, readReview, versionOf } from './read';
import { readReplySettings } from './settings';

const MANAGERS_NAMED = 3;
const either = new Intl.ListFormat('en', { type: 'disjunction' });

const needsApproval = async (tx: Tx, actor: Actor) =>
  !hasRole(actor.role, 'manager') && (await readReplySettings(tx)).requireApproval;

/** Why Google cannot be written to, and whom to ask. `googleFor` is what enforces it. */
async function obstacleTo(tx: Tx, actor: Actor, { connectionId }: ReviewDetail) {
  const [connection] = connectionId
    ? await tx.select().from(connections).where(eq(connections.id, connectionId))
    : [];
  const isLive = connection && !connection.deadSince;
  if (isLive && connection.repliesAllowedAt) return null;
  const code = isLive ? 'reply_consent_required' : 'reconnect_required';
  if (hasRole(actor.role, 'manager') && !actor.limits) return new AppError(code);
  const managers = await tx
    .select({ name: users.name, email: users.email })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(and(inArray(members.role, ['owner', 'manager']), not(members.limited)))
    .orderBy(members.joinedAt)
    .limit(MANAGERS_NAMED);
  const task = isLive ? 'turn on Allow replies' : 'reconnect Google';
  return new AppError(code, `Ask ${either.format(managers.map(nameOf))} to ${task} in Settings.`);
}

function faultOf({ removedAt, reply }: ReviewDetail, text: string, replaces: string | null) {
  if (removedAt) return new AppError('conflict', 'Google no longer has this review.');
  if (reply?.text === text) {
    return new AppError(
      'invalid_input',
      'Google rejected this wording. Change it before you send it again.',
    );
  }
  return reply && reply.version !== replaces ? new AppError('reply_would_overwrite') : null;
}

export async function sendReply(
  deps: Deps,
  actor: Actor,
  reviewId: string,
  input: { text: string; replaces: string | null },
) {
  const text = input.text.replace(/\r\n?/g, '\n');
  const { replaces } = input;
  const outcome = await deps.db.tenant(actor, async (tx) => {
    const review = await holdReview(tx, reviewId);
    const { draft, reply, locationId } = review;
    // A second tap finds the first one's work, under way or done.
    if (draft?.state === 'sending' && draft.text === text) return review;
    refuseWhileSending(review);
    if (reply?.text === text && reply.state !== 'rejected') return review;

    const mustWait = await needsApproval(tx, actor);
    const refusal =
      faultOf(review, text, replaces) ?? (mustWait ? null : await obstacleTo(tx, actor, review));
    if (refusal) {
      // Returned rather than thrown, so that the draft is committed.
      if (draft?.text !== text) await writeDraft(deps, tx, actor, review, { text, state: 'draft' });
      return refusal;
    }

    const state = mustWait ? 'awaitingApproval' : 'sending';
    await writeDraft(deps, tx, actor, review, { text, state, replaces, sentBy: actor.userId });
    if (!mustWait)
      await deps.queue.enqueue(tx, sendReplyJob, { workspaceId: actor.workspaceId, reviewId });
    if (mustWait !== (draft?.state === 'awaitingApproval')) {
      const summary = mustWait ? 'submitted a reply for approval' : 'approved a reply';
      await recordActivity(deps, tx, actor, { kind: 'reply', summary, locationId });
    }
    return readReview(tx, reviewId);
  });
  if (outcome instanceof AppError) throw outcome;
  return outcome;
}

function explain(error: unknown): never {
  if (!(error instanceof GoogleError)) throw error;
  if (error.problem === 'reconnect') throw new AppError('reconnect_required');
  throw new AppError('provider_failed', 'Google did not confirm the deletion. Please try again.');
}

/** Deletes only the reply that the user saw. */
export async function removeReply(deps: Deps, actor: Actor, reviewId: string, version: string) {
  const { db } = deps;
  const target = await db.tenant(actor, async (tx) => {
    const review = await readReview(tx, reviewId);
    if (await needsApproval(tx, actor)) {
      throw new AppError(
        'forbidden',
        'Replies need approval here, so only a manager can delete one.',
      );
    }
    refuseWhileSending(review);
    const obstacle = await obstacleTo(tx, actor, review);
    if (obstacle) throw obstacle;
    return (await readTarget(tx, reviewId))!;
  });

  const google = googleFor(deps, target.connectionId);
  const live = await getReview(google, target, target.googleId).catch(explain);
  if (!live) throw new AppError('conflict', 'Google no longer has this review.');
  const isUnseen = live.reply && versionOf(live.reply.text) !== version;
  if (live.reply && !isUnseen) await deleteReply(google, target, target.googleId).catch(explain);

  const review = await db.tenant(actor, async (tx) => {
    await storeOne(deps, tx, target, isUnseen ? live : { ...live, reply: null });
    if (live.reply && !isUnseen) {
      const { locationId } = target;
      await recordActivity(deps, tx, actor, {
        kind: 'reply',
        summary: 'deleted a reply',
        locationId,
      });
    }
    return readReview(tx, reviewId);
  });
  if (isUnseen)
    throw new AppError(
      'reply_would_overwrite',
      'The reply has changed on Google. Read it before you delete it.',
    );
  return review;
}
