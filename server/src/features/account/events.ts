import { defineJob } from '../../platform/jobs';

/** Tries for about two days, in case Apple is down. */
export const revokeAppleJob = defineJob<{ revocationSealed: string }>('revoke-apple', {
  retries: 60,
});
