import type { Rule } from '../rule';

/** Google finds every page of a smaller site by its links. */
const minPages = 25;

export const sitemapMissing: Rule = {
  id: 'sitemap-missing',
  type: 'other',
  severity: 'advisory',
  title: 'Site has no sitemap',
  why: 'A sitemap helps Google find new pages sooner.',
  fix: 'Turn on your site builder’s sitemap, and name it in robots.txt.',
  on: 'start',
  needs: ['sitemaps'],
  checkSite: (_home, { pages, crawl: { sitemaps } }) =>
    pages.length >= minPages && !sitemaps.found && sitemaps.invalid.length === 0 && {},
};
