import { asc, eq } from 'drizzle-orm';

import type { Tx } from '../../platform/database/database';
import { members, workspaces } from './schema';

export async function createWorkspace(
  tx: Tx,
  owner: { id: string; name: string | null },
  now: Date,
) {
  const name = owner.name ? `${owner.name.slice(0, 60)}’s workspace` : 'My workspace';
  const [workspace] = await tx
    .insert(workspaces)
    .values({ name, createdBy: owner.id, createdAt: now })
    .returning();
  const workspaceId = workspace!.id;
  await tx.insert(members).values({ workspaceId, userId: owner.id, role: 'owner', joinedAt: now });
  return workspaceId;
}

/** Oldest first, so that a user's own workspace leads. */
export const membershipsOf = (tx: Tx, userId: string) =>
  tx
    .select({
      id: workspaces.id,
      name: workspaces.name,
      createdBy: workspaces.createdBy,
      role: members.role,
    })
    .from(members)
    .innerJoin(workspaces, eq(workspaces.id, members.workspaceId))
    .where(eq(members.userId, userId))
    .orderBy(asc(members.joinedAt), asc(members.workspaceId));
