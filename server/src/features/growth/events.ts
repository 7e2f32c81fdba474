import { defineJob } from '../../platform/jobs';

/** Fetches some of an order's delivered addresses that are due, then queues itself for the rest. */
export const proveJob = defineJob<{ orderId: string }>('prove-work', {
  concurrency: 3,
  key: ({ orderId }) => orderId,
});
