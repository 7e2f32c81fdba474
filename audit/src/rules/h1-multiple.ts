import type { Rule } from '../rule';

export const h1Multiple: Rule = {
  id: 'h1-multiple',
  type: 'other',
  severity: 'advisory',
  title: 'Page has several main headings',
  why: 'One main heading makes the page’s subject clearer, above all to people who use screen readers.',
  fix: 'Keep one “Heading 1” and make the others “Heading 2”.',
  on: 'searchable',
  checkPage({ headings }) {
    // Themes repeat one heading for phones and desktops, and show only one of them.
    const main = new Set(
      headings
        .filter(({ level, text, aside }) => level === 1 && text && !aside)
        .map(({ text }) => text),
    );
    return main.size > 1 && { current: [...main].join('\n') };
  },
};
