import { defineJob } from '../../platform/jobs';

export const pushAlertsJob = defineJob<{ workspaceId: string }>('push-alerts', {
  concurrency: 3,
  key: ({ workspaceId }) => workspaceId,
});
