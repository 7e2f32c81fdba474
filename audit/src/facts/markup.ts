import { getEncoding } from 'encoding-sniffer';
import { encodingOptions, textOf } from '../http/bounded-fetch';
import type { Answer } from '../http/exchange';

/** A page's source, and how to turn a part of it into text. */
export interface Markup {
  source: string;
  textAt(start: number, end: number): string;
}

export const markupOfText = (source: string): Markup => ({
  source,
  textAt: (start, end) => source.slice(start, end),
});

const byteOrderMark = /^\xef\xbb\xbf/;
const nonAscii = /[\x80-\xff]/g;

/**
 * Decoding a whole UTF-8 page costs a tenth of an audit, and most of it is never read. Tags are
 * ASCII, so they are found in the bytes, and only the parts that are read get decoded.
 */
export function markupOf(answer: Pick<Answer, 'headers' | 'body'>): Markup {
  if (getEncoding(answer.body, encodingOptions(answer)).toLowerCase() !== 'utf-8') {
    return markupOfText(textOf(answer));
  }
  const body = answer.body.subarray(
    byteOrderMark.test(answer.body.toString('latin1', 0, 3)) ? 3 : 0,
  );
  const source = body.toString('latin1');
  const ascii = { from: 0, to: 0 };
  return {
    source,
    textAt(start, end) {
      if (start < ascii.from || start > ascii.to) {
        if (start < ascii.from) return body.toString('utf8', start, end);
        nonAscii.lastIndex = ascii.from = start;
        ascii.to = nonAscii.test(source) ? nonAscii.lastIndex - 1 : source.length;
      }
      return end <= ascii.to ? source.slice(start, end) : body.toString('utf8', start, end);
    },
  };
}
