import type { Rule } from '../rule';

export const sitemapMissing: Rule = {
  id: 'sitemap-missing',
  type: 'other',
  severity: 'advisory',
  title: 'Site has no sitemap',
  why: 'A sitemap helps Google find new pages sooner. A small, well-linked site can do without.',
  fix: 'Turn on your site builder’s sitemap, and name it in robots.txt.',
  on: 'start',
  needs: ['sitemaps'],
  checkSite: (_home, { crawl: { sitemaps } }) =>
    !sitemaps.found && sitemaps.invalid.length === 0 && {},
};
