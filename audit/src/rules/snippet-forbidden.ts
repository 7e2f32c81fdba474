import type { Rule } from '../rule';

export const snippetForbidden: Rule = {
  id: 'snippet-forbidden',
  type: 'other',
  severity: 'advisory',
  title: 'Google may show no text from this page',
  why: 'With “nosnippet”, the search result is a bare headline, which few people choose.',
  fix: 'Remove “nosnippet” or “max-snippet:0” from the page’s robots setting.',
  on: 'searchable',
  checkPage({ robots }) {
    const current = robots.find(
      (directive) => directive === 'nosnippet' || directive === 'max-snippet:0',
    );
    return current !== undefined && { current };
  },
};
