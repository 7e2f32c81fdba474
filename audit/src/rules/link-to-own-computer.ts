import { isLocalAddress } from '../crawl/site-scope';
import type { Rule } from '../rule';

const ownComputer = /^(file:|[a-z]:[\\/]|https?:\/\/(localhost|127\.0\.0\.1)[:/])/;

export const linkToOwnComputer: Rule = {
  id: 'link-to-own-computer',
  type: 'other',
  severity: 'medium',
  title: 'Link points to someone’s own computer',
  why: 'It worked for whoever built the page, and works for no visitor.',
  fix: 'Replace it with the public address of the page or file.',
  checkPage: ({ url: pageUrl, links }) =>
    !isLocalAddress(pageUrl) &&
    links
      // Instructions may well spell out such an address on purpose.
      .filter(
        ({ url, text }) => ownComputer.test(url ?? '') && !/localhost|127\.0|file:/.test(text),
      )
      .map(({ href }) => ({ element: href, current: href })),
};
