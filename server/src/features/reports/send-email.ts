import { dayOf } from '@local-seo/core/days';
import { AppError } from '@local-seo/core/errors';
import { nextEmailAt, reportedMonth } from '@local-seo/core/reports';
import { hasRole } from '@local-seo/core/roles';
import { and, eq, isNotNull, lte } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { actorOf } from '../auth/authenticate';
import { pdfOf } from './downloads';
import { findEmail, mailOf, ownAddress } from './emails';
import { sendEmailJob } from './events';
import { gatherReport } from './gather';
import { reportEmails, type EmailRow } from './schema';
import { selectionOf } from './subject';
import { writeEmail } from './view/email';

const REFUSED = 'The mail server refused this address.';
const NO_ACCESS = 'Whoever set this up may no longer share these locations.';

const isDue = ({ clock }: Deps) => lte(reportEmails.dueAt, clock.now());

async function compose(deps: Deps, actor: Actor, email: EmailRow, unsubscribeUrl: string | null) {
  const period = email.kind === 'monthly' ? reportedMonth(deps.clock.now()) : { days: 7 };
  const query = { ...selectionOf(email), ...period, compare: 'previous' as const };
  const report = await gatherReport(deps, actor, query);
  if (report.locations.length === 0) return null;
  const message = await writeEmail(report, email.kind, unsubscribeUrl);
  if (email.kind === 'monthly') {
    const { name, content } = await pdfOf(report);
    message.attachments.push({ filename: name, content: Buffer.from(content) });
  }
  return { ...message, senderName: report.brand.name || 'Local SEO Dashboard', unsubscribeUrl };
}

/** To the caller alone, and without the recipient's way to unsubscribe. */
export async function sendSample(deps: Deps, actor: Actor, emailId: string) {
  const { email, to } = await deps.db.tenant(actor, async (tx) => ({
    email: await findEmail(tx, actor, emailId),
    to: await ownAddress(tx, actor),
  }));
  if (!to) throw new AppError('invalid_input', 'Your account has no email address.');
  const mail = mailOf(deps);
  const message = await compose(deps, actor, email, null);
  if (!message) throw new AppError('invalid_input', 'There is no active location to report on.');
  const isSent = await mail.send({ ...message, to, replyTo: null }).catch((err: unknown) => {
    deps.log.warn({ err }, 'a sample email was not sent');
    throw new AppError('provider_failed', 'The mail server did not answer. Please try again.');
  });
  if (!isSent) throw new AppError('provider_failed', REFUSED);
}

/** Null once it is sent, or else why this one never will be. */
async function deliver(deps: Deps, email: EmailRow) {
  const maker = await actorOf(deps, email.workspaceId, email.userId);
  if (!maker) return NO_ACCESS;
  const { replyTo, isVisible } = await deps.db.tenant(maker, async (tx) => ({
    replyTo: await ownAddress(tx, maker),
    isVisible: (await tx.$count(reportEmails, eq(reportEmails.id, email.id))) > 0,
  }));
  const mayShare = replyTo === email.address || hasRole(maker.role, 'manager');
  if (!isVisible || !mayShare) return NO_ACCESS;

  const url = `${deps.publicUrl}/unsubscribe/${deps.secrets.open(email.tokenSealed)}`;
  const message = await compose(deps, maker, email, url);
  if (!message) return 'There was no active location to report on.';
  // If a crash makes us send it twice, mailboxes know the second by this.
  const messageId = `<${email.id}.${dayOf(email.dueAt!)}@${new URL(url).hostname}>`;
  const isSent = await mailOf(deps).send({ ...message, to: email.address, replyTo, messageId });
  return isSent ? null : REFUSED;
}

export async function sendDueEmail(deps: Deps, { emailId }: { emailId: string }) {
  const { db, clock, log } = deps;
  const isIt = eq(reportEmails.id, emailId);
  const [email] = await db.system
    .select()
    .from(reportEmails)
    .where(and(isIt, isDue(deps)));
  if (!email) return;
  const outcome = await deliver(deps, email).then(
    (problem) => ({
      problem,
      dueAt: nextEmailAt(email.kind, clock.now()),
      lastSentAt: problem ? undefined : clock.now(),
    }),
    (err: unknown) => {
      log.warn({ err, emailId }, 'a report email was not sent');
      return { problem: 'It could not be sent, and is tried again every hour.' };
    },
  );
  // They may have unsubscribed in the meantime.
  await db.system
    .update(reportEmails)
    .set(outcome)
    .where(and(isIt, isNotNull(reportEmails.dueAt)));
}

export async function enqueueDueEmails(deps: Deps) {
  if (!deps.mail) return;
  const { system } = deps.db;
  const due = await system
    .select({ emailId: reportEmails.id })
    .from(reportEmails)
    .where(isDue(deps));
  for (const data of due) await deps.queue.enqueue(system, sendEmailJob, data);
}
