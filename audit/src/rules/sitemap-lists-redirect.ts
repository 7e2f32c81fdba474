import { destinationOf } from '../crawl/target';
import { sitemapTargets } from '../findings';
import { isPermanentRedirect } from '../findings';
import type { Rule } from '../rule';

export const sitemapListsRedirect: Rule = {
  id: 'sitemap-lists-redirect',
  type: 'other',
  severity: 'advisory',
  title: 'Sitemap lists an old address',
  why: 'A sitemap should name the addresses that you want shown in search.',
  fix: 'List the address where the redirect ends.',
  on: 'start',
  needs: ['sitemaps'],
  checkSite: (_home, site) =>
    sitemapTargets(site)
      .filter((listed) => isPermanentRedirect(listed) && destinationOf(listed)?.page)
      .map((listed) => ({
        element: listed.url,
        current: listed.url,
        proposed: destinationOf(listed)?.url,
        related: listed.url,
      })),
};
