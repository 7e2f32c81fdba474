import { defineJob } from '../../platform/jobs';

/** An email that was not sent stays due, so the sweep is what tries again. */
export const sendEmailJob = defineJob<{ emailId: string }>('send-report-email', {
  key: ({ emailId }) => emailId,
  concurrency: 2,
  retries: 0,
});
