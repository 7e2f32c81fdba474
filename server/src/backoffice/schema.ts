// No table here has a policy, so no customer's request can read one.
import { bigint, date, index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { SheetRow } from '../features/growth/sheets';
import { orderId, orders } from '../features/orders/schema';
import { id, instant } from '../platform/database/columns';

/** Those whom an administrator added. Administrators are named by `STAFF_EMAILS` alone. */
export const staff = pgTable('staff', {
  email: text().primaryKey(),
  addedBy: text().notNull(),
  addedAt: instant().notNull(),
});

export const staffSessions = pgTable('staff_sessions', {
  tokenDigest: text().primaryKey(),
  email: text().notNull(),
  expiresAt: instant().notNull(),
});

export const auditTrail = pgTable(
  'audit_trail',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    email: text().notNull(),
    summary: text().notNull(),
    detail: text(),
    /** An entry about an order quotes the customer's data, so it goes when their account does. */
    orderId: uuid().references(() => orders.id, { onDelete: 'cascade' }),
    at: instant().notNull(),
  },
  (table) => [index().on(table.orderId)],
);

export const orderPlans = pgTable('order_plans', {
  orderId: orderId().primaryKey(),
  assignee: text(),
  dueOn: date(),
});

export const orderNotes = pgTable(
  'order_notes',
  {
    id: id(),
    orderId: orderId(),
    email: text().notNull(),
    text: text().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.orderId)],
);

/** An uploaded sheet, between its preview and its import. */
export const pendingImports = pgTable('pending_imports', {
  id: id(),
  orderId: orderId(),
  rows: json().$type<SheetRow[]>().notNull(),
  createdAt: instant().notNull(),
});
