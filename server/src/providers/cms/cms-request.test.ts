import { guardedDispatcher } from '@local-seo/audit/http/guarded-dispatcher';
import { listen } from '@local-seo/standins/http';
import { Hono } from 'hono';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { openCms } from './open-cms';

const reached = [];
let elsewhere, redirecting;
beforeAll(async () => {
  elsewhere = await listen(new Hono().all('*', (c) => c.json(reached.push(c.req.url))));
  redirecting = await listen(new Hono().all('*', (c) => c.redirect(elsewhere.url, 307)));
});
afterAll(() => Promise.all([elsewhere.close(), redirecting.close()]));

const credentials = [
  { type: 'wordpress', username: 'admin', password: 'secret' },
  { type: 'shopify', token: 'secret' },
  { type: 'shopify', clientId: 'id', clientSecret: 'secret' },
  { type: 'webflow', token: 'secret' },
  { type: 'other', secret: 'secret' },
];

function write(settings, endpoint, allowedOrigins) {
  const context = { dispatcher: guardedDispatcher({ allowedOrigins }), siteUrl: endpoint };
  const cms = openCms({ ...context, now: () => new Date() }, { ...settings, endpoint });
  const pageUrl = `${endpoint}/pages/about`;
  return cms.write({
    id: '1',
    action: 'apply',
    kind: 'metaTitle',
    pageUrl,
    imageUrl: null,
    value: 'x',
  });
}

test.each(credentials)('$type never follows a redirect', async (settings) => {
  const attempt = write(settings, redirecting.url, [redirecting.url, elsewhere.url]);
  await expect(attempt).rejects.toThrow(`redirects to ${elsewhere.url}`);
  expect(reached).toEqual([]);
});

test.each(credentials)('$type goes through the guard', async (settings) => {
  await expect(write(settings, elsewhere.url, [])).rejects.toThrow(/not on the public internet/);
  expect(reached).toEqual([]);
});
