import { addDays, dayOf, mondayOf, type DayRange } from './days';

export const DEFAULT_REPORT_COLOR = '#2453D6';
export const MAX_LOGO_MB = 5;
export const linkLifetimes = [7, 30, 90, 365] as const;

export const emailKinds = ['monthly', 'weekly'] as const;
export type EmailKind = (typeof emailKinds)[number];

export const emailKindNames: Record<EmailKind, string> = {
  monthly: 'Monthly report',
  weekly: 'Weekly digest',
};

const SEND_HOUR = 8;
/** By then Google has settled the month's last day. */
const SEND_DAY = 5;

const monthlyAt = (year: number, month: number) =>
  new Date(Date.UTC(year, month, SEND_DAY, SEND_HOUR));

/** The first time after `now` at which that kind of email goes out. */
export function nextEmailAt(kind: EmailKind, now: Date): Date {
  const turn = (ahead: number) =>
    kind === 'monthly'
      ? monthlyAt(now.getUTCFullYear(), now.getUTCMonth() + ahead)
      : new Date(new Date(addDays(mondayOf(dayOf(now)), 7 * ahead)).setUTCHours(SEND_HOUR));
  return turn(0) > now ? turn(0) : turn(1);
}

/** The newest month whose report is due. */
export function reportedMonth(now: Date): DayRange {
  const next = nextEmailAt('monthly', now);
  const firstOf = (back: number) =>
    dayOf(new Date(Date.UTC(next.getUTCFullYear(), next.getUTCMonth() - back)));
  return { from: firstOf(2), to: addDays(firstOf(1), -1) };
}
