import { structural, unrendered } from './elements';
import { collapse, type TextBlock } from './page-facts';
import type { Tag } from './walk-html';

const asideElements = new Set(['nav', 'aside', 'footer', 'dialog', 'button', 'form']);
const asideRoles = /^(navigation|banner|contentinfo|complementary|dialog|alertdialog|search)$/;
const asideNames =
  /(?:^|\s)(?:(?:site-|main-|page-)?(?:nav|navbar|menu|footer|sidebar)|nav(?:header|footer)|breadcrumbs?|comments(?:-area)?|(?:cookie|consent|gdpr)[-_]?(?:banner|notice|bar|consent|popup|law)[\w-]*)(?:\s|$)/i;
const hiddenStyle = /display\s*:\s*none|visibility\s*:\s*hidden/i;
const maxNesting = 16;
const maxCapture = 2_000;

interface Capture {
  text: string;
}

/** Gathers the text that a visitor reads, in blocks, and knows where on the page it is. */
export class TextReader {
  readonly blocks: TextBlock[] = [];
  inLink = false;
  private place = {
    element: 'body',
    aside: false,
    hidden: false,
    ariaHidden: false,
    inContent: false,
  };
  private muted = 0;
  private pending = '';
  private pendingInLinks = 0;
  private readonly captures: Capture[] = [];

  get aside() {
    return this.place.aside;
  }

  get hidden() {
    return this.place.hidden;
  }

  /** Screen readers pass over it. */
  get unannounced() {
    return this.place.hidden || this.place.ariaHidden;
  }

  add(text: string) {
    if (this.muted > 0) return;
    // Most of a page's pieces are the white space between its blocks.
    if (this.pending !== '' || text.trim() !== '') this.pending += text;
    if (this.inLink) this.pendingInLinks += text.length;
    // Innermost first: once one is full, so are those around it.
    for (let index = this.captures.length - 1; index >= 0; index--) {
      const capture = this.captures[index];
      if (
        !capture ||
        capture.text.length >= maxCapture ||
        this.captures.length - index > maxNesting
      )
        break;
      capture.text += text;
    }
  }

  /** Collects the text from now until `endCapture`. */
  startCapture(): Capture {
    const capture = { text: '' };
    this.captures.push(capture);
    return capture;
  }

  endCapture(capture: Capture): string {
    if (this.captures.at(-1) === capture) this.captures.pop();
    else this.captures.splice(this.captures.indexOf(capture), 1);
    return collapse(capture.text).slice(0, maxCapture);
  }

  /** Notes where an element puts its text, and returns what undoes that. */
  enter({ name, attributes }: Tag): (() => void) | undefined {
    if (name === 'br') this.add(' ');
    if (unrendered.has(name)) {
      this.muted++;
      return () => this.muted--;
    }
    if (name === 'html' || name === 'body') return undefined;
    const style = attributes.get('style');
    const hides = attributes.has('hidden') || (style !== undefined && hiddenStyle.test(style));
    const isBlock = structural.has(name);
    const ariaHidden = attributes.get('aria-hidden') === 'true';
    const outer = this.place;
    if (!isBlock && !hides) {
      if (!ariaHidden) return undefined;
      this.place = { ...outer, ariaHidden };
      return () => (this.place = outer);
    }

    const role = attributes.get('role');
    const isContent = name === 'main' || role === 'main';
    this.endBlock(isBlock);
    this.place = {
      element: isBlock ? name : outer.element,
      hidden: outer.hidden || hides,
      ariaHidden: outer.ariaHidden || ariaHidden,
      inContent: outer.inContent || isContent || name === 'article',
      aside:
        !isContent &&
        (outer.aside ||
          // ASP.NET wraps whole pages in one form.
          (asideElements.has(name) && (name !== 'form' || outer.element !== 'body')) ||
          (name === 'header' && !outer.inContent) ||
          (role !== undefined && asideRoles.test(role)) ||
          asideNames.test(attributes.get('class') ?? '') ||
          asideNames.test(attributes.get('id') ?? '')),
    };
    return () => {
      this.endBlock(isBlock);
      this.place = outer;
    };
  }

  endBlock(separates = true) {
    const text = this.pending && collapse(this.pending);
    if (text !== '') {
      const { element, aside, hidden } = this.place;
      const mostlyLinks = this.pendingInLinks > text.length / 2;
      this.blocks.push({ text, element, aside, hidden, mostlyLinks });
    }
    this.pending = '';
    this.pendingInLinks = 0;
    if (separates && this.captures.length > 0) this.add(' ');
  }
}
