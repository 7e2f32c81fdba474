import type { Access, Invitation } from '@local-seo/core/api/team';
import { AppError, found } from '@local-seo/core/errors';
import { and, asc, eq, gt, lte } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { DAY, later } from '../../platform/clock';
import { digest, randomToken } from '../../platform/secrets';
import { recordActivity } from '../workspaces/activity';
import { members, workspaces } from '../workspaces/schema';
import { assignGroups, checkGroups, describeAccess } from './members';
import { invitations } from './schema';

const INVITATION_LIFE = 7 * DAY;

const isOpen = ({ clock }: Deps) => gt(invitations.expiresAt, clock.now());
const hasToken = (deps: Deps, token: string) =>
  and(eq(invitations.tokenDigest, digest(token)), isOpen(deps));
const spent = () =>
  new AppError(
    'not_found',
    'This invitation was used, was withdrawn or has expired. Ask for a new link.',
  );

const toInvitation = ({
  id,
  name,
  role,
  groupIds,
  expiresAt,
}: typeof invitations.$inferSelect): Invitation => ({
  id,
  name,
  role,
  groupIds,
  expiresAt: expiresAt.toISOString(),
});

export const listInvitations = (deps: Deps, actor: Actor) =>
  deps.db.tenant(actor, async (tx) => {
    const rows = await tx
      .select()
      .from(invitations)
      .where(isOpen(deps))
      .orderBy(asc(invitations.expiresAt));
    return rows.map(toInvitation);
  });

export const invite = (deps: Deps, actor: Actor, name: string, access: Access) =>
  deps.db.tenant(actor, async (tx) => {
    await checkGroups(tx, actor.workspaceId, access);
    await tx.delete(invitations).where(lte(invitations.expiresAt, deps.clock.now()));
    const token = randomToken();
    const [row] = await tx
      .insert(invitations)
      .values({
        ...access,
        name,
        workspaceId: actor.workspaceId,
        invitedBy: actor.userId,
        tokenDigest: digest(token),
        expiresAt: later(deps.clock.now(), INVITATION_LIFE),
      })
      .returning();
    const summary = `invited someone as ${describeAccess(access)}`;
    await recordActivity(deps, tx, actor, { kind: 'access', summary });
    return { ...toInvitation(row!), url: `${deps.publicUrl}/invite/${token}` };
  });

export const withdrawInvitation = (deps: Deps, actor: Actor, invitationId: string) =>
  deps.db.tenant(actor, async (tx) => {
    const [row] = await tx.delete(invitations).where(eq(invitations.id, invitationId)).returning();
    found(row, 'invitation');
    await recordActivity(deps, tx, actor, { kind: 'access', summary: 'withdrew an invitation' });
  });

export async function previewInvitation(deps: Deps, token: string) {
  const [row] = await deps.db.system
    .select({
      workspaceName: workspaces.name,
      role: invitations.role,
      groupIds: invitations.groupIds,
    })
    .from(invitations)
    .innerJoin(workspaces, eq(workspaces.id, invitations.workspaceId))
    .where(hasToken(deps, token));
  if (!row) throw spent();
  return { workspaceName: row.workspaceName, role: row.role, limited: row.groupIds !== null };
}

export const acceptInvitation = (deps: Deps, { userId }: Actor, token: string) =>
  deps.db.system.transaction(async (tx) => {
    const [invitation] = await tx.delete(invitations).where(hasToken(deps, token)).returning();
    if (!invitation) throw spent();
    const { workspaceId, role, groupIds } = invitation;
    const member = { workspaceId, userId };
    const [joined] = await tx
      .insert(members)
      .values({ ...member, role, limited: groupIds !== null, joinedAt: deps.clock.now() })
      .onConflictDoNothing()
      .returning();
    // Throwing also keeps the link for the person that it was meant for.
    if (!joined) throw new AppError('conflict', 'You are already a member of this workspace.');
    await assignGroups(tx, member, groupIds);
    const summary = `joined as ${describeAccess(invitation)}`;
    await recordActivity(deps, tx, member, { kind: 'access', summary });
    return { workspaceId };
  });
