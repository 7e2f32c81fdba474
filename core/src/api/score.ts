import { z } from 'zod';

import { bySignal, inputs } from '../score';
import { daySchema, idSchema, selectionSchema } from './common';
import { defineApi } from './endpoint';

const pointsSchema = z.int().min(0).max(100);

const scoresSchema = z.object({ total: pointsSchema, ...bySignal(() => pointsSchema) });

/** The change of the total since four weeks before; null without a score from then. */
const changeSchema = z.int().nullable();

const inputSchema = z.object({
  /** The mean of the last four weeks. For `replyRate`, the answered reviews of 26 weeks. */
  value: z.number(),
  /** The level of the strong weeks. For `replyRate`, all reviews of 26 weeks. */
  reference: z.number(),
  /** Null where there is too little to judge. */
  score: z.number().nullable(),
  /** How many locations it was judged at. If any, these figures are theirs alone. */
  judged: z.int(),
});

const scoreSchema = z.object({
  today: daySchema,
  /** Null while no selected location has a score. */
  current: scoresSchema
    .extend({
      /** The Monday of the scored week. */
      week: daySchema,
      /** How many locations have a score. */
      scored: z.int(),
      change: changeSchema,
      inputs: z.record(z.enum(inputs), inputSchema),
    })
    .nullable(),
  /** Up to twelve weeks, oldest first. */
  trend: z.array(scoresSchema.extend({ week: daySchema })),
  locations: z.array(
    z.object({
      id: idSchema,
      title: z.string(),
      /** `waiting`: Google has not sent its history. `collecting`: it is under four weeks. */
      state: z.enum(['scored', 'collecting', 'waiting']),
      scores: scoresSchema.extend({ change: changeSchema }).nullable(),
      /** While collecting, when its first score is due. Null if it has never had a view. */
      expectedOn: daySchema.nullable(),
    }),
  ),
});
export type Score = z.output<typeof scoreSchema>;
export type CurrentScore = NonNullable<Score['current']>;

export const scoreApi = defineApi({
  'GET /score': {
    summary: 'The dominance score of a selection, its trend, and each location’s score',
    access: 'viewer',
    query: selectionSchema,
    response: scoreSchema,
  },
});
