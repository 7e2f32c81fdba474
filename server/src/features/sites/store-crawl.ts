import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Deps } from '../../deps';
import { anyOf, excluded } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { BATCH_ROWS, type ReportedPage } from './batches';
import type { CrawlSummary } from './crawl-thread';
import { crawlStored, type CrawlRef } from './events';
import { reconcile, type Reconciling } from './reconcile';
import { crawls, issues, pages, sites } from './schema';
import { byPage, retallySite, tallyPage } from './tally';

/** Sends the rows as one JSON parameter, which costs far less than a parameter for each value. */
async function upsert<Table extends typeof pages | typeof issues>(
  tx: Tx,
  table: Table,
  rows: Table['$inferSelect'][],
) {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const shape = sql.raw(columns.map(([name, column]) => `"${name}" ${column.getSQLType()}`).join());
  const set = Object.fromEntries(columns.map(([name]) => [name, excluded(toSnakeCase(name))]));
  await tx
    .insert<typeof pages | typeof issues>(table)
    .select(sql`select * from json_to_recordset(${JSON.stringify(rows)}) as t(${shape})`)
    .onConflictDoUpdate({ target: table.id, set });
}

/** Stores pages and whatever changed among their issues. The caller holds the site's lock. */
export async function storeBatch(tx: Tx, batch: ReportedPage[], crawl: Reconciling) {
  const { workspaceId, siteId, crawlId } = crawl;
  const pageIds = batch.map(({ id }) => id);
  const known = await tx.select().from(issues).where(anyOf(issues.pageId, pageIds));
  const knownOn = byPage(known);
  const results = batch.map((page) => reconcile(page, knownOn.get(page.id) ?? [], crawl));

  const pageRows = batch.map(({ issues: _reported, ...page }, index) => ({
    ...page,
    ...tallyPage(results[index]!),
    workspaceId,
    siteId,
    crawlId,
  }));
  const unchanged = new Set(known);
  await upsert(tx, pages, pageRows);
  await upsert(
    tx,
    issues,
    results.flat().filter((issue) => !unchanged.has(issue)),
  );
}

/** Deals with some pages that this crawl did not come across. Returns whether there were any. */
export async function storeMissedPages(tx: Tx, crawl: Reconciling) {
  const missed = await tx
    .select({ id: pages.id, url: pages.url, title: pages.title, description: pages.description })
    .from(pages)
    .where(and(eq(pages.siteId, crawl.siteId), ne(pages.crawlId, crawl.crawlId)))
    .limit(BATCH_ROWS / 2);
  if (missed.length === 0) return false;
  const unseen = { state: null, status: null, problem: null, issues: [] };
  await storeBatch(
    tx,
    missed.map((page) => ({ ...page, ...unseen })),
    crawl,
  );
  const hasNoIssue = sql`not exists (select from ${issues} where ${issues.pageId} = ${pages.id})`;
  await tx.delete(pages).where(
    and(
      anyOf(
        pages.id,
        missed.map(({ id }) => id),
      ),
      hasNoIssue,
    ),
  );
  return true;
}

/** Publishes the new counts and score, and frees the crawl lock. */
export async function finishCrawl(deps: Deps, tx: Tx, crawl: CrawlRef, summary: CrawlSummary) {
  const { siteId, crawlId } = crawl;
  const { cms, message } = summary;
  const finishedAt = deps.clock.now();
  const { healthScore, pagesCrawled } = await retallySite(tx, siteId);
  await tx.update(sites).set({ lastCrawlAt: finishedAt, cmsType: cms }).where(eq(sites.id, siteId));
  await tx
    .update(crawls)
    .set({ state: 'done', finishedAt, healthScore, pagesCrawled, message })
    .where(eq(crawls.id, crawlId));
  const reopened = await tx
    .select({ id: issues.id })
    .from(issues)
    .where(
      and(eq(issues.siteId, siteId), eq(issues.change, 'reopened'), eq(issues.changedIn, crawlId)),
    );
  const reopenedIssueIds = reopened.map(({ id }) => id);
  await deps.queue.publish(tx, crawlStored, { ...crawl, reopenedIssueIds });
}
