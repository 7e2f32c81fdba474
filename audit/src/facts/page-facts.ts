export interface Canonical {
  href: string;
  /** Null when `href` is not an address at all. */
  url: string | null;
  place: 'head' | 'header' | 'body';
}

export interface Heading {
  level: number;
  text: string;
  /** It holds a picture, such as a logo, in place of words. */
  hasImage: boolean;
  /** In a menu, sidebar, banner or footer, or hidden. */
  aside: boolean;
}

export interface Image {
  /** A lazy image's real address, not its placeholder. Null for one drawn from inline data. */
  url: string | null;
  alt: string | null;
  /** Needs no alt text: marked as decoration, hidden, a tracking pixel, or labelled another way. */
  decorative: boolean;
  title: string | null;
  caption: string | null;
  /** The link that it sits in. */
  link: Link | null;
}

export interface Link {
  href: string;
  /** Absolute and without a fragment. Null when `href` is not an address at all. */
  url: string | null;
  /** In lower case. */
  rel: string[];
  text: string;
  /** It has no content or styling hook at all, so nobody can see or tap it. */
  bare: boolean;
}

export interface Resource {
  kind: 'script' | 'stylesheet' | 'frame' | 'form';
  url: string;
}

/** A run of text between two block boundaries. */
export interface TextBlock {
  text: string;
  /** The block element that holds it, such as `p` or `li`. */
  element: string;
  /** In a menu, sidebar, banner, footer or form. */
  aside: boolean;
  hidden: boolean;
  mostlyLinks: boolean;
}

/** What a browser with scripting on would parse. Text has its white space collapsed. */
export interface PageFacts {
  url: string;
  /** The first of each, as browsers and Google take it; null when absent or blank. */
  title: string | null;
  description: string | null;
  /** From the head or the `Link` header. Google ignores one in the body. */
  canonical: string | null;
  titles: string[];
  descriptions: string[];
  canonicals: Canonical[];
  lang: string | null;
  /** The first value of each `<meta>`, by lower-case name, property or http-equiv. */
  meta: Map<string, string>;
  /** What the markup and the headers tell Google: `noindex`, `nofollow` and so on. */
  robots: string[];
  alternates: { lang: string; url: string | null }[];
  headings: Heading[];
  images: Image[];
  links: Link[];
  resources: Resource[];
  jsonLd: string[];
  /** The types of microdata and RDFa items, such as `Dentist`. */
  itemTypes: string[];
  blocks: TextBlock[];
  hasScript: boolean;
  /** A frame, a video or a form's message box. */
  hasEmbeddedContent: boolean;
  /** It has an element of the kind that a JavaScript framework draws into. */
  hasAppRoot: boolean;
}

/** One line for each block of text that a visitor can read. */
export function visibleText({ blocks }: PageFacts): string {
  return blocks.flatMap((block) => (block.hidden ? [] : [block.text])).join('\n');
}

export function collapse(text: string): string {
  const trimmed = text.trim();
  return /[\t\n\f\r]| {2}/.test(trimmed)
    ? trimmed.replace(/[ \t\n\f\r]{2,}|[\t\n\f\r]/g, ' ')
    : trimmed;
}

/** Such as `{{ url }}`: no address yet, but one that a script fills in. */
export const isTemplateBlank = (href: string) => /\{\{|\$\{|<%|\{width\}/.test(href);

/** A slice keeps the whole page that it was cut from in memory; a copy does not. */
export const detached = (text: string) => Buffer.from(text).toString();
