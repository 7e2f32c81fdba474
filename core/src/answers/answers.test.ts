import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { metrics } from '../metrics';
import { brandMatcher } from './brand';
import { explainChange } from './change';
import { addMonths, combineTerms, MAX_TERMS } from './search-terms';

const totals = ([searchViews, mapViews, calls]) => ({
  views: searchViews + mapViews,
  searchViews,
  mapViews,
  calls,
  websiteClicks: 2 * calls,
  directions: calls % 7,
});
const location = ([previous, current], index = 0) => ({
  id: `id${index}`,
  title: `Branch ${index}`,
  sums: { total: totals(current), current: totals(current), previous: totals(previous) },
});
const sum = (parts) => parts.reduce((total, { change }) => total + change, 0);

describe('why it changed', () => {
  it.each([
    ['views double at one rate', [1000, 0, 50], [2000, 0, 100], 50, 0],
    ['the rate halves', [1000, 0, 50], [1000, 0, 25], 0, -25],
    ['both rise', [1000, 0, 50], [2000, 0, 200], 75, 75],
    ['both fall', [2000, 0, 200], [1000, 0, 50], -75, -75],
    ['they cancel out', [1000, 0, 100], [2000, 0, 100], 75, -75],
    ['a new profile', [0, 0, 0], [300, 0, 9], 9, 0],
    ['no views at all', [0, 0, 1], [0, 0, 3], 0, 2],
  ])('%s', (_, previous, current, fromViews, fromRate) => {
    const { parts } = explainChange([location([previous, current])], 'calls');
    expect(parts.map(({ change }) => change)).toEqual([fromViews, fromRate]);
  });

  it('has whole parts that sum exactly to the change', () => {
    const counts = fc.tuple(fc.nat(50_000), fc.nat(50_000), fc.nat(900));
    const pairs = fc.array(fc.tuple(counts, counts), { minLength: 1, maxLength: 12 });
    const holds = fc.property(pairs, fc.constantFrom(...metrics), (all, metric) => {
      const { change, locations, others, parts } = explainChange(all.map(location), metric);
      const changes = all.map(([a, b]) => ({ change: totals(b)[metric] - totals(a)[metric] }));
      expect([change, sum([...locations, others])]).toEqual([sum(changes), sum(changes)]);
      expect(locations.length + others.count).toBe(all.length);
      expect(parts.every((part) => Number.isInteger(part.change))).toBe(true);
      expect(sum(parts)).toBe(metric.endsWith('Views') ? 0 : change);
    });
    fc.assert(holds, { seed: 1 });
  });

  it('leaves out a location that cannot be compared', () => {
    const sums = { total: totals([5, 5, 5]), current: null, previous: null };
    expect(explainChange([{ id: 'a', title: 'A', sums }], 'calls')).toBeNull();
  });
});

describe('search terms', () => {
  const exact = (value) => [['dentist', value, false, false]];
  const under = [['dentist', 15, true, false]];
  const other = [['braces', 20, false, false]];
  const dentist = (locations) => combineTerms(locations).find(({ term }) => term === 'dentist');

  it('never adds a threshold as a count', () => {
    expect(
      dentist([exact(40), under, exact(20), under].map((current) => ({ current }))),
    ).toMatchObject({
      count: 60,
      below: { threshold: 15, locations: 2 },
      change: null,
    });
    expect(dentist([{ current: under }]).count).toBeNull();
  });

  it.each([
    ['two counts', exact(40), exact(100), { value: 60, isExact: true }],
    ['up from a threshold', under, exact(100), { value: 86, isExact: false }],
    ['down to a threshold', exact(40), under, { value: -26, isExact: false }],
    ['two thresholds', under, under, null],
    ['newly listed', other, exact(30), { value: 30, isExact: true }],
    ['no longer listed', exact(30), other, { value: -30, isExact: true }],
  ])('change between %s', (_, previous, current, change) => {
    expect(dentist([{ current, previous }]).change).toEqual(change);
  });

  it('does not take a term that was cut off for one that vanished', () => {
    const current = Array.from({ length: MAX_TERMS }, (_, n) => [`term ${n}`, 50, false, false]);
    expect(dentist([{ current, previous: exact(45) }]).change).toBeNull();
  });

  it('counts months across a year', () => {
    expect([addMonths('2027-01', -1), addMonths('2026-12', 1)]).toEqual(['2026-12', '2027-01']);
  });

  it.each([
    ['Tin Kettle Coffee Salem', 'Coffee shop', 'tinkettle hours', 'coffee salem'],
    ['Tin Kettle Coffee Salem', 'Coffee shop', 'tin kettle', 'martin kettle'],
    ['Tin Kettle Coffee Salem', 'Coffee shop', 'the tin kettle cafe', 'tin roof'],
    ['Domino’s Pizza - Main Street', 'Pizza restaurant', 'dominos near me', 'pizza main street'],
    ['Salem Family Dental, LLC', 'Dentist', 'salem family dental', 'family dental salem'],
    ['Best Pizza', 'Pizza restaurant', 'best pizza', 'best pasta'],
    ['Café Zoë', 'Cafe', 'cafe zoe menu', 'cafe near me'],
    ['Smith & Sons', 'Plumber', 'smith and sons', 'locksmith'],
    ['さくら歯科', '歯科', 'さくら歯科予約', '歯科'],
  ])('%s (%s) is named by "%s", not by "%s"', (title, name, brand, generic) => {
    const isBrand = brandMatcher({ title, address: { town: 'Salem' }, categories: [{ name }] });
    expect([isBrand(brand), isBrand(generic)]).toEqual([true, false]);
  });
});
