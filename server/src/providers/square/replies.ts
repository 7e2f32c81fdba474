// Each schema keeps only what we use, which leaves every card detail behind.
import { z } from 'zod';

const ref = z.string().min(1);
const money = z.object({ amount: z.bigint().transform(Number), currency: z.string() });
const webAddress = z.url({ protocol: /^https?$/ });

export const locationReply = z
  .object({ location: z.object({ status: z.string(), currency: z.string() }) })
  .transform(({ location }) => location);

export const linkReply = z
  .object({ paymentLink: z.object({ id: ref, orderId: ref, url: webAddress }) })
  .transform(({ paymentLink: { id, orderId, url } }) => ({ linkRef: id, orderRef: orderId, url }));

export const orderReply = z
  .object({
    order: z.object({ tenders: z.array(z.object({ paymentId: ref.nullish() })).nullish() }),
  })
  .transform(({ order }) => (order.tenders ?? []).flatMap(({ paymentId }) => paymentId ?? []));

export const paymentReply = z
  .object({
    payment: z.object({
      id: ref,
      orderId: ref.optional(),
      locationId: ref.optional(),
      status: z.enum(['APPROVED', 'PENDING', 'COMPLETED', 'CANCELED', 'FAILED']),
      totalMoney: money,
      refundIds: z.array(ref).default([]),
      receiptUrl: webAddress.optional(),
    }),
  })
  .transform(({ payment }) => payment);
export type SquarePayment = z.output<typeof paymentReply>;

const refund = z.object({
  id: ref,
  paymentId: ref.nullish(),
  status: z.enum(['PENDING', 'COMPLETED', 'REJECTED', 'FAILED']),
  amountMoney: money,
});
export type SquareRefund = z.output<typeof refund>;

export const refundReply = z.object({ refund }).transform((reply) => reply.refund);

export const refundPageReply = z
  .object({
    response: z.object({ refunds: z.array(refund).default([]), cursor: z.string().nullish() }),
  })
  .transform(({ response }) => response);

/** A webhook only names what to ask Square about. */
export const webhookBody = z
  .object({
    data: z.object({
      object: z.object({
        payment: z.object({ id: ref, order_id: ref.optional() }).optional(),
        refund: z.object({ payment_id: ref }).optional(),
      }),
    }),
  })
  .transform(({ data: { object } }) => ({
    paymentRef: object.payment?.id ?? object.refund?.payment_id,
    orderRef: object.payment?.order_id,
  }));
