import type { Order } from '@local-seo/core/api/orders';
import { formatMoney } from '@local-seo/core/money';
import { CHECKOUT_MINUTES, isPaidFor, orderName } from '@local-seo/core/orders';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';

import { redirect, useParams } from '../../navigation/go';
import { messageOf } from '../../platform/api';
import { openHostedPage } from '../../platform/hosted-page';
import { useCan } from '../../platform/session';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { refreshAfterWrite, useWrite } from '../../ui/use-write';
import { OrderCard } from './order-card';
import { api, buyPlatform, useOrder } from './queries';
import { openWork, workLabel } from './work-place';

function Outcome({ order, isChecking }: { order: Order; isChecking: boolean }) {
  if (isPaidFor(order)) {
    const next =
      order.state === 'complete'
        ? 'The work is complete.'
        : 'We will tell you when the work is complete.';
    const message = `${orderName(order)} is paid. ${next}`;
    return <Banner tone="positive" title="Payment received" message={message} />;
  }
  if (order.paymentRef) {
    const message = 'The money goes back to the card that paid. The receipt says why.';
    return <Banner title="This payment is refunded" message={message} />;
  }
  if (isChecking) return <Banner title="Checking with Square…" />;
  if (order.attempt === 'processing') {
    const message = 'There is no need to pay again. We will tell you when it is through.';
    return <Banner title="Square is processing your payment" message={message} />;
  }
  if (order.state === 'failed') {
    const next = order.isPayable ? 'You can try again.' : 'Make a new order to buy this.';
    const message = `No payment arrived within ${CHECKOUT_MINUTES} minutes. ${next}`;
    return <Banner tone="negative" title="Payment failed" message={message} />;
  }
  if (!order.attempt) return null;
  const time = new Date(order.expiresAt).toLocaleTimeString('en-US', {
    hour: 'numeric',
    minute: '2-digit',
  });
  return (
    <Banner
      tone="warning"
      title={order.attempt === 'declined' ? 'The card was declined' : 'Payment not completed'}
      message={`Square has no payment for this order. It stays open until ${time}.`}
    />
  );
}

function Actions({ order, onReturn }: { order: Order; onReturn: () => void }) {
  const canPay = useCan('manager');
  const pay = useWrite(
    async () => {
      const request = { params: { orderId: order.id }, body: { platform: buyPlatform } };
      await openHostedPage((await api('POST /orders/{orderId}/pay', request)).url);
    },
    { onSuccess: onReturn, onError: refreshAfterWrite },
  );
  const leave = () => openWork(order, { replace: true });

  if (order.paymentRef) {
    return (
      <>
        <Button variant="primary" label={workLabel(order)} onPress={leave} />
        <Button label="View receipt" onPress={() => redirect('Order', { orderId: order.id })} />
      </>
    );
  }
  if (!canPay) return <Banner message="Only an owner or a manager can pay." />;
  if (!order.isPayable) return <Button variant="primary" label="Start again" onPress={leave} />;
  const amount = formatMoney(order.amountCents, order.currency);
  const isRetry = order.state === 'failed' || !!order.attempt;
  return (
    <>
      {pay.error && <Banner tone="negative" message={messageOf(pay.error)} />}
      <Button
        write
        variant="primary"
        icon={Lock}
        label={isRetry ? `Try again: pay ${amount}` : `Pay ${amount}`}
        busy={pay.isPending}
        disabled={order.attempt === 'processing'}
        onPress={pay.mutate}
      />
      <Text variant="label" tone="muted" align="center">
        You pay once, on Square’s page. We never see or keep your card.
      </Text>
    </>
  );
}

function Checkout({ order }: { order: Order }) {
  const check = useWrite(
    () => api('POST /orders/{orderId}/check', { params: { orderId: order.id } }),
    // The webhook or the server's own next question will tell.
    { onError: () => {} },
  );
  const { mutate: askSquare } = check;

  // On the web, coming back from Square loads this screen afresh.
  const mayBePaid = useCan('manager') && !order.paymentRef && !!order.attempt;
  useEffect(() => {
    if (mayBePaid) askSquare();
  }, [mayBePaid, askSquare]);
  useEffect(() => {
    if (order.paymentRef) refreshAfterWrite();
  }, [order.paymentRef]);

  return (
    <>
      <Outcome order={order} isChecking={check.isPending || !!check.data?.paymentRef} />
      <OrderCard order={order} />
      <Actions order={order} onReturn={askSquare} />
    </>
  );
}

export function CheckoutScreen() {
  const order = useOrder(useParams('Checkout').orderId);
  return (
    <Screen narrow>
      <QueryView query={order}>{(data) => <Checkout key={data.id} order={data} />}</QueryView>
    </Screen>
  );
}
