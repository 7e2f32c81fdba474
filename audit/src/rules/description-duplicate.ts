import { duplicateFinding } from '../findings';
import type { Rule } from '../rule';

export const descriptionDuplicate: Rule = {
  id: 'description-duplicate',
  type: 'metaDescription',
  severity: 'medium',
  title: 'Description is shared with another page',
  why: 'A description that fits many pages sells none of them, and Google tends to replace it.',
  fix: 'Describe each page in its own words.',
  checkSite: (page, site) => duplicateFinding(page, site, 'description'),
};
