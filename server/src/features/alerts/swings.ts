import { addDays, dayOf } from '@local-seo/core/days';
import {
  describeSwing,
  isRise,
  isSwing,
  isUnusual,
  surprise,
  type Swing,
} from '@local-seo/core/swing';
import { and, eq } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { deliver, type AlertRow } from './raise';
import { alerts } from './schema';
import { listRecipients } from './settings';

const QUIET_DAYS = 7;

export interface LocationSwing extends Swing {
  locationId: string;
  locationTitle: string;
}

const topic = (userId: string, locationId: string, metric: string, rise?: boolean) =>
  [userId, locationId, metric, rise].join();

const contentOf = (swing: LocationSwing) => {
  const { locationId, metric, range } = swing;
  return {
    ...describeSwing(swing, swing.locationTitle),
    target: { type: 'metric' as const, locationId, metric, range },
    swing: { rise: isRise(swing), unusual: isUnusual(swing) },
  };
};

/** Each member's newest alert for every location, metric and direction. */
async function latestByTopic(tx: Tx, locationIds: string[]) {
  const rows = await tx
    .select()
    .from(alerts)
    .where(and(eq(alerts.kind, 'swing'), anyOf(alerts.locationId, locationIds)))
    .orderBy(alerts.position);
  return new Map(
    rows.flatMap(({ id, userId, target, swing, createdAt }) => {
      if (target.type !== 'metric') return [];
      const latest = { id, unusual: swing?.unusual, raised: dayOf(createdAt), to: target.range.to };
      return [[topic(userId, target.locationId, target.metric, swing?.rise), latest]];
    }),
  );
}

/**
 * Raises each swing for the members whose own settings it meets. The caller's tenant transaction
 * must keep others from raising the same workspace's swings at the same time.
 */
export async function raiseSwings(
  deps: Deps,
  tx: Tx,
  { workspaceId, swings, holdMs }: { workspaceId: string; swings: LocationSwing[]; holdMs: number },
) {
  const today = dayOf(deps.clock.now());
  const recipients = await listRecipients(tx, workspaceId);
  const latest = await latestByTopic(tx, [...new Set(swings.map((swing) => swing.locationId))]);
  const rows: AlertRow[] = [];

  // The last row written is the first in the inbox.
  for (const swing of swings.toSorted((a, b) => surprise(a) - surprise(b))) {
    const { locationId, metric, range } = swing;
    for (const { userId, settings, mightSee } of recipients) {
      const isWanted =
        settings.swing &&
        isSwing(swing, settings.swingThresholdPct) &&
        (isUnusual(swing) || !settings.onlyUnusualSwings);
      if (!isWanted || !mightSee(locationId)) continue;

      const last = latest.get(topic(userId, locationId, metric, isRise(swing)));
      // When Google falls behind, a week can pass without the windows moving.
      const isRepeat = last && (addDays(last.raised, QUIET_DAYS) > today || last.to >= range.to);
      if (!isRepeat) {
        // The key allows one alert a day for a location and metric, whatever its direction.
        const key = `swing:${locationId}:${metric}:${today}`;
        rows.push({ ...contentOf(swing), workspaceId, userId, locationId, key, kind: 'swing' });
      } else if (isUnusual(swing) && !last.unusual) {
        await tx.update(alerts).set(contentOf(swing)).where(eq(alerts.id, last.id));
      }
    }
  }
  await deliver(deps, tx, workspaceId, rows, holdMs);
}
