import { isTooShort } from '@local-seo/core/audit-snippet';
import type { Rule } from '../rule';

export const descriptionTooShort: Rule = {
  id: 'description-too-short',
  type: 'metaDescription',
  severity: 'advisory',
  title: 'Description is very short',
  why: 'A few words leave most of your space in search results unused.',
  fix: 'Say what the page offers, and where, in a full sentence or two.',
  on: 'searchable',
  checkPage: ({ description }) =>
    description !== null && isTooShort(description, 'description') && { current: description },
};
