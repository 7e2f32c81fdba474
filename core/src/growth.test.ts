import { expect, test } from 'vitest';

import { directoryCategoriesFor } from './directories';
import { consistencyOf, progressOf } from './growth';
import { pageOfSite } from './growth-forms';
import { formatHours, hoursOn, parseHours } from './opening-hours';

test.each([
  [{ queued: 5 }, null],
  [{ live: 2, mismatch: 1, submitted: 9, rejected: 3 }, 66],
  [{ live: 999, mismatch: 1 }, 99],
  [{ live: 4 }, 100],
])('the consistency of %o is %s', (counts, percentage) => {
  expect(consistencyOf(counts)).toBe(percentage);
});

test('a rejected line is resolved but not delivered, and a mismatch is neither', () => {
  expect(progressOf({ live: 3, rejected: 2, mismatch: 1, needsYou: 4 })).toEqual({
    total: 10,
    delivered: 3,
    resolved: 5,
    waiting: 4,
  });
});

test.each([
  ['pediatric_dentist', ['dental', 'health']],
  ['animal_hospital', ['pets']],
  ['car_repair', ['automotive']],
  ['carpet_store', []],
  ['barber_shop', ['beauty']],
  ['wine_bar', ['restaurants']],
  ['restaurant_supply_store', []],
  ['family_law_attorney', ['legal']],
])('%s also gets the directories for %o', (id, trades) => {
  const everyone = directoryCategoriesFor([]);
  expect(directoryCategoriesFor([{ id, name: '' }])).toEqual([...everyone, ...trades]);
});

test.each([
  ['/care', 'https://www.maple.example/care'],
  ['MAPLE.example/care?utm_source=x', 'https://www.maple.example/care'],
  ['blog.maple.example/a', 'https://blog.maple.example/a'],
  ['notmaple.example', null],
  ['maple.example.other.example', null],
])('the target page %s is %s', (typed, url) => {
  expect(pageOfSite(typed, 'https://www.maple.example/')).toBe(url);
});

test.each([
  ['9am-5:30 PM', '09:00–17:30'],
  ['9:00 to 12:00, 13:00–17:00', '09:00–12:00, 13:00–17:00'],
  ['18:00–02:00', '18:00–02:00'],
  ['12pm-12am', '12:00–00:00'],
  ['Open 24 hours', '24 hours'],
  [' closed', 'Closed'],
  ['9-5', null],
  ['1-5pm', null],
  ['9am-25:00', null],
])('hours typed as %s are %s', (typed, shown) => {
  const periods = parseHours(typed, 'MONDAY');
  expect(periods && hoursOn(periods, 'MONDAY')).toBe(shown);
});

test('like days are written as a range', () => {
  const hours = ['MONDAY', 'TUESDAY', 'SUNDAY'].map((day) => ({
    day,
    opens: '09:00',
    closes: '17:00',
  }));
  expect(formatHours(hours)).toBe('Mon–Tue 09:00–17:00; Wed–Sat Closed; Sun 09:00–17:00');
});
