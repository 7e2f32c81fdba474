import { activityKinds } from '@local-seo/core/api/team';
import { roles } from '@local-seo/core/roles';
import { sql } from 'drizzle-orm';
import {
  boolean,
  foreignKey,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import { id, instant } from '../../platform/database/columns';
import { currentWorkspace, rowPolicy, tenantPolicy } from '../../platform/database/tenancy';

export const workspaces = pgTable(
  'workspaces',
  {
    id: id(),
    name: text().notNull(),
    createdBy: uuid().references((): AnyPgColumn => users.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
  },
  () => [rowPolicy(sql`id = ${currentWorkspace}`)],
);

/** The column that every tenant table has. Deleting a workspace deletes all that it owns. */
export const workspaceId = () =>
  uuid()
    .notNull()
    .references(() => workspaces.id, { onDelete: 'cascade' });

export const users = pgTable(
  'users',
  { id: id(), email: text(), name: text(), createdAt: instant().notNull() },
  () => [rowPolicy(sql`id in (select user_id from members)`)],
);

/** For a row that is a person's own, and goes when their account does. */
export const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** For who did something: the row outlives their account. */
export const byUser = () => uuid().references(() => users.id, { onDelete: 'set null' });

export const members = pgTable(
  'members',
  {
    workspaceId: workspaceId(),
    userId: userId(),
    role: text({ enum: roles }).notNull(),
    /** Sees only the locations of their `memberGroups`, and none if those are deleted. */
    limited: boolean().notNull().default(false),
    joinedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.workspaceId, table.userId] }),
    index().on(table.userId),
    tenantPolicy(),
  ],
);

/** For a row that goes when its user leaves its workspace. */
export const memberKey = (name: string, table: Record<'workspaceId' | 'userId', AnyPgColumn>) =>
  foreignKey({
    name,
    columns: [table.workspaceId, table.userId],
    foreignColumns: [members.workspaceId, members.userId],
  }).onDelete('cascade');

export const activity = pgTable(
  'activity',
  {
    id: id(),
    workspaceId: workspaceId(),
    userId: byUser(),
    kind: text({ enum: activityKinds }).notNull(),
    summary: text().notNull(),
    /** Whose name follows the summary. It is no text, so that it goes with their account. */
    aboutUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** No foreign key: the entry outlives the location. */
    locationId: uuid(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.workspaceId, table.at, table.id), tenantPolicy()],
);
