import { z } from 'zod';

import { googleProblems } from '../google-problems';
import { profileStatuses } from '../profile';
import { idSchema, instantSchema, locationIdsSchema, MAX_LOCATIONS, nameSchema } from './common';
import { defineApi } from './endpoint';

const summaryFields = {
  title: z.string(),
  storeCode: z.string().nullable(),
  /** On one line. A service-area business has none. */
  address: z.string().nullable(),
  status: z.enum(profileStatuses),
};

const locationSchema = z.object({
  id: idSchema,
  ...summaryFields,
  phone: z.string().nullable(),
  website: z.string().nullable(),
  connectionId: idSchema.nullable(),
  archived: z.boolean(),
  /** Its Google content passed the 30-day limit and was removed. */
  purged: z.boolean(),
  importedAt: instantSchema,
});
export type Location = z.output<typeof locationSchema>;

const profileListingSchema = z.object({
  /** Poll while `listing`; profiles arrive one Google account at a time. */
  state: z.enum(['listing', 'ready']),
  problem: z.enum(googleProblems).nullable(),
  profiles: z.array(
    z.object({
      googleName: z.string(),
      ...summaryFields,
      accountTitle: z.string(),
      imported: z.boolean(),
    }),
  ),
});
export type ProfileListing = z.output<typeof profileListingSchema>;

const groupSchema = z.object({ id: idSchema, name: z.string(), locationIds: z.array(idSchema) });
export type Group = z.output<typeof groupSchema>;

export const groupInputSchema = z.object({ name: nameSchema, locationIds: locationIdsSchema });

const locationParams = z.object({ locationId: idSchema });
const groupParams = z.object({ groupId: idSchema });
const manage = { access: 'manager', wholeWorkspace: true } as const;

export const locationsApi = defineApi({
  'GET /profiles': {
    summary: 'Business profiles found on the connected Google accounts',
    ...manage,
    response: profileListingSchema,
  },
  'POST /profiles/refresh': {
    summary: 'Ask Google for the list of profiles again',
    ...manage,
    perMinute: 6,
  },
  'POST /locations/import': {
    summary: 'Import profiles as locations and start fetching their history',
    ...manage,
    body: z.object({ googleNames: z.array(z.string().max(100)).min(1).max(MAX_LOCATIONS) }),
    response: z.object({ imported: z.int() }),
  },
  'GET /locations': {
    summary: 'Locations by name, archived ones included',
    access: 'viewer',
    response: z.array(locationSchema),
  },
  'PATCH /locations/{locationId}': {
    summary: 'Archive or unarchive a location',
    ...manage,
    params: locationParams,
    body: z.object({ archived: z.boolean() }),
  },
  'DELETE /locations/{locationId}': {
    summary: 'Delete a location with its metrics, reviews, scores and alerts. Orders are kept',
    ...manage,
    params: locationParams,
  },
  'GET /groups': { summary: 'Location groups', access: 'viewer', response: z.array(groupSchema) },
  'POST /groups': {
    summary: 'Create a group',
    ...manage,
    body: groupInputSchema,
    response: groupSchema,
  },
  'PATCH /groups/{groupId}': {
    summary: 'Rename a group or replace its locations',
    ...manage,
    params: groupParams,
    body: groupInputSchema.partial(),
    response: groupSchema,
  },
  'DELETE /groups/{groupId}': { summary: 'Delete a group', ...manage, params: groupParams },
});
