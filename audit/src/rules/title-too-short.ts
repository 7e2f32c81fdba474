import { isTooShort } from '@local-seo/core/audit-snippet';
import type { Rule } from '../rule';

export const titleTooShort: Rule = {
  id: 'title-too-short',
  type: 'metaTitle',
  severity: 'advisory',
  title: 'Title is very short',
  why: 'One short word gives searchers little reason to choose your page.',
  fix: 'Add what you offer, your business’s name or your town.',
  on: 'searchable',
  checkPage: ({ title }) => title !== null && isTooShort(title, 'title') && { current: title },
};
