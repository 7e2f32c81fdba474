import type { Currency } from '@local-seo/core/money';
import { orderStates, products, type BuyPlatform, type OrderLine } from '@local-seo/core/orders';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  jsonb,
  pgPolicy,
  pgRole,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { id, instant } from '../../platform/database/columns';
import { rowPolicy, TENANT_ROLE, tenantPolicy, unlimited } from '../../platform/database/tenancy';
import { visibleSite } from '../sites/schema';
import { byUser, workspaceId } from '../workspaces/schema';

const currency = () => text().$type<Currency>().notNull();

export const prices = pgTable(
  'prices',
  {
    product: text({ enum: products }).primaryKey(),
    unitCents: integer(),
    currency: currency(),
    /** Where Buy is switched on. */
    platforms: text().array().$type<BuyPlatform[]>().notNull(),
  },
  () => [
    check('prices_positive', sql`unit_cents > 0`),
    pgPolicy('read', { for: 'select', to: pgRole(TENANT_ROLE).existing(), using: sql`true` }),
  ],
);

const inOwnScope = sql`(${unlimited} or case
  when site_id is null then cardinality(location_ids) > 0 and location_ids <@ array(select id from locations)
  else ${visibleSite('site_id')} end)`;

export const orders = pgTable(
  'orders',
  {
    id: id(),
    number: integer().generatedAlwaysAsIdentity({ startWith: 1001 }),
    workspaceId: workspaceId(),
    createdBy: byUser(),
    product: text({ enum: products }).notNull(),
    state: text({ enum: orderStates }).notNull(),
    scope: text().notNull(),
    // No foreign keys: an order outlives its site and locations.
    siteId: uuid(),
    locationIds: uuid().array().notNull(),
    lines: jsonb().$type<OrderLine[]>().notNull(),
    quantity: integer().notNull(),
    delivered: integer().notNull().default(0),
    unitCents: integer().notNull(),
    amountCents: integer().notNull(),
    refundedCents: integer().notNull().default(0),
    /** Owed back, but not yet confirmed by Square. */
    refundingCents: integer().notNull().default(0),
    currency: currency(),
    /** Square's id of the payment that paid it. */
    paymentRef: text(),
    receiptUrl: text(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    paidAt: instant(),
    coversUntil: instant(),
  },
  (table) => [
    index().on(table.workspaceId, table.number),
    index().on(table.siteId),
    index().on(table.state),
    check('orders_balance', sql`refunded_cents + refunding_cents <= amount_cents`),
    check('orders_payment', sql`(payment_ref is null) = (state in ('pending', 'failed'))`),
    tenantPolicy(inOwnScope),
  ],
);
export type OrderRow = typeof orders.$inferSelect;

/** For a row that goes with its order. */
export const orderId = () =>
  uuid()
    .notNull()
    .references(() => orders.id, { onDelete: 'cascade' });

/** The policy of a table whose rows are seen by those who see their order. */
const orderPolicy = () => rowPolicy(sql`order_id in (select id from orders)`);

export const orderHistory = pgTable(
  'order_history',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    orderId: orderId(),
    /** The order's state after this entry. */
    state: text({ enum: orderStates }).notNull(),
    note: text().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.orderId), orderPolicy()],
);

// The ledger outlives its order, so it holds only amounts, dates and Square's references.

/** One payment link. An order gets another each time that it is retried after failing. */
export const checkouts = pgTable(
  'checkouts',
  {
    id: id(),
    orderId: uuid().references(() => orders.id, { onDelete: 'set null' }),
    amountCents: integer().notNull(),
    currency: currency(),
    platform: text().$type<BuyPlatform>().notNull(),
    linkRef: text(),
    orderRef: text().unique(),
    url: text(),
    attempt: text({ enum: ['open', 'processing', 'declined'] }).notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    /** When the link could no longer be paid. */
    closedAt: instant(),
    /** When to ask Square next. Null once all is settled. */
    dueAt: instant(),
  },
  (table) => [index().on(table.orderId), index().on(table.dueAt), orderPolicy()],
);
export type Checkout = typeof checkouts.$inferSelect;

export const payments = pgTable(
  'payments',
  {
    ref: text().primaryKey(),
    checkoutId: uuid()
      .notNull()
      .references(() => checkouts.id),
    amountCents: integer().notNull(),
    currency: currency(),
    paidAt: instant().notNull(),
  },
  (table) => [
    index().on(table.checkoutId),
    rowPolicy(sql`checkout_id in (select id from checkouts)`),
  ],
);

/** `owed` is not yet sent. `failed` is still owed, and waits for staff to retry or drop it. */
const refundStates = ['owed', 'pending', 'completed', 'failed', 'dropped'] as const;

export const refunds = pgTable(
  'refunds',
  {
    /** Also the idempotency key. */
    id: id(),
    paymentRef: text()
      .notNull()
      .references(() => payments.ref),
    ref: text().unique(),
    amountCents: integer().notNull(),
    state: text({ enum: refundStates }).notNull(),
    /** Square's code for a refusal. */
    problem: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.paymentRef),
    check('refunds_positive', sql`amount_cents > 0`),
    rowPolicy(sql`payment_ref in (select ref from payments)`),
  ],
);
