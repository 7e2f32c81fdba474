import { performanceApi } from '@local-seo/core/api/performance';

import { implement, onEvent, onJob, onSchedule, type Feature } from '../../platform/feature';
import { locationsActivated } from '../locations/events';
import { syncMetricsJob } from './events';
import { purgeStaleHistories } from './history';
import { getBreakdown, getPerformance } from './service';
import { enqueueDueSyncs, syncMetrics, syncNow } from './sync';
import { getSyncStatus, requestSync } from './sync-status';

export const performanceFeature: Feature = {
  routes: implement(performanceApi, {
    'GET /performance': ({ deps, actor, query }) => getPerformance(deps, actor, query),
    'GET /performance/locations': ({ deps, actor, query }) => getBreakdown(deps, actor, query),
    'GET /sync': ({ deps, actor, query }) => getSyncStatus(deps, actor, query),
    'POST /sync': ({ deps, actor, body }) => requestSync(deps, actor, body),
  }),
  jobs: [
    onEvent(locationsActivated, 'start-metrics-sync', (deps, { workspaceId, locationIds }) =>
      deps.db.tenant({ workspaceId }, (tx) => syncNow(deps, tx, workspaceId, locationIds)),
    ),
    onJob(syncMetricsJob, syncMetrics),
    onSchedule('* * * * *', 'sweep-metrics-syncs', enqueueDueSyncs),
    onSchedule('0 * * * *', 'purge-metrics', purgeStaleHistories),
  ],
};
