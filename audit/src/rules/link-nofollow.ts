import type { Rule } from '../rule';

export const linkNofollow: Rule = {
  id: 'link-nofollow',
  type: 'other',
  severity: 'advisory',
  title: 'Link to your own page is marked nofollow',
  why: 'It tells Google not to count the link, which weakens a page that you want found.',
  fix: 'Remove “nofollow” from the link.',
  checkSite: ({ nofollowLinks }) =>
    nofollowLinks
      .filter(({ inSitemap, page }) => inSitemap && page && !page.noindex)
      .map(({ url }) => ({ element: url, current: url, related: url })),
};
