import type { IssueType } from './audit-issues';

/** `fixing` and `failed` count as open. */
export const issueStates = ['open', 'fixing', 'fixed', 'failed'] as const;
export type IssueState = (typeof issueStates)[number];

/** What a crawl can find to have become of an issue. */
export const issueChanges = ['new', 'reopened', 'fixed', 'retired'] as const;

export const crawlStates = ['queued', 'crawling', 'done', 'failed', 'cancelled'] as const;
export type CrawlState = (typeof crawlStates)[number];

export const isRunning = (state: CrawlState | undefined) =>
  state === 'queued' || state === 'crawling';

/** An audit covers a whole host, with or without `www`, so that is what names a site. */
export const siteLabel = (url: string) => url.replace(/^https?:\/\/(www\.)?|[/?#].*/g, '');

/** Lists of a site's issues. The last four are what changed since the audit before the latest. */
export const issueViews = [
  'open',
  'fixed',
  'ignored',
  'new',
  'reopened',
  'newlyFixed',
  'retired',
] as const;
export type IssueView = (typeof issueViews)[number];

export const issueTypeNames: Record<IssueType, string> = {
  metaTitle: 'Titles',
  metaDescription: 'Descriptions',
  canonical: 'Canonical addresses',
  altText: 'Image alt text',
  other: 'Other issues',
};

const issueStateNames: Record<IssueState, string> = {
  open: 'Open',
  fixing: 'Fixing',
  fixed: 'Fixed',
  failed: 'Fix failed',
};

export function issueStatus(issue: { state: IssueState; ignored: boolean; retired: boolean }) {
  if (issue.retired) return 'Page gone';
  return issue.ignored ? 'Ignored' : issueStateNames[issue.state];
}
