import type { Rule } from '../rule';

export const socialTagsMissing: Rule = {
  id: 'social-tags-missing',
  type: 'other',
  severity: 'advisory',
  title: 'Home page has no sharing preview',
  why: 'When someone shares your site on Facebook or WhatsApp, the link appears bare, as the page has no description to fall back on.',
  fix: 'Add Open Graph tags: og:title, og:description and og:image.',
  on: 'start',
  checkPage: ({ meta, description }) =>
    !description && !['og:title', 'og:image', 'twitter:card'].some((name) => meta.get(name)) && {},
};
