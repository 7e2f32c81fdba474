import type { Selection } from '@local-seo/core/api/common';
import { found } from '@local-seo/core/errors';
import { eq, inArray } from 'drizzle-orm';

import type { Tx } from '../../platform/database/database';
import { locations } from '../locations/schema';
import { selected } from '../locations/selection';
import { siteLocations, sites } from './schema';

/** In a tenant transaction, this is the check that the caller may see the site. */
export async function findSite(tx: Tx, siteId: string) {
  return found((await tx.select().from(sites).where(eq(sites.id, siteId)))[0], 'site');
}

/** The sites of a selection's locations, with their health. All includes unlinked sites. */
export async function selectedSites(tx: Tx, selection: Selection) {
  const linked = tx
    .select({ id: siteLocations.siteId })
    .from(siteLocations)
    .innerJoin(locations, eq(locations.id, siteLocations.locationId))
    .where(await selected(tx, selection));
  const isAll = !selection.location && !selection.group;
  const rows = await tx
    .select()
    .from(sites)
    .where(isAll ? undefined : inArray(sites.id, linked));
  return rows.sort((a, b) => a.label.localeCompare(b.label, 'en'));
}
