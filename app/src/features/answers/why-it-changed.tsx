import type { Change } from '@local-seo/core/api/answers';
import { metricLabels, type Metric } from '@local-seo/core/metrics';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { formatDay, formatNumber, plural } from '../../platform/format';
import { usePeriodQuery } from '../../platform/selection';
import { Card } from '../../ui/card';
import { QueryView } from '../../ui/query-view';
import { Skeleton } from '../../ui/skeleton';
import { Divider, Grid, Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import { api } from './api';
import { SignedCount } from './signed-count';
import { useChartMarkers } from './use-chart-markers';

const LISTED_EVENTS = 6;

interface Part {
  title: string;
  detail?: string;
  change: number;
}

const fromTo = ({ previous, current }: { previous: number | null; current: number | null }) =>
  `${formatNumber(previous)} → ${formatNumber(current)}`;

const partsOf = ({ parts }: Change): Part[] =>
  parts.map(({ part, change, ...sides }) => {
    if (part === 'rate')
      return {
        title: 'From the rate per view',
        detail: `${fromTo(sides)} per 1,000 views`,
        change,
      };
    if (part === 'views') return { title: 'From views', detail: `${fromTo(sides)} views`, change };
    return { title: metricLabels[part], detail: fromTo(sides), change };
  });

const locationsOf = ({ locations, others }: Change): Part[] => [
  ...locations.map((location) => ({ ...location, detail: fromTo(location) })),
  ...(others.count > 0 ? [{ title: plural(others.count, 'other location'), ...others }] : []),
];

const PartRow = ({ title, detail, change, bold }: Part & { bold?: boolean }) => (
  <Row role="listitem" gap={12}>
    <Stack gap={0} grow>
      <Text variant="label" bold={bold} numberOfLines={2}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      )}
    </Stack>
    <SignedCount value={change} />
  </Row>
);

const Section = ({ title, children }: { title: string; children: ReactNode }) => (
  <Stack gap={8}>
    <Text variant="caption" bold tone="muted" heading={3}>
      {title}
    </Text>
    <Divider />
    <Stack gap={8} role="list" aria-label={title}>
      {children}
    </Stack>
  </Stack>
);

function Sum({ title, parts, change }: { title: string; parts: Part[]; change: number }) {
  return (
    <Section title={title}>
      {parts.map((part, index) => (
        <PartRow key={index} {...part} />
      ))}
      <PartRow bold title="Whole change" change={change} />
    </Section>
  );
}

function Explanation({ metric, explained }: { metric: Metric; explained: Change | null }) {
  const { phone } = useLayout();
  const events = useChartMarkers();
  const sums = [];
  if (explained?.parts.length) {
    const title = metric === 'views' ? 'Search or Maps' : 'Views or rate';
    sums.push({ title, parts: partsOf(explained), change: explained.change });
  }
  if (explained?.locations.length && explained.locations.length + explained.others.count > 1)
    sums.push({ title: 'Where', parts: locationsOf(explained), change: explained.change });
  const moved = sums.filter(({ parts }) => parts.some(({ change }) => change !== 0));
  if (moved.length === 0 && events.length === 0) return null;

  const earlier = events.length - LISTED_EVENTS;
  return (
    <Card
      title="Why it changed"
      subtitle={explained ? `${metricLabels[metric]}: ${fromTo(explained)}` : undefined}
    >
      <Grid columns={phone ? 1 : 2} gap={24}>
        {moved.map((sum) => (
          <Sum key={sum.title} {...sum} />
        ))}
        {events.length > 0 && (
          <Section title="Marked on the chart">
            {earlier > 0 && (
              <Text role="listitem" variant="label" tone="muted">
                {plural(earlier, 'earlier event')}
              </Text>
            )}
            {events.slice(-LISTED_EVENTS).map(({ day, label }) => (
              <Text key={day + label} role="listitem" variant="label">
                {formatDay(day, 'short')} · {label}
              </Text>
            ))}
          </Section>
        )}
      </Grid>
      <Text variant="caption" tone="muted">
        This shows where and when the numbers moved. It does not prove what moved them.
      </Text>
    </Card>
  );
}

export function WhyItChanged({ metric }: { metric: Metric }) {
  const query = useQuery(
    api.query('GET /answers/change', { query: { ...usePeriodQuery(), metric } }),
  );
  return (
    <QueryView query={query} skeleton={<Skeleton height={240} />}>
      {({ explained }) => <Explanation metric={metric} explained={explained} />}
    </QueryView>
  );
}
