/** A calendar day as `YYYY-MM-DD`. Never an instant, so no time zone can shift it. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const DAY_MS = 86_400_000;

const digits = (day: Day, at: number) => day.charCodeAt(at) * 10 + day.charCodeAt(at + 1) - 48 * 11;

// In UTC every day is equally long. `Date.parse` gives the same, but took a tenth of a dashboard's time.
const startOf = (day: Day) =>
  Date.UTC(digits(day, 0) * 100 + digits(day, 2), digits(day, 5) - 1, digits(day, 8));

/** The UTC day of an instant. */
export const dayOf = (instant: Date): Day => instant.toISOString().slice(0, 10);

export const addDays = (day: Day, days: number): Day =>
  dayOf(new Date(startOf(day) + days * DAY_MS));

/** Negative when `to` is the earlier day. */
export const daysBetween = (from: Day, to: Day) => (startOf(to) - startOf(from)) / DAY_MS;

export const lengthOf = (range: DayRange) => daysBetween(range.from, range.to) + 1;

export const daysOf = (range: DayRange): Day[] =>
  Array.from({ length: lengthOf(range) }, (_, index) => addDays(range.from, index));

export const mondayOf = (day: Day): Day => addDays(day, -((new Date(day).getUTCDay() + 6) % 7));
