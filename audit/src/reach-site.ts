import { parseSiteAddress } from '@local-seo/core/audit-address';
import type { Cms } from './audit-result';
import { detectCms } from './crawl/recognise';
import { fetchPage } from './fetch-page';
import { type FetchOptions, textOf } from './http/bounded-fetch';
import { FetchError } from './http/fetch-error';

export type Reach = { ok: true; url: string; cms: Cms | null } | { ok: false; message: string };

async function reach(address: string, options: FetchOptions): Promise<Reach> {
  const unreachable = (cause: string) =>
    ({ ok: false, message: `Site unreachable. ${cause}` }) as const;
  try {
    const page = await fetchPage(address, { timeoutMs: 10_000, ...options });
    if (page.status === 404 || page.status === 410) {
      return unreachable(`There is no page at that address (${page.status}).`);
    }
    return { ok: true, url: page.url, cms: detectCms(page.facts, textOf(page), page.headers) };
  } catch (error) {
    if (error instanceof FetchError) return unreachable(error.message);
    throw error;
  }
}

/** Finds where an address, as typed, leads. A site that is busy or turns us away still exists. */
export async function reachSite(typed: string, options: FetchOptions): Promise<Reach> {
  const address = parseSiteAddress(typed);
  if (!address.ok) return { ok: false, message: address.problem };
  const first = await reach(address.url, options);
  if (first.ok || !address.fallbackUrl) return first;
  const overHttp = await reach(address.fallbackUrl, options);
  return overHttp.ok ? overHttp : first;
}
