import type { Rule } from '../rule';

export const homeNoindex: Rule = {
  id: 'home-noindex',
  type: 'other',
  severity: 'critical',
  title: 'Home page is hidden from Google',
  why: 'It is marked noindex, so it cannot appear in search at all.',
  fix: 'Remove noindex. In WordPress, untick “Discourage search engines” under Settings, Reading.',
  on: 'start',
  checkSite: ({ noindex }) => noindex && { current: 'noindex' },
};
