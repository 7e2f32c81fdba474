import type { AuditedPage, AuditIssue, AuditResult } from './audit-result';

export type IssueFate = 'fixed' | 'retired' | 'unchanged';

type Evidence = Pick<
  AuditResult,
  'healthScore' | 'sawWholeSite' | 'unchecked' | 'undecidedRules'
> & { pages: Pick<AuditedPage, 'url' | 'state'>[] };

/** Says what became of an earlier open issue that this audit did not report again. */
export function issueFates(
  result: Evidence,
): (issue: Pick<AuditIssue, 'pageUrl' | 'rule' | 'relatedUrl'>) => IssueFate {
  const states = new Map(result.pages.map((page) => [page.url, page.state]));
  const unchecked = new Set(result.unchecked);

  return ({ pageUrl, rule, relatedUrl }) => {
    if (result.healthScore === null) return 'unchanged';
    const state = states.get(pageUrl);
    if (state === 'fetched') {
      const undecided = result.undecidedRules.includes(rule) || unchecked.has(relatedUrl ?? '');
      return undecided ? 'unchanged' : 'fixed';
    }
    if (state === 'redirected' || state === 'gone') return 'retired';
    return state === undefined && result.sawWholeSite ? 'retired' : 'unchanged';
  };
}
