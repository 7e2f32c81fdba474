import { brokenFindings } from '../findings';
import type { Rule } from '../rule';

export const imageBroken: Rule = {
  id: 'image-broken',
  type: 'other',
  severity: 'medium',
  title: 'Image is missing',
  why: 'Visitors see a gap or a broken-picture icon.',
  fix: 'Upload the picture again, or remove it from the page.',
  checkSite: ({ images }) => brokenFindings(images),
};
