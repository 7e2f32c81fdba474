import type { Rule } from '../rule';

export const headingSkipped: Rule = {
  id: 'heading-skipped',
  type: 'other',
  severity: 'advisory',
  title: 'Headings skip a level',
  why: 'People who use screen readers move through a page by its headings, and a gap looks like missing content.',
  fix: 'Use heading levels in order, and change their size with styles.',
  on: 'searchable',
  checkPage({ headings }) {
    let previous = 6;
    for (const { level, text, aside } of headings) {
      if (level > previous + 1 && text && !aside) {
        return { current: text, detail: `This h${level} follows an h${previous}.` };
      }
      previous = level;
    }
    return null;
  },
};
