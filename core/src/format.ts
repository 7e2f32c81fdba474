import type { Day, DayRange } from './days';

const LOCALE = 'en-US';

const numbers = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 1 });

/** At most one decimal; a dash for a missing value. */
export const formatNumber = (value: number | null) =>
  value === null ? '–' : numbers.format(value);

/** For axes: 1,200 is "1.2k". */
export function formatCompact(value: number) {
  if (value >= 1e6) return `${formatNumber(value / 1e6)}M`;
  return value >= 1e3 ? `${formatNumber(value / 1e3)}k` : formatNumber(value);
}

/** "1 location", "1,200 locations". */
export const plural = (count: number, one: string, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

// A day parses as midnight UTC, so it is written in UTC too.
const dayFormat = (options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(LOCALE, { timeZone: 'UTC', month: 'short', day: 'numeric', ...options });

const dayFormats = {
  short: dayFormat({}),
  medium: dayFormat({ year: 'numeric' }),
  long: dayFormat({ weekday: 'short', year: 'numeric' }),
  month: dayFormat({ day: undefined, year: 'numeric' }),
};

/** "Jan 5", "Jan 5, 2027", "Tue, Jan 5, 2027" or "Jan 2027". */
export const formatDay = (day: Day, style: keyof typeof dayFormats = 'medium') =>
  dayFormats[style].format(new Date(day));

export function formatRange({ from, to }: DayRange) {
  if (from === to) return formatDay(to);
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDay(from, sameYear ? 'short' : 'medium')} – ${formatDay(to)}`;
}
