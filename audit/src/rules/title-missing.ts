import type { Rule } from '../rule';

export const titleMissing: Rule = {
  id: 'title-missing',
  type: 'metaTitle',
  severity: 'critical',
  title: 'Page has no title',
  why: 'The title is the blue headline in search results, and the strongest hint of what a page is about. Without one, Google makes one up.',
  fix: 'Give the page a title that names its subject and your business.',
  checkPage: ({ title }) => title === null && {},
};
