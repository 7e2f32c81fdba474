import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { formatNumber } from '../platform/format';
import { searchItems } from '../platform/search';
import { Badge } from './badge';
import { Card } from './card';
import { EmptyState } from './empty-state';
import { SearchField } from './field';
import { Stack } from './stack';
import { Text } from './text';
import { Checkbox } from './toggles';
import { VirtualList } from './virtual-list';

export interface MultiSelectItem {
  id: string;
  title: string;
  subtitle?: string | null;
  badge?: string;
  /** Shown, but not to be changed. */
  disabled?: boolean;
}

export interface MultiSelectProps {
  /** What they are, in the plural: "locations". */
  noun: string;
  items: readonly MultiSelectItem[];
  value: readonly string[];
  onChange: (ids: string[]) => void;
  /** Fills a parent that does not scroll, instead of being 360 high. */
  fill?: boolean;
  error?: string;
}

const PLAIN_ITEMS = 6;

/** Searchable and virtualised. "Select all" takes what the search shows. */
export function MultiSelect({ noun, items, value, onChange, fill, error }: MultiSelectProps) {
  const [search, setSearch] = useState('');
  const long = items.length > PLAIN_ITEMS;
  // In a long list, what was chosen before comes first. Rows do not move as they are ticked.
  const [first] = useState(() => new Set(long ? value : []));
  const shown = useMemo(() => {
    const found = searchItems(items, search, (item) => [item.title, item.subtitle ?? null]);
    return [
      ...found.filter(({ id }) => first.has(id)),
      ...found.filter(({ id }) => !first.has(id)),
    ];
  }, [items, search, first]);
  const chosen = new Set(value);
  const open = shown.filter((item) => !item.disabled).map((item) => item.id);
  const chosenCount = open.filter((id) => chosen.has(id)).length;

  function set(ids: string[], on: boolean) {
    const changed = new Set(ids);
    onChange([...value.filter((id) => !changed.has(id)), ...(on ? ids : [])]);
  }

  const renderItem = (item: MultiSelectItem, key?: string) => (
    <Checkbox
      key={key}
      inset
      label={item.title}
      description={item.subtitle}
      disabled={item.disabled}
      value={chosen.has(item.id)}
      onChange={(on) => set([item.id], on)}
      trailing={item.badge ? <Badge label={item.badge} /> : null}
    />
  );

  return (
    <Stack grow={fill}>
      {long && <SearchField label={`Search ${noun}`} value={search} onChangeText={setSearch} />}
      <Card flush style={fill && { flex: long ? 1 : undefined, flexShrink: 1 }}>
        <Checkbox
          inset
          label={search ? `Select all ${formatNumber(open.length)} found` : 'Select all'}
          disabled={open.length === 0}
          value={chosenCount > 0 && (chosenCount === open.length || 'mixed')}
          onChange={(on) => set(open, on)}
          trailing={
            <Text variant="label" tone="muted">
              {formatNumber(value.length)} selected
            </Text>
          }
        />
        <View style={long ? (fill ? { flex: 1 } : { height: 360 }) : { flexShrink: 1 }}>
          {long ? (
            <VirtualList
              data={shown}
              keyExtractor={(item) => item.id}
              renderItem={({ item }) => renderItem(item)}
              ListEmptyComponent={
                <EmptyState title={`No ${noun} match`} message="Try fewer words." />
              }
            />
          ) : (
            <ScrollView>{shown.map((item) => renderItem(item, item.id))}</ScrollView>
          )}
        </View>
      </Card>
      {!!error && (
        <Text variant="label" tone="negative" role="alert">
          {error}
        </Text>
      )}
    </Stack>
  );
}
