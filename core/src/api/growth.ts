import { z } from 'zod';

import { contentKinds, growthProducts, proofResults, statesOf } from '../growth';
import {
  contentOrderSchema,
  linksOrderSchema,
  listingDetailsSchema,
  messageSchema,
  suggestedDetailsSchema,
} from '../growth-forms';
import { orderStates } from '../orders';
import { daySchema, idSchema, instantSchema, selectionSchema } from './common';
import { defineApi } from './endpoint';
import { newOrderSchema, platformSchema } from './orders';

const MAX_LOCATIONS_PER_ORDER = 1000;

const stateSchema = z.enum([...new Set(Object.values(statesOf).flat())]);
const countsSchema = z.partialRecord(stateSchema, z.int());

const workOrderSchema = z.object({
  id: idSchema,
  number: z.int(),
  product: z.enum(growthProducts),
  state: z.enum(orderStates),
  /** False once all of the money is going back, when work and checks stop. */
  isActive: z.boolean(),
  paidAt: instantSchema,
  /** Of the lines within the selection. */
  counts: countsSchema,
});
export type WorkOrder = z.output<typeof workOrderSchema>;

/** Null where the page does not show the detail. */
const findingSchema = z.object({ value: z.string(), same: z.boolean() }).nullable();
const findingsSchema = z.object({
  name: findingSchema,
  address: findingSchema,
  phone: findingSchema,
});
export type Findings = z.output<typeof findingsSchema>;

const lineSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  state: stateSchema,
  /** The directory, the linking article, or the piece. */
  title: z.string(),
  url: z.string().nullable(),
  deliveredOn: daySchema.nullable(),
  /** From staff. */
  note: z.string().nullable(),
  /** The customer's last answer. */
  reply: z.string().nullable(),
  proof: z
    .object({ result: z.enum(proofResults), reason: z.string().nullable(), at: instantSchema })
    .nullable(),
  /** When staff confirmed it by hand. */
  attestedAt: instantSchema.nullable(),
});
export type WorkLine = z.output<typeof lineSchema>;

const listingSchema = lineSchema.extend({
  domain: z.string(),
  findings: findingsSchema.nullable(),
});
export type Listing = z.output<typeof listingSchema>;

const ratingSchema = z.object({ rating: z.number(), provider: z.string(), day: daySchema });

const backlinkSchema = lineSchema.extend({
  sourceDomain: z.string().nullable(),
  targetUrl: z.string(),
  anchor: z.string().nullable(),
  /** As found on the page. Null until the link has been seen. */
  rel: z.array(z.string()).nullable(),
  domainRating: ratingSchema.nullable(),
});
export type Backlink = z.output<typeof backlinkSchema>;

const contentItemSchema = lineSchema.extend({ kind: z.enum(contentKinds), site: z.string() });
export type ContentItem = z.output<typeof contentItemSchema>;

const pieceDetailSchema = contentItemSchema.extend({
  isActive: z.boolean(),
  brief: z.string(),
  draft: z.string().nullable(),
  revision: z.int(),
});
export type Piece = z.output<typeof pieceDetailSchema>;

const citationSetSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  name: z.string(),
  address: z.string(),
  counts: countsSchema,
});
export type CitationSet = z.output<typeof citationSetSchema>;

const quoteSchema = z.object({
  directories: z.array(z.object({ id: z.int(), name: z.string(), domain: z.string() })),
  /** Directory ids. Locations of one country and trade share a list. */
  lists: z.array(z.array(z.int())),
  locations: z.array(
    z.object({
      id: idSchema,
      /** An index into `lists`. */
      list: z.int(),
      details: suggestedDetailsSchema,
      /** Google has it as a service-area business, so its address cannot be shown. */
      mustHideAddress: z.boolean(),
      orderedBefore: z.boolean(),
    }),
  ),
  /** Selected locations that are closed for good, or whose Google data was removed. */
  leftOut: z.int(),
});
export type CitationQuote = z.output<typeof quoteSchema>;

const read = { access: 'viewer', query: selectionSchema } as const;
const buy = { access: 'manager', perMinute: 30, response: newOrderSchema } as const;
const lineParams = z.object({ lineId: idSchema });

export const growthApi = defineApi({
  'GET /growth': {
    summary: 'Paid orders for citations, links and content, newest first, with their progress',
    ...read,
    response: z.array(workOrderSchema),
  },
  'GET /growth/citations': {
    summary: 'The listings of each location in each order, counted by state',
    ...read,
    response: z.array(citationSetSchema),
  },
  'GET /growth/citations/{setId}': {
    summary: 'One location’s ordered details, and its listing in each directory',
    access: 'viewer',
    params: z.object({ setId: idSchema }),
    response: z.object({
      order: workOrderSchema,
      details: suggestedDetailsSchema,
      listings: z.array(listingSchema),
    }),
  },
  'GET /growth/citation-quote': {
    summary: 'The directories that match each location, and its details to confirm',
    ...read,
    response: quoteSchema,
  },
  'POST /growth/citations': {
    summary: 'Order citations. The details are frozen on the order',
    ...buy,
    maxBodyBytes: 4 * 1024 * 1024,
    body: z.object({
      platform: platformSchema,
      locations: z
        .array(z.object({ locationId: idSchema, details: listingDetailsSchema }))
        .min(1, 'Choose a location.')
        .max(MAX_LOCATIONS_PER_ORDER, 'One order takes at most 1,000 locations.'),
      /** Each location gets those of them that match it. */
      directoryIds: z.array(z.int()).min(1, 'Choose a directory.').max(5000),
    }),
  },
  'POST /growth/listings/{lineId}/answer': {
    summary: 'Answer staff about a listing that needs you',
    access: 'manager',
    params: lineParams,
    body: z.object({ message: messageSchema }),
  },
  'GET /growth/links': {
    summary: 'Ordered backlinks, and each site’s domain rating over time',
    ...read,
    response: z.object({
      links: z.array(backlinkSchema),
      trends: z.array(
        z.object({ siteId: idSchema, site: z.string(), ratings: z.array(ratingSchema) }),
      ),
    }),
  },
  'POST /growth/links': {
    summary: 'Order backlinks to pages of a site',
    ...buy,
    body: linksOrderSchema.extend({ platform: platformSchema }),
  },
  'GET /growth/content': {
    summary: 'Every ordered blog post and landing page',
    ...read,
    response: z.array(contentItemSchema),
  },
  'POST /growth/content': {
    summary: 'Order content for a site',
    ...buy,
    body: contentOrderSchema.extend({ platform: platformSchema }),
  },
  'GET /growth/content/{lineId}': {
    summary: 'A piece with its brief and latest draft',
    access: 'viewer',
    params: lineParams,
    response: pieceDetailSchema,
  },
  'POST /growth/content/{lineId}/review': {
    summary: 'Approve the draft that was read or, by giving changes, send it back',
    access: 'manager',
    params: lineParams,
    body: z.object({ revision: z.int(), changes: messageSchema.nullable() }),
  },
});
