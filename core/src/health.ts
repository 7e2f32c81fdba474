import type { IssueType } from './audit-issues';

export interface WeightedIssue {
  pageUrl: string;
  type: IssueType;
  rule: string;
  weight: number;
}

const maxPagePenalty = 10;

/**
 * Takes the open issues of the latest crawl's pages. A page pays once for each type (each rule,
 * for `other`), so one gallery without alt text cannot sink a site. No pages, no score.
 */
export function healthScore(issues: Iterable<WeightedIssue>, pagesCrawled: number): number | null {
  if (pagesCrawled === 0) return null;
  const pages = new Map<string, Map<string, number>>();
  for (const { pageUrl, type, rule, weight } of issues) {
    const weights = pages.get(pageUrl) ?? new Map<string, number>();
    const kind = type === 'other' ? rule : type;
    pages.set(pageUrl, weights.set(kind, Math.max(weight, weights.get(kind) ?? 0)));
  }
  let penalties = 0;
  for (const weights of pages.values()) {
    const penalty = [...weights.values()].reduce((sum, weight) => sum + weight, 0);
    penalties += Math.min(maxPagePenalty, penalty);
  }
  const worst = maxPagePenalty * pagesCrawled;
  return Math.round((100 * (worst - penalties)) / worst);
}
