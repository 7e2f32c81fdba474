import { and, arrayOverlaps, asc, eq, isNotNull, lte } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { later, MINUTE } from '../../platform/clock';
import { openSite } from './connection';
import { runFixesJob, wakeFixesJob, type SiteScope } from './events';
import { fixPage } from './fix-page';
import { fixes } from './schema';

/** After this a site queues again, so that a large batch does not hold up other sites. */
const TURN_MS = 30_000;

const isDue = ({ clock }: Deps) => lte(fixes.dueAt, clock.now());

/** The due fixes of the page that has waited longest or, if none is due, when one will be. */
const nextPage = (deps: Deps, scope: SiteScope) =>
  deps.db.tenant(scope, async (tx) => {
    const ofSite = eq(fixes.siteId, scope.siteId);
    const [first] = await tx
      .select({ pageUrl: fixes.pageUrl, dueAt: fixes.dueAt })
      .from(fixes)
      .where(and(ofSite, isNotNull(fixes.dueAt)))
      .orderBy(asc(fixes.dueAt))
      .limit(1);
    if (!first?.dueAt) return null;
    const onPage = and(ofSite, eq(fixes.pageUrl, first.pageUrl), isDue(deps));
    return { dueAt: first.dueAt, due: await tx.select().from(fixes).where(onPage) };
  });

export async function runFixes(deps: Deps, scope: SiteScope) {
  const { db, queue, clock } = deps;
  const started = performance.now();
  let next = await nextPage(deps, scope);
  if (!next) return;
  const { link } = await openSite(deps, scope, scope.siteId);

  while (next?.due.length) {
    if (performance.now() - started > TURN_MS) return wakeFixes(deps, scope);
    const pauseMs = await fixPage(deps, scope, link, next.due);
    if (pauseMs > 0) {
      const dueAt = later(clock.now(), pauseMs);
      const waiting = and(eq(fixes.siteId, scope.siteId), lte(fixes.dueAt, dueAt));
      await db.tenant(scope, (tx) => tx.update(fixes).set({ dueAt }).where(waiting));
    }
    next = await nextPage(deps, scope);
  }

  // Longer waits are left to the sweep.
  const waitMs = next ? next.dueAt.getTime() - clock.now().getTime() : Infinity;
  if (waitMs > 2 * MINUTE) return;
  const delaySeconds = Math.max(0, Math.ceil(waitMs / 1000));
  await db.tenant(scope, (tx) => queue.enqueue(tx, wakeFixesJob, scope, { delaySeconds }));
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
