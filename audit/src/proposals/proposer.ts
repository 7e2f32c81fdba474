import { fitsSnippet, isTooShort, type SnippetPart } from '@local-seo/core/audit-snippet';
import type { AuditIssue } from '../audit-result';
import type { Page } from '../crawl/page';
import type { Site } from '../site';
import { draftDescriptions } from './draft-description';
import { draftTitles } from './draft-title';
import { Material } from './material';
import { isUnreadable } from './sentences';

/** Drafts titles and descriptions that no other page has or is offered. */
export class Proposer {
  private readonly material: Material;
  private readonly taken = new Set<string>();

  constructor(private readonly site: Site) {
    this.material = new Material(site);
    for (const { title, description } of site.pages) {
      for (const value of [title, description]) if (value) this.taken.add(value.toLowerCase());
    }
  }

  /** A page's issues of one type share one draft, since one value mends them all. */
  complete(page: Page, issues: AuditIssue[]) {
    const isStart = page.target === this.site.crawl.start;
    const fill = (type: AuditIssue['type'], draft: (worstRule: string) => string | null) => {
      const ofType = issues.filter((issue) => issue.type === type);
      const [worst] = ofType.toSorted((a, b) => b.weight - a.weight);
      const value = worst ? draft(worst.rule) : null;
      for (const issue of ofType) issue.proposedValue = value;
    };
    fill('metaTitle', (rule) =>
      this.take(draftTitles(page, rule, isStart, this.material), 'title'),
    );
    fill('metaDescription', (rule) =>
      this.take(draftDescriptions(page, rule, this.material), 'description'),
    );

    const { name } = this.material.businessOf(page);
    for (const issue of issues) {
      if (issue.type === 'altText' && issue.element === page.logo) issue.proposedValue ??= name;
    }
  }

  private take(drafts: Iterable<string>, part: SnippetPart): string | null {
    for (const draft of drafts) {
      const key = draft.toLowerCase();
      if (
        isUnreadable(draft) ||
        this.taken.has(key) ||
        !fitsSnippet(draft, part) ||
        isTooShort(draft, part)
      )
        continue;
      this.taken.add(key);
      return draft;
    }
    return null;
  }
}
