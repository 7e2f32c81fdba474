import type { Selection } from '@local-seo/core/api/common';
import type {
  Review,
  ReviewCursor,
  ReviewDetail,
  ReviewFilter,
  ReviewPage,
} from '@local-seo/core/api/reviews';
import { found } from '@local-seo/core/errors';
import type { Category } from '@local-seo/core/profile';
import { isHealthBusiness } from '@local-seo/core/reviews/health';
import type { ReviewStatus } from '@local-seo/core/reviews/reply';
import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  ne,
  not,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { MINUTE } from '../../platform/clock';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { digest } from '../../platform/secrets';
import { locations } from '../locations/schema';
import { isActive, selectedIds } from '../locations/selection';
import { users } from '../workspaces/schema';
import { isPresent, isUnanswered, writtenIn } from './figures';
import { replyAssignments, replyDrafts, reviews } from './schema';
import { newestFirst, searchIds } from './search';

const PAGE_SIZE = 30;
const RECENT_REPLIES = 10;

/** Tells one reply from another, and may be kept after the text has to go. */
export const versionOf = (replyText: string) => digest(replyText).slice(0, 16);

export const nameOf = (user: { name: string | null; email: string | null }) =>
  user.name ?? user.email ?? 'A member';

const personOf = (user: Pick<typeof users.$inferSelect, 'id' | 'name' | 'email'> | null) =>
  user && { userId: user.id, name: nameOf(user) };

const writers = alias(users, 'writers');
const { words: _words, ...reviewColumns } = getTableColumns(reviews);

async function readReviews(tx: Tx, ids: string[]): Promise<Review[]> {
  const rows = await tx
    .select({
      review: reviewColumns,
      connectionId: locations.connectionId,
      name: locations.title,
      phone: sql<string | null>`${locations.profile} ->> 'phone'`,
      website: sql<string | null>`${locations.profile} ->> 'website'`,
      categories: sql<Category[] | null>`${locations.profile} -> 'categories'`,
      draft: { text: replyDrafts.text, state: replyDrafts.state, failure: replyDrafts.failure },
      writer: { id: writers.id, name: writers.name, email: writers.email },
      assignee: { id: users.id, name: users.name, email: users.email },
    })
    .from(reviews)
    .innerJoin(locations, eq(locations.id, reviews.locationId))
    .leftJoin(replyDrafts, eq(replyDrafts.reviewId, reviews.id))
    .leftJoin(writers, eq(writers.id, replyDrafts.writtenBy))
    .leftJoin(replyAssignments, eq(replyAssignments.reviewId, reviews.id))
    .leftJoin(users, eq(users.id, replyAssignments.userId))
    .where(anyOf(reviews.id, ids))
    .orderBy(...newestFirst);

  return rows.map(({ review, draft, writer, assignee, connectionId, categories, ...business }) => {
    const { id, locationId, rating, author, text, translation, createdAt, updatedAt } = review;
    const { replyText, replyState, repliedAt } = review;
    // Google may move a review's update time when it is answered, which is no edit.
    const isEdited = [createdAt, repliedAt].every(
      (at) => !at || Math.abs(+updatedAt - +at) > MINUTE,
    );
    return {
      id,
      locationId,
      connectionId,
      business: { ...business, isHealth: isHealthBusiness(categories ?? []) },
      rating,
      author,
      text,
      translation,
      createdAt: createdAt.toISOString(),
      editedAt: isEdited ? updatedAt.toISOString() : null,
      removedAt: review.removedAt?.toISOString() ?? null,
      reply:
        replyText !== null && replyState && repliedAt
          ? {
              text: replyText,
              state: replyState,
              violation: review.replyViolation,
              at: repliedAt.toISOString(),
              version: versionOf(replyText),
            }
          : null,
      draft: draft && { ...draft, by: personOf(writer) },
      assignee: personOf(assignee),
    };
  });
}

export async function readReview(tx: Tx, reviewId: string): Promise<ReviewDetail> {
  const review = found((await readReviews(tx, [reviewId]))[0], 'review');
  const { locationId } = review;
  const recent = await tx
    .select({ text: reviews.replyText })
    .from(reviews)
    .where(and(eq(reviews.locationId, locationId), isNotNull(reviews.repliedAt)))
    .orderBy(desc(reviews.repliedAt))
    .limit(RECENT_REPLIES);
  const unsent = await tx
    .select({ text: replyDrafts.text })
    .from(replyDrafts)
    .where(and(eq(replyDrafts.locationId, locationId), ne(replyDrafts.reviewId, reviewId)))
    .orderBy(desc(replyDrafts.updatedAt))
    .limit(RECENT_REPLIES);
  const recentReplies = [...unsent, ...recent].flatMap(({ text }) => text ?? []);
  return { ...review, recentReplies };
}

/** The ids are spelled out so that the planner can weigh them; for All, those left out are fewer. */
async function inSelection(tx: Tx, actor: Actor, selection: Selection) {
  if (selection.location || selection.group || actor.limits) {
    const ids = await selectedIds(tx, selection);
    return ids.length === 1 ? eq(reviews.locationId, ids[0]!) : anyOf(reviews.locationId, ids);
  }
  const archived = await tx.select({ id: locations.id }).from(locations).where(not(isActive));
  return not(
    anyOf(
      reviews.locationId,
      archived.map(({ id }) => id),
    ),
  );
}

function hasStatus(tx: Tx, actor: Actor, status: ReviewStatus | undefined): SQL | undefined {
  // An array is computed first, so the few drafts lead to their reviews and not the other way.
  const isAmong = (ids: SQLWrapper) => sql`${reviews.id} = any(array${ids})`;
  const drafts = tx.select({ id: replyDrafts.reviewId }).from(replyDrafts);
  const assigned = tx.select({ id: replyAssignments.reviewId }).from(replyAssignments);
  switch (status) {
    case undefined:
      return isPresent;
    case 'unreplied':
      return and(isPresent, isUnanswered);
    case 'replied':
      return and(isPresent, not(isUnanswered));
    case 'removed':
      return not(isPresent);
    case 'unsent':
      return isAmong(drafts);
    case 'awaitingApproval':
      return isAmong(drafts.where(eq(replyDrafts.state, 'awaitingApproval')));
    case 'mine':
      return and(
        isPresent,
        isUnanswered,
        isAmong(assigned.where(eq(replyAssignments.userId, actor.userId))),
      );
  }
}

/** Pages go on from the last review of the one before, so a deep page costs what the first does. */
export const listReviews = (
  { db }: Deps,
  actor: Actor,
  filter: ReviewFilter & { after?: ReviewCursor },
  size = PAGE_SIZE,
) =>
  db.tenant(actor, async (tx): Promise<ReviewPage> => {
    const { ratings, search, after } = filter;
    const where = and(
      await inSelection(tx, actor, filter),
      writtenIn(filter),
      ratings && inArray(reviews.rating, ratings),
      hasStatus(tx, actor, filter.status),
      after && sql`(${reviews.createdAt}, ${reviews.id}) < (${after[0]}, ${after[1]})`,
    );
    const ids = search
      ? await searchIds(tx, { workspaceId: actor.workspaceId, search, ratings }, where, size + 1)
      : (
          await tx
            .select({ id: reviews.id })
            .from(reviews)
            .where(where)
            .orderBy(...newestFirst)
            .limit(size + 1)
        ).map(({ id }) => id);
    const page = await readReviews(tx, ids.slice(0, size));
    const last = ids.length > size && page.at(-1);
    return { reviews: page, next: last ? `${last.createdAt}_${last.id}` : null };
  });
