import { Tokenizer } from 'htmlparser2';
import { headElements, holdsHtml, leavesForeign, tableParts, voidElements } from './elements';
import { OpenElements } from './open-elements';

export type Attributes = Map<string, string>;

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
}

const noscriptEnd = /<\/noscript[\s/>]/gi;
const scriptMarks = /<!(?=--)|-->|<\/?script[\s/>]/gi;

/** Inside `<!-- <script>`, as old `document.write` code has it, `</script>` does not end a script. */
function endOfScript(html: string, from: number): number {
  let depth = 0;
  scriptMarks.lastIndex = from;
  for (let mark; (mark = scriptMarks.exec(html));) {
    if (mark[0] === '-->') depth = 0;
    else if (mark[0] === '<!') depth ||= 1;
    else if (mark[0][1] !== '/') depth &&= 2;
    else if (depth === 2) depth = 1;
    else return mark.index;
  }
  return html.length;
}

/**
 * Reports the elements and text that a browser with scripting on would put in the document.
 * htmlparser2 finds the tokens; its own nesting rules differ from browsers', so they are not used.
 */
export function walkHtml(html: string, reader: HtmlReader) {
  const elements = new OpenElements();
  const attributes: Attributes = new Map();
  let place: 'head' | 'afterHead' | 'body' = 'head';
  let templates = 0;
  let offset = 0;
  let resumeAt = 0;
  let tagName = '';
  let attribute = '';
  let value = '';

  const slice = (start: number, end: number) => html.slice(offset + start, offset + end);

  function onText(text: string) {
    if (templates > 0) return;
    if (place !== 'body' && !elements.current && /[^ \t\n\f\r]/.test(text)) place = 'body';
    reader.text(text);
  }

  function skipRawText(name: string, from: number) {
    noscriptEnd.lastIndex = from;
    resumeAt =
      name === 'script' ? endOfScript(html, from) : (noscriptEnd.exec(html)?.index ?? html.length);
    if (name === 'script') onText(html.slice(from, resumeAt));
    tokenizer.pause();
  }

  function onStartTag(end: number, selfClosing: boolean) {
    if (elements.inForeignContent && leavesForeign.has(tagName)) elements.leaveForeignContent();
    const foreign = elements.inForeignContent || tagName === 'svg' || tagName === 'math';
    const name = tagName === 'image' && !foreign ? 'img' : tagName;
    if (name === 'head') return;
    if (place !== 'body' && templates === 0 && name !== 'html') {
      if (!headElements.has(name) || (place === 'afterHead' && name === 'noscript')) place = 'body';
    }
    if (!foreign && !elements.makeRoomFor(name)) return;

    let onClose =
      templates > 0
        ? undefined
        : reader.open({ name, attributes, inHead: place !== 'body', foreign });
    if (foreign ? selfClosing : voidElements.has(name) || name === 'html' || name === 'body') {
      return onClose?.();
    }
    if (name === 'template' && !foreign) {
      onClose?.();
      templates++;
      onClose = () => void templates--;
    }
    elements.push({ name, foreign, holdsHtml: foreign && holdsHtml.has(name), onClose });
    if (!foreign && (name === 'script' || name === 'noscript')) skipRawText(name, offset + end + 1);
  }

  function onEndTag(name: string) {
    if (name === 'p' || name === 'br') elements.leaveForeignContent();
    if (place !== 'body' && templates === 0) {
      if (name === 'head') place = 'afterHead';
      else if (name === 'body' || name === 'html' || name === 'br') place = 'body';
    }
    if (name === 'br') onText(' ');
    // Browsers supply a missing <tr> or <tbody>, so its end tag still closes the open cell.
    if (tableParts.has(name) && /^t(r|body)$/.test(name)) elements.makeRoomFor('tr');
    else elements.end(name);
  }

  const ignore = () => {};
  const tokenizer: Tokenizer = new Tokenizer(
    {},
    {
      onopentagname(start, end) {
        tagName = slice(start, end).toLowerCase();
        if (attributes.size > 0) attributes.clear();
      },
      onattribname(start, end) {
        attribute = slice(start, end).toLowerCase();
        value = '';
      },
      onattribdata: (start, end) => void (value += slice(start, end)),
      onattribentity: (codePoint) => void (value += String.fromCodePoint(codePoint)),
      onattribend: () => void (attributes.has(attribute) || attributes.set(attribute, value)),
      onopentagend: (end) => onStartTag(end, false),
      onselfclosingtag: (end) => onStartTag(end, true),
      onclosetag: (start, end) => onEndTag(slice(start, end).toLowerCase()),
      ontext: (start, end) => onText(slice(start, end)),
      ontextentity: (codePoint) => onText(String.fromCodePoint(codePoint)),
      isInForeignContext: () => elements.inForeignContent,
      isCurrentNodeForeign: () => elements.current?.foreign ?? false,
      oncdata: ignore,
      oncomment: ignore,
      ondeclaration: ignore,
      onprocessinginstruction: ignore,
      onend: ignore,
    },
  );

  do {
    offset = resumeAt;
    tokenizer.reset();
    tokenizer.write(html.slice(offset));
  } while (!tokenizer.running);
  tokenizer.end();
  elements.closeFrom(0);
}
