import { AppError, type FieldErrors } from '@local-seo/core/errors';
import { MAX_FIXES_AT_ONCE, publishedValue, valueProblem } from '@local-seo/core/fixes';
import type { BuyPlatform } from '@local-seo/core/orders';
import { and, eq, inArray, isNull, lt, or, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { DAY, later } from '../../platform/clock';
import { anyOf, excluded } from '../../platform/database/columns';
import { coveringOrder } from '../orders/selling';
import { setProposedValue } from '../sites/issue-state';
import { lockSite } from '../sites/tally';
import { recordActivity } from '../workspaces/activity';
import { orderAutoFix } from './payment';
import { survey, targetKey } from './preview';
import { fixes, isUnsettled } from './schema';
import { launchFixes, moveEach } from './states';

interface Choice {
  items: { issueId: string; value: string }[];
  publish: boolean;
  platform: BuyPlatform;
}

/** An earlier write is still what there is to undo, unless the owner has since put their own value. */
const isStillOurs = sql`fixes.is_written and (fixes.before is not distinct from excluded.before
  or strpos(coalesce(excluded.before, ''), fixes.after) > 0)`;

/** A new choice takes over an idle fix of the same value, and keeps what its undo needs. */
const takeOver = {
  target: [fixes.siteId, fixes.targetKey],
  targetWhere: isUnsettled,
  setWhere: inArray(fixes.state, ['awaitingPayment', 'needsConfirmation', 'failed']),
  set: {
    issueIds: excluded('issue_ids'),
    before: excluded('before'),
    liveValue: null,
    isWritten: isStillOurs,
    startedIn: sql`case when ${isStillOurs} then fixes.started_in end`,
    after: excluded('after'),
    mayPublish: excluded('may_publish'),
    createdBy: excluded('created_by'),
    createdAt: excluded('created_at'),
  },
};

const nothingToDo = () => new AppError('conflict', 'That is already fixed, or being worked on.');

/** The chosen values, each once. Throws, naming each, if any cannot be published. */
function checkChoice(open: Awaited<ReturnType<typeof survey>>['items'], { items }: Choice) {
  const byIssue = new Map(open.flatMap((item) => item.issueIds.map((id) => [id, item] as const)));
  const problems: FieldErrors = {};
  const chosen = new Map<(typeof open)[number], string>();
  for (const [index, { issueId, value }] of items.entries()) {
    // One that is missing is already being fixed, as after a double tap, or is no longer open.
    const item = byIssue.get(issueId);
    if (!item) continue;
    const problem = item.obstacle ?? valueProblem(item.kind, value);
    if (problem) problems[`items.${index}.value`] = problem;
    else chosen.set(item, publishedValue(item.kind, value));
  }
  const [firstProblem] = Object.values(problems);
  if (firstProblem) throw new AppError('invalid_input', firstProblem, problems);
  if (chosen.size === 0) throw nothingToDo();
  return [...chosen].map(([item, after]) => ({ ...item, after }));
}

/** What was chosen for a checkout and then left must not run with a later payment. */
const isLeftOver = (actor: Actor, now: Date) =>
  and(
    eq(fixes.state, 'awaitingPayment'),
    isNull(fixes.startedIn),
    or(eq(fixes.createdBy, actor.userId), lt(fixes.createdAt, later(now, -DAY))),
  );

export async function startFixes(deps: Deps, actor: Actor, siteId: string, choice: Choice) {
  const issueIds = choice.items.map((item) => item.issueId);
  const { site, items } = await survey(deps, actor, siteId, { issueIds });
  const chosen = checkChoice(items, choice);
  const now = deps.clock.now();
  const shared = {
    workspaceId: actor.workspaceId,
    siteId,
    state: 'awaitingPayment',
    step: 'write',
    mayPublish: choice.publish,
    createdBy: actor.userId,
    createdAt: now,
    roundStartedAt: now,
  } as const;

  return deps.db.tenant(actor, async (tx) => {
    await lockSite(tx, siteId);
    await tx.delete(fixes).where(and(eq(fixes.siteId, siteId), isLeftOver(actor, now)));
    const saved = await tx
      .insert(fixes)
      .values(chosen.map((item) => ({ ...item, ...shared, targetKey: targetKey(item) })))
      .onConflictDoUpdate(takeOver)
      .returning();
    if (saved.length === 0) throw nothingToDo();
    for (const { issueIds, proposed, after } of chosen) {
      if (after !== proposed) await setProposedValue(tx, issueIds, after);
    }
    const summary = `chose ${chosen.length} ${chosen.length === 1 ? 'fix' : 'fixes'} for ${site.label}`;
    await recordActivity(deps, tx, actor, { kind: 'fix', summary });

    const savedIds = saved.map((fix) => fix.id);
    const which = anyOf(fixes.id, savedIds);
    if (await coveringOrder(deps, tx, siteId)) {
      await launchFixes(deps, tx, siteId, which, { state: 'applying' });
      return { orderId: null };
    }
    await moveEach(deps, tx, siteId, [{ which, change: { state: 'awaitingPayment' } }]);
    return { orderId: await orderAutoFix(deps, tx, actor, site, choice.platform) };
  });
}

export async function resumeFixes(deps: Deps, actor: Actor, siteId: string, platform: BuyPlatform) {
  const isWaiting = and(eq(fixes.siteId, siteId), eq(fixes.state, 'awaitingPayment'));
  const waiting = await deps.db.tenant(actor, (tx) =>
    tx.select().from(fixes).where(isWaiting).limit(MAX_FIXES_AT_ONCE),
  );
  const items = waiting.map((fix) => ({ issueId: fix.issueIds[0]!, value: fix.after }));
  const publish = waiting.every((fix) => fix.mayPublish);
  return startFixes(deps, actor, siteId, { items, publish, platform });
}
