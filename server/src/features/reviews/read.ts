import type { Review, ReviewDetail } from '@local-seo/core/api/reviews';
import { found } from '@local-seo/core/errors';
import type { Category } from '@local-seo/core/profile';
import { isHealthBusiness } from '@local-seo/core/reviews/health';
import { and, desc, eq, getTableColumns, isNotNull, ne, sql } from 'drizzle-orm';

import { MINUTE } from '../../platform/clock';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { digest } from '../../platform/secrets';
import { locations } from '../locations/schema';
import { users } from '../workspaces/schema';
import { replyAssignments, replyDrafts, reviews } from './schema';
import { newestFirst } from './search';

const RECENT_REPLIES = 10;

/** Tells one reply from another, and may be kept after the text has to go. */
export const versionOf = (replyText: string) => digest(replyText).slice(0, 16);

export const nameOf = (user: { name: string | null; email: string | null }) =>
  user.name ?? user.email ?? 'A member';

/** Read apart, since most pages name nobody and every join costs planning time. */
async function readPeople(tx: Tx, userIds: (string | null)[]) {
  const ids = userIds.filter((id) => id !== null);
  const rows = ids.length > 0 ? await tx.select().from(users).where(anyOf(users.id, ids)) : [];
  const people = new Map<string | null, { userId: string; name: string }>(
    rows.map((user) => [user.id, { userId: user.id, name: nameOf(user) }]),
  );
  return (userId: string | null) => people.get(userId) ?? null;
}

const { words: _words, ...reviewColumns } = getTableColumns(reviews);

export async function readReviews(tx: Tx, ids: string[]): Promise<Review[]> {
  const rows = await tx
    .select({
      review: reviewColumns,
      connectionId: locations.connectionId,
      name: sql<string>`${locations.title}`,
      phone: sql<string | null>`${locations.profile} ->> 'phone'`,
      website: sql<string | null>`${locations.profile} ->> 'website'`,
      categories: sql<Category[] | null>`${locations.profile} -> 'categories'`,
      draft: { text: replyDrafts.text, state: replyDrafts.state, failure: replyDrafts.failure },
      writer: replyDrafts.writtenBy,
      assignee: replyAssignments.userId,
    })
    .from(reviews)
    // With an inner join, the planner may start from each of thousands of locations.
    .leftJoin(locations, eq(locations.id, reviews.locationId))
    .leftJoin(replyDrafts, eq(replyDrafts.reviewId, reviews.id))
    .leftJoin(replyAssignments, eq(replyAssignments.reviewId, reviews.id))
    .where(anyOf(reviews.id, ids))
    .orderBy(...newestFirst);
  const personOf = await readPeople(
    tx,
    rows.flatMap(({ writer, assignee }) => [writer, assignee]),
  );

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
