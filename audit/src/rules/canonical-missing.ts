import type { Rule } from '../rule';

export const canonicalMissing: Rule = {
  id: 'canonical-missing',
  type: 'canonical',
  severity: 'high',
  title: 'Page does not name its main address',
  why: 'One page can be reached at several addresses. A canonical link tells Google which to show, so that they do not compete.',
  fix: 'Add a canonical link to the page’s head.',
  checkSite: (page, site) =>
    !page.noindex && page.canonicals.length === 0 && { proposed: site.mainCopyOf(page).url },
};
