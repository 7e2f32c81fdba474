import { headings } from './elements';
import { relsOf } from './head-reader';
import type { Heading, Link, PageFacts } from './page-facts';
import { readImage } from './read-image';
import type { TextReader } from './text-reader';
import type { Tag } from './walk-html';

/** Reads the elements whose facts depend on what they hold or what holds them. */
export class BodyReader {
  private heading: Heading | null = null;
  private link: Link | null = null;
  private figure: { caption: string | null } | null = null;

  constructor(
    private readonly facts: PageFacts,
    private readonly text: TextReader,
  ) {}

  /** Returns what to do when the element ends. */
  open(tag: Tag): (() => void) | undefined {
    const { name, attributes } = tag;
    const { link, text } = this;
    if (link) link.bare = false;
    if (this.heading && (name === 'img' || name === 'svg')) this.heading.hasImage = true;
    if (name === 'a' || name === 'area' || name === 'frame') return this.openLink(tag);
    if (tag.foreign) return undefined;
    if (name === 'img') this.facts.images.push(readImage(attributes, text.unannounced, link));
    if (name === 'figure') return this.openFigure();
    if (name === 'figcaption') return this.openCaption();
    return name.length === 2 && headings.has(name) ? this.openHeading(name) : undefined;
  }

  private openHeading(name: string) {
    const { text, heading: outer } = this;
    const aside = text.aside || text.hidden;
    const heading: Heading = { level: Number(name[1]), text: '', hasImage: false, aside };
    const capture = text.startCapture();
    this.facts.headings.push((this.heading = heading));
    return () => {
      heading.text = text.endCapture(capture);
      this.heading = outer;
    };
  }

  private openLink({ name, attributes }: Tag) {
    const { text } = this;
    const href = attributes.get(name === 'frame' ? 'src' : 'href')?.trim();
    if (href === undefined) return undefined;
    const bare = name === 'a' && attributes.size === 1;
    const link: Link = { href, url: href, rel: relsOf(attributes.get('rel')), text: '', bare };
    const capture = text.startCapture();
    this.facts.links.push((this.link = link));
    text.inLink = true;
    return () => {
      link.text = text.endCapture(capture);
      link.bare &&= link.text === '';
      this.link = null;
      text.inLink = false;
    };
  }

  private openFigure() {
    const { images } = this.facts;
    const before = images.length;
    const outer = this.figure;
    const figure: typeof outer = { caption: null };
    this.figure = figure;
    return () => {
      // A caption shared by a gallery describes none of its pictures.
      const only = images.length === before + 1 ? images[before] : undefined;
      if (only) only.caption ??= figure.caption;
      this.figure = outer;
    };
  }

  private openCaption() {
    const { figure, text } = this;
    const capture = text.startCapture();
    return () => {
      const caption = text.endCapture(capture) || null;
      if (figure) figure.caption = caption;
    };
  }
}
