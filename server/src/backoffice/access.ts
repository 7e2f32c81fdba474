import { AppError } from '@local-seo/core/errors';
import { and, eq, gt, lt } from 'drizzle-orm';

import type { Deps } from '../deps';
import { redeemTicket } from '../features/auth/flows';
import { HOUR, later } from '../platform/clock';
import type { Tx } from '../platform/database/database';
import { digest, randomToken } from '../platform/secrets';
import { staff, staffSessions } from './schema';

export const SESSION_LIFE = 12 * HOUR;

export interface StaffMember {
  email: string;
  isAdmin: boolean;
}

async function memberOf({ db, config }: Deps, email: string): Promise<StaffMember | null> {
  const isAdmin = config.STAFF_EMAILS.includes(email);
  const isStaff = isAdmin || (await db.system.$count(staff, eq(staff.email, email))) > 0;
  return isStaff ? { email, isAdmin } : null;
}

export async function staffEmails({ config }: Deps, tx: Tx) {
  const added = await tx.select().from(staff);
  return [...new Set([...config.STAFF_EMAILS, ...added.map(({ email }) => email)])].sort();
}

/** Returns the token of a new session. */
export async function signInStaff(deps: Deps, ticket: string, verifier: string) {
  const { flow, proof } = await redeemTicket(deps, ticket, verifier);
  if (flow.intent !== 'staff') throw new AppError('sign_in_failed');
  // An address is present only if Google has verified it.
  const email = proof.identity.email?.toLowerCase();
  if (!email || !(await memberOf(deps, email))) throw new AppError('forbidden');
  const now = deps.clock.now();
  const token = randomToken();
  await deps.db.system.delete(staffSessions).where(lt(staffSessions.expiresAt, now));
  await deps.db.system
    .insert(staffSessions)
    .values({ tokenDigest: digest(token), email, expiresAt: later(now, SESSION_LIFE) });
  return token;
}

const isSession = (token: string) => eq(staffSessions.tokenDigest, digest(token));

/** Checked on every request, so that someone who is removed is out at once. */
export async function staffOfSession(deps: Deps, token: string) {
  const [session] = await deps.db.system
    .select()
    .from(staffSessions)
    .where(and(isSession(token), gt(staffSessions.expiresAt, deps.clock.now())));
  return session ? memberOf(deps, session.email) : null;
}

export const signOutStaff = ({ db }: Deps, token: string) =>
  db.system.delete(staffSessions).where(isSession(token));
