import { brokenFindings } from '../findings';
import type { Rule } from '../rule';

export const hreflangBroken: Rule = {
  id: 'hreflang-broken',
  type: 'other',
  severity: 'medium',
  title: 'Translation link leads to a missing page',
  why: 'Google cannot offer that language’s version to its speakers.',
  fix: 'Correct the hreflang link, or remove it.',
  checkSite: ({ alternates }, site) =>
    brokenFindings(alternates.flatMap(({ url }) => site.targetAt(url) ?? [])),
};
