import { googleProblems } from '@local-seo/core/google-problems';
import { draftStates, replyStates, sendFailures, tones } from '@local-seo/core/reviews/reply';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  foreignKey,
  index,
  integer,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { id, instant } from '../../platform/database/columns';
import { tenantPolicy } from '../../platform/database/tenancy';
import { locationId, locationPolicy } from '../locations/schema';
import { byUser, members, workspaceId } from '../workspaces/schema';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/**
 * Only Google's content, so a purge deletes whole rows. An id follows from the location and
 * Google's id, so drafts, which have no key to this table, find their review again afterwards.
 */
export const reviews = pgTable(
  'reviews',
  {
    id: uuid().primaryKey(),
    workspaceId: workspaceId(),
    locationId: locationId(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    fetchedAt: instant().notNull(),
    /** When it was first answered. Null without a reply, or with a rejected one. */
    answeredAt: instant(),
    repliedAt: instant(),
    removedAt: instant(),
    rating: smallint(),
    googleId: text().notNull(),
    author: text(),
    text: text(),
    translation: text(),
    replyText: text(),
    replyState: text({ enum: replyStates }),
    replyViolation: text(),
    /** See `search.ts`. */
    words: tsvector().notNull(),
  },
  ({ id, workspaceId, locationId, createdAt, rating, words }) => [
    index('reviews_newest').on(workspaceId, createdAt, id),
    index('reviews_of_location').on(locationId, createdAt, id),
    index('reviews_by_rating').on(workspaceId, rating, createdAt, id),
    index('reviews_unanswered')
      .on(workspaceId, createdAt, id)
      .where(sql`answered_at is null`),
    index('reviews_removed')
      .on(workspaceId, createdAt, id)
      .where(sql`removed_at is not null`),
    index('reviews_words').using('gin', words),
    locationPolicy(),
  ],
);

/** A location's standing over all time, kept in step with its reviews. */
export const reviewTotals = pgTable(
  'review_totals',
  {
    locationId: locationId().primaryKey(),
    workspaceId: workspaceId(),
    count: integer().notNull(),
    rated: integer().notNull(),
    stars: integer().notNull(),
    unanswered: integer().notNull(),
  },
  (table) => [index().on(table.workspaceId), locationPolicy()],
);

/** How fetching last went. A location without a row is due for its whole history. */
export const reviewSyncs = pgTable(
  'review_syncs',
  {
    locationId: locationId().primaryKey(),
    workspaceId: workspaceId(),
    /** Every review written or edited before this has been fetched. */
    polledAt: instant(),
    /** Null keeps it out of its account's batches until it has been listed by itself. */
    pollDueAt: instant(),
    listDueAt: instant().notNull(),
    /** When all of its reviews were last fetched. */
    completeAt: instant(),
    /** How many more reviews Google counted then than it listed. */
    unlisted: integer().notNull().default(0),
    triedAt: instant().notNull(),
    failures: smallint().notNull(),
    problem: text({ enum: googleProblems }),
  },
  (table) => [index().on(table.workspaceId), locationPolicy()],
);

export const replyDrafts = pgTable(
  'reply_drafts',
  {
    reviewId: uuid().primaryKey(),
    workspaceId: workspaceId(),
    locationId: locationId(),
    text: text().notNull(),
    state: text({ enum: draftStates }).notNull(),
    failure: text({ enum: sendFailures }),
    /** The version of the reply that the sender saw. */
    replaces: text(),
    writtenBy: byUser(),
    sentBy: byUser(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.workspaceId), index().on(table.locationId), locationPolicy()],
);

export const replyAssignments = pgTable(
  'reply_assignments',
  {
    reviewId: uuid().primaryKey(),
    workspaceId: workspaceId(),
    locationId: locationId(),
    userId: uuid().notNull(),
  },
  (table) => [
    foreignKey({
      name: 'reply_assignments_member',
      columns: [table.workspaceId, table.userId],
      foreignColumns: [members.workspaceId, members.userId],
    }).onDelete('cascade'),
    index().on(table.workspaceId, table.userId),
    index().on(table.locationId),
    locationPolicy(),
  ],
);

export const replySettings = pgTable(
  'reply_settings',
  {
    workspaceId: workspaceId().primaryKey(),
    tone: text({ enum: tones }).notNull(),
    signOff: text().notNull(),
    requireApproval: boolean().notNull(),
  },
  () => [tenantPolicy()],
);

export const savedReplies = pgTable(
  'saved_replies',
  { id: id(), workspaceId: workspaceId(), name: text().notNull(), text: text().notNull() },
  (table) => [
    uniqueIndex('saved_replies_name').on(table.workspaceId, sql`lower(${table.name})`),
    tenantPolicy(),
  ],
);
