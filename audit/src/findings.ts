/** Findings that several rules word alike. */
import type { Page } from './crawl/page';
import { pathOf } from './crawl/site-scope';
import { isBroken, type Target, whyBroken } from './crawl/target';
import type { Image } from './facts/page-facts';
import { draftAlt } from './proposals/draft-alt';
import type { Finding } from './rule';
import type { Site } from './site';

export function altFindings(images: Image[], isFaulty: (alt: string | null) => boolean): Finding[] {
  return images
    .filter(({ url, alt, decorative }) => url !== null && !decorative && isFaulty(alt))
    .map((image) => ({ element: image.url, current: image.alt, proposed: draftAlt(image) }));
}

export function brokenFindings(targets: Target[]): Finding[] {
  return targets.filter(isBroken).map((target) => {
    const { url } = target;
    return { element: url, current: url, detail: whyBroken(target), related: url };
  });
}

export function duplicateFinding(
  page: Page,
  site: Site,
  part: 'title' | 'description' | 'fingerprint',
): Finding | null {
  const found = site.twinOf(page, part);
  if (!found) return null;
  const { twin, others } = found;
  return {
    current: part === 'fingerprint' ? null : page[part],
    detail: `The same as on ${pathOf(twin.url)}${others > 1 ? ` and ${others - 1} more` : ''}.`,
    related: twin.url,
  };
}

/**
 * `correct` sees the address that the canonical names. If that is wrong it returns a better one,
 * or true where only the owner can say which.
 */
export function canonicalFinding(
  page: Page,
  site: Site,
  correct: (named: Target) => string | boolean | null | undefined,
): Finding | null {
  const named = site.targetAt(page.canonical);
  const verdict = named && named !== page.target && !page.noindex && correct(named);
  if (!verdict) return null;
  const proposed = verdict === true ? null : verdict;
  return { current: page.canonical, proposed, related: named.url };
}

/** Temporary redirects, as to a sign-in page, are meant to be linked to. */
export const isPermanentRedirect = ({ status }: Target) => status === 301 || status === 308;

export const sitemapTargets = (site: Site) =>
  [...site.crawl.targets.values()].filter((target) => target.inSitemap);
