import { and, asc, eq } from 'drizzle-orm';

import type { Tx } from '../../platform/database/database';
import { members, users, workspaces } from './schema';

async function defaultName(tx: Tx, userId: string) {
  const [user] = await tx.select().from(users).where(eq(users.id, userId));
  return user?.name ? `${user.name.slice(0, 60)}’s workspace` : 'My workspace';
}

/** Everyone has a workspace: at first sign-in, and again after leaving their last. */
export async function ensureWorkspace(tx: Tx, userId: string, now: Date) {
  if ((await tx.$count(members, eq(members.userId, userId))) > 0) return;
  const name = await defaultName(tx, userId);
  const [workspace] = await tx
    .insert(workspaces)
    .values({ name, createdBy: userId, createdAt: now })
    .returning();
  await tx
    .insert(members)
    .values({ workspaceId: workspace!.id, userId, role: 'owner', joinedAt: now });
}

/** A workspace that outlives its maker's account must not go on bearing their name. */
export async function removeMakersName(tx: Tx, userId: string) {
  const name = await defaultName(tx, userId);
  await tx
    .update(workspaces)
    .set({ name: 'Shared workspace' })
    .where(and(eq(workspaces.createdBy, userId), eq(workspaces.name, name)));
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
