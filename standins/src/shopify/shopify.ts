import { graphql } from 'graphql';
import { Hono } from 'hono';

import { listen } from '../http';
import { plainPage } from '../website/plain-page';
import { adminGraph } from './admin-graph';
import { resolvers, sampleStore } from './store';

const credentials = { token: 'shpat_sample', clientId: 'sample-id', clientSecret: 'shpss_sample' };

const BUCKET_SIZE = 2000;

/** A store's Admin GraphQL API and its storefront, on one origin. */
export async function startShopify({ specsDir }: { specsDir?: string } = {}) {
  const schema = adminGraph(specsDir);
  const store = sampleStore();
  /** Tests may change these. */
  const control = {
    scopes: ['write_products', 'write_content', 'write_files'],
    points: BUCKET_SIZE,
    restoreRate: 100,
    refilledAt: Date.now(),
    throttled: 0,
  };

  /** Shopify's leaky bucket, with a flat cost for a query and for a mutation. */
  function spend(requestedQueryCost: number) {
    const { restoreRate, refilledAt } = control;
    control.refilledAt = Date.now();
    const restored = ((control.refilledAt - refilledAt) / 1000) * restoreRate;
    control.points = Math.min(BUCKET_SIZE, control.points + restored);
    const isAllowed = control.points >= requestedQueryCost;
    if (isAllowed) control.points -= requestedQueryCost;
    const currentlyAvailable = Math.floor(control.points);
    const throttleStatus = { maximumAvailable: BUCKET_SIZE, currentlyAvailable, restoreRate };
    return { isAllowed, extensions: { cost: { requestedQueryCost, throttleStatus } } };
  }

  const app = new Hono();

  app.post('/admin/oauth/access_token', async (c) => {
    const form = await c.req.parseBody();
    const isKnown =
      form.grant_type === 'client_credentials' &&
      form.client_id === credentials.clientId &&
      form.client_secret === credentials.clientSecret;
    if (!isKnown) return c.json({ error: 'invalid_client' }, 400);
    const scope = control.scopes.join(',');
    return c.json({ access_token: credentials.token, scope, expires_in: 86_399 });
  });

  app.post('/admin/api/2026-10/graphql.json', async (c) => {
    if (c.req.header('x-shopify-access-token') !== credentials.token) {
      return c.json({ errors: '[API] Invalid API key or access token' }, 401);
    }
    const { query, variables } = await c.req.json();
    const { isAllowed, extensions } = spend(/^\s*mutation/.test(query) ? 10 : 3);
    if (!isAllowed) {
      control.throttled++;
      const errors = [{ message: 'Throttled', extensions: { code: 'THROTTLED' } }];
      return c.json({ errors, extensions });
    }
    const rootValue = resolvers(store, new URL(c.req.url).host, control.scopes);
    const result = await graphql({ schema, source: query, variableValues: variables, rootValue });
    return c.json({ ...result, extensions });
  });

  app.get('*', (c) => {
    const resource = store.resources.find(({ path }) => path === c.req.path);
    if (!resource && c.req.path !== '/') return c.notFound();
    const heading = resource?.name ?? store.name;
    return c.html(
      plainPage({
        heading,
        // Like most themes, this one adds the shop's name.
        title: resource ? `${resource.seo.title ?? heading} – ${store.name}` : store.name,
        description: resource?.seo.description,
        images: resource?.type === 'Product' ? store.files : [],
        links: store.resources.map(({ path }) => path),
      }),
    );
  });

  return { ...(await listen(app)), credentials, store, control };
}
