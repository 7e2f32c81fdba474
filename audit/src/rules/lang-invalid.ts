import { isLanguageTag } from '../language-tags';
import type { Rule } from '../rule';

export const langInvalid: Rule = {
  id: 'lang-invalid',
  type: 'other',
  severity: 'low',
  title: 'Page’s language code is not valid',
  why: 'Browsers and screen readers ignore it.',
  fix: 'Use a code such as “en” or “en-US”.',
  checkPage: ({ lang }) => lang !== null && !isLanguageTag(lang) && { current: lang },
};
