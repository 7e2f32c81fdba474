import type { IssueState } from '@local-seo/core/sites';
import { and, eq, ne, not, type SQL } from 'drizzle-orm';

import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { issues } from './schema';
import { lockSite, retallyPages, retallySite } from './tally';

/** A condition on `issues`: those that are in the site's total. */
export const isCounted = and(not(issues.ignored), not(issues.retired))!;

/** Open, being fixed, or failed. */
export const isOpen = and(isCounted, ne(issues.state, 'fixed'))!;

/** Changes issues, and with them the site's counts and score. Returns how many it changed. */
export async function changeIssues(
  tx: Tx,
  siteId: string,
  which: SQL,
  values: Partial<typeof issues.$inferInsert>,
) {
  await lockSite(tx, siteId);
  const changed = await tx
    .update(issues)
    .set(values)
    .where(and(eq(issues.siteId, siteId), which))
    .returning({ pageId: issues.pageId });
  if (changed.length === 0) return 0;
  await retallyPages(tx, [...new Set(changed.map(({ pageId }) => pageId))]);
  await retallySite(tx, siteId);
  return changed.length;
}

export const setIssueState = (
  tx: Tx,
  siteId: string,
  issueIds: string[],
  state: IssueState,
  now: Date,
) =>
  changeIssues(tx, siteId, anyOf(issues.id, issueIds), {
    state,
    stateSetAt: now,
    fixedAt: state === 'fixed' ? now : null,
  });

/** Keeps a value that a user wrote. Later crawls leave it as it is. */
export async function setProposedValue(tx: Tx, issueIds: string[], proposedValue: string) {
  const which = anyOf(issues.id, issueIds);
  const [issue] = await tx.select({ siteId: issues.siteId }).from(issues).where(which).limit(1);
  if (issue) await lockSite(tx, issue.siteId);
  await tx.update(issues).set({ proposedValue, edited: true }).where(which);
}
