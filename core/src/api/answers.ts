import { z } from 'zod';

import { profileGaps, watchedFields } from '../answers/profile-watch';
import { googleProblems } from '../google-problems';
import { cardMetrics, metrics } from '../metrics';
import { profileStatuses } from '../profile';
import { dayRangeSchema, daySchema, idSchema, instantSchema, selectionSchema } from './common';
import { defineApi } from './endpoint';
import { deltaSchema, periodQuerySchema } from './performance';

const entrySchema = z.object({
  kind: z.enum(['connection', 'suspended', 'reviews', 'drop', 'fixes', 'order', 'unverified']),
  title: z.string(),
  detail: z.string(),
  /** `path` is a screen of the app. */
  action: z.object({ label: z.string(), path: z.string() }),
});
export type AttentionEntry = z.output<typeof entrySchema>;

const sidesSchema = z.object({ current: z.int(), previous: z.int() });

const changeSchema = sidesSchema.extend({
  /** `current` less `previous`. `locations` with `others` sum to it, and so do `parts`. */
  change: z.int(),
  locations: z.array(sidesSchema.extend({ id: idSchema, title: z.string(), change: z.int() })),
  others: z.object({ count: z.int(), change: z.int() }),
  /** Views split into Search and Maps. An action splits into views and the rate per view. */
  parts: z.array(
    z.object({
      part: z.enum(['searchViews', 'mapViews', 'views', 'rate']),
      change: z.int(),
      /** For `rate`, actions per 1,000 views, and null without views. */
      current: z.number().nullable(),
      previous: z.number().nullable(),
    }),
  ),
});
export type Change = z.output<typeof changeSchema>;

const eventSchema = z.object({ day: daySchema, label: z.string() });
export type WorkEvent = z.output<typeof eventSchema>;

const searchSchema = z.string().max(200, 'Use at most 200 characters.').optional();

const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Write the month as YYYY-MM.');

const termsQuerySchema = selectionSchema.extend({
  /** The newest reported one by default. */
  month: monthSchema.optional(),
  kind: z.enum(['brand', 'other']).optional(),
  search: searchSchema,
});
export type TermsQuery = z.output<typeof termsQuerySchema>;

const termSchema = z.object({
  term: z.string(),
  isBrand: z.boolean(),
  /** The sum of the counts that Google gave. Null if it gave only thresholds. */
  count: z.int().nullable(),
  /** Where Google says only "fewer than `threshold`". Never part of `count`. */
  below: z.object({ threshold: z.int(), locations: z.int() }).nullable(),
  /**
   * Since the month before, at the locations that have both. Where thresholds hide the exact
   * change, this is the least that it can be; null if even its direction is unknown.
   */
  change: z.object({ value: z.int(), isExact: z.boolean() }).nullable(),
});
export type Term = z.output<typeof termSchema>;

const shareSchema = z.object({ count: z.int(), terms: z.int() });

const termsSchema = z.object({
  /** Null until Google has reported a month. */
  month: monthSchema.nullable(),
  /** Newest first. */
  months: z.array(monthSchema),
  locations: z.object({
    total: z.int(),
    reported: z.int(),
    compared: z.int(),
    /** Not fetched yet. */
    pending: z.int(),
  }),
  problem: z.enum(googleProblems).nullable(),
  brand: shareSchema,
  other: shareSchema,
  rising: z.array(termSchema),
  falling: z.array(termSchema),
  /** How many terms pass `kind` and `search`. `terms` holds the largest 500 of them. */
  matching: z.int(),
  terms: z.array(termSchema),
});
export type SearchTerms = z.output<typeof termsSchema>;

const editSchema = z.object({
  field: z.enum(watchedFields),
  before: z.string().nullable(),
  after: z.string().nullable(),
});
export type ProfileEdit = z.output<typeof editSchema>;

const watchSchema = z.object({
  /** How many profiles were checked: those whose Google data we hold. */
  checked: z.int(),
  /** Those that lack something, or are suspended or unverified. The worst come first. */
  profiles: z.array(
    z.object({
      id: idSchema,
      title: z.string(),
      storeCode: z.string().nullable(),
      address: z.string().nullable(),
      status: z.enum(profileStatuses),
      lacks: z.array(z.enum(profileGaps)),
    }),
  ),
  /** Of the last 28 days, newest first, and at most 500. */
  changes: z.array(
    z.object({
      id: idSchema,
      locationId: idSchema,
      title: z.string(),
      noticedAt: instantSchema,
      edits: z.array(editSchema),
    }),
  ),
});
export type ProfileWatch = z.output<typeof watchSchema>;

const tableQuerySchema = periodQuerySchema.extend({
  show: z.enum(['drops', 'unanswered', 'lowRating', 'notOpen']).optional(),
  /** Words of the name, store code or address. */
  search: searchSchema,
});
export type TableQuery = z.output<typeof tableQuerySchema>;

const rowSchema = z.object({
  id: idSchema,
  title: z.string(),
  storeCode: z.string().nullable(),
  address: z.string().nullable(),
  status: z.enum(profileStatuses),
  figures: z.record(
    z.enum(cardMetrics),
    z.object({ total: z.int().nullable(), delta: deltaSchema }),
  ),
  score: z.int().nullable(),
  /** These three are over all time. The counts are null until its reviews have arrived. */
  rating: z.number().nullable(),
  reviews: z.int().nullable(),
  unanswered: z.int().nullable(),
});
export type LocationRow = z.output<typeof rowSchema>;

const tableSchema = z.object({
  range: dayRangeSchema,
  comparisonRange: dayRangeSchema,
  /** The selection's locations, before `show` and `search`. */
  total: z.int(),
  rows: z.array(rowSchema),
});
export type LocationTable = z.output<typeof tableSchema>;

export const answersApi = defineApi({
  'GET /answers/attention': {
    summary: 'What needs attention in a selection, most urgent first',
    access: 'viewer',
    query: selectionSchema,
    response: z.object({ entries: z.array(entrySchema) }),
  },
  'GET /answers/change': {
    summary: 'The parts of a metric’s change. Null when there is nothing to compare',
    access: 'viewer',
    query: periodQuerySchema.extend({ metric: z.enum(metrics).default('views') }),
    response: z.object({ explained: changeSchema.nullable() }),
  },
  'GET /answers/events': {
    summary: 'The days on which fixes went live and orders were completed',
    access: 'viewer',
    query: selectionSchema.extend({ from: daySchema.optional(), to: daySchema.optional() }),
    response: z.object({ events: z.array(eventSchema) }),
  },
  'GET /answers/search-terms': {
    summary: 'What people searched for in one month, with movers and brand against non-brand',
    access: 'viewer',
    query: termsQuerySchema,
    response: termsSchema,
  },
  'GET /answers/profiles': {
    summary: 'What each profile lacks, and recent changes to profiles',
    access: 'viewer',
    query: selectionSchema,
    response: watchSchema,
  },
  'GET /answers/locations': {
    summary: 'Every location’s metrics, deltas, score, rating and unanswered reviews',
    access: 'viewer',
    query: tableQuerySchema,
    response: tableSchema,
  },
  'GET /answers/locations/export': {
    summary: 'The same table as CSV',
    access: 'viewer',
    perMinute: 20,
    query: tableQuerySchema,
    file: 'text/csv; charset=utf-8',
  },
});
