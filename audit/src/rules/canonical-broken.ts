import { destinationOf } from '../crawl/target';
import { canonicalFinding } from '../findings';
import type { Rule } from '../rule';

export const canonicalBroken: Rule = {
  id: 'canonical-broken',
  type: 'canonical',
  severity: 'high',
  title: 'Canonical link points to a missing page',
  why: 'The page tells Google to show an address that does not exist, so it may drop out of search.',
  fix: 'Point the canonical link at the page itself.',
  checkSite: (page, site) =>
    canonicalFinding(
      page,
      site,
      (named) => destinationOf(named)?.state === 'gone' && site.mainCopyOf(page).url,
    ),
};
