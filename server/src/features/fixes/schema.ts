import type { CmsConnection } from '@local-seo/core/api/cms';
import { cmsTypes, type Abilities } from '@local-seo/core/cms';
import { fixKinds, fixStates } from '@local-seo/core/fixes';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { id, instant } from '../../platform/database/columns';
import { siteId, sitePolicy } from '../sites/schema';
import { byUser, workspaceId } from '../workspaces/schema';

export const cmsConnections = pgTable(
  'cms_connections',
  {
    siteId: siteId().primaryKey(),
    workspaceId: workspaceId(),
    type: text({ enum: cmsTypes }).notNull(),
    endpoint: text().notNull(),
    /** The whole of `CmsSettings`, as JSON. */
    settingsSealed: text().notNull(),
    status: text().$type<CmsConnection['status']>().notNull(),
    problem: text(),
    abilities: jsonb().$type<Abilities>(),
    testedAt: instant().notNull(),
  },
  () => [sitePolicy()],
);

export const isUnsettled = sql`state not in ('fixed', 'reopened', 'undone')`;

export const fixes = pgTable(
  'fixes',
  {
    id: id(),
    workspaceId: workspaceId(),
    siteId: siteId(),
    /** Every issue about this value. No foreign key: a receipt outlives its issues. */
    issueIds: uuid().array().notNull(),
    kind: text({ enum: fixKinds }).notNull(),
    pageUrl: text().notNull(),
    imageUrl: text(),
    /** Stands for the three above, which can be too long for an index. */
    targetKey: text().notNull(),
    before: text(),
    after: text().notNull(),
    liveValue: text(),
    state: text({ enum: fixStates }).notNull(),
    problem: text(),
    mayPublish: boolean().notNull(),

    /** What comes next, whether it is being applied or undone, and when. */
    step: text({ enum: ['write', 'publish', 'verify'] }).notNull(),
    dueAt: instant(),
    attempts: integer().notNull().default(0),
    /** Counts the times that a user set it going, and makes each a new delivery to a webhook. */
    round: integer().notNull().default(1),
    roundStartedAt: instant().notNull(),

    /** Saved, with `restoreValue`, before the first write. From then on the CMS may have it. */
    startedIn: text({ enum: cmsTypes }),
    /** What the CMS itself held, which may differ from what the page showed. */
    restoreValue: text(),
    isWritten: boolean().notNull().default(false),

    /** The order that covered it when it was written. */
    orderId: uuid(),
    createdBy: byUser(),
    createdAt: instant().notNull(),
    verifiedAt: instant(),
    reopenedAt: instant(),
    undoneAt: instant(),
  },
  (table) => [
    uniqueIndex('one_fix_at_a_time').on(table.siteId, table.targetKey).where(isUnsettled),
    index().on(table.siteId, table.createdAt, table.id),
    index()
      .on(table.dueAt)
      .where(sql`due_at is not null`),
    sitePolicy(),
  ],
);

export type FixRow = typeof fixes.$inferSelect;
