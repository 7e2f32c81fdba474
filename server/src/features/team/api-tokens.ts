import { AppError, found } from '@local-seo/core/errors';
import { and, asc, eq } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { digest, randomToken } from '../../platform/secrets';
import { API_TOKEN_PREFIX } from '../auth/authenticate';
import { apiTokens } from '../auth/schema';
import { recordActivity } from '../workspaces/activity';

const MAX_TOKENS = 50;

const isOwn = (actor: Actor) => eq(apiTokens.userId, actor.userId);

const describe = ({ id, name, createdAt, lastUsedAt }: typeof apiTokens.$inferSelect) => ({
  id,
  name,
  createdAt: createdAt.toISOString(),
  lastUsedAt: lastUsedAt?.toISOString() ?? null,
});

export const listApiTokens = ({ db }: Deps, actor: Actor) =>
  db.tenant(actor, async (tx) => {
    const rows = await tx
      .select()
      .from(apiTokens)
      .where(isOwn(actor))
      .orderBy(asc(apiTokens.createdAt));
    return rows.map(describe);
  });

export const createApiToken = (deps: Deps, actor: Actor, name: string) =>
  deps.db.tenant(actor, async (tx) => {
    if ((await tx.$count(apiTokens, isOwn(actor))) >= MAX_TOKENS) {
      throw new AppError('too_large', `You can have at most ${MAX_TOKENS} API tokens.`);
    }
    const { workspaceId, userId } = actor;
    const token = API_TOKEN_PREFIX + randomToken();
    const [row] = await tx
      .insert(apiTokens)
      .values({
        workspaceId,
        userId,
        name,
        tokenDigest: digest(token),
        createdAt: deps.clock.now(),
      })
      .returning();
    await recordActivity(deps, tx, actor, { kind: 'access', summary: 'made an API token' });
    return { ...describe(row!), token };
  });

export const revokeApiToken = (deps: Deps, actor: Actor, tokenId: string) =>
  deps.db.tenant(actor, async (tx) => {
    const [row] = await tx
      .delete(apiTokens)
      .where(and(isOwn(actor), eq(apiTokens.id, tokenId)))
      .returning();
    found(row, 'API token');
    await recordActivity(deps, tx, actor, { kind: 'access', summary: 'revoked an API token' });
  });
