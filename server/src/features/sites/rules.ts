import { ruleCatalogue } from '@local-seo/audit/rule-catalogue';
import type { Rule } from '@local-seo/core/api/sites';
import type { IssueType } from '@local-seo/core/audit-issues';

const rules = new Map<string, Rule>(
  ruleCatalogue.map(({ id, type, severity, title, why, fix }) => [
    id,
    { id, type, severity, title, why, fix },
  ]),
);

/** A stored issue can outlive its rule. */
export const ruleOf = ({ rule: id, type }: { rule: string; type: IssueType }): Rule =>
  rules.get(id) ?? {
    id,
    type,
    severity: 'advisory',
    title: id,
    why: 'Audits no longer check this.',
    fix: 'Nothing needs doing.',
  };
