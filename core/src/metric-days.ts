import { daysBetween, lengthOf, type Day, type DayRange } from './days';
import { byMetric, storedMetrics, type Metric } from './metrics';

/** A location's fetched days, without gaps: the counts of `storedMetrics`, day after day. */
export interface MetricDays {
  from: Day;
  counts: Uint16Array | Uint32Array;
}

export type Totals = Record<Metric, number>;

const WIDTH = storedMetrics.length;

const dayCount = (days: MetricDays) => days.counts.length / WIDTH;

function totalsAt(counts: ArrayLike<number>, row: number): Totals {
  const cell = row * WIDTH;
  return {
    views: counts[cell]! + counts[cell + 1]!,
    searchViews: counts[cell]!,
    mapViews: counts[cell + 1]!,
    calls: counts[cell + 2]!,
    websiteClicks: counts[cell + 3]!,
    directions: counts[cell + 4]!,
  };
}

/** The rows of `days` that lie in the range, as [start, end), and the row that the range starts at. */
function overlap(days: MetricDays, range: DayRange) {
  const offset = daysBetween(days.from, range.from);
  const start = Math.max(offset, 0);
  return {
    offset,
    start,
    end: Math.max(start, Math.min(offset + lengthOf(range), dayCount(days))),
  };
}

export function coversRange(days: MetricDays, range: DayRange) {
  const { start, end } = overlap(days, range);
  return end - start === lengthOf(range);
}

/** The sums over the range's fetched days; null when it has none. */
export function sumRange(days: MetricDays, range: DayRange): Totals | null {
  const { start, end } = overlap(days, range);
  if (start === end) return null;
  const { counts } = days;
  const sums: number[] = [];
  for (let column = 0; column < WIDTH; column++) {
    let sum = 0;
    for (let cell = start * WIDTH + column; cell < end * WIDTH; cell += WIDTH) sum += counts[cell]!;
    sums.push(sum);
  }
  return totalsAt(sums, 0);
}

/** Daily sums over several locations. A day that none of them has fetched is null. */
export function dailySums(locations: readonly MetricDays[], range: DayRange) {
  const length = lengthOf(range);
  const sums = new Float64Array(length * WIDTH);
  const fetched = new Uint8Array(length);
  for (const days of locations) {
    const { offset, start, end } = overlap(days, range);
    if (start === end) continue;
    fetched.fill(1, start - offset, end - offset);
    const shift = offset * WIDTH;
    for (let cell = start * WIDTH; cell < end * WIDTH; cell++)
      sums[cell - shift]! += days.counts[cell]!;
  }
  const rows = Array.from(fetched, (isFetched, row) => (isFetched ? totalsAt(sums, row) : null));
  return byMetric((metric) => rows.map((totals) => totals && totals[metric]));
}

/** Google pads the days before a profile existed with zeros, so history starts at the first view. */
export function firstRowWithViews(days: MetricDays): number | null {
  for (let row = 0; row < dayCount(days); row++)
    if (totalsAt(days.counts, row).views > 0) return row;
  return null;
}
