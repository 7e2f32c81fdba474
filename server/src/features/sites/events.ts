import { defineEvent, defineJob } from '../../platform/jobs';

interface Crawl {
  workspaceId: string;
  siteId: string;
  crawlId: string;
}

/** An audit's result is stored. The reopened issues had been fixed, and are back. */
export const crawlStored = defineEvent<Crawl & { reopenedIssueIds: string[] }>('crawl-stored');

export const crawlJob = defineJob<Crawl>('crawl-site', { concurrency: 2, retries: 2 });
