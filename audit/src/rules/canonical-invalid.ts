import type { Rule } from '../rule';

export const canonicalInvalid: Rule = {
  id: 'canonical-invalid',
  type: 'canonical',
  severity: 'high',
  title: 'Canonical link is not a web address',
  why: 'Google cannot use it, so the page names no main address.',
  fix: 'Set it to the page’s full address, starting with https://.',
  checkSite(page, site) {
    const invalid = page.canonicals.find(
      ({ url, place }) => place !== 'body' && !/^https?:/.test(url ?? ''),
    );
    return (
      invalid && !page.noindex && { current: invalid.href, proposed: site.mainCopyOf(page).url }
    );
  },
};
