import type { Performance } from '@local-seo/core/api/performance';
import { addDays, type Day } from '@local-seo/core/days';
import { metricLabels, type Metric } from '@local-seo/core/metrics';

import { useCompare } from '../../platform/selection';
import type { ChartMarker, ChartSeries } from '../../ui/chart/chart-data';
import { LineChart } from '../../ui/chart/line-chart';

interface Props {
  metric: Metric;
  performance: Performance;
  markers?: ChartMarker[];
}

const daysFrom = (from: Day, values: unknown[]) => values.map((_, index) => addDays(from, index));

export function TrendChart({ metric, performance, markers }: Props) {
  const compare = useCompare();
  const { series, comparisonSeries, settledDay } = performance;
  const lineOf = (one: Metric): ChartSeries => ({
    label: metricLabels[one],
    values: series.values[one],
    tone: one === 'mapViews' ? 'maps' : 'accent',
  });
  const earlier = comparisonSeries.values[metric];

  let lines = metric === 'views' ? [lineOf('searchViews'), lineOf('mapViews')] : [lineOf(metric)];
  if (compare) {
    const label = compare === 'year' ? 'Last year' : 'Previous period';
    lines = [
      lineOf(metric),
      { label, values: earlier, comparisonDays: daysFrom(comparisonSeries.from, earlier) },
    ];
  }
  return (
    <LineChart
      label={`${metricLabels[metric]} by day`}
      days={daysFrom(series.from, series.values[metric])}
      series={lines}
      provisionalAfter={settledDay}
      markers={markers}
    />
  );
}
