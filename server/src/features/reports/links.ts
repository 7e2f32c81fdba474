import type { PeriodQuery } from '@local-seo/core/api/performance';
import type { LinkInput, ReportLink } from '@local-seo/core/api/reports';
import { dayOf, lengthOf } from '@local-seo/core/days';
import { AppError, found } from '@local-seo/core/errors';
import { resolvePeriod } from '@local-seo/core/figures';
import { hasRole } from '@local-seo/core/roles';
import { and, desc, eq, gt, lte } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { DAY, later } from '../../platform/clock';
import type { Tx } from '../../platform/database/database';
import { digest } from '../../platform/secrets';
import { actorOf } from '../auth/authenticate';
import { groups, locations } from '../locations/schema';
import { recordActivity } from '../workspaces/activity';
import { reportLinks, type LinkRow } from './schema';
import { nameOf, newDelivery, selectionOf, subjectName } from './subject';

const MAX_LINKS = 2000;

const describe = (deps: Deps, actor: Actor, link: LinkRow, subject: string): ReportLink => ({
  id: link.id,
  name: link.name,
  subject,
  range: link.fromDay && link.toDay ? { from: link.fromDay, to: link.toDay } : null,
  days: link.days,
  url:
    link.userId === actor.userId
      ? `${deps.publicUrl}/shared/${deps.secrets.open(link.tokenSealed)}`
      : null,
  expiresAt: link.expiresAt.toISOString(),
  lastOpenedAt: link.lastOpenedAt?.toISOString() ?? null,
});

export const listLinks = (deps: Deps, actor: Actor) =>
  deps.db.tenant(actor, async (tx) => {
    const rows = await tx
      .select({ link: reportLinks, subject: subjectName })
      .from(reportLinks)
      .leftJoin(locations, eq(locations.id, reportLinks.locationId))
      .leftJoin(groups, eq(groups.id, reportLinks.groupId))
      .where(gt(reportLinks.expiresAt, deps.clock.now()))
      .orderBy(desc(reportLinks.createdAt));
    return rows.map(({ link, subject }) => describe(deps, actor, link, subject));
  });

export const createLink = (deps: Deps, actor: Actor, input: LinkInput) =>
  deps.db.tenant(actor, async (tx) => {
    // All would come to include every client that is added later.
    if (!input.location && !input.group) {
      throw new AppError('invalid_input', 'A client link is for one location or one group.');
    }
    const subject = await nameOf(tx, input);
    if ((await tx.$count(reportLinks)) >= MAX_LINKS) {
      throw new AppError('too_large', `A workspace can have at most ${MAX_LINKS} client links.`);
    }
    const now = deps.clock.now();
    const { range } = resolvePeriod(input, dayOf(now));
    const [link] = await tx
      .insert(reportLinks)
      .values({
        ...newDelivery(deps, actor, input),
        ...(input.from ? { fromDay: range.from, toDay: range.to } : { days: lengthOf(range) }),
        name: input.name,
        compare: input.compare,
        expiresAt: later(now, input.expiresInDays * DAY),
      })
      .returning();
    await noteLink(deps, tx, actor, 'made', link!);
    return describe(deps, actor, link!, subject);
  });

export const revokeLink = (deps: Deps, actor: Actor, linkId: string) =>
  deps.db.tenant(actor, async (tx) => {
    const [link] = await tx.delete(reportLinks).where(eq(reportLinks.id, linkId)).returning();
    await noteLink(deps, tx, actor, 'revoked', found(link, 'link'));
  });

const noteLink = (deps: Deps, tx: Tx, actor: Actor, verb: string, link: LinkRow) =>
  recordActivity(deps, tx, actor, {
    kind: 'report',
    summary: `${verb} a client link for ${link.name}`,
    locationId: link.locationId,
  });

/** What a link reads, and as whom: its maker as they stand now, who must still be allowed to share. */
export async function openLink(deps: Deps, token: string) {
  const now = deps.clock.now();
  const [row] = await deps.db.system
    .update(reportLinks)
    .set({ lastOpenedAt: now })
    .where(and(eq(reportLinks.tokenDigest, digest(token)), gt(reportLinks.expiresAt, now)))
    .returning();
  const link = found(row, 'link');
  const maker = await actorOf(deps, link.workspaceId, link.userId);
  if (!maker || !hasRole(maker.role, 'manager')) throw new AppError('not_found');
  const query: PeriodQuery = {
    ...selectionOf(link),
    from: link.fromDay ?? undefined,
    to: link.toDay ?? undefined,
    days: link.days ?? undefined,
    compare: link.compare,
  };
  return { maker, query };
}

export const deleteExpiredLinks = ({ db, clock }: Deps) =>
  db.system.delete(reportLinks).where(lte(reportLinks.expiresAt, clock.now()));
