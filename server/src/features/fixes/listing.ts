import type { Fix } from '@local-seo/core/api/fixes';
import type { FixState } from '@local-seo/core/fixes';
import { and, arrayContains, count, desc, eq, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { findSite } from '../sites/lookup';
import { fixes, type FixRow } from './schema';
import { canDrop, canUndo, wasPublished } from './states';

const PAGE_SIZE = 50;

const present = (fix: FixRow): Fix => ({
  id: fix.id,
  issueId: fix.issueIds[0]!,
  kind: fix.kind,
  pageUrl: fix.pageUrl,
  imageUrl: fix.imageUrl,
  before: fix.before,
  after: fix.after,
  liveValue: fix.liveValue,
  state: fix.state,
  problem: fix.problem,
  mayPublish: fix.mayPublish,
  undoPublishes: fix.startedIn === 'webflow' && wasPublished(fix),
  canUndo: canUndo(fix),
  canDrop: canDrop(fix),
  createdAt: fix.createdAt.toISOString(),
  verifiedAt: fix.verifiedAt?.toISOString() ?? null,
  undoneAt: fix.undoneAt?.toISOString() ?? null,
});

interface Filter {
  issue?: string;
  state?: FixState;
  cursor?: string;
}

export const listFixes = ({ db }: Deps, actor: Actor, siteId: string, filter: Filter) =>
  db.tenant(actor, async (tx) => {
    await findSite(tx, siteId);
    const { issue, state, cursor } = filter;
    const ofSite = eq(fixes.siteId, siteId);
    // Those chosen together are in order of page, hence the two directions.
    const isLater = sql`exists (select from fixes last where last.id = ${cursor} and
      (last.created_at, fixes.page_url, fixes.id) > (fixes.created_at, last.page_url, last.id))`;
    const rows = await tx
      .select()
      .from(fixes)
      .where(
        and(
          ofSite,
          issue ? arrayContains(fixes.issueIds, [issue]) : undefined,
          state && eq(fixes.state, state),
          cursor ? isLater : undefined,
        ),
      )
      .orderBy(desc(fixes.createdAt), fixes.pageUrl, fixes.id)
      .limit(PAGE_SIZE + 1);
    const tallies = await tx
      .select({ state: fixes.state, total: count() })
      .from(fixes)
      .where(ofSite)
      .groupBy(fixes.state);
    return {
      items: rows.slice(0, PAGE_SIZE).map(present),
      nextCursor: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1]!.id : null,
      counts: Object.fromEntries(tallies.map((tally) => [tally.state, tally.total])),
    };
  });
