import { setTimeout as sleep } from 'node:timers/promises';

import type { AuditProgress } from '@local-seo/audit/audit-result';
import { issueFates } from '@local-seo/audit/issue-fate';
import { and, eq } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Tx } from '../../platform/database/database';
import type { JobRun } from '../../platform/jobs';
import { locations } from '../locations/schema';
import { isActive } from '../locations/selection';
import { failCrawl } from './crawl-lock';
import { crawlInThread, type CrawlOrder, type CrawlSummary } from './crawl-thread';
import type { CrawlRef } from './events';
import { findSite } from './lookup';
import type { Reconciling } from './reconcile';
import { crawlIsRunning, crawls, siteLocations } from './schema';
import { finishCrawl, storeBatch, storeMissedPages } from './store-crawl';
import { lockSite } from './tally';

const HEARTBEAT_MS = 1000;

/** A retry takes the crawl over from the attempt that crashed, and starts again. */
const claim = ({ db, config }: Deps, { crawlId, siteId, workspaceId }: CrawlRef, now: Date) =>
  db.tenant({ workspaceId }, async (tx): Promise<CrawlOrder | null> => {
    const claimed = await tx
      .update(crawls)
      .set({ state: 'crawling', startedAt: now, heartbeatAt: now })
      .where(and(eq(crawls.id, crawlId), crawlIsRunning))
      .returning({ id: crawls.id });
    if (claimed.length === 0) return null;
    const { url, maxPages, checkExternal } = await findSite(tx, siteId);
    const linked = await tx
      .select({ profile: locations.profile })
      .from(siteLocations)
      .innerJoin(locations, eq(locations.id, siteLocations.locationId))
      .where(and(eq(siteLocations.siteId, siteId), isActive))
      .orderBy(locations.googleName);
    const businesses = linked.flatMap(({ profile }) => profile ?? []);
    const allowedOrigins = config.ALLOWED_PRIVATE_ORIGINS;
    return { siteId, url, maxPages, external: checkExternal, businesses, allowedOrigins };
  });

function explain(error: unknown) {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY'
    ? 'The site is too large to audit at once. Lower its page limit and run the audit again.'
    : 'The audit failed on our side. Please run it again.';
}

export async function runCrawl(deps: Deps, crawl: CrawlRef, run: JobRun) {
  const { db, clock, log } = deps;
  const startedAt = clock.now();
  const order = await claim(deps, crawl, startedAt);
  if (!order) return;

  // False once the crawl is cancelled, given up as crashed, or taken over by another attempt.
  const isOurs = and(
    eq(crawls.id, crawl.crawlId),
    crawlIsRunning,
    eq(crawls.startedAt, startedAt),
  )!;
  const over = new AbortController();
  const signal = AbortSignal.any([over.signal, run.signal]);
  let progress: AuditProgress = { pagesCrawled: 0, done: 0, total: 0 };

  async function beat(tx: Tx, storingAt?: Date) {
    const { pagesCrawled, done: addressesDone, total: addressesKnown } = progress;
    const updated = await tx
      .update(crawls)
      .set({ heartbeatAt: clock.now(), pagesCrawled, addressesDone, addressesKnown, storingAt })
      .where(isOurs)
      .returning({ id: crawls.id });
    if (updated.length === 0) over.abort();
  }

  async function keepBeating() {
    while (await sleep(HEARTBEAT_MS, true, { signal }).catch(() => false)) {
      await beat(db.system).catch((err: unknown) => log.warn({ err }, 'audit heartbeat'));
    }
  }

  const write = <T>(work: (tx: Tx) => Promise<T>) =>
    db.tenant(crawl, async (tx) => {
      await lockSite(tx, crawl.siteId);
      await beat(tx, clock.now());
      signal.throwIfAborted();
      return work(tx);
    });
  const fail = (message: string) =>
    db.tenant(crawl, (tx) => failCrawl(deps, tx, crawl.siteId, isOurs, message));

  const heartbeat = keepBeating();
  try {
    let summary!: CrawlSummary;
    let context!: Reconciling;
    for await (const message of crawlInThread(order, signal)) {
      if (message.kind === 'progress') progress = message.progress;
      else if (message.kind === 'batch')
        await write((tx) => storeBatch(tx, message.batch, context));
      else {
        summary = message.summary;
        if (summary.healthScore === null) return await fail(summary.message ?? 'Site unreachable.');
        const { businesses } = order;
        context = {
          ...crawl,
          businesses,
          startedAt,
          now: clock.now(),
          fateOf: issueFates(summary),
        };
      }
    }
    while (await write((tx) => storeMissedPages(tx, context)));
    await write((tx) => finishCrawl(deps, tx, crawl, summary));
  } catch (err) {
    if (over.signal.aborted) return;
    // The server is stopping, and the queue will run the job again.
    if (run.signal.aborted) throw err;
    log.error({ err, crawlId: crawl.crawlId }, 'audit failed');
    await fail(explain(err));
  } finally {
    over.abort();
    await heartbeat;
  }
}
