import type { Rule } from '../rule';

export const descriptionMissing: Rule = {
  id: 'description-missing',
  type: 'metaDescription',
  severity: 'medium',
  title: 'Page has no description',
  why: 'The description is the text under your headline in search results. Without one, Google picks any words from the page.',
  fix: 'Write a sentence or two on what the page offers.',
  on: 'searchable',
  checkPage: ({ description }) => description === null && {},
};
