import { AppError, type FieldErrors } from '@local-seo/core/errors';
import { publishedValue, valueProblem } from '@local-seo/core/fixes';
import type { BuyPlatform } from '@local-seo/core/orders';
import { and, eq, inArray, isNull, lt, or } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { DAY, later } from '../../platform/clock';
import { anyOf, excluded } from '../../platform/database/columns';
import { coveringOrder } from '../orders/selling';
import { lockSite } from '../sites/tally';
import { recordActivity } from '../workspaces/activity';
import { orderAutoFix } from './payment';
import { survey, targetKey } from './preview';
import { fixes, isUnsettled } from './schema';
import { launchFixes, moveFixes } from './states';

interface Choice {
  items: { issueId: string; value: string }[];
  publish: boolean;
  platform: BuyPlatform;
}

/** A new choice takes over an idle fix of the same value, and keeps what its undo needs. */
const takeOver = {
  target: [fixes.siteId, fixes.targetKey],
  targetWhere: isUnsettled,
  setWhere: inArray(fixes.state, ['awaitingPayment', 'needsConfirmation', 'failed']),
  set: {
    issueIds: excluded('issue_ids'),
    before: excluded('before'),
    liveValue: null,
    after: excluded('after'),
    mayPublish: excluded('may_publish'),
    createdBy: excluded('created_by'),
    createdAt: excluded('created_at'),
  },
};

export async function startFixes(deps: Deps, actor: Actor, siteId: string, choice: Choice) {
  const issueIds = choice.items.map((item) => item.issueId);
  const { site, items } = await survey(deps, actor, siteId, { issueIds });
  const byIssue = new Map(items.flatMap((item) => item.issueIds.map((id) => [id, item] as const)));
  const now = deps.clock.now();

  const problems: FieldErrors = {};
  const rows = new Map<string, typeof fixes.$inferInsert>();
  for (const [index, { issueId, value }] of choice.items.entries()) {
    // One that is missing is already being fixed, as after a double tap, or is no longer open.
    const item = byIssue.get(issueId);
    if (!item) continue;
    const { obstacle, proposed: _, ...target } = item;
    const problem = obstacle ?? valueProblem(target.kind, value);
    if (problem) problems[`items.${index}.value`] = problem;
    else {
      rows.set(targetKey(target), {
        ...target,
        workspaceId: actor.workspaceId,
        siteId,
        targetKey: targetKey(target),
        after: publishedValue(target.kind, value),
        state: 'awaitingPayment',
        step: 'write',
        mayPublish: choice.publish,
        createdBy: actor.userId,
        createdAt: now,
        roundStartedAt: now,
      });
    }
  }
  const [firstProblem] = Object.values(problems);
  if (firstProblem) throw new AppError('invalid_input', firstProblem, problems);
  if (rows.size === 0) throw new AppError('conflict', 'That is already fixed, or being fixed.');

  return deps.db.tenant(actor, async (tx) => {
    await lockSite(tx, siteId);
    // What someone chose for a checkout that they then left is not part of their next choice.
    const isLeftOver = and(
      eq(fixes.siteId, siteId),
      eq(fixes.state, 'awaitingPayment'),
      isNull(fixes.startedIn),
      or(eq(fixes.createdBy, actor.userId), lt(fixes.createdAt, later(now, -DAY))),
    );
    await tx.delete(fixes).where(isLeftOver);
    const saved = await tx
      .insert(fixes)
      .values([...rows.values()])
      .onConflictDoUpdate(takeOver)
      .returning({ id: fixes.id });

    const which = anyOf(
      fixes.id,
      saved.map(({ id }) => id),
    );
    const summary = `chose ${rows.size} ${rows.size === 1 ? 'fix' : 'fixes'} for ${site.label}`;
    await recordActivity(deps, tx, actor, { kind: 'fix', summary });
    if (await coveringOrder(deps, tx, siteId)) {
      await launchFixes(deps, tx, siteId, which, { state: 'applying' });
      return { orderId: null };
    }
    await moveFixes(deps, tx, siteId, which, { state: 'awaitingPayment' });
    return { orderId: await orderAutoFix(deps, tx, actor, site, choice.platform) };
  });
}
