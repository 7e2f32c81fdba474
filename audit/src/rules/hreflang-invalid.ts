import { isHreflang } from '../language-tags';
import type { Rule } from '../rule';

export const hreflangInvalid: Rule = {
  id: 'hreflang-invalid',
  type: 'other',
  severity: 'medium',
  title: 'Translation has an invalid language code',
  why: 'Google ignores the link, and may show searchers the wrong language.',
  fix: 'Use a language code, with a country code if needed: “en” or “en-GB”, not “en-UK” or “en_GB”.',
  checkPage: ({ alternates }) =>
    alternates
      .filter(({ lang }) => !isHreflang(lang))
      .map(({ lang }) => ({ element: lang, current: lang })),
};
