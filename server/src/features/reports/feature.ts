import { reportsApi } from '@local-seo/core/api/reports';

import { implement, onJob, onSchedule, type Feature } from '../../platform/feature';
import { readBrand, saveBrand, saveLogo } from './brand';
import { downloadCsv, downloadPdf, downloadZip } from './downloads';
import { listEmails, scheduleEmail, stopEmail } from './emails';
import { sendEmailJob } from './events';
import { createLink, deleteExpiredLinks, listLinks, revokeLink } from './links';
import { clientPages, unsubscribePages } from './public-pages';
import { enqueueDueEmails, sendDueEmail, sendSample } from './send-email';

export const reportsFeature: Feature = {
  routes: implement(reportsApi, {
    'GET /reports/pdf': ({ deps, actor, query }) => downloadPdf(deps, actor, query),
    'GET /reports/zip': ({ deps, actor, query }) => downloadZip(deps, actor, query),
    'GET /reports/csv': ({ deps, actor, query }) => downloadCsv(deps, actor, query),
    'GET /report-brand': ({ deps, actor }) => deps.db.tenant(actor, readBrand),
    'PUT /report-brand': ({ deps, actor, body }) => saveBrand(deps, actor, body),
    'PUT /report-brand/logo': ({ deps, actor, body }) => saveLogo(deps, actor, body.base64),
    'GET /report-links': ({ deps, actor }) => listLinks(deps, actor),
    'POST /report-links': ({ deps, actor, body }) => createLink(deps, actor, body),
    'DELETE /report-links/{reportLinkId}': ({ deps, actor, params }) =>
      revokeLink(deps, actor, params.reportLinkId),
    'GET /report-emails': ({ deps, actor }) => listEmails(deps, actor),
    'POST /report-emails': ({ deps, actor, body }) => scheduleEmail(deps, actor, body),
    'POST /report-emails/{reportEmailId}/sample': ({ deps, actor, params }) =>
      sendSample(deps, actor, params.reportEmailId),
    'DELETE /report-emails/{reportEmailId}': ({ deps, actor, params }) =>
      stopEmail(deps, actor, params.reportEmailId),
  }),
  jobs: [
    onJob(sendEmailJob, sendDueEmail),
    onSchedule('5 * * * *', 'sweep-report-emails', enqueueDueEmails),
    onSchedule('35 * * * *', 'purge-report-links', deleteExpiredLinks),
  ],
  mount(app, deps) {
    app.route('/shared', clientPages(deps));
    app.route('/unsubscribe', unsubscribePages(deps));
  },
};
