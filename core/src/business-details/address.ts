import type { PostalAddress } from '../profile';
import { directions, streetTypes } from './abbreviations';
import {
  addressWords,
  countryNames,
  joinWords,
  key,
  postalCodePattern,
  regionNames,
  subpremises,
} from './address-words';

const MAX_LENGTH = 300;
const COMMA = ',';

/** "4/12 Smith St" is unit 4 of number 12, as is "4-12 Smith St" in Canada. */
function splitUnitFromNumber(address: string, country: string | null) {
  const joined =
    /(^|, ?|[a-z#] ?)([a-z]?\d+[a-z]?) ?([-–/]) ?(?=\d+[a-z]?\b(?:[-–]\d+)?,? ([^\s,]+))/i;
  return address.replace(
    joined,
    (whole, before: string, id: string, mark: string, next: string) => {
      // "815 - 17 Ave" is a number on a numbered avenue.
      const isDash = country === 'CA' && !/^(ave?|avenue|street)$/i.test(next.replace('.', ''));
      const isNamed = /[a-z#]/i.test(before) || /^l\d/i.test(id);
      const isSlash = mark === '/' && (isNamed || country === 'AU');
      if (!isDash && !isSlash) return whole;
      return isNamed ? `${before}${id}, ` : `, #${id}, `;
    },
  );
}

/** An address's words and commas, without its suite, floor and the like, wherever they stood. */
function read(address: string, country: string | null) {
  const parts: string[] = [];
  let rest = splitUnitFromNumber(address.replace(/^no\.? ?(?=\d)/i, ''), country);
  for (const [kind, patterns] of Object.entries(subpremises)) {
    for (const pattern of patterns) {
      rest = rest.replace(new RegExp(pattern, 'gi'), (_, id: string) => {
        parts.push(`${kind} ${key(id.replace(/^0+(?=\d)/, '').replace(/&| and /i, '-'))}`);
        return COMMA;
      });
    }
  }
  const segments = rest.replace(/(?<=(?:^|,) ?\d+[a-z]?),/i, '').split(/[,\n|·•]/);
  return {
    parts: [...new Set(parts)].sort().join(),
    segments: segments.map(addressWords).filter(({ length }) => length),
  };
}

/** Takes the postal code out, and says whether it is this one. Null when either side lacks it. */
function takePostalCode(
  { lines, postalCode }: PostalAddress,
  typed: string,
  country: string | null,
) {
  // A spreadsheet along the way often drops a ZIP code's leading zero.
  const short = country === 'US' && /^0\d{4}/.test(postalCode ?? '') && postalCode?.slice(1, 5);
  const written = short ? typed.replace(new RegExp(`\\b${short}$`), `0${short}`) : typed;
  const outward = country === 'GB' ? String.raw`|\b[A-Z]{1,2}\d[A-Z\d]?\b(?=\W*(?:UK\W*)?$)` : '';
  const pattern = `(?<=[a-z].*)(?<!(?:#|box|suite|ste\\.?|unit) ?)(?:${postalCodePattern(country)}(?=\\D*$)${outward})`;
  const match = new RegExp(pattern, 'i').exec(written);
  const [code = ''] = match ?? [];
  const isHouseNumber =
    code !== postalCode && lines.some((line) => line.split(/\W/).includes(code));
  if (!match || isHouseNumber) return { rest: written, same: null };
  const plain = (text: string) =>
    text
      .replace(/\W/g, '')
      .toUpperCase()
      .slice(0, country === 'US' ? 5 : 10);
  const ours = plain(postalCode ?? '');
  return {
    rest: `${written.slice(0, match.index)},${written.slice(match.index + code.length)}`,
    same: ours
      ? plain(code) === ours || (country === 'GB' && plain(code) === ours.slice(0, -3))
      : null,
  };
}

/** The ways to write one line of our address that no list of abbreviations covers. */
function spellingsOfLine(words: string[], region: string, country: string | null) {
  const [number = '', second = '', ...name] = words;
  // A state's road is also called by the state: "NJ-17".
  const spellings = [words, words.map((word) => (word === 'sr' ? region : word))];
  // "Cedar Ridge" is also run together as "Cedaridge".
  spellings.push(
    words
      .join(' ')
      .replace(/(?<=\p{L}{3})(\p{L}) \1(?=\p{L}{3})/gu, '$1')
      .split(' '),
  );
  // Queens writes its house numbers as "37-12" or "3712".
  if (/^\d{1,3} \d\d$/.test(`${number} ${second}`) && region === 'ny') {
    spellings.push([number + second, ...name]);
  }
  if (country === 'CA' && name.length > 0) {
    const direction = directions.has(name.at(-1) ?? '') ? name.splice(-1) : [];
    // "1234 Rue Peel Ouest" is "1234 Peel St W", and "West Georgia St" is "Georgia St W".
    if (second === 'rue') spellings.push([number, ...name, 'st', ...direction]);
    else if (directions.has(second)) spellings.push([number, ...name, ...direction, second]);
    else if (streetTypes.has(second)) spellings.push([number, ...name, second, ...direction]);
    spellings.push([number, ...direction, second, ...name]);
  }
  return [...new Set(spellings.map(joinWords))];
}

/** Beside the right postal code, "Newcastle" is Newcastle upon Tyne, and "Quebec City" is Québec. */
function spellingsOfTown(town: string, hasOurCode: boolean) {
  const short = town.replace(/^city of |[ -](city|cbd|(up)?on[ -].+|under[ -].+)$/gi, '');
  const longer = ['city', 'cbd', 'city centre', 'town centre'].map((end) => `${short} ${end}`);
  return (hasOurCode && town ? [town, short, ...longer, `city of ${short}`] : [town])
    .map(key)
    .filter(Boolean);
}

interface Part {
  spellings: string[];
  isNeeded?: boolean;
  /** Whether a name that we do not know may stand before it, such as a district or a building. */
  allowsOther?: boolean;
}

/** What follows a spelling at the start of the words. */
function after(words: string[], spelling: string) {
  let taken = '';
  for (const [index, word] of words.entries()) {
    if (word !== COMMA) taken += joinWords([word]);
    if (taken === spelling) return words.slice(index + 1);
    if (!spelling.startsWith(taken)) break;
  }
  return null;
}

/** Whether the words are the parts, in order, and nothing else. */
function fits(words: string[], parts: Part[], isHarmless: (name: string[]) => boolean): boolean {
  const [part, ...later] = parts;
  if (!part) return words.every((word) => word === COMMA);
  const rests = part.spellings
    .flatMap((spelling) => [after(words, spelling)])
    .filter((rest) => rest !== null);
  if (!part.isNeeded) rests.push(words);
  if (rests.some((rest) => fits(rest, later, isHarmless))) return true;
  const end = words.indexOf(COMMA, 1);
  const canSkip =
    part.allowsOther && words[0] === COMMA && end > 0 && isHarmless(words.slice(1, end));
  return !!canSkip && fits(words.slice(end), parts, isHarmless);
}

type Read = ReturnType<typeof read>;

function sameStreet(
  address: PostalAddress,
  wanted: Read,
  found: Read,
  hasOurCode: boolean | null,
  country: string | null,
) {
  const regions = regionNames.get(country ?? '') ?? [];
  const region = key(address.region ?? '');
  const elsewhere = new Set([...regions, ...countryNames.values()].flat());
  const isHarmless = (name: string[]) =>
    !elsewhere.has(joinWords(name)) &&
    !name.some((word) => /\d/.test(word)) &&
    !name.every((word) => directions.has(word));
  const isNoStreet = (name: string[]) => isHarmless(name) && !streetTypes.has(name.at(-1) ?? '');
  const words = [COMMA, ...found.segments.flatMap((segment) => [...segment, COMMA])];
  const numbered = wanted.segments.map((line) => line.some((word) => /\d/.test(word)));
  const hasNumber = numbered.includes(true);
  const town = spellingsOfTown(address.town ?? '', hasOurCode === true);

  // Unknown names are harmless only beside our town, and where it cannot be a namesake.
  const fitsWith = (anchor: number, allowsOther: boolean) =>
    fits(
      words,
      [
        ...wanted.segments.map((line, index) => ({
          spellings: spellingsOfLine(line, region, country),
          isNeeded: numbered[index] || index === anchor,
          allowsOther: hasNumber && index === 0,
        })),
        { spellings: town, isNeeded: allowsOther, allowsOther },
        {
          spellings: regions.find((names) => names.includes(region)) ?? [region].filter(Boolean),
          allowsOther,
        },
        { spellings: countryNames.get(country ?? '') ?? [] },
        { spellings: countryNames.get(country ?? '') ?? [] },
      ],
      hasNumber ? isHarmless : isNoStreet,
    );
  // Without a house number, a unit is placed by any of its lines, and a house by its name.
  const anchors =
    hasNumber || wanted.segments.length === 0
      ? [-1]
      : wanted.parts
        ? [...wanted.segments.keys()]
        : [0];
  const isPlaced = hasOurCode === true || country === 'GB';
  return anchors.some((anchor) => fitsWith(anchor, false) || (isPlaced && fitsWith(anchor, true)));
}

/**
 * Whether a written address is this one. Abbreviations, punctuation, the place of a suite, and
 * leaving out the town, region, postal code or a building's name make no difference. Another
 * number, street, suite, town, region or postal code does, and so does a missing suite.
 */
export function sameAddress(address: PostalAddress, written: string, country: string | null) {
  const code = takePostalCode(
    address,
    written
      .replace(/[^\S\n]+/g, ' ')
      .trim()
      .slice(0, MAX_LENGTH),
    country,
  );
  const wanted = read(address.lines.join(', '), country);
  const found = read(code.rest, country);
  if (code.same === false) return false;
  if (wanted.parts === found.parts) return sameStreet(address, wanted, found, code.same, country);

  // Directories often keep a unit's number and drop the word for it.
  const [, unit] = /^unit (\d[^,]*)$/.exec(wanted.parts) ?? [];
  if (!unit || found.parts) return false;
  const { segments } = wanted;
  const id = addressWords(unit);
  return [
    [id, ...segments],
    [...segments, id],
  ].some((lines) => sameStreet(address, { ...wanted, segments: lines }, found, code.same, country));
}
