import { altFindings } from '../findings';
import { isPlaceholderAlt } from '../proposals/draft-alt';
import type { Rule } from '../rule';

export const altPlaceholder: Rule = {
  id: 'alt-placeholder',
  type: 'altText',
  severity: 'low',
  title: 'Alt text says nothing',
  why: 'A word such as “image” does not say what the picture shows.',
  fix: 'Describe the picture in a few words.',
  checkPage: ({ images }) => altFindings(images, (alt) => alt !== null && isPlaceholderAlt(alt)),
};
