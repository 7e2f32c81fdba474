import { addDays, lengthOf, type Day, type DayRange } from './days';

export const presetDays = [7, 28, 90] as const;
export const comparisons = ['previous', 'year'] as const;
export type Comparison = (typeof comparisons)[number];

/** Google keeps about 18 months. */
export const HISTORY_DAYS = 540;
export const MAX_RANGE_DAYS = 731;

const SETTLES_AFTER_DAYS = 3;
const LONGEST_LAG_DAYS = 10;

/** The settled day of a location whose recent zeros are real, and of an empty selection. */
const usualSettledDay = (today: Day) => addDays(today, -SETTLES_AFTER_DAYS);

/** Google reports unfinished days as zeros, so only a day with views proves itself finished. */
export function settledDay(today: Day, viewsOn: (day: Day) => number): Day {
  for (let age = SETTLES_AFTER_DAYS; age <= LONGEST_LAG_DAYS; age++) {
    const day = addDays(today, -age);
    if (viewsOn(day) > 0) return day;
  }
  return usualSettledDay(today);
}

/** The lower median, so that a few lagging locations do not hold back the rest. */
export const selectionSettledDay = (today: Day, settledDays: readonly Day[]): Day =>
  [...settledDays].sort()[(settledDays.length - 1) >> 1] ?? usualSettledDay(today);

export const rangeEndingOn = (to: Day, days: number): DayRange => ({
  from: addDays(to, 1 - days),
  to,
});

/** A year is 364 days here, so that weekdays align. */
export function comparisonRange(range: DayRange, comparison: Comparison): DayRange {
  const shift = comparison === 'year' ? 364 : lengthOf(range);
  return { from: addDays(range.from, -shift), to: addDays(range.to, -shift) };
}
