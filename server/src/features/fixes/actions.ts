import { cmsNames } from '@local-seo/core/cms';
import { AppError, found } from '@local-seo/core/errors';
import { and, eq, gt, isNotNull, ne, or, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { coveringOrder } from '../orders/selling';
import { changeIssues } from '../sites/issue-state';
import { findSite } from '../sites/lookup';
import { issues } from '../sites/schema';
import { lockSite } from '../sites/tally';
import { recordActivity } from '../workspaces/activity';
import { asAppError, openSite } from './connection';
import { fetchLivePage, liveValues, wasAudited } from './live-page';
import { fixes, isUnsettled, type FixRow } from './schema';
import { canDrop, canUndo, launchFixes, unchanged, wasPublished } from './states';

const findFix = async (tx: Tx, fixId: string) =>
  found((await tx.select().from(fixes).where(eq(fixes.id, fixId)))[0], 'fix');

const inState = (state: FixRow['state'], fixId?: string) =>
  and(eq(fixes.state, state), fixId ? eq(fixes.id, fixId) : undefined);

async function requireOrder(deps: Deps, tx: Tx, siteId: string) {
  if (await coveringOrder(deps, tx, siteId)) return;
  throw new AppError(
    'payment_required',
    'Auto-fix for this site has ended. Choose Fix to renew it.',
  );
}

export const retryFixes = (deps: Deps, actor: Actor, siteId: string, fixId?: string) =>
  deps.db.tenant(actor, async (tx) => {
    await findSite(tx, siteId);
    const failed = await launchFixes(deps, tx, siteId, inState('failed', fixId), {
      state: 'applying',
    });
    if (failed.length > 0) await requireOrder(deps, tx, siteId);
    await launchFixes(deps, tx, siteId, inState('awaitingPublish', fixId), {
      state: 'awaitingPublish',
      step: 'publish',
    });
  });

export const publishFixes = (deps: Deps, actor: Actor, siteId: string, fixId?: string) =>
  deps.db.tenant(actor, async (tx) => {
    const { label } = await findSite(tx, siteId);
    const moved = await launchFixes(deps, tx, siteId, inState('awaitingPublish', fixId), {
      state: 'awaitingPublish',
      step: 'publish',
      mayPublish: true,
    });
    const summary = `allowed fixed pages of ${label} to be published`;
    if (moved.length > 0) await recordActivity(deps, tx, actor, { kind: 'fix', summary });
  });

export const overwriteFix = (deps: Deps, actor: Actor, fixId: string) =>
  deps.db.tenant(actor, async (tx) => {
    const { siteId } = await findFix(tx, fixId);
    await requireOrder(deps, tx, siteId);
    // The value that the user has now seen is the one to replace, and the one that undo restores.
    await launchFixes(deps, tx, siteId, inState('needsConfirmation', fixId), {
      state: 'applying',
      before: sql`${fixes.liveValue}`,
      liveValue: null,
      startedIn: null,
      isWritten: false,
    });
  });

export const dropFix = (deps: Deps, actor: Actor, fixId: string) =>
  deps.db.tenant(actor, async (tx) => {
    const fix = await findFix(tx, fixId);
    await lockSite(tx, fix.siteId);
    const [dropped] = canDrop(fix) ? await tx.delete(fixes).where(unchanged(fix)).returning() : [];
    if (!dropped) throw new AppError('conflict', 'This fix has been started. Undo it instead.');
    const isFailed = and(anyOf(issues.id, fix.issueIds), eq(issues.state, 'failed'))!;
    await changeIssues(tx, fix.siteId, isFailed, { state: 'open' });
  });

async function findUndoable(tx: Tx, fixId: string) {
  const fix = await findFix(tx, fixId);
  if (!canUndo(fix)) throw new AppError('conflict', 'This fix has nothing to undo right now.');
  const isLater = and(
    eq(fixes.siteId, fix.siteId),
    eq(fixes.targetKey, fix.targetKey),
    gt(fixes.createdAt, fix.createdAt),
    or(isUnsettled, and(isNotNull(fixes.startedIn), ne(fixes.state, 'undone'))),
  );
  if ((await tx.$count(fixes, isLater)) > 0) {
    throw new AppError('conflict', 'There is a later fix of this value. Undo or drop that first.');
  }
  return fix;
}

export async function undoFix(deps: Deps, actor: Actor, fixId: string, overwrite: boolean) {
  const fix = await deps.db.tenant(actor, (tx) => findUndoable(tx, fixId));
  const { site, link } = await openSite(deps, actor, fix.siteId);
  if (link?.row.type !== fix.startedIn) {
    const name = cmsNames[fix.startedIn!];
    throw new AppError('conflict', `Connect this site through ${name} again to undo the fix.`);
  }
  const page = overwrite ? null : await fetchLivePage(deps, fix.pageUrl).catch(asAppError);
  const live = page ? liveValues(page, fix) : [];
  const isKnown = (value: string | null) =>
    value === (fix.liveValue ?? fix.after) || wasAudited(fix, value);
  if (live.length > 0 && !live.some(isKnown)) {
    const shown = live[0] === null ? 'nothing' : `“${live[0]}”`;
    throw new AppError('live_value_changed', `The live page has changed since, to ${shown}.`);
  }

  await deps.db.tenant(actor, async (tx) => {
    const change = { state: 'undoing', mayPublish: wasPublished(fix) } as const;
    const [moved] = await launchFixes(deps, tx, fix.siteId, unchanged(fix), change);
    if (!moved) throw new AppError('conflict');
    await recordActivity(deps, tx, actor, { kind: 'fix', summary: `undid a fix on ${site.label}` });
  });
}
