import { createHash } from 'node:crypto';

import { ALERT_DAYS } from '@local-seo/core/alerts';
import { describeEdits, editsBetween, gapsOf } from '@local-seo/core/answers/profile-watch';
import type { ProfileWatch } from '@local-seo/core/api/answers';
import type { Selection } from '@local-seo/core/api/common';
import { dayOf } from '@local-seo/core/days';
import type { Profile, ProfileStatus } from '@local-seo/core/profile';
import { desc, eq, lt } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { DAY, later } from '../../platform/clock';
import type { Scope } from '../../platform/database/tenancy';
import { raiseAlerts } from '../alerts/raise';
import { locations } from '../locations/schema';
import { selected } from '../locations/selection';
import { byTitle, summaryOf } from '../locations/service';
import { holdLocation } from './hold-location';
import { profileChanges } from './schema';

const LISTED_CHANGES = 500;

const gravity: Partial<Record<ProfileStatus, number>> = { suspended: 20, unverified: 10 };

const weightOf = ({ status, lacks }: ProfileWatch['profiles'][number]) =>
  (gravity[status] ?? 0) + lacks.length;

export const getProfileWatch = ({ db }: Deps, scope: Scope, selection: Selection) =>
  db.tenant(scope, async (tx): Promise<ProfileWatch> => {
    const where = await selected(tx, selection);
    const rows = await tx
      .select({ id: locations.id, title: locations.title, profile: locations.profile })
      .from(locations)
      .where(where);
    const { id, locationId, noticedAt, edits } = profileChanges;
    const changes = await tx
      .select({ id, locationId, noticedAt, edits, title: locations.title })
      .from(profileChanges)
      .innerJoin(locations, eq(locations.id, locationId))
      .where(where)
      .orderBy(desc(noticedAt), id)
      .limit(LISTED_CHANGES);

    const checked = rows.flatMap(({ profile, ...location }) =>
      profile ? { ...location, ...summaryOf(profile), lacks: gapsOf(profile) } : [],
    );
    return {
      checked: checked.length,
      profiles: checked
        .filter((profile) => weightOf(profile) > 0)
        .sort((a, b) => weightOf(b) - weightOf(a) || byTitle(a, b)),
      changes: changes.map((change) => ({ ...change, noticedAt: change.noticedAt.toISOString() })),
    };
  });

export async function noteProfileChange(
  deps: Deps,
  event: { workspaceId: string; locationId: string; before: Profile; after: Profile },
) {
  const { workspaceId, locationId, before, after } = event;
  const edits = editsBetween(before, after);
  if (edits.length === 0) return;
  const noticedAt = deps.clock.now();
  const key = `${dayOf(noticedAt)}:${createHash('sha256').update(JSON.stringify(edits)).digest('hex')}`;

  await deps.db.tenant({ workspaceId }, async (tx) => {
    if (!(await holdLocation(tx, locationId))) return;
    await tx
      .insert(profileChanges)
      .values({ workspaceId, locationId, key, edits, noticedAt })
      .onConflictDoNothing();
    await raiseAlerts(deps, tx, [
      {
        // After a renaming, the old name is the one that its owner knows.
        ...describeEdits(edits, before.title),
        workspaceId,
        locationId,
        kind: 'profile',
        key: `profile:${locationId}:${key}`,
        target: { type: 'profile', locationId },
      },
    ]);
  });
}

export const purgeProfileChanges = ({ db, clock }: Deps) =>
  db.system
    .delete(profileChanges)
    .where(lt(profileChanges.noticedAt, later(clock.now(), -ALERT_DAYS * DAY)));
