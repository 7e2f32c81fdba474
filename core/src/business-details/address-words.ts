import { directions, ordinals, placeWords, streetTypes } from './abbreviations';
import { fold, wordsOf } from './words';

const tens = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];

const phrases: [RegExp, string][] = [
  [/(?<=\d)(st|nd|rd|th)\b|\bthe\b/g, ' '],
  [/\b(north|south)[ -](east|west)\b/g, '$1$2'],
  [/\bus\W+(highway|hwy|route|rte?)\b/g, 'us'],
  [/\bstate (highway|hwy|route|rte?|road|rd)\b/g, 'sr'],
  [/\b(county|co)\W+(road|rd)\b/g, 'cr'],
  [/\bfarm(?:[ -]to[ -]market)?(?: (?:road|rd))?(?= \d)|\bfm (?:road|rd)\b/g, 'fm'],
  [/\brural (route|rte?)\b/g, 'rr'],
  [/(?<=^ ?\d+ )no\b/g, 'north'],
  [/\bo (?=\p{L}{3})/gu, 'o'],
  [/\binterstate\b/g, 'i'],
  [/\bmartin luther king\b/g, 'mlk'],
  [/\bnew york city\b|\bnyc\b/g, 'new york'],
];

/** The words of an address, each in one spelling. */
export function addressWords(text: string) {
  const plain = phrases
    .reduce((rest, [phrase, spelling]) => rest.replace(phrase, spelling), fold(text))
    .replace(
      new RegExp(`\\b(${tens.join('|')})[ -](\\w+)`, 'g'),
      (whole, ten: string, one: string) =>
        ordinals.get(one)?.length === 1 ? `${tens.indexOf(ten) + 2}${ordinals.get(one)}` : whole,
    );
  return wordsOf(plain).map(
    (word) =>
      streetTypes.get(word) ??
      directions.get(word) ??
      ordinals.get(word) ??
      placeWords.get(word) ??
      word,
  );
}

/** Words run together, so that spacing does not matter. "1 23rd St" stays apart from "12 3rd St". */
export const joinWords = (words: string[]) =>
  words.map((word) => word.replace(/\d$/, '$&:')).join('');

export const key = (text: string) => joinWords(addressWords(text));

const regions: Record<string, string> = {
  US: `AL/Alabama/Ala, AK/Alaska, AZ/Arizona/Ariz, AR/Arkansas/Ark, CA/California/Calif,
    CO/Colorado/Colo, CT/Connecticut/Conn, DE/Delaware/Del, DC/District of Columbia, FL/Florida/Fla,
    GA/Georgia, HI/Hawaii, ID/Idaho, IL/Illinois/Ill, IN/Indiana/Ind, IA/Iowa, KS/Kansas/Kan,
    KY/Kentucky, LA/Louisiana, ME/Maine, MD/Maryland, MA/Massachusetts/Mass, MI/Michigan/Mich,
    MN/Minnesota/Minn, MS/Mississippi/Miss, MO/Missouri, MT/Montana/Mont, NE/Nebraska/Neb,
    NV/Nevada/Nev, NH/New Hampshire, NJ/New Jersey, NM/New Mexico, NY/New York, NC/North Carolina,
    ND/North Dakota, OH/Ohio, OK/Oklahoma/Okla, OR/Oregon/Ore, PA/Pennsylvania/Penn, PR/Puerto Rico,
    RI/Rhode Island, SC/South Carolina, SD/South Dakota, TN/Tennessee/Tenn, TX/Texas/Tex, UT/Utah,
    VT/Vermont, VA/Virginia, WA/Washington/Wash, WV/West Virginia/W Va, WI/Wisconsin/Wis, WY/Wyoming/Wyo`,
  CA: `AB/Alberta/Alta, BC/British Columbia, MB/Manitoba/Man, NB/New Brunswick,
    NL/Newfoundland and Labrador/Newfoundland/Nfld, NS/Nova Scotia, NT/Northwest Territories/NWT,
    NU/Nunavut, ON/Ontario/Ont, PE/Prince Edward Island/PEI, QC/Quebec/Que/PQ, SK/Saskatchewan/Sask,
    YT/Yukon`,
  AU: `ACT/Australian Capital Territory, NSW/New South Wales, NT/Northern Territory, QLD/Queensland,
    SA/South Australia, TAS/Tasmania, VIC/Victoria, WA/Western Australia`,
};

/** For each of a country's states or provinces, the keys of its names. */
export const regionNames = new Map(
  Object.entries(regions).map(([country, list]) => [
    country,
    list.split(',').map((entry) => entry.split('/').map(key)),
  ]),
);

export const countryNames = new Map(
  Object.entries({
    US: 'US, USA, United States, United States of America',
    GB: 'UK, GB, United Kingdom, Great Britain, England, Scotland, Wales, Northern Ireland',
    CA: 'CA, Canada',
    AU: 'AU, Australia',
  }).map(([country, list]) => [country, list.split(',').map(key)]),
);

const postalCodes: Record<string, string> = {
  US: String.raw`\d{5}(?:[- ]?\d{4})?`,
  GB: String.raw`[A-Z]{1,2}\d[A-Z\d]? ?\d[ABD-HJLNP-UW-Z]{2}`,
  CA: String.raw`[A-Z]\d[A-Z][ -]?\d[A-Z]\d`,
  AU: String.raw`\d{4}`,
};

export const postalCodePattern = (country: string | null) =>
  String.raw`\b(?:${postalCodes[country ?? ''] ?? String.raw`\d{4,6}`})\b`;

const unitId = String.raw`(?:[a-z]-?)?\d+(?:-?[a-z]\b|-\d+|(?: ?[-–&] ?| and )\d+(?=,|$))?|[a-z]\b`;
const unitNames = String.raw`suites?|ste|unit[sé]?|apt|app|apartment|flat|shops?|room|rm|office|ofc|bureau|local|space|spc|studio|kiosk|ksk|tenancy|tncy|factory|fcty|(?:bay|shed|stall|lot)(?= \d)`;
const floorNames = ['ground', ...ordinals.keys()].filter((word) => /(st|nd|rd|th)$/.test(word));

/** Each kind of part of a building, and the patterns that capture which one it is. */
export const subpremises = {
  floor: [
    String.raw`\b(\d+(?:st|nd|rd|th)|${floorNames.join('|')}) (?:floor|flr?|level)\b`,
    String.raw`\b(\d+)(?:er|e|[eè]me) [ée]tage\b`,
    String.raw`\b(?:(?:floor|flr?|level|lvl)\.? ?|l(?=\d+\b))(\d{1,3})\b`,
  ],
  building: [String.raw`\b(?:building|bldg|bld|block|blk|blck)\.? (${unitId})`],
  box: [String.raw`\b(?:g?p\.? ?o\.? ?|post office )?box #?(\d+)`],
  unit: [
    String.raw`(?:\b(?:${unitNames})(?![a-z])\.? ?(?:#|no\.? )?|#|\bu(?= ?\d)|(?<=\d.{3,60}, ?)no\. ?(?=\d+,|\d+$)) ?(${unitId})`,
  ],
};
