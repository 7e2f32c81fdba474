import { Hono, type Context } from 'hono';
import { createMiddleware } from 'hono/factory';

import { listen } from '../http';
import { plainPage } from '../website/plain-page';

const TOKEN = 'sample-webflow-token';
const PUBLISH_INTERVAL_MS = 60_000;

const objectId = (n: number) => `65f0${String(n).padStart(20, '0')}`;
const [siteId, domainId] = [objectId(1), objectId(2)];

const pageAt = (publishedPath: string, title: string, n: number) => ({
  id: objectId(100 + n),
  siteId,
  title,
  publishedPath,
  collectionId: publishedPath === '/post' ? objectId(3) : null,
  draft: false,
  archived: false,
  seo: { title, description: '' },
});

function sampleSite() {
  // Enough drafts that the real pages come only with the second page of the list.
  const drafts = Array.from({ length: 100 }, (_, n) => ({
    ...pageAt(`/draft-${n}`, 'Draft', 10 + n),
    draft: true,
  }));
  const pages = [
    pageAt('/', 'Sample Studio', 0),
    pageAt('/classes', 'Pottery classes', 1),
    pageAt('/visit', 'Visit the studio', 2),
    pageAt('/post', 'Studio journal', 3),
  ];
  const assets = [
    { id: objectId(4), siteId, path: `/assets/${objectId(4)}_wheel.jpg`, altText: '' },
  ];
  return { pages: [...drafts, ...pages], assets };
}

const refuse = (c: Context, status: 400 | 401 | 403 | 404 | 429, code: string, message: string) =>
  c.json({ code, message, externalReference: null, details: [] }, status);

const missing = (c: Context) =>
  refuse(c, 404, 'resource_not_found', 'Requested resource not found');

function paged<T>(c: Context, name: string, items: T[]) {
  const limit = Math.min(100, Number(c.req.query('limit') ?? 100));
  const offset = Number(c.req.query('offset') ?? 0);
  const pagination = { limit, offset, total: items.length };
  return c.json({ [name]: items.slice(offset, offset + limit), pagination });
}

/** The Data API under /v2 and the published site, on one origin. Edits show only once published. */
export async function startWebflow({ now = () => new Date() }: { now?: () => Date } = {}) {
  const { pages, assets } = sampleSite();
  const published = new Map<string, Parameters<typeof plainPage>[0]>();
  const publishes: { pageId?: string; at: number }[] = [];
  const control = { scopes: ['sites:write', 'pages:write', 'assets:write'] };

  function publish(pageId?: string) {
    const live = pages.filter((page) => !page.draft);
    const pathOf = (page: (typeof pages)[number]) =>
      page.publishedPath + (page.collectionId ? '/first-firing' : '');
    for (const page of live.filter(({ id }) => !pageId || id === pageId)) {
      const images = page.publishedPath === '/classes' ? assets : [];
      published.set(pathOf(page), {
        ...page.seo,
        heading: page.title,
        images: images.map(({ path, altText }) => ({ path, alt: altText })),
        links: live.map(pathOf),
      });
    }
  }
  publish();

  const need = (scope: string) =>
    createMiddleware(async (c, next) =>
      control.scopes.includes(scope)
        ? next()
        : refuse(c, 403, 'missing_scopes', `You are missing the following scopes - '${scope}'`),
    );
  const hosted = (c: Context, { path, ...asset }: (typeof assets)[number]) => ({
    ...asset,
    hostedUrl: new URL(path, c.req.url).href,
  });

  const api = new Hono();
  api.use(async (c, next) =>
    c.req.header('authorization') === `Bearer ${TOKEN}`
      ? next()
      : refuse(c, 401, 'not_authorized', 'Request not authorized'),
  );
  api.get('/sites', (c) => {
    const customDomains = [{ id: domainId, url: new URL(c.req.url).host }];
    return c.json({ sites: [{ id: siteId, shortName: 'sample-studio', customDomains }] });
  });
  api.get(`/sites/${siteId}/pages`, (c) => paged(c, 'pages', pages));
  api.get(`/sites/${siteId}/assets`, (c) =>
    paged(
      c,
      'assets',
      assets.map((a) => hosted(c, a)),
    ),
  );
  api.put('/pages/*', need('pages:write'));
  api.on(['GET', 'PUT'], '/pages/:id', async (c) => {
    const page = pages.find(({ id }) => id === c.req.param('id'));
    if (!page) return missing(c);
    // Webflow does not say whether it merges, so this assumes the worse.
    if (c.req.method === 'PUT')
      page.seo = { title: '', description: '', ...(await c.req.json()).seo };
    return c.json(page);
  });
  api.patch('/assets/*', need('assets:write'));
  api.on(['GET', 'PATCH'], '/assets/:id', async (c) => {
    const asset = assets.find(({ id }) => id === c.req.param('id'));
    if (!asset) return missing(c);
    if (c.req.method === 'PATCH') asset.altText = (await c.req.json()).altText;
    return c.json(hosted(c, asset));
  });
  api.post(`/sites/${siteId}/publish`, need('sites:write'), async (c) => {
    const { pageId, customDomains, publishToWebflowSubdomain } = await c.req.json();
    if (!customDomains?.includes(domainId)) {
      return refuse(c, 400, 'validation_error', 'You must pass at least one valid domain id');
    }
    const at = now().getTime();
    const waitMs = (publishes.at(-1)?.at ?? -Infinity) + PUBLISH_INTERVAL_MS - at;
    if (waitMs > 0) {
      c.header('retry-after', String(Math.ceil(waitMs / 1000)));
      return refuse(c, 429, 'too_many_requests', 'Too Many Requests');
    }
    publishes.push({ pageId, at });
    publish(pageId);
    return c.json({ publishToWebflowSubdomain, publishScope: pageId ? 'page' : 'site' }, 202);
  });

  const app = new Hono().route('/v2', api).get('*', (c) => {
    const page = published.get(c.req.path);
    return page ? c.html(plainPage(page)) : c.notFound();
  });

  const server = await listen(app);
  return {
    ...server,
    api: { endpoint: `${server.url}/v2`, token: TOKEN },
    pages,
    assets,
    /** Publishes asked for through the API. */
    publishes,
    /** Publishes as the owner would, in Webflow itself. */
    publish,
    control,
  };
}
