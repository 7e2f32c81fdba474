import type { Connection } from '@local-seo/core/api/connections';
import { found } from '@local-seo/core/errors';
import { and, asc, eq, isNull, type SQL } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { DAY, later } from '../../platform/clock';
import type { Tx } from '../../platform/database/database';
import type { BusinessGrant } from '../../providers/google/oauth';
import type { Identity } from '../../providers/identity';
import { recordActivity } from '../workspaces/activity';
import { accessColumns } from './access';
import { connectionChanged, revokeGoogleJob } from './events';
import { purgeTime } from './retention';
import { connections } from './schema';

/** Makes or renews a connection. Returns null when the grant cannot keep one alive. */
export async function saveConnection(
  deps: Deps,
  tx: Tx,
  { workspaceId, userId }: { workspaceId: string; userId: string },
  identity: Identity,
  grant: BusinessGrant,
) {
  const tokens = { email: identity.email, ...accessColumns(deps, grant) };
  if (!grant.refreshToken) {
    const isSame = and(
      eq(connections.workspaceId, workspaceId),
      eq(connections.googleSub, identity.sub),
      isNull(connections.deadSince),
    );
    const [existing] = await tx.update(connections).set(tokens).where(isSame).returning();
    return existing?.id ?? null;
  }

  const set = {
    ...tokens,
    refreshTokenSealed: deps.secrets.seal(grant.refreshToken),
    connectedBy: userId,
    deadSince: null,
  };
  const [saved] = await tx
    .insert(connections)
    .values({ ...set, workspaceId, googleSub: identity.sub, createdAt: deps.clock.now() })
    .onConflictDoUpdate({ target: [connections.workspaceId, connections.googleSub], set })
    .returning({ workspaceId: connections.workspaceId, connectionId: connections.id });
  await deps.queue.publish(tx, connectionChanged, saved!);
  const entry = { kind: 'access', summary: 'connected a Google account' } as const;
  await recordActivity(deps, tx, { workspaceId, userId }, entry);
  return saved!.connectionId;
}

export async function listConnections({ db }: Deps, actor: Actor): Promise<Connection[]> {
  const rows = await db.tenant(actor, (tx) =>
    tx.select().from(connections).orderBy(asc(connections.createdAt)),
  );
  return rows.map(({ id, email, deadSince, repliesAllowedAt, createdAt }) => ({
    id,
    email,
    status: deadSince ? 'reconnect' : 'active',
    // The last daily fetch was up to a day before the refusal.
    purgeAt: deadSince && purgeTime(later(deadSince, -DAY)).toISOString(),
    repliesAllowedAt: repliesAllowedAt?.toISOString() ?? null,
    createdAt: createdAt.toISOString(),
  }));
}

export const allowReplies = (deps: Deps, actor: Actor, connectionId: string, allowed: boolean) =>
  deps.db.tenant(actor, async (tx) => {
    const [updated] = await tx
      .update(connections)
      .set({
        repliesAllowedAt: allowed ? deps.clock.now() : null,
        repliesAllowedBy: allowed ? actor.userId : null,
      })
      .where(eq(connections.id, connectionId))
      .returning({ id: connections.id });
    found(updated, 'connection');
    const summary = allowed ? 'allowed replies' : 'withdrew Allow replies';
    await recordActivity(deps, tx, actor, { kind: 'access', summary });
  });

/** Deletes connections at once, and leaves their revocation to a job. */
export async function removeConnections({ queue, secrets }: Deps, tx: Tx, which: SQL | undefined) {
  const removed = await tx.delete(connections).where(which).returning();
  for (const { id, workspaceId, googleSub, refreshTokenSealed } of removed) {
    await queue.publish(tx, connectionChanged, { workspaceId, connectionId: id });
    const revocation = { subSealed: secrets.seal(googleSub), tokenSealed: refreshTokenSealed };
    await queue.enqueue(tx, revokeGoogleJob, revocation);
  }
  return removed;
}

export const disconnect = (deps: Deps, actor: Actor, connectionId: string) =>
  deps.db.tenant(actor, async (tx) => {
    const [removed] = await removeConnections(deps, tx, eq(connections.id, connectionId));
    found(removed, 'connection');
    const entry = { kind: 'access', summary: 'disconnected a Google account' } as const;
    await recordActivity(deps, tx, actor, entry);
  });

/** Revoking ends every grant of that Google account, so it is left out while another is in use. */
export async function revokeUnlessShared(deps: Deps, googleSub: string, tokenSealed: string) {
  const isInUse = and(eq(connections.googleSub, googleSub), isNull(connections.deadSince));
  if ((await deps.db.system.$count(connections, isInUse)) > 0) return;
  await deps.google.oauth.revoke(deps.secrets.open(tokenSealed));
}
