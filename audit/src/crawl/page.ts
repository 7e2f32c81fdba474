import { createHash } from 'node:crypto';
import { withoutTracking } from '@local-seo/core/audit-address';
import { isTemplateBlank, type PageFacts, type TextBlock } from '../facts/page-facts';
import { type DataBlock, textIn, topNodes, typesOf } from '../facts/structured-data';
import type { ResponseHeaders } from '../http/exchange';
import { type Contact, contactOf } from '../local/contact';
import type { Frontier } from './frontier';
import type { Target } from './target';

/** Everything about a page. It is dropped as soon as the page's own rules have seen it. */
export interface Reading extends PageFacts {
  headers: ResponseHeaders;
  bytes: number;
  data: DataBlock[];
}

/** The little that is kept of each page, to compare it with the others and to draft values. */
export interface Page {
  url: string;
  target: Target;
  title: string | null;
  description: string | null;
  canonical: string | null;
  canonicals: PageFacts['canonicals'];
  h1: string[];
  lang: string | null;
  noindex: boolean;
  siteName: string | null;
  /** The address of the site's own logo: a picture so named that links to the home page. */
  logo: string | null;
  alternates: PageFacts['alternates'];
  /** The first of the page's own headings and paragraphs, without menus and footers. */
  headings: string[];
  paragraphs: string[];
  textLength: number;
  /** It is there for a form, a map, a video or a gallery, and needs few words. */
  hasEmbeddedContent: boolean;
  /** Equal on pages whose own text and pictures are equal. */
  fingerprint: string;
  contact: Contact;
  links: Target[];
  nofollowLinks: Target[];
  images: Target[];
  resources: Target[];
  socialImage: Target | null;
  /** Roughly, in memory. */
  keptBytes: number;
}

const kept = {
  valueLength: 2_000,
  headings: 3,
  paragraphs: 4,
  paragraphLength: 220,
  minParagraphLength: 25,
};
const proseElements = /^(p|div|section|article|main|body|td|dd|li|header|center|form)$/;

function siteNameOf({ meta, data }: Reading): string | null {
  const site = data
    .flatMap(({ value }) => topNodes(value))
    .find((node) => typesOf(node).includes('WebSite'));
  return meta.get('og:site_name') || (site ? textIn(site, 'name') : null);
}

/** A blog's lists repeat each post's title, as a link, and its opening. Those are the post's words. */
function withoutTeasers(blocks: TextBlock[]): TextBlock[] {
  let inTeaser = false;
  return blocks.filter(({ element, mostlyLinks }) => {
    if (/^h\d$/.test(element)) inTeaser = mostlyLinks && element !== 'h1';
    return !inTeaser;
  });
}

function textsOf(reading: Reading) {
  const own = reading.blocks.filter((block) => !block.aside && !block.hidden);
  const text = own.map((block) => block.text).join('\n');
  const pictures = reading.images.map((image) => image.url?.slice(image.url.lastIndexOf('/')));
  const unborrowed = withoutTeasers(own);
  const prose = unborrowed.filter(
    ({ text, element, mostlyLinks }) =>
      !mostlyLinks && text.length >= kept.minParagraphLength && proseElements.test(element),
  );
  const paragraphs = prose.filter((block) => block.element === 'p');
  const linked = new Set(
    reading.blocks.flatMap((block) =>
      block.mostlyLinks && block.element[0] === 'h' ? block.text : [],
    ),
  );
  // Many themes put a page's h1 in a banner, so only lesser headings must be in the content.
  const headings = reading.headings.filter(
    ({ text, level, aside }) => text && (level === 1 || !(aside || linked.has(text))),
  );
  const home = new URL('/', reading.url).href;
  const logo = reading.images.find(
    ({ url, link }) => link?.url === home && /logo/i.test(url ?? ''),
  );
  return {
    title: reading.title?.slice(0, kept.valueLength) ?? null,
    description: reading.description?.slice(0, kept.valueLength) ?? null,
    canonical: reading.canonical,
    canonicals: reading.canonicals.filter(({ href }) => href !== ''),
    h1: reading.headings.filter(({ level }) => level === 1).map((heading) => heading.text),
    lang: reading.lang,
    siteName: siteNameOf(reading),
    logo: logo?.url ?? null,
    alternates: reading.alternates,
    headings: headings
      .sort(
        (a, b) => Number(a.level > 1) - Number(b.level > 1) || Number(a.aside) - Number(b.aside),
      )
      .slice(0, kept.headings)
      .map((heading) => heading.text),
    paragraphs: (paragraphs.length > 0 ? paragraphs : prose)
      .slice(0, kept.paragraphs)
      .map((block) => block.text.slice(0, kept.paragraphLength)),
    textLength: text.length,
    hasEmbeddedContent: reading.hasEmbeddedContent || pictures.length > 5,
    fingerprint: createHash('sha1').update(text).update(pictures.join()).digest('base64'),
  };
}

/** Also hands the frontier every address that the page mentions. */
export function keepPage(
  reading: Reading,
  target: Target,
  frontier: Frontier,
  hasProfiles: boolean,
): Page {
  const add = (kind: Target['kind'], items: { url: string | null }[]) => {
    const targets = new Set<Target>();
    for (const { url } of items) {
      const added = url && frontier.add(kind === 'page' ? withoutTracking(url) : url, kind);
      if (added && added !== target) targets.add(added);
    }
    return [...targets];
  };
  const texts = { ...textsOf(reading), contact: contactOf(reading, hasProfiles) };
  // The round trip copies the strings, which as slices would keep the whole page in memory.
  const json = JSON.stringify(texts);
  const links = add(
    'page',
    reading.links.filter(({ href }) => !isTemplateBlank(href)),
  );
  add('page', [...reading.canonicals, ...reading.alternates]);
  const loaded = reading.resources.filter(({ kind }) => kind === 'script' || kind === 'stylesheet');
  const nofollow = reading.links.filter(({ rel }) => rel.includes('nofollow'));
  const socialImage = URL.parse(reading.meta.get('og:image') ?? '')?.href ?? null;
  return {
    url: target.url,
    target,
    ...(JSON.parse(json) as typeof texts),
    keptBytes: json.length + 8 * (links.length + reading.images.length),
    noindex: reading.robots.includes('noindex'),
    links,
    nofollowLinks: add('page', nofollow),
    images: add('file', reading.images),
    resources: add('file', loaded),
    socialImage: add('file', [{ url: socialImage }])[0] ?? null,
  };
}
