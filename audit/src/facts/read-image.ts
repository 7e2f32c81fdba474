import type { Attributes } from './attributes';
import { collapse, type Image, isTemplateBlank, type Link } from './page-facts';

const lazySources = ['data-src', 'data-lazy-src', 'data-original', 'data-lazy', 'nitro-lazy-src'];
const sourceSets = ['data-srcset', 'data-lazy-srcset', 'srcset'];

const isAddress = (source: string | undefined): source is string =>
  !!source && !/^(data:|blob:|about:|#)/i.test(source) && !isTemplateBlank(source);

function sourceOf(attributes: Attributes): string | null {
  for (const name of [...lazySources, 'src']) {
    const source = attributes.get(name)?.trim();
    if (isAddress(source) && (name === 'src' || /[./]/.test(source))) return source;
  }
  for (const name of sourceSets) {
    const first = /[^\s,]\S*/.exec(attributes.get(name) ?? '')?.[0].replace(/,$/, '');
    if (isAddress(first)) return first;
  }
  return null;
}

/** The address is left as written, to be resolved once the page's `<base>` is known. */
export function readImage(attributes: Attributes, hidden: boolean, link: Link | null): Image {
  const alt = attributes.get('alt');
  const isPixel = (side: string) => /^[01](px)?$/.test(attributes.get(side) ?? '');
  return {
    url: sourceOf(attributes),
    alt: alt === undefined ? null : collapse(alt),
    decorative:
      hidden ||
      alt?.trim() === '' ||
      /^\s*(presentation|none)\b/i.test(attributes.get('role') ?? '') ||
      !!(attributes.get('aria-label')?.trim() || attributes.get('aria-labelledby')) ||
      isPixel('width') ||
      isPixel('height'),
    title: collapse(attributes.get('title') ?? '') || null,
    caption: null,
    link,
  };
}
