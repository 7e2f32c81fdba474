import { startShopify } from '@local-seo/standins/shopify/shopify';
import { startWebflow } from '@local-seo/standins/webflow/webflow';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { fixer } from '../../../test/fixes';
import { startTestServer } from '../../../test/server';
import { addAuditedSite } from '../../../test/sites';
import { MINUTE } from '../../platform/clock';

let t, api, shop, webflow;

beforeAll(async () => {
  shop = await startShopify({ specsDir: process.env.CONTRACT_SPECS });
  webflow = await startWebflow({ now: () => t.clock.now() });
  t = await startTestServer({ origins: [shop.url, webflow.url] });
  ({ api } = await t.onboard('owner@demo.example'));
});
afterAll(() => Promise.all([t.close(), shop.close(), webflow.close()]));

const withValues = (items) =>
  items.map((item, index) => ({ ...item, proposed: `Written by the test, number ${index}` }));

test('Shopify: sells only what it can change, and undo leaves the store as it was', async () => {
  shop.store.resources[1].seo.title = 'Whole coffee beans from many lands, '.repeat(3).trim();
  const original = structuredClone(shop.store);
  const f = fixer(t, api, (await addAuditedSite(t, api, shop.url)).id);
  await f.connect({ type: 'shopify', method: 'app', endpoint: shop.url, ...shop.credentials });

  const { items } = await f.preview();
  const home = await f.find('metaDescription', '/');
  await expect(f.choose(withValues([home]))).rejects.toThrow(/home page/);
  const fixable = items.filter((item) => !item.obstacle);
  expect(new Set(fixable.map((item) => item.kind))).toEqual(
    new Set(['metaTitle', 'metaDescription', 'altText']),
  );

  await f.fix(withValues(fixable));
  const { items: receipts, counts } = await f.list();
  expect(counts).toEqual({ fixed: fixable.length });
  for (const { id } of receipts) await f.act('undo', id);
  expect((await f.list()).counts).toEqual({ undone: fixable.length });
  expect(shop.store).toEqual(original);
});

test('Webflow: publishes only with consent, one page at a time', async () => {
  const f = fixer(t, api, (await addAuditedSite(t, api, webflow.url)).id);
  await f.connect({ type: 'webflow', ...webflow.api });
  const { items } = await f.preview({ type: 'metaDescription' });
  expect(items.filter((item) => item.obstacle).map((item) => item.pageUrl)).toEqual([
    `${webflow.url}/post/first-firing`,
  ]);

  await f.fix(withValues(items.filter((item) => !item.obstacle)));
  await f.wait(60 * MINUTE);
  expect((await f.list()).counts).toEqual({ awaitingPublish: 3 });
  expect(webflow.publishes).toEqual([]);

  webflow.publish(webflow.pages.find((page) => page.publishedPath === '/visit').id);
  await f.all('retry');
  expect((await f.list()).counts).toEqual({ awaitingPublish: 2, fixed: 1 });

  await f.all('publish');
  expect((await f.list()).counts).toEqual({ awaitingPublish: 1, fixed: 2 });
  await f.wait(2 * MINUTE);
  expect((await f.list()).counts).toEqual({ fixed: 3 });

  const fix = await f.latest();
  await f.act('undo', fix.id);
  await f.wait(2 * MINUTE);
  expect(await (await fetch(fix.pageUrl)).text()).not.toContain(fix.after);

  const [image] = withValues([await f.find('altText', '/classes')]);
  // As the fix of another page with this image leaves it.
  const [asset] = webflow.assets;
  asset.altText = image.proposed;
  await f.fix([image]);
  await f.act('undo', (await f.latest()).id);
  expect(asset.altText).toBe('');
  expect(webflow.publishes.map((publish) => !!publish.pageId)).toEqual([true, true, true]);

  await f.fix([image], { publish: true });
  await f.wait(2 * MINUTE);
  expect((await f.list()).counts).toEqual({ fixed: 3, undone: 2 });
});
