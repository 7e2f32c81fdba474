import { isDeepStrictEqual } from 'node:util';

import { fetchPage } from '@local-seo/audit/fetch-page';
import { FetchError } from '@local-seo/audit/http/fetch-error';
import { dayOf } from '@local-seo/core/days';
import { deliveredStates, MISSES_UNTIL_LOST, type GrowthProduct } from '@local-seo/core/growth';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import pLimit from 'p-limit';

import type { Deps } from '../../deps';
import { DAY, later } from '../../platform/clock';
import { anyOf } from '../../platform/database/columns';
import type { JobRun } from '../../platform/jobs';
import { lockPaidOrder } from '../orders/selling';
import { lockOrder } from '../orders/state';
import { proveJob } from './events';
import { saveLines } from './save-lines';
import { batches, lines, type Line } from './schema';
import { selectLines } from './staff';
import { judge, missing, unchecked, type Bought, type Verdict } from './verdict';

const LINES_PER_RUN = 24;
const FETCHES_AT_ONCE = 4;
const headers = { 'user-agent': 'LocalSeoBot/1.0 (checks a listing or link for its owner)' };

/** Where work goes when it has vanished: back to staff. */
const owedAgain = { citations: 'queued', authority: 'lost', content: 'approved' } as const;

async function check({ dispatcher }: Deps, line: Line, bought: Bought, signal: AbortSignal) {
  try {
    return judge(await fetchPage(line.url!, { dispatcher, headers, signal }), line, bought);
  } catch (error) {
    if (!(error instanceof FetchError)) throw error;
    // A domain that has lapsed is how many links die.
    return (error.reason === 'unknownHost' ? missing : unchecked)(error.message);
  }
}

function afterCheck(before: Line, verdict: Verdict, product: GrowthProduct, now: Date): Line {
  const { result, reason = null, seen } = verdict;
  const line = { ...before, ...seen, result, reason, checkedAt: now, dueAt: later(now, 7 * DAY) };
  if (result === 'unchecked') {
    return before.result === 'unchecked' ? line : { ...line, dueAt: later(now, DAY) };
  }
  if (result === 'missing') {
    line.misses++;
    if (line.misses < MISSES_UNTIL_LOST) return { ...line, dueAt: later(now, DAY) };
    const wasThere = [...deliveredStates, 'mismatch'].includes(before.state);
    return wasThere ? { ...line, state: owedAgain[product], attestedAt: null } : line;
  }
  // Staff have overruled this difference, for as long as the page shows the same.
  const isOverruled = before.attestedAt && isDeepStrictEqual(before.findings, line.findings);
  if (result === 'differs' && isOverruled) return { ...line, misses: 0 };
  const state = result === 'differs' ? 'mismatch' : product === 'content' ? 'published' : 'live';
  return {
    ...line,
    state,
    misses: 0,
    attestedAt: null,
    deliveredOn: line.deliveredOn ?? dayOf(now),
  };
}

export async function proveWork(deps: Deps, { orderId }: { orderId: string }, { signal }: JobRun) {
  const { db, clock, queue } = deps;
  const { product, details, country } = batches;
  const due = await db.system
    .select({ line: lines, bought: { product, details, country } })
    .from(lines)
    .innerJoin(batches, eq(batches.id, lines.batchId))
    .where(and(eq(lines.orderId, orderId), lte(lines.dueAt, clock.now())))
    // Neighbouring lines are in different directories, so no site gets many requests at once.
    .orderBy(lines.dueAt, lines.number)
    .limit(LINES_PER_RUN);
  if (due.length === 0) return;
  const checked = await pLimit(FETCHES_AT_ONCE).map(due, async ({ line, bought }) => {
    return [line.id, { line, bought, verdict: await check(deps, line, bought, signal) }] as const;
  });
  const byId = new Map(checked);

  await db.system.transaction(async (tx) => {
    const order = await lockPaidOrder(tx, orderId);
    if (!order) {
      // A refund that is only on its way can still be refused and withdrawn.
      const isOver = (await lockOrder(tx, orderId))?.state === 'refunded';
      await tx
        .update(lines)
        .set({ dueAt: isOver ? null : later(clock.now(), DAY) })
        .where(and(eq(lines.orderId, orderId), isNotNull(lines.dueAt)));
      return;
    }
    const current = await selectLines(tx, orderId, anyOf(lines.id, [...byId.keys()]));
    const changes = current.flatMap((before) => {
      const { line, bought, verdict } = byId.get(before.id)!;
      // Staff, or a second run of this job, got there first.
      if (!isDeepStrictEqual(line, before)) return [];
      return [{ before, after: afterCheck(before, verdict, bought.product, clock.now()) }];
    });
    await saveLines(deps, tx, order, changes);
    await queue.enqueue(tx, proveJob, { orderId });
  });
}

export async function enqueueDueProofs({ db, clock, queue }: Deps) {
  const due = await db.system
    .selectDistinct({ orderId: lines.orderId })
    .from(lines)
    .where(lte(lines.dueAt, clock.now()));
  for (const job of due) await queue.enqueue(db.system, proveJob, job);
}
