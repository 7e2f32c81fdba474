import type { Rule } from '../rule';

export const linkEmpty: Rule = {
  id: 'link-empty',
  type: 'other',
  severity: 'advisory',
  title: 'Link has nothing to tap',
  why: 'Nobody can see it, and screen readers announce a link with no name. It is usually left over from editing.',
  fix: 'Give the link some text, or remove it.',
  checkPage: ({ links }) =>
    links
      .filter(({ bare, href, url }) => bare && url && /^[^#]/.test(href))
      .map(({ url, href }) => ({ element: url, current: href })),
};
