import { DAY, later, MINUTE } from '../../platform/clock';
import { CmsError, type Cms } from '../../providers/cms/cms';
import { wasAudited } from './live-page';
import type { FixRow } from './schema';
import type { FixChange } from './states';

/** Long enough in all for most page caches to expire. */
const RETRY_DELAYS = [5000, 30_000, 2 * MINUTE, 10 * MINUTE, 30 * MINUTE];

const GONE = 'This page has moved or no longer exists. Run the audit again.';
const NOT_SHOWN =
  'The CMS accepted the change, but the public page does not show it. A cache may hold the old page.';

/** From `liveValues`. Where it may be null, that means that the page is gone. */
type Live = (string | null)[];

/** Whether every copy of the value on the page is the new one. */
function showsFix(fix: FixRow, live: Live, { decoratesTitles }: Cms) {
  const isDecorated = (value: string | null) =>
    decoratesTitles &&
    fix.kind === 'metaTitle' &&
    !wasAudited(fix, value) &&
    value?.includes(fix.after);
  // One image can appear twice, each time with a text of its own.
  if (fix.kind === 'altText') return live.includes(fix.after) && !live.includes(null);
  return live.every((value) => value === fix.after || isDecorated(value));
}

const showsUndo = (fix: FixRow, live: Live) =>
  live.some((value) => wasAudited(fix, value)) || !live.includes(fix.liveValue ?? fix.after);

/** The owner may publish the page themselves at any time, so it is looked at ever less often. */
const awaitOwner = ({ attempts }: FixRow, now: Date): FixChange => ({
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

const failed = (problem: string): FixChange => ({ state: 'failed', problem });

function verified(fix: FixRow, live: Live, now: Date): FixChange {
  return {
    state: 'fixed',
    verifiedAt: now,
    liveValue: live.includes(fix.after) ? fix.after : live[0],
  };
}

/** Why a fix should not be written after all, or null to go ahead. */
export function beforeWriting(
  fix: FixRow,
  live: Live | null,
  cms: Cms,
  now: Date,
): FixChange | null {
  if (!live) return failed(GONE);
  if (live.length === 0) return failed('This image is no longer on the page.');
  if (showsFix(fix, live, cms)) {
    // An earlier write got through, although its answer or our record of it did not.
    if (fix.startedIn) return { ...verified(fix, live, now), isWritten: true };
    if (live.length === 1) {
      return fix.after === fix.before
        ? failed('The page has exactly this value already. Write another one.')
        : {
            ...verified(fix, live, now),
            problem: 'The page already showed this, so we changed nothing.',
          };
    }
  }
  const isAsAudited = live.some((value) => wasAudited(fix, value));
  return isAsAudited ? null : { state: 'needsConfirmation', liveValue: live[0] };
}

export function afterVerifying(fix: FixRow, live: Live | null, cms: Cms, now: Date): FixChange {
  if (fix.state === 'undoing') {
    if (!live || showsUndo(fix, live)) return { state: 'undone', undoneAt: now };
  } else if (!live) return failed(GONE);
  else if (showsFix(fix, live, cms)) return verified(fix, live, now);
  return afterError(fix, new CmsError(NOT_SHOWN, { retryAfterMs: 0 }), now);
}
