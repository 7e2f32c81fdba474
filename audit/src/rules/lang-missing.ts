import type { Rule } from '../rule';

export const langMissing: Rule = {
  id: 'lang-missing',
  type: 'other',
  severity: 'low',
  title: 'Page does not state its language',
  why: 'Screen readers may mispronounce it, and browsers offer the wrong translation.',
  fix: 'Set the site’s language, so that pages start with <html lang="en"> or the like.',
  checkPage: ({ lang }) => lang === null && {},
};
