import { z } from 'zod';

import { googleProblems } from '../google-problems';
import { byMetric } from '../metrics';
import { comparisons, MAX_RANGE_DAYS } from '../periods';
import { dayRangeSchema, daySchema, idSchema, instantSchema, selectionSchema } from './common';
import { defineApi } from './endpoint';

/** Either `from` and `to`, or a number of `days` that end on the settled day (28 by default). */
export const periodQuerySchema = selectionSchema.extend({
  from: daySchema.optional(),
  to: daySchema.optional(),
  days: z.coerce.number<number>().int().min(1).max(MAX_RANGE_DAYS).optional(),
  compare: z.enum(comparisons).default('previous'),
});
export type PeriodQuery = z.output<typeof periodQuerySchema>;

export const deltaSchema = z.union([z.number(), z.enum(['new', 'noChange', 'noData'])]);

const figureSchema = z.object({
  /** The sum over every fetched day of the period; null when there is none. */
  total: z.int().nullable(),
  /** The two sides of the delta: settled days of the compared locations only. */
  current: z.int().nullable(),
  previous: z.int().nullable(),
  delta: deltaSchema,
});
export type Figure = z.output<typeof figureSchema>;

const figuresSchema = z.object(byMetric(() => figureSchema));

const periodSchema = z.object({
  range: dayRangeSchema,
  comparisonRange: dayRangeSchema,
  settledDay: daySchema,
  /** The settled parts of both ranges, which deltas use; null when no day is settled. */
  compared: z.object({ current: dayRangeSchema, previous: dayRangeSchema }).nullable(),
});
export type Period = z.output<typeof periodSchema>;

/** One value a day, starting at `from`. Null is a gap: a day that was never fetched. */
const seriesSchema = z.object({
  from: daySchema,
  values: z.object(byMetric(() => z.array(z.int().nullable()))),
});

const performanceSchema = periodSchema.extend({
  /** `compared` under `total` reads "287 of 300 locations". */
  locations: z.object({ total: z.int(), withData: z.int(), compared: z.int() }),
  figures: figuresSchema,
  /** For a preset it runs past `range`. Days after `settledDay` are provisional. */
  series: seriesSchema,
  comparisonSeries: seriesSchema,
  /** When Google last answered for any of these locations. */
  fetchedAt: instantSchema.nullable(),
});
export type Performance = z.output<typeof performanceSchema>;

const breakdownSchema = periodSchema.extend({
  locations: z.array(z.object({ id: idSchema, title: z.string(), figures: figuresSchema })),
});
export type Breakdown = z.output<typeof breakdownSchema>;

const syncSchema = z.object({
  /** Imported locations that are not archived. */
  total: z.int(),
  /** Those whose history has arrived. */
  done: z.int(),
  /** Those that are being fetched or wait for their turn. Poll while there are any. */
  pending: z.int(),
  problems: z.array(
    z.object({
      problem: z.enum(googleProblems),
      locations: z.int(),
      /** When the first of them loses its Google data to the 30-day limit. */
      purgeAt: instantSchema.nullable(),
    }),
  ),
});
export type SyncStatus = z.output<typeof syncSchema>;

export const performanceApi = defineApi({
  'GET /performance': {
    summary: 'Cards and chart for a selection and period',
    access: 'viewer',
    query: periodQuerySchema,
    response: performanceSchema,
  },
  'GET /performance/locations': {
    summary: 'The same figures for every selected location',
    access: 'viewer',
    query: periodQuerySchema,
    response: breakdownSchema,
  },
  'GET /sync': {
    summary: 'Progress and problems of fetching performance data',
    access: 'viewer',
    query: selectionSchema,
    response: syncSchema,
  },
  'POST /sync': {
    summary: 'Fetch the selection again, leaving out locations tried in the last 15 minutes',
    access: 'viewer',
    body: selectionSchema,
    response: z.object({ queued: z.int() }),
  },
});
