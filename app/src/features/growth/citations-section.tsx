import type { CitationSet, WorkOrder } from '@local-seo/core/api/growth';
import { consistencyOf, progressOf, statesOf } from '@local-seo/core/growth';
import { orderName } from '@local-seo/core/orders';

import { go } from '../../navigation/go';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { OrderBadge } from '../orders/order-badge';
import { isRefunded, StateBadge } from './line-status';
import { Listings } from './listings';
import { PagedCard } from './paged-card';
import { useCitationSet, useCitationSets } from './queries';

const OnlySet = ({ id }: { id: string }) => (
  <QueryView query={useCitationSet(id)}>{(data) => <Listings {...data} />}</QueryView>
);

function SetRow({ set, orders }: { set: CitationSet; orders: WorkOrder[] }) {
  const { id, name, address, counts } = set;
  const order = orders.find((one) => one.id === set.orderId);
  const { delivered, total } = progressOf(counts);
  const consistency = consistencyOf(counts);
  const summary = [
    `${delivered} of ${total} live`,
    consistency !== null && `${consistency}% consistent`,
    orders.length > 1 && order && orderName(order),
  ];
  return (
    <ListRow title={name} subtitle={address} onPress={() => go('Listings', { setId: id })}>
      <Row wrap style={{ marginTop: 4 }}>
        <Text variant="label">{summary.filter(Boolean).join(' · ')}</Text>
        {order?.isActive === false ? (
          <OrderBadge state="refunded" />
        ) : (
          (['needsYou', 'mismatch'] as const).map(
            (state) =>
              !!counts[state] && <StateBadge key={state} state={state} count={counts[state]} />,
          )
        )}
      </Row>
    </ListRow>
  );
}

export function CitationsSection({ orders }: { orders: WorkOrder[] }) {
  const urgency = (set: CitationSet) =>
    isRefunded(orders, set) ? -1 : set.counts.needsYou ? 2 : set.counts.mismatch ? 1 : 0;
  return (
    <QueryView query={useCitationSets()}>
      {(sets) =>
        sets[0] && sets.length === 1 ? (
          <OnlySet key={sets[0].id} id={sets[0].id} />
        ) : (
          <PagedCard
            label="locations"
            items={[...sets].sort((a, b) => urgency(b) - urgency(a))}
            textsOf={({ name, address }) => [name, address]}
            statesOf={({ counts }) => statesOf.citations.filter((state) => counts[state])}
          >
            {(set) => <SetRow set={set} orders={orders} />}
          </PagedCard>
        )
      }
    </QueryView>
  );
}
