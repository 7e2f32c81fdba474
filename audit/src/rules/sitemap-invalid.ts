import type { Rule } from '../rule';

export const sitemapInvalid: Rule = {
  id: 'sitemap-invalid',
  type: 'other',
  severity: 'medium',
  title: 'Sitemap cannot be read',
  why: 'Your site points Google to a sitemap that is missing or damaged.',
  fix: 'Generate the sitemap again, or correct its address in robots.txt.',
  on: 'start',
  needs: ['sitemaps'],
  checkSite: (_home, site) =>
    site.crawl.sitemaps.invalid.map(({ url, problem }) => ({
      element: url,
      current: url,
      detail: problem,
    })),
};
