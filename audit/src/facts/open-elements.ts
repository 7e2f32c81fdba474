import { closesParagraph, formatting, headings, scopes, structural, tableParts } from './elements';

export interface Element {
  name: string;
  /** In the SVG or MathML namespace. */
  foreign: boolean;
  /** Foreign, but with HTML children. */
  holdsHtml: boolean;
  /** Whatever the reader wants done when the element ends. */
  onClose: (() => void) | undefined;
}

/** Chromium's own limit. */
const maxDepth = 512;
/** Far above any real page. Past it, searches stay shallow, so odd markup cannot stall a crawl. */
const searchSteps = 5_000_000;

const isScope = (element: Element) =>
  element.foreign ? element.holdsHtml : scopes.has(element.name);
const isStructural = (element: Element) =>
  element.foreign ? element.holdsHtml : structural.has(element.name);
const isButtonScope = (element: Element) => isScope(element) || element.name === 'button';
const isListScope = (element: Element) => isScope(element) || /^[ou]l$/.test(element.name);
const isTableScope = ({ name }: Element) => name === 'table' || name === 'template';
const endsItemSearch = (element: Element) =>
  isStructural(element) && !/^(address|div|p)$/.test(element.name);

/** The standard's stack of open elements: it knows which tags end which, and builds no tree. */
export class OpenElements {
  private readonly stack: Element[] = [];
  private stepsLeft = searchSteps;

  get current(): Element | undefined {
    return this.stack[this.stack.length - 1];
  }

  get inForeignContent(): boolean {
    const { current } = this;
    return current !== undefined && current.foreign && !current.holdsHtml;
  }

  push(element: Element) {
    if (this.stack.length === maxDepth) this.closeFrom(maxDepth - 1);
    this.stack.push(element);
  }

  closeFrom(index: number) {
    while (index >= 0 && this.stack.length > index) this.stack.pop()?.onClose?.();
  }

  leaveForeignContent() {
    while (this.inForeignContent) this.closeFrom(this.stack.length - 1);
  }

  /** Closes what an HTML start tag implies has ended. False when browsers drop the tag. */
  makeRoomFor(name: string): boolean {
    if (tableParts.has(name)) {
      const table = this.find('table', isTableScope);
      if (table < 0) return false;
      const row = name === 'td' || name === 'th' ? this.find('tr', isTableScope) : -1;
      this.closeFrom(Math.max(table, row) + 1);
    } else if (name === 'a') this.endFormatting(name);
    else if (name === 'button') this.closeFrom(this.find(name, isScope));
    else if (closesParagraph.has(name)) {
      if (name === 'li') this.closeFrom(this.find(name, endsItemSearch));
      if (name === 'dd' || name === 'dt') {
        this.closeFrom(Math.max(this.find('dd', endsItemSearch), this.find('dt', endsItemSearch)));
      }
      if (name === 'table') this.closeFrom(this.find(name, isScope));
      this.closeFrom(this.find('p', isButtonScope));
      if (headings.has(name) && headings.has(this.current?.name ?? '')) {
        this.closeFrom(this.stack.length - 1);
      }
    }
    return true;
  }

  end(name: string) {
    if (this.current?.name === name) return this.closeFrom(this.stack.length - 1);
    for (
      let index = this.stack.length - 1;
      this.stack[index]?.foreign && this.stepsLeft-- > 0;
      index--
    ) {
      if (this.stack[index]?.name === name) return this.closeFrom(index);
    }
    if (formatting.has(name)) return this.endFormatting(name);
    if (headings.has(name)) {
      return this.closeFrom(Math.max(...[...headings].map((any) => this.find(any, isScope))));
    }
    let stopsAt = structural.has(name) ? isScope : isStructural;
    if (name === 'template') stopsAt = () => false;
    else if (name === 'table' || tableParts.has(name)) stopsAt = isTableScope;
    else if (name === 'p') stopsAt = isButtonScope;
    else if (name === 'li') stopsAt = isListScope;
    this.closeFrom(this.find(name, stopsAt));
  }

  /** In `<a><h1>A</a>B</h1>` the link ends and the heading goes on. */
  private endFormatting(name: string) {
    const index = this.find(name, isScope);
    if (index < 0) return;
    const block = index + 1 + this.stack.slice(index + 1).findLastIndex(isStructural);
    this.closeFrom(block > index ? block + 1 : index);
    if (block > index) this.stack.splice(index, 1)[0]?.onClose?.();
  }

  private find(name: string, stopsAt: (element: Element) => boolean): number {
    for (let index = this.stack.length - 1; index >= 0; index--) {
      const element = this.stack[index];
      if (element?.name === name && !element.foreign) return index;
      if (!element || stopsAt(element) || this.stepsLeft-- < 0) break;
    }
    return -1;
  }
}
