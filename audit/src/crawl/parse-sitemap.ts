import { Parser } from 'htmlparser2';

export interface Sitemap {
  pages: string[];
  sitemaps: string[];
  hasAlternates?: boolean;
}

/** Reads the formats that Google takes: XML, an index, RSS, Atom or a list. Null for any other. */
export function parseSitemap(text: string): Sitemap | null {
  if (/^\s*https?:\/\//.test(text)) {
    return { pages: text.match(/https?:\/\/\S+/g) ?? [], sitemaps: [] };
  }
  const sitemap: Sitemap = { pages: [], sitemaps: [] };
  const path: string[] = [];
  let recognised = false;
  let content = '';
  const parser = new Parser(
    {
      onopentag(name, { href, hreflang, rel = 'alternate' }) {
        // Dropping the prefix is safe, as an <image:loc> has <image:image> for a parent.
        const local = name.slice(name.indexOf(':') + 1).toLowerCase();
        recognised ||= /^(urlset|sitemapindex|rss|feed)$/.test(local);
        if (local === 'link' && path.at(-1) === 'entry' && href && rel === 'alternate') {
          sitemap.pages.push(href);
        }
        if (hreflang) sitemap.hasAlternates = true;
        path.push(local);
        content = '';
      },
      ontext: (piece) => (content += piece),
      onclosetag(_name, implied) {
        const element = `${path.at(-2)} ${path.pop()}`;
        const address = implied ? '' : content.trim();
        if (address && element === 'sitemap loc') sitemap.sitemaps.push(address);
        if (address && /^(url loc|item link)$/.test(element)) sitemap.pages.push(address);
      },
    },
    { xmlMode: true },
  );
  parser.end(text);
  return recognised ? sitemap : null;
}
