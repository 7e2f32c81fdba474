import { plural } from '@local-seo/core/format';

// Reports word these too. The rest depends on the device's clock and time zone.
export {
  formatCompact,
  formatDay,
  formatNumber,
  formatRange,
  plural,
} from '@local-seo/core/format';

const LOCALE = 'en-US';

type Instant = string | number;

const dateOptions = { month: 'short', day: 'numeric', year: 'numeric' } as const;

/** An instant's date, in the device's time zone. */
export const formatDate = (instant: Instant) =>
  new Date(instant).toLocaleDateString(LOCALE, dateOptions);

export const formatDateTime = (instant: Instant) =>
  new Date(instant).toLocaleString(LOCALE, { ...dateOptions, hour: 'numeric', minute: '2-digit' });

/** For what has happened: a slow clock on the device cannot put it in the future. */
export const formatAgo = (instant: Instant) =>
  formatRelative(Math.min(new Date(instant).getTime(), Date.now()));

/** "just now", "5 minutes ago", "in 2 days"; beyond a week, the date. */
export function formatRelative(instant: Instant, now = Date.now()) {
  const elapsed = now - new Date(instant).getTime();
  const minutes = Math.floor(Math.abs(elapsed) / 60_000);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return 'just now';
  if (days > 7) return formatDate(instant);
  const span = days
    ? plural(days, 'day')
    : hours
      ? plural(hours, 'hour')
      : plural(minutes, 'minute');
  return elapsed > 0 ? `${span} ago` : `in ${span}`;
}
