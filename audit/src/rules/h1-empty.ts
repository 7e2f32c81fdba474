import type { Rule } from '../rule';

export const h1Empty: Rule = {
  id: 'h1-empty',
  type: 'other',
  severity: 'medium',
  title: 'Main heading is empty',
  why: 'A main heading without words tells visitors and Google nothing.',
  fix: 'Put the page’s headline in it.',
  on: 'searchable',
  checkPage({ headings }) {
    const main = headings.filter(({ level }) => level === 1);
    return main.length > 0 && main.every(({ text, hasImage }) => !text && !hasImage) && {};
  },
};
