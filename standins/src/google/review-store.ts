import { randomUUID } from 'node:crypto';
import type { State } from './state';
import type { GoogleReview, Location, Reply, ReplyState, Review } from './types';

/** Every location's reviews: those described or generated, under what has changed since. */
export function createReviewStore(state: State, now: () => Date, find: (id: string) => Location) {
  const described = new Map<string, Review[]>();
  const generated = new Map<string, { today: string; reviews: Review[] }>();
  const omitted = new Set<string>();
  const time = () => now().toISOString();

  function complete({ reply, createTime = time(), ...rest }: GoogleReview): Review {
    const written = typeof reply === 'string' ? { comment: reply } : reply;
    return {
      id: randomUUID(),
      rating: 5,
      reviewer: 'Sam Sample',
      comment: null,
      createTime,
      updateTime: createTime,
      ...rest,
      reply: written ? { updateTime: createTime, state: 'APPROVED', ...written } : null,
    };
  }

  function original({ id, reviews }: Location) {
    if (Array.isArray(reviews)) return described.get(id) ?? [];
    const at = time();
    const today = at.slice(0, 10);
    let cached = generated.get(id);
    if (cached?.today !== today) generated.set(id, (cached = { today, reviews: reviews(today) }));
    return cached.reviews
      .filter((review) => review.createTime <= at)
      .map((one) => (one.reply && one.reply.updateTime > at ? { ...one, reply: null } : one));
  }

  const moderated = (review: Review): Review =>
    review.reply?.approveAt && review.reply.approveAt <= time()
      ? { ...review, reply: { ...review.reply, state: 'APPROVED' } }
      : review;

  function list(locationId: string) {
    const changes = state.reviews[locationId] ?? {};
    return [
      ...original(find(locationId)).filter((review) => !(review.id in changes)),
      ...Object.values(changes).filter((review) => review !== null),
    ].map(moderated);
  }

  function get(locationId: string, reviewId: string) {
    const review = list(locationId).find(({ id }) => id === reviewId);
    if (!review) throw new Error(`Location ${locationId} has no review ${reviewId}`);
    return review;
  }

  function put<T extends Review | null>(locationId: string, reviewId: string, review: T) {
    (state.reviews[locationId] ??= {})[reviewId] = review;
    state.save();
    return review;
  }

  const setReply = (locationId: string, reviewId: string, reply: Reply | null) =>
    put(locationId, reviewId, { ...get(locationId, reviewId), reply });

  const controls = {
    /** The location's reviews as they stand, with their replies. */
    reviews: list,
    addReview(locationId: string, description: GoogleReview = {}) {
      const review = complete(description);
      return put(locationId, review.id, review);
    },
    editReview: (
      locationId: string,
      reviewId: string,
      changes: Partial<Pick<Review, 'rating' | 'comment' | 'reviewer'>>,
    ) =>
      put(locationId, reviewId, { ...get(locationId, reviewId), ...changes, updateTime: time() }),
    deleteReview: (locationId: string, reviewId: string) => void put(locationId, reviewId, null),
    /** Someone replies in Google's own interface or, with `null`, deletes the reply there. */
    replyElsewhere: (locationId: string, reviewId: string, comment: string | null) =>
      setReply(
        locationId,
        reviewId,
        comment === null ? null : { comment, updateTime: time(), state: 'APPROVED' },
      ),
    moderateReply(locationId: string, reviewId: string, to: ReplyState, policyViolation?: string) {
      const { reply } = get(locationId, reviewId);
      if (!reply) throw new Error(`Review ${reviewId} has no reply`);
      const { comment, updateTime } = reply;
      return setReply(locationId, reviewId, { comment, updateTime, state: to, policyViolation });
    },
    /** Pages after the first leave these reviews out, until this is called with others or none. */
    omitFromLaterPages(reviewIds: string[]) {
      omitted.clear();
      for (const id of reviewIds) omitted.add(id);
    },
  };

  function adopt({ id, reviews }: Location) {
    if (Array.isArray(reviews)) described.set(id, reviews.map(complete));
  }

  return { adopt, list, setReply, omitted, controls };
}

export type ReviewStore = ReturnType<typeof createReviewStore>;
