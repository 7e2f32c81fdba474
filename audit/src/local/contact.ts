import type { Reading } from '../crawl/page';
import { isLocalType, type MarkedBusiness, markedBusinesses } from './local-business';

/** What a page says about how to reach the business. */
export interface Contact {
  /** The numbers of its tap-to-call links. */
  dials: string[];
  /** Runs of lines that could hold a phone number or an address. */
  passages: string[];
  marked: MarkedBusiness[];
  hasMicrodata: boolean;
}

const limits = { passages: 1_000, lines: 12, lineLength: 300 };
const phoneOrStreet =
  /\d[\d ().\u00a0\u2010-\u2015/-]{6,20}\d|\d[a-z]?,? (?:\p{Lu}|\d+(?:st|nd|rd|th))/u;

export const dialledBy = (url: string | null) =>
  url?.startsWith('tel:')
    ? url
        .slice(4)
        .replace(/%2B/gi, '+')
        .replace(/%[\da-f]{2}|^\/+/gi, ' ')
        .trim()
    : null;

function passagesOf({ blocks }: Reading): string[] {
  const passages: string[][] = [];
  let last = -Infinity;
  for (const [index, { text }] of blocks.entries()) {
    const at = /\d/.test(text) ? text.search(phoneOrStreet) : -1;
    // A town or postal code may follow on a line of its own.
    if (at < 0 && (index - last > 2 || text.length > 60)) continue;
    const from = Math.max(0, Math.min(at - 80, text.length - limits.lineLength));
    const line = text.slice(from, from + limits.lineLength);
    const open = index - last <= 3 ? passages.at(-1) : undefined;
    if (open && open.length < limits.lines) open.push(line);
    else if (passages.push([line]) === limits.passages) break;
    if (at >= 0) last = index;
  }
  return passages.map((lines) => lines.join('\n'));
}

/** Passages are kept only when there is a profile to compare them with. */
export function contactOf(reading: Reading, withPassages: boolean): Contact {
  return {
    dials: [...new Set(reading.links.flatMap(({ url }) => dialledBy(url) || []))],
    passages: withPassages ? passagesOf(reading) : [],
    marked: markedBusinesses(reading.data),
    hasMicrodata: reading.itemTypes.some(isLocalType),
  };
}
