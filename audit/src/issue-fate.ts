import type { AuditIssue, AuditResult } from './audit-result';

export type IssueFate = 'fixed' | 'retired' | 'unchanged';

/** Says what became of an earlier open issue that this audit did not report again. */
export function issueFates(
  result: AuditResult,
): (issue: Pick<AuditIssue, 'pageUrl' | 'relatedUrl'>) => IssueFate {
  const states = new Map(result.pages.map((page) => [page.url, page.state]));
  const unchecked = new Set(result.unchecked);
  // A page that failed to load may hold the only link to another, which is then not lost.
  const sawEverything =
    result.outcome === 'complete' && !result.pages.some((page) => page.state === 'failed');

  return ({ pageUrl, relatedUrl }) => {
    if (result.healthScore === null) return 'unchanged';
    const state = states.get(pageUrl);
    if (state === 'fetched') return relatedUrl && unchecked.has(relatedUrl) ? 'unchanged' : 'fixed';
    if (state === 'redirected' || state === 'gone') return 'retired';
    return state === undefined && sawEverything ? 'retired' : 'unchanged';
  };
}
