import { fitsSnippet } from '@local-seo/core/audit-snippet';
import type { Rule } from '../rule';

export const descriptionTooLong: Rule = {
  id: 'description-too-long',
  type: 'metaDescription',
  severity: 'advisory',
  title: 'Description is cut off in search results',
  why: 'Google shows about 155 letters of a description. The rest is replaced by “…”.',
  fix: 'Shorten it, and put the reason to visit first.',
  on: 'searchable',
  checkPage: ({ description }) =>
    description !== null && !fitsSnippet(description, 'description') && { current: description },
};
