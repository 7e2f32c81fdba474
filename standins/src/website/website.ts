import { Hono } from 'hono';

import { listen, type ListenOptions } from '../http';
import { renderPage } from './layout';
import { pages, redirects, type Page } from './pages';
import { pictureFiles } from './pictures';
import { WEBHOOK_PATH, WEBHOOK_SECRET, webhookReceiver } from './webhook';

export interface WebsiteOptions extends ListenOptions {
  /** Keeps fixes across restarts. */
  stateFile?: string;
  now?: () => Date;
}

const notFound: Page = {
  path: '/404/',
  title: 'Page not found',
  canonical: false,
  heading: 'Page not found',
  paragraphs: ['That page has moved or never existed.'],
};

const originOf = (url: string) => new URL(url).origin;

/** The sample practice's website: flawed on purpose, and fixable through its signed webhook. */
export async function startWebsite(options: WebsiteOptions = {}) {
  const { stateFile, now = () => new Date() } = options;
  const paths = pages.map((page) => page.path);
  const webhook = webhookReceiver(paths, now, stateFile);
  const render = (page: Page, url: string) =>
    renderPage(page, originOf(url), webhook.shownOn(page.path));

  const app = new Hono();
  /** For tests: `intercept` sees each request first, and may answer in the site's place. */
  const control: {
    intercept?: (request: Request) => Promise<Response | undefined> | Response | undefined;
  } = {};
  app.use(async (c, next) => (await control.intercept?.(c.req.raw)) ?? next());

  for (const page of pages) app.get(page.path, (c) => c.html(render(page, c.req.url)));
  for (const [from, to] of Object.entries(redirects)) app.get(from, (c) => c.redirect(to, 301));
  for (const { path, svg } of pictureFiles) {
    app.get(path, (c) => c.body(svg, 200, { 'content-type': 'image/svg+xml' }));
  }
  app.get('/robots.txt', (c) =>
    c.text(`User-agent: *\nAllow: /\nSitemap: ${originOf(c.req.url)}/sitemap.xml\n`),
  );
  app.get('/sitemap.xml', (c) => {
    const urls = paths.map((path) => `<url><loc>${originOf(c.req.url)}${path}</loc></url>`);
    const xml = `<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">${urls.join('')}</urlset>`;
    return c.body(xml, 200, { 'content-type': 'application/xml' });
  });
  app.get('/.well-known/local-seo.json', (c) =>
    c.json({ endpoint: WEBHOOK_PATH, note: `This sample site’s secret is ${WEBHOOK_SECRET}` }),
  );
  app.post(WEBHOOK_PATH, webhook.handle);
  app.notFound((c) => c.html(render(notFound, c.req.url), 404));

  const server = await listen(app, options);
  return {
    ...server,
    webhook: { endpoint: server.url + WEBHOOK_PATH, secret: WEBHOOK_SECRET },
    control,
    /** The fixes and undos that the webhook accepted, in order. */
    received: webhook.received,
    /** Changes a value as the site's owner would. */
    edit: webhook.set,
  };
}
