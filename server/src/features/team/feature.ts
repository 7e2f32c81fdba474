import { teamApi } from '@local-seo/core/api/team';

import { implement, type Feature } from '../../platform/feature';
import { listActivity } from './activity-log';
import { createApiToken, listApiTokens, revokeApiToken } from './api-tokens';
import { matchList } from './group-list';
import {
  acceptInvitation,
  invite,
  listInvitations,
  previewInvitation,
  withdrawInvitation,
} from './invitations';
import { listMembers, removeMember, renameWorkspace, setAccess } from './members';

export const teamFeature: Feature = {
  routes: implement(teamApi, {
    'PATCH /workspace': ({ deps, actor, body }) => renameWorkspace(deps, actor, body.name),
    'POST /workspace/leave': ({ deps, actor }) => removeMember(deps, actor, actor.userId),
    'GET /members': ({ deps, actor }) => listMembers(deps, actor),
    'PUT /members/{userId}': ({ deps, actor, params, body }) =>
      setAccess(deps, actor, params.userId, body),
    'DELETE /members/{userId}': ({ deps, actor, params }) =>
      removeMember(deps, actor, params.userId),
    'GET /invitations': ({ deps, actor }) => listInvitations(deps, actor),
    'POST /invitations': ({ deps, actor, body }) => invite(deps, actor, body.name, body.access),
    'DELETE /invitations/{invitationId}': ({ deps, actor, params }) =>
      withdrawInvitation(deps, actor, params.invitationId),
    'POST /invitations/preview': ({ deps, body }) => previewInvitation(deps, body.token),
    'POST /invitations/accept': ({ deps, actor, body }) =>
      acceptInvitation(deps, actor, body.token),
    'GET /activity': ({ deps, actor, query }) => listActivity(deps, actor, query),
    'GET /api-tokens': ({ deps, actor }) => listApiTokens(deps, actor),
    'POST /api-tokens': ({ deps, actor, body }) => createApiToken(deps, actor, body.name),
    'DELETE /api-tokens/{apiTokenId}': ({ deps, actor, params }) =>
      revokeApiToken(deps, actor, params.apiTokenId),
    'POST /groups/match': ({ deps, actor, body }) => matchList(deps, actor, body),
  }),
};
