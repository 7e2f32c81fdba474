import type { Rule } from '../rule';
import { groupBy } from '../site';

export const hreflangConflict: Rule = {
  id: 'hreflang-conflict',
  type: 'other',
  severity: 'medium',
  title: 'Two translations claim the same language',
  why: 'Google cannot tell which of them to show.',
  fix: 'Keep one hreflang link for each language and country.',
  checkPage: ({ alternates }) =>
    [...groupBy(alternates, ({ lang }) => lang.toLowerCase())].flatMap(([lang, links]) => {
      const urls = new Set(links.map(({ url }) => url));
      return urls.size > 1 ? { element: lang, current: [...urls].join('\n') } : [];
    }),
};
