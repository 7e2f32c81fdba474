import type { Crawl, Issue } from '@local-seo/core/api/sites';
import type { Severity } from '@local-seo/core/audit-issues';
import { issueStatus, siteLabel, type IssueView } from '@local-seo/core/sites';

import { plural } from '../../platform/format';
import type { Tone } from '../../ui/tokens';

type Label = { label: string; tone: Tone };

export const severityBadges: Record<Severity, Label> = {
  critical: { label: 'Critical', tone: 'negative' },
  high: { label: 'High', tone: 'negative' },
  medium: { label: 'Medium', tone: 'warning' },
  low: { label: 'Low', tone: 'muted' },
  advisory: { label: 'Advice', tone: 'muted' },
};

const stateTones = {
  open: 'muted',
  fixing: 'accent',
  fixed: 'positive',
  failed: 'negative',
} as const;

export const statusBadge = (issue: Pick<Issue, 'state' | 'ignored' | 'retired'>): Label => ({
  label: issueStatus(issue),
  tone: issue.ignored || issue.retired ? 'muted' : stateTones[issue.state],
});

export const viewNames: Record<IssueView, string> = {
  open: 'Open',
  fixed: 'Fixed',
  ignored: 'Ignored',
  new: 'New',
  reopened: 'Came back',
  newlyFixed: 'Newly fixed',
  retired: 'On pages now gone',
};

export function healthOf(score: number | null): Label {
  if (score === null) return { label: 'No score yet', tone: 'muted' };
  if (score >= 90) return { label: 'Good', tone: 'positive' };
  return score >= 60
    ? { label: 'Needs work', tone: 'warning' }
    : { label: 'Poor', tone: 'negative' };
}

export function describeProgress({ state, storing, pagesCrawled }: Crawl) {
  if (state === 'queued') return 'Waiting to start';
  if (storing) return 'Saving the result';
  return pagesCrawled === 0 ? 'Opening the site' : `${plural(pagesCrawled, 'page')} read`;
}

/** An address as people read it: its path, with accents and spaces spelled out. */
export function pathOf(url: string) {
  const path = url.replace(/^https?:\/\/[^/]+/, '') || '/';
  try {
    return decodeURI(path);
  } catch {
    return path;
  }
}

export const pageName = (url: string) => (pathOf(url) === '/' ? 'Home page' : pathOf(url));

export const isAddress = (text: string | null): text is string => /^https?:\/\//.test(text ?? '');

/** Without the site's name, unless it is on another site than the page. */
export const shortAddress = (url: string, pageUrl: string) =>
  siteLabel(url) === siteLabel(pageUrl) ? pathOf(url) : url;
