import type { Deps } from '../../deps';
import type { Tx } from '../../platform/database/database';
import { CmsError } from '../../providers/cms/cms';
import { reportProgress } from '../orders/selling';
import type { SiteScope } from './events';
import { afterError } from './outcomes';
import { fixes, type FixRow } from './schema';
import { moveEach, unchanged, type FixChange } from './states';

/** Keeps track of one page's fixes while they are worked on: which go on, and how the rest ended. */
export function pageRun(deps: Deps, scope: SiteScope, due: FixRow[]) {
  const active = new Set(due);
  const outcomes = new Map<FixRow, FixChange>();
  let pauseMs = 0;

  function end(fix: FixRow, change: FixChange) {
    if (active.delete(fix)) outcomes.set(fix, change);
  }

  return {
    end,
    active: () => [...active],
    at: (step: FixRow['step']) => [...active].filter((fix) => fix.step === step),
    inTransaction: <T>(work: (tx: Tx) => Promise<T>) => deps.db.tenant(scope, work),

    /** Saves a fix's progress. If a user has moved it meanwhile, our part in it is over. */
    async save(tx: Tx, fix: FixRow, progress: Partial<FixRow>) {
      const { rowCount } = await tx.update(fixes).set(progress).where(unchanged(fix));
      if (rowCount === 0) active.delete(fix);
      Object.assign(fix, progress);
    },

    /** Runs work for some fixes. What the CMS or the page refuses becomes their outcome. */
    async attempt(some: FixRow[], work: () => Promise<unknown>) {
      if (some.length === 0) return;
      await work().catch((error: unknown) => {
        if (!(error instanceof CmsError)) throw error;
        pauseMs = Math.max(pauseMs, error.details.retryAfterMs ?? 0);
        for (const fix of some) end(fix, afterError(fix, error, deps.clock.now()));
      });
    },

    /** How long the CMS asked us to leave it alone. */
    pauseMs: () => pauseMs,

    /** Stores the outcomes. */
    async finish() {
      const orderId = due.find(
        (fix) => fix.orderId && outcomes.get(fix)?.state === 'fixed',
      )?.orderId;
      await deps.db.tenant(scope, async (tx) => {
        if (orderId) await reportProgress(deps, tx, orderId, { delivered: 1, isComplete: true });
        const moves = [...outcomes].map(([fix, change]) => ({ which: unchanged(fix), change }));
        await moveEach(deps, tx, scope.siteId, moves);
      });
    },
  };
}

export type PageRun = ReturnType<typeof pageRun>;
