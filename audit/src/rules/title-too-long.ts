import { fitsSnippet } from '@local-seo/core/audit-snippet';
import type { Rule } from '../rule';

export const titleTooLong: Rule = {
  id: 'title-too-long',
  type: 'metaTitle',
  severity: 'advisory',
  title: 'Title is cut off in search results',
  why: 'Google shows about 60 letters of a title. The rest is replaced by “…”.',
  fix: 'Shorten it, and put the words that matter first.',
  on: 'searchable',
  checkPage: ({ title }) => title !== null && !fitsSnippet(title, 'title') && { current: title },
};
