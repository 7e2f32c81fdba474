import type { ReviewSummary } from '@local-seo/core/api/reviews';
import { addDays, type DayRange } from '@local-seo/core/days';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { formatNumber, formatRange, plural } from '../../platform/format';
import { useSelection } from '../../platform/selection';
import { Card } from '../../ui/card';
import { LineChart } from '../../ui/chart/line-chart';
import { ProgressBar } from '../../ui/progress';
import { QueryView } from '../../ui/query-view';
import { Skeleton } from '../../ui/skeleton';
import { Divider, Row, Stack } from '../../ui/stack';
import { Stars } from '../../ui/stars';
import { Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import { api } from './queries';

function formatDuration(minutes: number | null) {
  if (minutes === null) return '–';
  if (minutes < 60) return `${Math.max(1, Math.round(minutes))} min`;
  return minutes < 48 * 60
    ? plural(Math.round(minutes / 60), 'hour')
    : plural(minutes / 1440, 'day');
}

const Figure = ({ label, value }: { label: string; value: string }) => (
  <Stack gap={0} style={{ flexGrow: 1 }}>
    <Text variant="caption" tone="muted">
      {label}
    </Text>
    <Text variant="section">{value}</Text>
  </Stack>
);

function Ratings({ average, count, distribution }: ReviewSummary) {
  const { fontScale } = useLayout();
  return (
    <Row wrap gap={24}>
      <Stack gap={4} align="center">
        <Text variant="score">{average?.toFixed(1) ?? '–'}</Text>
        {average !== null && <Stars rating={average} />}
        <Text variant="caption" tone="muted">
          {plural(count, 'review')}
        </Text>
      </Stack>
      <Stack gap={4} style={{ flexGrow: 1, flexBasis: 160 }}>
        {[5, 4, 3, 2, 1].map((stars) => (
          <Row key={stars}>
            <Text variant="caption" tone="muted">
              {stars}★
            </Text>
            <View style={{ flex: 1 }}>
              <ProgressBar
                label={plural(stars, 'star')}
                tone="warning"
                value={distribution[stars - 1] ?? 0}
                max={count}
              />
            </View>
            <Text variant="caption" tone="muted" align="right" style={{ minWidth: 36 * fontScale }}>
              {formatNumber(distribution[stars - 1] ?? 0)}
            </Text>
          </Row>
        ))}
      </Stack>
    </Row>
  );
}

/** For the chosen dates or, without any, the last 90 days. */
const useSummary = (range?: DayRange) =>
  useQuery({
    ...api.query('GET /reviews/summary', { query: { ...useSelection(), ...range } }),
    placeholderData: keepPreviousData,
  });

export function SummaryCard({ range, withChart }: { range?: DayRange; withChart?: boolean }) {
  const query = useSummary(range);
  return (
    <QueryView query={query} skeleton={<Skeleton height={230} />}>
      {(summary) => (
        <Card title={range ? formatRange(summary.range) : 'Last 90 days'}>
          <Ratings {...summary} />
          <Divider />
          <Row wrap gap={12}>
            <Figure label="Reviews a week" value={formatNumber(summary.perWeek)} />
            <Figure
              label="Reply rate"
              value={summary.replyRate === null ? '–' : `${Math.floor(summary.replyRate)}%`}
            />
            <Figure
              label="Median time to reply"
              value={formatDuration(summary.medianReplyMinutes)}
            />
          </Row>
          {withChart && <WeeksChart {...summary} />}
        </Card>
      )}
    </QueryView>
  );
}

/** Whole weeks only: a part of one would look like a fall. */
function WeeksChart({ weeks, range }: ReviewSummary) {
  const whole = weeks.filter(({ week }) => week >= range.from && addDays(week, 6) <= range.to);
  if (whole.length < 2) return null;
  return (
    <LineChart
      label="Reviews by week"
      dayTitle="Week of"
      height={160}
      days={whole.map(({ week }) => week)}
      series={[{ label: 'Reviews by week', values: whole.map(({ count }) => count) }]}
    />
  );
}

/** One line on all reviews ever, to stand under the screen's title. */
export function useStanding(range?: DayRange) {
  const allTime = useSummary(range).data?.allTime;
  if (!allTime?.count) return undefined;
  const rating = allTime.average === null ? '' : `${allTime.average.toFixed(1)}★ from `;
  return `${rating}${plural(allTime.count, 'review')} · ${formatNumber(allTime.unanswered)} unreplied`;
}
