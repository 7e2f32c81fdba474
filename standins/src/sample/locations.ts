import { idFrom } from '../google/directory';
import type { GoogleLocation } from '../google/types';
import { sampleKeywords, sampleMetrics } from './metrics';
import { DAY_MS, random } from './random';
import { sampleReviews } from './reviews';
import { trades } from './trades';
import type { Trade } from './trades';

export interface Brand {
  name: string;
  trade: Trade;
}

const REVIEW_DAYS = 560;
const REVIEWS_EACH = 25;

const townStarts =
  'Alder Birch Cedar Copper Elk Fern Granite Heron Juniper Maple Otter Quail Willow'.split(' ');
const townEnds = 'Falls Bay Ridge Crossing Springs Hollow Point Valley Harbor Mills'.split(' ');
const streets =
  'Millrace Orchard Foundry Lantern Meadowlark Station Tannery Harvest Beacon Quarry'.split(' ');
const regions = [
  { region: 'OR', zip: 97_000, areaCode: 503 },
  { region: 'WA', zip: 98_100, areaCode: 360 },
  { region: 'CO', zip: 80_400, areaCode: 720 },
  { region: 'OH', zip: 43_100, areaCode: 614 },
  { region: 'NC', zip: 27_500, areaCode: 919 },
  { region: 'TX', zip: 78_600, areaCode: 512 },
];
const towns = townEnds.flatMap((end) => townStarts.map((start) => `${start} ${end}`));

export const dayNumberOf = (now: Date) => Math.floor(now.getTime() / DAY_MS);

/** Reviews start on a day that moves only four times a year, so that a restart deletes none. */
export const firstReviewDay = (now: Date) => Math.round((dayNumberOf(now) - REVIEW_DAYS) / 91) * 91;

/** A brand's branch number `index`. Its seed settles everything else about it. */
export function sampleLocation(
  { name, trade }: Brand,
  index: number,
  seed: number,
  since: number,
): GoogleLocation {
  const dice = random(seed, 0);
  // 37 shares no factor with the number of towns, so a brand's first 130 branches all differ.
  const townIndex = (index * 37 + name.length * 11) % towns.length;
  const town = towns[townIndex] as string;
  const { region, zip, areaCode } = random(townIndex).pick(regions);
  const size = Math.exp(dice.between(-0.7, 0.9));
  const branch = { seed, trade, size, eventfulness: 0.1 };
  const slug = (text: string) => text.toLowerCase().replace(/[^a-z]+/g, '-');
  return {
    id: idFrom(`sample ${seed}`),
    title: `${name} ${town}`,
    storeCode: `${name.replace(/[^A-Z]/g, '')}-${String(index + 1).padStart(3, '0')}`,
    address: {
      lines: [`${dice.whole(2, 1900)} ${dice.pick(streets)} ${dice.pick(['Street', 'Avenue'])}`],
      town,
      region,
      postalCode: String(zip + townIndex),
    },
    phone: dice.chance(0.98) ? `(${areaCode}) 555-0${dice.whole(100, 199)}` : null,
    website: dice.chance(0.94) ? `https://${slug(name)}.example/${slug(town)}` : null,
    categories: [trade.category],
    hours: dice.chance(0.96) ? trade.hours : [],
    description: dice.chance(0.8)
      ? `${name} serves ${town} and the towns around it. Ask us about ${trade.services.slice(-2).join(' and ')}.`
      : null,
    metrics: sampleMetrics(branch),
    reviews: sampleReviews(branch, { since, perDay: (REVIEWS_EACH / REVIEW_DAYS) * size * 0.82 }),
    keywords: sampleKeywords(branch, name, town),
  };
}

export const brands: Brand[] = [
  { name: 'Tin Kettle Coffee', trade: trades.cafe },
  { name: 'Brightwater Dental', trade: trades.dentist },
  { name: 'Ember & Stone Pizza', trade: trades.pizza },
  { name: 'Truegear Auto Care', trade: trades.garage },
  { name: 'Blue Wrench Plumbing', trade: trades.plumber },
  { name: 'Northpeak Fitness', trade: trades.gym },
  { name: 'Juniper Lane Salon', trade: trades.salon },
  { name: 'Kindpaw Animal Clinic', trade: trades.vet },
  { name: 'Morning Finch Café', trade: trades.cafe },
  { name: 'Pearlgate Smiles', trade: trades.dentist },
  { name: 'Nonna Vera’s Pizzeria', trade: trades.pizza },
  { name: 'Milepost Tire & Brake', trade: trades.garage },
  { name: 'Clearrun Drain Service', trade: trades.plumber },
  { name: 'Ironleaf Gym', trade: trades.gym },
  { name: 'Comb & Copper', trade: trades.salon },
  { name: 'Fourfoot Veterinary', trade: trades.vet },
  { name: 'Slow Heron Roasters', trade: trades.cafe },
  { name: 'Little Molar Kids Dentistry', trade: trades.dentist },
  { name: 'Halfmoon Slice House', trade: trades.pizza },
  { name: 'Oakaxle Motors', trade: trades.garage },
  { name: 'Steadyflow Heating & Plumbing', trade: trades.plumber },
  { name: 'Daybreak Strength Studio', trade: trades.gym },
  { name: 'Velvet Fringe Hair', trade: trades.salon },
  { name: 'Whisker Hill Pet Hospital', trade: trades.vet },
];

/** Open, verified locations with full histories, for benchmarks. Another `seed` gives others. */
export const seededLocations = (count: number, { seed = 1, now = new Date() } = {}) =>
  Array.from({ length: count }, (_, index) =>
    sampleLocation(
      brands[index % brands.length] as Brand,
      Math.floor(index / brands.length),
      seed * 100_000 + index,
      firstReviewDay(now),
    ),
  );
