import type { AlertKind } from '@local-seo/core/alerts';
import type { AlertTarget } from '@local-seo/core/api/alerts';
import { hasRole, type Role } from '@local-seo/core/roles';

import type { Deps } from '../../deps';
import { later, MINUTE } from '../../platform/clock';
import type { Tx } from '../../platform/database/database';
import { pushAlertsJob } from './events';
import { alerts } from './schema';
import { listRecipients } from './settings';

const ROWS_PER_INSERT = 1000;
/** A poll stores one location at a time. Its alerts wait for its end, or this long, to be counted together. */
const HOLD_REVIEWS = MINUTE;

export interface NewAlert {
  workspaceId: string;
  /** Swings have rules of their own, in `swings.ts`. */
  kind: Exclude<AlertKind, 'swing'>;
  /** Names the event, such as `review:<id>`. While its alert is kept, raising it again does nothing. */
  key: string;
  title: string;
  body: string;
  target: AlertTarget;
  /** Members who are limited to some groups get it only if they see this location, or the order. */
  locationId?: string | null;
  /** The least role that gets it. */
  role?: Role;
}

export type AlertRow = Omit<typeof alerts.$inferInsert, 'createdAt' | 'pushDueAt'>;

/** Writes to inboxes. The push follows at once or, so that more can join it, after `holdMs`. */
export async function deliver(
  { clock, queue }: Deps,
  tx: Tx,
  workspaceId: string,
  rows: AlertRow[],
  holdMs = 0,
) {
  if (rows.length === 0) return;
  const times = { createdAt: clock.now(), pushDueAt: later(clock.now(), holdMs) };
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const some = rows.slice(start, start + ROWS_PER_INSERT).map((row) => ({ ...row, ...times }));
    await tx.insert(alerts).values(some).onConflictDoNothing();
  }
  if (holdMs === 0) await queue.enqueue(tx, pushAlertsJob, { workspaceId });
}

/** Tells every member who wants to know. Call it in the transaction that makes the news true. */
export async function raiseAlerts(deps: Deps, tx: Tx, news: NewAlert[]) {
  for (const workspaceId of new Set(news.map((alert) => alert.workspaceId))) {
    const recipients = await listRecipients(tx, workspaceId);
    const rows = news
      .filter((alert) => alert.workspaceId === workspaceId)
      .flatMap(({ role = 'viewer', ...alert }) =>
        recipients
          .filter((member) => member.settings[alert.kind] && hasRole(member.role, role))
          .filter((member) => member.mightSee(alert.locationId))
          .map(({ userId }) => ({ ...alert, userId })),
      );
    const holdMs = rows.every(({ kind }) => kind === 'review') ? HOLD_REVIEWS : 0;
    await deliver(deps, tx, workspaceId, rows, holdMs);
  }
}
