import { altFindings } from '../findings';
import type { Rule } from '../rule';

export const altMissing: Rule = {
  id: 'alt-missing',
  type: 'altText',
  severity: 'low',
  title: 'Image has no alt text',
  why: 'Alt text tells Google and blind visitors what a picture shows.',
  fix: 'Describe the picture in a few words. If it is only decoration, give it empty alt text.',
  checkPage: ({ images }) => altFindings(images, (alt) => alt === null),
};
