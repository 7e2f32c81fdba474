export const profileStatuses = [
  'open',
  'unverified',
  'suspended',
  'closedTemporarily',
  'closedPermanently',
] as const;
export type ProfileStatus = (typeof profileStatuses)[number];

export interface PostalAddress {
  lines: string[];
  town: string | null;
  region: string | null;
  postalCode: string | null;
}

export interface OpeningPeriod {
  /** `MONDAY` to `SUNDAY`. */
  day: string;
  /** `HH:MM`. A period that closes at or before its opening time ends on the next day. */
  opens: string;
  closes: string;
}

export interface Category {
  /** Google's id without its prefixes, such as `dentist`. */
  id: string;
  name: string;
}

/** A Google Business Profile, as far as the product reads it. */
export interface Profile {
  title: string;
  storeCode: string | null;
  address: PostalAddress | null;
  /** ISO 3166 code, known for service-area businesses too. */
  country: string | null;
  /** The business goes to its customers, and its address must stay hidden. */
  serviceAreaOnly: boolean;
  phone: string | null;
  website: string | null;
  /** The primary category comes first. */
  categories: Category[];
  hours: OpeningPeriod[];
  description: string | null;
  status: ProfileStatus;
  mapsUrl: string | null;
  reviewUrl: string | null;
}

export function formatAddress({ lines, town, region, postalCode }: PostalAddress): string {
  const area = [region, postalCode].filter(Boolean).join(' ');
  return [...lines, town, area].filter(Boolean).join(', ');
}
