import { roles } from '@local-seo/core/roles';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { id, instant } from '../../platform/database/columns';
import { tenantPolicy, unlimited } from '../../platform/database/tenancy';
import { userId, workspaceId } from '../workspaces/schema';

export const invitations = pgTable(
  'invitations',
  {
    id: id(),
    workspaceId: workspaceId(),
    invitedBy: userId(),
    name: text().notNull(),
    role: text({ enum: roles }).notNull(),
    groupIds: uuid().array(),
    tokenDigest: text().notNull().unique(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.workspaceId), tenantPolicy(unlimited)],
);
