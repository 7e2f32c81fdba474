import type { GoogleProblem } from '@local-seo/core/google-problems';
import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';

import { DAY, HOUR, later, MINUTE } from '../../platform/clock';
import type { Tx } from '../../platform/database/database';
import { locations } from '../locations/schema';
import { reviewSyncs } from './schema';

const POLL_INTERVAL = 15 * MINUTE;

/** Google shares reviews only for these, and one other location would fail a whole batch. */
export const isVerified = sql<boolean>`${locations.profile} ->> 'status' not in ('unverified', 'suspended')`;

const isListDue = (now: Date) =>
  or(isNull(reviewSyncs.listDueAt), lte(reviewSyncs.listDueAt, now))!;

export const isDue = (now: Date) => or(isListDue(now), lte(reviewSyncs.pollDueAt, now))!;

export const syncedLocations = (tx: Tx) =>
  tx
    .select({
      workspaceId: locations.workspaceId,
      locationId: locations.id,
      accountName: locations.accountName,
      googleName: locations.googleName,
      connectionId: locations.connectionId,
      sync: reviewSyncs,
    })
    .from(locations)
    .leftJoin(reviewSyncs, eq(reviewSyncs.locationId, locations.id))
    .where(and(isNull(locations.archivedAt), isVerified))
    .orderBy(sql`${reviewSyncs.listDueAt} nulls first`);

export type Synced = Awaited<ReturnType<typeof syncedLocations>>[number];

/** The columns that record a failure, and when to try again. */
export function afterFailure({ sync }: Synced, problem: GoogleProblem, triedAt: Date) {
  const failures = Math.min((sync?.failures ?? 0) + 1, 100);
  const backOff = Math.min(HOUR, (MINUTE / 2) * 2 ** failures) * (0.5 + Math.random() / 2);
  const delay = {
    delayed: backOff,
    apiDisabled: HOUR,
    quotaZero: HOUR,
    noAccess: DAY,
    reconnect: DAY,
  };
  return { outcome: { problem, failures, triedAt }, retryAt: later(triedAt, delay[problem]) };
}

export const afterSuccess = (startedAt: Date) => ({
  problem: null,
  failures: 0,
  triedAt: startedAt,
  polledAt: startedAt,
  pollDueAt: later(startedAt, POLL_INTERVAL),
});
