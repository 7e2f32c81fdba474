import { explainChange } from '@local-seo/core/answers/change';
import { answersApi } from '@local-seo/core/api/answers';

import { implement, onEvent, onJob, onSchedule, type Feature } from '../../platform/feature';
import { locationsActivated, profileChanged } from '../locations/events';
import { loadPeriod } from '../performance/service';
import { getAttention } from './attention';
import { syncTermsJob } from './events';
import { exportLocationTable, getLocationTable } from './location-table';
import { getProfileWatch, noteProfileChange, purgeProfileChanges } from './profile-watch';
import { getSearchTerms } from './search-terms';
import { enqueueDueTerms, makeTermsDue, purgeStaleTerms, syncTerms } from './sync-terms';
import { listWorkEvents } from './work-events';

export const answersFeature: Feature = {
  routes: implement(answersApi, {
    'GET /answers/attention': ({ deps, actor, query }) => getAttention(deps, actor, query),
    'GET /answers/change': async ({ deps, actor, query }) => ({
      explained: explainChange((await loadPeriod(deps, actor, query)).locations, query.metric),
    }),
    'GET /answers/events': ({ deps, actor, query }) => listWorkEvents(deps, actor, query),
    'GET /answers/search-terms': ({ deps, actor, query }) => getSearchTerms(deps, actor, query),
    'GET /answers/profiles': ({ deps, actor, query }) => getProfileWatch(deps, actor, query),
    'GET /answers/locations': ({ deps, actor, query }) => getLocationTable(deps, actor, query),
    'GET /answers/locations/export': ({ deps, actor, query }) =>
      exportLocationTable(deps, actor, query),
  }),
  jobs: [
    onEvent(profileChanged, 'note-profile-change', noteProfileChange),
    onSchedule('0 * * * *', 'purge-profile-changes', purgeProfileChanges),
    onEvent(locationsActivated, 'resume-search-terms', makeTermsDue),
    onJob(syncTermsJob, syncTerms),
    onSchedule('* * * * *', 'sweep-search-terms', enqueueDueTerms),
    onSchedule('0 * * * *', 'purge-search-terms', purgeStaleTerms),
  ],
};
