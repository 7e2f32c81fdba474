import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays, daysBetween, mondayOf } from './days';
import { deltaOf, formatDelta } from './delta';
import { dailySums, sumRange } from './metric-days';
import { comparisonRange, selectionSettledDay, settledDay } from './periods';

const TODAY = '2027-03-17';

describe('days', () => {
  it.each([
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-02-28', 1, '2027-03-01'],
    ['2027-03-13', 2, '2027-03-15'],
    ['2027-01-01', -1, '2026-12-31'],
  ])('%s plus %i is %s', (day, days, expected) => {
    expect([addDays(day, days), daysBetween(day, expected)]).toEqual([expected, days]);
  });

  it.each([
    ['2027-01-03', '2026-12-28'],
    ['2027-01-04', '2027-01-04'],
  ])('the week of %s starts on %s', (day, monday) => expect(mondayOf(day)).toBe(monday));
});

describe('settled day', () => {
  it.each([
    [1, 3],
    [3, 3],
    [5, 5],
    [10, 10],
    [11, 3],
  ])('with the last views %i days ago is %i days ago', (lastViews, expected) => {
    const viewsOn = (day) => (daysBetween(day, TODAY) >= lastViews ? 1 : 0);
    expect(settledDay(TODAY, viewsOn)).toBe(addDays(TODAY, -expected));
  });

  it.each([
    [[], '2027-03-14'],
    [['2027-03-14', '2027-03-10'], '2027-03-10'],
    [['2027-03-14', '2027-03-10', '2027-03-13'], '2027-03-13'],
  ])('of a selection %j is %s', (days, expected) =>
    expect(selectionSettledDay(TODAY, days)).toBe(expected),
  );
});

it.each([
  ['previous', { from: '2028-02-19', to: '2028-02-25' }],
  ['year', { from: '2027-02-27', to: '2027-03-05' }],
])('compares a leap week with the %s one', (comparison, expected) => {
  expect(comparisonRange({ from: '2028-02-26', to: '2028-03-03' }, comparison)).toEqual(expected);
});

it.each([
  [5, 0, 'new'],
  [0, 0, 'no change'],
  [7, 7, 'no change'],
  [5, null, 'no data'],
  [0, 8, '−100%'],
  [20, 50, '−60%'],
  [4, 3, '+33.3%'],
  [99_999, 100_000, '0%'],
  [2000, 1, '+199,900%'],
])('%s after %s reads %s', (current, previous, text) => {
  expect(formatDelta(deltaOf(current, previous))).toBe(text);
});

it('sums packed days as a plain loop does, for any overlap', () => {
  const day = fc.array(fc.nat(70_000), { minLength: 5, maxLength: 5 });
  const location = fc.record({ start: fc.nat(20), rows: fc.array(day, { maxLength: 20 }) });
  const property = fc.property(
    fc.array(location, { maxLength: 4 }),
    fc.nat(30),
    fc.nat(15),
    (locations, start, more) => {
      const range = { from: addDays(TODAY, start), to: addDays(TODAY, start + more) };
      const packed = locations.map((one) => ({
        from: addDays(TODAY, one.start),
        counts: Uint32Array.from(one.rows.flat()),
      }));
      const views = Array.from({ length: more + 1 }, (_, index) => {
        const rows = locations.map((one) => one.rows[start + index - one.start]).filter(Boolean);
        return rows.length > 0 ? rows.reduce((sum, row) => sum + row[0] + row[1], 0) : null;
      });
      expect(dailySums(packed, range).views).toEqual(views);
      const total = packed.reduce((sum, days) => sum + (sumRange(days, range)?.views ?? 0), 0);
      expect(total).toBe(views.reduce((sum, value) => sum + (value ?? 0), 0));
    },
  );
  fc.assert(property, { seed: 1 });
});
