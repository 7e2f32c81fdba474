import type { Rule } from '../rule';

export const hreflangNoReturn: Rule = {
  id: 'hreflang-no-return',
  type: 'other',
  severity: 'low',
  title: 'Translation does not link back',
  why: 'Google trusts hreflang links only when both pages name each other.',
  fix: 'Add an hreflang link to this page on the translation.',
  on: 'searchable',
  checkSite: (page, site) =>
    page.alternates.flatMap(({ lang, url }) => {
      const other = site.pageAt(url);
      if (!other || other === page || lang === 'x-default' || site.isLeftOutOfSearch(other))
        return [];
      // The link back may be declared in the sitemap, if the translation declares none itself.
      if (other.alternates.length === 0 && site.crawl.sitemaps.hasAlternates) return [];
      const linksBack = other.alternates.some((back) => site.pageAt(back.url) === page);
      return linksBack ? [] : { element: other.url, current: lang, related: other.url };
    }),
};
