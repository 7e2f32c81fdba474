import { z } from 'zod';

import { idSchema, instantSchema } from './common';
import { defineApi } from './endpoint';

const connectionSchema = z.object({
  id: idSchema,
  email: z.string().nullable(),
  status: z.enum(['active', 'reconnect']),
  /** When a dead connection's Google data will be removed, unless it is reconnected. */
  purgeAt: instantSchema.nullable(),
  repliesAllowedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Connection = z.output<typeof connectionSchema>;

const params = z.object({ connectionId: idSchema });

export const connectionsApi = defineApi({
  'GET /connections': {
    summary: 'Connected Google accounts and their health',
    access: 'viewer',
    wholeWorkspace: true,
    response: z.array(connectionSchema),
  },
  'PUT /connections/{connectionId}/replies': {
    summary: 'Grant or withdraw Allow replies',
    access: 'manager',
    wholeWorkspace: true,
    params,
    body: z.object({ allowed: z.boolean() }),
  },
  'DELETE /connections/{connectionId}': {
    summary: 'Disconnect a Google account. Its locations stop syncing',
    access: 'manager',
    wholeWorkspace: true,
    params,
  },
});
