import type { ResponseHeaders } from '../http/exchange';
import { headings } from './elements';
import { readHeaders, readLinkElement, readMeta, relsOf } from './head-reader';
import { collapse, type Heading, type Link, type PageFacts } from './page-facts';
import { readImage } from './read-image';
import { urlResolver } from './resolve-url';
import { TextReader } from './text-reader';
import { type Tag, walkHtml } from './walk-html';

const appRootIds = /^(root|app|__next|__nuxt|___gatsby|svelte|q-app|react-?(root|app)|app-?root)$/i;

function resolveAddresses(facts: PageFacts, baseHref: string | undefined) {
  const declared = URL.parse(baseHref ?? '', facts.url);
  const base =
    declared && !/^(data|javascript):/.test(declared.protocol) ? declared.href : facts.url;
  const resolve = urlResolver(base);
  for (const list of [facts.links, facts.images, facts.alternates, facts.canonicals]) {
    for (const item of list) item.url = item.url === null ? null : resolve(item.url);
  }
  facts.resources = facts.resources.flatMap(({ kind, url }) => {
    const resolved = resolve(url);
    return resolved === null ? [] : [{ kind, url: resolved }];
  });
}

/** Reads one page in a single pass, without building a tree. `url` is the address that answered. */
export function extractFacts(html: string, url: string, headers: ResponseHeaders = {}): PageFacts {
  const text = new TextReader();
  const facts: PageFacts = {
    url,
    title: null,
    description: null,
    canonical: null,
    titles: [],
    descriptions: [],
    canonicals: [],
    lang: null,
    meta: new Map(),
    robots: [],
    alternates: [],
    headings: [],
    images: [],
    links: [],
    resources: [],
    jsonLd: [],
    itemTypes: [],
    blocks: text.blocks,
    hasScript: false,
    hasEmbeddedContent: false,
    hasAppRoot: false,
  };
  let baseHref: string | undefined;
  let rawText: string | null = null;
  let heading: Heading | null = null;
  let link: Link | null = null;
  let figure: { firstImage: number; caption: string | null } | null = null;
  let mutedForReaders = 0;

  function keepRawText(keep: (raw: string) => void) {
    rawText = '';
    return () => {
      keep(rawText ?? '');
      rawText = null;
    };
  }

  function openHeading({ name }: Tag) {
    const outer = heading;
    const aside = text.aside || text.hidden;
    const opened: Heading = { level: Number(name[1]), text: '', hasImage: false, aside };
    const captured = text.capture();
    facts.headings.push((heading = opened));
    return () => {
      opened.text = captured();
      heading = outer;
    };
  }

  function openLink({ name, attributes }: Tag) {
    const href = attributes.get(name === 'frame' ? 'src' : 'href')?.trim();
    if (href === undefined) return undefined;
    const bare = name === 'a' && attributes.size === 1;
    const opened: Link = { href, url: href, rel: relsOf(attributes.get('rel')), text: '', bare };
    const captured = text.capture();
    facts.links.push((link = opened));
    text.inLink = true;
    return () => {
      opened.text = captured();
      opened.bare &&= opened.text === '';
      link = null;
      text.inLink = false;
    };
  }

  function openFigure() {
    const outer = figure;
    const opened: typeof figure = { firstImage: facts.images.length, caption: null };
    figure = opened;
    return () => {
      // A caption shared by a gallery describes none of its pictures.
      const only = facts.images.length === opened.firstImage + 1 ? facts.images.at(-1) : undefined;
      if (only) only.caption ??= opened.caption;
      figure = outer;
    };
  }

  function openCaption() {
    const captioned = figure;
    const captured = text.capture();
    return () => {
      const caption = captured() || null;
      if (captioned) captioned.caption = caption;
    };
  }

  function addResource(kind: PageFacts['resources'][number]['kind'], address: string | undefined) {
    if (address?.trim()) facts.resources.push({ kind, url: address.trim() });
  }

  function read(tag: Tag): (() => void) | undefined {
    const { name, attributes } = tag;
    if (heading && (name === 'img' || name === 'svg')) heading.hasImage = true;
    if (name === 'a' || name === 'area' || name === 'frame') return openLink(tag);
    if (tag.foreign) return undefined;
    switch (name) {
      case 'img':
        facts.images.push({ ...readImage(attributes, text.hidden || mutedForReaders > 0), link });
        break;
      case 'meta':
        readMeta(facts, tag);
        break;
      case 'link':
        readLinkElement(facts, tag);
        break;
      case 'base':
        baseHref ??= attributes.get('href');
        break;
      case 'html':
        facts.lang ??= (attributes.get('lang') ?? attributes.get('xml:lang'))?.trim() || null;
        break;
      case 'title':
        return keepRawText((raw) => facts.titles.push(collapse(raw)));
      case 'script':
        if (/^\s*application\/ld\+json/i.test(attributes.get('type') ?? '')) {
          return keepRawText((raw) => facts.jsonLd.push(raw));
        }
        facts.hasScript = true;
        // Browsers that need a `nomodule` script are long gone, so nobody loads it.
        if (!attributes.has('nomodule')) addResource('script', attributes.get('src'));
        break;
      case 'iframe':
      case 'video':
      case 'textarea':
        facts.hasEmbeddedContent = true;
        addResource('frame', attributes.get('src'));
        break;
      case 'form':
        addResource('form', attributes.get('action'));
        break;
      case 'figure':
        return openFigure();
      case 'figcaption':
        return openCaption();
      default:
        if (headings.has(name)) return openHeading(tag);
    }
    return undefined;
  }

  walkHtml(html, {
    open(tag) {
      const { name, attributes } = tag;
      if (link) link.bare = false;
      const itemType = attributes.get('itemtype') ?? attributes.get('typeof');
      if (itemType) facts.itemTypes.push(itemType.trim().split(/[/:]/).at(-1) ?? '');
      facts.hasAppRoot ||= name === 'app-root' || appRootIds.test(attributes.get('id') ?? '');

      const mutes = attributes.get('aria-hidden') === 'true';
      if (mutes) mutedForReaders++;
      const leave = text.enter(tag);
      const close = read(tag);
      if (!mutes && !(leave && close)) return leave ?? close;
      return () => {
        close?.();
        leave?.();
        if (mutes) mutedForReaders--;
      };
    },
    text(piece) {
      if (rawText === null) text.add(piece);
      else rawText += piece;
    },
  });
  text.endBlock();

  resolveAddresses(facts, baseHref);
  readHeaders(facts, headers);
  facts.title = facts.titles[0] || null;
  facts.description = facts.descriptions.find(Boolean) ?? null;
  facts.canonical =
    facts.canonicals.find(({ place, href }) => place !== 'body' && href)?.url ?? null;
  return facts;
}
