import type { OpeningPeriod } from './profile';

export const weekdays = [
  'MONDAY',
  'TUESDAY',
  'WEDNESDAY',
  'THURSDAY',
  'FRIDAY',
  'SATURDAY',
  'SUNDAY',
] as const;
export type Weekday = (typeof weekdays)[number];

export const weekdayName = (day: Weekday) => day.charAt(0) + day.slice(1).toLowerCase();

/** "09:00–12:00, 13:00–17:00", or "Closed". */
export const hoursOn = (hours: OpeningPeriod[], day: Weekday) =>
  hours
    .filter((period) => period.day === day)
    .map(({ opens, closes }) =>
      opens === '00:00' && /^(00|24):00$/.test(closes) ? '24 hours' : `${opens}–${closes}`,
    )
    .join(', ') || 'Closed';

/** "Mon–Fri 09:00–17:00; Sat–Sun Closed". */
export function formatHours(hours: OpeningPeriod[]) {
  if (hours.length === 0) return 'Not given';
  const runs: { from: string; to?: string; text: string }[] = [];
  for (const day of weekdays) {
    const [name, text, last] = [weekdayName(day).slice(0, 3), hoursOn(hours, day), runs.at(-1)];
    if (last?.text === text) last.to = name;
    else runs.push({ from: name, text });
  }
  return runs.map(({ from, to, text }) => `${from}${to ? `–${to}` : ''} ${text}`).join('; ');
}

function readTime(text: string) {
  const [, hour, minutes = '00', half] =
    /^(\d{1,2})(?:[:.]([0-5]\d))? ?(?:([ap])m?)?$/.exec(text) ?? [];
  if (hour === undefined || Number(hour) > (half ? 12 : minutes === '00' ? 24 : 23)) return null;
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  return {
    time: `${String(hours).padStart(2, '0')}:${minutes}`,
    isSure: !!half || hour.startsWith('0'),
  };
}

/** Reads a day as typed: "9am-5:30pm", "09:00–12:00, 13:00–17:00", "closed". Null if unclear. */
export function parseHours(typed: string, day: Weekday) {
  const text = typed.trim().toLowerCase();
  if (text === '' || text === 'closed') return [];
  if (/^(open )?24 ?h(ours?|rs?)?$/.test(text)) return [{ day, opens: '00:00', closes: '24:00' }];
  const periods = text.split(/[,;]/).map((range) => {
    const [from, to, extra] = range.split(/[-–—]|to/).map((part) => readTime(part.trim()));
    if (!from || !to || extra !== undefined) return null;
    // "9-5" may or may not run through the night, and "1-5pm" may start at either one o'clock.
    const isUnclear = to.time <= from.time ? !to.isSure : !from.isSure && from.time < '06:00';
    return isUnclear ? null : { day, opens: from.time, closes: to.time };
  });
  return periods.every((period) => period !== null) ? periods : null;
}
