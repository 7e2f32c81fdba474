import { decodeHTML } from 'entities/decode';
import type { Attributes } from './attributes';
import { headElements, holdsHtml, leavesForeign, rawTextElements, voidElements } from './elements';
import type { Markup } from './markup';
import { OpenElements } from './open-elements';
import { Scanner } from './scanner';

export interface Tag {
  name: string;
  /** Valid only until `open` returns. */
  attributes: Attributes;
  inHead: boolean;
  foreign: boolean;
}

export interface HtmlReader {
  /** May return a function to call when the element ends. */
  open(tag: Tag): (() => void) | undefined;
  text(text: string): void;
  /** The content of a `<title>` or `<script>`, decoded only if `read` is called. */
  rawText(tag: Tag, read: () => string): void;
}

/** Reports the elements and text that a browser with scripting on would put in the document. */
export function walkHtml(markup: Markup, reader: HtmlReader) {
  const scanner = new Scanner(markup);
  const elements = new OpenElements();
  let place: 'head' | 'afterHead' | 'body' = 'head';
  let templates = 0;

  function onText(text: string) {
    if (templates > 0) return;
    const decoded = text.includes('&') ? decodeHTML(text) : text;
    if (place !== 'body' && /[^ \t\n\f\r]/.test(decoded)) place = 'body';
    reader.text(decoded);
  }

  function readRawText(tag: Tag) {
    const start = scanner.at;
    scanner.skipRawText(tag.name);
    if (templates === 0) reader.rawText(tag, () => markup.textAt(start, scanner.at));
    scanner.next(false);
  }

  function onStartTag() {
    if (elements.inForeignContent && leavesForeign.has(scanner.name))
      elements.leaveForeignContent();
    const foreign = elements.inForeignContent || scanner.name === 'svg' || scanner.name === 'math';
    const name = scanner.name === 'image' && !foreign ? 'img' : scanner.name;
    if (name === 'head') return;
    if (place !== 'body' && templates === 0 && name !== 'html') {
      if (!headElements.has(name) || (place === 'afterHead' && name === 'noscript')) place = 'body';
    }
    if (!foreign && !elements.makeRoomFor(name)) return;

    const tag = { name, attributes: scanner.attributes, inHead: place !== 'body', foreign };
    let onClose = templates > 0 ? undefined : reader.open(tag);
    if (!foreign && rawTextElements.has(name)) {
      readRawText(tag);
      return onClose?.();
    }
    if (
      foreign ? scanner.selfClosing : voidElements.has(name) || name === 'html' || name === 'body'
    ) {
      return onClose?.();
    }
    if (name === 'template' && !foreign) {
      onClose?.();
      templates++;
      onClose = () => templates--;
    }
    elements.push({ name, foreign, holdsHtml: foreign && holdsHtml.has(name), onClose });
  }

  function onEndTag(name: string) {
    if (name === 'p' || name === 'br') elements.leaveForeignContent();
    if (place !== 'body' && templates === 0) {
      if (name === 'head') place = 'afterHead';
      else if (name === 'body' || name === 'html' || name === 'br') place = 'body';
    }
    if (name === 'br') onText(' ');
    // Browsers supply a missing <tr> or <tbody>, so its end tag still closes the open cell.
    if (name === 'tr' || name === 'tbody') elements.makeRoomFor('tr');
    else elements.end(name);
  }

  for (;;) {
    const start = scanner.at;
    const token = scanner.next(elements.current?.foreign ?? false);
    if (token === null) break;
    if (token === 'text') onText(markup.textAt(start, scanner.at));
    else if (token === 'start') onStartTag();
    else if (token === 'end') onEndTag(scanner.name);
  }
  elements.closeFrom(0);
}
