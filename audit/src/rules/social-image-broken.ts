import { brokenFindings } from '../findings';
import type { Rule } from '../rule';

export const socialImageBroken: Rule = {
  id: 'social-image-broken',
  type: 'other',
  severity: 'low',
  title: 'Sharing picture is missing',
  why: 'Shared links to this page appear without a picture.',
  fix: 'Choose a new sharing picture (og:image).',
  checkSite: ({ socialImage }) => socialImage && brokenFindings([socialImage]),
};
