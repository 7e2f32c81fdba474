import type { Selection } from '@local-seo/core/api/common';
import { AppError, found } from '@local-seo/core/errors';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';

import type { Tx } from '../../platform/database/database';
import { groupLocations, groups, locations } from './schema';

export const isActive = isNull(locations.archivedAt);

/** A condition on `locations` for a selection, without archived ones. Needs a tenant transaction. */
export async function selected(tx: Tx, { location, group }: Selection): Promise<SQL> {
  if (location && group)
    throw new AppError('invalid_input', 'Give a location or a group, not both.');
  if (location) {
    const isIt = eq(locations.id, location);
    found((await tx.select({ id: locations.id }).from(locations).where(isIt))[0], 'location');
    return and(isActive, isIt)!;
  }
  if (!group) return isActive;
  found((await tx.select({ id: groups.id }).from(groups).where(eq(groups.id, group)))[0], 'group');
  const inGroup = tx
    .select({ id: groupLocations.locationId })
    .from(groupLocations)
    .where(eq(groupLocations.groupId, group));
  return and(isActive, inArray(locations.id, inGroup))!;
}

export async function selectedIds(tx: Tx, selection: Selection) {
  const where = await selected(tx, selection);
  const rows = await tx.select({ id: locations.id }).from(locations).where(where);
  return rows.map(({ id }) => id);
}
