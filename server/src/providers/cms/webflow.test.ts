import { guardedDispatcher } from '@local-seo/audit/http/guarded-dispatcher';
import { startWebflow } from '@local-seo/standins/webflow/webflow';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { webflow } from './webflow';

let site;
beforeEach(async () => {
  site = await startWebflow();
});
afterEach(() => site.close());

function open(settings = {}, siteUrl = site.url) {
  const dispatcher = guardedDispatcher({ allowedOrigins: [site.url] });
  return webflow({ dispatcher, siteUrl, now: () => new Date() }, { ...site.api, ...settings });
}
const change = (path, kind, value, imageUrl = null) =>
  ({ id: '1', action: 'apply', pageUrl: site.url + path, kind, value, imageUrl }) as const;
const html = async (path) => (await fetch(site.url + path)).text();

test('stages edits, then publishes that page alone', async () => {
  const cms = open();
  const image = site.url + /src="([^"]+)"/.exec(await html('/classes'))[1];
  site.pages.find((page) => page.publishedPath === '/visit').seo.title = 'Unfinished';
  await cms.write(change('/classes', 'metaDescription', 'Throw a pot'));
  await cms.write(change('/classes', 'altText', 'A wheel', image));
  expect(await html('/classes')).not.toContain('Throw a pot');

  await cms.publish(`${site.url}/classes`);
  expect(await html('/classes')).toMatch(/<title>Pottery classes.*Throw a pot.*alt="A wheel"/s);
  expect(await html('/visit')).not.toContain('Unfinished');

  const { details } = await cms.publish(`${site.url}/`).catch((error) => error);
  expect(details.retryAfterMs).toBeGreaterThan(0);
});

test.each(['/post', '/post/first-firing', '/draft-1'])('never writes to %s', async (path) => {
  const title = change(path, 'metaTitle', 'One title for all');
  expect(await open().obstacle(title)).toMatch(/not a static page/);
  await expect(open().write(title)).rejects.toThrow(/not a static page/);
});

test('testing changes nothing, and names what is wrong', async () => {
  const pages = structuredClone(site.pages);
  site.control.scopes = ['pages:write'];
  expect(await open().test()).toMatchObject({
    metaTitle: { fixable: 'partly' },
    canonical: { fixable: 'no' },
    altText: { fixable: 'no', note: expect.stringContaining('Assets') },
  });
  expect(site.pages).toEqual(pages);
  await expect(open({ token: 'x' }).test()).rejects.toThrow(/refused the token/);
  await expect(open({}, 'https://other.example').test()).rejects.toThrow(/another Webflow site/);
});
