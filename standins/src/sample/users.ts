import { idFrom } from '../google/directory';
import type { GoogleLocation, GoogleUser } from '../google/types';
import { brands, dayNumberOf, firstReviewDay, sampleLocation } from './locations';
import type { Brand } from './locations';
import { sampleKeywords, sampleMetrics } from './metrics';
import { ownerBusiness } from './owner-business';
import { dayAt } from './random';
import { sampleReviews } from './reviews';
import { trades } from './trades';

/** 500 in all. The first brand needs two pages of locations, and the 25 accounts two of accounts. */
const BRANCHES = [
  112, 48, 42, 36, 30, 26, 24, 22, 20, 18, 16, 15, 14, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2,
];

function ownerLocations(website: string | null, now: Date): GoogleLocation[] {
  return ownerBusiness.branches.map((facts, index) => {
    // Seeds 17 apart put the two branches' spells and poor reviews on different weeks.
    const seed = 9000 + index * 17;
    const branch = { seed, trade: trades.dentist, size: index ? 1.3 : 2.2, eventfulness: 0.5 };
    return {
      ...facts,
      id: idFrom(`sample ${seed}`),
      website,
      categories: [trades.dentist.category, { id: 'cosmetic_dentist', name: 'Cosmetic dentist' }],
      // The second profile is unfinished, so that the product has something to point out.
      description: index ? null : ownerBusiness.description,
      metrics: sampleMetrics(branch),
      reviews: sampleReviews(branch, {
        since: firstReviewDay(now),
        perDay: index ? 0.25 : 0.45,
        poorEvery: index ? 37 : 20,
      }),
      keywords: sampleKeywords(branch, ownerBusiness.name, facts.address.town),
    };
  });
}

/** Among the ordinary branches, some are new, unverified, closed or without an address. */
function agencyLocation(brand: Brand, index: number, seed: number, now: Date): GoogleLocation {
  const isNew = seed % 41 === 7;
  const since = isNew ? dayNumberOf(now) - 10 - (seed % 70) : firstReviewDay(now);
  const location = sampleLocation(brand, index, seed, since);
  if (isNew) return { ...location, historyStart: dayAt(since) };
  if (seed % 83 === 20) return { ...location, status: 'unverified' };
  if (seed % 251 === 130) return { ...location, status: 'suspended' };
  if (seed % 127 === 60) return { ...location, status: 'closedTemporarily' };
  if (seed % 167 === 90) return { ...location, status: 'closedPermanently', metrics: () => ({}) };
  if (seed % 29 === 3) return { ...location, lagDays: 5 };
  return brand.trade === trades.plumber && index % 2 ? { ...location, address: null } : location;
}

function agency(now: Date): GoogleUser {
  let seed = 0;
  const accounts = brands.map((brand, number) => ({
    name: brand.name,
    locations: Array.from({ length: BRANCHES[number] ?? 0 }, (_, index) =>
      agencyLocation(brand, index, ++seed, now),
    ),
  }));
  // Listings overlap at Google: the personal account also owns the smallest brand's branches.
  const locations = accounts.at(-1)?.locations;
  return { email: 'agency@demo.example', name: 'Sample Agency', locations, accounts };
}

/** The demo's four Google accounts. Every name, address and number in them is invented. */
export const sampleUsers = ({
  websiteUrl,
  now = new Date(),
}: { websiteUrl?: string; now?: Date } = {}): GoogleUser[] => [
  {
    email: 'owner@demo.example',
    name: 'Sample Owner',
    locations: ownerLocations(websiteUrl ?? null, now),
  },
  agency(now),
  { email: 'empty@demo.example', name: 'Sample Newcomer' },
  { email: 'staff@demo.example', name: 'Sample Staff' },
];
