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
      if (!end || end.fingerprint === page.fingerprint) return end?.url;
      // Sites send retired addresses to the home page. Any other page may or may not be the original.
      return end.target === site.crawl.start ? page.url : true;
    }),
};
