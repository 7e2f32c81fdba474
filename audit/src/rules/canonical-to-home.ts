import { pathOf } from '../crawl/site-scope';
import { canonicalFinding } from '../findings';
import type { Rule } from '../rule';

const homeVariant = /^\/((index|default|home)(\.\w+)?\/?|page\/\d+\/?)?(\?|$)/i;

export const canonicalToHome: Rule = {
  id: 'canonical-to-home',
  type: 'canonical',
  severity: 'high',
  title: 'Page claims to be a copy of the home page',
  why: 'Its canonical link tells Google to show the home page instead, although its content is different.',
  fix: 'Point the canonical link at the page itself.',
  checkSite: (page, site) =>
    canonicalFinding(page, site, ({ page: home }) => {
      if (!home || pathOf(home.url) !== '/' || homeVariant.test(pathOf(page.url))) return null;
      const differs = page.fingerprint !== home.fingerprint && page.h1.join() !== home.h1.join();
      return differs && page.title !== home.title && page.url;
    }),
};
