import type { Ignore, Issue, IssueGroup, IssueQuery } from '@local-seo/core/api/sites';
import { issueTypes, severities } from '@local-seo/core/audit-issues';
import { AppError, found } from '@local-seo/core/errors';
import { tidyValue, valueProblem } from '@local-seo/core/fixes';
import type { IssueView } from '@local-seo/core/sites';
import { and, count, eq, inArray, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { anyOf } from '../../platform/database/columns';
import { changeIssues, setProposedValue } from './issue-state';
import type { StoredIssue } from './reconcile';
import { inView } from './report';
import { ruleOf } from './rules';
import { issues, pages } from './schema';
import { lockSite } from './tally';

const IGNORED_AT_ONCE = 2000;

/** Byte order, so that both engines page alike. */
export const byAddress = sql`${issues.pageUrl} collate "C", ${issues.rule}, ${issues.element}`;

const awaitsUser = inArray(issues.state, ['open', 'failed']);

function describeIssue(issue: StoredIssue): Issue {
  const { id, siteId, type, rule, pageUrl, element, detail, currentValue, proposedValue } = issue;
  const { state, ignored, retired, foundAt, fixedAt } = issue;
  const finding = { type, rule, pageUrl, element, detail, currentValue, proposedValue };
  const times = { foundAt: foundAt.toISOString(), fixedAt: fixedAt?.toISOString() ?? null };
  return {
    id,
    siteId,
    ...finding,
    autoFixable: type !== 'other',
    state,
    ignored,
    retired,
    ...times,
  };
}

const worstFirst = (a: IssueGroup, b: IssueGroup) =>
  issueTypes.indexOf(a.rule.type) - issueTypes.indexOf(b.rule.type) ||
  severities.indexOf(a.rule.severity) - severities.indexOf(b.rule.severity) ||
  b.count - a.count ||
  a.rule.id.localeCompare(b.rule.id);

export const listIssueGroups = ({ db }: Deps, actor: Actor, siteId: string, view: IssueView) =>
  db.tenant(actor, async (tx) => {
    const rows = await tx
      .select({ rule: issues.rule, type: issues.type, count: count() })
      .from(issues)
      .where(await inView(tx, siteId, view))
      .groupBy(issues.rule, issues.type);
    return rows.map((row) => ({ rule: ruleOf(row), count: row.count })).sort(worstFirst);
  });

export const listIssues = ({ db }: Deps, actor: Actor, siteId: string, query: IssueQuery) =>
  db.tenant(actor, async (tx) => {
    const { view, type, rule, offset, limit } = query;
    const where = and(
      await inView(tx, siteId, view),
      type && eq(issues.type, type),
      rule ? eq(issues.rule, rule) : undefined,
    );
    const rows = await tx
      .select()
      .from(issues)
      .where(where)
      .orderBy(byAddress)
      .offset(offset)
      .limit(limit);
    return { total: await tx.$count(issues, where), issues: rows.map(describeIssue) };
  });

export const getIssue = ({ db }: Deps, actor: Actor, issueId: string) =>
  db.tenant(actor, async (tx) => {
    const [row] = await tx
      .select({ issue: issues, title: pages.title, description: pages.description })
      .from(issues)
      .innerJoin(pages, eq(pages.id, issues.pageId))
      .where(eq(issues.id, issueId));
    const { issue, ...page } = found(row, 'issue');
    return { ...describeIssue(issue), rule: ruleOf(issue), page };
  });

export const editProposal = ({ db }: Deps, actor: Actor, issueId: string, typed: string) =>
  db.tenant(actor, async (tx) => {
    const [issue] = await tx.select().from(issues).where(eq(issues.id, issueId));
    const { siteId, pageId, type, element } = found(issue, 'issue');
    const problem =
      type === 'other' ? 'This issue has no value to edit.' : valueProblem(type, typed);
    if (problem) throw new AppError('invalid_input', problem, { proposedValue: problem });

    await lockSite(tx, siteId);
    // A title that is both long and a duplicate is still one title.
    const sameImage = type === 'altText' && element ? eq(issues.element, element) : undefined;
    const sharing = await tx
      .select({ id: issues.id })
      .from(issues)
      .where(and(eq(issues.pageId, pageId), eq(issues.type, type), sameImage, awaitsUser));
    const ids = sharing.map(({ id }) => id);
    if (!ids.includes(issueId)) {
      throw new AppError('conflict', 'This issue is fixed or being fixed, so its value is final.');
    }
    await setProposedValue(tx, ids, tidyValue(typed));
  });

export async function ignoreIssues({ db }: Deps, actor: Actor, siteId: string, input: Ignore) {
  const { ignored } = input;
  const isAllowed = ignored ? awaitsUser : undefined;
  const chosen = 'rule' in input ? eq(issues.rule, input.rule) : anyOf(issues.id, input.issueIds);
  const rows = await db.tenant(actor, async (tx) =>
    tx
      .select({ id: issues.id })
      .from(issues)
      .where(and(await inView(tx, siteId, ignored ? 'open' : 'ignored'), chosen)),
  );
  for (let start = 0; start < rows.length; start += IGNORED_AT_ONCE) {
    const ids = rows.slice(start, start + IGNORED_AT_ONCE).map(({ id }) => id);
    const which = and(anyOf(issues.id, ids), isAllowed)!;
    await db.tenant(actor, (tx) => changeIssues(tx, siteId, which, { ignored }));
  }
}
