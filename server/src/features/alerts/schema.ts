import { alertKinds } from '@local-seo/core/alerts';
import type { Alert, AlertSettings, AlertTarget } from '@local-seo/core/api/alerts';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { id, instant } from '../../platform/database/columns';
import { tenantPolicy, unlimited, visibleLocation } from '../../platform/database/tenancy';
import { sessions } from '../auth/schema';
import { locations } from '../locations/schema';
import { memberKey, workspaceId } from '../workspaces/schema';

/** An order's alert is seen by those who see the order, whatever it covers. */
const visibleTarget = sql`case when target->>'type' = 'order'
  then ${unlimited} or (target->>'orderId')::uuid in (select id from orders)
  else ${visibleLocation('location_id')} end`;

/** One member's copy of an alert. Each has their own thresholds, and reads in their own time. */
export const alerts = pgTable(
  'alerts',
  {
    id: id(),
    /** The inbox's order: many alerts share one instant. */
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    workspaceId: workspaceId(),
    userId: uuid().notNull(),
    key: text().notNull(),
    kind: text({ enum: alertKinds }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    target: jsonb().$type<AlertTarget>().notNull(),
    swing: jsonb().$type<Alert['swing']>(),
    locationId: uuid().references(() => locations.id, { onDelete: 'cascade' }),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    /** Null once it has been pushed, or given up on. */
    pushDueAt: instant(),
  },
  (table) => [
    unique().on(table.workspaceId, table.userId, table.key),
    index().on(table.workspaceId, table.userId, table.position),
    index().on(table.locationId),
    index()
      .on(table.pushDueAt)
      .where(sql`push_due_at is not null`),
    memberKey('alerts_member', table),
    tenantPolicy(visibleTarget),
  ],
);

export const alertSettings = pgTable(
  'alert_settings',
  {
    workspaceId: workspaceId(),
    userId: uuid().notNull(),
    /** What differs from the defaults. */
    chosen: jsonb().$type<Partial<AlertSettings>>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.workspaceId, table.userId] }),
    memberKey('alert_settings_member', table),
    tenantPolicy(),
  ],
);

/** A token belongs to one signed-in device, so signing out or revoking the device releases it. */
export const pushTokens = pgTable('push_tokens', {
  token: text().primaryKey(),
  sessionId: uuid()
    .notNull()
    .unique()
    .references(() => sessions.id, { onDelete: 'cascade' }),
});

/** A sent push whose receipt has not been read yet. */
export const pushTickets = pgTable(
  'push_tickets',
  {
    id: text().primaryKey(),
    token: text()
      .notNull()
      .references(() => pushTokens.token, { onDelete: 'cascade' }),
    sentAt: instant().notNull(),
  },
  (table) => [index().on(table.token)],
);
