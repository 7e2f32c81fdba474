import type { Findings } from '@local-seo/core/api/growth';
import {
  contentKinds,
  growthProducts,
  proofResults,
  type Counts,
  type LineState,
} from '@local-seo/core/growth';
import type { ListingDetails } from '@local-seo/core/growth-forms';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { id, instant } from '../../platform/database/columns';
import { rowPolicy, tenantPolicy, visibleLocation } from '../../platform/database/tenancy';
import { locations } from '../locations/schema';
import { orderId } from '../orders/schema';
import { siteId, sitePolicy, sites, visibleSite } from '../sites/schema';
import { workspaceId } from '../workspaces/schema';

export const directories = pgTable('directories', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  name: text().notNull(),
  domain: text().notNull().unique(),
  countries: text().array().notNull(),
  category: text().notNull(),
  isOffered: boolean().notNull().default(true),
});

/** The part of an order that is for one location or site. It outlives both. */
export const batches = pgTable(
  'growth_batches',
  {
    id: id(),
    workspaceId: workspaceId(),
    orderId: orderId(),
    product: text({ enum: growthProducts }).notNull(),
    locationId: uuid().references(() => locations.id, { onDelete: 'set null' }),
    siteId: uuid().references(() => sites.id, { onDelete: 'set null' }),
    /** The business or site, as it was called when ordered. */
    name: text().notNull(),
    /** What the buyer confirmed for citations. */
    details: jsonb().$type<ListingDetails>(),
    /** From `details`, on one line, so that lists need not read them. */
    address: text().notNull().default(''),
    country: text(),
    /** The lines to make once the order is paid. Null from then on. */
    plan: jsonb().$type<PlannedLine[]>(),
    /** The number of its first line within the order. */
    firstNumber: integer().notNull(),
    /** Kept by `saveLines`, so that 500 locations are summed without reading their lines. */
    counts: jsonb().$type<Counts>().notNull(),
  },
  (table) => [
    index().on(table.workspaceId),
    index().on(table.orderId),
    index().on(table.locationId),
    index().on(table.siteId),
    tenantPolicy(sql`(${visibleLocation('location_id')} or ${visibleSite('site_id')})`),
  ],
);

/** One thing that was bought: a listing, a link or a piece. */
export const lines = pgTable(
  'growth_lines',
  {
    id: id(),
    batchId: uuid()
      .notNull()
      .references(() => batches.id, { onDelete: 'cascade' }),
    orderId: uuid().notNull(),
    number: integer().notNull(),
    state: text().$type<LineState>().notNull(),
    /** The directory, the linking article, or the piece. */
    title: text().notNull(),
    url: text(),
    deliveredOn: date(),
    note: text(),
    reply: text(),

    /** When to fetch `url` next. */
    dueAt: instant(),
    checkedAt: instant(),
    result: text({ enum: proofResults }),
    reason: text(),
    /** Checks that did not find it, since the last that did. */
    misses: integer().notNull().default(0),
    attestedAt: instant(),

    // A listing.
    domain: text(),
    findings: jsonb().$type<Findings>(),

    // A link.
    targetUrl: text(),
    anchor: text(),
    rel: jsonb().$type<string[]>(),
    rating: doublePrecision(),
    provider: text(),
    ratedOn: date(),

    // A piece.
    kind: text({ enum: contentKinds }),
    brief: text(),
    draft: text(),
    revision: integer().notNull().default(0),
  },
  (table) => [
    unique().on(table.orderId, table.number),
    index().on(table.batchId),
    index()
      .on(table.dueAt)
      .where(sql`due_at is not null`),
    rowPolicy(sql`exists (select from growth_batches where growth_batches.id = batch_id)`),
  ],
);
export type Line = typeof lines.$inferSelect;

export interface PlannedLine {
  title: string;
  domain?: string;
  targetUrl?: string;
  anchor?: string;
  kind?: (typeof contentKinds)[number];
  brief?: string;
}

export const domainRatings = pgTable(
  'domain_ratings',
  {
    siteId: siteId(),
    workspaceId: workspaceId(),
    provider: text().notNull(),
    day: date().notNull(),
    rating: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.siteId, table.provider, table.day] }), sitePolicy()],
);
