/** A stretch of a text. */
export interface Span {
  text: string;
  start: number;
}

export const spansOf = (text: string, pattern: RegExp): Span[] =>
  [...text.matchAll(pattern)].map((match) => ({ text: match[0], start: match.index }));

export const endOf = (span: Span) => span.start + span.text.length;

/** The spans must not overlap. */
export const replaceSpans = (text: string, spans: Span[], replacement: string) =>
  [...spans]
    .sort((a, b) => b.start - a.start)
    .reduce(
      (rest, span) => rest.slice(0, span.start) + replacement + rest.slice(endOf(span)),
      text,
    );

/** Thai, Lao, Myanmar, Khmer, kana, Han and Hangul: scripts that run a word into the next. */
const UNSPACED =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af';
const unspaced = new RegExp(`[${UNSPACED}]`, 'u');
const word = new RegExp(`[${UNSPACED}]+|(?:(?![${UNSPACED}])[\\p{L}\\p{M}\\p{N}])+`, 'gu');

export const isUnspaced = (text: string) => unspaced.test(text);

/** In an unspaced script, a whole run counts as one word. */
export const wordsOf = (text: string) => spansOf(text, word);

/** Without case or accents, so that "ZOE" equals "Zoë". */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
