import type { Rule } from '../rule';

const mistyped = /^(https?:\/\/https?:?\/\/|(htp|htps|ttps?|hhttps?|htttps?|httpss):)/;
/** A template's blank, which a script fills in. */
const unfinished = /\{\{|\$\{|<%/;

export const linkMalformed: Rule = {
  id: 'link-malformed',
  type: 'other',
  severity: 'medium',
  title: 'Link is not a valid address',
  why: 'Browsers cannot open it.',
  fix: 'Retype the address, starting with https://.',
  checkPage: ({ links }) =>
    links
      .filter(({ href, url }) => (url === null ? !unfinished.test(href) : mistyped.test(url)))
      .map(({ href }) => ({ element: href, current: href })),
};
