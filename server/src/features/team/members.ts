import type { Access, Member } from '@local-seo/core/api/team';
import { AppError, found } from '@local-seo/core/errors';
import { and, asc, eq, inArray, or } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { identities } from '../auth/schema';
import { connections } from '../connections/schema';
import { removeConnections } from '../connections/service';
import { groups, memberGroups } from '../locations/schema';
import { recordActivity } from '../workspaces/activity';
import { members, users, workspaces } from '../workspaces/schema';
import { ensureWorkspace } from '../workspaces/service';
import { invitations } from './schema';

interface Membership {
  workspaceId: string;
  userId: string;
}

const isMember = ({ workspaceId, userId }: Membership) =>
  and(eq(members.workspaceId, workspaceId), eq(members.userId, userId));

export const describeAccess = ({ role, groupIds }: Access) =>
  groupIds ? `${role} of ${groupIds.length === 1 ? '1 group' : `${groupIds.length} groups`}` : role;

export const listMembers = ({ db }: Deps, actor: Actor): Promise<Member[]> =>
  db.tenant(actor, async (tx) => {
    // One client of an agency must not learn of another.
    const mayKnow = or(eq(members.limited, false), eq(members.userId, actor.userId));
    const rows = await tx
      .select({
        userId: users.id,
        name: users.name,
        email: users.email,
        role: members.role,
        limited: members.limited,
      })
      .from(members)
      .innerJoin(users, eq(users.id, members.userId))
      .where(actor.limits ? mayKnow : undefined)
      .orderBy(asc(members.joinedAt));
    const assigned = await tx.select().from(memberGroups);
    const groupsOf = (userId: string) =>
      actor.limits?.groupIds ??
      assigned.filter((row) => row.userId === userId).map((row) => row.groupId);
    return rows.map(({ limited, ...member }) => ({
      ...member,
      groupIds: limited ? groupsOf(member.userId) : null,
    }));
  });

/** Those of the ids that are groups of this workspace. */
async function existingGroups(tx: Tx, workspaceId: string, groupIds: string[]) {
  const isOne = and(eq(groups.workspaceId, workspaceId), anyOf(groups.id, groupIds));
  return (await tx.select({ id: groups.id }).from(groups).where(isOne)).map(({ id }) => id);
}

export async function checkGroups(tx: Tx, workspaceId: string, { groupIds }: Access) {
  if (
    groupIds &&
    (await existingGroups(tx, workspaceId, groupIds)).length < new Set(groupIds).size
  ) {
    throw new AppError('not_found', 'One of those groups no longer exists.');
  }
}

export async function assignGroups(
  tx: Tx,
  { workspaceId, userId }: Membership,
  groupIds: string[] | null,
) {
  await tx
    .delete(memberGroups)
    .where(and(eq(memberGroups.workspaceId, workspaceId), eq(memberGroups.userId, userId)));
  const rows = (await existingGroups(tx, workspaceId, groupIds ?? [])).map((groupId) => ({
    workspaceId,
    userId,
    groupId,
  }));
  if (rows.length > 0) await tx.insert(memberGroups).values(rows);
}

/** Makes changes to a workspace's members wait for each other, so that an owner always remains. */
export const lockWorkspace = (tx: Tx, workspaceId: string) =>
  tx
    .select({ id: workspaces.id })
    .from(workspaces)
    .where(eq(workspaces.id, workspaceId))
    .for('no key update');

async function changeMember(tx: Tx, member: Membership, change: () => Promise<unknown>) {
  const { workspaceId, userId } = member;
  await lockWorkspace(tx, workspaceId);
  const [row] = await tx.select().from(members).where(isMember(member));
  found(row, 'member');
  await change();

  const isOwner = and(eq(members.workspaceId, workspaceId), eq(members.role, 'owner'));
  const owners = await tx.select({ userId: members.userId }).from(members).where(isOwner);
  if (owners.length === 0) {
    throw new AppError('conflict', 'A workspace needs an owner. Make someone else an owner first.');
  }
  // Their open links would let them back in.
  if (!owners.some((owner) => owner.userId === userId)) {
    await tx
      .delete(invitations)
      .where(and(eq(invitations.workspaceId, workspaceId), eq(invitations.invitedBy, userId)));
  }
}

export const setAccess = (deps: Deps, actor: Actor, userId: string, access: Access) =>
  deps.db.tenant(actor, async (tx) => {
    const member = { workspaceId: actor.workspaceId, userId };
    await changeMember(tx, member, async () => {
      await checkGroups(tx, actor.workspaceId, access);
      await tx
        .update(members)
        .set({ role: access.role, limited: access.groupIds !== null })
        .where(isMember(member));
      await assignGroups(tx, member, access.groupIds);
    });
    const summary = `changed access to ${describeAccess(access)} for`;
    await recordActivity(deps, tx, actor, { kind: 'access', summary, aboutUserId: userId });
  });

/** Connections through a Google account that is this person's own way to sign in. */
export const personalConnections = (tx: Tx, userId: string) =>
  inArray(
    connections.googleSub,
    tx
      .select({ sub: identities.sub })
      .from(identities)
      .where(and(eq(identities.userId, userId), eq(identities.provider, 'google'))),
  );

/** Their own Google account goes with them: they could no longer disconnect it. */
export const removeMember = (deps: Deps, actor: Actor, userId: string) =>
  // It reaches outside the workspace, to the person's identities and other memberships.
  deps.db.system.transaction(async (tx) => {
    const member = { workspaceId: actor.workspaceId, userId };
    await changeMember(tx, member, () => tx.delete(members).where(isMember(member)));
    await removeConnections(
      deps,
      tx,
      and(eq(connections.workspaceId, actor.workspaceId), personalConnections(tx, userId)),
    );
    await ensureWorkspace(tx, userId, deps.clock.now());
    const entry =
      userId === actor.userId
        ? { summary: 'left the workspace' }
        : { summary: 'removed', aboutUserId: userId };
    await recordActivity(deps, tx, actor, { kind: 'access', ...entry });
  });

export const renameWorkspace = ({ db }: Deps, actor: Actor, name: string) =>
  db.tenant(actor, async (tx) => {
    await tx.update(workspaces).set({ name });
  });
