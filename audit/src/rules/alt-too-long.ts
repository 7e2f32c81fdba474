import { altFindings } from '../findings';
import { maxAltLength } from '../proposals/draft-alt';
import type { Rule } from '../rule';

export const altTooLong: Rule = {
  id: 'alt-too-long',
  type: 'altText',
  severity: 'advisory',
  title: 'Alt text is very long',
  why: 'Screen readers read it out in one go, and Google may take it for keyword stuffing.',
  fix: 'Keep to one sentence, and move the rest into a caption.',
  checkPage: ({ images }) =>
    altFindings(images, (alt) => alt !== null && alt.length > maxAltLength),
};
