import { reachSite } from '@local-seo/audit/reach-site';
import type { Selection } from '@local-seo/core/api/common';
import type { Crawl, NewSite, Site, SiteSettings } from '@local-seo/core/api/sites';
import { auditLimits } from '@local-seo/core/audit-issues';
import { AppError, found } from '@local-seo/core/errors';
import { siteLabel } from '@local-seo/core/sites';
import { desc, eq, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { removeCmsConnections } from '../fixes/revocation';
import { cmsConnections } from '../fixes/schema';
import { locations } from '../locations/schema';
import { queueCrawl } from './crawl-lock';
import { siteRemoved } from './events';
import { findSite, selectedSites } from './lookup';
import { crawls, siteLocations, sites } from './schema';
import { lockSite } from './tally';

const MAX_SITES = 2000;

function describeCrawl(crawl: typeof crawls.$inferSelect): Crawl {
  const { id, state, storingAt, pagesCrawled, addressesDone, addressesKnown, message } = crawl;
  const storing = state === 'crawling' && storingAt !== null;
  return { id, state, storing, pagesCrawled, addressesDone, addressesKnown, message };
}

async function describeSites(tx: Tx, rows: (typeof sites.$inferSelect)[]): Promise<Site[]> {
  const ids = rows.map(({ id }) => id);
  const newest = await tx
    .selectDistinctOn([crawls.siteId])
    .from(crawls)
    .where(anyOf(crawls.siteId, ids))
    .orderBy(crawls.siteId, desc(crawls.queuedAt));
  const links = await tx
    .select({ id: siteLocations.siteId, to: sql<string[]>`array_agg(${siteLocations.locationId})` })
    .from(siteLocations)
    .where(anyOf(siteLocations.siteId, ids))
    .groupBy(siteLocations.siteId);
  const crawlOf = new Map(newest.map((crawl) => [crawl.siteId, describeCrawl(crawl)]));
  const locationsOf = new Map(links.map(({ id, to }) => [id, to]));

  return rows.map(({ workspaceId: _workspaceId, createdAt: _createdAt, ...site }) => ({
    ...site,
    lastCrawlAt: site.lastCrawlAt?.toISOString() ?? null,
    totalIssues: site.fixedIssues + site.openIssues,
    locationIds: locationsOf.get(site.id) ?? [],
    crawl: crawlOf.get(site.id) ?? null,
  }));
}

/** Selecting from `locations` drops ids of other workspaces, which a foreign key would accept. */
async function linkLocations(tx: Tx, siteId: string, locationIds: string[]) {
  const links = tx
    .select({
      siteId: sql`${siteId}::uuid`.as('site_id'),
      locationId: locations.id,
      workspaceId: locations.workspaceId,
    })
    .from(locations)
    .where(anyOf(locations.id, locationIds));
  await tx.insert(siteLocations).select(links).onConflictDoNothing();
}

export const listSites = ({ db }: Deps, actor: Actor, selection: Selection) =>
  db.tenant(actor, async (tx) => describeSites(tx, await selectedSites(tx, selection)));

export const getSite = ({ db }: Deps, actor: Actor, siteId: string) =>
  db.tenant(actor, async (tx) => (await describeSites(tx, [await findSite(tx, siteId)]))[0]!);

export async function addSite(deps: Deps, actor: Actor, input: NewSite) {
  const reached = await reachSite(input.url, { dispatcher: deps.dispatcher });
  if (!reached.ok)
    throw new AppError('site_unreachable', reached.message, { url: reached.message });
  const label = siteLabel(reached.url);

  return deps.db.tenant(actor, async (tx) => {
    const [site] = await tx
      .insert(sites)
      .values({
        workspaceId: actor.workspaceId,
        url: reached.url,
        label,
        cmsType: reached.cms,
        maxPages: auditLimits.defaultPages,
        checkExternal: false,
        weekly: true,
        createdAt: deps.clock.now(),
      })
      .onConflictDoUpdate({ target: [sites.workspaceId, sites.label], set: { label } })
      .returning();
    if ((await tx.$count(sites)) > MAX_SITES) {
      throw new AppError('too_large', `A workspace can have at most ${MAX_SITES} websites.`);
    }
    await linkLocations(tx, site!.id, input.locationIds);
    await queueCrawl(deps, tx, site!);
    return (await describeSites(tx, [site!]))[0]!;
  });
}

export const updateSite = (
  { db }: Deps,
  actor: Actor,
  siteId: string,
  { locationIds, ...settings }: Partial<SiteSettings>,
) =>
  db.tenant(actor, async (tx) => {
    found(await lockSite(tx, siteId), 'site');
    if (Object.keys(settings).length > 0) {
      await tx.update(sites).set(settings).where(eq(sites.id, siteId));
    }
    if (!locationIds) return;
    await tx.delete(siteLocations).where(eq(siteLocations.siteId, siteId));
    await linkLocations(tx, siteId, locationIds);
  });

export const removeSite = (deps: Deps, actor: Actor, siteId: string) =>
  deps.db.tenant(actor, async (tx) => {
    await removeCmsConnections(deps, tx, eq(cmsConnections.siteId, siteId));
    found((await tx.delete(sites).where(eq(sites.id, siteId)).returning())[0], 'site');
    await deps.queue.publish(tx, siteRemoved, { workspaceId: actor.workspaceId, siteId });
  });
