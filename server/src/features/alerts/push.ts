import { and, eq, gt, isNotNull, lte } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { HOUR, later, MINUTE } from '../../platform/clock';
import { anyOf } from '../../platform/database/columns';
import { actorOf } from '../auth/authenticate';
import { pushToUser } from './devices';
import { pushAlertsJob } from './events';
import { pushesFor } from './push-messages';
import { alerts } from './schema';

const RETRY_AFTER = 5 * MINUTE;
const GIVE_UP_AFTER = HOUR;

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

async function pushWaiting(deps: Deps, workspaceId: string, userId: string) {
  const { db, clock } = deps;
  const actor = await actorOf(deps, workspaceId, userId);
  if (!actor) return;
  const isWaiting = and(
    eq(alerts.workspaceId, workspaceId),
    eq(alerts.userId, userId),
    isNotNull(alerts.pushDueAt),
  );
  const waiting = idsOf(await db.system.select({ id: alerts.id }).from(alerts).where(isWaiting));
  // Read as the member, so that the database decides what may appear on their lock screen.
  const visible = await db.tenant(actor, (tx) =>
    tx.select().from(alerts).where(anyOf(alerts.id, waiting)).orderBy(alerts.position),
  );
  const seen = new Set(idsOf(visible));
  const hidden = waiting.filter((id) => !seen.has(id));
  if (hidden.length > 0) await db.system.delete(alerts).where(anyOf(alerts.id, hidden));

  const isSent = await pushToUser(deps, userId, pushesFor(visible, workspaceId));
  const now = clock.now();
  const tryAgain = !isSent && visible.some((row) => later(row.createdAt, GIVE_UP_AFTER) > now);
  await db.system
    .update(alerts)
    .set({ pushDueAt: tryAgain ? later(now, RETRY_AFTER) : null })
    .where(and(isWaiting, anyOf(alerts.id, waiting)));
}

/** When one of a member's alerts is due, all that are waiting go with it. */
export async function pushAlerts(deps: Deps, { workspaceId }: { workspaceId: string }) {
  const due = await deps.db.system
    .selectDistinct({ userId: alerts.userId })
    .from(alerts)
    .where(and(eq(alerts.workspaceId, workspaceId), lte(alerts.pushDueAt, deps.clock.now())));
  for (const { userId } of due) await pushWaiting(deps, workspaceId, userId);
}

export const releaseReviewPushes = (
  { db, clock, queue }: Deps,
  { workspaceId }: { workspaceId: string },
) =>
  db.system.transaction(async (tx) => {
    const now = clock.now();
    const { rowCount } = await tx
      .update(alerts)
      .set({ pushDueAt: now })
      .where(
        and(
          eq(alerts.workspaceId, workspaceId),
          eq(alerts.kind, 'review'),
          gt(alerts.pushDueAt, now),
        ),
      );
    if (rowCount) await queue.enqueue(tx, pushAlertsJob, { workspaceId });
  });

export async function enqueueDuePushes({ db, clock, queue }: Deps) {
  const due = await db.system
    .selectDistinct({ workspaceId: alerts.workspaceId })
    .from(alerts)
    .where(lte(alerts.pushDueAt, clock.now()));
  await queue.enqueueEach(db.system, pushAlertsJob, due);
}
