import { and, eq, isNotNull, lt, ne, notExists } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { purgeCutoff } from '../connections/retention';
import { locationsPurged } from './events';
import { googleProfiles, locations } from './schema';

const PURGED_TITLE = 'Location (Google data removed)';

/** Removes profiles that were not refetched within Google's limit. Ids and groups stay. */
export const purgeStaleProfiles = ({ db, clock, queue }: Deps) =>
  db.system.transaction(async (tx) => {
    const cutoff = purgeCutoff(clock.now());
    const isStale = lt(locations.fetchedAt, cutoff);
    await tx.delete(googleProfiles).where(lt(googleProfiles.fetchedAt, cutoff));

    // An archived location keeps its title for as long as the daily listing brings it anew.
    const listed = tx
      .select()
      .from(googleProfiles)
      .where(
        and(
          eq(googleProfiles.workspaceId, locations.workspaceId),
          eq(googleProfiles.googleName, locations.googleName),
        ),
      );
    await tx
      .update(locations)
      .set({ title: PURGED_TITLE })
      .where(and(isStale, ne(locations.title, PURGED_TITLE), notExists(listed)));

    const purged = await tx
      .update(locations)
      .set({ profile: null })
      .where(and(isStale, isNotNull(locations.profile)))
      .returning({ id: locations.id, workspaceId: locations.workspaceId });
    for (const workspaceId of new Set(purged.map((location) => location.workspaceId))) {
      const own = purged.filter((location) => location.workspaceId === workspaceId);
      await queue.publish(tx, locationsPurged, {
        workspaceId,
        locationIds: own.map(({ id }) => id),
      });
    }
  });
