import type { Rule } from '../rule';

export const socialTagsMissing: Rule = {
  id: 'social-tags-missing',
  type: 'other',
  severity: 'advisory',
  title: 'Home page has no sharing preview',
  why: 'When someone shares your site on Facebook or WhatsApp, the link may appear without a picture.',
  fix: 'Add Open Graph tags: og:title, og:description and og:image.',
  on: 'start',
  checkPage: ({ meta }) =>
    !['og:title', 'og:image', 'twitter:card'].some((name) => meta.get(name)) && {},
};
