import type { ActivityKind } from '@local-seo/core/api/team';
import { and, desc, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { locations } from '../locations/schema';
import { activity, users } from '../workspaces/schema';

const PAGE_SIZE = 50;
const about = alias(users, 'about');

/** Reads past the policies, because the log also names people who are no longer members. */
export async function listActivity(
  { db }: Deps,
  actor: Actor,
  query: { kind?: ActivityKind; after?: string },
) {
  const { kind, after } = query;
  const rows = await db.system
    .select({
      id: activity.id,
      kind: activity.kind,
      who: sql<string | null>`coalesce(${users.name}, ${users.email})`,
      summary: sql<string>`concat_ws(' ', ${activity.summary}, coalesce(${about.name}, ${about.email}))`,
      locationTitle: locations.title,
      at: activity.at,
    })
    .from(activity)
    .leftJoin(users, eq(users.id, activity.userId))
    .leftJoin(about, eq(about.id, activity.aboutUserId))
    .leftJoin(locations, eq(locations.id, activity.locationId))
    .where(
      and(
        eq(activity.workspaceId, actor.workspaceId),
        kind && eq(activity.kind, kind),
        after
          ? sql`(${activity.at}, ${activity.id}) < (select at, id from activity where id = ${after})`
          : undefined,
      ),
    )
    .orderBy(desc(activity.at), desc(activity.id))
    .limit(PAGE_SIZE);
  return {
    entries: rows.map((row) => ({ ...row, at: row.at.toISOString() })),
    next: rows[PAGE_SIZE - 1]?.id ?? null,
  };
}
