import type { Breakdown } from '@local-seo/core/api/performance';
import { metricLabels, type Metric } from '@local-seo/core/metrics';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { formatNumber, plural } from '../../platform/format';
import { searchItems } from '../../platform/search';
import { select } from '../../platform/selection';
import { Card } from '../../ui/card';
import { Delta, deltaRank } from '../../ui/delta';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/field';
import { QueryView } from '../../ui/query-view';
import { Skeleton } from '../../ui/skeleton';
import { Table, type Column } from '../../ui/table';
import { Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import { describeLocation } from '../locations/location-wording';
import { useLocations } from '../locations/queries';
import { useBreakdown } from './queries';

type Row = Breakdown['locations'][number] & { detail: string };

const SEARCH_FROM = 13;

const nameColumn = (withDetail: boolean): Column<Row> => ({
  key: 'title',
  title: 'Location',
  sortBy: (row) => row.title,
  cell: (row) => (
    <>
      <Text variant="label" numberOfLines={withDetail ? 1 : 3}>
        {row.title}
      </Text>
      {withDetail && (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {row.detail}
        </Text>
      )}
    </>
  ),
});

function metricColumns(metric: Metric, phone: boolean): Column<Row>[] {
  const count = (key: string, title: string, side: 'total' | 'previous'): Column<Row> => ({
    key,
    title,
    numeric: true,
    width: phone ? 84 : 132,
    sortBy: ({ figures }) => figures[metric][side],
    cell: ({ figures }) => formatNumber(figures[metric][side]),
  });
  return [
    count(metric, metricLabels[metric], 'total'),
    { ...count('previous', 'Before', 'previous'), hideOnPhone: true },
    {
      key: 'delta',
      title: 'Change',
      numeric: true,
      width: phone ? 100 : 132,
      sortBy: ({ figures }) => deltaRank(figures[metric].delta),
      cell: ({ figures }) => <Delta delta={figures[metric].delta} />,
    },
  ];
}

/** Every selected location's figures for one metric. */
export function LocationBreakdown({ metric }: { metric: Metric }) {
  const query = useBreakdown();
  return (
    <QueryView query={query} skeleton={<Skeleton height={240} />}>
      {(breakdown) => <BreakdownCard breakdown={breakdown} metric={metric} />}
    </QueryView>
  );
}

function BreakdownCard({ breakdown, metric }: { breakdown: Breakdown; metric: Metric }) {
  const { phone } = useLayout();
  const [search, setSearch] = useState('');
  const known = useLocations().data;
  // The cards and chart paint first.
  const locations = useDeferredValue<Breakdown['locations'] | null>(breakdown.locations, null);
  const table = useMemo(() => {
    if (!locations) return <Skeleton height={240} />;
    const details = new Map(known?.map((location) => [location.id, describeLocation(location)]));
    const all = locations.map((row) => ({ ...row, detail: details.get(row.id) ?? '' }));
    const rows = searchItems(all, search, (row) => [row.title, row.detail]);
    if (rows.length === 0)
      return <EmptyState title="No locations match" message="Try fewer words." />;
    return (
      <Table
        key={metric}
        label="By location"
        rows={rows}
        keyOf={(row) => row.id}
        columns={[nameColumn(!phone), ...metricColumns(metric, phone)]}
        initialSort={{ key: metric, descending: true }}
        onRowPress={(row) => select({ location: row.id })}
      />
    );
  }, [locations, known, search, metric, phone]);

  const count = breakdown.locations.length;
  return (
    <Card
      flush
      title="By location"
      subtitle={`${plural(count, 'location')}. Choose one to see it alone.`}
    >
      {(count >= SEARCH_FROM || search !== '') && (
        <View style={{ padding: 12 }}>
          <SearchField label="Search these locations" value={search} onChangeText={setSearch} />
        </View>
      )}
      {table}
    </Card>
  );
}
