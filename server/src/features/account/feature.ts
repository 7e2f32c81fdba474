import { accountApi } from '@local-seo/core/api/account';
import { deleteCookie } from 'hono/cookie';

import { implement, onJob, type Feature } from '../../platform/feature';
import { SESSION_COOKIE } from '../auth/sessions';
import { deleteAccount } from './deletion';
import { revokeAppleJob } from './events';
import { exportAccount } from './export';
import { getAccount, revokeDevice } from './service';

export const accountFeature: Feature = {
  routes: implement(accountApi, {
    'GET /account': ({ deps, actor }) => getAccount(deps, actor),
    'DELETE /account/devices/{deviceId}': ({ deps, actor, params }) =>
      revokeDevice(deps, actor, params.deviceId),
    'GET /account/export': ({ deps, actor }) => exportAccount(deps, actor),
    'POST /account/delete': async ({ deps, actor, body, http }) => {
      await deleteAccount(deps, actor, body.sharedWorkspaceIds);
      deleteCookie(http, SESSION_COOKIE);
    },
  }),
  jobs: [
    onJob(revokeAppleJob, async ({ apple, secrets }, { revocationSealed }) =>
      apple?.revoke(secrets.open(revocationSealed)),
    ),
  ],
};
