import { connectionsApi } from '@local-seo/core/api/connections';

import { implement, onJob, type Feature } from '../../platform/feature';
import { revokeGoogleJob } from './events';
import { allowReplies, disconnect, listConnections, revokeUnlessShared } from './service';

export const connectionsFeature: Feature = {
  routes: implement(connectionsApi, {
    'GET /connections': ({ deps, actor }) => listConnections(deps, actor),
    'PUT /connections/{connectionId}/replies': ({ deps, actor, params, body }) =>
      allowReplies(deps, actor, params.connectionId, body.allowed),
    'DELETE /connections/{connectionId}': ({ deps, actor, params }) =>
      disconnect(deps, actor, params.connectionId),
  }),
  jobs: [
    onJob(revokeGoogleJob, (deps, { subSealed, tokenSealed }) =>
      revokeUnlessShared(deps, deps.secrets.open(subSealed), tokenSealed),
    ),
  ],
};
