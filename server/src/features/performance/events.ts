import { defineEvent, defineJob } from '../../platform/jobs';

export const syncMetricsJob = defineJob<{ workspaceId: string }>('sync-metrics', {
  concurrency: 3,
  key: ({ workspaceId }) => workspaceId,
});

/** New histories have been stored for these locations. */
export const metricsSynced = defineEvent<{ workspaceId: string; locationIds: string[] }>(
  'metrics-synced',
);
