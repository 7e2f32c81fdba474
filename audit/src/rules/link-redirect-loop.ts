import { routeOf } from '../crawl/target';
import type { Rule } from '../rule';

export const linkRedirectLoop: Rule = {
  id: 'link-redirect-loop',
  type: 'other',
  severity: 'high',
  title: 'Link redirects without end',
  why: 'Browsers give up and show an error.',
  fix: 'Remove the redirect that leads back, or correct the link.',
  checkSite: ({ links }) =>
    links
      .filter((link) => {
        const route = link.redirect && routeOf(link);
        // A browser keeps cookies, which may be all that the redirect is waiting for.
        return route?.end === null && !route.hops.some((hop) => hop.setsCookie);
      })
      .map(({ url }) => ({ element: url, current: url, related: url })),
};
