/** A calendar day as `YYYY-MM-DD`. Never an instant, so no time zone can shift it. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const DAY_MS = 86_400_000;

// Date-only ISO strings parse as UTC, where every day is equally long.
const startOf = (day: Day) => Date.parse(day);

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
