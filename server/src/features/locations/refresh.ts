import type { Profile } from '@local-seo/core/profile';
import { sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Tx } from '../../platform/database/database';
import { locationsActivated, profileChanged } from './events';

type Refreshed = {
  id: string;
  moved: boolean;
  before: Profile | null;
  after: Profile | null;
};

/**
 * Copies the latest listed profiles onto a workspace's locations, and moves a location to another
 * connection that sees it when its own no longer does. An archived one follows its title only.
 */
export async function refreshLocations({ queue }: Deps, tx: Tx, workspaceId: string) {
  const { rows } = await tx.execute<Refreshed>(sql`
    with source as (
      select distinct on (l.id)
        l.id, l.profile as before, l.connection_id is distinct from p.connection_id as moved,
        p.connection_id, p.account_name, p.profile, p.fetched_at
      from locations l
      join google_profiles p on p.workspace_id = l.workspace_id and p.google_name = l.google_name
      join connections c on c.id = p.connection_id and c.dead_since is null
      where l.workspace_id = ${workspaceId}
      order by l.id, moved, p.fetched_at desc
    ), updated as (
      update locations l set
        connection_id = s.connection_id,
        account_name = s.account_name,
        title = s.profile ->> 'title',
        profile = case when l.archived_at is null then s.profile else l.profile end,
        fetched_at = case when l.archived_at is null then s.fetched_at else l.fetched_at end
      from source s where s.id = l.id
      returning l.id, l.archived_at is not null as archived, s.moved, s.before, l.profile as after
    )
    select * from updated where not archived and (moved or before is distinct from after)`);

  const locationIds = rows.filter((row) => row.moved || !row.before).map(({ id }) => id);
  if (locationIds.length > 0)
    await queue.publish(tx, locationsActivated, { workspaceId, locationIds });
  for (const { id: locationId, before, after } of rows) {
    if (before && after && JSON.stringify(before) !== JSON.stringify(after)) {
      await queue.publish(tx, profileChanged, { workspaceId, locationId, before, after });
    }
  }
}
