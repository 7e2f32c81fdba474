import { fold, spellings, wordsOf } from './words';

export const streetTypes = spellings(`st street str saint, rd road, ave avenue av, blvd boulevard
  bvd boul bd, dr drive drv doctor, ln lane, ct court crt, pl place, sq square, ter terrace terr tce,
  cres crescent cr, cl close, cir circle, pkwy parkway pky, hwy highway, fwy freeway, expy expressway,
  tpke turnpike, trl trail, way wy, pde parade, cct circuit, esp esplanade, gdns gardens, gr grove grv,
  plz plaza, aly alley, rte route rt, xing crossing, mews, row, walk, quay, loop, pike, broadway bway,
  rue, ch chemin`);

const otherWords =
  spellings(`n north, s south, e east est, w west ouest, ne northeast, nw northwest,
  se southeast, sw southwest, mt mount, ft fort, pt point, hts heights, ctr center centre, pk park,
  ste sainte, jr junior, gt great, ind industrial, e estate, hse house, spgs springs, bch beach,
  upon on, 1 first one, 2 second two, 3 third three, 4 fourth four, 5 fifth five, 6 sixth six,
  7 seventh seven, 8 eighth eight, 9 ninth nine, 10 tenth ten, 11 eleventh, 12 twelfth`);

/** The words of an address, each in one spelling. */
export const addressWords = (text: string) =>
  wordsOf(
    fold(text)
      .replace(/(?<=\d)(st|nd|rd|th)\b/g, '')
      .replace(/\b(north|south)[ -](east|west)\b/g, '$1$2'),
  ).map((word) => streetTypes.get(word) ?? otherWords.get(word) ?? word);

const regions: Record<string, string> = {
  US: `AL Alabama, AK Alaska, AZ Arizona, AR Arkansas, CA California, CO Colorado, CT Connecticut,
    DE Delaware, DC District of Columbia, FL Florida, GA Georgia, HI Hawaii, ID Idaho, IL Illinois,
    IN Indiana, IA Iowa, KS Kansas, KY Kentucky, LA Louisiana, ME Maine, MD Maryland,
    MA Massachusetts, MI Michigan, MN Minnesota, MS Mississippi, MO Missouri, MT Montana, NE Nebraska,
    NV Nevada, NH New Hampshire, NJ New Jersey, NM New Mexico, NY New York, NC North Carolina,
    ND North Dakota, OH Ohio, OK Oklahoma, OR Oregon, PA Pennsylvania, PR Puerto Rico,
    RI Rhode Island, SC South Carolina, SD South Dakota, TN Tennessee, TX Texas, UT Utah, VT Vermont,
    VA Virginia, WA Washington, WV West Virginia, WI Wisconsin, WY Wyoming`,
  CA: `AB Alberta, BC British Columbia, MB Manitoba, NB New Brunswick, NL Newfoundland and Labrador,
    NS Nova Scotia, NT Northwest Territories, NU Nunavut, ON Ontario, PE Prince Edward Island,
    QC Quebec, SK Saskatchewan, YT Yukon`,
  AU: `ACT Australian Capital Territory, NSW New South Wales, NT Northern Territory, QLD Queensland,
    SA South Australia, TAS Tasmania, VIC Victoria, WA Western Australia`,
};

const key = (text: string) => addressWords(text).join('');

/** For each of a country's states or provinces, its code and its name, with their spaces removed. */
export const regionNames = new Map(
  Object.entries(regions).map(([country, list]) => [
    country,
    list.split(/,\s+/).map((entry) => entry.split(/ (.+)/, 2).map(key)),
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

const unitId = String.raw`(?:[a-z]-?)?\d+(?:-?[a-z]\b|-\d+)?|[a-z]\b`;
const unitNames = 'suite|ste|unit|apt|apartment|flat|shop|room|rm|office|bureau|space|spc|studio';

/** Each kind of part of a building, and the patterns that capture which one it is. */
export const subpremises = {
  floor: [
    String.raw`\b(\d+(?:st|nd|rd|th)|ground|first|second|third|fourth|fifth) (?:floor|flr?)\b`,
    String.raw`\b(?:(?:floor|flr?|level|lvl)\.? ?|l(?=\d+\b))(\d{1,3})\b`,
  ],
  building: [String.raw`\b(?:building|bldg|block)\.? (${unitId})`],
  box: [String.raw`\b(?:g?p\.? ?o\.? ?|post office )?box #?(\d+)`],
  unit: [String.raw`(?:\b(?:${unitNames})(?![a-z])\.? ?(?:#|no\.? )?|#|\bu(?=\d)) ?(${unitId})`],
};
