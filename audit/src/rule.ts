import type { IssueType, Severity } from '@local-seo/core/audit-issues';
import type { Page, Reading } from './crawl/page';
import type { Site } from './site';

export interface Finding {
  element?: string | null;
  current?: string | null;
  /** Titles and descriptions are drafted afterwards, when every value in use is known. */
  proposed?: string | null;
  detail?: string;
  related?: string;
}

export type Verdict = Finding | Finding[] | false | null | undefined;

export interface Rule {
  id: string;
  type: IssueType;
  severity: Severity;
  title: string;
  why: string;
  fix: string;
  /**
   * `searchable` leaves out noindex pages and copies of another page. `start` is for faults of
   * the whole site, which are reported once. The default is every page.
   */
  on?: 'searchable' | 'start';
  /** Without these the rule cannot be sure, so it is not applied. */
  needs?: ('wholeSite' | 'sitemaps')[];
  /** Runs during the crawl, on everything that one page holds. */
  checkPage?(reading: Reading): Verdict;
  /** Runs after the crawl, on what was kept of the page and of all the others. */
  checkSite?(page: Page, site: Site): Verdict;
}
