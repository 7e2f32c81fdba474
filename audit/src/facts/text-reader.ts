import { structural, unrendered } from './elements';
import { collapse, type TextBlock } from './page-facts';
import type { Tag } from './walk-html';

const asideElements = /^(nav|aside|footer|dialog|button|form)$/;
const asideRoles = /^(navigation|banner|contentinfo|complementary|dialog|alertdialog|search)$/;
const asideNames =
  /(?:^|\s)(?:(?:site-|main-|page-)?(?:nav|navbar|menu|footer|sidebar)|nav(?:header|footer)|breadcrumbs?|comments(?:-area)?|toc|(?:cookie|consent|gdpr)[-_]?(?:banner|notice|bar|consent|popup|law)[\w-]*)(?:\s|$)/i;
const hiddenStyle = /display\s*:\s*none|visibility\s*:\s*hidden/i;
const maxCapture = 2_000;

/** Gathers the text that a visitor reads, in blocks, and knows where on the page it is. */
export class TextReader {
  readonly blocks: TextBlock[] = [];
  inLink = false;
  private place = { element: 'body', aside: false, hidden: false, inContent: false };
  private muted = 0;
  private pending = '';
  private pendingInLinks = 0;
  private readonly captures: { text: string }[] = [];

  get aside() {
    return this.place.aside;
  }

  get hidden() {
    return this.place.hidden;
  }

  add(text: string) {
    if (this.muted > 0) return;
    this.pending += text;
    if (this.inLink) this.pendingInLinks += text.length;
    for (const capture of this.captures) {
      if (capture.text.length < maxCapture) capture.text += text;
    }
  }

  /** Collects text from now until the returned function is called. */
  capture(): () => string {
    const capture = { text: '' };
    this.captures.push(capture);
    return () => {
      this.captures.splice(this.captures.lastIndexOf(capture), 1);
      return collapse(capture.text).slice(0, maxCapture);
    };
  }

  /** Notes where an element puts its text, and returns what undoes that. */
  enter({ name, attributes }: Tag): (() => void) | undefined {
    if (name === 'br') return void this.add(' ');
    if (unrendered.has(name)) {
      this.muted++;
      return () => void this.muted--;
    }
    if (name === 'html' || name === 'body') return undefined;
    const style = attributes.get('style');
    const hides = attributes.has('hidden') || (style !== undefined && hiddenStyle.test(style));
    const isBlock = structural.has(name);
    if (!isBlock && !hides) return undefined;

    const outer = this.place;
    const role = attributes.get('role');
    const isContent = name === 'main' || role === 'main';
    this.endBlock(isBlock);
    this.place = {
      element: isBlock ? name : outer.element,
      hidden: outer.hidden || hides,
      inContent: outer.inContent || isContent || name === 'article',
      aside:
        !isContent &&
        (outer.aside ||
          // ASP.NET wraps whole pages in one form.
          (asideElements.test(name) && (name !== 'form' || outer.element !== 'body')) ||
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
    if (separates) this.add(' ');
    const text = this.pending.length > 1 || !separates ? collapse(this.pending) : '';
    if (text !== '') {
      const { element, aside, hidden } = this.place;
      const mostlyLinks = this.pendingInLinks > text.length / 2;
      this.blocks.push({ text, element, aside, hidden, mostlyLinks });
    }
    this.pending = '';
    this.pendingInLinks = 0;
  }
}
