import type { Product } from '@local-seo/core/orders';

import { defineEvent, defineJob } from '../../platform/jobs';

export interface OrderEvent {
  workspaceId: string;
  orderId: string;
  product: Product;
}

/** Fulfil it, under `lockPaidOrder`. The order may have failed before, since payments arrive late. */
export const orderPaid = defineEvent<OrderEvent>('order-paid');

export const reconcileJob = defineJob<{ checkoutId: string; paymentRef?: string }>(
  'reconcile-checkout',
  // The sweep comes back to a checkout for as long as anything about it is unsettled.
  { concurrency: 3, retries: 3 },
);
