import { scoreApi } from '@local-seo/core/api/score';

import { implement, onEvent, type Feature } from '../../platform/feature';
import { metricsSynced } from '../performance/events';
import { reviewsChanged } from '../reviews/events';
import { recomputeScores, recomputeScoresAndSwings } from './recompute';
import { getScore } from './service';

export const scoreFeature: Feature = {
  routes: implement(scoreApi, {
    'GET /score': ({ deps, actor, query }) => getScore(deps, actor, query),
  }),
  jobs: [
    onEvent(metricsSynced, 'score-metrics', recomputeScoresAndSwings, { concurrency: 2 }),
    onEvent(reviewsChanged, 'score-reviews', recomputeScores),
  ],
};
