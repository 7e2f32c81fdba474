/** @jsxImportSource hono/jsx */
import { AppError, found } from '@local-seo/core/errors';
import { formatMoney, parseMoney } from '@local-seo/core/money';
import { isPaidFor, keptCents, undeliveredCents } from '@local-seo/core/orders';
import { z } from 'zod';

import { refundOrder } from '../../features/orders/refunds';
import type { OrderRow } from '../../features/orders/schema';
import { lockOrder } from '../../features/orders/state';
import { Field, Form } from '../ui/form';
import { Card } from '../ui/parts';
import { fieldError, idParam, readForm, textOf, type Change } from '../visit';

const refundForm = z.object({
  amount: z.string(),
  reason: z.string().min(1, 'Give a reason.').max(300, 'Use at most 300 characters.'),
  kept: z.string(),
});

export function RefundCard({ order }: { order: OrderRow }) {
  if (!isPaidFor(order)) return null;
  const { currency } = order;
  const kept = keptCents(order);
  const undelivered = undeliveredCents(order);
  return (
    <Card title="Refund">
      <p class="muted">
        {formatMoney(kept, currency)} can be refunded, of which {formatMoney(undelivered, currency)}{' '}
        is for work not delivered. A refund cannot be undone, and refunding everything stops the
        work.
      </p>
      <Form action={`/orders/${order.id}/refund`} stacked>
        <input type="hidden" name="kept" value={kept} />
        <Field name="reason" label="Reason, which the customer sees" required />
        <Field name="amount" label={`Amount, in ${currency}`} inputmode="decimal" />
        <div class="row">
          <button class="danger" name="extent" value="part">
            Refund this amount
          </button>
          <button class="danger" name="extent" value="all">
            Refund all {formatMoney(kept, currency)}
          </button>
        </div>
      </Form>
    </Card>
  );
}

export const refund: Change = async (visit, tx, form) => {
  const order = found(await lockOrder(tx, idParam(visit, 'orderId')), 'order');
  const { amount, reason, kept } = readForm(form, refundForm);
  // A form that is sent twice, or by two people, must not refund twice.
  if (kept !== String(keptCents(order))) {
    throw new AppError(
      'conflict',
      'A refund was made since that page loaded. Check the history first.',
    );
  }
  const isAll = textOf(form, 'extent') === 'all';
  const amountCents = isAll ? keptCents(order) : parseMoney(amount, order.currency);
  if (amountCents === null) throw fieldError('amount', 'Enter the amount as a number.');
  await refundOrder(visit.deps, tx, order.id, { amountCents, reason });
  const summary = `Started a refund of ${formatMoney(amountCents, order.currency)}: ${reason}`;
  return { summary, orderId: order.id, next: `/orders/${order.id}` };
};
