import type { Selection } from '@local-seo/core/api/common';
import type { Score } from '@local-seo/core/api/score';
import { addDays, dayOf } from '@local-seo/core/days';
import { selectionSettledDay } from '@local-seo/core/periods';
import { combineInputs, meanSignals, RECENT_WEEKS, totalOf } from '@local-seo/core/score';
import { TREND_WEEKS } from '@local-seo/core/score-history';
import { eq } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { locations } from '../locations/schema';
import { selected } from '../locations/selection';
import { byTitle } from '../locations/service';
import { scores } from './schema';

type Stored = Pick<typeof scores.$inferSelect, 'signals'>;

/** The scores of some locations, so many weeks before each one's newest. */
function weeksAgo(stored: Stored[], age: number) {
  const scored = stored.flatMap(({ signals }) => {
    if (!signals[age]) return [];
    const [discovery, engagement, conversion] = signals[age];
    return { discovery, engagement, conversion };
  });
  if (scored.length === 0) return null;
  const signals = meanSignals(scored);
  return { total: totalOf(signals), ...signals };
}

/** The change counts only locations that had a score then, so that new ones do not cause it. */
function newest(stored: Stored[]) {
  const now = weeksAgo(stored, 0);
  const older = stored.filter(({ signals }) => signals.length > RECENT_WEEKS);
  const before = weeksAgo(older, RECENT_WEEKS);
  return now && { ...now, change: before && weeksAgo(older, 0)!.total - before.total };
}

export async function getScore(
  { db, clock }: Deps,
  actor: Actor,
  selection: Selection,
): Promise<Score> {
  const { week, signals, inputs, expectedOn } = scores;
  const rows = await db.tenant(actor, async (tx) =>
    tx
      .select({
        id: locations.id,
        title: locations.title,
        stored: { week, signals, inputs, expectedOn },
      })
      .from(locations)
      .leftJoin(scores, eq(scores.locationId, locations.id))
      .where(await selected(tx, selection)),
  );

  const table: Score['locations'] = rows.sort(byTitle).map(({ id, title, stored }) => ({
    id,
    title,
    state: !stored ? 'waiting' : stored.inputs ? 'scored' : 'collecting',
    scores: stored && newest([stored]),
    expectedOn: stored?.expectedOn ?? null,
  }));
  const scored = rows.flatMap(({ stored }) => (stored?.inputs ? stored : []));
  const current = newest(scored);
  const today = dayOf(clock.now());
  if (!current) return { today, current, trend: [], locations: table };

  // Each location counts with its own newest week, and the selection is dated by their median.
  const weeks = scored.map((stored) => stored.week);
  const median = selectionSettledDay(today, weeks);
  const trend = Array.from({ length: TREND_WEEKS }, (_, age) => age).flatMap((age) => {
    const point = weeksAgo(scored, age);
    return point ? { week: addDays(median, -7 * age), ...point } : [];
  });
  const combined = combineInputs(scored.map((stored) => stored.inputs!));
  return {
    today,
    current: { ...current, week: median, scored: scored.length, inputs: combined },
    trend: trend.reverse(),
    locations: table,
  };
}
