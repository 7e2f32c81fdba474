import { z } from 'zod';

import { currencies } from '../money';
import { buyPlatforms, orderStates, products } from '../orders';
import { idSchema, instantSchema } from './common';
import { defineApi } from './endpoint';

/** Where the buyer is. The operator can turn Buy off for each. */
export const platformSchema = z.enum(buyPlatforms);

/** The reply of each product's endpoint that makes an order. Checkout takes it from there. */
export const newOrderSchema = z.object({ orderId: idSchema });

const offerSchema = z.object({
  unitCents: z.int().nullable(),
  currency: z.enum(currencies),
  /** Why it cannot be bought, as a sentence to show. Null while it is on sale. */
  unavailable: z.string().nullable(),
});
export type Offer = z.output<typeof offerSchema>;

const orderSummarySchema = z.object({
  id: idSchema,
  number: z.int(),
  product: z.enum(products),
  state: z.enum(orderStates),
  /** The site or locations, as they were called when the order was made. */
  scope: z.string(),
  siteId: idSchema.nullable(),
  quantity: z.int(),
  delivered: z.int(),
  unitCents: z.int(),
  amountCents: z.int(),
  refundedCents: z.int(),
  /** Owed back, but not yet confirmed by Square. */
  refundingCents: z.int(),
  currency: z.enum(currencies),
  createdAt: instantSchema,
  paidAt: instantSchema.nullable(),
  /** The end of an auto-fix order's cover. */
  coversUntil: instantSchema.nullable(),
});
export type OrderSummary = z.output<typeof orderSummarySchema>;

const orderSchema = orderSummarySchema.extend({
  lines: z.array(z.object({ description: z.string(), quantity: z.int() })),
  /** When a pending order fails if it is still unpaid. */
  expiresAt: instantSchema,
  isPayable: z.boolean(),
  /** How the latest visit to the payment page stands. Null before the first. */
  attempt: z.enum(['open', 'processing', 'declined']).nullable(),
  paymentRef: z.string().nullable(),
  receiptUrl: z.string().nullable(),
  history: z.array(z.object({ at: instantSchema, state: z.enum(orderStates), note: z.string() })),
});
export type Order = z.output<typeof orderSchema>;

const params = z.object({ orderId: idSchema });

export const ordersApi = defineApi({
  'GET /catalogue': {
    summary: 'Each product’s price, and whether it is on sale',
    access: 'viewer',
    query: z.object({ platform: platformSchema.default('web') }),
    response: z.record(z.enum(products), offerSchema),
  },
  'GET /orders': {
    summary: 'Orders, newest first, 50 at a time',
    access: 'viewer',
    query: z.object({ before: z.coerce.number().pipe(z.int32()).optional() }),
    response: z.object({ orders: z.array(orderSummarySchema), next: z.int().nullable() }),
  },
  'GET /orders/{orderId}': {
    summary: 'An order with its lines, receipt and history',
    access: 'viewer',
    params,
    response: orderSchema,
  },
  'POST /orders/{orderId}/pay': {
    summary: 'The address of Square’s payment page. Asking twice gives the same page',
    access: 'manager',
    perMinute: 30,
    params,
    body: z.object({ platform: platformSchema }),
    response: z.object({ url: z.url() }),
  },
  'POST /orders/{orderId}/check': {
    summary: 'Ask Square now whether the order is paid',
    access: 'manager',
    perMinute: 60,
    params,
    response: orderSchema,
  },
});
