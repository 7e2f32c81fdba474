import type { Rule } from '../rule';

export const canonicalInBody: Rule = {
  id: 'canonical-in-body',
  type: 'canonical',
  severity: 'high',
  title: 'Canonical link is where Google ignores it',
  why: 'Google reads a canonical link only in the page’s head. Visible content placed in the head, such as a tracking image, ends the head early.',
  fix: 'Move the canonical link to the top of the head.',
  checkSite(page, site) {
    const [first] = page.canonicals;
    if (!first || page.noindex || page.canonicals.some(({ place }) => place !== 'body'))
      return null;
    return { current: first.href, proposed: site.pageAt(first.url)?.url ?? null };
  },
};
