import type { Keyword, Location } from '../google/types';
import { dayNumber, random } from './random';
import type { Trade } from './trades';

const YEAR_DAYS = 365.25;
const SPELL_DAYS = 35;
const GROWTH_PIVOT = dayNumber('2027-01-01');

export interface Branch {
  seed: number;
  trade: Trade;
  /** 1 is an ordinary branch of its trade. */
  size: number;
  /** The chance of a real drop or surge in any five weeks. */
  eventfulness: number;
}

/** Now and then a branch really changes for a week or three: roadworks, a broken phone, an ad. */
function spellOn(day: number, { seed, eventfulness }: Branch) {
  const shifted = day + (seed % SPELL_DAYS);
  const dice = random(seed, 1, Math.floor(shifted / SPELL_DAYS));
  if (!dice.chance(eventfulness) || shifted % SPELL_DAYS > dice.whole(8, 20)) return {};
  const factor = dice.chance(0.75) ? dice.between(0.4, 0.6) : dice.between(1.4, 1.8);
  return { [dice.pick(['everything', 'calls', 'websiteClicks', 'directions'])]: factor };
}

export function sampleMetrics(branch: Branch): Location['metrics'] {
  const { seed, size, trade } = branch;
  const [peakMonth, height] = trade.season;
  const growth = random(seed, 2).between(-0.08, 0.3);

  return (date) => {
    const day = dayNumber(date);
    const dice = random(seed, 3, day);
    const spell = spellOn(day, branch);
    const season = 1 + height * Math.cos(2 * Math.PI * (day / YEAR_DAYS - (peakMonth - 0.5) / 12));
    // The trend levels off, so that the sample stays believable in any year.
    const trend = 1 + 3 * growth * Math.tanh((day - GROWTH_PIVOT) / (3 * YEAR_DAYS));
    const weekday = trade.week[(day + 4) % 7] ?? 1;
    const mood = dice.between(0.9, 1.1) * (spell.everything ?? 1);
    const views = trade.views * size * Math.max(trend, 0.3) * season * weekday * mood;
    const actions = (name: keyof Trade['rates']) =>
      dice.count(views * trade.rates[name] * (spell[name] ?? 1));
    return {
      searchDesktop: dice.count(views * 0.3),
      searchMobile: dice.count(views * 0.7),
      mapsDesktop: dice.count(views * trade.rates.maps * 0.15),
      mapsMobile: dice.count(views * trade.rates.maps * 0.85),
      calls: actions('calls'),
      websiteClicks: actions('websiteClicks'),
      directions: actions('directions'),
    };
  };
}

export function sampleKeywords({ seed, size, trade }: Branch, brand: string, town: string) {
  return (month: string): Keyword[] =>
    [
      ...trade.services.flatMap((service) => [
        `${service} near me`,
        service,
        `${service} ${town}`,
        `best ${service} in ${town}`,
      ]),
      brand,
    ].map((keyword, rank) => {
      const share = keyword === brand ? 0.12 : 0.22 / (rank + 1) ** 1.5;
      const usual = trade.views * 30 * size * share * random(seed, 4, rank).between(0.6, 1.4);
      const dice = random(seed, 5, rank, dayNumber(`${month}-01`));
      return { keyword: keyword.toLowerCase(), count: dice.count(usual * dice.between(0.8, 1.2)) };
    });
}
