import { growthApi } from '@local-seo/core/api/growth';

import { implement, onEvent, onJob, onSchedule, type Feature } from '../../platform/feature';
import { orderPaid } from '../orders/events';
import { answerListing, reviewDraft } from './answers';
import { openLines, orderContent, orderLinks } from './buying';
import { orderCitations, quoteCitations } from './buying-citations';
import { proveJob } from './events';
import { enqueueDueProofs, proveWork } from './proof';
import {
  getCitationSet,
  getPiece,
  listCitationSets,
  listContent,
  listLinks,
  listWorkOrders,
} from './service';

export const growthFeature: Feature = {
  routes: implement(growthApi, {
    'GET /growth': ({ deps, actor, query }) => listWorkOrders(deps, actor, query),
    'GET /growth/citations': ({ deps, actor, query }) => listCitationSets(deps, actor, query),
    'GET /growth/citations/{setId}': ({ deps, actor, params }) =>
      getCitationSet(deps, actor, params.setId),
    'GET /growth/citation-quote': ({ deps, actor, query }) => quoteCitations(deps, actor, query),
    'POST /growth/citations': ({ deps, actor, body }) => orderCitations(deps, actor, body),
    'POST /growth/listings/{lineId}/answer': ({ deps, actor, params, body }) =>
      answerListing(deps, actor, params.lineId, body.message),
    'GET /growth/links': ({ deps, actor, query }) => listLinks(deps, actor, query),
    'POST /growth/links': ({ deps, actor, body }) => orderLinks(deps, actor, body),
    'GET /growth/content': ({ deps, actor, query }) => listContent(deps, actor, query),
    'POST /growth/content': ({ deps, actor, body }) => orderContent(deps, actor, body),
    'GET /growth/content/{lineId}': ({ deps, actor, params }) =>
      getPiece(deps, actor, params.lineId),
    'POST /growth/content/{lineId}/review': ({ deps, actor, params, body }) =>
      reviewDraft(deps, actor, params.lineId, body),
  }),
  jobs: [
    onEvent(orderPaid, 'open-growth-lines', openLines),
    onJob(proveJob, proveWork),
    onSchedule('*/10 * * * *', 'sweep-proofs', enqueueDueProofs),
  ],
};
