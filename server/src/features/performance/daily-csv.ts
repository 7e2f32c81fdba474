import type { DayRange } from '@local-seo/core/days';
import { daysOf } from '@local-seo/core/days';
import type { Selection } from '@local-seo/core/api/common';
import { dailySums } from '@local-seo/core/metric-days';
import { metricLabels, metrics } from '@local-seo/core/metrics';
import { sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { toCsv } from '../../platform/csv';
import { anyOf } from '../../platform/database/columns';
import type { Scope } from '../../platform/database/tenancy';
import { locations } from '../locations/schema';
import { selected } from '../locations/selection';
import { byTitle } from '../locations/service';
import { loadHistories } from './history';

const LOCATIONS_AT_ONCE = 25;

/** CSV with a row for each location and fetched day, made piece by piece as it is read. */
export async function dailyFiguresCsv(
  { db }: Deps,
  scope: Scope,
  selection: Selection,
  range: DayRange,
) {
  const chosen = await db.tenant(scope, async (tx) =>
    tx
      .select({
        id: locations.id,
        title: locations.title,
        storeCode: sql<string | null>`${locations.profile} ->> 'storeCode'`,
      })
      .from(locations)
      .where(await selected(tx, selection)),
  );
  chosen.sort(byTitle);
  const days = daysOf(range);

  return (async function* () {
    yield toCsv([
      [
        'Location',
        'Store code',
        'Date',
        ...metrics.map((metric) => metricLabels[metric]),
        'Provisional',
      ],
    ]);
    for (let start = 0; start < chosen.length; start += LOCATIONS_AT_ONCE) {
      const batch = chosen.slice(start, start + LOCATIONS_AT_ONCE);
      const isInBatch = anyOf(
        locations.id,
        batch.map(({ id }) => id),
      );
      const loaded = await db.tenant(scope, (tx) => loadHistories(tx, isInBatch, { range }));
      for (const { id, title, storeCode } of batch) {
        const history = loaded.find((location) => location.id === id)?.history;
        if (!history) continue;
        const values = dailySums([history.range], range);
        const rows = days.flatMap((day, index) => {
          const counts = metrics.map((metric) => values[metric][index]);
          return counts[0] === null
            ? []
            : [[title, storeCode, day, ...counts, day > history.settledDay ? 'yes' : 'no']];
        });
        yield toCsv(rows, { isFirstPart: false });
      }
    }
  })();
}
