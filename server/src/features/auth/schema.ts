import { authProviders, platforms } from '@local-seo/core/api/auth';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { id, instant } from '../../platform/database/columns';
import { tenantPolicy } from '../../platform/database/tenancy';
import { memberKey, userId, users, workspaceId } from '../workspaces/schema';

/** A way to sign in. Identities are never matched by email. */
export const identities = pgTable(
  'identities',
  {
    provider: text({ enum: authProviders }).notNull(),
    sub: text().notNull(),
    userId: userId(),
    email: text(),
    /** What Apple needs to revoke its grant when the account is deleted. */
    revocationSealed: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.sub] }), index().on(table.userId)],
);

/** A signed-in device. */
export const sessions = pgTable(
  'sessions',
  {
    id: id(),
    userId: userId(),
    platform: text({ enum: platforms }).notNull(),
    deviceName: text().notNull(),
    createdAt: instant().notNull(),
    lastSeenAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** One trip to a provider: first found by its `state`, then by the ticket that it ends in. */
export const authFlows = pgTable('auth_flows', {
  id: id(),
  state: text().unique(),
  ticketDigest: text().unique(),
  provider: text({ enum: authProviders }).notNull(),
  intent: text({ enum: ['signIn', 'connect', 'link', 'staff'] }).notNull(),
  platform: text({ enum: platforms }).notNull(),
  returnTo: text().notNull(),
  challenge: text().notNull(),
  nonce: text().notNull(),
  /** Our PKCE verifier on the way out, and the provider's answer on the way back. */
  payloadSealed: text().notNull(),
  /** Who began connecting or linking. */
  userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  expiresAt: instant().notNull(),
});

/** Read-only access for a member's own tools. It sees what they see, and ends with their membership. */
export const apiTokens = pgTable(
  'api_tokens',
  {
    id: id(),
    workspaceId: workspaceId(),
    userId: userId(),
    name: text().notNull(),
    tokenDigest: text().notNull().unique(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  (table) => [memberKey('api_tokens_member', table), tenantPolicy()],
);
