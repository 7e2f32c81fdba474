import { duplicateFinding } from '../findings';
import type { Rule } from '../rule';

/** Shorter pages, such as empty categories, are alike without being copies. */
const minLength = 200;

export const contentDuplicate: Rule = {
  id: 'content-duplicate',
  type: 'other',
  severity: 'medium',
  title: 'Page has the same text as another',
  why: 'Google shows only one of them, and may not choose the one that you would.',
  fix: 'Rewrite one page, or redirect it to the other.',
  checkSite: (page, site) =>
    page.textLength >= minLength && duplicateFinding(page, site, 'fingerprint'),
};
