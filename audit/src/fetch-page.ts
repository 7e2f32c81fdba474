import { extractFacts } from './facts/extract-facts';
import { markupOf } from './facts/markup';
import type { PageFacts } from './facts/page-facts';
import { boundedFetch, type Fetched, type FetchOptions } from './http/bounded-fetch';

export const acceptHtml = 'text/html,application/xhtml+xml,*/*;q=0.8';

/** Fetches and reads one page, whatever its status. Throws as `boundedFetch` does. */
export async function fetchPage(
  url: string,
  options: FetchOptions,
): Promise<Fetched & { facts: PageFacts }> {
  const headers = { accept: acceptHtml, ...options.headers };
  const fetched = await boundedFetch(url, { ...options, headers });
  return { ...fetched, facts: extractFacts(markupOf(fetched), fetched.url, fetched.headers) };
}
