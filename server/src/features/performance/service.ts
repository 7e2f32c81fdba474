import type { Breakdown, Performance, PeriodQuery } from '@local-seo/core/api/performance';
import { addDays, dayOf, type DayRange } from '@local-seo/core/days';
import { figuresOf, resolvePeriod, sumLocation } from '@local-seo/core/figures';
import { dailySums } from '@local-seo/core/metric-days';

import type { Deps } from '../../deps';
import type { Scope } from '../../platform/database/tenancy';
import { selected } from '../locations/selection';
import { loadFreshness, loadHistories } from './history';

/** A selection's period, with each location's days and sums. Every figure starts here. */
export async function loadPeriod({ db, clock }: Deps, scope: Scope, query: PeriodQuery) {
  const now = clock.now();
  const { rows, ...loaded } = await db.tenant(scope, async (tx) => {
    const where = await selected(tx, query);
    const { settledDay, fetchedAt } = await loadFreshness(tx, where, now);
    const period = resolvePeriod(query, settledDay);
    // A preset's chart goes on into the provisional days, up to the last one that was fetched.
    const lastFetched = addDays(dayOf(fetchedAt ?? now), -1);
    const charted = query.from ? period.range : { from: period.range.from, to: lastFetched };
    const ranges = { current: charted, previous: period.comparisonRange };
    return { period, charted, fetchedAt, rows: await loadHistories(tx, where, ranges) };
  });
  const locations = rows.map((row) => ({ ...row, sums: sumLocation(row.history, loaded.period) }));
  return { ...loaded, locations };
}

export async function getPerformance(
  deps: Deps,
  scope: Scope,
  query: PeriodQuery,
): Promise<Performance> {
  const { period, charted, fetchedAt, locations } = await loadPeriod(deps, scope, query);
  const sums = locations.map((location) => location.sums);
  const series = (side: 'current' | 'previous', range: DayRange) => ({
    from: range.from,
    values: dailySums(
      locations.flatMap(({ history }) => history?.[side] ?? []),
      range,
    ),
  });
  return {
    ...period,
    locations: {
      total: sums.length,
      withData: sums.filter(({ total }) => total).length,
      compared: sums.filter(({ previous }) => previous).length,
    },
    figures: figuresOf(sums),
    series: series('current', charted),
    comparisonSeries: series('previous', period.comparisonRange),
    fetchedAt: fetchedAt?.toISOString() ?? null,
  };
}

export async function getBreakdown(
  deps: Deps,
  scope: Scope,
  query: PeriodQuery,
): Promise<Breakdown> {
  const { period, locations } = await loadPeriod(deps, scope, query);
  return {
    ...period,
    locations: locations.map(({ id, title, sums }) => ({ id, title, figures: figuresOf([sums]) })),
  };
}
