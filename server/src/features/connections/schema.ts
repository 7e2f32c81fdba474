import { index, pgTable, text, unique } from 'drizzle-orm/pg-core';

import { id, instant } from '../../platform/database/columns';
import { tenantPolicy } from '../../platform/database/tenancy';
import { byUser, workspaceId } from '../workspaces/schema';

/** A Google account whose business profiles a workspace may read. */
export const connections = pgTable(
  'connections',
  {
    id: id(),
    workspaceId: workspaceId(),
    googleSub: text().notNull(),
    email: text(),
    connectedBy: byUser(),
    refreshTokenSealed: text().notNull(),
    accessTokenSealed: text().notNull(),
    accessExpiresAt: instant().notNull(),
    /** Since when Google has refused the grant. */
    deadSince: instant(),
    repliesAllowedAt: instant(),
    repliesAllowedBy: byUser(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.workspaceId, table.googleSub),
    index().on(table.googleSub),
    tenantPolicy(),
  ],
);
