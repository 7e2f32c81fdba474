import { z } from 'zod';

import { emailKinds, MAX_LOGO_MB } from '../reports';
import { dayRangeSchema, idSchema, instantSchema, nameSchema, selectionSchema } from './common';
import { defineApi } from './endpoint';
import { periodQuerySchema } from './performance';

export const brandInputSchema = z.object({
  /** The agency's name. Empty for none. */
  name: z.string().trim().max(80, 'Use at most 80 characters.'),
  color: z
    .string()
    .trim()
    .regex(/^#?([\da-f]{3}){1,2}$/i, 'Use a hex colour, such as #2453D6.')
    .transform((typed) => {
      const hex = typed.replace('#', '').toUpperCase();
      return `#${hex.length === 3 ? hex.replace(/./g, '$&$&') : hex}`;
    }),
});

const brandSchema = z.object({
  name: z.string(),
  color: z.string(),
  /** A PNG, as a `data:` address. */
  logo: z.string().nullable(),
});
export type Brand = z.output<typeof brandSchema>;

export const linkInputSchema = periodQuerySchema.extend({
  name: nameSchema,
  expiresInDays: z.int().min(1).max(365),
});
export type LinkInput = z.output<typeof linkInputSchema>;

const linkSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** The name of its location or group. */
  subject: z.string(),
  /** A fixed period, or else the number of latest `days`. */
  range: dayRangeSchema.nullable(),
  days: z.int().nullable(),
  /** Only its maker gets it, since it works for as long as their access does. */
  url: z.string().nullable(),
  expiresAt: instantSchema,
  lastOpenedAt: instantSchema.nullable(),
});
export type ReportLink = z.output<typeof linkSchema>;

export const emailInputSchema = selectionSchema.extend({
  kind: z.enum(emailKinds),
  address: z.string().trim().toLowerCase().pipe(z.email('Enter one email address.').max(254)),
});
export type EmailInput = z.output<typeof emailInputSchema>;

const emailSchema = z.object({
  id: idSchema,
  kind: z.enum(emailKinds),
  address: z.string(),
  subject: z.string(),
  /** Null once the recipient has unsubscribed. */
  nextAt: instantSchema.nullable(),
  lastSentAt: instantSchema.nullable(),
  /** Why the last one was not sent. */
  problem: z.string().nullable(),
});
export type ReportEmail = z.output<typeof emailSchema>;

const emailParams = z.object({ reportEmailId: idSchema });
const setBrand = { access: 'manager', wholeWorkspace: true, response: brandSchema } as const;

export const reportsApi = defineApi({
  'GET /reports/pdf': {
    summary: 'The report of a selection and period',
    access: 'viewer',
    query: periodQuerySchema,
    perMinute: 120,
    file: 'application/pdf',
  },
  'GET /reports/zip': {
    summary: 'One report for every group that has locations',
    access: 'viewer',
    query: periodQuerySchema.omit({ location: true, group: true }),
    perMinute: 6,
    file: 'application/zip',
  },
  'GET /reports/csv': {
    summary: 'The daily figures of every selected location',
    access: 'viewer',
    query: periodQuerySchema,
    perMinute: 60,
    file: 'text/csv; charset=utf-8',
  },

  'GET /report-brand': {
    summary: 'The name, colour and logo on reports',
    access: 'viewer',
    response: brandSchema,
  },
  'PUT /report-brand': { summary: 'Set the name and colour', ...setBrand, body: brandInputSchema },
  'PUT /report-brand/logo': {
    summary: 'Set the logo, or remove it with null',
    ...setBrand,
    body: z.object({ base64: z.base64().nullable() }),
    maxBodyBytes: Math.ceil(MAX_LOGO_MB * 1024 * 1024 * 1.4),
    perMinute: 30,
  },

  'GET /report-links': {
    summary: 'Client links that have not expired',
    access: 'manager',
    response: z.array(linkSchema),
  },
  'POST /report-links': {
    summary: 'Make a read-only link to the report of one location or group',
    access: 'manager',
    body: linkInputSchema,
    response: linkSchema,
  },
  'DELETE /report-links/{reportLinkId}': {
    summary: 'Revoke a client link',
    access: 'manager',
    params: z.object({ reportLinkId: idSchema }),
  },

  'GET /report-emails': {
    summary: 'Scheduled emails: your own or, for a manager of all locations, everyone’s',
    access: 'self',
    response: z.object({ isSetUp: z.boolean(), emails: z.array(emailSchema) }),
  },
  'POST /report-emails': {
    summary: 'Schedule an email to yourself or, as a manager, to a client',
    access: 'self',
    body: emailInputSchema,
    response: emailSchema,
  },
  'POST /report-emails/{reportEmailId}/sample': {
    summary: 'Send a copy of a scheduled email to yourself now',
    access: 'self',
    params: emailParams,
    perMinute: 5,
  },
  'DELETE /report-emails/{reportEmailId}': {
    summary: 'Stop a scheduled email',
    access: 'self',
    params: emailParams,
  },
});
