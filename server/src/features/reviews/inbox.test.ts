import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { allReviews, history, onboardWithReviews } from '../../../test/reviews';
import { startTestServer } from '../../../test/server';
import { loadReviewStandings, loadReviewWeeks } from './figures';

let t, owner, north, south;
const at = (day, hour = '12') => `2026-${day}T${hour}:00:00.000Z`;
const answered = (updateTime, state = 'APPROVED') => ({ comment: 'Thanks', updateTime, state });

beforeAll(async () => {
  t = await startTestServer({ now: at('06-17') });
  owner = await onboardWithReviews(t, [
    {
      title: 'North',
      reviews: [
        { reviewer: 'Zoë', rating: 1, comment: 'I waited at the Café', createTime: at('06-16') },
        {
          reviewer: 'Bo',
          rating: 5,
          comment: '=1+1, "great"\ncafe',
          createTime: at('06-14', '23'),
          reply: answered(at('06-15', '01')),
        },
        {
          reviewer: 'Cy',
          rating: 4,
          comment: 'スタッフの対応が丁寧\n\n(Translated by Google)\nCourteous staff',
          createTime: at('06-08', '00'),
          reply: answered(at('06-08', '04')),
        },
      ],
    },
    {
      title: 'South',
      reviews: [
        {
          reviewer: 'Di',
          rating: 2,
          comment: 'Long wait',
          createTime: at('06-10'),
          reply: answered(at('06-11'), 'REJECTED'),
        },
        { reviewer: 'Ed', rating: 5, createTime: at('01-05') },
      ],
    },
  ]);
  [north, south] = owner.locations.map(({ id }) => id);
});
afterAll(() => t.close());

const authors = async (query, api = owner.api) =>
  (await allReviews(api, query)).map(({ author }) => author).join(' ');

describe('the inbox', () => {
  it.each([
    [{}, 'Zoë Bo Di Cy Ed'],
    [{ ratings: '1,2' }, 'Zoë Di'],
    [{ status: 'unreplied' }, 'Zoë Di Ed'],
    [{ status: 'replied' }, 'Bo Cy'],
    [{ from: '2026-06-08', to: '2026-06-14' }, 'Bo Di Cy'],
    [{ search: 'WAIT' }, 'Zoë Di'],
    [{ search: 'wait', ratings: '2' }, 'Di'],
    [{ search: 'café', status: 'replied' }, 'Bo'],
    [{ search: 'cafe zoe' }, 'Zoë'],
    [{ search: '対応' }, 'Cy'],
    [{ search: '寧' }, 'Cy'],
    [{ search: 'courteous' }, 'Cy'],
    [{ search: "long' & !(wait):*\\" }, 'Di'],
    [{ search: '%' }, ''],
  ])('filters by %j', async (query, expected) => {
    expect(await authors(query)).toBe(expected);
  });

  it.each([{ ratings: '6' }, { after: 'x' }, { from: '2026-02-02', to: '2026-02-01' }])(
    'refuses %j',
    async (query) => {
      await expect(owner.api('GET /reviews', { query })).rejects.toMatchObject({ status: 400 });
    },
  );

  it('pages without gaps or repeats through reviews of one instant', async () => {
    const reviews = Array.from({ length: 1010 }, () => ({
      comment: 'same',
      createTime: at('06-01'),
    }));
    const { api } = await onboardWithReviews(t, [{ reviews }]);
    for (const query of [{}, { search: 'same' }]) {
      const ids = (await allReviews(api, query)).map(({ id }) => id);
      expect([ids.length, new Set(ids).size]).toEqual([1010, 1010]);
    }
    expect(parse(await api('GET /reviews/export'), { bom: true })).toHaveLength(1011);
  });

  it("shows a limited member only their locations, through the search's view too", async () => {
    const group = await owner.api('POST /groups', { body: { name: 'S', locationIds: [south] } });
    const { api } = await t.join(owner.api, 'viewer', [group.id]);
    expect(await authors({ search: 'wait' }, api)).toBe('Di');
    expect((await api('GET /reviews/summary')).allTime.count).toBe(2);
    const params = { reviewId: owner.reviews[0].id };
    await expect(api('GET /reviews/{reviewId}', { params })).rejects.toMatchObject({ status: 404 });

    const visible = (limits) =>
      t.deps.db.tenant(
        { workspaceId: owner.workspaceId, limits },
        async (tx) => (await tx.execute('select from searchable_reviews')).rowCount,
      );
    expect(await visible(null)).toBe(5);
    expect(await visible({ groupIds: [], locationIds: [south] })).toBe(2);
    expect(await visible({ groupIds: [], locationIds: [] })).toBe(0);
  });

  it('finds an old review behind thousands of newer ones', async () => {
    const reviews = [{ reviewer: 'Al', rating: 2, comment: 'Needles', createTime: at('01-05') }];
    const { api, workspaceId, locations } = await onboardWithReviews(t, [{ reviews }]);
    await t.query(
      `insert into reviews (id, workspace_id, location_id, google_id, created_at, updated_at, fetched_at, rating, words)
       select gen_random_uuid(), $1, $2, 'newer', $3, $3, $3, 2, '' from generate_series(1, 3000)`,
      [workspaceId, locations[0].id, at('06-01')],
    );
    const query = { search: 'needle', ratings: '1,2', status: 'unreplied', to: '2026-06-02' };
    expect(await authors(query, api)).toBe('Al');
    expect(await authors({ search: 'wait' }, api)).toBe('');
  });

  it('drops an archived or deleted location', async () => {
    const { api, locations } = await onboardWithReviews(
      t,
      ['A', 'B', 'C'].map((reviewer) => ({ reviews: history(t, [{ reviewer }]) })),
    );
    await api('PATCH /locations/{locationId}', {
      params: { locationId: locations[0].id },
      body: { archived: true },
    });
    await api('DELETE /locations/{locationId}', { params: { locationId: locations[1].id } });
    expect(await authors({}, api)).toBe('C');
  });

  it('exports what the filter shows, with no live formula', async () => {
    const file = await owner.api('GET /reviews/export', {
      query: { location: north, ratings: '5' },
    });
    expect(parse(file, { bom: true, columns: true })).toMatchObject([
      {
        Location: 'North',
        'Written (UTC)': '2026-06-14 23:00:00',
        Review: `'=1+1, "great"\ncafe`,
        'Reply state': 'posted',
      },
    ]);
  });
});

describe('figures', () => {
  it('sums up a period', async () => {
    const range = { from: '2026-06-03', to: '2026-06-16' };
    expect(await owner.api('GET /reviews/summary', { query: range })).toEqual({
      range,
      count: 4,
      average: 3,
      distribution: [1, 1, 0, 1, 1],
      perWeek: 2,
      weeks: [
        { week: '2026-06-01', count: 0 },
        { week: '2026-06-08', count: 3 },
        { week: '2026-06-15', count: 1 },
      ],
      replyRate: 50,
      medianReplyMinutes: 180,
      allTime: { count: 5, average: 3.4, unanswered: 3 },
    });
  });

  it('gives the score its weeks, and each location its standing', async () => {
    const read = (work) => t.deps.db.tenant({ workspaceId: owner.workspaceId }, work);
    const weeks = await read((tx) => loadReviewWeeks(tx, [north, south], '2026-06-08', 5));
    expect(weeks.get(north).slice(0, 2)).toEqual([
      { newReviews: 2, received: 2, answered: 1 },
      { newReviews: 1, received: 3, answered: 2 },
    ]);
    expect(weeks.get(south).map(({ received }) => received)).toEqual([2, 2, 2, 2, 1]);

    const standings = await read((tx) => loadReviewStandings(tx, [south], t.clock.now()));
    expect(standings.get(south)).toEqual({
      rating: 3.5,
      count: 2,
      unanswered: 2,
      poorUnanswered: 1,
      newestPoorId: owner.reviews[2].id,
    });
  });
});
