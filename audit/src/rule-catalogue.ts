import { severityWeights } from '@local-seo/core/audit-issues';
import { rules } from './rule-list';

/** What each rule means, for showing an issue without crawling. */
export const ruleCatalogue = rules.map(({ id, type, severity, title, why, fix }) => ({
  id,
  type,
  severity,
  weight: severityWeights[severity],
  title,
  why,
  fix,
}));
