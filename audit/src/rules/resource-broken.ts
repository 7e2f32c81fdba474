import { brokenFindings } from '../findings';
import type { Rule } from '../rule';

export const resourceBroken: Rule = {
  id: 'resource-broken',
  type: 'other',
  severity: 'medium',
  title: 'Style sheet or script is missing',
  why: 'Parts of the page may look wrong or not work.',
  fix: 'Restore the file, or remove the theme’s or plugin’s reference to it.',
  checkSite: ({ resources }) => brokenFindings(resources),
};
