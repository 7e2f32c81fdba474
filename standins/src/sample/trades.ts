import type { Category, OpeningHours } from '../google/types';
import { hoursOn, WEEKDAYS } from './owner-business';

export interface Trade {
  category: Category;
  hours: OpeningHours[];
  /** Search views on an ordinary day, at an ordinary branch. */
  views: number;
  /** Each as a share of search views. */
  rates: { maps: number; calls: number; websiteClicks: number; directions: number };
  /** Demand from Sunday to Saturday. */
  week: number[];
  /** The busiest month, 1 to 12, and how far above the average it lies. */
  season: [month: number, height: number];
  services: string[];
  praise: string[];
  complaints: string[];
}

const SIX_DAYS = [...WEEKDAYS, 'SATURDAY'];
const EVERY_DAY = [...SIX_DAYS, 'SUNDAY'];
const OFFICE_WEEK = [0.45, 1.3, 1.25, 1.2, 1.15, 1.05, 0.6];
const LEISURE_WEEK = [1.1, 0.75, 0.8, 0.85, 0.95, 1.2, 1.35];

export const trades = {
  dentist: {
    category: { id: 'dentist', name: 'Dentist' },
    hours: hoursOn(WEEKDAYS, '08:00', '17:00'),
    views: 70,
    rates: { maps: 0.55, calls: 0.07, websiteClicks: 0.09, directions: 0.06 },
    week: OFFICE_WEEK,
    season: [9, 0.07],
    services: ['dentist', 'teeth whitening', 'emergency dentist', 'kids dentist', 'dental crowns'],
    praise: [
      'The hygienist was so gentle that I forgot to be nervous.',
      'They fitted me in the same day for a cracked tooth.',
      'My kids actually look forward to their check-ups here.',
      'The dentist explained every option before starting, with no pressure.',
    ],
    complaints: [
      'My filling came loose within two weeks.',
      'They told me insurance would cover it, then sent a bill for the full amount.',
      'The cleaning was rushed and left my gums sore for days.',
    ],
  },
  cafe: {
    category: { id: 'coffee_shop', name: 'Coffee shop' },
    hours: hoursOn(EVERY_DAY, '06:30', '18:00'),
    views: 120,
    rates: { maps: 1.7, calls: 0.015, websiteClicks: 0.04, directions: 0.16 },
    week: LEISURE_WEEK,
    season: [11, 0.1],
    services: ['coffee', 'cafe', 'breakfast', 'cold brew', 'pastries'],
    praise: [
      'Best flat white in town, and the pastries are always fresh.',
      'A quiet place to work, with fast wifi and plenty of outlets.',
      'They remember my order every morning.',
    ],
    complaints: ['My latte was cold and tasted burnt.', 'They got our order wrong twice.'],
  },
  pizza: {
    category: { id: 'pizza_restaurant', name: 'Pizza restaurant' },
    hours: hoursOn(EVERY_DAY, '11:00', '23:00'),
    views: 170,
    rates: { maps: 1.3, calls: 0.06, websiteClicks: 0.1, directions: 0.09 },
    week: LEISURE_WEEK,
    season: [7, 0.1],
    services: ['pizza', 'pizza delivery', 'italian restaurant', 'gluten free pizza', 'takeout'],
    praise: [
      'The crust is perfect and the toppings are generous.',
      'Delivery came early and the food was still hot.',
      'They handled our party of twelve without a hitch.',
    ],
    complaints: [
      'Delivery took 90 minutes and the food arrived cold.',
      'The pizza was soggy and half the toppings were missing.',
    ],
  },
  garage: {
    category: { id: 'car_repair', name: 'Auto repair shop' },
    hours: hoursOn(SIX_DAYS, '07:30', '18:00'),
    views: 60,
    rates: { maps: 0.8, calls: 0.12, websiteClicks: 0.06, directions: 0.09 },
    week: OFFICE_WEEK,
    season: [6, 0.12],
    services: ['auto repair', 'oil change', 'brake repair', 'tire shop', 'mechanic'],
    praise: [
      'Honest mechanics who told me what could wait.',
      'The brakes were done by lunchtime, for exactly the quote.',
      'They found a fault that two other shops had missed.',
    ],
    complaints: [
      'The warning light came back on the drive home.',
      'The final bill was double the estimate.',
    ],
  },
  plumber: {
    category: { id: 'plumber', name: 'Plumber' },
    hours: hoursOn(SIX_DAYS, '07:00', '19:00'),
    views: 35,
    rates: { maps: 0.25, calls: 0.16, websiteClicks: 0.1, directions: 0.01 },
    week: OFFICE_WEEK,
    season: [1, 0.2],
    services: ['plumber', 'emergency plumber', 'water heater repair', 'drain cleaning'],
    praise: [
      'They came within the hour and stopped the leak.',
      'Our new water heater was installed neatly, and they cleaned up afterwards.',
    ],
    complaints: [
      'Nobody showed up for the appointment, and nobody called.',
      'The drain was blocked again three days later.',
    ],
  },
  gym: {
    category: { id: 'gym', name: 'Gym' },
    hours: hoursOn(EVERY_DAY, '05:00', '22:00'),
    views: 90,
    rates: { maps: 1, calls: 0.03, websiteClicks: 0.12, directions: 0.1 },
    week: [0.9, 1.25, 1.15, 1.05, 0.95, 0.8, 0.9],
    season: [2, 0.22],
    services: ['gym', 'personal trainer', 'yoga classes', 'fitness center'],
    praise: [
      'The trainers really care about your form.',
      'Plenty of equipment, and the classes are great for beginners.',
    ],
    complaints: [
      'They kept charging me after I cancelled my membership.',
      'Half the machines have been out of order for weeks.',
    ],
  },
  salon: {
    category: { id: 'hair_salon', name: 'Hair salon' },
    hours: hoursOn(SIX_DAYS.slice(1), '09:00', '19:00'),
    views: 50,
    rates: { maps: 0.7, calls: 0.09, websiteClicks: 0.13, directions: 0.06 },
    week: [0.6, 0.8, 1, 1.05, 1.15, 1.25, 1.15],
    season: [5, 0.1],
    services: ['hair salon', 'haircut', 'balayage', 'hair color'],
    praise: [
      'My stylist listened, and the color is exactly what I wanted.',
      'Best haircut I have had in years.',
    ],
    complaints: [
      'I asked for a trim and lost four inches.',
      'The color was patchy and had to be redone elsewhere.',
    ],
  },
  vet: {
    category: { id: 'veterinarian', name: 'Veterinarian' },
    hours: hoursOn(SIX_DAYS, '08:00', '18:00'),
    views: 55,
    rates: { maps: 0.6, calls: 0.14, websiteClicks: 0.08, directions: 0.07 },
    week: OFFICE_WEEK,
    season: [6, 0.1],
    services: ['vet', 'animal hospital', 'emergency vet', 'pet vaccinations'],
    praise: [
      'They were so patient with our anxious dog.',
      'The vet called the next day to ask how our cat was doing.',
    ],
    complaints: [
      'We were pushed into tests that our dog did not need.',
      'It took a week and three calls to get the results.',
    ],
  },
} satisfies Record<string, Trade>;
