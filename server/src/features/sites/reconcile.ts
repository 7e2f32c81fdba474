import type { Business } from '@local-seo/audit/audit-result';
import type { IssueFate } from '@local-seo/audit/issue-fate';

import type { ReportedIssue, ReportedPage } from './batches';
import { hasLostItsProfile } from './profile-issues';
import type { issues } from './schema';

export type StoredIssue = typeof issues.$inferSelect;

export interface Reconciling {
  workspaceId: string;
  siteId: string;
  crawlId: string;
  startedAt: Date;
  now: Date;
  fateOf: (issue: StoredIssue) => IssueFate;
  /** The profiles that the site was compared with. */
  businesses?: Business[];
}

/** A fix knows more of the live page than a crawl that began before it ended. */
const isSpokenFor = ({ state, stateSetAt }: StoredIssue, { startedAt }: Reconciling) =>
  state === 'fixing' || (stateSetAt !== null && stateSetAt >= startedAt);

const isClosed = ({ state, retired }: StoredIssue) => state === 'fixed' || retired;

const opened = (change: 'new' | 'reopened', { crawlId }: Reconciling) =>
  ({ state: 'open', fixedAt: null, retired: false, change, changedIn: crawlId }) as const;

function seenAgain(known: StoredIssue, reported: ReportedIssue, crawl: Reconciling): StoredIssue {
  const found = known.edited ? { ...reported, proposedValue: known.proposedValue } : reported;
  if (isClosed(known)) return { ...known, ...found, ...opened('reopened', crawl) };
  const fields = Object.keys(found) as (keyof ReportedIssue)[];
  return fields.every((field) => found[field] === known[field]) ? known : { ...known, ...found };
}

function notSeenAgain(known: StoredIssue, crawl: Reconciling): StoredIssue {
  const { fateOf, businesses = [], crawlId, now } = crawl;
  if (isClosed(known)) return known;
  const fate = hasLostItsProfile(known, businesses) ? 'retired' : fateOf(known);
  if (fate === 'unchanged') return known;
  const changed = { ...known, change: fate, changedIn: crawlId };
  return fate === 'fixed'
    ? { ...changed, state: 'fixed', fixedAt: now }
    : { ...changed, retired: true };
}

/** A page's issues after a crawl. One that did not change comes back as the same object. */
export function reconcile(page: ReportedPage, known: StoredIssue[], crawl: Reconciling) {
  const { workspaceId, siteId, now } = crawl;
  const unmatched = new Map(page.issues.map((issue) => [issue.id, issue]));
  const result = known.map((issue) => {
    const reported = unmatched.get(issue.id);
    unmatched.delete(issue.id);
    if (isSpokenFor(issue, crawl)) return issue;
    return reported ? seenAgain(issue, reported, crawl) : notSeenAgain(issue, crawl);
  });
  for (const reported of unmatched.values()) {
    const untouched = { edited: false, ignored: false, stateSetAt: null };
    const place = { workspaceId, siteId, pageId: page.id };
    result.push({ ...reported, ...place, ...untouched, ...opened('new', crawl), foundAt: now });
  }
  return result;
}
