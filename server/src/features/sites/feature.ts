import { sitesApi } from '@local-seo/core/api/sites';

import { implement, onEvent, onJob, onSchedule, type Feature } from '../../platform/feature';
import { locationsPurged } from '../locations/events';
import { cancelCrawl, queueWeeklyCrawls, releaseCrashedCrawls, startCrawl } from './crawl-lock';
import { crawlJob } from './events';
import { exportIssues } from './export';
import { editProposal, getIssue, ignoreIssues, listIssueGroups, listIssues } from './issues';
import { purgeProfileIssues } from './purge';
import { getReport } from './report';
import { runCrawl } from './run-crawl';
import { addSite, getSite, listSites, removeSite, updateSite } from './service';

export const sitesFeature: Feature = {
  routes: implement(sitesApi, {
    'GET /sites': ({ deps, actor, query }) => listSites(deps, actor, query),
    'POST /sites': ({ deps, actor, body }) => addSite(deps, actor, body),
    'GET /sites/{siteId}': ({ deps, actor, params }) => getSite(deps, actor, params.siteId),
    'PATCH /sites/{siteId}': ({ deps, actor, params, body }) =>
      updateSite(deps, actor, params.siteId, body),
    'DELETE /sites/{siteId}': ({ deps, actor, params }) => removeSite(deps, actor, params.siteId),
    'POST /sites/{siteId}/crawl': ({ deps, actor, params }) =>
      startCrawl(deps, actor, params.siteId),
    'DELETE /sites/{siteId}/crawl': ({ deps, actor, params }) =>
      cancelCrawl(deps, actor, params.siteId),
    'GET /sites/{siteId}/report': ({ deps, actor, params }) =>
      getReport(deps, actor, params.siteId),
    'GET /sites/{siteId}/issue-groups': ({ deps, actor, params, query }) =>
      listIssueGroups(deps, actor, params.siteId, query.view),
    'GET /sites/{siteId}/issues': ({ deps, actor, params, query }) =>
      listIssues(deps, actor, params.siteId, query),
    'GET /sites/{siteId}/issues.csv': ({ deps, actor, params }) =>
      exportIssues(deps, actor, params.siteId),
    'POST /sites/{siteId}/ignore': ({ deps, actor, params, body }) =>
      ignoreIssues(deps, actor, params.siteId, body),
    'GET /issues/{issueId}': ({ deps, actor, params }) => getIssue(deps, actor, params.issueId),
    'PATCH /issues/{issueId}': ({ deps, actor, params, body }) =>
      editProposal(deps, actor, params.issueId, body.proposedValue),
  }),
  jobs: [
    onJob(crawlJob, runCrawl),
    onEvent(locationsPurged, 'purge-profile-issues', purgeProfileIssues),
    onSchedule('* * * * *', 'release-crashed-crawls', releaseCrashedCrawls),
    onSchedule('* * * * *', 'queue-weekly-crawls', queueWeeklyCrawls),
  ],
};
