/** `fixing` and `failed` count as open. */
export const issueStates = ['open', 'fixing', 'fixed', 'failed'] as const;
export type IssueState = (typeof issueStates)[number];

/** What a crawl can find to have become of an issue. */
export const issueChanges = ['new', 'reopened', 'fixed', 'retired'] as const;
export type IssueChange = (typeof issueChanges)[number];

export const crawlStates = ['queued', 'crawling', 'done', 'failed', 'cancelled'] as const;
export type CrawlState = (typeof crawlStates)[number];

export const isRunning = (state: CrawlState | undefined) =>
  state === 'queued' || state === 'crawling';

/** One site goes by several addresses: with and without `https`, `www` and a last slash. */
export const siteLabel = (url: string) =>
  url.replace(/^https?:\/\/(www\.)?/, '').replace(/\/$/, '');
