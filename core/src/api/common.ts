import { z } from 'zod';

import { errorCodes } from '../errors';

export const idSchema = z.uuid();

export const daySchema = z.iso
  .date('Use a real date, written YYYY-MM-DD.')
  .refine((day) => day >= '2000' && day < '2200', 'Use a date between 2000 and 2199.');

export const instantSchema = z.iso.datetime();

export const dayRangeSchema = z.object({ from: daySchema, to: daySchema });

/** A short name that a person typed. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(80, 'Use at most 80 characters.');

export const MAX_LOCATIONS = 10_000;

export const locationIdsSchema = z.array(idSchema).max(MAX_LOCATIONS);

/** One location, one group or, with neither, all locations that the caller may see. */
export const selectionSchema = z.object({
  location: idSchema.optional(),
  group: idSchema.optional(),
});
export type Selection = z.output<typeof selectionSchema>;

export const errorSchema = z.object({
  error: z.object({
    code: z.enum(errorCodes),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.output<typeof errorSchema>;
