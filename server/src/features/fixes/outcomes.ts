import { DAY, later, MINUTE } from '../../platform/clock';
import type { CmsError } from '../../providers/cms/cms';
import { wasAudited } from './live-page';
import type { FixRow } from './schema';
import type { FixChange } from './states';

/** Long enough in all for most page caches to expire. */
const RETRY_DELAYS = [5000, 30_000, 2 * MINUTE, 10 * MINUTE, 30 * MINUTE];

type Live = (string | null)[];

/** Whether every copy of the value on the page is the new one. */
export function showsFix(fix: FixRow, live: Live, decoratesTitles = false) {
  const isDecorated = (value: string | null) =>
    decoratesTitles &&
    fix.kind === 'metaTitle' &&
    !wasAudited(fix, value) &&
    value?.includes(fix.after);
  // One image can appear twice, each time with a text of its own.
  if (fix.kind === 'altText') return live.includes(fix.after) && !live.includes(null);
  return live.every((value) => value === fix.after || isDecorated(value));
}

export const showsUndo = (fix: FixRow, live: Live) =>
  live.some((value) => wasAudited(fix, value)) || !live.includes(fix.liveValue ?? fix.after);

/** The owner may publish the page themselves at any time, so it is looked at ever less often. */
export const awaitOwner = ({ attempts }: FixRow, now: Date): FixChange => ({
  state: 'awaitingPublish',
  attempts: attempts + 1,
  dueAt: later(now, Math.min(5 * MINUTE * 2 ** attempts, DAY)),
});

/** When to try again after an error, or null if that cannot help. */
function retryAfter(fix: FixRow, { message, details }: CmsError, now: Date): FixChange | null {
  const { retryAfterMs } = details;
  if (retryAfterMs === undefined) return null;
  const isUnpublished = fix.state !== 'undoing' && fix.step === 'publish';
  if (isUnpublished && !fix.mayPublish) return awaitOwner(fix, now);
  const state = isUnpublished
    ? 'awaitingPublish'
    : fix.state === 'undoing'
      ? 'undoing'
      : 'applying';
  // Being told to wait is no failed attempt: Webflow publishes one page a minute.
  if (retryAfterMs > 0 && now < later(fix.roundStartedAt, DAY)) {
    return { state, dueAt: later(now, retryAfterMs) };
  }
  const delay = RETRY_DELAYS[fix.attempts];
  // One miss is ordinary, and not worth showing.
  const problem = fix.attempts > 0 ? message : null;
  return delay ? { state, problem, attempts: fix.attempts + 1, dueAt: later(now, delay) } : null;
}

/** Tries again later if that may help. Otherwise a fix fails, and an undo leaves it as it was. */
export function afterError(fix: FixRow, error: CmsError, now: Date): FixChange {
  const retry = retryAfter(fix, error, now);
  if (retry) return retry;
  if (fix.state !== 'undoing') return { state: 'failed', problem: error.message };
  const state = fix.reopenedAt ? 'reopened' : fix.verifiedAt ? 'fixed' : 'failed';
  return { state, problem: `Undo did not finish. ${error.message}` };
}
