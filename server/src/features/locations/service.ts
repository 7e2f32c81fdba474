import type { Location } from '@local-seo/core/api/locations';
import { found } from '@local-seo/core/errors';
import { formatAddress, type Profile } from '@local-seo/core/profile';
import { eq } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { recordActivity } from '../workspaces/activity';
import { locationsActivated } from './events';
import { refreshLocations } from './refresh';
import { locations } from './schema';

// The two engines collate differently, so names are sorted here.
const collator = new Intl.Collator('en', { numeric: true });
export const byTitle = (a: { title: string }, b: { title: string }) =>
  collator.compare(a.title, b.title);

export const summaryOf = (profile: Profile | null) => ({
  storeCode: profile?.storeCode ?? null,
  address: profile?.address ? formatAddress(profile.address) : null,
  status: profile?.status ?? 'open',
});

export async function listLocations({ db }: Deps, actor: Actor): Promise<Location[]> {
  const rows = await db.tenant(actor, (tx) => tx.select().from(locations));
  return rows.sort(byTitle).map(({ id, title, profile, connectionId, archivedAt, importedAt }) => ({
    id,
    title,
    ...summaryOf(profile),
    phone: profile?.phone ?? null,
    website: profile?.website ?? null,
    connectionId,
    archived: archivedAt !== null,
    purged: profile === null,
    importedAt: importedAt.toISOString(),
  }));
}

export const setArchived = (deps: Deps, actor: Actor, locationId: string, archived: boolean) =>
  deps.db.tenant(actor, async (tx) => {
    const [location] = await tx
      .update(locations)
      .set({ archivedAt: archived ? deps.clock.now() : null })
      .where(eq(locations.id, locationId))
      .returning({ id: locations.id });
    found(location, 'location');
    const summary = archived ? 'archived a location' : 'unarchived a location';
    await recordActivity(deps, tx, actor, { kind: 'location', summary, locationId });
    if (archived) return;
    const { workspaceId } = actor;
    await refreshLocations(deps, tx, workspaceId);
    await deps.queue.publish(tx, locationsActivated, { workspaceId, locationIds: [locationId] });
  });

/** Foreign keys take its metrics, reviews, scores and alerts with it. */
export const deleteLocation = (deps: Deps, actor: Actor, locationId: string) =>
  deps.db.tenant(actor, async (tx) => {
    const isIt = eq(locations.id, locationId);
    found((await tx.delete(locations).where(isIt).returning({ id: locations.id }))[0], 'location');
    await recordActivity(deps, tx, actor, { kind: 'location', summary: 'deleted a location' });
  });
