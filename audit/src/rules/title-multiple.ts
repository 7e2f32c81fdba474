import type { Rule } from '../rule';

export const titleMultiple: Rule = {
  id: 'title-multiple',
  type: 'other',
  severity: 'low',
  title: 'Page has two different titles',
  why: 'Google picks one, and it may not be the one that you wrote.',
  fix: 'Remove the extra title. It usually comes from a theme and a plugin both adding one.',
  on: 'searchable',
  checkPage: ({ titles }) => new Set(titles).size > 1 && { current: titles.join('\n') },
};
