import { isPermanentRedirect } from '../findings';
import type { Rule } from '../rule';

export const linkRedirected: Rule = {
  id: 'link-redirected',
  type: 'other',
  severity: 'advisory',
  title: 'Link uses an old address',
  why: 'It works, but every visitor waits for a redirect first.',
  fix: 'Link straight to the new address.',
  checkSite: ({ links }) =>
    links
      .filter((link) => link.internal && link.redirect?.page && isPermanentRedirect(link))
      .map(({ url, redirect }) => ({
        element: url,
        current: url,
        proposed: redirect?.url,
        related: url,
      })),
};
