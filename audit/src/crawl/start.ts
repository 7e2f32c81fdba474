import { parseSiteAddress } from '@local-seo/core/audit-address';
import { maxHops, type Target } from './target';
import { visit, type Visitor } from './visit';

/** The address that a Google profile's website link opens, without its campaign tags. */
export function profileLink(website: string | null): string | null {
  const address = parseSiteAddress(website ?? '');
  return address.ok ? address.url : null;
}

/** Every host that the start address redirects through counts as the site's own. */
export async function followStart(url: string, visitor: Visitor): Promise<Target> {
  visitor.frontier.adoptSiteOf(url);
  let start = visitor.frontier.add(url, 'page');
  for (let hop = 0; start; hop++) {
    visitor.frontier.adoptSiteOf(start.url);
    if (start.state !== 'redirected') await visit(start, visitor);
    if (!start.redirect || hop === maxHops) return start;
    start = start.redirect;
  }
  throw new Error(`${url} is not a web address.`);
}
