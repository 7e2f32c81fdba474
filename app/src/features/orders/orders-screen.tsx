import type { OrderSummary } from '@local-seo/core/api/orders';
import { formatMoney } from '@local-seo/core/money';
import { orderName, productWords } from '@local-seo/core/orders';
import Receipt from 'lucide-react-native/icons/receipt';

import { go } from '../../navigation/go';
import { formatDate } from '../../platform/format';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { MoreButton } from '../../ui/more-button';
import { LastUpdated, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { OrderBadge } from './order-badge';
import { useOrders } from './queries';

function OrderRow({ order }: { order: OrderSummary }) {
  const money = (cents: number) => formatMoney(cents, order.currency);
  const isPartlyRefunded = order.refundedCents > 0 && order.state !== 'refunded';
  return (
    <ListRow
      title={productWords[order.product].name}
      subtitle={order.scope}
      onPress={() => go('Order', { orderId: order.id })}
      trailing={
        <Stack gap={4} align="flex-end" style={{ maxWidth: '50%' }}>
          <Text bold>{money(order.amountCents)}</Text>
          <OrderBadge state={order.state} />
        </Stack>
      }
    >
      <Text variant="caption" tone="muted">
        {orderName(order)} · {formatDate(order.createdAt)}
        {isPartlyRefunded && ` · ${money(order.refundedCents)} refunded`}
      </Text>
    </ListRow>
  );
}

export function OrdersScreen() {
  const query = useOrders();
  return (
    <Screen narrow>
      <LastUpdated query={query} />
      <QueryView query={query}>
        {(orders) =>
          orders.length === 0 ? (
            <EmptyState
              icon={Receipt}
              title="No orders yet"
              message="What you buy is listed here, with its receipt."
              action={{ label: 'See what we offer', onPress: () => go('Growth') }}
            />
          ) : (
            <Card flush>
              {orders.map((order) => (
                <OrderRow key={order.id} order={order} />
              ))}
            </Card>
          )
        }
      </QueryView>
      <MoreButton label="Show older orders" query={query} />
    </Screen>
  );
}
