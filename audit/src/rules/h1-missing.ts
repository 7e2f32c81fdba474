import type { Rule } from '../rule';

export const h1Missing: Rule = {
  id: 'h1-missing',
  type: 'other',
  severity: 'medium',
  title: 'Page has no main heading',
  why: 'The main heading (h1) tells visitors and Google at a glance what the page is about.',
  fix: 'Make the page’s headline a “Heading 1”.',
  on: 'searchable',
  checkSite: ({ h1 }) => h1.length === 0 && {},
};
