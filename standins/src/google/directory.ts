import { createHash } from 'node:crypto';
import type { GoogleAccount, GoogleLocation, GoogleUser, Location } from './types';

interface Account {
  id: string;
  name: string;
  type: 'PERSONAL' | 'LOCATION_GROUP';
  locationIds: string[];
}

export interface User {
  sub: string;
  email: string;
  name: string;
  emailVerified: boolean;
  accounts: [personal: Account, ...groups: Account[]];
}

/** Google's ids exceed 2^53, so code that treats one as a number fails here too. */
export const idFrom = (text: string) =>
  String(10n ** 19n + (createHash('sha256').update(text).digest().readBigUInt64BE() >> 1n));

/** What a location reports each day unless it is given `metrics`. */
const steadyMetrics = {
  searchDesktop: 10,
  searchMobile: 30,
  mapsDesktop: 5,
  mapsMobile: 15,
  calls: 4,
  websiteClicks: 6,
  directions: 5,
};

const plainLocation = (number: number): Omit<Location, 'id'> => ({
  title: `Sample Shop ${number}`,
  storeCode: null,
  address: {
    lines: [`${number} Sample Street`],
    town: 'Alder Falls',
    region: 'OR',
    postalCode: '97001',
  },
  country: 'US',
  phone: '(503) 555-0100',
  website: null,
  categories: [{ id: 'dentist', name: 'Dentist' }],
  hours: [{ day: 'MONDAY', opens: '09:00', closes: '17:00' }],
  description: null,
  status: 'open',
  resource: {},
  metrics: () => steadyMetrics,
  historyStart: null,
  lagDays: 3,
  reviews: [],
  keywords: [],
});

export const isVerified = ({ status }: Location) =>
  status !== 'unverified' && status !== 'suspended';

export const locationIdsOf = (user: User) => [
  ...new Set(user.accounts.flatMap((account) => account.locationIds)),
];

/** Who exists, and which locations they manage. */
export function createDirectory(onNewLocation: (location: Location) => void) {
  const users = new Map<string, User>();
  const locations = new Map<string, Location>();
  const described = new WeakMap<GoogleLocation, string>();
  let created = 0;

  function register(description: GoogleLocation, number: number) {
    const id = description.id ?? described.get(description) ?? idFrom(`location ${++created}`);
    described.set(description, id);
    if (!locations.has(id)) {
      const location = { ...plainLocation(number), ...description, id };
      locations.set(id, location);
      onNewLocation(location);
    }
    return id;
  }

  function user(email: string) {
    const found = users.get(email);
    if (!found) throw new Error(`The stand-in has no user ${email}`);
    return found;
  }

  function location(id: string) {
    const found = locations.get(id);
    if (!found) throw new Error(`The stand-in has no location ${id}`);
    return found;
  }

  function addUser({ email, name = email, emailVerified = true, ...description }: GoogleUser) {
    const sub = description.sub ?? idFrom(email);
    let count = 0;
    const account = (type: Account['type'], group: GoogleAccount, index: number): Account => ({
      id: idFrom(`account ${index} of ${sub}`),
      name: group.name ?? `Group ${index}`,
      type,
      locationIds: group.locations.map((one) => register(one, ++count)),
    });
    const accounts: User['accounts'] = [
      account('PERSONAL', { name, locations: description.locations ?? [] }, 0),
      ...(description.accounts ?? []).map((group, i) => account('LOCATION_GROUP', group, i + 1)),
    ];
    const added = { sub, email, name, emailVerified, accounts };
    users.set(email, added);
    return { ...added, locationIds: locationIdsOf(added) };
  }

  const controls = {
    /** Returns the user's `sub`, `accounts` and `locationIds`, in the order described. */
    addUser,
    /** Gives the user's personal account one more location, and returns its id. */
    addLocation(email: string, description: GoogleLocation = {}) {
      const id = register(description, locationIdsOf(user(email)).length + 1);
      user(email).accounts[0].locationIds.push(id);
      return id;
    },
    changeLocation(id: string, changes: Omit<GoogleLocation, 'id' | 'reviews'>) {
      Object.assign(location(id), changes);
    },
    /** The location stays, but this user no longer manages it. */
    removeAccess(email: string, id: string) {
      for (const account of user(email).accounts) {
        account.locationIds = account.locationIds.filter((other) => other !== id);
      }
    },
  };

  return { users, locations, user, location, controls };
}

export type Directory = ReturnType<typeof createDirectory>;
