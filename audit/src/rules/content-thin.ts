import type { Rule } from '../rule';

const minLength = 100;

export const contentThin: Rule = {
  id: 'content-thin',
  type: 'other',
  severity: 'advisory',
  title: 'Page has almost no text',
  why: 'Google has too little to go on, and visitors’ questions stay unanswered.',
  fix: 'Say what you offer, for whom and where, or merge the page into another.',
  on: 'searchable',
  checkSite: (page, site) =>
    page.textLength < minLength &&
    !page.hasEmbeddedContent &&
    !site.namesAnother(page) && {
      detail: `It has ${page.textLength} characters outside its menus and footer.`,
    },
};
