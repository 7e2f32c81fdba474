import { isTemplateBlank } from '../facts/page-facts';
import type { Rule } from '../rule';

const mistyped = /^(https?:\/\/https?:?\/\/|(htp|htps|ttps?|hhttps?|htttps?|httpss):)/;

export const linkMalformed: Rule = {
  id: 'link-malformed',
  type: 'other',
  severity: 'medium',
  title: 'Link is not a valid address',
  why: 'Browsers cannot open it.',
  fix: 'Retype the address, starting with https://.',
  checkPage: ({ links }) =>
    links
      .filter(({ href, url }) => (url === null ? !isTemplateBlank(href) : mistyped.test(url)))
      .map(({ href }) => ({ element: href, current: href })),
};
