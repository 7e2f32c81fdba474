import { brandMatcher } from '@local-seo/core/answers/brand';
import { addMonths, type StoredTerm } from '@local-seo/core/answers/search-terms';
import { dayOf } from '@local-seo/core/days';
import type { GoogleProblem } from '@local-seo/core/google-problems';
import { and, eq, isNotNull, isNull, lt, lte, or, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { DAY, HOUR, later } from '../../platform/clock';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import type { JobRun } from '../../platform/jobs';
import { GoogleError } from '../../providers/google/errors';
import { fetchKeywords } from '../../providers/google/keywords';
import { googleFor } from '../connections/access';
import { purgeCutoff } from '../connections/retention';
import { locations } from '../locations/schema';
import { isActive } from '../locations/selection';
import { metricSyncs } from '../performance/schema';
import { syncTermsJob } from './events';
import { holdLocation } from './hold-location';
import { searchTerms, searchTermSyncs } from './schema';

const MONTHS = 4;
const REFETCH_DAYS = 21;
/** Google fills in a finished month during the first days of the next. */
const SETTLING_DAYS = 8;
/** A workspace syncs for one turn, then goes to the back of the queue. */
const TURN_MS = 10_000;
const TURN_LOCATIONS = 100;

const monthOf = (now: Date) => dayOf(now).slice(0, 7);

function nextDue(now: Date, problem: GoogleProblem | null) {
  if (problem) return later(now, problem === 'delayed' ? HOUR : DAY);
  if (now.getUTCDate() <= SETTLING_DAYS) return later(now, 2 * DAY);
  const newMonth = new Date(`${addMonths(monthOf(now), 1)}-02`);
  return new Date(Math.min(newMonth.getTime(), later(now, REFETCH_DAYS * DAY).getTime()));
}

/** Only those whose metrics Google gives us: it would refuse their terms too. */
const dueLocations = (tx: Tx, now: Date) =>
  tx
    .select({
      locationId: locations.id,
      workspaceId: locations.workspaceId,
      googleName: locations.googleName,
      connectionId: locations.connectionId,
      profile: locations.profile,
    })
    .from(locations)
    .innerJoin(metricSyncs, eq(metricSyncs.locationId, locations.id))
    .leftJoin(searchTermSyncs, eq(searchTermSyncs.locationId, locations.id))
    .where(
      and(
        isActive,
        isNotNull(locations.profile),
        isNull(metricSyncs.problem),
        or(isNull(searchTermSyncs.dueAt), lte(searchTermSyncs.dueAt, now)),
      ),
    );

type Due = Awaited<ReturnType<typeof dueLocations>>[number];

/** Terms share one quota with every workspace's metrics, and someone is watching an import. */
async function isAnyImportRunning({ db }: Deps) {
  const waiting = await db.system
    .select({ id: locations.id })
    .from(locations)
    .leftJoin(metricSyncs, eq(metricSyncs.locationId, locations.id))
    .where(and(isActive, isNull(metricSyncs.locationId)))
    .limit(1);
  return waiting.length > 0;
}

async function fetchMonths(deps: Deps, due: Due, now: Date) {
  const google = googleFor(deps, due.connectionId);
  const isBrand = brandMatcher(due.profile!);
  const months: { month: string; terms: StoredTerm[] }[] = [];
  for (let age = 1; age <= MONTHS; age++) {
    const month = addMonths(monthOf(now), -age);
    const terms = (await fetchKeywords(google, due.googleName, month)).map(
      ({ term, value, isThreshold }): StoredTerm => [term, value, isThreshold, isBrand(term)],
    );
    if (terms.length > 0) months.push({ month, terms });
  }
  return months;
}

async function syncLocation(deps: Deps, due: Due) {
  const { locationId, workspaceId } = due;
  const fetchedAt = deps.clock.now();
  const outcome = await fetchMonths(deps, due, fetchedAt).catch((err: unknown) => {
    deps.log.warn({ err, locationId }, 'search terms not fetched');
    return err instanceof GoogleError ? err.problem : ('delayed' as const);
  });

  await deps.db.tenant({ workspaceId }, async (tx) => {
    // It may have been deleted while Google answered.
    if (!(await holdLocation(tx, locationId))) return;
    if (typeof outcome !== 'string') {
      await tx.delete(searchTerms).where(eq(searchTerms.locationId, locationId));
      const rows = outcome.map((month) => ({ ...month, locationId, workspaceId, fetchedAt }));
      if (rows.length > 0) await tx.insert(searchTerms).values(rows);
    }
    const problem = typeof outcome === 'string' ? outcome : null;
    const set = { problem, dueAt: nextDue(fetchedAt, problem) };
    await tx
      .insert(searchTermSyncs)
      .values({ locationId, workspaceId, ...set })
      .onConflictDoUpdate({ target: searchTermSyncs.locationId, set });
  });
}

/** One request at a time, which leaves the daily metrics most of the quota. */
export async function syncTerms(
  deps: Deps,
  workspace: { workspaceId: string },
  { signal }: JobRun,
) {
  const { db, clock, queue } = deps;
  const due = await db.tenant(workspace, (tx) =>
    dueLocations(tx, clock.now())
      .orderBy(sql`${searchTermSyncs.dueAt} nulls first`)
      .limit(TURN_LOCATIONS),
  );
  const turnEnds = performance.now() + TURN_MS;
  for (const location of due) {
    // The sweep starts it again.
    if (await isAnyImportRunning(deps)) return;
    await syncLocation(deps, location);
    if (performance.now() > turnEnds || signal.aborted) break;
  }
  if (due.length > 0) await queue.enqueue(db.system, syncTermsJob, workspace);
}

export async function enqueueDueTerms({ db, clock, queue }: Deps) {
  const due = dueLocations(db.system, clock.now()).as('due');
  const workspaces = await db.system.selectDistinct({ workspaceId: due.workspaceId }).from(due);
  await queue.enqueueEach(db.system, syncTermsJob, workspaces);
}

export const makeTermsDue = ({ db }: Deps, event: { workspaceId: string; locationIds: string[] }) =>
  db.tenant(event, (tx) =>
    tx.delete(searchTermSyncs).where(anyOf(searchTermSyncs.locationId, event.locationIds)),
  );

export const purgeStaleTerms = ({ db, clock }: Deps) =>
  db.system.delete(searchTerms).where(lt(searchTerms.fetchedAt, purgeCutoff(clock.now())));
