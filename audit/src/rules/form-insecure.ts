import type { Rule } from '../rule';

export const formInsecure: Rule = {
  id: 'form-insecure',
  type: 'other',
  severity: 'high',
  title: 'Form sends its answers insecurely',
  why: 'Browsers warn visitors before they send it, and others on the network could read what they typed.',
  fix: 'Change the form’s address to start with https://.',
  checkPage: (page) =>
    page.url.startsWith('https:') &&
    page.resources
      .filter(({ kind, url }) => kind === 'form' && url.startsWith('http:'))
      .map(({ url }) => ({ element: url, current: url })),
};
