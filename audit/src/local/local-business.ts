import {
  allNodes,
  type DataBlock,
  type DataNode,
  isNode,
  listOf,
  textIn,
  topNodes,
  typesOf,
} from '../facts/structured-data';

/** A business as a page's JSON-LD describes it. */
export interface MarkedBusiness {
  name: string | null;
  phones: string[];
  /** Null without a street, since a town alone cannot be compared with a profile's address. */
  address: string | null;
  /** The properties that Google requires and the markup lacks. */
  lacks: ('name' | 'address')[];
}

/** schema.org's LocalBusiness and its subtypes, most of which share a few endings. */
const localType = new RegExp(
  `(Business|Store|Shop|Restaurant|Salon|Agency|Agent|Clinic|Contractor|Dealer|Station|Club|Center|Office|(?<=.)Service|Course(?<=GolfCourse))$|^(${`
    AmusementPark AnimalShelter ArtGallery Attorney AutoRental AutoRepair AutoWash Bakery
    BankOrCreditUnion BarOrPub BedAndBreakfast BowlingAlley Brewery Campground Casino ChildCare
    DaySpa Dentist Dermatology Distillery DryCleaningOrLaundry Electrician ExerciseGym Florist
    FoodEstablishment Hospital Hostel Hotel HousePainter Library Locksmith Motel MotorcycleRepair
    MovieTheater MovingCompany Notary Optician Optometric Pediatric Pharmacy Physician Physiotherapy
    PlasticSurgery Plumber Podiatric PrimaryCare PublicSwimmingPool Resort SelfStorage SkiResort
    SportsActivityLocation StadiumOrArena TattooParlor TennisComplex VeterinaryCare Winery`
    .trim()
    .replace(/\s+/g, '|')})$`,
);
const notLocal =
  /^(Online\w+|(Broadcast|RadioBroadcast|CableOrSatellite|Food|Government|Taxi|Payment|CurrencyConversion|Web)Service|(Bus|Train|Subway)Station)$/;

export const isLocalType = (type: string) => localType.test(type) && !notLocal.test(type);

const maxNodes = 20_000;

const isLocal = (node: DataNode) => typesOf(node).some(isLocalType);

function addressOf(value: unknown): string | null {
  if (typeof value === 'string') return value.trim() || null;
  if (!isNode(value) || !textIn(value, 'streetAddress')) return null;
  const area = ['addressRegion', 'postalCode'].map((part) => textIn(value, part) ?? '').join(' ');
  const lines = listOf(value.streetAddress).filter((line) => typeof line === 'string');
  return [...lines, textIn(value, 'addressLocality'), area.trim()].filter(Boolean).join(', ');
}

export function markedBusinesses(data: DataBlock[]): MarkedBusiness[] {
  const values = data.map(({ value }) => value);
  const nodes = allNodes(values).slice(0, maxNodes);
  if (!nodes.some(isLocal)) return [];
  // Nodes with one @id are one thing, which plugins often describe in pieces.
  const byId = new Map<unknown, DataNode>();
  for (const node of nodes) {
    if (node['@id'])
      byId.set(node['@id'], Object.assign(byId.get(node['@id']) ?? Object.create(null), node));
  }
  const whole = (node: DataNode) => byId.get(node['@id']) ?? node;
  const inOwnRight = new Set(topNodes(values));

  return nodes.filter(isLocal).map((piece) => {
    const node = whole(piece);
    const [address] = listOf(node.address);
    const placed =
      !!address || ['areaServed', 'serviceArea', 'location'].some((key) => key in node);
    const lacks: MarkedBusiness['lacks'] = [];
    // A mere mention, as a review's subject or a service's provider, need not be complete.
    if (inOwnRight.has(piece) && !node.name) lacks.push('name');
    if (inOwnRight.has(piece) && !placed) lacks.push('address');
    return {
      name: textIn(node, 'name'),
      phones: listOf(node.telephone)
        .filter((phone) => typeof phone === 'string' && phone !== '')
        .map(String),
      address: addressOf(isNode(address) ? whole(address) : address),
      lacks,
    };
  });
}
