import { AppError } from '@local-seo/core/errors';
import { and, eq, gt, isNull, lt, notExists, or, sql, type SQL } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { DAY, later, MINUTE } from '../../platform/clock';
import type { Tx } from '../../platform/database/database';
import { crawlJob } from './events';
import { findSite } from './lookup';
import { crawlIsRunning, crawls, sites } from './schema';
import { lockSite, retallySite } from './tally';

type SiteRef = Pick<typeof sites.$inferSelect, 'id' | 'workspaceId'>;

const SILENCE_OF_A_CRASH = 3 * MINUTE;
/** Weekly audits start only while fewer than this run, so that a user's own need not wait. */
const WEEKLY_LANES = 2;

/** Returns false when the site's lock, a unique index over its running crawls, is taken. */
export async function queueCrawl({ clock, queue }: Deps, tx: Tx, { id, workspaceId }: SiteRef) {
  const ahead = await tx.$count(crawls, and(eq(crawls.workspaceId, workspaceId), crawlIsRunning));
  const [crawl] = await tx
    .insert(crawls)
    .values({ workspaceId, siteId: id, state: 'queued', queuedAt: clock.now() })
    .onConflictDoNothing()
    .returning({ id: crawls.id });
  if (!crawl) return false;
  // One workspace's fiftieth audit goes after another's first.
  const options = { priority: -ahead };
  await queue.enqueue(tx, crawlJob, { workspaceId, siteId: id, crawlId: crawl.id }, options);
  return true;
}

export const startCrawl = (deps: Deps, actor: Actor, siteId: string) =>
  deps.db.tenant(actor, async (tx) => {
    const isQueued = await queueCrawl(deps, tx, await findSite(tx, siteId));
    if (!isQueued) throw new AppError('crawl_in_progress');
  });

/** The job notices at its next heartbeat, and stores nothing. */
export const cancelCrawl = ({ db, clock }: Deps, actor: Actor, siteId: string) =>
  db.tenant(actor, async (tx) => {
    await findSite(tx, siteId);
    const running = and(eq(crawls.siteId, siteId), crawlIsRunning);
    await tx
      .update(crawls)
      .set({ state: 'cancelled', finishedAt: clock.now() })
      .where(and(running, isNull(crawls.storingAt)));
    if ((await tx.$count(crawls, running)) === 0) return;
    throw new AppError('conflict', 'The audit has read the site and is saving its result.');
  });

/** Frees the lock. Batches that were already stored stay, so the sums are made to agree. */
export async function failCrawl(
  { clock }: Deps,
  tx: Tx,
  siteId: string,
  which: SQL,
  message: string,
) {
  const site = await lockSite(tx, siteId);
  const [crawl] = await tx
    .update(crawls)
    .set({ state: 'failed', finishedAt: clock.now(), message })
    .where(and(eq(crawls.siteId, siteId), crawlIsRunning, which))
    .returning({ storingAt: crawls.storingAt });
  if (crawl?.storingAt && site?.lastCrawlAt) await retallySite(tx, siteId);
}

export async function releaseCrashedCrawls(deps: Deps) {
  const now = deps.clock.now();
  const isLost = or(
    lt(crawls.heartbeatAt, later(now, -SILENCE_OF_A_CRASH)),
    and(isNull(crawls.heartbeatAt), lt(crawls.queuedAt, later(now, -DAY))),
  )!;
  const message = 'The audit was interrupted on our side. Please run it again.';
  for (const crawl of await deps.db.system
    .select()
    .from(crawls)
    .where(and(crawlIsRunning, isLost))) {
    await deps.db.tenant(crawl, (tx) => failCrawl(deps, tx, crawl.siteId, isLost, message));
  }
}

export async function queueWeeklyCrawls(deps: Deps) {
  const { system } = deps.db;
  const free = WEEKLY_LANES - (await system.$count(crawls, crawlIsRunning));
  if (free <= 0) return;
  const weekAgo = later(deps.clock.now(), -7 * DAY);
  const recent = system
    .select({ one: sql`1` })
    .from(crawls)
    .where(and(eq(crawls.siteId, sites.id), gt(crawls.queuedAt, weekAgo)));
  const due = await system
    .select({ id: sites.id, workspaceId: sites.workspaceId })
    .from(sites)
    .where(and(eq(sites.weekly, true), notExists(recent)))
    .orderBy(sql`${sites.lastCrawlAt} nulls first`)
    .limit(free);
  for (const site of due) await deps.db.tenant(site, (tx) => queueCrawl(deps, tx, site));
}
