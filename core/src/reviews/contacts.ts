import { spansOf, type Span } from './words';

// Repeats are bounded, so that no text takes more than linear time.
const EMAIL = /[\p{L}\p{N}._%+'-]{1,64}[@＠][\p{L}\p{N}-]{1,63}(?:\.[\p{L}\p{N}-]{1,63}){1,6}/gu;
const LINK =
  /(?:https?:\/\/|www\.)[^\s<>"]{1,2000}|(?<![@\p{L}\p{N}.-])(?:[\p{L}\p{N}-]{1,63}\.){1,6}[a-z]{2,24}(?![@\p{L}\p{N}])(?:[/?#:][^\s<>"]{1,2000})?/giu;
const NUMBER = /[+＋(（]{0,2}\p{Nd}(?:[ \u00a0()（）./‐-―−－-]{0,3}\p{Nd}){6,24}/gu;
/** Dates, spans of years, and opening hours such as 9.00-17.30. */
const NOT_A_PHONE =
  /^\(?(?:\d{4}([-/.])\d\d?\1\d\d?|\d\d?([-/.])\d\d?\2\d{4}|(?:19|20)\d\d ?[-–] ?(?:19|20)\d\d|\d\d?\.\d\d ?[-–] ?\d\d?\.\d\d)$/;
const HANDLE = /(?<![\p{L}\p{N}])@[\p{L}\p{N}_.]{2,30}/gu;
const STREET =
  /\b\d{1,5}[a-z]? (?:\p{L}{1,20} ){1,3}(?:street|st|avenue|ave|road|rd|lane|ln|drive|boulevard|blvd|court|ct|terrace)\b/giu;

export const findEmails = (text: string) => spansOf(text, EMAIL);

export const findPhones = (text: string) =>
  spansOf(text, NUMBER).filter((span) => !NOT_A_PHONE.test(span.text));

export const findLinks = (text: string): Span[] =>
  spansOf(text, LINK).map((span) => ({ ...span, text: span.text.replace(/[.,;:!?)\]]+$/, '') }));

/** Each finds one way of reaching a person. */
export const contactFinders = [
  findEmails,
  findLinks,
  (text: string) => spansOf(text, NUMBER),
  (text: string) => spansOf(text, HANDLE),
  (text: string) => spansOf(text, STREET),
];

const digitsOf = (phone: string) =>
  phone
    .normalize('NFKC')
    .replace(/\(0\)|\D/g, '')
    .replace(/^0+/, '');

/** The same number, with or without its country code. */
export function isSamePhone(a: string, b: string) {
  const [short, long] = [digitsOf(a), digitsOf(b)].sort((x, y) => x.length - y.length);
  return short!.length >= 7 && long!.endsWith(short!) && long!.length - short!.length <= 3;
}

const bare = (link: string) =>
  link
    .toLowerCase()
    .replace(/^https?:\/\//, '')
    .replace(/^www\./, '');
const withoutQuery = (link: string) => bare(link).replace(/\/?(?:[?#].*)?$/, '');

/** A site that is a page of someone else's, such as a social profile, owns only that page. */
export function isWithinSite(link: string, site: string) {
  const [page, own] = [withoutQuery(link), withoutQuery(site)];
  return !page.includes('..') && (page === own || page.startsWith(`${own}/`));
}

export const isEmailOfSite = (email: string, site: string) =>
  email.toLowerCase().endsWith(`@${bare(site).split(/[/?#:]/)[0]}`);
