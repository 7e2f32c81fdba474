import type { IssueType } from './audit-issues';

export interface WeightedIssue {
  pageUrl: string;
  type: IssueType;
  rule: string;
  weight: number;
}

const maxPagePenalty = 10;

/** A page pays once for each type (each rule, for `other`), so one gallery cannot sink a site. */
export function pagePenalty(issues: Omit<WeightedIssue, 'pageUrl'>[]): number {
  const weights = new Map<string, number>();
  for (const { type, rule, weight } of issues) {
    const kind = type === 'other' ? rule : type;
    weights.set(kind, Math.max(weight, weights.get(kind) ?? 0));
  }
  const penalty = [...weights.values()].reduce((sum, weight) => sum + weight, 0);
  return Math.min(maxPagePenalty, penalty);
}

/** No pages, no score. */
export function scoreOfPenalties(penalties: number, pagesCrawled: number): number | null {
  const worst = maxPagePenalty * pagesCrawled;
  return worst === 0 ? null : Math.round((100 * (worst - penalties)) / worst);
}

/** Takes the open issues of the latest crawl's pages. */
export function healthScore(issues: WeightedIssue[], pagesCrawled: number): number | null {
  const pages = new Map<string, WeightedIssue[]>();
  for (const issue of issues) {
    if (!pages.get(issue.pageUrl)?.push(issue)) pages.set(issue.pageUrl, [issue]);
  }
  const penalties = [...pages.values()].reduce((sum, page) => sum + pagePenalty(page), 0);
  return scoreOfPenalties(penalties, pagesCrawled);
}
