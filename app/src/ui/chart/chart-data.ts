import type { Day } from '@local-seo/core/days';

import type { Tone } from '../tokens';

export interface ChartSeries {
  label: string;
  /** One for each day. Null is a gap. */
  values: readonly (number | null)[];
  tone?: Tone;
  /** Drawn thinner and muted. Holds the days that its values really belong to. */
  comparisonDays?: readonly Day[];
}

export interface ChartMarker {
  day: Day;
  label: string;
}

export interface ChartData {
  /** Evenly spaced along the axis: days, weeks or audits. */
  days: readonly Day[];
  series: readonly ChartSeries[];
  /** Later days are dashed. */
  provisionalAfter?: Day;
  markers?: readonly ChartMarker[];
  /** A fixed top, such as 100 for a score. */
  max?: number;
}

export const toneOf = (series: ChartSeries): Tone =>
  series.tone ?? (series.comparisonDays ? 'muted' : 'accent');

export const settledCount = (days: readonly Day[], provisionalAfter?: Day) =>
  days.filter((day) => !provisionalAfter || day <= provisionalAfter).length;

/** The least top at or above `highest` that four gridlines divide into round, whole steps. */
export function axisTop(highest: number) {
  const rough = Math.max(highest, 4) / 4;
  const unit = 10 ** Math.floor(Math.log10(rough));
  const steps = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8].map((factor) => factor * unit);
  return 4 * (steps.find((step) => step >= rough && Number.isInteger(step)) ?? 10 * unit);
}
