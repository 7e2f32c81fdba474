import { DAY, HOUR, later } from '../../platform/clock';

/** Google lets us keep its content for 30 days. An hour less leaves room for an hourly sweep. */
const RETENTION = 30 * DAY - HOUR;

/** Google content fetched before this instant must go. */
export const purgeCutoff = (now: Date) => later(now, -RETENTION);

export const purgeTime = (fetchedAt: Date) => later(fetchedAt, RETENTION);
