import { z } from 'zod';

import { fixKinds, fixStates, MAX_FIXES_AT_ONCE } from '../fixes';
import { cmsConnectionSchema } from './cms';
import { idSchema, instantSchema } from './common';
import { defineApi } from './endpoint';
import { platformSchema } from './orders';

const target = {
  issueId: idSchema,
  kind: z.enum(fixKinds),
  pageUrl: z.string(),
  imageUrl: z.string().nullable(),
  before: z.string().nullable(),
};

const candidateSchema = z.object({
  ...target,
  /** Null when the page gave nothing to draw on. */
  proposed: z.string().nullable(),
  /** Why the connected CMS cannot change this one. */
  obstacle: z.string().nullable(),
});
export type FixCandidate = z.output<typeof candidateSchema>;

const previewSchema = z.object({
  connection: cmsConnectionSchema.nullable(),
  /** Whether a paid order covers the site now. */
  isCovered: z.boolean(),
  /** Those that can be fixed come first. */
  items: z.array(candidateSchema),
  /** More than `items` holds, when there are too many for one go. */
  total: z.int(),
});
export type FixPreview = z.output<typeof previewSchema>;

const fixSchema = z.object({
  ...target,
  id: idSchema,
  after: z.string(),
  state: z.enum(fixStates),
  /** What the public page showed when the fix was verified, or when it needed confirmation. */
  liveValue: z.string().nullable(),
  /** Why the fix or its undo failed, or what it is waiting for. */
  problem: z.string().nullable(),
  mayPublish: z.boolean(),
  /** Undoing it publishes its page again. */
  undoPublishes: z.boolean(),
  canUndo: z.boolean(),
  canDrop: z.boolean(),
  createdAt: instantSchema,
  verifiedAt: instantSchema.nullable(),
  undoneAt: instantSchema.nullable(),
});
export type Fix = z.output<typeof fixSchema>;

const startedSchema = z.object({ orderId: idSchema.nullable() });

const site = z.object({ siteId: idSchema });
const fix = z.object({ fixId: idSchema });
const oneOrAll = z.object({ fixId: idSchema.optional() });

export const fixesApi = defineApi({
  'GET /sites/{siteId}/fixes/preview': {
    summary: 'Before and after for one issue, one type or all, with what the CMS can change',
    access: 'manager',
    perMinute: 60,
    params: site,
    query: z.object({ issue: idSchema.optional(), type: z.enum(fixKinds).optional() }),
    response: previewSchema,
  },
  'POST /sites/{siteId}/fixes': {
    summary:
      'Start fixes. Unless an order covers the site, they wait for the returned one to be paid',
    access: 'manager',
    perMinute: 60,
    maxBodyBytes: 4 * 1024 * 1024,
    params: site,
    body: z.object({
      items: z
        .array(z.object({ issueId: idSchema, value: z.string().max(10_000) }))
        .min(1, 'Choose at least one fix.')
        .max(MAX_FIXES_AT_ONCE, `Fix at most ${MAX_FIXES_AT_ONCE} at a time.`),
      /** Consent to publish each page concerned, where the CMS needs that. */
      publish: z.boolean().default(false),
      platform: platformSchema.default('web'),
    }),
    response: startedSchema,
  },
  'POST /sites/{siteId}/fixes/resume': {
    summary: 'Choose the fixes that await payment again, as after a checkout that lapsed',
    access: 'manager',
    perMinute: 60,
    params: site,
    body: z.object({ platform: platformSchema.default('web') }),
    response: startedSchema,
  },
  'GET /sites/{siteId}/fixes': {
    summary: 'A site’s fixes and their receipts, newest first',
    access: 'viewer',
    params: site,
    query: z.object({
      issue: idSchema.optional(),
      state: z.enum(fixStates).optional(),
      /** The id of the last fix of the previous page. */
      cursor: idSchema.optional(),
    }),
    response: z.object({
      items: z.array(fixSchema),
      nextCursor: idSchema.nullable(),
      /** For the whole site. */
      counts: z.partialRecord(z.enum(fixStates), z.int()),
    }),
  },
  'POST /sites/{siteId}/fixes/retry': {
    summary: 'Try one failed fix again, or all, and look now at those awaiting publish',
    access: 'manager',
    params: site,
    body: oneOrAll,
  },
  'POST /sites/{siteId}/fixes/publish': {
    summary: 'Consent to publishing the page of one fix that awaits it, or of all',
    access: 'manager',
    params: site,
    body: oneOrAll,
  },
  'POST /fixes/{fixId}/overwrite': {
    summary: 'Go ahead although the live value has changed since the audit',
    access: 'manager',
    params: fix,
  },
  'POST /fixes/{fixId}/undo': {
    summary: 'Put the earlier value back. On Webflow this publishes the page again',
    access: 'manager',
    params: fix,
    body: z.object({ overwrite: z.boolean().default(false) }),
  },
  'DELETE /fixes/{fixId}': {
    summary: 'Drop a fix that has changed nothing',
    access: 'manager',
    params: fix,
  },
});
