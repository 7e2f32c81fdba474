import { alertsApi } from '@local-seo/core/api/alerts';

import { implement, onEvent, onJob, onSchedule, type Feature } from '../../platform/feature';
import { locationsPurged } from '../locations/events';
import { reviewsChanged } from '../reviews/events';
import { readReceipts, registerToken } from './devices';
import { pushAlertsJob } from './events';
import {
  countUnread,
  listAlerts,
  markAllRead,
  markRead,
  removeGoogleAlerts,
  removeOldAlerts,
} from './inbox';
import { enqueueDuePushes, pushAlerts, releaseReviewPushes } from './push';
import { changeSettings, getSettings } from './settings';

export const alertsFeature: Feature = {
  routes: implement(alertsApi, {
    'GET /alerts': ({ deps, actor, query }) => listAlerts(deps, actor, query),
    'GET /alerts/unread': ({ deps, actor }) => countUnread(deps, actor),
    'POST /alerts/read': ({ deps, actor, body }) => markAllRead(deps, actor, body.kind),
    'POST /alerts/{alertId}/read': ({ deps, actor, params }) =>
      markRead(deps, actor, params.alertId),
    'GET /alert-settings': ({ deps, actor }) => getSettings(deps, actor),
    'PATCH /alert-settings': ({ deps, actor, body }) => changeSettings(deps, actor, body),
    'PUT /push-token': ({ deps, actor, body }) => registerToken(deps, actor.sessionId!, body.token),
  }),
  jobs: [
    onJob(pushAlertsJob, pushAlerts),
    onEvent(reviewsChanged, 'push-review-alerts', releaseReviewPushes),
    onEvent(locationsPurged, 'purge-alerts', removeGoogleAlerts),
    onSchedule('* * * * *', 'sweep-pushes', enqueueDuePushes),
    onSchedule('*/15 * * * *', 'read-push-receipts', readReceipts),
    onSchedule('0 * * * *', 'remove-old-alerts', removeOldAlerts),
  ],
};
