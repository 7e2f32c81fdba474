import type { Rule } from '../rule';

export const sitemapListsCopy: Rule = {
  id: 'sitemap-lists-copy',
  type: 'other',
  severity: 'advisory',
  title: 'Sitemap lists a copy of another page',
  why: 'The sitemap offers this address while the page’s canonical link names another.',
  fix: 'List only the main address.',
  needs: ['sitemaps'],
  checkSite: (page, site) =>
    page.target.inSitemap && site.namesAnother(page) && { current: page.canonical },
};
