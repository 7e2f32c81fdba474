/** A host without `www.`, so that both spellings count as one site. */
export const siteOf = (url: string) => /^https?:\/\/(?:www\.)?([^/?#]*)/.exec(url)?.[1] ?? null;

/** The origins that an address's site may answer on: with and without `www`, http and https. */
export function originsOfSite(url: string): string[] {
  const site = siteOf(url);
  return ['http://', 'https://', 'http://www.', 'https://www.'].flatMap(
    (prefix) => URL.parse(prefix + site)?.origin ?? [],
  );
}

/** A development machine, where missing HTTPS or compression says nothing about the live site. */
export const isLocalAddress = (url: string) =>
  /^https?:\/\/(\[[^\]]*\]|[\d.]+|([^/]*\.)?(localhost|local|test|internal))(:\d+)?\//.test(url);

export const pathOf = (url: string) => url.slice(url.indexOf('/', 8));
