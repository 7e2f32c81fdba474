import type { CmsConnection } from '@local-seo/core/api/cms';
import type { FixPreview } from '@local-seo/core/api/fixes';
import { MAX_FIXES_AT_ONCE, type FixKind, type FixTarget } from '@local-seo/core/fixes';
import { and, asc, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import type { Scope } from '../../platform/database/tenancy';
import { digest } from '../../platform/secrets';
import { coveringOrder } from '../orders/selling';
import { isOpen } from '../sites/issue-state';
import { issues } from '../sites/schema';
import { asAppError, openSite, retest } from './connection';

/** How many values are weighed in search of fixable ones. */
const MAX_CANDIDATES = 20_000;

const imageUrl = sql<
  string | null
>`case when ${issues.type} = 'altText' then ${issues.element} end`;

/** Of one value's issues, a user's own wording wins, and then the weightiest issue's. */
const bestFirst = sql`order by ${issues.edited} desc, ${issues.weight} desc, ${issues.id}`;

/** The values that open issues are about, each once. With `issueIds`, only those issues' values. */
async function findCandidates(tx: Tx, siteId: string, { type, issueIds }: Filter) {
  const pagesOf = (ids: string[]) =>
    tx.select({ id: issues.pageId }).from(issues).where(anyOf(issues.id, ids));
  const all = (column: SQL | typeof issues.id) => sql`array_agg(${column} ${bestFirst})`;
  const rows = await tx
    .select({
      issueIds: sql<string[]>`${all(issues.id)}`,
      kind: sql<FixKind>`${issues.type}`,
      pageUrl: issues.pageUrl,
      imageUrl,
      before: sql<string | null>`(${all(sql`${issues.currentValue}`)})[1]`,
      proposed: sql<string | null>`(array_remove(${all(sql`${issues.proposedValue}`)}, null))[1]`,
    })
    .from(issues)
    .where(
      and(
        eq(issues.siteId, siteId),
        isOpen,
        ne(issues.state, 'fixing'),
        type ? eq(issues.type, type) : ne(issues.type, 'other'),
        issueIds && inArray(issues.pageId, pagesOf(issueIds)),
      ),
    )
    .groupBy(issues.pageUrl, issues.type, imageUrl)
    .having(issueIds && sql`bool_or(${anyOf(issues.id, issueIds)})`)
    .orderBy(sql`max(${issues.weight}) desc`, asc(issues.pageUrl), asc(issues.type), imageUrl)
    .limit(MAX_CANDIDATES);
  return rows;
}

interface Filter {
  type?: FixKind;
  issueIds?: string[];
}

export const targetKey = ({ kind, pageUrl, imageUrl }: FixTarget) =>
  digest(JSON.stringify([kind, pageUrl, imageUrl]));

/** Tests the connection, and says of each open value whether this CMS can change it. */
export async function survey(deps: Deps, scope: Scope, siteId: string, filter: Filter = {}) {
  const { site, link } = await openSite(deps, scope, siteId);
  const connection: CmsConnection | null = link ? await retest(deps, scope, link) : null;
  const candidates = await deps.db.tenant(scope, (tx) => findCandidates(tx, siteId, filter));

  async function obstacleTo(target: FixTarget) {
    if (!link || !connection) return 'No CMS is connected to this site.';
    const ability = connection.abilities?.[target.kind];
    if (!ability) return connection.problem;
    if (ability.fixable === 'no') return ability.note;
    if (target.kind === 'altText' && !target.imageUrl) return 'This image has no address.';
    return (await link.cms.obstacle?.(target).catch(asAppError)) ?? null;
  }

  const items = [];
  for (const candidate of candidates) {
    items.push({ ...candidate, obstacle: await obstacleTo(candidate) });
  }
  return { site, connection, items };
}

export async function previewFixes(
  deps: Deps,
  actor: Actor,
  siteId: string,
  { issue, type }: { issue?: string; type?: FixKind },
): Promise<FixPreview> {
  const filter = { type, issueIds: issue ? [issue] : undefined };
  const { connection, items } = await survey(deps, actor, siteId, filter);
  const order = await deps.db.tenant(actor, (tx) => coveringOrder(deps, tx, siteId));
  const shown = items
    .toSorted((a, b) => Number(a.obstacle !== null) - Number(b.obstacle !== null))
    .slice(0, MAX_FIXES_AT_ONCE);
  return {
    connection,
    isCovered: order !== undefined,
    items: shown.map(({ issueIds, ...item }) => ({ ...item, issueId: issueIds[0]! })),
    total: items.length,
  };
}
