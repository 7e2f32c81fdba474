import type { Rule } from '../rule';

export const viewportMissing: Rule = {
  id: 'viewport-missing',
  type: 'other',
  severity: 'high',
  title: 'Page is not set up for phones',
  why: 'Without a viewport tag, phones show a shrunken desktop page. Most local searches are made on a phone.',
  fix: 'Add <meta name="viewport" content="width=device-width, initial-scale=1">, or use a responsive theme.',
  checkPage: ({ meta }) => !meta.get('viewport') && {},
};
