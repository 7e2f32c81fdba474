import { comparisons } from '@local-seo/core/periods';
import { DEFAULT_REPORT_COLOR, emailKinds } from '@local-seo/core/reports';
import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { id, instant } from '../../platform/database/columns';
import { tenantPolicy, visibleGroup, visibleLocation } from '../../platform/database/tenancy';
import { groups, locations } from '../locations/schema';
import { memberKey, userId, workspaceId } from '../workspaces/schema';

export const reportBrands = pgTable(
  'report_brands',
  {
    workspaceId: workspaceId().primaryKey(),
    name: text().notNull().default(''),
    color: text().notNull().default(DEFAULT_REPORT_COLOR),
    /** A PNG, as a `data:` address. */
    logo: text(),
  },
  () => [tenantPolicy()],
);

/** A row goes with its location or group. Left behind with neither, it would mean All. */
const delivery = () => ({
  id: id(),
  workspaceId: workspaceId(),
  /** Its maker, with whose present access the report is read. */
  userId: userId(),
  locationId: uuid().references(() => locations.id, { onDelete: 'cascade' }),
  groupId: uuid().references(() => groups.id, { onDelete: 'cascade' }),
  tokenSealed: text().notNull(),
  tokenDigest: text().notNull().unique(),
  createdAt: instant().notNull(),
});

const deliveryPolicy = () =>
  tenantPolicy(
    sql`(location_id is null or ${visibleLocation('location_id')})
      and (group_id is null or ${visibleGroup('group_id')})`,
  );

export const reportLinks = pgTable(
  'report_links',
  {
    ...delivery(),
    name: text().notNull(),
    fromDay: date(),
    toDay: date(),
    days: integer(),
    compare: text({ enum: comparisons }).notNull(),
    expiresAt: instant().notNull(),
    lastOpenedAt: instant(),
  },
  (table) => [
    check('report_links_one_client', sql`num_nonnulls(location_id, group_id) = 1`),
    index().on(table.workspaceId),
    memberKey('report_links_member', table),
    deliveryPolicy(),
  ],
);

/** Its token is the one that unsubscribes. */
export const reportEmails = pgTable(
  'report_emails',
  {
    ...delivery(),
    kind: text({ enum: emailKinds }).notNull(),
    address: text().notNull(),
    /** Null once the recipient has unsubscribed. */
    dueAt: instant(),
    lastSentAt: instant(),
    problem: text(),
  },
  (table) => [
    uniqueIndex('report_emails_once').on(
      table.workspaceId,
      table.address,
      table.kind,
      sql`coalesce(location_id, group_id, user_id)`,
    ),
    index().on(table.dueAt),
    memberKey('report_emails_member', table),
    deliveryPolicy(),
  ],
);

export type LinkRow = typeof reportLinks.$inferSelect;
export type EmailRow = typeof reportEmails.$inferSelect;
