import type { Business } from '../api/reviews';
import {
  contactFinders,
  findEmails,
  findLinks,
  findPhones,
  isEmailOfSite,
  isSamePhone,
  isWithinSite,
} from './contacts';
import { findPatientWording } from './health';
import { findName, nameWords } from './names';
import { endOf, replaceSpans, type Span } from './words';

const MAX_SUGGESTION_LENGTH = 1000;

export interface PrivacyContext {
  author: string | null;
  business: Business;
  /** Contact details in the sign-off count as the business's own. */
  signOff: string;
}

export interface Concern extends Span {
  kind: 'name' | 'phone' | 'email' | 'patient';
}

const overlaps = (a: Span, b: Span) => a.start < endOf(b) && b.start < endOf(a);
const texts = (spans: Span[]) => spans.map(({ text }) => text);

function usesOf(text: string, phrase: string): Span[] {
  const uses: Span[] = [];
  if (!phrase) return uses;
  for (let at = text.indexOf(phrase); at >= 0; at = text.indexOf(phrase, at + phrase.length)) {
    uses.push({ text: phrase, start: at });
  }
  return uses;
}

/** What a public reply should not give away, in the order written. */
export function findConcerns(text: string, { author, business, signOff }: PrivacyContext) {
  const ownPhones = [business.phone ?? '', ...texts(findPhones(signOff))];
  const isOwnEmail = (email: string) =>
    texts(findEmails(signOff)).includes(email) ||
    (business.website !== null && isEmailOfSite(email, business.website));
  const emails = findEmails(text);
  // A reviewer called Rosa is not named by "Rosa's Pizza".
  const taken = [...emails, ...usesOf(text, business.name)];
  const isFree = (span: Span) => !taken.some((other) => overlaps(span, other));
  const as = (kind: Concern['kind'], spans: Span[]) => spans.map((span) => ({ ...span, kind }));

  const phones = findPhones(text).filter(
    (span) => isFree(span) && !ownPhones.some((own) => isSamePhone(span.text, own)),
  );
  return [
    ...as('name', findName(text, author).filter(isFree)),
    ...as('phone', phones),
    ...as(
      'email',
      emails.filter((span) => !isOwnEmail(span.text)),
    ),
    ...as('patient', business.isHealth ? findPatientWording(text).filter(isFree) : []),
  ].sort((a, b) => a.start - b.start) satisfies Concern[];
}

/** The final check of every suggestion, whoever wrote it. */
export function isSafeSuggestion(text: string, context: PrivacyContext) {
  if (!text.trim() || text.length > MAX_SUGGESTION_LENGTH) return false;
  const { business, signOff } = context;
  const ownSites = [business.website ?? [], texts(findLinks(signOff))].flat();
  const isOwn = (link: Span) =>
    ownSites.some((site) => isWithinSite(link.text, site)) ||
    [...findEmails(text), ...usesOf(text, business.name)].some(
      (span) => span.start <= link.start && endOf(link) <= endOf(span),
    );
  return findConcerns(text, context).length === 0 && findLinks(text).every(isOwn);
}

/** A review without its writer's name or anyone's contact details, fit to leave this server. */
export const redact = (text: string, author: string | null) =>
  [...contactFinders, (rest: string) => nameWords(rest, author)].reduce(
    (rest, find) => replaceSpans(rest, find(rest), '[…]'),
    text,
  );

/** Takes out a name that addresses the reviewer. Elsewhere, its sentence would make no sense without it. */
function withoutAddress(text: string, name: Span) {
  const before = text.slice(0, name.start).replace(/\b(?:mrs?|ms|miss|dr)\.? +$/i, '');
  const after = text.slice(endOf(name));
  const standsAlone = /^ *(?:[,.!?:;–—]|\n|$)/.test(after);
  if (/(?:^|[.!?] +|\n)$/.test(before) && standsAlone) {
    return (
      before + after.replace(/^[ ,.!?:;–—]*(\p{L}?)/u, (_, first: string) => first.toUpperCase())
    );
  }
  const isGreeted =
    /\b(?:hi|hello|hey|dear|thanks|thank you) +$/i.test(before) && !/^['’]/.test(after);
  const isAddressed =
    isGreeted || (standsAlone && /(?:,|\b(?:so much|again|sorry)) +$/i.test(before));
  return isAddressed ? before.replace(/,? +$/, '') + after : text;
}

/** The writer's own words without the name, and without sentences that raise other concerns. */
export function withoutConcerns(text: string, context: PrivacyContext) {
  const sentences = findConcerns(text, context)
    .filter(({ kind }) => kind === 'name')
    .reduceRight(withoutAddress, text)
    .replace(/^Dear,/, 'Hello,')
    .split(/(?<=[.!?]\s|\n)/);
  return sentences
    .filter((sentence) => findConcerns(sentence, context).length === 0)
    .join('')
    .trim();
}
