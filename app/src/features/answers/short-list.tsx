import { useState, type ReactNode } from 'react';

import { formatNumber } from '../../platform/format';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';

const FIRST = 8;
const MORE = 50;

interface Props<T> {
  title: string;
  subtitle: string;
  action?: ReactNode;
  items: readonly T[];
  renderItem: (item: T) => ReactNode;
  /** In place of an empty list. */
  none: string;
}

/** A card of rows that starts short, however many there are. */
export function ShortList<T>({ items, renderItem, none, ...card }: Props<T>) {
  const [count, setCount] = useState(FIRST);
  const left = items.length - count;
  return (
    <Card flush role="region" aria-label={card.title} {...card}>
      {items.length === 0 && <ListRow title={none} />}
      {items.slice(0, count).map(renderItem)}
      {left > 0 && (
        <Button
          variant="quiet"
          label={`Show more (${formatNumber(left)} left)`}
          onPress={() => setCount(count + MORE)}
        />
      )}
    </Card>
  );
}
