import type { Page } from '../crawl/page';
import { destinationOf } from '../crawl/target';
import type { Rule } from '../rule';
import type { Site } from '../site';

/** Null where scripts draw the menu or whole pages, whose links the crawl cannot see. */
function linkedPages(site: Site): Set<Page> | null {
  const { start, targets } = site.crawl;
  if (!start.page?.links.some((link) => link.kind === 'page')) return null;
  if ([...targets.values()].some(({ state }) => state === 'needsRendering')) return null;
  const linked = new Set<Page>();
  for (const page of site.pages) {
    const ends = page.links.map((link) => destinationOf(link)?.page);
    // Language menus are often drawn by a script, so a declared translation counts as linked.
    for (const end of [...ends, ...page.alternates.map(({ url }) => site.pageAt(url))]) {
      if (end && end !== page)
        linked.add(site.pageAt(end.canonical) ?? site.mainCopyOf(end)).add(end);
    }
  }
  return linked;
}

export const orphanPage: Rule = {
  id: 'orphan-page',
  type: 'other',
  severity: 'low',
  title: 'No other page links to this one',
  why: 'Visitors cannot get to it from your site, and Google takes it for unimportant.',
  fix: 'Link to it from a menu or a related page.',
  on: 'searchable',
  needs: ['wholeSite', 'sitemaps'],
  checkSite(page, site) {
    if (!page.target.inSitemap || page.target === site.crawl.start) return null;
    return site.once(linkedPages, () => linkedPages(site))?.has(page) === false && {};
  },
};
