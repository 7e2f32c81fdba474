import { addDays, dayOf, type Day, type DayRange } from '@local-seo/core/days';

/** The ranges that reports are usually written for. */
export function calendarRanges(today: Day): { label: string; range: DayRange }[] {
  const date = new Date(today);
  const month = date.getUTCMonth();
  const firstOf = (index: number) => dayOf(new Date(Date.UTC(date.getUTCFullYear(), index)));
  const monthsBefore = (end: number, count: number) => ({
    from: firstOf(end - count),
    to: addDays(firstOf(end), -1),
  });
  return [
    { label: 'Last month', range: monthsBefore(month, 1) },
    { label: 'Last quarter', range: monthsBefore(month - (month % 3), 3) },
    { label: '12 months', range: monthsBefore(month, 12) },
  ];
}
