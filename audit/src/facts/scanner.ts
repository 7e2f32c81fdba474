import { Attributes } from './attributes';
import type { Markup } from './markup';

const [slash, greaterThan, equals, quote, apostrophe] = Buffer.from('/>="\'');
const isSpace = (code: number) =>
  code === 32 || code === 10 || code === 9 || code === 13 || code === 12;
const isLetter = (code: number) => (code | 32) >= 97 && (code | 32) <= 122;

const commentEnd = /-?>|[^]*?--!?>/y;
const scriptMarks = /<!(?=--)|-->|<\/?script[ \t\n\f\r/>]/gi;

/** Names by a hash of their letters, so that a familiar name is neither cut out nor copied. */
const familiarNames: string[] = Array.from({ length: 4096 }, () => '');

/**
 * The HTML standard's tokenizer, as far as tags and text go. General libraries step through every
 * character and cost as much as the rest of an audit; this one jumps over text and values.
 */
export class Scanner {
  /** Where the next token starts. */
  at = 0;
  /** Of the last tag. */
  name = '';
  selfClosing = false;
  readonly attributes: Attributes;
  private readonly html: string;

  constructor(markup: Markup) {
    this.html = markup.source;
    this.attributes = new Attributes(markup);
  }

  /** Moves past one token. `other` is a comment or a doctype. */
  next(inForeignElement: boolean): 'text' | 'start' | 'end' | 'other' | null {
    const { html, at } = this;
    if (at >= html.length) return null;
    const second = html[at] === '<' ? (html[at + 1] ?? '') : '';
    if (isLetter(second.charCodeAt(0))) return this.readTag(at + 1) ? 'start' : null;
    if (second === '/' && isLetter(html.charCodeAt(at + 2)))
      return this.readTag(at + 2) ? 'end' : null;
    if (second !== '!' && second !== '?' && second !== '/') {
      this.at = this.indexOf('<', at + 1);
      return 'text';
    }
    if (html.startsWith('<!--', at)) {
      commentEnd.lastIndex = at + 4;
      this.at = commentEnd.test(html) ? commentEnd.lastIndex : html.length;
    } else {
      const end = inForeignElement && html.startsWith('<![CDATA[', at) ? ']]>' : '>';
      this.at = this.indexOf(end, at) + end.length;
    }
    return 'other';
  }

  /** Moves to the end tag of an element that holds no markup, such as `<title>` or `<script>`. */
  skipRawText(name: string) {
    const marks = name === 'script' ? scriptMarks : new RegExp(`</${name}[ \\t\\n\\f\\r/>]`, 'gi');
    marks.lastIndex = this.at;
    this.at = this.html.length;
    // Inside `<!-- <script>`, as old document.write code has it, `</script>` ends nothing.
    let depth = 0;
    for (let mark; (mark = marks.exec(this.html));) {
      if (mark[0] === '-->') depth = 0;
      else if (mark[0] === '<!') depth ||= 1;
      else if (mark[0][1] !== '/') depth &&= 2;
      else if (depth === 2) depth = 1;
      else {
        this.at = mark.index;
        return;
      }
    }
  }

  private indexOf(text: string, from: number): number {
    const index = this.html.indexOf(text, from);
    return index < 0 ? this.html.length : index;
  }

  /** False if the page ends inside the tag, which browsers then drop. */
  private readTag(from: number): boolean {
    const { html, attributes } = this;
    this.at = from;
    this.name = this.readName(false);
    attributes.size = 0;
    for (let afterSlash = false; this.at < html.length;) {
      const code = html.charCodeAt(this.at);
      if (code === greaterThan) {
        this.selfClosing = afterSlash;
        this.at++;
        return true;
      }
      afterSlash = code === slash;
      if (afterSlash || isSpace(code)) this.at++;
      else this.readAttribute();
    }
    return false;
  }

  private readAttribute() {
    const { html } = this;
    const name = this.readName(true);
    let start = this.at;
    while (isSpace(html.charCodeAt(start))) start++;
    if (html.charCodeAt(start) !== equals) return this.attributes.add(name, start, start);
    do start++;
    while (isSpace(html.charCodeAt(start)));

    const opening = html.charCodeAt(start);
    const isQuoted = opening === quote || opening === apostrophe;
    let end = isQuoted ? this.indexOf(opening === quote ? '"' : "'", ++start) : start;
    if (!isQuoted)
      while (end < html.length && html[end] !== '>' && !isSpace(html.charCodeAt(end))) end++;
    this.attributes.add(name, start, end);
    this.at = isQuoted ? end + 1 : end;
  }

  private readName(isAttribute: boolean): string {
    const { html, at: start } = this;
    let hash = html.charCodeAt(start);
    let end = start + 1;
    for (; end < html.length; end++) {
      const code = html.charCodeAt(end);
      if (
        code <= 62 &&
        (code === greaterThan ||
          code === slash ||
          isSpace(code) ||
          (code === equals && isAttribute))
      )
        break;
      hash = (hash * 31 + code) & 4095;
    }
    this.at = end;
    const familiar = familiarNames[hash] ?? '';
    if (familiar.length === end - start && html.startsWith(familiar, start)) return familiar;
    // An object's keys are interned, and V8 compares interned strings by identity.
    const [name = ''] = Object.keys({ [html.slice(start, end).toLowerCase()]: true });
    return (familiarNames[hash & 4095] = name);
  }
}
