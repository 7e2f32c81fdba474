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

/** Tries again later if that may help. Otherwise a fix fails, and an undo leaves it as it was. */
export function afterError(fix: FixRow, { message, details }: CmsError, now: Date): FixChange {
  const { retryAfterMs } = details;
  const waiting = { state: fix.state, problem: message };
  // Being told to wait is no failed attempt: Webflow publishes one page a minute.
  if (retryAfterMs && now < later(fix.roundStartedAt, DAY)) {
    return { ...waiting, dueAt: later(now, Math.min(retryAfterMs, DAY)) };
  }
  const delay = RETRY_DELAYS[fix.attempts];
  if (retryAfterMs !== undefined && delay) {
    return { ...waiting, attempts: fix.attempts + 1, dueAt: later(now, delay) };
  }
  if (fix.state !== 'undoing') return { state: 'failed', problem: message };
  return { state: fix.verifiedAt ? 'fixed' : 'failed', problem: `Undo did not finish. ${message}` };
}

/** The owner may publish the page themselves at any time, so it is looked at ever less often. */
export const awaitOwner = ({ attempts }: FixRow, now: Date): FixChange => ({
  state: 'awaitingPublish',
  attempts: attempts + 1,
  dueAt: later(now, Math.min(5 * MINUTE * 2 ** attempts, DAY)),
});
