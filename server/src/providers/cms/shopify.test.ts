import { guardedDispatcher } from '@local-seo/audit/http/guarded-dispatcher';
import { startShopify } from '@local-seo/standins/shopify/shopify';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { shopify } from './shopify';

const specs = process.env.CONTRACT_SPECS;

describe.for([
  { name: 'the stand-in’s own schema', specsDir: undefined, skip: false },
  { name: 'Shopify’s schema (needs CONTRACT_SPECS)', specsDir: specs, skip: !specs },
])('Shopify, against $name', ({ specsDir, skip }) => {
  let shop;
  beforeAll(async () => {
    shop = await startShopify({ specsDir });
  });
  afterAll(() => shop?.close());

  function open(settings = { token: shop.credentials.token }, siteUrl = shop.url) {
    const dispatcher = guardedDispatcher({ allowedOrigins: [shop.url] });
    return shopify(
      { dispatcher, siteUrl, now: () => new Date() },
      { endpoint: shop.url, ...settings },
    );
  }
  const target = (path, kind = 'metaTitle', image?) => ({
    kind,
    pageUrl: shop.url + path,
    imageUrl: image ? shop.url + image : null,
  });
  const write = (cms, where, value) => cms.write({ ...where, id: '1', action: 'apply', value });
  const it = test.skipIf(skip);

  it.each([
    ['/products/house-blend', 'metaTitle'],
    ['/products/house-blend', 'metaDescription'],
    ['/products/house-blend', 'altText', '/cdn/shop/files/bag_600x.jpg?v=1'],
    ['/collections/beans', 'metaTitle'],
    ['/pages/about', 'metaDescription'],
    ['/blogs/news', 'metaTitle'],
    ['/blogs/news/cold-brew', 'metaTitle'],
  ])('changes %s %s and nothing else, then restores it', async (...where) => {
    const [cms, original, value] = [open(), JSON.stringify(shop.store), 'New value'];
    const previous = await cms.read(target(...where), null);
    await write(cms, target(...where), value);
    expect(await (await fetch(shop.url + where[0])).text()).toContain(value);
    expect(JSON.stringify(shop.store).replace(`"${value}"`, JSON.stringify(previous))).toBe(
      original,
    );
    await write(cms, target(...where), previous);
    expect(JSON.stringify(shop.store)).toBe(original);
  });

  it.each([
    [['/'], /home page/],
    [['/products/house-blend', 'canonical'], /canonical/],
    [['/fr/products/house-blend'], /main language/],
    [['/collections/beans?page=2'], /paged/],
    [['/collections/all'], /only products/],
    [['/', 'altText', '/cdn/shop/t/1/assets/logo.png'], /not one of the store’s files/],
  ])('says beforehand that %s cannot be changed', async (where, reason) => {
    expect(await open().obstacle(target(...where))).toMatch(reason);
  });

  it('signs in with client credentials, and names what is wrong', async () => {
    const { clientId, clientSecret } = shop.credentials;
    expect((await open({ clientId, clientSecret }).test()).metaTitle.fixable).toBe('partly');
    await expect(open({ clientId, clientSecret: 'x' }).test()).rejects.toThrow(/organisation/);
    await expect(open({ token: 'x' }).test()).rejects.toThrow(/refused the access token/);
    await expect(open(undefined, 'https://other.example').test()).rejects.toThrow(/not other/);
  });

  it('waits out a short throttle, and hands back a long one', async () => {
    const drain = (restoreRate) =>
      Object.assign(shop.control, { points: -20, refilledAt: Date.now(), restoreRate });
    drain(0.1);
    const { details } = await open()
      .test()
      .catch((error) => error);
    expect(details.retryAfterMs).toBeGreaterThan(200_000);
    drain(20);
    await open().test();
    expect(shop.control.throttled).toBeGreaterThan(0);
    drain(1e6);
  });

  it('reports missing scopes, and Shopify’s own refusals', async () => {
    shop.control.scopes = ['write_files'];
    expect((await open().test()).metaTitle).toMatchObject({ fixable: 'no' });
    expect(await open().obstacle(target('/pages/about'))).toMatch(/write_content/);
    await expect(write(open(), target('/collections/beans'), 'x')).rejects.toThrow(/Access denied/);
    const image = target('/', 'altText', '/cdn/shop/files/bag.jpg');
    await expect(write(open(), image, 'x'.repeat(600))).rejects.toThrow(/512 characters/);
  });
});
