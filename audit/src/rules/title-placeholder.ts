import type { Rule } from '../rule';

const placeholders =
  /^(untitled( document| page)?|new page|no title|(page )?title|document|react app|my (site|website|wordpress blog))( \d+)?$|just another wordpress site/i;

export const titlePlaceholder: Rule = {
  id: 'title-placeholder',
  type: 'metaTitle',
  severity: 'critical',
  title: 'Title was never filled in',
  why: 'A title such as “Untitled” is what searchers see, and it tells them nothing.',
  fix: 'Replace it with one that names the page’s subject and your business.',
  on: 'searchable',
  checkPage: ({ title }) => placeholders.test(title ?? '') && { current: title },
};
