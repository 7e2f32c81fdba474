import { lineStateNames, type LineState } from '@local-seo/core/growth';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatNumber } from '../../platform/format';
import { searchItems } from '../../platform/search';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/field';
import { Select } from '../../ui/select';
import { Row } from '../../ui/stack';

const PAGE = 30;
const SHORT_LIST = 6;

interface Props<Item> {
  /** What they are, in the plural. */
  label: string;
  items: readonly Item[];
  firstPage?: number;
  /** Gives a long list a search field. */
  textsOf?: (item: Item) => (string | null)[];
  /** Gives a long list a filter. */
  statesOf?: (item: Item) => LineState[];
  subtitle?: string;
  children: (item: Item) => ReactNode;
}

/** Rows of any height, a page at a time. */
export function PagedCard<Item extends { id: string }>(props: Props<Item>) {
  const { label, items, firstPage = PAGE, textsOf, statesOf, subtitle, children } = props;
  const [limit, setLimit] = useState(firstPage);
  const [search, setSearch] = useState('');
  const [state, setState] = useState<LineState | null>(null);
  const inState = items.filter((item) => !state || statesOf?.(item).includes(state));
  const shown = searchItems(inState, search, textsOf ?? (() => []));
  const states = new Set([
    ...items.flatMap((item) => statesOf?.(item) ?? []),
    ...(state ? [state] : []),
  ]);
  const options = [
    { value: null, label: 'All states' },
    ...[...states].map((value) => ({ value, label: lineStateNames[value] })),
  ];
  const title = label.charAt(0).toUpperCase() + label.slice(1);

  return (
    <Card flush title={title} subtitle={subtitle} style={{ flexGrow: 1 }}>
      {textsOf && (items.length > SHORT_LIST || !!search || !!state) && (
        <Row wrap style={{ padding: 16 }}>
          <View style={{ flexGrow: 1, flexBasis: 170 }}>
            <SearchField label={`Search ${label}`} value={search} onChangeText={setSearch} />
          </View>
          {statesOf && (
            <Select filter label="State" options={options} value={state} onChange={setState} />
          )}
        </Row>
      )}
      {shown.slice(0, limit).map((item) => (
        <Fragment key={item.id}>{children(item)}</Fragment>
      ))}
      {shown.length === 0 &&
        (items.length === 0 ? (
          <EmptyState
            title="Being prepared"
            message={`Your ${label} will appear here in a moment.`}
          />
        ) : (
          <EmptyState title={`No ${label} match`} message="Try fewer words, or another state." />
        ))}
      {shown.length > limit && (
        <Button
          variant="quiet"
          label={`Show more (${formatNumber(shown.length - limit)})`}
          onPress={() => setLimit(limit + PAGE)}
        />
      )}
    </Card>
  );
}
