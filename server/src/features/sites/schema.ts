import type { Cms, PageState } from '@local-seo/audit/audit-result';
import { issueTypes } from '@local-seo/core/audit-issues';
import { crawlStates, issueChanges, issueStates } from '@local-seo/core/sites';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { id, instant } from '../../platform/database/columns';
import { tenantPolicy, unlimited } from '../../platform/database/tenancy';
import { locationId, locationPolicy } from '../locations/schema';
import { workspaceId } from '../workspaces/schema';

/** A limited member sees the sites of their locations: `site_locations` hides the other links. */
export const visibleSite = (column: string) =>
  sql`(${unlimited} or ${sql.raw(column)} in (select site_id from site_locations))`;

const count = () => integer().notNull().default(0);

export const sites = pgTable(
  'sites',
  {
    id: id(),
    workspaceId: workspaceId(),
    /** Where the typed address led. */
    url: text().notNull(),
    /** `siteLabel(url)`. */
    label: text().notNull(),
    /** What the pages look like they were made with, whether or not it is connected. */
    cmsType: text().$type<Cms>(),
    maxPages: integer().notNull(),
    checkExternal: boolean().notNull(),
    weekly: boolean().notNull(),
    createdAt: instant().notNull(),
    /** When the latest audit with a result finished. */
    lastCrawlAt: instant(),
    // Sums over the site's pages, kept by `retallySite`.
    healthScore: integer(),
    pagesCrawled: count(),
    openIssues: count(),
    fixedIssues: count(),
    ignoredIssues: count(),
  },
  (table) => [unique().on(table.workspaceId, table.label), tenantPolicy(visibleSite('id'))],
);

/** For a row that goes when its site is removed. */
export const siteId = () =>
  uuid()
    .notNull()
    .references(() => sites.id, { onDelete: 'cascade' });

/** The policy of a table with `workspace_id` and `site_id`. */
export const sitePolicy = () => tenantPolicy(visibleSite('site_id'));

export const siteLocations = pgTable(
  'site_locations',
  { siteId: siteId(), locationId: locationId(), workspaceId: workspaceId() },
  (table) => [
    primaryKey({ columns: [table.siteId, table.locationId] }),
    index().on(table.locationId),
    locationPolicy(),
  ],
);

export const crawlIsRunning = sql`state in ('queued', 'crawling')`;

export const crawls = pgTable(
  'crawls',
  {
    id: id(),
    workspaceId: workspaceId(),
    siteId: siteId(),
    state: text({ enum: crawlStates }).notNull(),
    queuedAt: instant().notNull(),
    startedAt: instant(),
    /** Renewed while it runs. One that falls silent has crashed, and loses the lock. */
    heartbeatAt: instant(),
    /** From then on it cannot be cancelled, since half a result would be worse than either. */
    storingAt: instant(),
    finishedAt: instant(),
    pagesCrawled: count(),
    addressesDone: count(),
    addressesKnown: count(),
    /** Why it failed, or why it stopped short of the whole site. */
    message: text(),
    healthScore: integer(),
  },
  (table) => [
    uniqueIndex('crawl_lock').on(table.siteId).where(crawlIsRunning),
    index().on(table.siteId, table.queuedAt),
    sitePolicy(),
  ],
);

/** The latest crawl's pages, and earlier ones that have issues. */
export const pages = pgTable(
  'pages',
  {
    /** Derived from the site and the address. */
    id: uuid().primaryKey(),
    workspaceId: workspaceId(),
    siteId: siteId(),
    url: text().notNull(),
    /** The last crawl that dealt with it. */
    crawlId: uuid().notNull(),
    /** Null if that crawl did not come across it. */
    state: text().$type<PageState>(),
    status: integer(),
    title: text(),
    description: text(),
    problem: text(),
    // This page's part of the site's sums, so that changing one issue reads one page's issues.
    penalty: count(),
    openIssues: count(),
    fixedIssues: count(),
    ignoredIssues: count(),
  },
  (table) => [index().on(table.siteId, table.crawlId), sitePolicy()],
);

export const issues = pgTable(
  'issues',
  {
    /** Derived from the page, the rule and the element, so it is the same in every crawl. */
    id: uuid().primaryKey(),
    // Deleting a workspace or a site reaches issues through their pages, and every further key
    // would slow the storing of a crawl.
    workspaceId: uuid().notNull(),
    siteId: uuid().notNull(),
    pageId: uuid()
      .notNull()
      .references(() => pages.id, { onDelete: 'cascade' }),
    pageUrl: text().notNull(),
    type: text({ enum: issueTypes }).notNull(),
    rule: text().notNull(),
    weight: integer().notNull(),
    /** Which of several things on the page. For alt text, the image's absolute address. */
    element: text(),
    relatedUrl: text(),
    detail: text(),
    currentValue: text(),
    proposedValue: text(),
    /** A user wrote the proposed value, so crawls keep it. */
    edited: boolean().notNull().default(false),
    state: text({ enum: issueStates }).notNull(),
    /** Last changed by `setIssueState`. A crawl that began before then knows no better. */
    stateSetAt: instant(),
    foundAt: instant().notNull(),
    fixedAt: instant(),
    ignored: boolean().notNull().default(false),
    /** Its page is gone. It counts as neither open nor fixed. */
    retired: boolean().notNull().default(false),
    change: text({ enum: issueChanges }).notNull(),
    /** The crawl that found that change. */
    changedIn: uuid().notNull(),
  },
  (table) => [index().on(table.pageId), index().on(table.siteId, table.rule), sitePolicy()],
);
