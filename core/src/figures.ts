import type { Figure, Period, PeriodQuery } from './api/performance';
import { addDays, daysBetween, lengthOf, type Day, type DayRange } from './days';
import { deltaOf } from './delta';
import { AppError } from './errors';
import { coversRange, sumRange, type MetricDays, type Totals } from './metric-days';
import { byMetric, type Metric } from './metrics';
import { comparisonRange, MAX_RANGE_DAYS, rangeEndingOn } from './periods';

const DEFAULT_DAYS = 28;

function rangeOf({ from, to, days }: PeriodQuery, settledDay: Day): DayRange {
  if (!from && !to) return rangeEndingOn(settledDay, days ?? DEFAULT_DAYS);
  if (!from || !to) throw new AppError('invalid_input', 'Give both from and to, or neither.');
  if (from > to) throw new AppError('invalid_input', 'The period must not end before it starts.');
  if (lengthOf({ from, to }) > MAX_RANGE_DAYS) {
    throw new AppError('invalid_input', `A period can be at most ${MAX_RANGE_DAYS} days long.`);
  }
  return { from, to };
}

export function resolvePeriod(query: PeriodQuery, settledDay: Day): Period {
  const range = rangeOf(query, settledDay);
  const earlier = comparisonRange(range, query.compare);
  // Both sides lose the same days, or Google's lag would look like decline.
  const unsettled = Math.max(0, daysBetween(settledDay, range.to));
  const trim = ({ from, to }: DayRange) => ({ from, to: addDays(to, -unsettled) });
  const compared =
    range.from > settledDay ? null : { current: trim(range), previous: trim(earlier) };
  return { range, comparisonRange: earlier, settledDay, compared };
}

/** What one location has of a period and of its comparison. */
export interface PeriodDays {
  settledDay: Day;
  current: MetricDays;
  previous: MetricDays;
}

export interface LocationSums {
  total: Totals | null;
  /** Null unless every compared day is fetched and settled. */
  current: Totals | null;
  previous: Totals | null;
}

export function sumLocation(days: PeriodDays | null, { range, compared }: Period): LocationSums {
  const total = days && sumRange(days.current, range);
  const isComparable =
    days &&
    compared &&
    compared.current.to <= days.settledDay &&
    coversRange(days.current, compared.current) &&
    coversRange(days.previous, compared.previous);
  if (!isComparable) return { total, current: null, previous: null };
  return {
    total,
    current: compared.current.to === range.to ? total : sumRange(days.current, compared.current),
    previous: sumRange(days.previous, compared.previous),
  };
}

function addUp(locations: readonly LocationSums[], side: keyof LocationSums): Totals | null {
  let sum: Totals | null = null;
  for (const { [side]: totals } of locations) {
    const soFar: Totals | null = sum;
    if (totals) sum = soFar ? byMetric((metric) => soFar[metric] + totals[metric]) : totals;
  }
  return sum;
}

/** The figures of one location, or of several combined. */
export function figuresOf(locations: readonly LocationSums[]): Record<Metric, Figure> {
  const totals = addUp(locations, 'total');
  const later = addUp(locations, 'current');
  const earlier = addUp(locations, 'previous');
  return byMetric((metric) => {
    const current = later && later[metric];
    const previous = earlier && earlier[metric];
    return {
      total: totals && totals[metric],
      current,
      previous,
      delta: deltaOf(current, previous),
    };
  });
}
