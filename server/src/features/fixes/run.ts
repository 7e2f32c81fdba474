import { and, arrayOverlaps, asc, eq, lte, min, ne } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { later, MINUTE } from '../../platform/clock';
import { openSite } from './connection';
import { runFixesJob, wakeFixesJob, type SiteScope } from './events';
import { fixPage } from './fix-page';
import { fixes } from './schema';

/** After this a site queues again, so that a large batch does not hold up other sites. */
const TURN_MS = 30_000;

const isDue = ({ clock }: Deps) => lte(fixes.dueAt, clock.now());

/** The due fixes of the page that has waited longest. */
const nextPage = (deps: Deps, scope: SiteScope, exceptUrl = '') =>
  deps.db.tenant(scope, (tx) => {
    const isOurs = and(eq(fixes.siteId, scope.siteId), isDue(deps));
    const longestWaiting = tx
      .select({ pageUrl: fixes.pageUrl })
      .from(fixes)
      .where(and(isOurs, ne(fixes.pageUrl, exceptUrl)))
      .orderBy(asc(fixes.dueAt))
      .limit(1);
    return tx
      .select()
      .from(fixes)
      .where(and(isOurs, eq(fixes.pageUrl, longestWaiting)));
  });

/** Works through due pages for one turn. Returns how long the CMS asked us to pause. */
async function takeTurn(deps: Deps, scope: SiteScope) {
  const started = performance.now();
  let due = await nextPage(deps, scope);
  if (due.length === 0) return 0;
  const { link } = await openSite(deps, scope, scope.siteId);
  let run = await fixPage(deps, scope, link, due);

  while (run.pauseMs() === 0 && performance.now() - started < TURN_MS) {
    due = await nextPage(deps, scope, due[0]?.pageUrl);
    if (due.length === 0) break;
    // One page's outcome is stored while the site is busy with the next.
    const work = [fixPage(deps, scope, link, due), run.finish()] as const;
    await Promise.allSettled(work);
    [run] = await Promise.all(work);
  }
  await run.finish();
  return run.pauseMs();
}

export async function runFixes(deps: Deps, scope: SiteScope) {
  const pauseMs = await takeTurn(deps, scope);
  await deps.db.tenant(scope, async (tx) => {
    const now = deps.clock.now();
    const ofSite = eq(fixes.siteId, scope.siteId);
    if (pauseMs > 0) {
      const dueAt = later(now, pauseMs);
      await tx
        .update(fixes)
        .set({ dueAt })
        .where(and(ofSite, lte(fixes.dueAt, dueAt)));
    }
    const [next] = await tx
      .select({ dueAt: min(fixes.dueAt) })
      .from(fixes)
      .where(ofSite);
    const waitMs = next?.dueAt ? next.dueAt.getTime() - now.getTime() : Infinity;
    if (waitMs <= 0) await deps.queue.enqueue(tx, runFixesJob, scope);
    // Longer waits are left to the sweep.
    else if (waitMs <= 2 * MINUTE) {
      await deps.queue.enqueue(tx, wakeFixesJob, scope, { delaySeconds: Math.ceil(waitMs / 1000) });
    }
  });
}

export const wakeFixes = ({ db, queue }: Deps, scope: SiteScope) =>
  db.tenant(scope, (tx) => queue.enqueue(tx, runFixesJob, scope));

/** Also picks up whatever a crash left behind. */
export async function sweepFixes(deps: Deps) {
  const scopes = await deps.db.system
    .selectDistinct({ workspaceId: fixes.workspaceId, siteId: fixes.siteId })
    .from(fixes)
    .where(isDue(deps));
  for (const scope of scopes) await wakeFixes(deps, scope);
}

/** The audit has reopened the issues already; this keeps their receipts truthful. */
export async function markReopened({ db, clock }: Deps, scope: SiteScope, issueIds: string[]) {
  if (issueIds.length === 0) return;
  const isBack = and(eq(fixes.state, 'fixed'), arrayOverlaps(fixes.issueIds, issueIds));
  await db.tenant(scope, (tx) =>
    tx
      .update(fixes)
      .set({ state: 'reopened', reopenedAt: clock.now() })
      .where(and(eq(fixes.siteId, scope.siteId), isBack)),
  );
}
