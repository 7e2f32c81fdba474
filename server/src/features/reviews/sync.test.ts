import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import { allReviews, history, onboardWithReviews } from '../../../test/reviews';
import { startTestServer } from '../../../test/server';
import { DAY, MINUTE } from '../../platform/clock';

let t;
beforeAll(async () => {
  t = await startTestServer();
});
afterEach(async () => {
  t.google.clearFailures();
  // So that later tests do not sync this one's locations too.
  await t.query('delete from locations');
});
afterAll(() => t.close());

const many = (count) =>
  history(
    t,
    Array.from({ length: count }, (_, n) => ({ comment: `No. ${n}` })),
  );
const oneLocation = (reviews) => onboardWithReviews(t, [{ reviews }]);
const alertTitles = async ({ workspaceId }) =>
  (
    await t.query(`select title from alerts where workspace_id = $1 and kind = 'review'`, [
      workspaceId,
    ])
  ).map(({ title }) => title);

async function pass(milliseconds) {
  t.clock.advance(milliseconds);
  await t.sweep('sweep-review-syncs', 'purge-reviews');
}

describe('import', () => {
  it('brings every kind of review, and raises no alert', async () => {
    const owner = await oneLocation(
      history(t, [
        { rating: 4, reviewer: null },
        { comment: '(Translated by Google) Very good\n\n(Original)\nMuy bien' },
        {
          comment: 'Sehr gut\n\n(Translated by Google)\nVery good',
          reply: 'Danke\n\n(Translated by Google)\nThanks',
        },
        {
          rating: 0,
          comment: 'Nul\0l',
          reply: { comment: 'Buy now', state: 'REJECTED', policyViolation: 'SPAM' },
        },
      ]),
    );
    expect(owner.reviews).toMatchObject([
      { rating: 4, author: null, text: null, reply: null, editedAt: null },
      { text: 'Muy bien', translation: 'Very good' },
      { text: 'Sehr gut', translation: 'Very good', reply: { text: 'Danke', state: 'posted' } },
      { rating: null, text: 'Null', reply: { state: 'rejected', violation: 'SPAM' } },
    ]);
    expect(await alertTitles(owner)).toEqual([]);
  });

  it('finds a review that later pages leave out, by listing in another order', async () => {
    const reviews = many(120);
    Object.assign(reviews[100], { rating: 1, id: 'left-out' });
    t.google.omitFromLaterPages(['left-out']);
    expect((await oneLocation(reviews)).reviews).toHaveLength(120);
  });

  it('says so when only the reviews API is disabled, and recovers', async () => {
    t.google.fail({ api: 'reviews' }, 'serviceDisabled');
    const { api } = await onboardWithReviews(t, [{ reviews: many(2) }, { status: 'unverified' }]);
    const problems = [{ problem: 'apiDisabled', locations: 1 }];
    expect(await api('GET /reviews/sync')).toEqual({
      total: 1,
      done: 0,
      pending: 0,
      unverified: 1,
      problems,
    });
    expect(
      (await api('GET /performance', { query: { days: 7 } })).figures.calls.total,
    ).toBeGreaterThan(0);

    t.google.clearFailures();
    await pass(61 * MINUTE);
    expect(await api('GET /reviews/sync')).toMatchObject({ done: 1, problems: [] });
    expect(await allReviews(api)).toHaveLength(2);
  });
});

describe('polling', () => {
  it('takes one request for each 50 locations when nothing is new', async () => {
    const owner = await onboardWithReviews(
      t,
      Array.from({ length: 52 }, () => ({ reviews: many(2) })),
    );
    const before = owner.requests().length;
    await pass(5 * MINUTE);
    expect(owner.requests()).toHaveLength(before);
    await pass(11 * MINUTE);
    expect(
      owner
        .requests()
        .slice(before)
        .map(({ method }) => method),
    ).toEqual(['POST', 'POST']);
  });

  it('alerts once of a new review, and never of an edit', async () => {
    const owner = await oneLocation(many(2));
    const [place] = owner.googleIds;
    t.google.addReview(place, { id: 'new', rating: 2, comment: 'Slow' });
    t.google.editReview(place, 'r1', { rating: 3, comment: 'On second thoughts' });
    await pass(16 * MINUTE);
    t.google.editReview(place, 'new', { rating: 1 });
    await pass(16 * MINUTE);
    expect(await allReviews(owner.api)).toMatchObject([
      { rating: 1, text: 'Slow' },
      { editedAt: null },
      { id: owner.reviews[1].id, text: 'On second thoughts', editedAt: expect.any(String) },
    ]);
    expect(await alertTitles(owner)).toEqual(['New 2★ review']);
  });

  it('reads on through a burst, and through a failure halfway', async () => {
    const { api, googleIds } = await oneLocation(many(1));
    t.clock.advance(MINUTE);
    for (let n = 0; n < 70; n++) t.google.addReview(googleIds[0]);
    t.google.fail({ api: 'reviews' }, 'unavailable');
    await pass(16 * MINUTE);
    expect((await api('GET /reviews/sync')).problems).toEqual([
      { problem: 'delayed', locations: 1 },
    ]);
    t.google.clearFailures();
    await pass(2 * MINUTE);
    expect(await allReviews(api)).toHaveLength(71);
    expect((await api('GET /reviews/sync')).problems).toEqual([]);
  });

  it('goes on for the others when one location is taken away, and removes nothing', async () => {
    const { api, email, googleIds } = await onboardWithReviews(t, [{ reviews: many(1) }, {}]);
    t.google.removeAccess(email, googleIds[0]);
    t.google.addReview(googleIds[1]);
    await pass(16 * MINUTE);
    t.google.addReview(googleIds[1]);
    await pass(16 * MINUTE);
    expect(await allReviews(api)).toHaveLength(3);
    expect((await api('GET /reviews/sync')).problems).toEqual([
      { problem: 'noAccess', locations: 1 },
    ]);
  });

  it('runs on pull-to-refresh, at most once a minute', async () => {
    const { api, googleIds } = await oneLocation([]);
    t.google.addReview(googleIds[0]);
    for (const expected of [0, 1]) {
      await api('POST /reviews/sync', { body: {} });
      await t.settle();
      expect(await allReviews(api)).toHaveLength(expected);
      t.clock.advance(2 * MINUTE);
    }
  });
});

describe('listing', () => {
  it('removes only what Google confirms as gone, and sees replies made elsewhere', async () => {
    const owner = await oneLocation(many(130));
    const [place] = owner.googleIds;
    const before = owner.requests().length;
    await pass(DAY + MINUTE);
    expect(
      owner
        .requests()
        .slice(before)
        .map(({ method }) => method),
    ).toEqual(['POST', 'GET']);

    t.google.omitFromLaterPages(['r110']);
    t.google.deleteReview(place, 'r120');
    t.google.replyElsewhere(place, 'r90', 'From the Google app');
    await pass(DAY + MINUTE);
    expect(await allReviews(owner.api, { status: 'removed' })).toMatchObject([{ text: 'No. 120' }]);
    expect(await allReviews(owner.api, { status: 'replied' })).toMatchObject([{ text: 'No. 90' }]);
    expect((await owner.api('GET /reviews/summary')).allTime).toEqual({
      count: 129,
      average: 5,
      unanswered: 128,
    });
    expect(await alertTitles(owner)).toEqual(['A 5★ review has disappeared from Google']);
    t.google.omitFromLaterPages([]);
  });

  it('refetches everything in time, purges at day 30, and keeps the draft', async () => {
    const { api, email, reviews } = await oneLocation(many(60));
    const params = { reviewId: reviews[59].id };
    await api('PUT /reviews/{reviewId}/draft', { params, body: { text: 'My words' } });
    for (let week = 0; week < 3; week++) await pass(15 * DAY).then(() => api('GET /me'));
    expect(await allReviews(api)).toHaveLength(60);

    t.google.revokeGrant(email);
    await pass(28 * DAY);
    expect(await allReviews(api)).toHaveLength(60);
    await pass(2 * DAY);
    expect(await t.query('select from reviews')).toEqual([]);
    expect((await api('GET /reviews/summary')).allTime.count).toBe(0);

    await t.connect(api, email);
    await pass(DAY + MINUTE);
    expect(await api('GET /reviews/{reviewId}', { params })).toMatchObject({
      text: 'No. 59',
      draft: { text: 'My words' },
    });
  });
});
