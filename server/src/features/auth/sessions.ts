import { eq, lt } from 'drizzle-orm';
import type { Context } from 'hono';
import { deleteCookie, setCookie } from 'hono/cookie';
import { jwtVerify, SignJWT } from 'jose';

import type { Deps } from '../../deps';
import { DAY, later } from '../../platform/clock';
import type { Tx } from '../../platform/database/database';
import { rateLimits } from '../../platform/schema';
import { authFlows, sessions } from './schema';

export const SESSION_COOKIE = 'session';

/** A session ends when it has not been used for this long. */
export const SESSION_IDLE = 60 * DAY;

type Device = Pick<typeof sessions.$inferInsert, 'userId' | 'platform' | 'deviceName'>;

export async function createSession({ clock, secrets }: Deps, tx: Tx, device: Device) {
  const now = clock.now();
  const [session] = await tx
    .insert(sessions)
    .values({ ...device, createdAt: now, lastSeenAt: now })
    .returning({ id: sessions.id });
  return new SignJWT({ sid: session!.id })
    .setProtectedHeader({ alg: 'HS256', kid: secrets.keyId })
    .sign(secrets.signingKey);
}

/** The session that a token names, if we signed it. Whether it still stands is up to its row. */
export const sessionIdOf = ({ secrets }: Deps, token: string) =>
  jwtVerify<{ sid: string }>(token, ({ kid }) => secrets.verifyingKey(kid) ?? secrets.signingKey, {
    algorithms: ['HS256'],
  }).then(
    ({ payload }) => payload.sid,
    () => null,
  );

export const setSessionCookie = ({ publicUrl }: Deps, http: Context, token: string) =>
  setCookie(http, SESSION_COOKIE, token, {
    httpOnly: true,
    sameSite: 'Lax',
    secure: publicUrl.startsWith('https:'),
    maxAge: (365 * DAY) / 1000,
  });

export async function signOut({ db }: Deps, http: Context, sessionId: string) {
  await db.system.delete(sessions).where(eq(sessions.id, sessionId));
  deleteCookie(http, SESSION_COOKIE);
}

export async function removeExpired({ db, clock }: Deps) {
  await db.system.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  await db.system.delete(authFlows).where(lt(authFlows.expiresAt, clock.now()));
  await db.system
    .delete(sessions)
    .where(lt(sessions.lastSeenAt, later(clock.now(), -SESSION_IDLE)));
}
