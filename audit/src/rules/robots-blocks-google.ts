import { sitemapTargets } from '../findings';
import type { Rule } from '../rule';

export const robotsBlocksGoogle: Rule = {
  id: 'robots-blocks-google',
  type: 'other',
  severity: 'critical',
  title: 'robots.txt keeps Google out',
  why: 'Google may not read a page that you want found: your home page, or one in your sitemap.',
  fix: 'Remove the Disallow line from robots.txt, or take the page out of the sitemap.',
  on: 'start',
  checkSite: (home, site) =>
    [home.target, ...sitemapTargets(site)]
      .filter(({ url }) => !site.crawl.robots.allows(url, 'Googlebot'))
      .map(({ url }) => ({ element: url, current: url })),
};
