import type { FixState } from '@local-seo/core/fixes';
import { issueStates, type IssueState } from '@local-seo/core/sites';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import type { Deps } from '../../deps';
import type { Tx } from '../../platform/database/database';
import { setIssueState } from '../sites/issue-state';
import { lockSite } from '../sites/tally';
import { runFixesJob } from './events';
import { fixes, type FixRow } from './schema';

/** While a fix is being undone, its issues stay as they are. */
const issueStateOf: Record<FixState, IssueState | null> = {
  awaitingPayment: 'open',
  applying: 'fixing',
  awaitingPublish: 'fixing',
  needsConfirmation: 'open',
  fixed: 'fixed',
  reopened: 'open',
  failed: 'failed',
  undoing: null,
  undone: 'open',
};

export type FixChange = Omit<PgUpdateSetSource<typeof fixes>, 'state'> & { state: FixState };

interface Move {
  which: SQL | undefined;
  change: FixChange;
}

/** Changes the state of fixes. Their issues, the site's counts and its score follow at once. */
export async function moveEach({ clock }: Deps, tx: Tx, siteId: string, moves: Move[]) {
  await lockSite(tx, siteId);
  const moved: FixRow[] = [];
  for (const { which, change } of moves) {
    const update = tx.update(fixes).set({ dueAt: null, problem: null, ...change });
    moved.push(...(await update.where(and(eq(fixes.siteId, siteId), which)).returning()));
  }
  for (const state of issueStates) {
    const issueIds = moved.flatMap((fix) =>
      issueStateOf[fix.state] === state ? fix.issueIds : [],
    );
    if (issueIds.length > 0) await setIssueState(tx, siteId, issueIds, state, clock.now());
  }
  return moved;
}

/** Sets fixes going, from their first step unless `change` names another. */
export async function launchFixes(
  deps: Deps,
  tx: Tx,
  siteId: string,
  which: SQL | undefined,
  change: FixChange,
) {
  const now = deps.clock.now();
  const fresh = { dueAt: now, roundStartedAt: now, attempts: 0, round: sql`round + 1` };
  const move = { which, change: { step: 'write' as const, ...fresh, ...change } };
  const moved = await moveEach(deps, tx, siteId, [move]);
  const workspaceId = moved[0]?.workspaceId;
  if (workspaceId) await deps.queue.enqueue(tx, runFixesJob, { workspaceId, siteId });
  return moved;
}

/** Matches the fix only if nobody has moved it since it was read. */
export const unchanged = ({ id, state, round }: FixRow) =>
  and(eq(fixes.id, id), eq(fixes.state, state), eq(fixes.round, round));

export const canUndo = ({ isWritten, state }: FixRow) =>
  isWritten &&
  ['fixed', 'reopened', 'failed', 'awaitingPublish', 'awaitingPayment'].includes(state);

export const canDrop = ({ isWritten, state }: FixRow) =>
  state === 'needsConfirmation' || (!isWritten && ['awaitingPayment', 'failed'].includes(state));

/** A change that was never published is taken back without publishing anything. */
export const wasPublished = (fix: FixRow) => fix.verifiedAt !== null || fix.step === 'verify';
