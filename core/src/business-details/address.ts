import type { PostalAddress } from '../profile';
import {
  addressWords,
  countryNames,
  postalCodePattern,
  regionNames,
  subpremises,
} from './address-words';

const key = (text: string) => addressWords(text).join('');

const postalKey = (code: string, country: string | null) => {
  const plain = code.replace(/\W/g, '').toUpperCase();
  return country === 'US' ? plain.slice(0, 5) : plain;
};

/** Takes the suite, floor and the like out of an address, wherever they were written. */
function takeSubpremises(address: string, country: string | null) {
  const parts: string[] = [];
  const take = (kind: string) => (_: string, id: string) => {
    parts.push(`${kind} ${key(id)}`);
    return ',';
  };
  // "4/12 Smith St" is unit 4 of number 12, as is "4-12 Smith St" in Canada.
  const joined = country === 'CA' ? '[-/–]' : '/';
  let rest = address.replace(
    new RegExp(String.raw`(^|, ?|[a-z#] ?)(\d+[a-z]?) ?${joined} ?(?=\d+[a-z]?\b)(?!2 )`, 'i'),
    (_, before: string, id: string) => (/[a-z#]/i.test(before) ? `${before}${id}, ` : `, #${id}, `),
  );
  for (const [kind, patterns] of Object.entries(subpremises)) {
    for (const pattern of patterns) rest = rest.replace(new RegExp(pattern, 'gi'), take(kind));
  }
  return { parts: parts.sort().join(), rest };
}

/** The last one, and never at the start, where a house number can look like it. */
function takePostalCode(address: string, country: string | null) {
  const pattern = new RegExp(
    String.raw`(?<=[a-z].*)(?<!(?:#|box|suite|ste\.?|unit) ?)${postalCodePattern(country)}(?=\D*$)`,
    'i',
  );
  const [code] = pattern.exec(address) ?? [];
  return { code, rest: address.replace(pattern, ',') };
}

/** The words between commas. Numbers keep a mark, so that "1 23rd St" is not "12 3rd St". */
const segmentsOf = (text: string) =>
  text
    .split(/[,\n|·•]/)
    .map((segment) => addressWords(segment).map((word) => word.replace(/\d$/, '$&:')))
    .map((words) => words.join(''))
    .filter(Boolean);

/** Whether the segments hold nothing but the given names, each at most once and in order. */
function madeOf(text: string, names: string[][]): boolean {
  const [spellings, ...later] = names;
  if (!spellings) return text === '';
  return ['', ...spellings].some(
    (name) => text.startsWith(name) && madeOf(text.slice(name.length), later),
  );
}

/**
 * Whether a written address is this one. Abbreviations, punctuation, the place of a suite, and
 * leaving out the town, region, postal code or a building's name make no difference. Another
 * number, street, suite, town, region or postal code does, and so does a missing suite.
 */
export function sameAddress(address: PostalAddress, written: string, country: string | null) {
  const { code, rest } = takePostalCode(written.replace(/[^\S\n]+/g, ' ').slice(0, 300), country);
  const hasBothCodes = code !== undefined && address.postalCode !== null;
  if (hasBothCodes && postalKey(code, country) !== postalKey(address.postalCode ?? '', country)) {
    return false;
  }
  const wanted = takeSubpremises(address.lines.join(', '), country);
  const found = takeSubpremises(rest, country);
  if (wanted.parts !== found.parts) return false;

  const lines = segmentsOf(wanted.rest.replace(/(?<=^\W*\d+[a-z]?),/i, ''));
  const numbered = lines.filter((line) => /\d/.test(line));
  const street = (numbered.length > 0 ? numbered : lines).join('');
  const segments = segmentsOf(found.rest);
  const at = segments.findIndex((_, index) => {
    const from = segments.slice(index).join('');
    return [street, lines.join('')].some((start) => from.startsWith(start));
  });
  if (at < 0 || segments.slice(0, at).some((segment) => /\d/.test(segment))) return false;

  const whole = segments.slice(at).join('');
  const tail = whole.slice((whole.startsWith(lines.join('')) ? lines.join('') : street).length);
  const town = segmentsOf(address.town ?? '');
  const region = key(address.region ?? '');
  const names = [
    ...lines.filter((line) => !street.includes(line)).map((line) => [line]),
    town,
    regionNames.get(country ?? '')?.find((spellings) => spellings.includes(region)) ?? [region],
    countryNames.get(country ?? '') ?? [],
  ];
  if (madeOf(tail, names)) return true;

  // British addresses come with or without a district and a county.
  const later = segments.filter((_, index) => segments.slice(index).join('').length <= tail.length);
  const endsCleanly = later.join('') === tail || town.some((name) => tail.startsWith(name));
  const isPlaced = town.some(
    (name) => later.includes(name) || (hasBothCodes && tail.includes(name)),
  );
  return country === 'GB' && endsCleanly && isPlaced && !/\d/.test(tail);
}
