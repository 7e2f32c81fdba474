import type { IssueType, Severity } from '@local-seo/core/audit-issues';
import type { Profile } from '@local-seo/core/profile';
import type { Dispatcher } from 'undici';

/** What an audit reads of a linked Google profile. A whole `Profile` fits. */
export type Business = Pick<
  Profile,
  'title' | 'address' | 'country' | 'serviceAreaOnly' | 'phone' | 'website'
>;

export interface AuditProgress {
  pagesCrawled: number;
  /** Addresses requested so far, of `total` known. Both count images and files too. */
  done: number;
  total: number;
}

export interface AuditOptions {
  /** As typed: `example.com` will do. */
  url: string;
  dispatcher: Dispatcher;
  maxPages?: number;
  concurrency?: number;
  userAgent?: string;
  /** Also check links and images that point to other sites. */
  external?: boolean;
  businesses?: Business[];
  /** Cancelling rejects the audit with the signal's reason. */
  signal?: AbortSignal;
  /** Called at most a few times a second. */
  onProgress?: (progress: AuditProgress) => void;
}

/**
 * - `fetched`: read and judged. Only these have issues and count as crawled.
 * - `gone`: 404, 410, or a not-found screen with status 200.
 * - `failed`: a failure that may pass, such as a timeout or a 503.
 * - `blocked`: a bot challenge, a sign-in, or robots.txt.
 */
export type PageState = 'fetched' | 'redirected' | 'gone' | 'failed' | 'blocked' | 'needsRendering';

export interface AuditedPage {
  url: string;
  state: PageState;
  status: number | null;
  title: string | null;
  description: string | null;
  canonical: string | null;
  h1: string[];
  redirectsTo: string | null;
  /** Why the page was not judged, in a user's words. */
  problem: string | null;
}

/** `pageUrl`, `rule` and `element` identify an issue, within a crawl and across crawls. */
export interface AuditIssue {
  type: IssueType;
  rule: string;
  severity: Severity;
  weight: number;
  pageUrl: string;
  /** Which of several things on the page: an image's or a link's absolute address, say. */
  element: string | null;
  currentValue: string | null;
  /** Null when the page gives nothing to draw on, so that the user has to write one. */
  proposedValue: string | null;
  /** One sentence on this case, such as "Also used by /about/." */
  detail: string | null;
  /** Another address that the finding rests on: a link's target, or a duplicate's twin. */
  relatedUrl: string | null;
}

/** Only `complete` and `capped` audits have a score and issues. */
export type AuditOutcome = 'complete' | 'capped' | 'blocked' | 'needsRendering' | 'unreachable';

export type Cms = 'wordpress' | 'shopify' | 'webflow';

/** Plain data, so that it can cross a thread or be stored as JSON. */
export interface AuditResult {
  /** Where the start address led. */
  siteUrl: string;
  outcome: AuditOutcome;
  /** For any outcome but `complete`, the cause in a user's words. */
  message: string | null;
  cms: Cms | null;
  healthScore: number | null;
  pagesCrawled: number;
  pages: AuditedPage[];
  issues: AuditIssue[];
  /** Complete, and nothing failed to load that could hold the only link to another page. */
  sawWholeSite: boolean;
  /** Addresses that were found but gave no lasting answer, or were not asked. */
  unchecked: string[];
  /** Rules that were not applied, because they need more of the site than this crawl saw. */
  undecidedRules: string[];
}
