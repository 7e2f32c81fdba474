import { altFindings } from '../findings';
import { isFileName } from '../proposals/draft-alt';
import type { Rule } from '../rule';

export const altFilename: Rule = {
  id: 'alt-filename',
  type: 'altText',
  severity: 'low',
  title: 'Alt text is a file name',
  why: 'A name such as “IMG_2041.jpg” describes nothing, and screen readers spell it out.',
  fix: 'Describe the picture in a few words.',
  checkPage: ({ images }) => altFindings(images, (alt) => alt !== null && isFileName(alt)),
};
