import type { Rule } from '../rule';

export const mixedContent: Rule = {
  id: 'mixed-content',
  type: 'other',
  severity: 'medium',
  title: 'Secure page loads something insecurely',
  why: 'Browsers block insecure scripts, styles and frames, and drop pictures that have no secure address.',
  fix: 'Change the address to start with https://.',
  checkPage({ url, images, resources, headers, meta }) {
    const policy = `${headers['content-security-policy']} ${meta.get('content-security-policy')}`;
    if (!url.startsWith('https:') || policy.includes('upgrade-insecure-requests')) return null;
    return [...images, ...resources.filter(({ kind }) => kind !== 'form')]
      .filter((loaded) => loaded.url?.startsWith('http:'))
      .map((loaded) => ({ element: loaded.url, current: loaded.url }));
  },
};
