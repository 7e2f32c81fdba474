import { DAY, later } from '../src/platform/clock';
import type { TestServer } from './server';

let businesses = 0;

/** Reviews written a day apart before the present, newest first. */
export const history = (t: TestServer, reviews: object[]) =>
  reviews.map((review, index) => ({
    id: `r${index}`,
    createTime: later(t.clock.now(), -(index + 1) * DAY).toISOString(),
    ...review,
  }));

export async function allReviews(api, query = {}) {
  const reviews: Awaited<ReturnType<typeof api>>[] = [];
  for (let after; after !== null;) {
    const page = await api('GET /reviews', { query: { ...query, after } });
    reviews.push(...page.reviews);
    after = page.next;
  }
  return reviews;
}

/** A new owner who has imported these Google locations. */
export async function onboardWithReviews(t: TestServer, locations: object[]) {
  const email = `reviews${++businesses}@example.test`;
  const { locationIds: googleIds } = t.google.addUser({ email, name: 'Olive Owner', locations });
  const owner = await t.onboard(email);
  const { api } = owner;
  const [{ id: connectionId }] = await api('GET /connections');
  return {
    ...owner,
    email,
    googleIds,
    reviews: await allReviews(api),
    requests: () => t.google.requests.filter((one) => one.user === email && one.api === 'reviews'),
    allowReplies: (allowed = true) =>
      api('PUT /connections/{connectionId}/replies', {
        params: { connectionId },
        body: { allowed },
      }),
  };
}
