import type { Deps } from '../../deps';
import { CmsError, type Cms } from '../../providers/cms/cms';
import { coveringOrder } from '../orders/selling';
import type { Link } from './connection';
import type { SiteScope } from './events';
import { fetchLivePage, liveValues, wasAudited } from './live-page';
import { afterVerifying, beforeWriting } from './outcomes';
import { pageRun, type PageRun } from './page-run';
import type { FixRow } from './schema';

/**
 * Checks the page, and saves what undo will need before anything is written. Only fixes that an
 * order covers at this moment go on.
 */
async function prepare(deps: Deps, run: PageRun, { cms, row }: Link, some: FixRow[]) {
  const page = await fetchLivePage(deps, some[0]!.pageUrl);
  const restoreValues = new Map<FixRow, string | null>();
  for (const fix of some) {
    const live = page && liveValues(page, fix);
    const outcome = beforeWriting(fix, live, cms, deps.clock.now());
    if (outcome) run.end(fix, outcome);
    // After a first write, the CMS no longer holds the value to go back to.
    else if (fix.startedIn === row.type) restoreValues.set(fix, fix.restoreValue);
    else {
      const audited = live?.find((value) => wasAudited(fix, value)) ?? null;
      await run.attempt([fix], async () => {
        const held = await cms.read(fix, audited);
        // Where alt text belongs to the file, another page's fix may have put this there.
        restoreValues.set(fix, fix.kind === 'altText' && held === fix.after ? audited : held);
      });
    }
  }
  await run.inTransaction(async (tx) => {
    const order = await coveringOrder(deps, tx, row.siteId);
    for (const [fix, restoreValue] of restoreValues) {
      if (order) await run.save(tx, fix, { startedIn: row.type, restoreValue, orderId: order.id });
      else run.end(fix, { state: 'awaitingPayment' });
    }
  });
}

async function write(run: PageRun, cms: Cms) {
  for (const fix of run.at('write')) {
    const change =
      fix.state === 'undoing'
        ? ({ action: 'undo', value: fix.restoreValue } as const)
        : ({ action: 'apply', value: fix.after } as const);
    await run.attempt([fix], () =>
      cms
        .write({ ...fix, ...change, id: `${fix.id}.${fix.round}` })
        .catch(async (error: unknown) => {
          // It may be live although the answer was lost, so from now on it is undone, never dropped.
          if (error instanceof CmsError && error.details.mayHaveActed) {
            await run.inTransaction((tx) => run.save(tx, fix, { isWritten: true }));
          }
          throw error;
        }),
    );
  }
  await advance(run, run.at('write'), cms.publish ? 'publish' : 'verify');
}

async function advance(run: PageRun, some: FixRow[], step: FixRow['step']) {
  if (some.length === 0) return;
  await run.inTransaction(async (tx) => {
    for (const fix of some) await run.save(tx, fix, { step, isWritten: true, attempts: 0 });
  });
}

/**
 * Takes one page's due fixes as far as they can go. Each step is saved before the next, so after a
 * crash it carries on. The caller stores the outcomes, with `finish`.
 */
export async function fixPage(deps: Deps, scope: SiteScope, link: Link | undefined, due: FixRow[]) {
  const run = pageRun(deps, scope, due);
  const { pageUrl } = due[0]!;

  await run.attempt(due, async () => {
    if (!link) throw new CmsError('No CMS is connected to this site.');
    const toApply = run.at('write').filter((fix) => fix.state !== 'undoing');
    await run.attempt(toApply, () => prepare(deps, run, link, toApply));
    await write(run, link.cms);

    const toPublish = run.at('publish').filter((fix) => fix.mayPublish);
    await run.attempt(toPublish, async () => {
      await link.cms.publish?.(pageUrl);
      await advance(run, toPublish, 'verify');
    });

    if (run.active().length === 0) return;
    const page = await fetchLivePage(deps, pageUrl);
    for (const fix of run.active()) {
      run.end(fix, afterVerifying(fix, page && liveValues(page, fix), link.cms, deps.clock.now()));
    }
  });
  return run;
}
