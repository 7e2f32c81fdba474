import { defineJob } from '../../platform/jobs';

export const syncTermsJob = defineJob<{ workspaceId: string }>('sync-search-terms', {
  key: ({ workspaceId }) => workspaceId,
});
