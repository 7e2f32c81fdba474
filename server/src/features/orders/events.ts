import type { Product } from '@local-seo/core/orders';

import { defineEvent, defineJob } from '../../platform/jobs';

export interface OrderEvent {
  workspaceId: string;
  orderId: string;
  product: Product;
}

/** Fulfil it, under `lockPaidOrder`. It can follow `orderFailed`, since payments arrive late. */
export const orderPaid = defineEvent<OrderEvent>('order-paid');

/** Unpaid after 30 minutes. Keep what was ordered: it can still be paid. */
export const orderFailed = defineEvent<OrderEvent>('order-failed');

/** Money is going back. When `isFull`, work on the order stops. */
export const orderRefunded = defineEvent<OrderEvent & { isFull: boolean }>('order-refunded');

export const reconcileJob = defineJob<{ checkoutId: string; paymentRef?: string }>(
  'reconcile-checkout',
  // The sweep comes back to a checkout for as long as anything about it is unsettled.
  { concurrency: 3, retries: 3 },
);
