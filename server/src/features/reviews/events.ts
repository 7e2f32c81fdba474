import { defineEvent, defineJob } from '../../platform/jobs';

/** These locations' reviews or replies differ from before, or have arrived for the first time. */
export const reviewsChanged = defineEvent<{ workspaceId: string; locationIds: string[] }>(
  'reviews-changed',
);

export const syncReviewsJob = defineJob<{ workspaceId: string }>('sync-reviews', {
  concurrency: 3,
  key: ({ workspaceId }) => workspaceId,
  // One location's history is fetched in one go, 50 reviews to a request.
  timeoutSeconds: 3600,
});

/** Gives up within about two minutes: the sender is waiting to hear. */
export const sendReplyJob = defineJob<{ workspaceId: string; reviewId: string }>('send-reply', {
  concurrency: 3,
  key: ({ reviewId }) => reviewId,
  retries: 3,
});
