import { addDays, dayOf, mondayOf } from '@local-seo/core/days';
import { rangeEndingOn } from '@local-seo/core/periods';
import {
  firstScoreDue,
  lastSettledWeek,
  scoreHistory,
  WEEKS_NEEDED,
} from '@local-seo/core/score-history';
import { findSwings, LEAST_SWING_THRESHOLD } from '@local-seo/core/swing';
import { and, eq, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { MINUTE } from '../../platform/clock';
import { anyOf, excluded } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { raiseSwings } from '../alerts/swings';
import { locations } from '../locations/schema';
import { isActive } from '../locations/selection';
import { loadHistories } from '../performance/history';
import { metricSyncs } from '../performance/schema';
import { isDue } from '../performance/sync';
import { loadReviewWeeks } from '../reviews/figures';
import { scores } from './schema';

/** A history may be 30 days old, settled 10 days before that, and end in the middle of a week. */
const WEEKS_READ = WEEKS_NEEDED + 8;
/** A large sync comes in turns. Its swings wait this long for the rest, and share one push. */
const HOLD_PUSH = 3 * MINUTE;

interface Changed {
  workspaceId: string;
  locationIds: string[];
}

/** Reads under the workspace's lock, so that an older reading never overwrites a newer one. */
async function lockAndLoad({ clock }: Deps, tx: Tx, { workspaceId, locationIds }: Changed) {
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`score ${workspaceId}`}, 0))`,
  );
  const isChanged = and(isActive, anyOf(locations.id, locationIds))!;
  // Keeps them from being deleted before their scores and alerts are written.
  await tx.select({ id: locations.id }).from(locations).where(isChanged).for('key share');
  const days = rangeEndingOn(dayOf(clock.now()), WEEKS_READ * 7);
  const rows = await loadHistories(tx, isChanged, { days });
  return rows.flatMap(({ id, title, history }) => (history ? { id, title, history } : []));
}

type Loaded = Awaited<ReturnType<typeof lockAndLoad>>;

async function saveScores({ clock }: Deps, tx: Tx, changed: Changed, loaded: Loaded) {
  if (loaded.length === 0) return;
  const from = mondayOf(addDays(dayOf(clock.now()), -7 * (WEEKS_READ - 1)));
  const reviews = await loadReviewWeeks(tx, changed.locationIds, from, WEEKS_READ);

  const rows = loaded.map(({ id, history }): typeof scores.$inferInsert => {
    const weeks = scoreHistory(history, { from, weeks: reviews.get(id) ?? [] }).reverse();
    return {
      locationId: id,
      workspaceId: changed.workspaceId,
      week: lastSettledWeek(history.settledDay),
      signals: weeks.map(({ signals: s }) => [s.discovery, s.engagement, s.conversion]),
      inputs: weeks[0]?.inputs ?? null,
      expectedOn: weeks[0] || !history.firstViewDay ? null : firstScoreDue(history.firstViewDay),
    };
  });
  const set = {
    week: excluded('week'),
    signals: excluded('signals'),
    inputs: excluded('inputs'),
    expectedOn: excluded('expected_on'),
  };
  while (rows.length > 0) {
    await tx
      .insert(scores)
      .values(rows.splice(0, 1000))
      .onConflictDoUpdate({ target: scores.locationId, set });
  }
}

async function detectSwings(deps: Deps, tx: Tx, { workspaceId }: Changed, loaded: Loaded) {
  const swings = loaded.flatMap(({ id: locationId, title: locationTitle, history }) =>
    findSwings(history, LEAST_SWING_THRESHOLD).map((one) => ({
      ...one,
      locationId,
      locationTitle,
    })),
  );
  const [stillDue] = await tx
    .select({ id: locations.id })
    .from(locations)
    .leftJoin(metricSyncs, eq(metricSyncs.locationId, locations.id))
    .where(and(isActive, isDue(deps.clock.now())))
    .limit(1);
  await raiseSwings(deps, tx, { workspaceId, swings, holdMs: stillDue ? HOLD_PUSH : 0 });
}

export const recomputeScores = (deps: Deps, changed: Changed) =>
  deps.db.tenant(changed, async (tx) =>
    saveScores(deps, tx, changed, await lockAndLoad(deps, tx, changed)),
  );

export const recomputeScoresAndSwings = (deps: Deps, changed: Changed) =>
  deps.db.tenant(changed, async (tx) => {
    const loaded = await lockAndLoad(deps, tx, changed);
    await saveScores(deps, tx, changed, loaded);
    await detectSwings(deps, tx, changed, loaded);
  });
