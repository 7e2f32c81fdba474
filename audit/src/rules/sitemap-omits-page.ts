import type { Rule } from '../rule';

/** Sitemaps leave out archives, later pages and shop screens on purpose. */
const listing =
  /\?|\/(page|tags?|category|author|search|cart|checkout|(my-)?account|login|policies)(\/|$)|\/\d{4}(\/\d\d?){0,2}\/?$/;

export const sitemapOmitsPage: Rule = {
  id: 'sitemap-omits-page',
  type: 'other',
  severity: 'advisory',
  title: 'Page is not in the sitemap',
  why: 'Google may take longer to notice the page and its changes.',
  fix: 'Add the page to the sitemap.',
  on: 'searchable',
  needs: ['sitemaps'],
  checkSite: ({ url, target }, site) =>
    !target.inSitemap &&
    !listing.test(url) &&
    site.once(sitemapOmitsPage, () => site.pages.some((page) => page.target.inSitemap)) &&
    {},
};
