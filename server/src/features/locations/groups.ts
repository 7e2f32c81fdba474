import type { Group } from '@local-seo/core/api/locations';
import { AppError, found } from '@local-seo/core/errors';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { groupLocations, groups, locations, memberGroups } from './schema';

type GroupInput = Omit<Group, 'id'>;

const MAX_GROUPS = 2000;

const readGroups = (tx: Tx, where?: SQL): Promise<Group[]> =>
  tx
    .select({
      id: groups.id,
      name: groups.name,
      locationIds: sql<string[]>`array_remove(array_agg(${groupLocations.locationId}), null)`,
    })
    .from(groups)
    .leftJoin(groupLocations, eq(groupLocations.groupId, groups.id))
    .where(where)
    .groupBy(groups.id)
    .orderBy(sql`lower(${groups.name})`);

async function checkNameIsFree(tx: Tx, name: string, groupId?: string) {
  const isSameName = sql`lower(${groups.name}) = lower(${name})`;
  const others = groupId ? and(isSameName, ne(groups.id, groupId)) : isSameName;
  if ((await tx.$count(groups, others)) === 0) return;
  const message = 'Another group already has this name.';
  throw new AppError('conflict', message, { name: message });
}

/** Selecting from `locations` drops ids of other workspaces, which a foreign key would accept. */
async function setLocations(tx: Tx, groupId: string, locationIds: string[]) {
  await tx.delete(groupLocations).where(eq(groupLocations.groupId, groupId));
  await tx.insert(groupLocations).select(
    tx
      .select({
        groupId: sql`${groupId}::uuid`.as('group_id'),
        locationId: locations.id,
        workspaceId: locations.workspaceId,
      })
      .from(locations)
      .where(anyOf(locations.id, locationIds)),
  );
}

export const listGroups = ({ db }: Deps, actor: Actor) => db.tenant(actor, (tx) => readGroups(tx));

export const createGroup = ({ db }: Deps, actor: Actor, { name, locationIds }: GroupInput) =>
  db.tenant(actor, async (tx) => {
    if ((await tx.$count(groups)) >= MAX_GROUPS) {
      throw new AppError('too_large', `A workspace can have at most ${MAX_GROUPS} groups.`);
    }
    await checkNameIsFree(tx, name);
    const [group] = await tx
      .insert(groups)
      .values({ workspaceId: actor.workspaceId, name })
      .returning();
    await setLocations(tx, group!.id, locationIds);
    return (await readGroups(tx, eq(groups.id, group!.id)))[0]!;
  });

export const updateGroup = (
  { db }: Deps,
  actor: Actor,
  groupId: string,
  input: Partial<GroupInput>,
) =>
  db.tenant(actor, async (tx) => {
    const isIt = eq(groups.id, groupId);
    found((await tx.select().from(groups).where(isIt).for('update'))[0], 'group');
    if (input.name) {
      await checkNameIsFree(tx, input.name, groupId);
      await tx.update(groups).set({ name: input.name }).where(isIt);
    }
    if (input.locationIds) await setLocations(tx, groupId, input.locationIds);
    return (await readGroups(tx, isIt))[0]!;
  });

export const deleteGroup = ({ db }: Deps, actor: Actor, groupId: string) =>
  db.tenant(actor, async (tx) => {
    found((await tx.delete(groups).where(eq(groups.id, groupId)).returning())[0], 'group');
  });

/** What a limited member may see. */
export async function limitsOf(tx: Tx, workspaceId: string, userId: string) {
  const [limits] = await tx
    .select({
      groupIds: sql<string[]>`coalesce(array_agg(distinct ${memberGroups.groupId}), '{}')`,
      locationIds: sql<
        string[]
      >`coalesce(array_remove(array_agg(distinct ${groupLocations.locationId}), null), '{}')`,
    })
    .from(memberGroups)
    .leftJoin(groupLocations, eq(groupLocations.groupId, memberGroups.groupId))
    .where(and(eq(memberGroups.workspaceId, workspaceId), eq(memberGroups.userId, userId)));
  return limits!;
}
