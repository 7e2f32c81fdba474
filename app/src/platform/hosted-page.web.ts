import { saveQueries } from './query-cache';

/** Resolves only if the Back button revives this very page. */
export function openHostedPage(url: string): Promise<string | null> {
  saveQueries();
  location.assign(url);
  return new Promise((resolve) =>
    addEventListener('pageshow', () => resolve(null), { once: true }),
  );
}
