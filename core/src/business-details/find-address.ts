import { formatAddress, type PostalAddress } from '../profile';
import { streetTypes } from './abbreviations';
import { sameAddress } from './address';
import { addressWords, postalCodePattern, subpremises } from './address-words';
import { closest, type Finding } from './words';

const MAX_LENGTH = 140;
const MAX_CANDIDATES = 200;

const subpremise = `(?:${Object.values(subpremises).flat().join('|')})`;
const houseNumber = String.raw`\b\d{1,6}[a-z]?(?: ?[-/–] ?\d{1,6}[a-z]?)?`;
const start = new RegExp(
  String.raw`(?:${subpremise}[,\s/-]{1,3}){0,3}${houseNumber},? (?=[\p{L}\d])`,
  'giu',
);
const street = new RegExp(
  String.raw`^(?:[\p{L}\d.'’-]+ ){0,5}(?:${[...streetTypes.keys()].join('|')})\b\.?` +
    String.raw`(?: (?:[ns][ew]?|[ew]|north|south|east|west)\b\.?)?(?:[,\s]{1,2}${subpremise}){0,3}`,
  'iu',
);
// A full stop ends the sentence, unless it follows initials or a word such as "Ft.".
const placeWord = String.raw`(?:(?:\p{Lu}\.){2}(?! \p{Lu})|(?:\p{Lu}\.)?\p{Lu}[\p{L}'’-]*)`;
const leadingWord = String.raw`(?:(?:[NSEW]|[SFMP][Tt]|S[Tt][Ee])\.|${placeWord}) `;
const place = `(?:${leadingWord}){0,3}${placeWord}`;
const places = new RegExp(String.raw`^[ \n]${place},? [A-Z]{2,3}\b|^(?:, ?${place}){0,2}`, 'u');
const phoneOrProse =
  /\d{3}[-. )]+\d{3}[-. ]\d{3}|[:!?@]|\b(?:call|phone|tel|open|at|or(?! \d{5}))\s/;
const newSentence = /, [A-Z]{2,3}\. [A-Z][a-z]|\. [A-Z][a-z]* (?!upon |on |under )[a-z]/;

/** Where an address that goes on like this ends: at its postal code, else after its town. */
function lengthOf(text: string, postalCode: RegExp, firstWord: string | undefined) {
  const named = street.exec(text)?.[0];
  if (named === undefined && addressWords(text.slice(0, 30))[0] !== firstWord) return 0;
  const code = postalCode.exec(text);
  const upToCode = text.slice(0, code ? code.index + code[0].length : 0);
  const isInterrupted = phoneOrProse.test(upToCode) || newSentence.test(upToCode);
  if (code && !isInterrupted) return upToCode.length;
  const length = (named ?? /^[^,\n.]*/.exec(text)?.[0] ?? '').length;
  return length + (places.exec(text.slice(length))?.[0].length ?? 0);
}

/** This address if a page's text holds it, else the most similar one there, else null. */
export function findAddress(
  text: string,
  address: PostalAddress,
  country: string | null,
): Finding | null {
  const postalCode = new RegExp(
    `(?<!(?:#|suite|ste\\.?|unit) ?)${postalCodePattern(country)}`,
    'i',
  );
  const line =
    address.lines.find((candidate) => /^\d\S* /.test(candidate)) ?? address.lines[0] ?? '';
  const firstWord = addressWords(line.replace(/^\d\S* /, ''))[0];
  const plain = text.replace(/[^\S\n]+/g, ' ');
  const starts = [...plain.matchAll(start)].map((match) => [match.index, match[0].length] as const);
  // A house with a name has no number to find it by.
  const named = /\d/.test(line) ? -1 : plain.toLowerCase().indexOf(line.toLowerCase());
  if (line && named >= 0) starts.unshift([named, 0]);

  const candidates = new Set<string>();
  for (const [index, lead] of starts) {
    const length = lengthOf(plain.slice(index + lead, index + MAX_LENGTH), postalCode, firstWord);
    if (length > 0)
      candidates.add(plain.slice(index, index + lead + length).replace(/,?\n/g, ', '));
    if (candidates.size === MAX_CANDIDATES) break;
  }
  return closest([...candidates], formatAddress(address), (candidate) =>
    sameAddress(address, candidate, country),
  );
}
