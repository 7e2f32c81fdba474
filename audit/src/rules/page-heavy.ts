import type { Rule } from '../rule';

export const pageHeavy: Rule = {
  id: 'page-heavy',
  type: 'other',
  severity: 'low',
  title: 'Page’s code is very large',
  why: 'More than two megabytes of HTML is slow on a phone, and search engines may not read to its end.',
  fix: 'Split the page, and move embedded pictures and styles into files of their own.',
  checkPage: ({ bytes }) => bytes > 2e6 && { current: `${(bytes / 1e6).toFixed(1)} MB` },
};
