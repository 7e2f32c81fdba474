import type { DayRange } from './days';
import { deltaOf } from './delta';
import { sumRange, type MetricDays } from './metric-days';
import { metricLabels, storedMetrics, type StoredMetric } from './metrics';
import { comparisonRange, rangeEndingOn } from './periods';

const SWING_DAYS = 7;
export const DEFAULT_SWING_THRESHOLD = 30;
export const LEAST_SWING_THRESHOLD = 5;
export const GREATEST_SWING_THRESHOLD = 500;
const LEAST_PRIOR = 20;

interface Sums {
  current: number;
  prior: number;
}

export interface Swing extends Sums {
  metric: StoredMetric;
  /** The current window. */
  range: DayRange;
}

// Whole numbers on both sides, so that a change of exactly the threshold counts.
export const isSwing = ({ current, prior }: Sums, thresholdPct: number) =>
  prior >= LEAST_PRIOR && Math.abs(current - prior) * 100 >= thresholdPct * prior;

/** The change in standard deviations, were both weeks Poisson counts of one rate. */
export const surprise = ({ current, prior }: Sums) =>
  Math.abs(current - prior) / Math.sqrt(current + prior);

export const isUnusual = (sums: Sums) => surprise(sums) >= 3;

export const isRise = ({ current, prior }: Sums) => current > prior;

/** The metrics that swung between the two weeks that end on the settled day. */
export function findSwings(
  history: { days: MetricDays; settledDay: string; firstViewDay: string | null },
  thresholdPct: number,
): Swing[] {
  const range = rangeEndingOn(history.settledDay, SWING_DAYS);
  const priorRange = comparisonRange(range, 'previous');
  // Google pads the days before a profile existed, which would make its second week a surge.
  if (history.firstViewDay && history.firstViewDay > priorRange.from) return [];
  const current = sumRange(history.days, range);
  const prior = sumRange(history.days, priorRange);
  if (!current || !prior) return [];
  return storedMetrics
    .map((metric) => ({ metric, range, current: current[metric], prior: prior[metric] }))
    .filter((swing) => isSwing(swing, thresholdPct));
}

export const swingVerdict = (unusual: boolean) => (unusual ? 'Unusual' : 'Within normal variation');

export function describeSwing(swing: Swing, locationTitle: string) {
  const { metric, current, prior } = swing;
  const size = Math.abs(Number(deltaOf(current, prior)));
  const count = (value: number) => value.toLocaleString('en-US');
  return {
    title: `${metricLabels[metric]} ${isRise(swing) ? 'up' : 'down'} ${count(size)}%`,
    body: `${locationTitle}: ${count(current)} in 7 days, against ${count(prior)} the week before.`,
  };
}
