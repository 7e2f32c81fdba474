import { z } from 'zod';

import { authProviders, platforms } from './auth';
import { idSchema, instantSchema } from './common';
import { defineApi } from './endpoint';

const accountSchema = z.object({
  identities: z.array(z.object({ provider: z.enum(authProviders), email: z.string().nullable() })),
  devices: z.array(
    z.object({
      id: idSchema,
      name: z.string(),
      platform: z.enum(platforms),
      lastSeenAt: instantSchema,
      current: z.boolean(),
    }),
  ),
  /** Workspaces with other members and no other owner. Each is handed over, or goes with the account. */
  sharedWorkspaces: z.array(z.object({ id: idSchema, name: z.string(), members: z.int() })),
});
export type Account = z.output<typeof accountSchema>;

export const accountApi = defineApi({
  'GET /account': {
    summary: 'Your ways to sign in, devices and shared workspaces',
    access: 'self',
    response: accountSchema,
  },
  'DELETE /account/devices/{deviceId}': {
    summary: 'Sign a device out',
    access: 'self',
    params: z.object({ deviceId: idSchema }),
  },
  'GET /account/export': {
    summary: 'Your data, and that of the workspaces that you own',
    access: 'self',
    perMinute: 5,
    file: 'application/zip',
  },
  'POST /account/delete': {
    summary: 'Delete your account and the workspaces that only you own',
    access: 'self',
    body: z.object({
      confirm: z.literal('delete'),
      /** Every one of `sharedWorkspaces` must be named, to show that it is meant. */
      sharedWorkspaceIds: z.array(idSchema).max(1000).default([]),
    }),
  },
});
