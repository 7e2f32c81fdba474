import type { Order } from '@local-seo/core/api/orders';
import { isPaidFor, orderName } from '@local-seo/core/orders';

import { go, useParams } from '../../navigation/go';
import { formatDate, formatDateTime } from '../../platform/format';
import { useCan } from '../../platform/session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ExternalLink } from '../../ui/external-link';
import { ListRow } from '../../ui/list-row';
import { LastUpdated, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { OrderCard } from './order-card';
import { useOrder } from './queries';
import { openWork, workLabel } from './work-place';

function NextStep({ order }: { order: Order }) {
  const canPay = useCan('manager');
  if (isPaidFor(order)) return <Button label={workLabel(order)} onPress={() => openWork(order)} />;
  if (!order.isPayable || !canPay) return null;
  return (
    <Button
      write
      variant="primary"
      label={order.state === 'failed' ? 'Try again' : 'Go to checkout'}
      onPress={() => go('Checkout', { orderId: order.id })}
    />
  );
}

function Receipt({ order }: { order: Order }) {
  const { paidAt, paymentRef, receiptUrl, coversUntil } = order;
  if (!paidAt) return null;
  return (
    <Card
      flush
      title="Receipt"
      action={receiptUrl && <ExternalLink url={receiptUrl} label="Square’s receipt" />}
    >
      <ListRow title="Paid" subtitle={formatDateTime(paidAt)} />
      <ListRow title="Square reference" subtitle={paymentRef} />
      {!!coversUntil && isPaidFor(order) && (
        <ListRow title="Covers fixes until" subtitle={formatDateTime(coversUntil)} />
      )}
    </Card>
  );
}

export function OrderScreen() {
  const query = useOrder(useParams('Order').orderId);
  const { data } = query;
  return (
    <Screen
      narrow
      title={data && orderName(data)}
      subtitle={data && formatDate(data.createdAt)}
      actions={data && <NextStep order={data} />}
    >
      <LastUpdated query={query} />
      <QueryView query={query}>
        {(order) => (
          <>
            <OrderCard order={order} />
            <Receipt order={order} />
            <Card flush title="History">
              {order.history.map(({ at, note }, index) => (
                <ListRow key={index} title={note} subtitle={formatDateTime(at)} />
              ))}
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
