import { unescape } from 'node:querystring';

import type { FixTarget } from '@local-seo/core/fixes';
import { z } from 'zod';

import { CmsError, notAtAll, once, partly, siteHost, type Cms, type CmsContext } from './cms';
import { shopifyClient, type ShopifyClient, type ShopifySettings } from './shopify-client';
import { altField, seoField, tagField, type Field } from './shopify-fields';

const NO_CANONICAL = 'Shopify lets no app change a canonical.';

interface Place {
  /** Any one of these will do. */
  scopes: string[];
  field: (client: ShopifyClient) => Promise<Field>;
}

const productScopes = ['write_products'];
const contentScopes = ['write_content', 'write_online_store_pages'];
const fileScopes = ['write_files'];

/** Where the store keeps a value, or why it has no place for it. */
function placeOf({ kind, pageUrl, imageUrl }: FixTarget): Place | string {
  if (kind === 'canonical') return NO_CANONICAL;
  if (kind === 'altText') {
    // The theme serves files from here. Images typed into a description keep their own alt text.
    return imageUrl && /^\/cdn\/shop\/(files|products)\//.test(new URL(imageUrl).pathname)
      ? { scopes: fileScopes, field: (client) => altField(client, imageUrl) }
      : 'This image is not one of the store’s files, so Shopify cannot set its alt text.';
  }
  const key = kind === 'metaTitle' ? 'title' : 'description';
  const { pathname, search } = new URL(pageUrl);
  const path = pathname.replace(/^\/collections\/[^/]+(?=\/products\/)/, '');
  const [section, handle, article, more] = path.split('/').filter(Boolean).map(unescape);

  if (search) return 'This is a filtered or paged view, which has no settings of its own.';
  if (handle && !article) {
    if (section === 'products' || (section === 'collections' && handle !== 'all')) {
      const type = section === 'products' ? 'product' : 'collection';
      return { scopes: productScopes, field: (client) => seoField(client, type, handle, key) };
    }
    if (section === 'pages' || section === 'blogs') {
      const type = section === 'pages' ? 'page' : 'blog';
      return { scopes: contentScopes, field: (client) => tagField(client, type, { handle }, key) };
    }
  }
  if (section === 'blogs' && article && !more) {
    const name = { handle: article, blog: handle };
    return { scopes: contentScopes, field: (client) => tagField(client, 'article', name, key) };
  }
  return section
    ? 'Shopify lets apps change only products, collections, pages and blogs, in the main language.'
    : 'Shopify lets no app change the home page. Use Online Store, then Preferences.';
}

const storeSchema = z.object({
  shop: z.object({ myshopifyDomain: z.string(), primaryDomain: z.object({ host: z.string() }) }),
  currentAppInstallation: z.object({ accessScopes: z.array(z.object({ handle: z.string() })) }),
});

export function shopify({ dispatcher, siteUrl }: CmsContext, settings: ShopifySettings): Cms {
  const client = shopifyClient(dispatcher, settings);
  const readStore = once(() =>
    client.query(
      `{ shop { myshopifyDomain primaryDomain { host } }
         currentAppInstallation { accessScopes { handle } } }`,
      {},
      storeSchema,
    ),
  );

  async function lacking(scopes: string[]) {
    const { accessScopes } = (await readStore()).currentAppInstallation;
    const isGranted = accessScopes.some(({ handle }) => scopes.includes(handle));
    return isGranted ? null : `The Shopify app lacks the ${scopes[0]} scope.`;
  }

  function fieldOf(target: FixTarget) {
    const place = placeOf(target);
    if (typeof place === 'string') throw new CmsError(place);
    return place.field(client);
  }

  return {
    decoratesTitles: true,

    async test() {
      const { myshopifyDomain, primaryDomain } = (await readStore()).shop;
      if (![primaryDomain.host, myshopifyDomain].map(siteHost).includes(siteHost(siteUrl))) {
        throw new CmsError(`This store is at ${primaryDomain.host}, not ${siteHost(siteUrl)}.`);
      }
      const [products, content] = [await lacking(productScopes), await lacking(contentScopes)];
      const files = await lacking(fileScopes);
      const tags =
        products && content
          ? notAtAll(`${products} ${content}`)
          : partly(
              products ?? content ?? 'Products, collections, pages and blogs; not the home page.',
            );
      return {
        metaTitle: tags,
        metaDescription: tags,
        canonical: notAtAll(NO_CANONICAL),
        altText: files ? notAtAll(files) : partly('Product images and other store files.'),
      };
    },

    async obstacle(target) {
      const place = placeOf(target);
      return typeof place === 'string' ? place : lacking(place.scopes);
    },

    read: async (target) => (await fieldOf(target)).value,

    write: async (change) => (await fieldOf(change)).set(change.value),
  };
}
