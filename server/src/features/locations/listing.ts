import type { GoogleProblem } from '@local-seo/core/google-problems';
import { and, eq, isNull, lte, not, or } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { DAY, later, MINUTE } from '../../platform/clock';
import { anyOf, excluded } from '../../platform/database/columns';
import { GoogleError } from '../../providers/google/errors';
import { listAccounts, listProfiles } from '../../providers/google/profiles';
import { googleFor } from '../connections/access';
import { connections } from '../connections/schema';
import { listProfilesJob, locationsActivated } from './events';
import { refreshLocations } from './refresh';
import { googleProfiles, locations, profileListings } from './schema';
import { isActive } from './selection';

interface Target {
  workspaceId: string;
  connectionId: string;
}

const latest = {
  accountName: excluded('account_name'),
  accountTitle: excluded('account_title'),
  profile: excluded('profile'),
  fetchedAt: excluded('fetched_at'),
};

async function fetchProfiles(deps: Deps, target: Target) {
  const { db, clock } = deps;
  const google = googleFor(deps, target.connectionId);
  const seen = new Set<string>();

  for (const account of await listAccounts(google)) {
    const source = { ...target, accountName: account.name, accountTitle: account.title };
    try {
      for await (const page of listProfiles(google, account.name)) {
        const rows = page
          .filter(({ googleName }) => !seen.has(googleName) && seen.add(googleName))
          .map((listed) => ({ ...source, ...listed, fetchedAt: clock.now() }));
        if (rows.length === 0) continue;
        const key = [googleProfiles.connectionId, googleProfiles.googleName];
        await db.tenant(target, (tx) =>
          tx.insert(googleProfiles).values(rows).onConflictDoUpdate({ target: key, set: latest }),
        );
      }
    } catch (error) {
      // One account that we may not read does not hide the others.
      if (!(error instanceof GoogleError && error.problem === 'noAccess')) throw error;
    }
  }

  const isGone = not(anyOf(googleProfiles.googleName, [...seen]));
  await db.tenant(target, (tx) =>
    tx
      .delete(googleProfiles)
      .where(and(eq(googleProfiles.connectionId, target.connectionId), isGone)),
  );
}

/** Lists what a connection can see, and brings the imported locations up to date with it. */
export async function listConnectionProfiles(deps: Deps, target: Target) {
  let problem: GoogleProblem | null = null;
  try {
    await fetchProfiles(deps, target);
  } catch (error) {
    if (!(error instanceof GoogleError)) throw error;
    problem = error.problem;
  }
  const set = { problem, dueAt: later(deps.clock.now(), problem === 'delayed' ? 2 * MINUTE : DAY) };
  await deps.db.tenant(target, async (tx) => {
    if ((await tx.$count(connections, eq(connections.id, target.connectionId))) === 0) return;
    await tx
      .insert(profileListings)
      .values({ ...target, ...set })
      .onConflictDoUpdate({ target: profileListings.connectionId, set });
    await refreshLocations(deps, tx, target.workspaceId);
  });
}

/** A live connection is listed and its locations synced; a lost one's locations look for another. */
export const followConnection = (deps: Deps, target: Target) =>
  deps.db.tenant(target, async (tx) => {
    const { workspaceId, connectionId } = target;
    const isLive = and(eq(connections.id, connectionId), isNull(connections.deadSince));
    if ((await tx.$count(connections, isLive)) === 0)
      return refreshLocations(deps, tx, workspaceId);

    await tx.delete(profileListings).where(eq(profileListings.connectionId, connectionId));
    await deps.queue.enqueue(tx, listProfilesJob, target, { priority: 1 });
    const rows = await tx
      .select({ id: locations.id })
      .from(locations)
      .where(and(eq(locations.connectionId, connectionId), isActive));
    const locationIds = rows.map(({ id }) => id);
    if (rows.length > 0)
      await deps.queue.publish(tx, locationsActivated, { workspaceId, locationIds });
  });

export async function enqueueDueListings({ db, queue, clock }: Deps) {
  const due = await db.system
    .select({ workspaceId: connections.workspaceId, connectionId: connections.id })
    .from(connections)
    .leftJoin(profileListings, eq(profileListings.connectionId, connections.id))
    .where(
      and(
        isNull(connections.deadSince),
        or(isNull(profileListings.dueAt), lte(profileListings.dueAt, clock.now())),
      ),
    );
  await queue.enqueueEach(db.system, listProfilesJob, due);
}
