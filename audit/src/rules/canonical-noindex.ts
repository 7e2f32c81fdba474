import { canonicalFinding } from '../findings';
import type { Rule } from '../rule';

export const canonicalNoindex: Rule = {
  id: 'canonical-noindex',
  type: 'canonical',
  severity: 'high',
  title: 'Canonical link points to a hidden page',
  why: 'The page sends Google to another that is marked noindex, so neither may appear in search.',
  fix: 'Point the canonical link at the page itself, or remove noindex from the other page.',
  checkSite: (page, site) =>
    canonicalFinding(
      page,
      site,
      ({ page: named }) =>
        // A copy of a hidden page is rightly hidden with it.
        named?.noindex && named.fingerprint !== page.fingerprint && page.url,
    ),
};
