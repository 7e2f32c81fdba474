import { eq, lt, or } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { DAY, later, MINUTE } from '../../platform/clock';
import { anyOf } from '../../platform/database/columns';
import type { PushMessage } from '../../providers/push/push';
import { sessions } from '../auth/schema';
import { pushTickets, pushTokens } from './schema';

/** Expo's receipts are ready after 15 minutes, and gone after a day. */
const RECEIPT_READY = 15 * MINUTE;
const RECEIPT_GONE = DAY;

/** Takes the token from whoever used this phone before, and replaces this device's old one. */
export async function registerToken({ db }: Deps, sessionId: string, token: string) {
  await db.system.transaction(async (tx) => {
    await tx
      .delete(pushTokens)
      .where(or(eq(pushTokens.token, token), eq(pushTokens.sessionId, sessionId)));
    await tx.insert(pushTokens).values({ token, sessionId }).onConflictDoNothing();
  });
}

async function handleErrors(
  { db, log }: Deps,
  outcomes: { token: string; error: string | null }[],
) {
  const dead: string[] = [];
  for (const { token, error } of outcomes) {
    if (error === 'DeviceNotRegistered') dead.push(token);
    else if (error) log.warn({ error }, 'push not delivered');
  }
  if (dead.length > 0) await db.system.delete(pushTokens).where(anyOf(pushTokens.token, dead));
}

/** Sends to all of a user's devices. False when nothing went out and a later try may work. */
export async function pushToUser(deps: Deps, userId: string, pushes: Omit<PushMessage, 'to'>[]) {
  const { db, clock, push, log } = deps;
  const devices = await db.system
    .select({ token: pushTokens.token })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .where(eq(sessions.userId, userId));
  const messages = devices.flatMap(({ token }) => pushes.map((one) => ({ ...one, to: token })));
  if (messages.length === 0) return true;

  const tickets = await push.send(messages).catch((err: unknown) => {
    log.warn({ err, userId }, 'push not sent');
  });
  if (!tickets) return false;
  const outcomes = tickets.map((ticket, index) => ({ ...ticket, token: messages[index]!.to }));
  await db.system.transaction(async (tx) => {
    // A device may have signed out while Expo answered.
    const tokens = devices.map(({ token }) => token);
    const left = await tx
      .select()
      .from(pushTokens)
      .where(anyOf(pushTokens.token, tokens))
      .for('key share');
    const rows = outcomes.flatMap(({ ticketId: id, token }) =>
      id && left.some((row) => row.token === token) ? { id, token, sentAt: clock.now() } : [],
    );
    if (rows.length > 0) await tx.insert(pushTickets).values(rows).onConflictDoNothing();
  });
  await handleErrors(deps, outcomes);
  return !outcomes.every(({ error }) => error === 'MessageRateExceeded');
}

export async function readReceipts(deps: Deps) {
  const { db, clock, push } = deps;
  const now = clock.now();
  await db.system.delete(pushTickets).where(lt(pushTickets.sentAt, later(now, -RECEIPT_GONE)));
  const waiting = await db.system
    .select()
    .from(pushTickets)
    .where(lt(pushTickets.sentAt, later(now, -RECEIPT_READY)));
  const tokenOf = new Map(waiting.map(({ id, token }) => [id, token]));
  const receipts = await push.receipts([...tokenOf.keys()]);
  await handleErrors(
    deps,
    receipts.map(({ ticketId, error }) => ({ token: tokenOf.get(ticketId) ?? '', error })),
  );
  const read = receipts.map(({ ticketId }) => ticketId);
  await db.system.delete(pushTickets).where(anyOf(pushTickets.id, read));
}
