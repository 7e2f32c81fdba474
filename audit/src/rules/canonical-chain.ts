import { canonicalFinding } from '../findings';
import type { Rule } from '../rule';

export const canonicalChain: Rule = {
  id: 'canonical-chain',
  type: 'canonical',
  severity: 'high',
  title: 'Canonical link points to a page that names another',
  why: 'Google may not follow one canonical link to the next, and ignores them when they form a circle.',
  fix: 'Point the canonical link straight at the main page.',
  checkSite: (page, site) =>
    canonicalFinding(page, site, ({ page: named }) => {
      const next = named && site.pageAt(named.canonical);
      return (
        next && next !== named && !next.noindex && (site.namesAnother(next) ? page.url : next.url)
      );
    }),
};
