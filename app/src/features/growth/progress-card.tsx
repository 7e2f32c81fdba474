import type { WorkOrder } from '@local-seo/core/api/growth';
import {
  consistencyOf,
  progressOf,
  statesOf,
  type Counts,
  type GrowthProduct,
} from '@local-seo/core/growth';
import { countUnits, orderName } from '@local-seo/core/orders';

import { go } from '../../navigation/go';
import { formatDate, formatNumber, plural } from '../../platform/format';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { OrderBadge } from '../orders/order-badge';
import { StateBadge } from './line-status';
import { PagedCard } from './paged-card';

/** An order for several locations has more listings than any of them has directories. */
export const countWork = (product: GrowthProduct, count: number) =>
  product === 'citations' ? plural(count, 'listing') : countUnits(product, count);

const goals = { citations: 'Listings live', authority: 'Links live', content: 'Pages published' };

export function ProgressCard({ product, counts }: { product: GrowthProduct; counts: Counts }) {
  const { total, delivered, resolved } = progressOf(counts);
  const consistency = consistencyOf(counts);
  const dropped = resolved - delivered;
  return (
    <Card style={{ flexGrow: 1 }}>
      <Row gap={16} wrap>
        <Stack gap={4} style={{ flexGrow: 1, flexBasis: 140 }}>
          <Text variant="label" tone="muted">
            {goals[product]}
          </Text>
          <Text variant="metric">
            {formatNumber(delivered)} of {formatNumber(total)}
          </Text>
          <ProgressBar
            label={goals[product]}
            value={delivered}
            max={total - dropped}
            tone="positive"
          />
        </Stack>
        {product === 'citations' && (
          <Stack gap={4} style={{ minWidth: 100 }}>
            <Text variant="label" tone="muted">
              Consistency
            </Text>
            <Text variant="metric">{consistency === null ? '–' : `${consistency}%`}</Text>
            <ProgressBar label="Consistency" value={consistency ?? 0} />
          </Stack>
        )}
      </Row>
      <Row wrap>
        {statesOf[product].map(
          (state) =>
            !!counts[state] && <StateBadge key={state} state={state} count={counts[state]} />,
        )}
      </Row>
      <Text variant="caption" tone="muted">
        {product === 'citations'
          ? 'Consistency is the share of published listings that show your name, address and phone.'
          : 'We fetch each page when it is delivered, and every week after.'}
      </Text>
    </Card>
  );
}

export const OrdersCard = ({ orders }: { orders: WorkOrder[] }) => (
  <PagedCard label="orders" items={orders} firstPage={2}>
    {({ id, product, state, paidAt, counts, number }) => (
      <ListRow
        title={orderName({ number })}
        subtitle={`${countWork(product, progressOf(counts).total)} · ${formatDate(paidAt)}`}
        trailing={<OrderBadge state={state} />}
        onPress={() => go('Order', { orderId: id })}
      />
    )}
  </PagedCard>
);
