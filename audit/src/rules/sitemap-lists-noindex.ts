import type { Rule } from '../rule';

export const sitemapListsNoindex: Rule = {
  id: 'sitemap-lists-noindex',
  type: 'other',
  severity: 'low',
  title: 'Page is in the sitemap but hidden from Google',
  why: 'The sitemap asks Google to show the page and its noindex forbids it. One of them is a mistake.',
  fix: 'Remove noindex if the page should be found. Otherwise take it out of the sitemap.',
  needs: ['sitemaps'],
  checkSite: ({ noindex, target }) => noindex && target.inSitemap && { current: 'noindex' },
};
