import { createHmac, randomUUID } from 'node:crypto';

import { boundedFetch, textOf } from '@local-seo/audit/http/bounded-fetch';
import type { FixKind } from '@local-seo/core/fixes';
import { z } from 'zod';

import { fully, notAtAll, type Cms, type CmsContext } from './cms';
import { cmsRequest, explain, quoted } from './cms-request';

export interface WebhookSettings {
  endpoint: string;
  secret: string;
}

const announcementSchema = z.object({ endpoint: z.string(), note: z.string().optional() });

/** What a site says about its own webhook, if it does. */
export async function announcedWebhook({ dispatcher, siteUrl }: CmsContext) {
  try {
    const url = new URL('/.well-known/local-seo.json', siteUrl).href;
    const answer = await boundedFetch(url, { dispatcher, maxBytes: 4096, timeoutMs: 5000 });
    const { endpoint, note } = announcementSchema.parse(JSON.parse(textOf(answer)));
    return { endpoint: new URL(endpoint, url).href, note: note ? quoted(note) : null };
  } catch {
    // Most sites announce nothing, and answer with anything at all.
    return null;
  }
}

/** The signed webhook that docs/cms.md specifies. */
export function webhook(context: CmsContext, { endpoint, secret }: WebhookSettings): Cms {
  function send<S extends z.ZodType>(event: object, schema: S) {
    const body = JSON.stringify(event);
    const timestamp = String(Math.floor(context.now().getTime() / 1000));
    const signature = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
    const headers = {
      'local-seo-timestamp': timestamp,
      'local-seo-signature': `sha256=${signature}`,
    };
    const { dispatcher } = context;
    return cmsRequest(
      { name: 'The webhook', dispatcher, url: endpoint, method: 'POST', headers, body },
      schema,
    ).catch(explain({ 401: 'The webhook refused our signature. Check the secret.' }));
  }

  return {
    async test() {
      const { kinds } = await send(
        { id: randomUUID(), type: 'ping', siteUrl: context.siteUrl },
        z.object({ kinds: z.array(z.string()) }),
      );
      const ability = (kind: FixKind) =>
        kinds.includes(kind) ? fully : notAtAll('Your webhook does not offer to change this.');
      return {
        metaTitle: ability('metaTitle'),
        metaDescription: ability('metaDescription'),
        canonical: ability('canonical'),
        altText: ability('altText'),
      };
    },

    read: async (_target, live) => live,

    async write({ id, action, kind, pageUrl, imageUrl, value }) {
      await send({ id, type: `fix.${action}`, kind, pageUrl, imageUrl, value }, z.unknown());
    },
  };
}
