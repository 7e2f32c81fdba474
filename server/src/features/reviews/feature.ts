import { reviewsApi } from '@local-seo/core/api/reviews';

import { implement, onEvent, onJob, onSchedule, type Feature } from '../../platform/feature';
import { locationsActivated, locationsPurged } from '../locations/events';
import { deliverReply, failStalledReplies } from './delivery';
import { assignReply, returnToWriter, saveDraft } from './drafts';
import { sendReplyJob, syncReviewsJob } from './events';
import { exportReviews } from './export';
import { listReviews } from './inbox';
import { listReviewLinks } from './links';
import { purgeLocations, purgeStaleReviews } from './purge';
import { readReview } from './read';
import { removeReply, sendReply } from './replies';
import {
  changeReplySettings,
  deleteSavedReply,
  listSavedReplies,
  readReplySettings,
  saveReply,
} from './settings';
import { suggestReply } from './suggest';
import { getReviewSummary } from './summary';
import { enqueueDueSyncs, startSync, syncReviews } from './sync';
import { getReviewSync, requestReviewSync } from './sync-status';

export const reviewsFeature: Feature = {
  routes: implement(reviewsApi, {
    'GET /reviews': ({ deps, actor, query }) => listReviews(deps, actor, query),
    'GET /reviews/summary': ({ deps, actor, query }) => getReviewSummary(deps, actor, query),
    'GET /reviews/export': ({ deps, actor, query }) => exportReviews(deps, actor, query),
    'GET /reviews/sync': ({ deps, actor, query }) => getReviewSync(deps, actor, query),
    'POST /reviews/sync': ({ deps, actor, body }) => requestReviewSync(deps, actor, body),
    'GET /reviews/links': ({ deps, actor, query }) => listReviewLinks(deps, actor, query),
    'GET /reviews/{reviewId}': ({ deps, actor, params }) =>
      deps.db.tenant(actor, (tx) => readReview(tx, params.reviewId)),
    'POST /reviews/{reviewId}/suggestion': ({ deps, actor, params, body }) =>
      suggestReply(deps, actor, params.reviewId, body.offered),
    'PUT /reviews/{reviewId}/draft': ({ deps, actor, params, body }) =>
      saveDraft(deps, actor, params.reviewId, body.text),
    'PUT /reviews/{reviewId}/reply': ({ deps, actor, params, body }) =>
      sendReply(deps, actor, params.reviewId, body),
    'DELETE /reviews/{reviewId}/reply': ({ deps, actor, params, query }) =>
      removeReply(deps, actor, params.reviewId, query.version),
    'DELETE /reviews/{reviewId}/approval': ({ deps, actor, params }) =>
      returnToWriter(deps, actor, params.reviewId),
    'PUT /reviews/{reviewId}/assignee': ({ deps, actor, params, body }) =>
      assignReply(deps, actor, params.reviewId, body.userId),
    'GET /reply-settings': ({ deps, actor }) => deps.db.tenant(actor, readReplySettings),
    'PATCH /reply-settings': ({ deps, actor, body }) => changeReplySettings(deps, actor, body),
    'GET /saved-replies': ({ deps, actor }) => listSavedReplies(deps, actor),
    'POST /saved-replies': ({ deps, actor, body }) => saveReply(deps, actor, body),
    'PUT /saved-replies/{savedReplyId}': ({ deps, actor, params, body }) =>
      saveReply(deps, actor, body, params.savedReplyId),
    'DELETE /saved-replies/{savedReplyId}': ({ deps, actor, params }) =>
      deleteSavedReply(deps, actor, params.savedReplyId),
  }),
  jobs: [
    onEvent(locationsActivated, 'start-reviews-sync', startSync),
    onEvent(locationsPurged, 'purge-location-reviews', purgeLocations),
    onJob(syncReviewsJob, syncReviews),
    onJob(sendReplyJob, deliverReply),
    onSchedule('* * * * *', 'sweep-review-syncs', enqueueDueSyncs),
    onSchedule('*/10 * * * *', 'fail-stalled-replies', failStalledReplies),
    onSchedule('0 * * * *', 'purge-reviews', purgeStaleReviews),
  ],
};
