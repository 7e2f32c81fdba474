import { brokenFindings } from '../findings';
import type { Rule } from '../rule';

export const linkBroken: Rule = {
  id: 'link-broken',
  type: 'other',
  severity: 'high',
  title: 'Link leads to a missing page',
  why: 'Visitors who follow it reach an error, and many then leave.',
  fix: 'Correct or remove the link, or redirect the old address to the right page.',
  checkSite: ({ links }) => brokenFindings(links),
};
