import type { ResponseHeaders } from '../http/exchange';
import { collapse, type PageFacts } from './page-facts';
import type { Tag } from './walk-html';

export const relsOf = (rel: string | undefined): string[] => rel?.toLowerCase().match(/\S+/g) ?? [];

const directivesOf = (content: string) => content.toLowerCase().split(/[\s,;]+/);

export function readMeta(facts: PageFacts, { attributes }: Tag) {
  const content = collapse(attributes.get('content') ?? '');
  for (const kind of ['name', 'property', 'http-equiv']) {
    const name = attributes.get(kind)?.trim().toLowerCase();
    if (name === undefined) continue;
    if (!facts.meta.has(name)) facts.meta.set(name, content);
    if (kind !== 'name') continue;
    if (name === 'description') facts.descriptions.push(content);
    if (name === 'robots' || name === 'googlebot') addDirectives(facts, content);
  }
}

/** Addresses are left as written, to be resolved once the page's `<base>` is known. */
export function readLinkElement(facts: PageFacts, { attributes, inHead }: Tag) {
  const href = attributes.get('href')?.trim();
  if (href === undefined) return;
  const rels = relsOf(attributes.get('rel'));
  const lang = attributes.get('hreflang')?.trim();
  if (rels.includes('canonical')) {
    facts.canonicals.push({ href, url: href, place: inHead ? 'head' : 'body' });
  }
  if (rels.includes('alternate') && lang && inHead && !attributes.has('type')) {
    facts.alternates.push({ lang, url: href });
  }
  if (rels.includes('stylesheet') && href) facts.resources.push({ kind: 'stylesheet', url: href });
}

function addDirectives(facts: PageFacts, content: string) {
  // "max-image-preview: none" must not read as the directive "none".
  for (const directive of directivesOf(content.slice(0, 500).replace(/:\s+/g, ':'))) {
    facts.robots.push(...(directive === 'none' ? ['noindex', 'nofollow'] : [directive]));
  }
}

export function readHeaders(facts: PageFacts, headers: ResponseHeaders) {
  const links = Buffer.from(headers.link ?? '', 'latin1').toString();
  for (const [, href = '', parameters = ''] of links.matchAll(/<([^<>]*)>([^<]*)/g)) {
    const parameter = (name: string) =>
      new RegExp(`;\\s*${name}\\s*=\\s*(?:"([^"]*)"|([^\\s;,]+))`, 'i')
        .exec(parameters)
        ?.slice(1)
        .join('');
    const rels = relsOf(parameter('rel'));
    const lang = parameter('hreflang');
    const url = URL.parse(href, facts.url)?.href ?? null;
    if (rels.includes('canonical')) facts.canonicals.push({ href, url, place: 'header' });
    if (rels.includes('alternate') && lang) facts.alternates.push({ lang, url });
  }

  let forGoogle = true;
  for (const part of headers['x-robots-tag']?.split(',') ?? []) {
    const bot = /^\s*(?!max-|unavailable_after)([\w-]+)\s*:/i.exec(part);
    if (bot) forGoogle = bot[1]?.toLowerCase() === 'googlebot';
    if (forGoogle) addDirectives(facts, part.slice(bot?.[0].length ?? 0));
  }
}
