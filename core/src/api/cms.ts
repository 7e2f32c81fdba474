import { z } from 'zod';

import { cmsTypes, fixableLevels } from '../cms';
import { fixKinds } from '../fixes';
import { idSchema, instantSchema } from './common';
import { defineApi } from './endpoint';

const withScheme = (typed: string) => (typed.includes('://') ? typed : `https://${typed}`);

/** An address as people type or paste it. `tidy` cuts it down to the part that we need. */
const addressSchema = (tidy = (address: string) => address) =>
  z
    .string()
    .trim()
    .min(1, 'Enter the address.')
    .max(2000)
    .overwrite((typed) => typed && tidy(withScheme(typed)))
    .regex(/^(https?:\/\/[^\s/?#@]+([/?]\S*)?)?$/i, 'Enter an address such as example.com.');

const wordPressAddress = addressSchema((address) =>
  address.replace(/(\/(wp-(admin|json|login\.php)|index\.php)\b.*|\/?[?#].*|\/)$/, ''),
);

const shopifyAddress = addressSchema((address) =>
  address
    .replace(
      /^https:\/\/(?:admin\.shopify\.com\/store\/)?([\w-]+)(\/.*)?$/,
      'https://$1.myshopify.com',
    )
    .replace(/^(\w+:\/\/[^/]+).*/, '$1'),
);

const required = (what: string) => z.string().trim().min(1, `Enter the ${what}.`).max(500);

/** It travels in a header. */
const token = (what: string) =>
  required(what).regex(/^[!-~]*$/, `Paste the ${what} alone, without spaces.`);

export const cmsSettingsSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('wordpress'),
    endpoint: wordPressAddress,
    username: required('username'),
    password: required('application password'),
  }),
  z.discriminatedUnion('method', [
    z.object({
      type: z.literal('shopify'),
      method: z.literal('app'),
      endpoint: shopifyAddress,
      clientId: token('client ID'),
      clientSecret: token('client secret'),
    }),
    z.object({
      type: z.literal('shopify'),
      method: z.literal('token'),
      endpoint: shopifyAddress,
      token: token('access token'),
    }),
  ]),
  z.object({
    type: z.literal('webflow'),
    endpoint: addressSchema().default('https://api.webflow.com/v2'),
    token: token('site token'),
  }),
  z.object({
    type: z.literal('other'),
    endpoint: addressSchema(),
    secret: required('secret').min(16, 'Use a secret of at least 16 characters.'),
  }),
]);
export type CmsSettings = z.output<typeof cmsSettingsSchema>;

export const cmsConnectionSchema = z.object({
  type: z.enum(cmsTypes),
  endpoint: z.string(),
  status: z.enum(['ready', 'needsPlugin', 'broken']),
  /** Unless it is ready, exactly what is wrong. */
  problem: z.string().nullable(),
  abilities: z
    .record(
      z.enum(fixKinds),
      z.object({ fixable: z.enum(fixableLevels), note: z.string().nullable() }),
    )
    .nullable(),
  testedAt: instantSchema,
});
export type CmsConnection = z.output<typeof cmsConnectionSchema>;

const params = z.object({ siteId: idSchema });

export const cmsApi = defineApi({
  'GET /sites/{siteId}/cms': {
    summary: 'A site’s CMS connection, as last tested. Never its credential',
    access: 'viewer',
    params,
    response: z.object({ connection: cmsConnectionSchema.nullable() }),
  },
  'GET /sites/{siteId}/cms/suggestion': {
    summary: 'The CMS that the site appears to use, to prefill the form',
    access: 'manager',
    perMinute: 60,
    params,
    response: z.object({
      type: z.enum(cmsTypes).nullable(),
      endpoint: z.string(),
      /** What the site itself says about connecting. */
      note: z.string().nullable(),
    }),
  },
  'PUT /sites/{siteId}/cms': {
    summary: 'Test a CMS connection and, if its credential works, save it',
    access: 'manager',
    perMinute: 60,
    params,
    body: cmsSettingsSchema,
    response: cmsConnectionSchema,
  },
  'POST /sites/{siteId}/cms/test': {
    summary: 'Test the saved connection again',
    access: 'manager',
    perMinute: 60,
    params,
    response: cmsConnectionSchema,
  },
  'DELETE /sites/{siteId}/cms': {
    summary: 'Forget the credential. Fixes stay on the site',
    access: 'manager',
    params,
  },
  'POST /sites/{siteId}/cms/approval': {
    summary: 'The address of WordPress’s own page for approving us',
    access: 'manager',
    perMinute: 60,
    params,
    body: z.object({ endpoint: wordPressAddress, platform: z.enum(['web', 'ios', 'android']) }),
    response: z.object({ url: z.string() }),
  },
  'POST /sites/{siteId}/cms/approval/finish': {
    summary: 'Connect with the ticket that the approval returned',
    access: 'manager',
    perMinute: 60,
    params,
    body: z.object({ ticket: z.string().max(8000) }),
    response: cmsConnectionSchema,
  },
  'GET /cms/wordpress-plugin': {
    summary: 'The connector plugin, to upload to WordPress',
    access: 'public',
    perMinute: 60,
    file: 'application/zip',
  },
});
