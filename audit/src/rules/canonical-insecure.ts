import { canonicalFinding } from '../findings';
import type { Rule } from '../rule';

export const canonicalInsecure: Rule = {
  id: 'canonical-insecure',
  type: 'canonical',
  severity: 'high',
  title: 'Canonical link points to the insecure address',
  why: 'The page is served over HTTPS but asks Google to show its http address.',
  fix: 'Change the canonical link to start with https://.',
  checkSite: (page, site) =>
    canonicalFinding(
      page,
      site,
      (named) => named.page && named.url === page.url.replace(/^https:/, 'http:') && page.url,
    ),
};
