import type { Rule } from '../rule';

export const canonicalOtherSite: Rule = {
  id: 'canonical-other-site',
  type: 'other',
  severity: 'advisory',
  title: 'Canonical link points to another site',
  why: 'Google will show the other site’s page and not yours. That is right for a republished article, and wrong if it is left over from an old or test domain.',
  fix: 'If this page is the original, point the canonical link at the page itself.',
  checkSite: (page, site) =>
    site.targetAt(page.canonical)?.internal === false && { current: page.canonical },
};
