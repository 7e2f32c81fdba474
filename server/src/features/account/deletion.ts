import { AppError } from '@local-seo/core/errors';
import { and, eq, inArray, like, ne, or } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { anyOf } from '../../platform/database/columns';
import { rateLimits } from '../../platform/schema';
import { identities } from '../auth/schema';
import { connections } from '../connections/schema';
import { removeConnections } from '../connections/service';
import { removeCmsConnections } from '../fixes/revocation';
import { cmsConnections } from '../fixes/schema';
import { closeOrders } from '../orders/closing';
import { orders } from '../orders/schema';
import { lockWorkspace, personalConnections } from '../team/members';
import { members, users, workspaces } from '../workspaces/schema';
import { ensureWorkspace, removeMakersName } from '../workspaces/service';
import { revokeAppleJob } from './events';
import { ownedWorkspaceIds, soleOwnerships } from './service';

/** One transaction. Refunds and revocations follow as jobs, so no provider's outage can stop it. */
export const deleteAccount = (deps: Deps, { userId }: Actor, sharedWorkspaceIds: string[]) =>
  deps.db.system.transaction(async (tx) => {
    for (const { id } of await ownedWorkspaceIds(tx, userId)) await lockWorkspace(tx, id);
    const owned = await soleOwnerships(tx, userId);
    if (owned.some(({ id, members }) => members > 1 && !sharedWorkspaceIds.includes(id))) {
      throw new AppError('handover_required');
    }
    const workspaceIds = owned.map(({ id }) => id);
    const ordered = await tx
      .select({ id: orders.id })
      .from(orders)
      .where(anyOf(orders.workspaceId, workspaceIds));
    for (const id of workspaceIds) await closeOrders(deps, tx, id);
    await removeCmsConnections(deps, tx, anyOf(cmsConnections.workspaceId, workspaceIds));

    const memberOf = tx
      .select({ id: members.workspaceId })
      .from(members)
      .where(eq(members.userId, userId));
    const isPersonal = and(
      inArray(connections.workspaceId, memberOf),
      personalConnections(tx, userId),
    );
    await removeConnections(deps, tx, or(anyOf(connections.workspaceId, workspaceIds), isPersonal));
    for (const { revocationSealed } of await tx
      .select()
      .from(identities)
      .where(eq(identities.userId, userId))) {
      if (revocationSealed) await deps.queue.enqueue(tx, revokeAppleJob, { revocationSealed });
    }

    const others = await tx
      .selectDistinct({ userId: members.userId })
      .from(members)
      .where(and(anyOf(members.workspaceId, workspaceIds), ne(members.userId, userId)));
    await tx.delete(workspaces).where(anyOf(workspaces.id, workspaceIds));
    await removeMakersName(tx, userId);
    await tx.delete(users).where(eq(users.id, userId));
    await tx.delete(rateLimits).where(like(rateLimits.key, `%${userId}`));
    await deps.queue.forget(tx, [userId, ...workspaceIds, ...ordered.map(({ id }) => id)]);
    for (const other of others) await ensureWorkspace(tx, other.userId, deps.clock.now());
  });
