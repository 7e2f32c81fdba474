import { z } from 'zod';

import { roles } from '../roles';
import { idSchema, instantSchema, nameSchema } from './common';
import { defineApi } from './endpoint';

const accessFields = {
  role: z.enum(roles),
  /** Null for all locations. */
  groupIds: z.array(idSchema).max(2000).nullable(),
};

export const accessSchema = z
  .object(accessFields)
  .refine(({ role, groupIds }) => role !== 'owner' || !groupIds, {
    path: ['groupIds'],
    error: 'An owner sees all locations.',
  })
  .refine(({ groupIds }) => groupIds?.length !== 0, {
    path: ['groupIds'],
    error: 'Choose at least one group.',
  });
export type Access = z.output<typeof accessSchema>;

const memberSchema = z.object({
  userId: idSchema,
  name: z.string().nullable(),
  email: z.string().nullable(),
  ...accessFields,
});
export type Member = z.output<typeof memberSchema>;

const invitationSchema = z.object({
  id: idSchema,
  /** Who the link is meant for. Anyone who has it can use it, once. */
  name: z.string(),
  ...accessFields,
  expiresAt: instantSchema,
});
export type Invitation = z.output<typeof invitationSchema>;

export const activityKinds = ['reply', 'fix', 'order', 'access', 'location', 'report'] as const;
export type ActivityKind = (typeof activityKinds)[number];

const activitySchema = z.object({
  id: idSchema,
  kind: z.enum(activityKinds),
  /** Null once that person has deleted their account. */
  who: z.string().nullable(),
  summary: z.string(),
  locationTitle: z.string().nullable(),
  at: instantSchema,
});

const apiTokenSchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});

const groupMatchSchema = z.object({
  locationIds: z.array(idSchema),
  lines: z.array(
    z.object({
      text: z.string(),
      /** The titles of the locations that fit. Only a line with exactly one is used. */
      fits: z.array(z.string()),
    }),
  ),
});
export type GroupMatch = z.output<typeof groupMatchSchema>;

export const namedSchema = z.object({ name: nameSchema });
export const invitationInputSchema = z.object({ name: nameSchema, access: accessSchema });
export const MAX_LIST_BYTES = 5 * 1024 * 1024;

const tokenSchema = z.object({ token: z.string().max(100) });
const memberParams = z.object({ userId: idSchema });

export const teamApi = defineApi({
  'PATCH /workspace': { summary: 'Rename the workspace', access: 'owner', body: namedSchema },
  'POST /workspace/leave': { summary: 'Leave the workspace', access: 'self' },
  'GET /members': {
    summary: 'Members. A limited member does not see other limited ones',
    access: 'responder',
    response: z.array(memberSchema),
  },
  'PUT /members/{userId}': {
    summary: "Change a member's role and groups",
    access: 'owner',
    params: memberParams,
    body: accessSchema,
  },
  'DELETE /members/{userId}': {
    summary: 'Remove a member, with effect at once',
    access: 'owner',
    params: memberParams,
  },
  'GET /invitations': {
    summary: 'Invitations that are still open',
    access: 'owner',
    response: z.array(invitationSchema),
  },
  'POST /invitations': {
    summary: 'Make a single-use link that lasts 7 days. It is shown only now',
    access: 'owner',
    body: invitationInputSchema,
    perMinute: 60,
    response: invitationSchema.extend({ url: z.url() }),
  },
  'DELETE /invitations/{invitationId}': {
    summary: 'Withdraw an invitation',
    access: 'owner',
    params: z.object({ invitationId: idSchema }),
  },
  'POST /invitations/preview': {
    summary: 'What an invitation link offers',
    access: 'public',
    body: tokenSchema,
    perMinute: 60,
    response: z.object({ workspaceName: z.string(), role: z.enum(roles), limited: z.boolean() }),
  },
  'POST /invitations/accept': {
    summary: 'Join the workspace of an invitation link',
    access: 'self',
    body: tokenSchema,
    perMinute: 60,
    response: z.object({ workspaceId: idSchema }),
  },
  'GET /activity': {
    summary: 'Who did what, newest first',
    access: 'manager',
    wholeWorkspace: true,
    query: z.object({ kind: z.enum(activityKinds).optional(), after: idSchema.optional() }),
    response: z.object({ entries: z.array(activitySchema), next: idSchema.nullable() }),
  },
  'GET /api-tokens': {
    summary: 'Your read-only API tokens for this workspace',
    access: 'self',
    response: z.array(apiTokenSchema),
  },
  'POST /api-tokens': {
    summary: 'Make a read-only API token. It is shown only now',
    access: 'self',
    body: namedSchema,
    response: apiTokenSchema.extend({ token: z.string() }),
  },
  'DELETE /api-tokens/{apiTokenId}': {
    summary: 'Revoke an API token',
    access: 'self',
    params: z.object({ apiTokenId: idSchema }),
  },
  'POST /groups/match': {
    summary: 'Match a pasted or uploaded list of store codes or names to locations',
    access: 'manager',
    wholeWorkspace: true,
    body: z.union([z.object({ text: z.string() }), z.object({ file: z.base64() })]),
    maxBodyBytes: MAX_LIST_BYTES * 1.5,
    perMinute: 120,
    response: groupMatchSchema,
  },
});
