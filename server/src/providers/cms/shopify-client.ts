import { setTimeout as sleep } from 'node:timers/promises';

import type { Dispatcher } from 'undici';
import { z } from 'zod';

import { CmsError } from './cms';
import { cmsRequest, explain, quoted } from './cms-request';

export type ShopifySettings = { endpoint: string } & (
  | { token: string }
  | { clientId: string; clientSecret: string }
);

const API_VERSION = '2026-10';
const MAX_WAITS = 3;
const LONGEST_WAIT_MS = 5000;

const NO_STORE = 'There is no Shopify store at this address. Use the one ending in myshopify.com.';
const APP_REFUSED =
  'Shopify refused the client ID and secret. Check both, that the app is installed on this store, ' +
  'and that the app and the store belong to the same Shopify organisation.';

const replySchema = z.object({
  data: z.unknown().optional(),
  errors: z
    .array(
      z.object({
        message: z.string(),
        extensions: z.object({ code: z.string().optional() }).optional(),
      }),
    )
    .default([]),
  extensions: z
    .object({
      cost: z.object({
        requestedQueryCost: z.number(),
        throttleStatus: z.object({ currentlyAvailable: z.number(), restoreRate: z.number() }),
      }),
    })
    .optional(),
});

function throttleWaitMs({ extensions }: z.output<typeof replySchema>) {
  if (!extensions) return 1000;
  const { requestedQueryCost, throttleStatus } = extensions.cost;
  const missing = requestedQueryCost - throttleStatus.currentlyAvailable;
  return Math.ceil((1000 * missing) / throttleStatus.restoreRate);
}

const outcomeSchema = z.object({
  result: z.object({ userErrors: z.array(z.object({ message: z.string() })) }),
});

const complaint = (errors: { message: string }[]) =>
  new CmsError(`Shopify says: ${quoted(errors.map((error) => error.message).join(' '))}`);

export function shopifyClient(dispatcher: Dispatcher, settings: ShopifySettings) {
  const base = { name: 'Shopify', dispatcher, method: 'POST' };
  const admin = new URL('/admin', settings.endpoint).href;
  let token: string | undefined;

  /** A token from client credentials lasts a day, far longer than this client. */
  async function accessToken() {
    if ('token' in settings) return settings.token;
    const form = new URLSearchParams({
      grant_type: 'client_credentials',
      client_id: settings.clientId,
      client_secret: settings.clientSecret,
    });
    const reply = await cmsRequest(
      {
        ...base,
        url: `${admin}/oauth/access_token`,
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
        body: form.toString(),
      },
      z.object({ access_token: z.string() }),
    ).catch(explain({ 400: APP_REFUSED, 401: APP_REFUSED, 404: NO_STORE }));
    return reply.access_token;
  }

  async function query<S extends z.ZodType>(source: string, variables: object, schema: S) {
    token ??= await accessToken();
    for (let waits = 0; ; waits++) {
      const reply = await cmsRequest(
        {
          ...base,
          url: `${admin}/api/${API_VERSION}/graphql.json`,
          headers: { 'x-shopify-access-token': token },
          body: JSON.stringify({ query: source, variables }),
        },
        replySchema,
      ).catch(explain({ 401: 'Shopify refused the access token.', 404: NO_STORE }));

      // Throttling arrives with status 200.
      if (reply.errors.some((error) => error.extensions?.code === 'THROTTLED')) {
        const retryAfterMs = throttleWaitMs(reply);
        if (waits === MAX_WAITS || retryAfterMs > LONGEST_WAIT_MS) {
          throw new CmsError('Shopify is limiting our requests.', { retryAfterMs });
        }
        await sleep(retryAfterMs);
        continue;
      }
      if (reply.errors.length > 0) throw complaint(reply.errors);
      const data = schema.safeParse(reply.data);
      if (!data.success) throw new CmsError('Shopify answered in a way that we do not understand.');
      return data.data;
    }
  }

  /** The mutation's field must be aliased `result` and select `userErrors { message }`. */
  async function mutate(source: string, variables: object) {
    const { result } = await query(source, variables, outcomeSchema);
    if (result.userErrors.length > 0) throw complaint(result.userErrors);
  }

  return { query, mutate };
}

export type ShopifyClient = ReturnType<typeof shopifyClient>;
