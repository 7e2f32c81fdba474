import { expect, test } from 'vitest';

import { cmsSettingsSchema } from './cms';

const credentials = { username: 'a', password: 'b', method: 'token', token: 'c' };
const parse = (type, endpoint) => cmsSettingsSchema.safeParse({ type, endpoint, ...credentials });

test.each([
  ['wordpress', ' example.com ', 'https://example.com'],
  ['wordpress', 'https://example.com/blog/', 'https://example.com/blog'],
  ['wordpress', 'https://example.com/wp-admin/profile.php?x=1', 'https://example.com'],
  ['wordpress', 'https://example.com/wp-json/wp/v2', 'https://example.com'],
  ['wordpress', 'example.com/?rest_route=/', 'https://example.com'],
  ['shopify', 'my-store', 'https://my-store.myshopify.com'],
  ['shopify', 'my-store.myshopify.com/admin', 'https://my-store.myshopify.com'],
  ['shopify', 'admin.shopify.com/store/my-store/products', 'https://my-store.myshopify.com'],
  ['webflow', undefined, 'https://api.webflow.com/v2'],
])('%s: %s is %s', (type, typed, endpoint) => {
  expect(parse(type, typed).data.endpoint).toBe(endpoint);
});

test.each(['', 'my site', 'ftp://example.com', 'https://user:secret@example.com'])(
  'refuses the address "%s"',
  (typed) => expect(parse('wordpress', typed).error.issues).toMatchObject([{ path: ['endpoint'] }]),
);
