import { z } from 'zod';

import { parseSiteAddress } from '../audit-address';
import { auditLimits, issueTypes, severities } from '../audit-issues';
import { cmsTypes } from '../cms';
import { crawlStates, issueStates, issueViews } from '../sites';
import { idSchema, instantSchema, locationIdsSchema, selectionSchema } from './common';
import { defineApi } from './endpoint';

const crawlSchema = z.object({
  id: idSchema,
  state: z.enum(crawlStates),
  /** The site has been read and the result is being saved. It is too late to cancel. */
  storing: z.boolean(),
  pagesCrawled: z.int(),
  /** Both count images and files too, and the second grows as links are found. */
  addressesDone: z.int(),
  addressesKnown: z.int(),
  /** Why it failed, or stopped short of the whole site. */
  message: z.string().nullable(),
});
export type Crawl = z.output<typeof crawlSchema>;

const pageLimit = `Enter a whole number from 1 to ${auditLimits.maxPages.toLocaleString('en-US')}.`;

export const siteSettingsSchema = z.object({
  locationIds: locationIdsSchema,
  weekly: z.boolean(),
  checkExternal: z.boolean(),
  maxPages: z.int(pageLimit).min(1, pageLimit).max(auditLimits.maxPages, pageLimit),
});
export type SiteSettings = z.output<typeof siteSettingsSchema>;

export const newSiteSchema = z.object({
  /** As typed: `example.com` will do. */
  url: z.string().superRefine((typed, context) => {
    const address = parseSiteAddress(typed);
    if (!address.ok) context.addIssue(address.problem);
  }),
  locationIds: locationIdsSchema.default([]),
});
export type NewSite = z.output<typeof newSiteSchema>;

const siteSchema = siteSettingsSchema.extend({
  id: idSchema,
  url: z.string(),
  label: z.string(),
  /** What the pages look like they were made with. */
  cmsType: z.enum(cmsTypes).nullable(),
  lastCrawlAt: instantSchema.nullable(),
  healthScore: z.int().nullable(),
  pagesCrawled: z.int(),
  /** Fixed and open. Ignored issues, and those of pages that are gone, are left out. */
  totalIssues: z.int(),
  fixedIssues: z.int(),
  openIssues: z.int(),
  ignoredIssues: z.int(),
  /** The newest, whether it has finished or not. */
  crawl: crawlSchema.nullable(),
});
export type Site = z.output<typeof siteSchema>;

const auditReportSchema = z.object({
  /** Up to 52 audits, oldest first, each with its score when it finished. */
  history: z.array(z.object({ at: instantSchema, healthScore: z.int(), pagesCrawled: z.int() })),
  /** Set when the latest audit stopped short of the whole site. */
  capped: z.string().nullable(),
  /** Null until there are two audits. Each count is the length of the view of that name. */
  changes: z
    .object({
      since: instantSchema,
      new: z.int(),
      reopened: z.int(),
      newlyFixed: z.int(),
      retired: z.int(),
    })
    .nullable(),
  /** Pages that were found but could not be judged, with the first 50. */
  unread: z.object({
    count: z.int(),
    pages: z.array(z.object({ url: z.string(), problem: z.string().nullable() })),
  }),
});
export type AuditReport = z.output<typeof auditReportSchema>;

const ruleSchema = z.object({
  id: z.string(),
  type: z.enum(issueTypes),
  severity: z.enum(severities),
  title: z.string(),
  why: z.string(),
  fix: z.string(),
});
export type Rule = z.output<typeof ruleSchema>;

const issueGroupSchema = z.object({ rule: ruleSchema, count: z.int() });
export type IssueGroup = z.output<typeof issueGroupSchema>;

const issueSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  type: z.enum(issueTypes),
  rule: z.string(),
  pageUrl: z.string(),
  element: z.string().nullable(),
  detail: z.string().nullable(),
  autoFixable: z.boolean(),
  currentValue: z.string().nullable(),
  /** Null when the page gives nothing to draw on. */
  proposedValue: z.string().nullable(),
  state: z.enum(issueStates),
  ignored: z.boolean(),
  retired: z.boolean(),
  foundAt: instantSchema,
  fixedAt: instantSchema.nullable(),
});
export type Issue = z.output<typeof issueSchema>;

const issueDetailSchema = issueSchema.extend({
  rule: ruleSchema,
  /** As the latest audit saw it. */
  page: z.object({ title: z.string().nullable(), description: z.string().nullable() }),
});
export type IssueDetail = z.output<typeof issueDetailSchema>;

const ruleIdSchema = z.string().regex(/^[a-z0-9-]{1,80}$/, 'That is not a rule.');
const viewSchema = z.enum(issueViews).default('open');

const issueQuerySchema = z.object({
  view: viewSchema,
  type: z.enum(issueTypes).optional(),
  rule: ruleIdSchema.optional(),
  offset: z.coerce.number<number>().int().min(0).max(10_000_000).default(0),
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
});
export type IssueQuery = z.output<typeof issueQuerySchema>;

const ignoreSchema = z.union([
  z.object({ ignored: z.boolean(), issueIds: z.array(idSchema).min(1).max(1000) }),
  z.object({ ignored: z.boolean(), rule: ruleIdSchema }),
]);
export type Ignore = z.output<typeof ignoreSchema>;

const params = z.object({ siteId: idSchema });
const issueParams = z.object({ issueId: idSchema });
const read = { access: 'viewer', params } as const;
const manage = { access: 'manager', wholeWorkspace: true } as const;

export const sitesApi = defineApi({
  'GET /sites': {
    summary: 'The websites of a selection, with their health',
    access: 'viewer',
    query: selectionSchema,
    response: z.array(siteSchema),
  },
  'POST /sites': {
    summary: 'Add a website and audit it. One that is already there gains the locations',
    ...manage,
    perMinute: 30,
    body: newSiteSchema,
    response: siteSchema,
  },
  'GET /sites/{siteId}': {
    summary: 'A website, with the progress of its audit',
    ...read,
    response: siteSchema,
  },
  'PATCH /sites/{siteId}': {
    summary: 'Change a website’s locations or audit settings',
    ...manage,
    params,
    body: siteSettingsSchema.partial(),
  },
  'DELETE /sites/{siteId}': {
    summary: 'Remove a website with its audits and issues. Orders are kept',
    ...manage,
    params,
  },
  'POST /sites/{siteId}/crawl': {
    summary: 'Start an audit, unless one is queued or running',
    access: 'manager',
    params,
    perMinute: 60,
  },
  'DELETE /sites/{siteId}/crawl': {
    summary: 'Cancel the audit. The earlier result stays',
    access: 'manager',
    params,
  },
  'GET /sites/{siteId}/report': {
    summary: 'Score history, what changed, and the pages that could not be read',
    ...read,
    response: auditReportSchema,
  },
  'GET /sites/{siteId}/issue-groups': {
    summary: 'Issues counted by rule, by type and then worst first',
    ...read,
    query: z.object({ view: viewSchema }),
    response: z.array(issueGroupSchema),
  },
  'GET /sites/{siteId}/issues': {
    summary: 'One page of issues, by address',
    ...read,
    query: issueQuerySchema,
    response: z.object({ total: z.int(), issues: z.array(issueSchema) }),
  },
  'GET /sites/{siteId}/issues.csv': {
    summary: 'Open, fixed and ignored issues as a spreadsheet',
    ...read,
    perMinute: 20,
    file: 'text/csv; charset=utf-8',
  },
  'POST /sites/{siteId}/ignore': {
    summary: 'Take issues, or all of a rule’s, out of the counts and the score, or put them back',
    access: 'manager',
    params,
    body: ignoreSchema,
  },
  'GET /issues/{issueId}': {
    summary: 'An issue with its rule and page',
    access: 'viewer',
    params: issueParams,
    response: issueDetailSchema,
  },
  'PATCH /issues/{issueId}': {
    summary: 'Edit the proposed value. Later audits keep it',
    access: 'manager',
    params: issueParams,
    body: z.object({ proposedValue: z.string().max(10_000) }),
  },
});
