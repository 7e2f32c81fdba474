import { addDays } from '@local-seo/core/days';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/server';

const TODAY = '2027-03-17';
const ago = (days) => addDays(TODAY, -days);

let t;
beforeAll(async () => {
  t = await startTestServer({ now: `${TODAY}T09:00:00Z` });
});
afterAll(() => t.close());

let users = 0;
function onboard(...locations) {
  const email = `user${++users}@example.test`;
  t.google.addUser({ email, locations });
  return t.onboard(email);
}

describe('performance', () => {
  it('sums locations over a preset that ends on the settled day', async () => {
    const { api, locations } = await onboard({}, {});
    const all = await api('GET /performance', { query: { days: 7 } });

    expect(all.range).toEqual({ from: ago(9), to: ago(3) });
    expect(all.comparisonRange).toEqual({ from: ago(16), to: ago(10) });
    expect(all.figures.views).toEqual({
      total: 840,
      current: 840,
      previous: 840,
      delta: 'noChange',
    });
    expect(all.figures.mapViews.total).toBe(280);
    expect(all.series.values.calls).toEqual([8, 8, 8, 8, 8, 8, 8, 0, 0]);
    expect(all.locations).toEqual({ total: 2, withData: 2, compared: 2 });

    const one = await api('GET /performance', { query: { days: 7, location: locations[0].id } });
    expect(one.figures.views.total).toBe(420);
    const breakdown = await api('GET /performance/locations', { query: { days: 7 } });
    expect(breakdown.locations.map((row) => row.figures.calls.total)).toEqual([28, 28]);
  });

  it('says "new" for growth from zero', async () => {
    const metrics = (day) => ({ searchMobile: 9, calls: day === ago(4) ? 5 : 0 });
    const { api } = await onboard({ metrics });
    const { figures } = await api('GET /performance');
    expect(figures.calls).toEqual({ total: 5, current: 5, previous: 0, delta: 'new' });
    expect(figures.directions.delta).toBe('noChange');
  });

  it('leaves a lagging location out of the delta, so that lag is no decline', async () => {
    const { api } = await onboard({}, {}, { lagDays: 6 });
    const { figures, locations } = await api('GET /performance', { query: { days: 7 } });
    expect(locations).toEqual({ total: 3, withData: 3, compared: 2 });
    expect(figures.calls).toEqual({ total: 72, current: 56, previous: 56, delta: 'noChange' });
  });

  it('compares only the settled part of a custom range', async () => {
    const { api } = await onboard({ lagDays: 2 });
    const result = await api('GET /performance', { query: { from: ago(6), to: TODAY } });
    expect(result.compared).toEqual({
      current: { from: ago(6), to: ago(3) },
      previous: { from: ago(13), to: ago(10) },
    });
    expect(result.figures.calls).toEqual({
      total: 20,
      current: 16,
      previous: 16,
      delta: 'noChange',
    });
    expect(result.series.values.calls).toEqual([4, 4, 4, 4, 4, 0, null]);
  });

  it('shows days before the history as gaps, and their comparison as no data', async () => {
    const { api } = await onboard({});
    const query = { from: ago(542), to: ago(539), compare: 'year' };
    const { series, comparisonSeries, figures } = await api('GET /performance', { query });
    expect(series.values.calls).toEqual([null, null, 4, 4]);
    expect(comparisonSeries).toMatchObject({
      from: ago(906),
      values: { calls: [null, null, null, null] },
    });
    expect(figures.calls).toEqual({ total: 8, current: null, previous: null, delta: 'noData' });
  });

  it('keeps counts that need more than two bytes exact', async () => {
    const metrics = (day) => ({ searchMobile: day > ago(10) ? 70_000 : 56_000 });
    const { api } = await onboard({ metrics });
    const { figures } = await api('GET /performance', { query: { days: 7 } });
    expect(figures.views).toEqual({
      total: 490_000,
      current: 490_000,
      previous: 392_000,
      delta: 25,
    });
  });

  it('follows groups, archiving and deletion', async () => {
    const { api, locations } = await onboard({}, {}, {});
    const [a, b] = locations.map(({ id }) => id);
    const calls = async (query = {}) =>
      (await api('GET /performance', { query: { days: 7, ...query } })).figures.calls.total;
    const group = await api('POST /groups', { body: { name: 'North', locationIds: [a, b] } });

    expect([await calls(), await calls({ group: group.id })]).toEqual([84, 56]);
    await api('PATCH /locations/{locationId}', {
      params: { locationId: a },
      body: { archived: true },
    });
    expect([await calls(), await calls({ group: group.id })]).toEqual([56, 28]);
    await api('DELETE /locations/{locationId}', { params: { locationId: b } });
    expect([await calls(), await calls({ group: group.id })]).toEqual([28, null]);
    await expect(calls({ location: b })).rejects.toMatchObject({ code: 'not_found' });
  });

  it.each([
    [{ from: '2027-02-30', to: TODAY }, /from: Use a real date/],
    [{ from: TODAY }, /both from and to/],
    [{ from: TODAY, to: ago(1) }, /end before it starts/],
    [{ from: '2020-01-01', to: TODAY }, /at most 731 days/],
    [{ compare: 'month' }, /compare/],
  ])('names what is wrong with %o', async (query, message) => {
    const api = await t.signIn('empty@demo.example');
    await expect(api('GET /performance', { query })).rejects.toThrow(message);
  });
});
