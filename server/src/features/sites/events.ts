import { defineEvent, defineJob } from '../../platform/jobs';

export interface CrawlRef {
  workspaceId: string;
  siteId: string;
  crawlId: string;
}

/** An audit's result is stored. The reopened issues had been fixed or retired, and are back. */
export const crawlStored = defineEvent<CrawlRef & { reopenedIssueIds: string[] }>('crawl-stored');

export const crawlJob = defineJob<CrawlRef>('crawl-site', {
  concurrency: 4,
  retries: 2,
  timeoutSeconds: 12 * 3600,
});

export const siteRemoved = defineEvent<{ workspaceId: string; siteId: string }>('site-removed');
