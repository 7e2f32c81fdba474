import type { EmailInput, ReportEmail } from '@local-seo/core/api/reports';
import { AppError, found } from '@local-seo/core/errors';
import { emailKindNames, nextEmailAt } from '@local-seo/core/reports';
import { hasRole } from '@local-seo/core/roles';
import { and, desc, eq, isNull } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import type { Tx } from '../../platform/database/database';
import { digest } from '../../platform/secrets';
import { groups, locations } from '../locations/schema';
import { recordActivity } from '../workspaces/activity';
import { users } from '../workspaces/schema';
import { reportEmails, type EmailRow } from './schema';
import { nameOf, newDelivery, subjectName } from './subject';

const MAX_EMAILS = 1000;

export function mailOf({ mail }: Deps) {
  if (!mail) throw new AppError('not_set_up', 'The operator of this server has not set up email.');
  return mail;
}

/** The address that their sign-in provider vouched for. */
export async function ownAddress(tx: Tx, { userId }: Actor) {
  const [user] = await tx.select({ email: users.email }).from(users).where(eq(users.id, userId));
  return user?.email?.toLowerCase() ?? null;
}

const isTheirs = (actor: Actor) =>
  hasRole(actor.role, 'manager') && !actor.limits
    ? undefined
    : eq(reportEmails.userId, actor.userId);

const describe = (email: EmailRow, subject: string): ReportEmail => ({
  id: email.id,
  kind: email.kind,
  address: email.address,
  subject,
  nextAt: email.dueAt?.toISOString() ?? null,
  lastSentAt: email.lastSentAt?.toISOString() ?? null,
  problem: email.problem,
});

const noteEmail = (
  deps: Deps,
  tx: Tx,
  actor: Actor,
  verb: string,
  email: EmailRow,
  isOwn: boolean,
) =>
  recordActivity(deps, tx, actor, {
    kind: 'report',
    // The log outlives a member's account, so it does not hold their address.
    summary: `${verb} a ${emailKindNames[email.kind].toLowerCase()} to ${isOwn ? 'a member’s own address' : email.address}`,
    locationId: email.locationId,
  });

export const listEmails = ({ db, mail }: Deps, actor: Actor) =>
  db.tenant(actor, async (tx) => {
    const rows = await tx
      .select({ email: reportEmails, subject: subjectName })
      .from(reportEmails)
      .leftJoin(locations, eq(locations.id, reportEmails.locationId))
      .leftJoin(groups, eq(groups.id, reportEmails.groupId))
      .where(isTheirs(actor))
      .orderBy(isNull(reportEmails.dueAt), desc(reportEmails.createdAt));
    return { isSetUp: !!mail, emails: rows.map(({ email, subject }) => describe(email, subject)) };
  });

export const scheduleEmail = (deps: Deps, actor: Actor, input: EmailInput) =>
  deps.db.tenant(actor, async (tx) => {
    const { kind, address } = input;
    const subject = await nameOf(tx, input);
    mailOf(deps);
    const isOwn = address === (await ownAddress(tx, actor));
    if (!isOwn && !hasRole(actor.role, 'manager')) {
      throw new AppError('forbidden', 'Only a manager can send reports to someone else.');
    }
    if (!isOwn && !input.location && !input.group) {
      throw new AppError('invalid_input', 'To email someone else, choose one location or group.');
    }
    if ((await tx.$count(reportEmails)) >= MAX_EMAILS) {
      throw new AppError('too_large', `A workspace can schedule at most ${MAX_EMAILS} emails.`);
    }
    const dueAt = nextEmailAt(kind, deps.clock.now());
    const [email] = await tx
      .insert(reportEmails)
      .values({ ...newDelivery(deps, actor, input), kind, address, dueAt })
      .onConflictDoNothing()
      .returning();
    if (!email) {
      throw new AppError('conflict', 'That address already gets this email, or has unsubscribed.');
    }
    await noteEmail(deps, tx, actor, 'scheduled', email, isOwn);
    return describe(email, subject);
  });

export async function findEmail(tx: Tx, actor: Actor, emailId: string) {
  const isIt = and(eq(reportEmails.id, emailId), isTheirs(actor));
  return found((await tx.select().from(reportEmails).where(isIt))[0], 'email');
}

export const stopEmail = (deps: Deps, actor: Actor, emailId: string) =>
  deps.db.tenant(actor, async (tx) => {
    const email = await findEmail(tx, actor, emailId);
    if (!email.dueAt && email.address !== (await ownAddress(tx, actor))) {
      throw new AppError('conflict', 'This stays on the list, so that nobody adds them again.');
    }
    await tx.delete(reportEmails).where(eq(reportEmails.id, emailId));
    const isMakers = email.address === (await ownAddress(tx, { ...actor, userId: email.userId }));
    await noteEmail(deps, tx, actor, 'stopped', email, isMakers);
  });

const hasToken = (token: string) => eq(reportEmails.tokenDigest, digest(token));

export const findSubscription = async ({ db }: Deps, token: string) =>
  (await db.system.select().from(reportEmails).where(hasToken(token)))[0];

/** The recipient's own choice, made with the token in their email. */
export async function setSubscribed(deps: Deps, token: string, isSubscribed: boolean) {
  const email = await findSubscription(deps, token);
  if (!email) return;
  const dueAt = isSubscribed ? (email.dueAt ?? nextEmailAt(email.kind, deps.clock.now())) : null;
  await deps.db.system.update(reportEmails).set({ dueAt, problem: null }).where(hasToken(token));
}
