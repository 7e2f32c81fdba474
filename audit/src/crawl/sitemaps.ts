import { withoutTracking } from '@local-seo/core/audit-address';
import { textOf } from '../http/bounded-fetch';
import { decompress } from '../http/exchange';
import { FetchError } from '../http/fetch-error';
import type { Frontier } from './frontier';
import { crawlLimits } from './limits';
import { parseSitemap, type Sitemap } from './parse-sitemap';
import type { PoliteClient } from './polite-client';
import type { Robots } from './robots';

export interface SitemapReport {
  found: boolean;
  /** They declare translations, which pages then need not do. */
  hasAlternates?: boolean;
  /** Every sitemap gave a lasting answer and was read to its end. */
  whole: boolean;
  /** One of them could not be fetched this time, so the pages it lists may have been missed. */
  failed: boolean;
  /** Sitemaps that robots.txt or an index names, but that are missing or are not sitemaps. */
  invalid: { url: string; problem: string }[];
}

interface Tools {
  client: PoliteClient;
  robots: Robots;
  frontier: Frontier;
}

const usualPaths = ['/sitemap.xml', '/sitemap_index.xml', '/wp-sitemap.xml'];
const gzipMagic = 0x1f8b;

type Reading = Sitemap | { problem: string } | 'failed' | 'forbidden';

async function readSitemap(url: string, { client, robots, frontier }: Tools): Promise<Reading> {
  const maxBytes = crawlLimits.sitemapBytes;
  try {
    if (!frontier.isInternal(url)) return 'forbidden';
    if ((await robots.fileFor(url)).unreadable || !robots.allows(url)) return 'forbidden';
    const answer = await client.fetch(url, {
      maxBytes,
      timeoutMs: 60_000,
      wantsBody: (status) => status === 200,
      follows: (target) => frontier.isInternal(target),
    });
    const { status, headers } = answer;
    if (status === 404 || status === 410) return { problem: `It answers ${status}.` };
    if (status !== 200) return status >= 429 ? 'failed' : 'forbidden';
    const packed = answer.body.length > 1 && answer.body.readUInt16BE() === gzipMagic;
    const body = packed ? decompress(answer.body, 'gzip', maxBytes) : answer.body;
    return parseSitemap(textOf({ headers, body })) ?? { problem: 'It is not a sitemap.' };
  } catch (error) {
    if (!(error instanceof FetchError)) throw error;
    const lasting = ['tooLarge', 'unreadable', 'redirects'].includes(error.reason);
    return lasting ? { problem: error.message } : 'failed';
  }
}

/** Queues the pages of the site's sitemaps, up to `room` of them. */
export async function readSitemaps(siteUrl: string, room: number, tools: Tools) {
  const report: SitemapReport = { found: false, whole: true, failed: false, invalid: [] };
  const seen = new Set<string>();
  const { frontier, robots } = tools;

  async function read(address: string, base: string, declared: boolean) {
    const url = URL.parse(address, base)?.href;
    if (url === undefined || seen.has(url)) return;
    if (seen.add(url).size > crawlLimits.sitemaps || room <= 0) return leaveRest();
    const sitemap = await readSitemap(url, tools);
    if (typeof sitemap === 'string') {
      report.whole = false;
      report.failed ||= sitemap === 'failed';
    } else if ('problem' in sitemap) {
      if (declared) report.invalid.push({ url, problem: sitemap.problem });
    } else {
      report.found = true;
      report.hasAlternates ||= sitemap.hasAlternates;
      for (const listed of sitemap.pages) {
        const page = URL.parse(listed, url)?.href.split('#', 1)[0];
        if (page === undefined || !frontier.isInternal(page)) continue;
        if (room-- <= 0) return leaveRest();
        frontier.add(withoutTracking(page), 'page', { inSitemap: true });
      }
      for (const child of sitemap.sitemaps) await read(child, url, true);
    }
  }

  function leaveRest() {
    report.whole = false;
    frontier.leftOut = 'The sitemaps list more than this audit could read.';
  }

  const { rules } = await robots.fileFor(siteUrl);
  for (const address of rules.getSitemaps()) await read(address, siteUrl, true);
  for (const path of usualPaths) if (!report.found) await read(path, siteUrl, false);
  return report;
}
