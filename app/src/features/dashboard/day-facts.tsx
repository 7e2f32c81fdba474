import type { Performance } from '@local-seo/core/api/performance';
import { addDays } from '@local-seo/core/days';
import type { Metric } from '@local-seo/core/metrics';

import { formatDay, formatNumber, plural } from '../../platform/format';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

const FactCard = ({ label, value, note }: { label: string; value: number; note: string }) => (
  <Card style={{ flexGrow: 1, gap: 4 }}>
    <Text variant="label" tone="muted">
      {label}
    </Text>
    <Text variant="metric">{formatNumber(value)}</Text>
    <Text variant="label" tone="muted">
      {note}
    </Text>
  </Card>
);

/** Cards for the average and the best of the period's settled days, if it has any. */
export function dayFacts(metric: Metric, { series, settledDay }: Performance) {
  const days = series.values[metric].flatMap((value, index) => {
    const day = addDays(series.from, index);
    return value !== null && day <= settledDay ? { day, value } : [];
  });
  if (days.length === 0) return [];
  const best = days.reduce((top, one) => (one.value >= top.value ? one : top));
  const average = days.reduce((sum, { value }) => sum + value, 0) / days.length;
  return [
    <FactCard
      key="average"
      label="Daily average"
      value={average < 100 ? average : Math.round(average)}
      note={`Over ${plural(days.length, 'day')}`}
    />,
    <FactCard
      key="best"
      label="Best day"
      value={best.value}
      note={best.value > 0 ? formatDay(best.day, 'long') : 'None yet'}
    />,
  ];
}
