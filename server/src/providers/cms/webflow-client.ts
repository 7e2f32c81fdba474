import type { Dispatcher } from 'undici';
import { z } from 'zod';

import { cmsRequest, explain } from './cms-request';

export interface WebflowSettings {
  endpoint: string;
  token: string;
}

const PAGE_SIZE = 100;
const MAX_LISTED = 5000;

const idSchema = z.string().regex(/^\w+$/);

const siteSchema = z.object({
  id: idSchema,
  shortName: z.string(),
  customDomains: z.array(z.object({ id: z.string(), url: z.string() })).default([]),
});

const pageSchema = z.object({
  id: idSchema,
  publishedPath: z.string().nullish(),
  collectionId: z.string().nullish(),
  draft: z.boolean().optional(),
  archived: z.boolean().optional(),
  isBranch: z.boolean().optional(),
  seo: z.object({ title: z.string().nullish(), description: z.string().nullish() }).nullish(),
});

const assetSchema = z.object({ id: idSchema, hostedUrl: z.url(), altText: z.string().nullish() });

const pagination = z.object({ total: z.number() });

export function webflowClient(dispatcher: Dispatcher, { endpoint, token }: WebflowSettings) {
  const call = <S extends z.ZodType>(method: string, path: string, schema: S, body?: object) =>
    cmsRequest(
      {
        name: 'Webflow',
        dispatcher,
        method,
        url: endpoint.replace(/\/$/, '') + path,
        headers: { authorization: `Bearer ${token}` },
        body: body && JSON.stringify(body),
      },
      schema,
    ).catch(
      explain({ 401: 'Webflow refused the token. It may have been revoked or have lapsed.' }),
    );

  async function listAll<T>(path: string, schema: z.ZodType<{ items: T[]; total: number }>) {
    const all: T[] = [];
    for (let offset = 0; offset < MAX_LISTED; offset += PAGE_SIZE) {
      const { items, total } = await call(
        'GET',
        `${path}?limit=${PAGE_SIZE}&offset=${offset}`,
        schema,
      );
      all.push(...items);
      if (offset + PAGE_SIZE >= total) break;
    }
    return all;
  }

  return {
    sites: async () =>
      (await call('GET', '/sites', z.object({ sites: z.array(siteSchema) }))).sites,
    pages: (siteId: string) =>
      listAll(
        `/sites/${siteId}/pages`,
        z
          .object({ pages: z.array(pageSchema), pagination })
          .transform((reply) => ({ items: reply.pages, ...reply.pagination })),
      ),
    assets: (siteId: string) =>
      listAll(
        `/sites/${siteId}/assets`,
        z
          .object({ assets: z.array(assetSchema), pagination })
          .transform((reply) => ({ items: reply.assets, ...reply.pagination })),
      ),
    page: (id: string) => call('GET', `/pages/${id}`, pageSchema),
    asset: (id: string) => call('GET', `/assets/${id}`, assetSchema),
    setSeo: (id: string, seo: { title: string; description: string }) =>
      call('PUT', `/pages/${id}`, pageSchema, { seo }),
    setAlt: (id: string, altText: string) =>
      call('PATCH', `/assets/${id}`, assetSchema, { altText }),
    /** `pageId` is required here: without it, all of the owner's unfinished work would go live. */
    publishPage: (siteId: string, pageId: string, customDomains: string[]) =>
      call('POST', `/sites/${siteId}/publish`, z.unknown(), {
        pageId,
        customDomains,
        publishToWebflowSubdomain: customDomains.length === 0,
      }),
  };
}
