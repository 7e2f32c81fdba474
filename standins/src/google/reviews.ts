import { Hono } from 'hono';
import type { Context } from 'hono';
import { z } from 'zod';
import { isVerified } from './directory';
import type { Directory, User } from './directory';
import { errors, invalidArgument } from './errors';
import { accountOf } from './gate';
import type { SignedIn } from './gate';
import { pageOf, unlessEmpty } from './paging';
import type { ReviewStore } from './review-store';
import type { Reply, Review } from './types';

const STARS = ['STAR_RATING_UNSPECIFIED', 'ONE', 'TWO', 'THREE', 'FOUR', 'FIVE'];
const REPLY_BYTES = 4096;
const LOCATION = '/v4/accounts/:account/locations/:location';

const newestFirst = (a: Review, b: Review) => Date.parse(b.updateTime) - Date.parse(a.updateTime);
const orders: Record<string, typeof newestFirst> = {
  'updateTime desc': newestFirst,
  rating: (a, b) => a.rating - b.rating || newestFirst(a, b),
  'rating desc': (a, b) => b.rating - a.rating || newestFirst(a, b),
};

const batchRequest = z.object({
  locationNames: z.array(z.string()).min(1).max(50),
  pageSize: z.number().optional(),
  pageToken: z.string().optional(),
  orderBy: z.string().optional(),
  ignoreRatingOnlyReviews: z.boolean().optional(),
});
type Listing = Pick<z.infer<typeof batchRequest>, 'pageToken' | 'orderBy'>;

const replyRequest = z.object({
  comment: z
    .string()
    .min(1)
    .refine((comment) => Buffer.byteLength(comment) <= REPLY_BYTES, 'The reply is too long'),
});

async function bodyOf<T>(c: Context, schema: z.ZodType<T>) {
  const result = schema.safeParse(await c.req.json().catch(() => null));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw invalidArgument(issue?.path.join('.') ?? '', issue?.message ?? '');
}

const replyResource = ({ comment, updateTime, state, policyViolation }: Reply, listed = false) => ({
  comment,
  updateTime,
  ...(listed && { reviewReplyState: state, policyViolation }),
});

/** Only lists tell how a reply's moderation stands. */
const reviewResource = (parent: string, review: Review, listed = false) => ({
  name: `${parent}/reviews/${review.id}`,
  reviewId: review.id,
  reviewer:
    review.reviewer === null
      ? { displayName: 'A Google User', isAnonymous: true }
      : { displayName: review.reviewer },
  starRating: STARS[review.rating],
  comment: review.comment ?? undefined,
  createTime: review.createTime,
  updateTime: review.updateTime,
  reviewReply: review.reply ? replyResource(review.reply, listed) : undefined,
});

export function reviewRoutes(
  directory: Directory,
  store: ReviewStore,
  { now, moderationMs }: { now: () => Date; moderationMs: number },
) {
  /** Checks a location's name, `accounts/{a}/locations/{l}`, and returns its id. */
  function locationIdIn(parent: string, user: User) {
    const [, account = '', , id = ''] = parent.split('/');
    if (!accountOf(user, account).locationIds.includes(id)) throw errors.notFound();
    if (!isVerified(directory.location(id))) throw errors.forbidden();
    return id;
  }

  const parentOf = (c: Context) =>
    `accounts/${c.req.param('account')}/locations/${c.req.param('location')}`;

  const reviewsIn = (parent: string, user: User) =>
    store.list(locationIdIn(parent, user)).map((review) => ({ parent, review }));

  function reviewAsked(c: Context<SignedIn>) {
    const found = reviewsIn(parentOf(c), c.var.user).find(
      ({ review }) => review.id === c.req.param('review'),
    );
    if (!found) throw errors.notFound();
    return found.review;
  }

  function paged(all: ReturnType<typeof reviewsIn>, request: Listing) {
    const order = orders[request.orderBy ?? 'updateTime desc'];
    if (!order) throw invalidArgument('order_by', 'Invalid order');
    const sorted = all.toSorted((a, b) => order(a.review, b.review));
    const { items, nextPageToken } = pageOf(sorted, request, { usual: 50, most: 50 });
    const shown = items
      .filter(({ review }) => !(request.pageToken && store.omitted.has(review.id)))
      .map(({ parent, review }) => ({
        name: parent,
        review: reviewResource(parent, review, true),
      }));
    return { shown, nextPageToken };
  }

  return new Hono<SignedIn>()
    .get(`${LOCATION}/reviews`, (c) => {
      const all = reviewsIn(parentOf(c), c.var.user);
      const { shown, nextPageToken } = paged(all, c.req.query());
      const stars = all.reduce((sum, { review }) => sum + review.rating, 0);
      return c.json({
        reviews: unlessEmpty(shown.map(({ review }) => review)),
        averageRating: Math.fround(Math.round((stars / all.length) * 10) / 10) || undefined,
        totalReviewCount: all.length || undefined,
        nextPageToken,
      });
    })
    .post('/v4/accounts/:account/:call{locations:batchGetReviews}', async (c) => {
      const request = await bodyOf(c, batchRequest);
      const prefix = `accounts/${c.req.param('account')}/`;
      if (!request.locationNames.every((name) => name.startsWith(prefix))) {
        throw invalidArgument('location_names', 'Every location must belong to the account');
      }
      const all = request.locationNames
        .flatMap((name) => reviewsIn(name, c.var.user))
        .filter(({ review }) => review.comment || !request.ignoreRatingOnlyReviews);
      const { shown, nextPageToken } = paged(all, request);
      return c.json({ locationReviews: unlessEmpty(shown), nextPageToken });
    })
    .get(`${LOCATION}/reviews/:review`, (c) => c.json(reviewResource(parentOf(c), reviewAsked(c))))
    .put(`${LOCATION}/reviews/:review/reply`, async (c) => {
      const { id } = reviewAsked(c);
      const { comment } = await bodyOf(c, replyRequest);
      const at = now();
      const reply: Reply = {
        comment,
        updateTime: at.toISOString(),
        state: 'PENDING',
        approveAt: new Date(at.getTime() + moderationMs).toISOString(),
      };
      store.setReply(c.req.param('location'), id, reply);
      return c.json(replyResource(reply));
    })
    .delete(`${LOCATION}/reviews/:review/reply`, (c) => {
      const { id, reply } = reviewAsked(c);
      if (!reply) throw errors.notFound();
      store.setReply(c.req.param('location'), id, null);
      return c.json({});
    });
}
