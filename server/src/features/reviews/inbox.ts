import type { Selection } from '@local-seo/core/api/common';
import type { ReviewCursor, ReviewFilter, ReviewPage } from '@local-seo/core/api/reviews';
import type { ReviewStatus } from '@local-seo/core/reviews/reply';
import { and, eq, inArray, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { locations } from '../locations/schema';
import { isActive, selectedIds } from '../locations/selection';
import { isPresent, isUnanswered, writtenIn } from './figures';
import { readReviews } from './read';
import { replyAssignments, replyDrafts, reviews } from './schema';
import { newestFirst, searchIds } from './search';

const PAGE_SIZE = 30;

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
