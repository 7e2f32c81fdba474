import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { useColors, useLayout } from './theme';
import { TARGET } from './tokens';
import { Touchable } from './touchable';
import { VirtualList } from './virtual-list';

export interface Column<T> {
  key: string;
  title: string;
  /** A string or number is set as text. */
  cell: (row: T) => ReactNode;
  /** Makes the column sortable. Null goes last. */
  sortBy?: (row: T) => string | number | null;
  /** The least width. Columns without one share the room that is left. */
  width?: number;
  /** Aligned right, and sorted largest first. */
  numeric?: boolean;
  hideOnPhone?: boolean;
}

interface Sort {
  key: string;
  descending: boolean;
}

interface Props<T> {
  label: string;
  rows: readonly T[];
  columns: Column<T>[];
  keyOf: (row: T) => string;
  initialSort?: Sort;
  /** Makes each row's first cell a button. */
  onRowPress?: (row: T) => void;
}

/** Past this many rows, the body scrolls by itself and mounts only what is in view. */
const PLAIN_ROWS = 12;
const FLEXIBLE_WIDTH = 130;

const collator = new Intl.Collator('en', { numeric: true });

function sortRows<T>(rows: readonly T[], sortBy: Column<T>['sortBy'], descending = false) {
  if (!sortBy) return rows;
  return [...rows].sort((first, second) => {
    const [a, b] = [sortBy(first), sortBy(second)];
    if (a === null || b === null) return Number(a === null) - Number(b === null);
    const order =
      typeof a === 'string'
        ? collator.compare(a, String(b))
        : Number(a > Number(b)) - Number(a < Number(b));
    return descending ? -order : order;
  });
}

/** For a flush `Card`. Columns that do not fit scroll sideways. */
export function Table<T>({ label, rows, columns: all, keyOf, initialSort, onRowPress }: Props<T>) {
  const colors = useColors();
  const { phone, fontScale } = useLayout();
  const [sort, setSort] = useState(initialSort);
  const columns = all.filter((column) => !(phone && column.hideOnPhone));
  const sortBy = all.find((column) => column.key === sort?.key)?.sortBy;
  const sorted = useMemo(() => sortRows(rows, sortBy, sort?.descending), [rows, sortBy, sort]);
  const minWidth = columns.reduce((sum, { width = FLEXIBLE_WIDTH }) => sum + width * fontScale, 16);

  const box = ({ width }: Column<T>): ViewStyle =>
    width ? { width: width * fontScale } : { flex: 1 };
  const inside = ({ numeric }: Column<T>): ViewStyle => ({
    flexGrow: 1,
    minHeight: TARGET,
    padding: 8,
    justifyContent: 'center',
    alignItems: numeric ? 'flex-end' : 'stretch',
  });
  const line: ViewStyle = {
    flexDirection: 'row',
    paddingHorizontal: 8,
    borderColor: colors.divider,
  };

  function renderHeader(column: Column<T>) {
    const { key, title, numeric } = column;
    const active = sort?.key === key;
    const content = (
      <View style={{ flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%' }}>
        <Text
          variant="caption"
          bold
          tone={active ? 'text' : 'muted'}
          align={numeric ? 'right' : 'left'}
        >
          {title}
        </Text>
        {active && <Icon icon={sort.descending ? ArrowDown : ArrowUp} tone="text" size={12} />}
      </View>
    );
    const direction = sort?.descending ? 'descending' : 'ascending';
    return (
      <View
        key={key}
        role="columnheader"
        aria-sort={active ? direction : undefined}
        style={box(column)}
      >
        {column.sortBy ? (
          <Touchable
            style={inside(column)}
            onPress={() => setSort({ key, descending: active ? !sort.descending : !!numeric })}
          >
            {content}
          </Touchable>
        ) : (
          <View style={inside(column)}>{content}</View>
        )}
      </View>
    );
  }

  const renderRow = (row: T, key?: string) => (
    <View key={key} role="row" style={[line, { borderTopWidth: 1 }]}>
      {columns.map((column, index) => {
        const value = column.cell(row);
        const content =
          typeof value === 'string' || typeof value === 'number' ? (
            <Text variant="label" numberOfLines={2}>
              {value}
            </Text>
          ) : (
            value
          );
        return (
          <View key={column.key} role="cell" style={box(column)}>
            {onRowPress && index === 0 ? (
              <Touchable style={inside(column)} onPress={() => onRowPress(row)}>
                {content}
              </Touchable>
            ) : (
              <View style={inside(column)}>{content}</View>
            )}
          </View>
        );
      })}
    </View>
  );

  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={{ width: '100%', minWidth }}>
      <View role="table" aria-label={label} style={{ flex: 1 }}>
        <View role="row" style={line}>
          {columns.map(renderHeader)}
        </View>
        {sorted.length <= PLAIN_ROWS ? (
          sorted.map((row) => renderRow(row, keyOf(row)))
        ) : (
          <View style={{ height: phone ? 420 : 560 }}>
            <VirtualList
              key={`${sort?.key} ${sort?.descending}`}
              role="rowgroup"
              tabIndex={0}
              data={sorted}
              keyExtractor={keyOf}
              renderItem={({ item }) => renderRow(item)}
            />
          </View>
        )}
      </View>
    </ScrollView>
  );
}
