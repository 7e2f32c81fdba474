import { isLocalAddress } from '../crawl/site-scope';
import type { Rule } from '../rule';

export const httpsMissing: Rule = {
  id: 'https-missing',
  type: 'other',
  severity: 'high',
  title: 'Page is not served over HTTPS',
  why: 'Browsers label it “Not secure”, and Google prefers secure pages.',
  fix: 'Turn on HTTPS with your host, and redirect http addresses to it.',
  checkPage: ({ url }) => url.startsWith('http:') && !isLocalAddress(url) && { current: url },
};
