import { profileLink } from '../crawl/start';
import { destinationOf } from '../crawl/target';
import type { Rule } from '../rule';

export const profileLinkBroken: Rule = {
  id: 'profile-link-broken',
  type: 'other',
  severity: 'critical',
  title: 'Google profile links to a missing page',
  why: 'Everyone who taps Website on your Google profile reaches an error.',
  fix: 'Correct the website link in your Google Business Profile, or redirect that address to the right page.',
  on: 'start',
  checkSite: (_home, site) =>
    site.businesses.flatMap(({ title, website }) => {
      const link = site.targetAt(profileLink(website));
      if (!link || destinationOf(link)?.state !== 'gone') return [];
      return {
        element: link.url,
        current: website,
        detail: `This is the website link of ${title}.`,
        related: link.url,
      };
    }),
};
