import type { PeriodQuery } from '@local-seo/core/api/performance';
import { addDays, dayOf, type DayRange } from '@local-seo/core/days';
import { and, count, eq, gte, lt, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { fixes } from '../fixes/schema';
import { deliveredWork } from '../growth/digest';
import { getBreakdown, getPerformance } from '../performance/service';
import { summarizeReviews } from '../reviews/summary';
import { getScore } from '../score/service';
import { selectedSites } from '../sites/lookup';
import { readBrand } from './brand';
import { nameOf } from './subject';

/** Fixes that were seen on the live pages in a period, and still stand. */
const verifiedFixes = (tx: Tx, siteIds: string[], { from, to }: DayRange) =>
  tx
    .select({
      siteId: fixes.siteId,
      day: sql<string>`to_char(${fixes.verifiedAt} at time zone 'UTC', 'YYYY-MM-DD')`,
      count: count(),
    })
    .from(fixes)
    .where(
      and(
        anyOf(fixes.siteId, siteIds),
        eq(fixes.state, 'fixed'),
        gte(fixes.verifiedAt, new Date(from)),
        lt(fixes.verifiedAt, new Date(addDays(to, 1))),
      ),
    )
    .groupBy(sql`1, 2`);

/** Everything in a report, read as the actor through the services behind the app's own screens. */
export async function gatherReport(deps: Deps, actor: Actor, query: PeriodQuery) {
  const selection = { location: query.location, group: query.group };
  const performance = await getPerformance(deps, actor, query);
  const { range } = performance;
  const { locations } = await getBreakdown(deps, actor, { ...query, ...range });
  const rest = await deps.db.tenant(actor, async (tx) => {
    const sites = await selectedSites(tx, selection);
    const ids = (rows: { id: string }[]) => rows.map(({ id }) => id);
    return {
      subject: await nameOf(tx, selection),
      brand: await readBrand(tx),
      reviews: await summarizeReviews(tx, ids(locations), range),
      sites,
      fixes: await verifiedFixes(tx, ids(sites), range),
    };
  });
  return {
    ...rest,
    today: dayOf(deps.clock.now()),
    performance,
    locations,
    score: await getScore(deps, actor, selection),
    work: await deliveredWork(deps, actor, selection, range),
  };
}

export type Report = Awaited<ReturnType<typeof gatherReport>>;
