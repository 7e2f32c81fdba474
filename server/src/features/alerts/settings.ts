import { defaultAlertSettings } from '@local-seo/core/alerts';
import type { AlertSettings } from '@local-seo/core/api/alerts';
import { and, eq, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { excluded } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { unlimited } from '../../platform/database/tenancy';
import { groupLocations, memberGroups } from '../locations/schema';
import { members } from '../workspaces/schema';
import { alertSettings } from './schema';

const withDefaults = (chosen?: Partial<AlertSettings> | null): AlertSettings => ({
  ...defaultAlertSettings,
  ...chosen,
});

export async function getSettings({ db }: Deps, actor: Actor) {
  const [row] = await db.tenant(actor, (tx) =>
    tx.select().from(alertSettings).where(eq(alertSettings.userId, actor.userId)),
  );
  return withDefaults(row?.chosen);
}

export async function changeSettings({ db }: Deps, actor: Actor, chosen: Partial<AlertSettings>) {
  const [row] = await db.tenant(actor, (tx) =>
    tx
      .insert(alertSettings)
      .values({ workspaceId: actor.workspaceId, userId: actor.userId, chosen })
      .onConflictDoUpdate({
        target: [alertSettings.workspaceId, alertSettings.userId],
        set: { chosen: sql`${alertSettings.chosen} || ${excluded('chosen')}` },
      })
      .returning(),
  );
  return withDefaults(row?.chosen);
}

/**
 * A workspace's members, with what each wants to hear. `mightSee` only saves writing alerts that
 * row-level security would hide anyway; it says yes wherever this transaction cannot tell.
 */
export async function listRecipients(tx: Tx, workspaceId: string) {
  const theirLocations = tx
    .select({ id: groupLocations.locationId })
    .from(memberGroups)
    .innerJoin(groupLocations, eq(groupLocations.groupId, memberGroups.groupId))
    .where(and(eq(memberGroups.workspaceId, workspaceId), eq(memberGroups.userId, members.userId)));
  const rows = await tx
    .select({
      userId: members.userId,
      role: members.role,
      chosen: alertSettings.chosen,
      locationIds: sql<
        string[] | null
      >`case when ${members.limited} and ${unlimited} then array(${theirLocations}) end`,
    })
    .from(members)
    .leftJoin(
      alertSettings,
      and(eq(alertSettings.workspaceId, workspaceId), eq(alertSettings.userId, members.userId)),
    )
    .where(eq(members.workspaceId, workspaceId));

  return rows.map(({ userId, role, chosen, locationIds }) => {
    const visible = locationIds && new Set(locationIds);
    const mightSee = (locationId?: string | null) =>
      !visible || !locationId || visible.has(locationId);
    return { userId, role, settings: withDefaults(chosen), mightSee };
  });
}
