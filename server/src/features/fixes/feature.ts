import { cmsApi } from '@local-seo/core/api/cms';
import { fixesApi } from '@local-seo/core/api/fixes';

import { implement, onEvent, onJob, onSchedule, type Feature } from '../../platform/feature';
import { orderPaid } from '../orders/events';
import { crawlStored, siteRemoved } from '../sites/events';
import { dropFix, overwriteFix, publishFixes, retryFixes, undoFix } from './actions';
import { APPROVAL_PATH, finishApproval, handleApproval, startApproval } from './approval';
import {
  connect,
  disconnect,
  getConnection,
  suggestConnection,
  testConnection,
} from './connection';
import { revokeCmsJob, runFixesJob, wakeFixesJob } from './events';
import { listFixes } from './listing';
import { fulfil, refundUnused } from './payment';
import { pluginZip } from './plugin-zip';
import { previewFixes } from './preview';
import { revokeCms } from './revocation';
import { markReopened, runFixes, sweepFixes, wakeFixes } from './run';
import { resumeFixes, startFixes } from './start';

const cmsRoutes = implement(cmsApi, {
  'GET /sites/{siteId}/cms': ({ deps, actor, params }) => getConnection(deps, actor, params.siteId),
  'GET /sites/{siteId}/cms/suggestion': ({ deps, actor, params }) =>
    suggestConnection(deps, actor, params.siteId),
  'PUT /sites/{siteId}/cms': ({ deps, actor, params, body }) =>
    connect(deps, actor, params.siteId, body),
  'POST /sites/{siteId}/cms/test': ({ deps, actor, params }) =>
    testConnection(deps, actor, params.siteId),
  'DELETE /sites/{siteId}/cms': ({ deps, actor, params }) => disconnect(deps, actor, params.siteId),
  'POST /sites/{siteId}/cms/approval': ({ deps, actor, params, body }) =>
    startApproval(deps, actor, params.siteId, body),
  'POST /sites/{siteId}/cms/approval/finish': ({ deps, actor, params, body }) =>
    finishApproval(deps, actor, params.siteId, body.ticket),
  'GET /cms/wordpress-plugin': pluginZip,
});

const fixRoutes = implement(fixesApi, {
  'GET /sites/{siteId}/fixes/preview': ({ deps, actor, params, query }) =>
    previewFixes(deps, actor, params.siteId, query),
  'POST /sites/{siteId}/fixes': ({ deps, actor, params, body }) =>
    startFixes(deps, actor, params.siteId, body),
  'POST /sites/{siteId}/fixes/resume': ({ deps, actor, params, body }) =>
    resumeFixes(deps, actor, params.siteId, body.platform),
  'GET /sites/{siteId}/fixes': ({ deps, actor, params, query }) =>
    listFixes(deps, actor, params.siteId, query),
  'POST /sites/{siteId}/fixes/retry': ({ deps, actor, params, body }) =>
    retryFixes(deps, actor, params.siteId, body.fixId),
  'POST /sites/{siteId}/fixes/publish': ({ deps, actor, params, body }) =>
    publishFixes(deps, actor, params.siteId, body.fixId),
  'POST /fixes/{fixId}/overwrite': ({ deps, actor, params }) =>
    overwriteFix(deps, actor, params.fixId),
  'POST /fixes/{fixId}/undo': ({ deps, actor, params, body }) =>
    undoFix(deps, actor, params.fixId, body.overwrite),
  'DELETE /fixes/{fixId}': ({ deps, actor, params }) => dropFix(deps, actor, params.fixId),
});

export const fixesFeature: Feature = {
  routes: [...cmsRoutes, ...fixRoutes],
  jobs: [
    onJob(runFixesJob, runFixes),
    onJob(wakeFixesJob, wakeFixes),
    onJob(revokeCmsJob, revokeCms),
    onSchedule('* * * * *', 'sweep-fixes', sweepFixes),
    onEvent(orderPaid, 'fulfil-auto-fix', fulfil, { retries: 60 }),
    onEvent(siteRemoved, 'refund-unused-auto-fix', refundUnused),
    onEvent(crawlStored, 'mark-reopened-fixes', (deps, { reopenedIssueIds, ...scope }) =>
      markReopened(deps, scope, reopenedIssueIds),
    ),
  ],
  mount(app, deps) {
    app.get(APPROVAL_PATH, (http) => {
      http.header('Cache-Control', 'no-store');
      return http.redirect(handleApproval(deps, http.req.query()));
    });
  },
};
