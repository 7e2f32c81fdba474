import type { PageFacts } from '@local-seo/audit/facts/page-facts';
import { fetchPage } from '@local-seo/audit/fetch-page';
import { FetchError } from '@local-seo/audit/http/fetch-error';
import { tidyValue, type FixTarget } from '@local-seo/core/fixes';

import type { Deps } from '../../deps';
import { CmsError } from '../../providers/cms/cms';

/**
 * The page as any visitor gets it, or null if it is gone or has moved. Nothing is added to get past
 * a cache, since Google would not get past it either.
 */
export async function fetchLivePage({ dispatcher }: Deps, url: string) {
  const page = await fetchPage(url, { dispatcher }).catch((error: unknown) => {
    if (!(error instanceof FetchError)) throw error;
    throw new CmsError(`The public page could not be read. ${error.message}`, { retryAfterMs: 0 });
  });
  if (page.url !== url || page.status === 404 || page.status === 410) return null;
  if (page.status !== 200) {
    throw new CmsError(`The public page answered ${page.status}.`, { retryAfterMs: 0 });
  }
  // Anything else would read as a page without its title, and so as changed or undone.
  if (!/html/i.test(String(page.headers['content-type'] ?? 'html'))) {
    throw new CmsError('The public page did not answer with HTML.', { retryAfterMs: 0 });
  }
  return page.facts;
}

const withoutQuery = (url: string | null) => url?.split('?')[0];

function altTexts({ images }: PageFacts, imageUrl: string | null) {
  const exact = images.filter((image) => image.url === imageUrl);
  // Saving an image can change the version in its address.
  const copies = exact.length
    ? exact
    : images.filter((image) => withoutQuery(image.url) === withoutQuery(imageUrl));
  const meaningful = copies.filter((image) => !image.decorative);
  return (meaningful.length ? meaningful : copies).map((image) => image.alt);
}

/** Every copy of the value on the page; null stands for a missing one. Empty if the image is gone. */
export function liveValues(facts: PageFacts, { kind, imageUrl }: FixTarget): (string | null)[] {
  const tags = (values: (string | null)[]) => (values.length ? values : [null]);
  const values = {
    metaTitle: () => tags(facts.titles),
    metaDescription: () => tags(facts.descriptions),
    // One in the body alone is as good as missing.
    canonical: () => [
      ...facts.canonicals.map(({ url, href }) => url ?? href),
      ...(facts.canonical ? [] : [null]),
    ],
    altText: () => altTexts(facts, imageUrl),
  }[kind]();
  return values.map((value) => (value === null ? null : tidyValue(value) || null));
}

/** Whether a live value is one that the audit saw. It lists several a line each, as written. */
export function wasAudited(fix: FixTarget & { before: string | null }, value: string | null) {
  if (fix.before === null) return value === null;
  return fix.before.split('\n').some((line) => {
    const address = fix.kind === 'canonical' && URL.parse(line, fix.pageUrl)?.href.split('#')[0];
    return value === (tidyValue(line) || null) || value === address;
  });
}
