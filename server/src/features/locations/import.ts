import { MAX_LOCATIONS } from '@local-seo/core/api/common';
import type { ProfileListing } from '@local-seo/core/api/locations';
import { AppError } from '@local-seo/core/errors';
import { eq, isNull, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { anyOf } from '../../platform/database/columns';
import { connections } from '../connections/schema';
import { recordActivity } from '../workspaces/activity';
import { listProfilesJob, locationsActivated } from './events';
import { googleProfiles, locations, profileListings } from './schema';
import { byTitle, summaryOf } from './service';

export const getProfileListing = ({ db }: Deps, actor: Actor): Promise<ProfileListing> =>
  db.tenant(actor, async (tx) => {
    const states = await tx
      .select({
        deadSince: connections.deadSince,
        problem: profileListings.problem,
        dueAt: profileListings.dueAt,
      })
      .from(connections)
      .leftJoin(profileListings, eq(profileListings.connectionId, connections.id));
    const rows = await tx
      .selectDistinctOn([googleProfiles.googleName], {
        googleName: googleProfiles.googleName,
        accountTitle: googleProfiles.accountTitle,
        profile: googleProfiles.profile,
        locationId: locations.id,
      })
      .from(googleProfiles)
      .leftJoin(locations, eq(locations.googleName, googleProfiles.googleName));

    // A live connection that still says "reconnect" has just been restored.
    const isListing = states.some(
      ({ deadSince, dueAt, problem }) => !deadSince && (!dueAt || problem === 'reconnect'),
    );
    const problems = states.map(({ deadSince, problem }) => (deadSince ? 'reconnect' : problem));
    return {
      state: isListing ? 'listing' : 'ready',
      problem: isListing ? null : (problems.find(Boolean) ?? null),
      profiles: rows
        .map(({ profile, locationId, ...names }) => ({
          ...names,
          title: profile.title,
          ...summaryOf(profile),
          imported: locationId !== null,
        }))
        .sort(byTitle),
    };
  });

export const refreshProfileListing = ({ db, queue }: Deps, actor: Actor) =>
  db.tenant(actor, async (tx) => {
    await tx.delete(profileListings);
    const live = await tx
      .select({ workspaceId: connections.workspaceId, connectionId: connections.id })
      .from(connections)
      .where(isNull(connections.deadSince));
    for (const target of live) await queue.enqueue(tx, listProfilesJob, target, { priority: 1 });
  });

/** The only way in which a location comes to exist, so no sync brings a deleted one back. */
export const importLocations = (deps: Deps, actor: Actor, googleNames: string[]) =>
  deps.db.tenant(actor, async (tx) => {
    const isChosen = anyOf(googleProfiles.googleName, googleNames);
    const known = await tx
      .selectDistinct({ name: googleProfiles.googleName })
      .from(googleProfiles)
      .where(isChosen);
    if (known.length < new Set(googleNames).size) {
      throw new AppError(
        'not_found',
        'Some of those profiles are no longer on your Google account.',
      );
    }
    const { rows } = await tx.execute<{ id: string }>(sql`
      insert into locations
        (workspace_id, google_name, account_name, connection_id, title, profile, fetched_at, imported_at)
      select distinct on (google_name) google_profiles.workspace_id, google_name, account_name,
        connection_id, profile ->> 'title', profile, fetched_at, ${deps.clock.now()}::timestamptz
      from google_profiles join connections on connections.id = connection_id
      where ${isChosen}
      order by google_name, dead_since nulls first
      on conflict do nothing
      returning id`);
    if ((await tx.$count(locations)) > MAX_LOCATIONS) {
      throw new AppError('too_large', `A workspace can hold at most ${MAX_LOCATIONS} locations.`);
    }
    if (rows.length > 0) {
      const locationIds = rows.map(({ id }) => id);
      await deps.queue.publish(tx, locationsActivated, {
        workspaceId: actor.workspaceId,
        locationIds,
      });
      const summary = `imported ${rows.length === 1 ? 'a location' : `${rows.length} locations`}`;
      await recordActivity(deps, tx, actor, { kind: 'location', summary });
    }
    return { imported: rows.length };
  });
