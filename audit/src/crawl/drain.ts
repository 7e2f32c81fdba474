import type { AuditProgress } from '../audit-result';
import { crawlLimits } from './limits';
import type { Target } from './target';
import { visit, type Visitor } from './visit';

export interface Tally {
  pages: number;
  keptBytes: number;
}

interface Bounds {
  maxPages: number;
  /** The visitor keeps it up to date. */
  tally: Tally;
  onProgress: ((progress: AuditProgress) => void) | undefined;
}

const progressEveryMs = 250;
const unanswered = new Set<Target['failure']>(['challenge', 'timeout', 'connection']);

/** Visits addresses until none is left or a limit is reached. Returns that limit, in words. */
export async function drain(visitor: Visitor, { maxPages, tally, onProgress }: Bounds) {
  const { client, frontier } = visitor;
  const deadline = performance.now() + crawlLimits.durationMs;
  const running = new Map<Target, Promise<void>>();
  let done = 0;
  let failuresInARow = 0;
  let reportedAt = -Infinity;

  function reasonToStop(): string | null {
    if (client.turnedAway) return 'The site asked us to stop sending requests.';
    if (failuresInARow >= crawlLimits.failuresInARow) return 'The site stopped answering.';
    if (tally.keptBytes > crawlLimits.keptBytes) return 'The audit reached its memory limit.';
    return performance.now() > deadline ? 'The audit reached its time limit.' : null;
  }

  function nextTarget(): Target | undefined {
    const pages = [...running.keys()].filter(
      ({ kind, state }) => kind === 'page' && state === 'asking',
    );
    const page = tally.pages + pages.length < maxPages ? frontier.peek('page') : undefined;
    // An ordinary page that is under way may still lead to others, which come first.
    const mustWait = page?.isVariant && pages.some(({ isVariant }) => !isVariant);
    const next = (!mustWait && page) || frontier.peek('file');
    // A file that was found to be a page is asked again only once its first answer is in.
    return next && running.has(next) ? undefined : next;
  }

  async function work(target: Target) {
    await visit(target, visitor);
    running.delete(target);
    done++;
    if (unanswered.has(target.failure)) failuresInARow += Number(target.internal);
    else if (target.status !== null) failuresInARow = 0;
    if (performance.now() - reportedAt < progressEveryMs) return;
    reportedAt = performance.now();
    onProgress?.({ pagesCrawled: tally.pages, done, total: Math.max(done, frontier.queued) });
  }

  for (;;) {
    const stopped = reasonToStop();
    const next = running.size < client.concurrency ? nextTarget() : undefined;
    if (next && !stopped) {
      const task = work(next);
      // The race below reports the first failure; later ones only echo it.
      task.catch(() => {});
      running.set(next, task);
    } else if (running.size > 0) await Promise.race(running.values());
    else {
      onProgress?.({ pagesCrawled: tally.pages, done, total: done });
      if (next) return stopped;
      return frontier.peek('page') ? `The audit stopped at its limit of ${maxPages} pages.` : null;
    }
  }
}
