import { destinationOf } from '../crawl/target';
import { canonicalFinding } from '../findings';
import type { Rule } from '../rule';

export const canonicalRedirected: Rule = {
  id: 'canonical-redirected',
  type: 'canonical',
  severity: 'high',
  title: 'Canonical link points to a redirect',
  why: 'The page names one main address and the server another, so Google has to guess.',
  fix: 'Point the canonical link at the address where the redirect ends.',
  checkSite: (page, site) =>
    canonicalFinding(page, site, (named) => {
      const end = named.redirect && destinationOf(named)?.page;
      // A redirect to some other page, such as the home page, says nothing about this one.
      return end && (end.fingerprint === page.fingerprint ? end.url : page.url);
    }),
};
