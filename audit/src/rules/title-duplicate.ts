import { duplicateFinding } from '../findings';
import type { Rule } from '../rule';

export const titleDuplicate: Rule = {
  id: 'title-duplicate',
  type: 'metaTitle',
  severity: 'critical',
  title: 'Title is shared with another page',
  why: 'Searchers cannot tell pages with the same title apart, and Google may show the wrong one.',
  fix: 'Give each page a title of its own.',
  checkSite: (page, site) => duplicateFinding(page, site, 'title'),
};
