import type { Account } from '@local-seo/core/api/account';
import { found } from '@local-seo/core/errors';
import { and, count, desc, eq, inArray, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import type { Tx } from '../../platform/database/database';
import { identities, sessions } from '../auth/schema';
import { members, workspaces } from '../workspaces/schema';

export const ownedWorkspaceIds = (tx: Tx, userId: string) =>
  tx
    .select({ id: members.workspaceId })
    .from(members)
    .where(and(eq(members.userId, userId), eq(members.role, 'owner')));

/** The workspaces that would be left without an owner. */
export const soleOwnerships = (tx: Tx, userId: string) =>
  tx
    .select({ id: workspaces.id, name: workspaces.name, members: count() })
    .from(workspaces)
    .innerJoin(members, eq(members.workspaceId, workspaces.id))
    .where(inArray(workspaces.id, ownedWorkspaceIds(tx, userId)))
    .groupBy(workspaces.id)
    .having(sql`count(*) filter (where ${members.role} = 'owner') = 1`);

export async function getAccount({ db: { system } }: Deps, actor: Actor): Promise<Account> {
  const devices = await system
    .select()
    .from(sessions)
    .where(eq(sessions.userId, actor.userId))
    .orderBy(desc(sessions.lastSeenAt));
  return {
    identities: await system
      .select({ provider: identities.provider, email: identities.email })
      .from(identities)
      .where(eq(identities.userId, actor.userId)),
    devices: devices.map(({ id, deviceName, platform, lastSeenAt }) => ({
      id,
      name: deviceName,
      platform,
      lastSeenAt: lastSeenAt.toISOString(),
      current: id === actor.sessionId,
    })),
    sharedWorkspaces: (await soleOwnerships(system, actor.userId)).filter(
      (owned) => owned.members > 1,
    ),
  };
}

export async function revokeDevice({ db }: Deps, actor: Actor, deviceId: string) {
  const isIt = and(eq(sessions.id, deviceId), eq(sessions.userId, actor.userId));
  found((await db.system.delete(sessions).where(isIt).returning())[0], 'device');
}
