import { setMaxListeners } from 'node:events';
import { auditLimits } from '@local-seo/core/audit-issues';
import type { AuditOptions, Cms } from '../audit-result';
import { defaultUserAgent } from '../http/bounded-fetch';
import { drain, type Tally } from './drain';
import { Frontier } from './frontier';
import { crawlLimits } from './limits';
import { keepPage, type Page, type Reading } from './page';
import { PoliteClient } from './polite-client';
import { detectCms } from './recognise';
import { Robots } from './robots';
import { readSitemaps, type SitemapReport } from './sitemaps';
import { followStart, profileLink } from './start';
import type { Target } from './target';
import type { Visitor } from './visit';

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

const bytesPerFinding = 500;

const within = (value: number, max: number) => Math.min(Math.max(1, Math.floor(value)), max);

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
  const pages: Page[] = [];
  const tally: Tally = { pages: 0, keptBytes: 0 };
  let cms: Cms | null = null;

  const visitor: Visitor = {
    client,
    robots,
    frontier,
    onPage(target, reading, html) {
      if (pages.length === 0) cms = detectCms(reading, html, reading.headers);
      target.page = keepPage(reading, target, frontier, businesses.length > 0);
      const findings = judge(target.page, reading, pages.push(target.page) === 1);
      tally.pages++;
      tally.keptBytes += target.page.keptBytes + findings * bytesPerFinding;
    },
  };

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
    const cappedBecause =
      (await drain(visitor, { maxPages, tally, onProgress })) ?? frontier.leftOut;
    return { ...crawl, sitemaps, cappedBecause };
  } catch (error) {
    options.signal?.throwIfAborted();
    throw error;
  } finally {
    stopping.abort();
  }
}
