import { ALERT_DAYS } from '@local-seo/core/alerts';
import type { Alert, AlertFilter } from '@local-seo/core/api/alerts';
import { found } from '@local-seo/core/errors';
import { and, desc, eq, lt, ne, not, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { DAY, later } from '../../platform/clock';
import { anyOf } from '../../platform/database/columns';
import { alerts } from './schema';

const PAGE_SIZE = 50;

const isUnread = not(alerts.read);
/** An archived location has no screens to open, but its orders do. */
const canBeOpened = sql`(${alerts.kind} = 'order' or not exists (
  select from locations where id = alerts.location_id and archived_at is not null))`;
const isOfKind = (kind: AlertFilter['kind']) =>
  kind === 'unusual' ? sql`(${alerts.swing}->>'unusual')::boolean` : kind && eq(alerts.kind, kind);
const theirs = ({ userId }: Actor, kind?: AlertFilter['kind']) =>
  and(eq(alerts.userId, userId), canBeOpened, isOfKind(kind));

function toAlert(row: typeof alerts.$inferSelect): Alert {
  const { id, kind, title, body, target, swing, read, createdAt } = row;
  return { id, kind, title, body, target, swing, read, createdAt: createdAt.toISOString() };
}

export async function listAlerts(
  { db }: Deps,
  actor: Actor,
  { kind, unread, before }: AlertFilter & { unread?: 'true'; before?: number },
) {
  const isOlder = before ? lt(alerts.position, before) : undefined;
  const rows = await db.tenant(actor, (tx) =>
    tx
      .select()
      .from(alerts)
      .where(and(theirs(actor, kind), unread && isUnread, isOlder))
      .orderBy(desc(alerts.position))
      .limit(PAGE_SIZE + 1),
  );
  const page = rows.slice(0, PAGE_SIZE);
  return {
    alerts: page.map(toAlert),
    next: rows.length > PAGE_SIZE ? page.at(-1)!.position : null,
  };
}

export const countUnread = ({ db }: Deps, actor: Actor) =>
  db.tenant(actor, async (tx) => ({
    count: await tx.$count(alerts, and(theirs(actor), isUnread)),
  }));

// What has been read needs no push.
const asRead = { read: true, pushDueAt: null };

export async function markAllRead({ db }: Deps, actor: Actor, kind?: AlertFilter['kind']) {
  await db.tenant(actor, (tx) =>
    tx
      .update(alerts)
      .set(asRead)
      .where(and(theirs(actor, kind), isUnread)),
  );
}

export async function markRead({ db }: Deps, actor: Actor, alertId: string) {
  const [row] = await db.tenant(actor, (tx) =>
    tx
      .update(alerts)
      .set(asRead)
      .where(and(theirs(actor), eq(alerts.id, alertId)))
      .returning(),
  );
  return toAlert(found(row, 'alert'));
}

export const removeOldAlerts = ({ db, clock }: Deps) =>
  db.system.delete(alerts).where(lt(alerts.createdAt, later(clock.now(), -ALERT_DAYS * DAY)));

export const removeGoogleAlerts = (
  { db }: Deps,
  purged: { workspaceId: string; locationIds: string[] },
) =>
  db.tenant(purged, (tx) =>
    tx
      .delete(alerts)
      .where(and(ne(alerts.kind, 'order'), anyOf(alerts.locationId, purged.locationIds))),
  );
