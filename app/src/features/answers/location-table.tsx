import type { LocationTable, TableQuery } from '@local-seo/core/api/answers';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { formatNumber, plural } from '../../platform/format';
import { select, usePeriodQuery } from '../../platform/selection';
import { useDebounced } from '../../platform/use-debounced';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/field';
import { QueryView } from '../../ui/query-view';
import { Select } from '../../ui/select';
import { Skeleton } from '../../ui/skeleton';
import { Row } from '../../ui/stack';
import { Table } from '../../ui/table';
import { useLayout } from '../../ui/theme';
import { useWrite } from '../../ui/use-write';
import { api } from './api';
import { locationColumns, type SortSide } from './location-columns';

type Show = TableQuery['show'];

export const showOptions: { value: Show; label: string; description?: string }[] = [
  { value: undefined, label: 'No filter' },
  { value: 'drops', label: 'Unusual drops', description: 'In the newest settled 7 days' },
  { value: 'unanswered', label: 'Unanswered reviews' },
  { value: 'lowRating', label: 'Rated under 4' },
  { value: 'notOpen', label: 'Not open', description: 'Suspended, unverified or closed' },
];

const sideOptions = [
  { value: 'total', label: 'Sort by total' },
  { value: 'change', label: 'Sort by change' },
] as const;

export function useLocationTable(show: Show) {
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim()) || undefined;
  const request = { query: { ...usePeriodQuery(), show, search } };
  const query = useQuery({
    ...api.query('GET /answers/locations', request),
    placeholderData: keepPreviousData,
    meta: { persist: !search },
  });
  return { show, typed, setTyped, request, query };
}

interface RowsProps {
  side: SortSide;
  onChoose: (locationId: string) => void;
}

function Rows({ table, side, onChoose }: RowsProps & { table: LocationTable }) {
  const { phone } = useLayout();
  // The cards and chart paint first.
  const rows = useDeferredValue<LocationTable['rows'] | null>(table.rows, null);
  return useMemo(() => {
    if (!rows) return <Skeleton height={240} />;
    if (rows.length === 0)
      return <EmptyState title="No locations match" message="Try fewer words, or no filter." />;
    return (
      <Table
        label="By location"
        rows={rows}
        keyOf={(row) => row.id}
        columns={locationColumns(side, phone)}
        initialSort={{ key: 'views', descending: true }}
        onRowPress={(row) => onChoose(row.id)}
      />
    );
  }, [rows, side, phone, onChoose]);
}

interface Props extends Pick<RowsProps, 'onChoose'> {
  state: ReturnType<typeof useLocationTable>;
  onShow: (show: Show) => void;
}

export function LocationTableCard({ state, onShow, onChoose }: Props) {
  const { show, typed, setTyped, request, query } = state;
  const [side, setSide] = useState<SortSide>('total');
  const download = useWrite(() => api.download('GET /answers/locations/export', request), {
    refresh: false,
  });
  const { rows = [], total = 0 } = query.data ?? {};
  const some = rows.length < total ? `${formatNumber(rows.length)} of ` : '';
  return (
    <Card
      flush
      title="By location"
      subtitle={query.data && `${some}${plural(total, 'location')}. Choose one to see it alone.`}
      action={
        <Button
          write
          variant="quiet"
          label="Export CSV"
          icon={Download}
          busy={download.isPending}
          onPress={() => download.mutate()}
        />
      }
    >
      <Row wrap style={{ padding: 12 }}>
        <View style={{ flexGrow: 1, flexBasis: 240 }}>
          <SearchField
            label="Search these locations"
            maxLength={200}
            value={typed}
            onChangeText={setTyped}
          />
        </View>
        <Select filter label="Filter" options={showOptions} value={show} onChange={onShow} />
        <Select
          filter
          neutral
          label="Order"
          options={sideOptions}
          value={side}
          onChange={setSide}
        />
      </Row>
      <View aria-busy={query.isPlaceholderData} style={query.isPlaceholderData && { opacity: 0.5 }}>
        <QueryView query={query} skeleton={<Skeleton height={240} />}>
          {(table) => <Rows table={table} side={side} onChoose={onChoose} />}
        </QueryView>
      </View>
    </Card>
  );
}

const selectLocation = (location: string) => select({ location });

export function DashboardLocationTable() {
  const [show, setShow] = useState<Show>();
  const state = useLocationTable(show);
  return <LocationTableCard state={state} onShow={setShow} onChoose={selectLocation} />;
}
