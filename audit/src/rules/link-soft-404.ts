import { destinationOf, isBroken } from '../crawl/target';
import type { Rule } from '../rule';

export const linkSoft404: Rule = {
  id: 'link-soft-404',
  type: 'other',
  severity: 'medium',
  title: 'Link leads to a soft 404',
  why: 'The linked page says “not found” but reports success, so visitors are stranded and Google keeps coming back to it.',
  fix: 'Correct or remove the link, and have missing pages answer with status 404.',
  checkSite: ({ links }) =>
    links
      .filter((link) => destinationOf(link)?.state === 'gone' && !isBroken(link))
      .map(({ url }) => ({ element: url, current: url, related: url })),
};
