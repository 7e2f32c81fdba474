import { z } from 'zod';

import { alertKinds } from '../alerts';
import { storedMetrics } from '../metrics';
import { GREATEST_SWING_THRESHOLD, LEAST_SWING_THRESHOLD } from '../swing';
import { dayRangeSchema, idSchema, instantSchema } from './common';
import { defineApi } from './endpoint';

/** What an alert is about, which the app turns into a screen. */
const targetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('review'), reviewId: idSchema }),
  z.object({ type: z.literal('reviews'), locationId: idSchema }),
  z.object({ type: z.literal('profile'), locationId: idSchema }),
  z.object({ type: z.literal('order'), orderId: idSchema }),
  z.object({
    type: z.literal('metric'),
    locationId: idSchema,
    metric: z.enum(storedMetrics),
    range: dayRangeSchema,
  }),
]);
export type AlertTarget = z.output<typeof targetSchema>;

const alertSchema = z.object({
  id: idSchema,
  kind: z.enum(alertKinds),
  title: z.string(),
  body: z.string(),
  target: targetSchema,
  /** Null unless it is a swing. */
  swing: z.object({ rise: z.boolean(), unusual: z.boolean() }).nullable(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type Alert = z.output<typeof alertSchema>;

const thresholdRule = `Use a whole number from ${LEAST_SWING_THRESHOLD} to ${GREATEST_SWING_THRESHOLD}.`;

const settingsSchema = z.object({
  review: z.boolean(),
  swing: z.boolean(),
  order: z.boolean(),
  profile: z.boolean(),
  swingThresholdPct: z
    .int(thresholdRule)
    .min(LEAST_SWING_THRESHOLD, thresholdRule)
    .max(GREATEST_SWING_THRESHOLD, thresholdRule),
  onlyUnusualSwings: z.boolean(),
});
export type AlertSettings = z.output<typeof settingsSchema>;

/** The threshold as it is typed, with or without its sign. */
export const thresholdFormSchema = z.object({
  swingThresholdPct: z
    .string()
    .transform((text) => Number(text.replace(/%\s*$/, '')))
    .pipe(settingsSchema.shape.swingThresholdPct),
});

/** The `data` of a push. A summary of several alerts has the kind `summary` and no `alertId`. */
export interface PushData {
  kind: Alert['kind'] | 'summary';
  /** The review, order or location. */
  refId?: string;
  alertId?: string;
  workspaceId: string;
}

/** `unusual` is the unusual swings. */
const filterSchema = z.object({ kind: z.enum([...alertKinds, 'unusual']).optional() });
export type AlertFilter = z.output<typeof filterSchema>;

const alertParams = z.object({ alertId: idSchema });

export const alertsApi = defineApi({
  'GET /alerts': {
    summary: 'Your alerts in this workspace, newest first',
    access: 'viewer',
    query: filterSchema.extend({
      unread: z.enum(['true']).optional(),
      /** The `next` of the page before. */
      before: z.coerce.number<number>().int().positive().optional(),
    }),
    response: z.object({ alerts: z.array(alertSchema), next: z.int().nullable() }),
  },
  'GET /alerts/unread': {
    summary: 'How many of your alerts are unread',
    access: 'viewer',
    response: z.object({ count: z.int() }),
  },
  'POST /alerts/read': {
    summary: 'Mark all of your alerts read, or all of one kind',
    access: 'self',
    body: filterSchema,
  },
  'POST /alerts/{alertId}/read': {
    summary: 'Mark one alert read, and return it',
    access: 'self',
    params: alertParams,
    response: alertSchema,
  },
  'GET /alert-settings': {
    summary: 'Which alerts you get in this workspace',
    access: 'self',
    response: settingsSchema,
  },
  'PATCH /alert-settings': {
    summary: 'Change which alerts you get in this workspace',
    access: 'self',
    body: settingsSchema.partial(),
    response: settingsSchema,
  },
  'PUT /push-token': {
    summary: 'Send pushes to this device until it signs out',
    access: 'self',
    body: z.object({
      token: z
        .string()
        .regex(/^Expo(nent)?PushToken\[[\w+/=-]{1,200}\]$/, 'Not an Expo push token.'),
    }),
  },
});
