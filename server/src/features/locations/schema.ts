import { googleProblems } from '@local-seo/core/google-problems';
import type { Profile } from '@local-seo/core/profile';
import { sql } from 'drizzle-orm';
import {
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { id, instant } from '../../platform/database/columns';
import {
  tenantPolicy,
  unlimited,
  visibleGroup,
  visibleLocation,
} from '../../platform/database/tenancy';
import { connections } from '../connections/schema';
import { memberKey, workspaceId } from '../workspaces/schema';

const connectionId = () =>
  uuid()
    .notNull()
    .references(() => connections.id, { onDelete: 'cascade' });

/** How listing a connection's profiles last went. A connection without a row is being listed. */
export const profileListings = pgTable(
  'profile_listings',
  {
    connectionId: connectionId().primaryKey(),
    workspaceId: workspaceId(),
    problem: text({ enum: googleProblems }),
    dueAt: instant().notNull(),
  },
  () => [tenantPolicy(unlimited)],
);

/** Every profile that a connection can see, imported or not. */
export const googleProfiles = pgTable(
  'google_profiles',
  {
    connectionId: connectionId(),
    googleName: text().notNull(),
    workspaceId: workspaceId(),
    accountName: text().notNull(),
    accountTitle: text().notNull(),
    profile: jsonb().$type<Profile>().notNull(),
    fetchedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.connectionId, table.googleName] }),
    index().on(table.workspaceId, table.googleName),
    tenantPolicy(unlimited),
  ],
);

export const locations = pgTable(
  'locations',
  {
    id: id(),
    workspaceId: workspaceId(),
    /** `locations/123`. */
    googleName: text().notNull(),
    /** `accounts/456`, which the reviews API needs. */
    accountName: text().notNull(),
    connectionId: uuid().references(() => connections.id, { onDelete: 'set null' }),
    title: text().notNull(),
    /** Null once purged. */
    profile: jsonb().$type<Profile>(),
    fetchedAt: instant().notNull(),
    importedAt: instant().notNull(),
    archivedAt: instant(),
  },
  (table) => [
    unique().on(table.workspaceId, table.googleName),
    index().on(table.connectionId),
    tenantPolicy(visibleLocation('id')),
  ],
);

/** For a row that goes when its location is deleted. */
export const locationId = () =>
  uuid()
    .notNull()
    .references(() => locations.id, { onDelete: 'cascade' });

/** The policy of a table with `workspace_id` and `location_id`. */
export const locationPolicy = () => tenantPolicy(visibleLocation('location_id'));

export const groups = pgTable(
  'groups',
  { id: id(), workspaceId: workspaceId(), name: text().notNull() },
  (table) => [
    uniqueIndex('groups_name').on(table.workspaceId, sql`lower(${table.name})`),
    tenantPolicy(visibleGroup('id')),
  ],
);

const groupId = () =>
  uuid()
    .notNull()
    .references(() => groups.id, { onDelete: 'cascade' });

export const groupLocations = pgTable(
  'group_locations',
  { groupId: groupId(), locationId: locationId(), workspaceId: workspaceId() },
  (table) => [
    primaryKey({ columns: [table.groupId, table.locationId] }),
    index().on(table.locationId),
    tenantPolicy(visibleGroup('group_id')),
  ],
);

export const memberGroups = pgTable(
  'member_groups',
  { workspaceId: workspaceId(), userId: uuid().notNull(), groupId: groupId() },
  (table) => [
    primaryKey({ columns: [table.workspaceId, table.userId, table.groupId] }),
    memberKey('member_groups_member', table),
    tenantPolicy(unlimited),
  ],
);
