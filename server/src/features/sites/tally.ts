import { pagePenalty, scoreOfPenalties } from '@local-seo/core/health';
import { eq, sql, type SQLWrapper } from 'drizzle-orm';

import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { issues, pages, sites } from './schema';

const tallied = {
  pageId: issues.pageId,
  type: issues.type,
  rule: issues.rule,
  weight: issues.weight,
  state: issues.state,
  ignored: issues.ignored,
  retired: issues.retired,
};

type Tallied = Pick<typeof issues.$inferSelect, keyof typeof tallied>;

/** A page's part of its site's counts and score. */
export function tallyPage(pageIssues: Tallied[]) {
  const present = pageIssues.filter(({ retired }) => !retired);
  const counted = present.filter(({ ignored }) => !ignored);
  const open = counted.filter(({ state }) => state !== 'fixed');
  return {
    penalty: pagePenalty(open),
    openIssues: open.length,
    fixedIssues: counted.length - open.length,
    ignoredIssues: present.length - counted.length,
  };
}

export function byPage<Issue extends { pageId: string }>(rows: Issue[]) {
  const groups = new Map<string, Issue[]>();
  for (const row of rows) {
    if (!groups.get(row.pageId)?.push(row)) groups.set(row.pageId, [row]);
  }
  return groups;
}

/** Whoever changes a site's issues takes this lock first, so that the sums stay true. */
export async function lockSite(tx: Tx, siteId: string) {
  const [site] = await tx.select().from(sites).where(eq(sites.id, siteId)).for('no key update');
  return site;
}

export async function retallyPages(tx: Tx, pageIds: string[]) {
  const rows = await tx.select(tallied).from(issues).where(anyOf(issues.pageId, pageIds));
  const issuesOn = byPage(rows);
  const tallies = pageIds.map((id) => ({ id, ...tallyPage(issuesOn.get(id) ?? []) }));
  await tx.execute(sql`
    update pages set penalty = t.penalty, open_issues = t."openIssues",
      fixed_issues = t."fixedIssues", ignored_issues = t."ignoredIssues"
    from json_to_recordset(${JSON.stringify(tallies)})
      as t(id uuid, penalty int, "openIssues" int, "fixedIssues" int, "ignoredIssues" int)
    where pages.id = t.id`);
}

const total = (value: SQLWrapper) => sql<number>`coalesce(sum(${value}), 0)::int`;

export async function retallySite(tx: Tx, siteId: string) {
  const isCrawled = sql`(${pages.state} = 'fetched')::int`;
  const [sums] = await tx
    .select({
      penalties: total(sql`${pages.penalty} * ${isCrawled}`),
      pagesCrawled: total(isCrawled),
      openIssues: total(pages.openIssues),
      fixedIssues: total(pages.fixedIssues),
      ignoredIssues: total(pages.ignoredIssues),
    })
    .from(pages)
    .where(eq(pages.siteId, siteId));
  const { penalties, ...counts } = sums!;
  const tally = { ...counts, healthScore: scoreOfPenalties(penalties, counts.pagesCrawled) };
  await tx.update(sites).set(tally).where(eq(sites.id, siteId));
  return tally;
}
