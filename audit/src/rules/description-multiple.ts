import type { Rule } from '../rule';

export const descriptionMultiple: Rule = {
  id: 'description-multiple',
  type: 'other',
  severity: 'low',
  title: 'Page has two different descriptions',
  why: 'Google may show either, or join them.',
  fix: 'Remove the extra description. It usually comes from a theme and a plugin both adding one.',
  on: 'searchable',
  checkPage: ({ descriptions }) =>
    new Set(descriptions.filter(Boolean)).size > 1 && { current: descriptions.join('\n') },
};
