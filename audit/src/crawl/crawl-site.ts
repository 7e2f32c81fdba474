import { setMaxListeners } from 'node:events';
import { parseSiteAddress } from '@local-seo/core/audit-address';
import { auditLimits } from '@local-seo/core/audit-issues';
import type { AuditOptions, Cms } from '../audit-result';
import { defaultUserAgent } from '../http/bounded-fetch';
import { Frontier } from './frontier';
import { crawlLimits } from './limits';
import { keepPage, type Page, type Reading } from './page';
import { PoliteClient } from './polite-client';
import { detectCms } from './recognise';
import { Robots } from './robots';
import { readSitemaps, type SitemapReport } from './sitemaps';
import { maxHops, type Target } from './target';
import { visit, type Visitor } from './visit';

export interface Crawl {
  /** Where the start address led. Nothing else was crawled unless its state is `fetched`. */
  start: Target;
  targets: Map<string, Target>;
  pages: Page[];
  robots: Robots;
  sitemaps: SitemapReport;
  cms: Cms | null;
  /** Why the crawl stopped short, if it did. */
  cappedBecause: string | null;
}

/** Sees each page once, and returns how many findings it has to keep. */
type PageJudge = (page: Page, reading: Reading, isStart: boolean) => number;

const progressEveryMs = 250;

const within = (value: number, max: number) => Math.min(Math.max(1, Math.floor(value)), max);

export function profileLink(website: string | null): string | null {
  const address = parseSiteAddress(website ?? '');
  return address.ok ? address.url : null;
}

async function followStart(url: string, visitor: Visitor): Promise<Target> {
  visitor.frontier.adoptSiteOf(url);
  let start = visitor.frontier.add(url, 'page');
  for (let hop = 0; start; hop++) {
    visitor.frontier.adoptSiteOf(start.url);
    if (start.state !== 'redirected') await visit(start, visitor);
    if (!start.redirect || hop === maxHops) return start;
    start = start.redirect;
  }
  throw new Error(`${url} is not a web address.`);
}

export async function crawlSite(options: AuditOptions, judge: PageJudge): Promise<Crawl> {
  const { dispatcher, userAgent = defaultUserAgent, onProgress, businesses = [] } = options;
  const maxPages = within(options.maxPages ?? auditLimits.defaultPages, auditLimits.maxPages);
  const concurrency = options.concurrency ?? auditLimits.defaultConcurrency;
  const stopping = new AbortController();
  const signal = AbortSignal.any([stopping.signal, options.signal ?? stopping.signal]);
  setMaxListeners(0, signal);

  const maxAddresses = Math.max(crawlLimits.minAddresses, maxPages * crawlLimits.addressesPerPage);
  const frontier = new Frontier(maxAddresses, options.external ?? false);
  const lanes = within(concurrency, auditLimits.maxConcurrency);
  const client = new PoliteClient({ dispatcher, signal }, userAgent, lanes);
  const robots = new Robots(client);
  const deadline = performance.now() + crawlLimits.durationMs;
  const pages: Page[] = [];
  const count = { done: 0, findings: 0, failuresInARow: 0, pagesUnderWay: 0, reportedAt: 0 };
  let cms: Cms | null = null;

  const visitor: Visitor = {
    client,
    robots,
    frontier,
    onPage(target, reading, html) {
      if (pages.length === 0) cms = detectCms(reading, html, reading.headers);
      target.page = keepPage(reading, target, frontier, businesses.length > 0);
      count.findings += judge(target.page, reading, pages.push(target.page) === 1);
    },
  };

  function reasonToStop(): string | null {
    if (client.turnedAway) return 'The site asked us to stop sending requests.';
    if (count.failuresInARow >= crawlLimits.failuresInARow) return 'The site stopped answering.';
    if (count.findings > crawlLimits.findings) return 'The audit reached its limit on issues.';
    return performance.now() > deadline ? 'The audit reached its time limit.' : null;
  }

  async function work(target: Target) {
    const isPage = Number(target.kind === 'page');
    count.pagesUnderWay += isPage;
    await visit(target, visitor);
    count.pagesUnderWay -= isPage;
    count.done++;
    const unanswered = target.failure === 'challenge' || target.failure === 'timeout';
    if (target.page) count.failuresInARow = 0;
    else if (isPage && (unanswered || target.failure === 'connection')) count.failuresInARow++;
    if (performance.now() - count.reportedAt < progressEveryMs) return;
    count.reportedAt = performance.now();
    const total = Math.max(count.done, frontier.queued);
    onProgress?.({ pagesCrawled: pages.length, done: count.done, total });
  }

  async function drain(): Promise<string | null> {
    const running = new Set<Promise<unknown>>();
    for (;;) {
      signal.throwIfAborted();
      const stopped = reasonToStop();
      const hasRoom = pages.length + count.pagesUnderWay < maxPages;
      const next = (hasRoom && frontier.peek('page')) || frontier.peek('file');
      if (next && !stopped && running.size < client.concurrency) {
        const task: Promise<unknown> = work(next).then(() => running.delete(task));
        // The race below reports the first failure; later ones only echo it.
        task.catch(() => {});
        running.add(task);
      } else if (running.size > 0) await Promise.race(running);
      else if (next) return stopped;
      else
        return frontier.peek('page')
          ? `The audit stopped at its limit of ${maxPages} pages.`
          : null;
    }
  }

  try {
    const start = await followStart(options.url, visitor);
    const crawl = { start, targets: frontier.targets, pages, robots, cms };
    if (!start.page) {
      const sitemaps = { found: false, whole: false, failed: false, invalid: [] };
      return { ...crawl, sitemaps, cappedBecause: null };
    }
    for (const { website } of businesses) {
      const url = profileLink(website);
      if (url) frontier.add(url, 'page');
    }
    const sitemaps = await readSitemaps(start.url, maxAddresses / 2, visitor);
    const cappedBecause = (await drain()) ?? frontier.leftOut;
    onProgress?.({ pagesCrawled: pages.length, done: count.done, total: count.done });
    return { ...crawl, sitemaps, cappedBecause };
  } catch (error) {
    options.signal?.throwIfAborted();
    throw error;
  } finally {
    stopping.abort();
  }
}
