// Values as staff type them, and as spreadsheets save them.
import { parseSiteAddress } from '@local-seo/core/audit-address';
import { addDays, type Day } from '@local-seo/core/days';

import { looseKey } from '../../platform/spreadsheet';

/** Why a value cannot be taken. It is returned, not thrown, since a file can hold thousands. */
export class Refusal {
  readonly message: string;

  constructor(message: string) {
    this.message = message;
  }
}

export const quote = (text: string) => `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`;

export const readText = (text: string, most: number) =>
  text.length > most ? new Refusal(`Use at most ${most.toLocaleString('en')} characters.`) : text;

export function readUrl(text: string) {
  const address = parseSiteAddress(text);
  return address.ok ? address.url : new Refusal(`${quote(text)} is not a web address.`);
}

export function readYesNo(text: string) {
  if (/^(y|yes|true|1|x|on|✓)$/i.test(text)) return true;
  return /^(n|no|false|0|off|)$/i.test(text)
    ? false
    : new Refusal(`${quote(text)} is not Yes or No.`);
}

export function readRating(typed: string) {
  const text = typed.trim().replace(',', '.');
  const isRating = /^\d{1,3}(\.\d{1,2})?$/.test(text) && Number(text) <= 100;
  return isRating ? Number(text) : new Refusal(`${quote(typed)} is not a rating from 0 to 100.`);
}

/** Keeps one spelling for each provider, so that "ahrefs" continues the trend of "Ahrefs". */
export function readProvider(typed: string, known: string[] = []) {
  const text = typed.trim();
  if (!text) return new Refusal('Name the rating’s provider, such as Ahrefs or Moz.');
  const names = [...known, 'Ahrefs', 'Moz', 'Semrush', 'Majestic'];
  return names.find((name) => looseKey(name) === looseKey(text)) ?? readText(text, 40);
}

const months = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

function realDay(year: string, month: number | string, day: string): Day | undefined {
  const pad = (part: number | string) => String(part).padStart(2, '0');
  const text = `${year.length === 2 ? `20${year}` : year}-${pad(month)}-${pad(day)}`;
  const isReal = /^20\d\d-/.test(text) && Date.parse(text) > 0 && addDays(text, 0) === text;
  return isReal ? text : undefined;
}

/** What a date can mean, read day first and month first. The two are equal unless it is ambiguous. */
function readingsOf(typed: string): [Day | undefined, Day | undefined] {
  const text = typed
    .toLowerCase()
    .replace(/[t ,]+\d{1,2}:\d\d.*$/, '')
    .replace(/\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b|\bof\b/g, '')
    .trim()
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
  const only = (day?: Day): [Day | undefined, Day | undefined] => [day, day];
  // A spreadsheet's own number for a day.
  if (/^[3-6]\d{4}([.,]\d+)?$/.test(text)) return only(addDays('1899-12-30', parseInt(text)));
  const [a = '', b = '', c = '', extra] = text.match(/\d+|[a-z]+/g) ?? [];
  const month = (part: string) => months.indexOf(part.slice(0, 3)) + 1 || part;
  if (extra) return only();
  if (/^\d{4}$/.test(a)) return only(realDay(a, month(b), c));
  if (/\D/.test(a)) return only(realDay(c, month(a), b));
  if (/\D/.test(b) || text.includes('.')) return only(realDay(c, month(b), a));
  return [realDay(c, b, a), realDay(c, a, b)];
}

export interface DayContext {
  today: Day;
  /** From `dayOrderOf`. */
  order?: 0 | 1;
  /** The stored day, which a spreadsheet may only have spelled another way. */
  current?: Day | null;
}

/** Whether a file's dates put the day first (0) or the month (1), if some of them settle it. */
export function dayOrderOf(texts: Iterable<string>) {
  const all = [...new Set(texts)].map(readingsOf);
  const dayFirst = all.some(([first, second]) => first && !second);
  const monthFirst = all.some(([first, second]) => second && !first);
  return dayFirst === monthFirst ? undefined : dayFirst ? 0 : 1;
}

export function readDay(text: string, { today, order, current }: DayContext) {
  const readings = readingsOf(text);
  const days = [...new Set(order === undefined ? readings : [readings[order]])].filter(
    (day) => day !== undefined,
  );
  if (days.length === 0) return new Refusal(`${quote(text)} is not a date. Write it as ${today}.`);
  if (current && days.includes(current)) return current;
  // It is already tomorrow in Australia.
  const [day, other] = days.filter((one) => one <= addDays(today, 1));
  if (other) return new Refusal(`${quote(text)} could be ${day} or ${other}. Write one of those.`);
  return day ?? new Refusal(`${quote(text)} is in the future.`);
}
