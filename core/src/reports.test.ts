import { expect, it } from 'vitest';

import { nextEmailAt, reportedMonth } from './reports';

it.each([
  ['monthly', '2027-01-05T07:59Z', '2027-01-05T08:00Z'],
  ['monthly', '2027-01-05T08:00Z', '2027-02-05T08:00Z'],
  ['monthly', '2027-12-31T23:00Z', '2028-01-05T08:00Z'],
  ['weekly', '2027-01-03T23:00Z', '2027-01-04T08:00Z'],
  ['weekly', '2027-01-04T07:00Z', '2027-01-04T08:00Z'],
  ['weekly', '2027-01-04T08:00Z', '2027-01-11T08:00Z'],
] as const)('the next %s email after %s goes at %s', (kind, now, next) => {
  expect(nextEmailAt(kind, new Date(now))).toEqual(new Date(next));
});

it.each([
  ['2027-01-05T08:00Z', '2026-12-01', '2026-12-31'],
  ['2027-02-02T08:00Z', '2026-12-01', '2026-12-31'],
  ['2028-03-20T08:00Z', '2028-02-01', '2028-02-29'],
])('at %s the reported month is %s to %s', (now, from, to) => {
  expect(reportedMonth(new Date(now))).toEqual({ from, to });
});
