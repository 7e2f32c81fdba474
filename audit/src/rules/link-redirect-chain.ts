import { routeOf } from '../crawl/target';
import { isPermanentRedirect } from '../findings';
import type { Rule } from '../rule';

export const linkRedirectChain: Rule = {
  id: 'link-redirect-chain',
  type: 'other',
  severity: 'low',
  title: 'Link passes through several redirects',
  why: 'Each redirect adds a wait, most of all on a phone.',
  fix: 'Link straight to the final address.',
  checkSite: ({ links }) =>
    links
      .filter((link) => link.internal && link.redirect?.redirect)
      .flatMap((link) => {
        const { hops, end } = routeOf(link);
        if (!end?.page || !hops.every(isPermanentRedirect)) return [];
        const detail = `It redirects ${hops.length} times.`;
        return {
          element: link.url,
          current: link.url,
          proposed: end.url,
          detail,
          related: link.url,
        };
      }),
};
