import { severityWeights } from '@local-seo/core/audit-issues';
import type { AuditIssue } from './audit-result';
import { crawlLimits } from './crawl/limits';
import type { Page, Reading } from './crawl/page';
import { detached } from './facts/page-facts';
import { Proposer } from './proposals/proposer';
import type { Rule, Verdict } from './rule';
import { rules } from './rule-list';
import type { Site } from './site';

const pageRules = rules.filter((rule) => 'checkPage' in rule);
const maxValueLength = 2_000;

const kept = (text: string | null | undefined) =>
  text ? detached(text.slice(0, maxValueLength)) : null;

function issuesOf(rule: Rule, page: Page, verdict: Verdict): AuditIssue[] {
  if (!verdict) return [];
  const issues = new Map<string | null, AuditIssue>();
  for (const finding of Array.isArray(verdict) ? verdict : [verdict]) {
    if (issues.size === crawlLimits.findingsPerRuleAndPage) break;
    const element = kept(finding.element);
    if (issues.has(element)) continue;
    issues.set(element, {
      type: rule.type,
      rule: rule.id,
      severity: rule.severity,
      weight: severityWeights[rule.severity],
      pageUrl: page.url,
      element,
      currentValue: kept(finding.current),
      proposedValue: kept(finding.proposed),
      detail: kept(finding.detail),
      relatedUrl: finding.related ?? null,
    });
  }
  return [...issues.values()];
}

export function canDecide({ needs = [] }: Rule, site: Site): boolean {
  return needs.every((need) =>
    need === 'wholeSite' ? site.sawWholeSite : site.crawl.sitemaps.whole,
  );
}

/** Applies the rules in two phases: to each page as it arrives, then to the site as a whole. */
export class Judge {
  private readonly early = new Map<Page, AuditIssue[]>();

  judgePage(page: Page, reading: Reading, isStart: boolean): number {
    const issues: AuditIssue[] = [];
    for (const rule of pageRules) {
      const verdict = (isStart || rule.on !== 'start') && rule.checkPage?.(reading);
      if (verdict) issues.push(...issuesOf(rule, page, verdict));
    }
    this.early.set(page, issues);
    return issues.length;
  }

  judgeSite(site: Site): AuditIssue[] {
    const proposer = new Proposer(site);
    const applied = rules.filter((rule) => canDecide(rule, site));
    return site.pages.flatMap((page) => {
      const early = this.early.get(page) ?? [];
      const leftOut = site.isLeftOutOfSearch(page);
      const issues: AuditIssue[] = [];
      for (const rule of applied) {
        if (rule.on === 'start' ? page.target !== site.crawl.start : rule.on && leftOut) continue;
        for (const issue of early) if (issue.rule === rule.id) issues.push(issue);
        issues.push(...issuesOf(rule, page, rule.checkSite?.(page, site)));
      }
      proposer.complete(page, issues);
      return issues;
    });
  }
}
