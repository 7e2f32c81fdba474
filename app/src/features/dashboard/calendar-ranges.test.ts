import { calendarRanges } from './calendar-ranges';

it.each([
  ['2027-01-06', ['2026-12-01 2026-12-31', '2026-10-01 2026-12-31', '2026-01-01 2026-12-31']],
  ['2028-03-31', ['2028-02-01 2028-02-29', '2027-10-01 2027-12-31', '2027-03-01 2028-02-29']],
])('on %s offers the last whole month, quarter and twelve months', (today, expected) => {
  expect(calendarRanges(today).map(({ range }) => `${range.from} ${range.to}`)).toEqual(expected);
});
