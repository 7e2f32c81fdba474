import { z } from 'zod';

import { googleProblems } from '../google-problems';
import {
  draftStates,
  isWithinReplyLimit,
  MAX_DRAFT_LENGTH,
  replyStates,
  reviewStatuses,
  sendFailures,
  tones,
} from '../reviews/reply';
import {
  dayRangeSchema,
  daySchema,
  idSchema,
  instantSchema,
  nameSchema,
  selectionSchema,
} from './common';
import { defineApi } from './endpoint';

const personSchema = z.object({ userId: idSchema, name: z.string() });

const businessSchema = z.object({
  name: z.string(),
  phone: z.string().nullable(),
  website: z.string().nullable(),
  isHealth: z.boolean(),
});
export type Business = z.output<typeof businessSchema>;

const reviewSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  connectionId: idSchema.nullable(),
  business: businessSchema,
  /** Null when Google gives none. */
  rating: z.int().nullable(),
  /** Null for an anonymous reviewer. */
  author: z.string().nullable(),
  /** In the reviewer's own words. */
  text: z.string().nullable(),
  translation: z.string().nullable(),
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
  removedAt: instantSchema.nullable(),
  /** The reply that Google holds. */
  reply: z
    .object({
      text: z.string(),
      state: z.enum(replyStates),
      violation: z.string().nullable(),
      at: instantSchema,
      /** Send it back as `replaces`, to show that this reply was seen. */
      version: z.string(),
    })
    .nullable(),
  /** The reply that Google does not hold yet. */
  draft: z
    .object({
      text: z.string(),
      state: z.enum(draftStates),
      failure: z.enum(sendFailures).nullable(),
      by: personSchema.nullable(),
    })
    .nullable(),
  assignee: personSchema.nullable(),
});
export type Review = z.output<typeof reviewSchema>;

const reviewDetailSchema = reviewSchema.extend({
  /** The location's latest replies, which a suggestion should not repeat. */
  recentReplies: z.array(z.string()),
});
export type ReviewDetail = z.output<typeof reviewDetailSchema>;

const isInOrder = ({ from, to }: { from?: string; to?: string }) => !from || !to || from <= to;
const outOfOrder = { path: ['to'], error: 'The last day comes before the first.' };

const periodSchema = selectionSchema.extend({
  from: daySchema.optional(),
  to: daySchema.optional(),
});

const filterSchema = periodSchema.extend({
  ratings: z
    .string()
    .regex(/^[1-5](,[1-5]){0,4}$/, 'Give stars from 1 to 5, separated by commas.')
    .transform((list) => list.split(',').map(Number))
    .optional(),
  status: z.enum(reviewStatuses).optional(),
  search: z.string().trim().max(200, 'Search for at most 200 characters.').optional(),
});
export type ReviewFilter = z.output<typeof filterSchema>;

const pageSchema = z.object({ reviews: z.array(reviewSchema), next: z.string().nullable() });
export type ReviewPage = z.output<typeof pageSchema>;

const summarySchema = z.object({
  range: dayRangeSchema,
  count: z.int(),
  average: z.number().nullable(),
  /** Counts from 1 star to 5. */
  distribution: z.array(z.int()),
  perWeek: z.number(),
  /** By Monday. The first and the last may be parts of weeks. */
  weeks: z.array(z.object({ week: daySchema, count: z.int() })),
  /** From 0 to 100. */
  replyRate: z.number().nullable(),
  medianReplyMinutes: z.number().nullable(),
  /** Whatever the range. */
  allTime: z.object({ count: z.int(), average: z.number().nullable(), unanswered: z.int() }),
});
export type ReviewSummary = z.output<typeof summarySchema>;

const syncSchema = z.object({
  /** Verified locations, and those whose reviews have all arrived. */
  total: z.int(),
  done: z.int(),
  pending: z.int(),
  unverified: z.int(),
  problems: z.array(z.object({ problem: z.enum(googleProblems), locations: z.int() })),
});
export type ReviewSync = z.output<typeof syncSchema>;

const replyTextSchema = z
  .string()
  .trim()
  .min(1, 'Write a reply first.')
  .refine(isWithinReplyLimit, 'Google takes at most 4,096 bytes. Shorten the reply.');

export const replyFormSchema = z.object({ text: replyTextSchema });

export const replySettingsSchema = z.object({
  tone: z.enum(tones),
  signOff: z.string().trim().max(120, 'Use at most 120 characters.'),
  /** A responder's replies wait for a manager. */
  requireApproval: z.boolean(),
});
export type ReplySettings = z.output<typeof replySettingsSchema>;

export const savedReplyInputSchema = z.object({ name: nameSchema, text: replyTextSchema });
const savedReplySchema = z.object({ id: idSchema, name: z.string(), text: z.string() });
export type SavedReply = z.output<typeof savedReplySchema>;

const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([instantSchema.regex(/^[12]/), idSchema], 'Use the `next` of an earlier page.'));
export type ReviewCursor = z.output<typeof cursorSchema>;

const params = z.object({ reviewId: idSchema });
const respond = { access: 'responder', params, response: reviewDetailSchema } as const;
const savedParams = z.object({ savedReplyId: idSchema });
const manage = { access: 'manager', wholeWorkspace: true } as const;
const versionSchema = z.string().regex(/^[\w-]{1,64}$/);

export const reviewsApi = defineApi({
  'GET /reviews': {
    summary: 'A page of reviews, newest first',
    access: 'viewer',
    query: filterSchema.extend({ after: cursorSchema.optional() }).refine(isInOrder, outOfOrder),
    response: pageSchema,
  },
  'GET /reviews/summary': {
    summary: 'Ratings, pace and replies in a period: by default, the last 90 days',
    access: 'viewer',
    query: periodSchema.refine(isInOrder, outOfOrder),
    response: summarySchema,
  },
  'GET /reviews/export': {
    summary: 'Every review that passes the filter, as CSV',
    access: 'viewer',
    perMinute: 20,
    query: filterSchema.refine(isInOrder, outOfOrder),
    file: 'text/csv; charset=utf-8',
  },
  'GET /reviews/sync': {
    summary: 'How fetching reviews stands',
    access: 'viewer',
    query: selectionSchema,
    response: syncSchema,
  },
  'POST /reviews/sync': {
    summary: 'Look for new reviews now, unless that was done in the last minute',
    access: 'viewer',
    body: selectionSchema,
  },
  'GET /reviews/links': {
    summary: "Each location's Google review link",
    access: 'viewer',
    query: selectionSchema,
    response: z.array(
      z.object({ locationId: idSchema, title: z.string(), url: z.string().nullable() }),
    ),
  },
  'GET /reviews/{reviewId}': { summary: 'A review', ...respond, access: 'viewer' },
  'POST /reviews/{reviewId}/suggestion': {
    summary: 'Suggest a reply. Nothing is saved or sent',
    ...respond,
    perMinute: 60,
    body: z.object({ offered: z.array(z.string().max(2000)).max(20).default([]) }),
    response: z.object({ text: z.string(), source: z.enum(['bundled', 'model']) }),
  },
  'PUT /reviews/{reviewId}/draft': {
    summary: 'Save a draft, or discard it with empty text',
    ...respond,
    body: z.object({ text: z.string().max(MAX_DRAFT_LENGTH, 'That is too long for a draft.') }),
  },
  'PUT /reviews/{reviewId}/reply': {
    summary: "Send a reply to Google or, where that needs a manager's approval, submit it",
    ...respond,
    body: replyFormSchema.extend({ replaces: versionSchema.nullable().default(null) }),
  },
  'DELETE /reviews/{reviewId}/reply': {
    summary: 'Delete the reply from Google',
    ...respond,
    perMinute: 60,
    query: z.object({ version: versionSchema }),
  },
  'DELETE /reviews/{reviewId}/approval': {
    summary: 'Send a reply that awaits approval back to its writer',
    ...respond,
    access: 'manager',
  },
  'PUT /reviews/{reviewId}/assignee': {
    summary: 'Assign the reply to a member, or to nobody',
    ...respond,
    body: z.object({ userId: idSchema.nullable() }),
  },
  'GET /reply-settings': {
    summary: 'Tone, sign-off and approval',
    access: 'viewer',
    response: replySettingsSchema,
  },
  'PATCH /reply-settings': {
    summary: 'Change tone, sign-off or approval',
    ...manage,
    body: replySettingsSchema.partial(),
    response: replySettingsSchema,
  },
  'GET /saved-replies': {
    summary: 'Saved replies by name',
    access: 'responder',
    response: z.array(savedReplySchema),
  },
  'POST /saved-replies': {
    summary: 'Save a reply for reuse',
    ...manage,
    body: savedReplyInputSchema,
    response: savedReplySchema,
  },
  'PUT /saved-replies/{savedReplyId}': {
    summary: 'Change a saved reply',
    ...manage,
    params: savedParams,
    body: savedReplyInputSchema,
    response: savedReplySchema,
  },
  'DELETE /saved-replies/{savedReplyId}': {
    summary: 'Delete a saved reply',
    ...manage,
    params: savedParams,
  },
});
