// What client links and emails have in common: a subject, a maker and a token.
import type { Selection } from '@local-seo/core/api/common';
import { eq, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import type { Tx } from '../../platform/database/database';
import { digest, randomToken } from '../../platform/secrets';
import { groups, locations } from '../locations/schema';
import { selected } from '../locations/selection';
import type { LinkRow } from './schema';

const ALL_LOCATIONS = 'All locations';

/** For a query that joins both tables. */
export const subjectName = sql<string>`coalesce(${locations.title}, ${groups.name}, ${ALL_LOCATIONS})`;

export const selectionOf = (row: Pick<LinkRow, 'locationId' | 'groupId'>): Selection => ({
  location: row.locationId ?? undefined,
  group: row.groupId ?? undefined,
});

/** Throws unless the transaction may see the selection. */
export async function nameOf(tx: Tx, selection: Selection) {
  await selected(tx, selection);
  const { location, group } = selection;
  const [row] = location
    ? await tx.select({ name: locations.title }).from(locations).where(eq(locations.id, location))
    : group
      ? await tx.select({ name: groups.name }).from(groups).where(eq(groups.id, group))
      : [];
  return row?.name ?? ALL_LOCATIONS;
}

export function newDelivery({ secrets, clock }: Deps, actor: Actor, selection: Selection) {
  const token = randomToken();
  return {
    workspaceId: actor.workspaceId,
    userId: actor.userId,
    locationId: selection.location,
    groupId: selection.group,
    tokenSealed: secrets.seal(token),
    tokenDigest: digest(token),
    createdAt: clock.now(),
  };
}
