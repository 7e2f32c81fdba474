import { hash } from 'node:crypto';

import { GraphQLError } from 'graphql';

type Seo = Record<'title' | 'description', string | null>;

export interface Resource {
  id: string;
  type: 'Product' | 'Collection' | 'Page' | 'Blog' | 'Article';
  path: string;
  name: string;
  /** For pages, blogs and articles, the metafields `global.title_tag` and `description_tag`. */
  seo: Seo;
}

const resource = (type: Resource['type'], path: string, name: string, seo?: Seo): Resource => ({
  id: `gid://shopify/${type}/${Number.parseInt(hash('md5', path).slice(0, 8), 16)}`,
  type,
  path,
  name,
  seo: { title: null, description: null, ...seo },
});

export const sampleStore = () => ({
  name: 'Sample Roasters',
  resources: [
    resource('Product', '/products/house-blend', 'House blend', {
      title: 'House blend coffee beans',
      description: 'Chocolate and hazelnut, roasted on Mondays.',
    }),
    resource('Collection', '/collections/beans', 'Whole beans'),
    resource('Page', '/pages/about-us', 'About the roastery'),
    resource('Page', '/pages/about', 'About this shop'),
    resource('Blog', '/blogs/news', 'Roastery news'),
    resource('Article', '/blogs/recipes/cold-brew', 'Cold brew at home'),
    resource('Article', '/blogs/news/cold-brew', 'Cold brew is back'),
  ],
  files: [{ id: 'gid://shopify/MediaImage/1', path: '/cdn/shop/files/bag.jpg', alt: '' }],
});

export type Store = ReturnType<typeof sampleStore>;

interface Search {
  first: number;
  query: string;
}

interface TagInput {
  ownerId: string;
  key: string;
  value?: string;
  compareDigest?: string | null;
}

const seoKey = (key: string) => (key === 'title_tag' ? 'title' : 'description');
const digestOf = (value: string | null) => (value === null ? null : hash('sha256', value));
const outcome = (message?: string) => ({ userErrors: message ? [{ message }] : [] });

/** Search matches loosely, so that callers must pick the exact result themselves. */
const matching = <T extends { path: string }>(items: T[], { first, query }: Search) =>
  items.filter((item) => item.path.includes(query.replace(/^\w+:|"/g, ''))).slice(0, first);

export function resolvers(store: Store, host: string, scopes: string[]) {
  const ofType = (type: Resource['type']) => store.resources.filter((item) => item.type === type);
  const byId = (id: string) => store.resources.find((item) => item.id === id);

  function need(scope: string) {
    if (scopes.includes(scope)) return;
    throw new GraphQLError(`Access denied. Required access: \`${scope}\` access scope.`, {
      extensions: { code: 'ACCESS_DENIED' },
    });
  }

  const byHandle =
    (type: Resource['type']) =>
    ({ identifier }: { identifier: { handle: string } }) =>
      ofType(type).find((item) => item.path.endsWith(`/${identifier.handle}`));

  const search = (type: Resource['type']) => (input: Search) => ({
    nodes: matching(ofType(type), input).map(({ id, path, seo }) => ({
      id,
      handle: path.split('/').at(-1),
      blog: { handle: path.split('/')[2] },
      metafield({ key }: { key: string }) {
        const value = seo[seoKey(key)];
        return value && { value, type: 'single_line_text_field', compareDigest: digestOf(value) };
      },
    })),
  });

  function updateSeo({ id, seo }: { id: string; seo?: Partial<Seo> }) {
    need('write_products');
    const owner = byId(id);
    // As Shopify does, a field that is left out is wiped.
    if (owner && seo) owner.seo = { title: null, description: null, ...seo };
    return outcome(owner ? undefined : 'Product does not exist');
  }

  function setTags({ metafields }: { metafields: TagInput[] }) {
    need('write_content');
    for (const { ownerId, key, value = null, compareDigest } of metafields) {
      const seo = byId(ownerId)?.seo;
      if (!seo) return outcome('Owner does not exist.');
      if (compareDigest !== undefined && compareDigest !== digestOf(seo[seoKey(key)])) {
        return outcome('The resource has been updated since it was loaded.');
      }
      if (value === '') return outcome('Value can’t be blank.');
      seo[seoKey(key)] = value;
    }
    return outcome();
  }

  return {
    shop: { myshopifyDomain: 'sample-roasters.myshopify.com', primaryDomain: { host } },
    currentAppInstallation: { accessScopes: scopes.map((handle) => ({ handle })) },
    productByIdentifier: byHandle('Product'),
    collectionByIdentifier: byHandle('Collection'),
    pages: search('Page'),
    blogs: search('Blog'),
    articles: search('Article'),
    files: (input: Search) => ({
      nodes: matching(store.files, input).map((file) => ({
        ...file,
        __typename: 'MediaImage',
        image: {
          url: `https://cdn.shopify.com/s/files/1/1/files/${file.path.split('/').at(-1)}?v=1`,
        },
      })),
    }),
    productUpdate: ({ product }: { product: Resource }) => updateSeo(product),
    collectionUpdate: ({ collection }: { collection: Resource }) => updateSeo(collection),
    metafieldsSet: setTags,
    metafieldsDelete: setTags,
    fileUpdate({ files }: { files: { id: string; alt: string }[] }) {
      need('write_files');
      for (const { id, alt } of files) {
        const file = store.files.find((candidate) => candidate.id === id);
        if (!file) return outcome('File id does not exist.');
        if (alt.length > 512) return outcome('The alt value exceeds the limit of 512 characters.');
        file.alt = alt;
      }
      return outcome();
    },
  };
}
