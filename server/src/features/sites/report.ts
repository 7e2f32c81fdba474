import type { AuditReport } from '@local-seo/core/api/sites';
import type { IssueView } from '@local-seo/core/sites';
import { and, desc, eq, gt, inArray, not, sql, type SQL } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import type { Tx } from '../../platform/database/database';
import { isCounted, isOpen } from './issue-state';
import { findSite } from './lookup';
import { crawls, issues, pages } from './schema';

const HISTORY_LENGTH = 52;
const UNREAD_SHOWN = 50;

type Audit = typeof crawls.$inferSelect;

const finishedAudits = (tx: Tx, siteId: string, limit: number) =>
  tx
    .select()
    .from(crawls)
    .where(and(eq(crawls.siteId, siteId), eq(crawls.state, 'done')))
    .orderBy(desc(crawls.queuedAt))
    .limit(limit);

function viewConditions([latest, previous]: Audit[]): Record<IssueView, SQL> {
  const isFixed = and(isCounted, eq(issues.state, 'fixed'))!;
  const became = (change: 'new' | 'reopened' | 'retired') =>
    latest && previous
      ? and(eq(issues.change, change), eq(issues.changedIn, latest.id))
      : sql`false`;
  return {
    open: isOpen,
    fixed: isFixed,
    ignored: and(eq(issues.ignored, true), not(issues.retired))!,
    new: and(isOpen, became('new'))!,
    reopened: and(isOpen, became('reopened'))!,
    // By its time, so that fixes made between audits count too.
    newlyFixed: previous ? and(isFixed, gt(issues.fixedAt, previous.finishedAt!))! : sql`false`,
    retired: and(not(issues.ignored), became('retired'))!,
  };
}

/** A condition on `issues` for one of a site's lists. It checks that the caller may see the site. */
export async function inView(tx: Tx, siteId: string, view: IssueView) {
  await findSite(tx, siteId);
  return and(eq(issues.siteId, siteId), viewConditions(await finishedAudits(tx, siteId, 2))[view])!;
}

async function countChanges(tx: Tx, siteId: string, audits: Audit[]) {
  const since = audits[1]?.finishedAt;
  if (!since) return null;
  const views = viewConditions(audits);
  const size = (view: IssueView) => sql<number>`count(*) filter (where ${views[view]})::int`;
  const [counts] = await tx
    .select({
      new: size('new'),
      reopened: size('reopened'),
      newlyFixed: size('newlyFixed'),
      retired: size('retired'),
    })
    .from(issues)
    .where(eq(issues.siteId, siteId));
  return { since: since.toISOString(), ...counts! };
}

export const getReport = ({ db }: Deps, actor: Actor, siteId: string) =>
  db.tenant(actor, async (tx): Promise<AuditReport> => {
    await findSite(tx, siteId);
    const audits = await finishedAudits(tx, siteId, HISTORY_LENGTH);
    const isUnread = and(
      eq(pages.siteId, siteId),
      inArray(pages.state, ['failed', 'blocked', 'needsRendering']),
    );
    return {
      history: audits.toReversed().map(({ finishedAt, healthScore, pagesCrawled }) => ({
        at: finishedAt!.toISOString(),
        healthScore: healthScore!,
        pagesCrawled,
      })),
      capped: audits[0]?.message ?? null,
      changes: await countChanges(tx, siteId, audits),
      unread: {
        count: await tx.$count(pages, isUnread),
        pages: await tx
          .select({ url: pages.url, problem: pages.problem })
          .from(pages)
          .where(isUnread)
          .orderBy(pages.url)
          .limit(UNREAD_SHOWN),
      },
    };
  });
