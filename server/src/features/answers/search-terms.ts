import { addMonths, combineTerms } from '@local-seo/core/answers/search-terms';
import type { SearchTerms, Term, TermsQuery } from '@local-seo/core/api/answers';
import { and, desc, eq, inArray } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Tx } from '../../platform/database/database';
import type { Scope } from '../../platform/database/tenancy';
import { locations } from '../locations/schema';
import { selected } from '../locations/selection';
import { metricSyncs } from '../performance/schema';
import { searchTerms, searchTermSyncs } from './schema';
import { wordSearch } from './word-search';

const LISTED = 500;
const MOVERS = 5;

async function load(tx: Tx, query: TermsQuery) {
  const where = await selected(tx, query);
  const syncs = await tx
    .select({
      dueAt: searchTermSyncs.dueAt,
      problem: searchTermSyncs.problem,
      metricsProblem: metricSyncs.problem,
    })
    .from(locations)
    .leftJoin(metricSyncs, eq(metricSyncs.locationId, locations.id))
    .leftJoin(searchTermSyncs, eq(searchTermSyncs.locationId, locations.id))
    .where(where);

  const isOwn = inArray(
    searchTerms.locationId,
    tx.select({ id: locations.id }).from(locations).where(where),
  );
  const stored = await tx
    .selectDistinct({ month: searchTerms.month })
    .from(searchTerms)
    .where(isOwn)
    .orderBy(desc(searchTerms.month));
  const months = stored.map(({ month }) => month);
  const month = query.month ?? months[0] ?? null;
  const rows = month
    ? await tx
        .select({ id: searchTerms.locationId, month: searchTerms.month, terms: searchTerms.terms })
        .from(searchTerms)
        .where(and(isOwn, inArray(searchTerms.month, [month, addMonths(month, -1)])))
    : [];
  return { syncs, months, month, rows };
}

const shareOf = (terms: Term[]) => ({
  count: terms.reduce((sum, { count }) => sum + (count ?? 0), 0),
  terms: terms.length,
});

function movers(terms: Term[], direction: 1 | -1) {
  const size = ({ change }: Term) => direction * (change?.value ?? 0);
  return terms
    .filter((term) => size(term) > 0)
    .sort((a, b) => size(b) - size(a))
    .slice(0, MOVERS);
}

export async function getSearchTerms(
  { db }: Deps,
  scope: Scope,
  query: TermsQuery,
): Promise<SearchTerms> {
  const { syncs, months, month, rows } = await db.tenant(scope, (tx) => load(tx, query));
  const earlier = new Map(rows.filter((row) => row.month !== month).map((row) => [row.id, row]));
  const reported = rows
    .filter((row) => row.month === month)
    .map(({ id, terms }) => ({ current: terms, previous: earlier.get(id)?.terms }));

  const all = combineTerms(reported);
  const listed = all.filter(({ count, below }) => count !== null || below);
  const matches = wordSearch(query.search);
  const matching = listed.filter(
    ({ term, isBrand }) => (!query.kind || isBrand === (query.kind === 'brand')) && matches(term),
  );
  // A large account always has a few profiles that Google withholds.
  const problems = syncs.map(({ problem, metricsProblem }) => metricsProblem ?? problem);
  const isWithheld = syncs.length > 0 && problems.every((problem) => problem === 'noAccess');
  return {
    month,
    months,
    locations: {
      total: syncs.length,
      reported: reported.length,
      compared: reported.filter(({ previous }) => previous).length,
      pending: syncs.filter(({ dueAt, metricsProblem }) => !dueAt && !metricsProblem).length,
    },
    problem: problems.find((problem) => problem && (isWithheld || problem !== 'noAccess')) ?? null,
    brand: shareOf(listed.filter(({ isBrand }) => isBrand)),
    other: shareOf(listed.filter(({ isBrand }) => !isBrand)),
    rising: movers(all, 1),
    falling: movers(all, -1),
    matching: matching.length,
    terms: matching.slice(0, LISTED),
  };
}
