import { idSchema } from '@local-seo/core/api/common';
import { AppError } from '@local-seo/core/errors';
import { and, asc, desc, eq, gt, sql } from 'drizzle-orm';
import type { Context } from 'hono';
import { getCookie } from 'hono/cookie';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { HOUR, later } from '../../platform/clock';
import type { Tx } from '../../platform/database/database';
import { digest } from '../../platform/secrets';
import { limitsOf } from '../locations/groups';
import { locations } from '../locations/schema';
import { members } from '../workspaces/schema';
import { apiTokens, sessions } from './schema';
import { SESSION_COOKIE, SESSION_IDLE, sessionIdOf } from './sessions';

export const API_TOKEN_PREFIX = 'lseo_';

/** Someone who was invited starts where there is something to see, not in their own empty workspace. */
const hasLocations = sql`exists (select from ${locations} where ${locations.workspaceId} = ${members.workspaceId})`;

async function toActor(tx: Tx, member: typeof members.$inferSelect, sessionId: string | null) {
  const { workspaceId, userId, role, limited } = member;
  const limits = limited ? await limitsOf(tx, workspaceId, userId) : null;
  return { workspaceId, userId, role, limits, sessionId } satisfies Actor;
}

/** A member as they stand now, for a job that works on their behalf. Null once they have left. */
export async function actorOf({ db }: Deps, workspaceId: string, userId: string) {
  const isThem = and(eq(members.workspaceId, workspaceId), eq(members.userId, userId));
  const [member] = await db.system.select().from(members).where(isThem);
  return member ? toActor(db.system, member, null) : null;
}

async function fromApiToken(deps: Deps, token: string) {
  const [row] = await deps.db.system
    .update(apiTokens)
    .set({ lastUsedAt: deps.clock.now() })
    .where(eq(apiTokens.tokenDigest, digest(token)))
    .returning();
  return row ? actorOf(deps, row.workspaceId, row.userId) : null;
}

async function fromSession(deps: Deps, http: Context, token: string) {
  const { db, clock } = deps;
  const sessionId = await sessionIdOf(deps, token);
  if (!sessionId) return null;
  const wanted = http.req.header('x-workspace');
  if (wanted && !idSchema.safeParse(wanted).success) {
    throw new AppError('invalid_input', 'X-Workspace must be the id of a workspace.');
  }

  // Read on every request, so that a revoked session or a removed member is out at once.
  const now = clock.now();
  const [row] = await db.system
    .select({ member: members, lastSeenAt: sessions.lastSeenAt })
    .from(sessions)
    .innerJoin(members, eq(members.userId, sessions.userId))
    .where(and(eq(sessions.id, sessionId), gt(sessions.lastSeenAt, later(now, -SESSION_IDLE))))
    .orderBy(
      desc(wanted ? eq(members.workspaceId, wanted) : hasLocations),
      asc(members.joinedAt),
      asc(members.workspaceId),
    )
    .limit(1);
  if (!row) return null;
  if (wanted && row.member.workspaceId !== wanted) throw new AppError('not_a_member');
  if (row.lastSeenAt < later(now, -HOUR)) {
    await db.system.update(sessions).set({ lastSeenAt: now }).where(eq(sessions.id, sessionId));
  }
  return toActor(db.system, row.member, sessionId);
}

export async function authenticate(deps: Deps, http: Context): Promise<Actor | null> {
  // Browsers name the origin of every write, so no other site can make one with our cookie.
  const origin = http.req.header('origin');
  const bearer = /^bearer (.+)/i.exec(http.req.header('authorization') ?? '')?.[1];
  if (!bearer && origin && origin !== deps.publicUrl) {
    throw new AppError('forbidden', `Open the app at ${deps.publicUrl}.`);
  }
  if (bearer?.startsWith(API_TOKEN_PREFIX)) return fromApiToken(deps, bearer);
  const token = bearer ?? getCookie(http, SESSION_COOKIE);
  return token ? fromSession(deps, http, token) : null;
}
