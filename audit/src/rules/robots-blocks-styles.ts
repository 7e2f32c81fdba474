import type { Rule } from '../rule';

export const robotsBlocksStyles: Rule = {
  id: 'robots-blocks-styles',
  type: 'other',
  severity: 'low',
  title: 'robots.txt keeps Google from your style sheets',
  why: 'Google then sees the page without its layout, and may judge it unfit for phones.',
  fix: 'Remove the Disallow line that covers the file.',
  on: 'start',
  checkSite: ({ resources }, site) =>
    resources
      .filter(({ url }) => /\.css(\?|$)/.test(url) && !site.crawl.robots.allows(url, 'Googlebot'))
      .map(({ url }) => ({ element: url, current: url })),
};
