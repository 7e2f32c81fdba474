import type { Rule } from '../rule';

export const canonicalConflict: Rule = {
  id: 'canonical-conflict',
  type: 'canonical',
  severity: 'high',
  title: 'Page names two different main addresses',
  why: 'When canonical links disagree, Google ignores them all.',
  fix: 'Keep one canonical link. The other usually comes from a second plugin or the server.',
  checkSite(page, site) {
    const named = new Set(
      page.canonicals.filter(({ place }) => place !== 'body').map(({ url }) => url),
    );
    if (named.size < 2 || page.noindex) return null;
    // Between two other pages, only the owner can choose.
    const namesItself = [...named].some((url) => site.pageAt(url) === page);
    return { current: [...named].join('\n'), proposed: namesItself ? page.url : null };
  },
};
