import type { ReplyState } from '@local-seo/core/reviews/reply';
import { z } from 'zod';

import { pages, type GoogleClient } from './client';
import { GoogleError } from './errors';

/** Google's limit, both for a page and for the locations of one batch. */
export const BATCH_SIZE = 50;

const TRANSLATED = '(Translated by Google)';
const ORIGINAL = '(Original)';
const STARS = ['ONE', 'TWO', 'THREE', 'FOUR', 'FIVE'];
const STATES: Record<string, ReplyState> = {
  PENDING: 'pending',
  APPROVED: 'posted',
  REJECTED: 'rejected',
};

// PostgreSQL stores no null character.
const tidy = (text = '') => text.replaceAll('\0', '').replace(/\r\n?/g, '\n').trim() || null;

/** Google puts its translation into the text itself, before or after the original. */
export function splitTranslation(comment: string | undefined) {
  const whole = tidy(comment) ?? '';
  const originalAt = whole.indexOf(`\n${ORIGINAL}`);
  if (whole.startsWith(TRANSLATED) && originalAt > 0) {
    return {
      text: tidy(whole.slice(originalAt + 1 + ORIGINAL.length)),
      translation: tidy(whole.slice(TRANSLATED.length, originalAt)),
    };
  }
  const translatedAt = whole.lastIndexOf(`\n${TRANSLATED}`);
  if (translatedAt < 0) return { text: tidy(whole), translation: null };
  return {
    text: tidy(whole.slice(0, translatedAt)),
    translation: tidy(whole.slice(translatedAt + 1 + TRANSLATED.length)),
  };
}

const time = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

const replySchema = z
  .object({
    comment: z.string().optional(),
    updateTime: time,
    reviewReplyState: z.string().optional(),
    policyViolation: z.string().optional(),
  })
  .transform((reply) => ({
    text: splitTranslation(reply.comment).text ?? '',
    at: reply.updateTime,
    /** Only lists carry it. */
    state: STATES[reply.reviewReplyState ?? ''] ?? null,
    violation: reply.policyViolation ?? null,
  }));

const reviewSchema = z
  .object({
    reviewId: z.string().min(1),
    reviewer: z
      .object({ displayName: z.string().optional(), isAnonymous: z.boolean().optional() })
      .prefault({}),
    starRating: z.string().optional(),
    comment: z.string().optional(),
    createTime: time,
    updateTime: time.optional(),
    reviewReply: replySchema.optional(),
  })
  .transform((review) => ({
    googleId: review.reviewId,
    author: review.reviewer.isAnonymous ? null : tidy(review.reviewer.displayName),
    rating: STARS.indexOf(review.starRating ?? '') + 1 || null,
    ...splitTranslation(review.comment),
    createdAt: review.createTime,
    updatedAt: review.updateTime ?? review.createTime,
    reply: review.reviewReply ?? null,
  }));
export type GoogleReview = z.output<typeof reviewSchema>;

/** In a list, a reply without a state is from before moderation began. */
const listedSchema = reviewSchema.transform(({ reply, ...review }): GoogleReview => ({
  ...review,
  reply: reply && { ...reply, state: reply.state ?? 'posted' },
}));

const listSchema = z.object({
  reviews: z.array(listedSchema).default([]),
  totalReviewCount: z.int().default(0),
  nextPageToken: z.string().optional(),
});

const batchSchema = z.object({
  locationReviews: z.array(z.object({ name: z.string(), review: listedSchema })).default([]),
  nextPageToken: z.string().optional(),
});

export interface GoogleLocation {
  /** `accounts/1`. */
  accountName: string;
  /** `locations/2`. */
  googleName: string;
}

export type ReviewOrder = 'updateTime desc' | 'rating' | 'rating desc';

const nameOf = ({ accountName, googleName }: GoogleLocation) => `${accountName}/${googleName}`;
const reviewName = (location: GoogleLocation, googleId: string) =>
  `${nameOf(location)}/reviews/${googleId}`;

/** Pages after the first may leave reviews out. */
export const listReviews = (google: GoogleClient, location: GoogleLocation, orderBy: ReviewOrder) =>
  pages((pageToken) => {
    const query = { pageSize: BATCH_SIZE, orderBy, pageToken };
    return google('listReviews', { name: nameOf(location), query }, listSchema);
  });

/** The reviews of several locations of one account, the latest written or edited first. */
export const batchReviews = <Location extends GoogleLocation>(
  google: GoogleClient,
  locations: Location[],
) =>
  pages(async (pageToken) => {
    const body = {
      locationNames: locations.map(nameOf),
      pageSize: BATCH_SIZE,
      orderBy: 'updateTime desc',
      pageToken,
    };
    const page = await google(
      'batchGetReviews',
      { name: locations[0]!.accountName, body },
      batchSchema,
    );
    const reviews = page.locationReviews.flatMap(({ name, review }) => {
      const location = locations.find(({ googleName }) => `/${name}/`.includes(`/${googleName}/`));
      return location ? { location, review } : [];
    });
    return { reviews, nextPageToken: page.nextPageToken };
  });

function nullIfMissing(error: unknown) {
  if (error instanceof GoogleError && error.problem === 'noAccess' && error.status === 404)
    return null;
  throw error;
}

/** Null when Google says that it is not there. */
export const getReview = (google: GoogleClient, location: GoogleLocation, googleId: string) =>
  google('getReview', { name: reviewName(location, googleId) }, reviewSchema).catch(nullIfMissing);

/** Overwrites any other reply. Google still has to moderate it. */
export const putReply = (
  google: GoogleClient,
  location: GoogleLocation,
  googleId: string,
  comment: string,
) => google('putReply', { name: reviewName(location, googleId), body: { comment } }, replySchema);

export const deleteReply = (google: GoogleClient, location: GoogleLocation, googleId: string) =>
  google('deleteReply', { name: reviewName(location, googleId) }, z.unknown()).catch(nullIfMissing);
