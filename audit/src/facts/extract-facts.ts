import { decodeHTML } from 'entities/decode';
import type { ResponseHeaders } from '../http/exchange';
import { BodyReader } from './body-reader';
import { readHeaders, readLinkElement, readMeta } from './head-reader';
import { type Markup, markupOfText } from './markup';
import { collapse, type PageFacts } from './page-facts';
import { urlResolver } from './resolve-url';
import { TextReader } from './text-reader';
import { type Tag, walkHtml } from './walk-html';

const appRootIds = /^(root|app|__next|__nuxt|___gatsby|svelte|q-app|react-?(root|app)|app-?root)$/i;

const embedded = new Set(['textarea', 'video', 'iframe']);

function readAttributes(facts: PageFacts, tag: Tag) {
  const { name, attributes } = tag;
  const itemType = attributes.get('itemtype') ?? attributes.get('typeof');
  if (itemType) facts.itemTypes.push(itemType.trim().split(/[/:]/).at(-1) ?? '');
  if (name === 'div') facts.hasAppRoot ||= appRootIds.test(attributes.get('id') ?? '');
  if (tag.foreign) return;

  if (name === 'meta') readMeta(facts, tag);
  else if (name === 'link') readLinkElement(facts, tag);
  else if (name === 'html') {
    facts.lang ??= (attributes.get('lang') ?? attributes.get('xml:lang'))?.trim() || null;
  } else if (name === 'script' || name === 'iframe' || name === 'form') {
    const url = attributes.get(name === 'form' ? 'action' : 'src')?.trim();
    // Browsers that need a `nomodule` script are long gone, so nobody loads it.
    if (!url || attributes.has('nomodule')) return;
    facts.resources.push({ kind: name === 'iframe' ? 'frame' : name, url });
  }
}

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
export function extractFacts(
  html: string | Markup,
  url: string,
  headers: ResponseHeaders = {},
): PageFacts {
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
  const body = new BodyReader(facts, text);
  let baseHref: string | undefined;

  walkHtml(typeof html === 'string' ? markupOfText(html) : html, {
    open(tag) {
      if (tag.name === 'base' && !tag.foreign) baseHref ??= tag.attributes.get('href');
      if (tag.attributes.size > 0) readAttributes(facts, tag);
      if (tag.name === 'app-root') facts.hasAppRoot = true;
      if (embedded.has(tag.name)) facts.hasEmbeddedContent = true;
      const leave = text.enter(tag);
      const close = body.open(tag);
      if (!leave || !close) return leave ?? close;
      return () => {
        close();
        leave();
      };
    },
    text: (piece) => text.add(piece),
    rawText(tag, read) {
      if (tag.name === 'title') facts.titles.push(collapse(decodeHTML(read())));
      if (tag.name !== 'script') return;
      const isData = /^\s*application\/ld\+json/i.test(tag.attributes.get('type') ?? '');
      if (isData) facts.jsonLd.push(read());
      else facts.hasScript = true;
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
