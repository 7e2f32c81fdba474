import type { Rule } from '../rule';

export const pageNofollow: Rule = {
  id: 'page-nofollow',
  type: 'other',
  severity: 'low',
  title: 'Google is told to ignore this page’s links',
  why: 'The pages that it links to are found later and rank lower.',
  fix: 'Remove “nofollow” from the page’s robots setting.',
  on: 'searchable',
  checkPage: ({ robots }) => robots.includes('nofollow') && { current: 'nofollow' },
};
