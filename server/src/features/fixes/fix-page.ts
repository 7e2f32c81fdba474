import type { PageFacts } from '@local-seo/audit/facts/page-facts';

import type { Deps } from '../../deps';
import { CmsError } from '../../providers/cms/cms';
import { coveringOrder, reportProgress } from '../orders/selling';
import type { Link } from './connection';
import type { SiteScope } from './events';
import { fetchLivePage, liveValues, wasAudited } from './live-page';
import { afterError, awaitOwner, showsFix, showsUndo } from './outcomes';
import { fixes, type FixRow } from './schema';
import { moveFixes, unchanged, type FixChange } from './states';

const GONE = 'This page has moved or no longer exists. Run the audit again.';
const NOT_SHOWN =
  'The CMS accepted the change, but the public page does not show it. A cache may hold the old page.';

/**
 * Takes one page's due fixes as far as they can go: write, publish, verify. Each step is saved
 * before the next, so after a crash it carries on. Returns how long the CMS asked us to pause.
 */
export async function fixPage(deps: Deps, scope: SiteScope, link: Link | undefined, due: FixRow[]) {
  const { db, clock } = deps;
  const { pageUrl } = due[0]!;
  const active = new Set(due);
  const outcomes = new Map<FixRow, FixChange>();
  let pauseMs = 0;

  function end(fix: FixRow, change: FixChange) {
    active.delete(fix);
    outcomes.set(fix, change);
  }

  /** Saves progress. False if a user has moved the fix meanwhile, which ends our part in it. */
  async function save(fix: FixRow, progress: Partial<FixRow>) {
    const saved = await db.tenant(scope, (tx) =>
      tx.update(fixes).set(progress).where(unchanged(fix)).returning({ id: fixes.id }),
    );
    Object.assign(fix, progress);
    if (saved.length === 0) active.delete(fix);
    return saved.length > 0;
  }

  /** Runs work for some fixes. What the CMS or the page refuses is their outcome. */
  async function attempt(some: FixRow[], work: () => Promise<unknown>) {
    if (some.length === 0) return;
    await work().catch((error: unknown) => {
      if (!(error instanceof CmsError)) throw error;
      pauseMs = Math.max(pauseMs, error.details.retryAfterMs ?? 0);
      for (const fix of some) if (active.has(fix)) end(fix, afterError(fix, error, clock.now()));
    });
  }

  const at = (step: FixRow['step']) => [...active].filter((fix) => fix.step === step);
  const verified = (liveValue: string | null | undefined) =>
    ({ state: 'fixed', liveValue, verifiedAt: clock.now() }) as const;

  async function write({ cms }: Link, fix: FixRow) {
    const isUndo = fix.state === 'undoing';
    await cms.write({
      ...fix,
      id: `${fix.id}.${fix.round}`,
      action: isUndo ? 'undo' : 'apply',
      value: isUndo ? fix.restoreValue : fix.after,
    });
    await save(fix, { isWritten: true, step: cms.publish ? 'publish' : 'verify', attempts: 0 });
  }

  async function apply(link: Link, fix: FixRow, page: PageFacts, orderId: string) {
    const live = liveValues(page, fix);
    const [current] = live;
    if (current === undefined) throw new CmsError('This image is no longer on the page.');
    const isShown = showsFix(fix, live, link.cms.decoratesTitles);
    if (isShown && fix.startedIn) return end(fix, { ...verified(current), isWritten: true });
    if (isShown && live.length === 1) {
      if (fix.after === fix.before) throw new CmsError('The page has exactly this value already.');
      return end(fix, { ...verified(current), problem: 'The page showed this value already.' });
    }
    const audited = live.find((value) => wasAudited(fix, value));
    if (audited === undefined) return end(fix, { state: 'needsConfirmation', liveValue: current });
    if (fix.startedIn !== link.row.type || fix.orderId !== orderId) {
      const isNoted = fix.startedIn === link.row.type;
      const restoreValue = isNoted ? fix.restoreValue : await link.cms.read(fix, audited);
      if (!(await save(fix, { startedIn: link.row.type, restoreValue, orderId }))) return;
    }
    await write(link, fix);
  }

  async function applyAll(link: Link, some: FixRow[]) {
    const order = await db.tenant(scope, (tx) => coveringOrder(deps, tx, scope.siteId));
    if (!order) return some.forEach((fix) => end(fix, { state: 'awaitingPayment' }));
    const page = await fetchLivePage(deps, pageUrl);
    if (!page) throw new CmsError(GONE);
    for (const fix of some) await attempt([fix], () => apply(link, fix, page, order.id));
  }

  function verify({ cms }: Link, fix: FixRow, page: PageFacts | null) {
    const live = page ? liveValues(page, fix) : [];
    const isUndo = fix.state === 'undoing';
    if (isUndo && showsUndo(fix, live)) return { state: 'undone', undoneAt: clock.now() } as const;
    if (!page) return afterError(fix, new CmsError(GONE), clock.now());
    if (!isUndo && showsFix(fix, live, cms.decoratesTitles)) {
      return verified(fix.kind === 'altText' ? fix.after : live[0]);
    }
    if (!isUndo && fix.step === 'publish') return awaitOwner(fix, clock.now());
    return afterError(fix, new CmsError(NOT_SHOWN, { retryAfterMs: 0 }), clock.now());
  }

  await attempt(due, async () => {
    if (!link) throw new CmsError('No CMS is connected to this site.');
    const toApply = at('write').filter((fix) => fix.state !== 'undoing');
    const toUndo = at('write').filter((fix) => fix.state === 'undoing');
    await attempt(toApply, () => applyAll(link, toApply));
    for (const fix of toUndo) await attempt([fix], () => write(link, fix));

    const toPublish = at('publish').filter((fix) => fix.mayPublish);
    await attempt(toPublish, async () => {
      await link.cms.publish?.(pageUrl);
      for (const fix of toPublish) await save(fix, { step: 'verify', attempts: 0 });
    });

    const page = active.size > 0 ? await fetchLivePage(deps, pageUrl) : null;
    for (const fix of active) end(fix, verify(link, fix, page));
  });

  await db.tenant(scope, async (tx) => {
    const orderId = due.find((fix) => fix.orderId && outcomes.get(fix)?.state === 'fixed')?.orderId;
    if (orderId) await reportProgress(deps, tx, orderId, { delivered: 1, isComplete: true });
    for (const [fix, change] of outcomes) {
      await moveFixes(deps, tx, scope.siteId, unchanged(fix), change);
    }
  });
  return pauseMs;
}
