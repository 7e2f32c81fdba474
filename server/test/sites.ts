import { listen } from '@local-seo/standins/http';
import { Hono } from 'hono';

import type { Api } from './client';
import type { TestServer } from './server';

/** Adds a site, by default the sample website linked to every location, and awaits its audit. */
export async function addAuditedSite(t: TestServer, api: Api, url = t.website.url) {
  const locationIds = (await api('GET /locations')).map(({ id }) => id);
  const { id } = await api('POST /sites', { body: { url, locationIds } });
  await t.settle();
  return api('GET /sites/{siteId}', { params: { siteId: id } });
}

/** Runs another audit, and returns the site as it is afterwards. */
export async function auditAgain(t: TestServer, api: Api, siteId: string) {
  await api('POST /sites/{siteId}/crawl', { params: { siteId } });
  await t.settle();
  return api('GET /sites/{siteId}', { params: { siteId } });
}

const prose = (topic: string) =>
  Array.from({ length: 40 }, (_, index) => `We explain ${topic} in part ${index}.`).join(' ');

/** A page without a flaw, unless one of its parts is replaced. */
export function cleanPage(
  path: string,
  { title, body = '' }: { title?: string; body?: string } = {},
) {
  const topic = `plumbing at ${path}`;
  return (origin: string) => `<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title ?? `A friendly guide to ${topic}`}</title>
    <meta name="description" content="Everything that a household in town needs to know about ${topic}, in plain words.">
    <link rel="canonical" href="${origin}${path}"></head>
    <body><h1>All about ${topic}</h1><p>${prose(topic)}</p>${body}</body></html>`;
}

type Answer = (origin: string) => string | Response | Promise<Response>;

/** A site that a test rewrites between audits. Its home page links to every path in `pages`. */
export async function startEditableSite() {
  const pages = new Map<string, Answer>();
  const unlinked = new Set<string>();
  const app = new Hono().get('*', async (http) => {
    const { origin, pathname } = new URL(http.req.url);
    const paths = [...pages.keys()].filter((path) => !unlinked.has(path));
    const body = paths.map((path) => `<a href="${path}">Read ${path}</a>`).join('');
    const page = pages.get(pathname) ?? (pathname === '/' ? cleanPage('/', { body }) : null);
    const answer = (await page?.(origin)) ?? http.notFound();
    return typeof answer === 'string' ? http.html(answer) : answer;
  });
  return { ...(await listen(app)), pages, unlinked };
}
