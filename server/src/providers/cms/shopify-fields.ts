import { unescape } from 'node:querystring';

import { z } from 'zod';

import { CmsError, fileName } from './cms';
import type { ShopifyClient } from './shopify-client';

/** One value in the store, just read. */
export interface Field {
  value: string | null;
  set(value: string | null): Promise<void>;
}

type SeoKey = 'title' | 'description';

const OUTCOME = '{ userErrors { message } }';

const searchFor = (field: string, value: string) => `${field}:${JSON.stringify(value)}`;

function found<T>(value: T | null | undefined, what: string): T {
  if (!value) throw new CmsError(`Shopify has no such ${what}.`);
  return value;
}

const seoOwnerSchema = z.object({
  id: z.string(),
  seo: z.object({ title: z.string().nullable(), description: z.string().nullable() }),
});

export async function seoField(
  client: ShopifyClient,
  type: 'product' | 'collection',
  handle: string,
  key: SeoKey,
): Promise<Field> {
  const { owner } = await client.query(
    `query ($handle: String!) {
      owner: ${type}ByIdentifier(identifier: { handle: $handle }) { id seo { title description } }
    }`,
    { handle },
    z.object({ owner: seoOwnerSchema.nullable() }),
  );
  const { id, seo } = found(owner, type);
  const inputType = type === 'product' ? 'ProductUpdateInput' : 'CollectionUpdateInput';
  return {
    value: seo[key],
    // Both fields are always sent: Shopify wipes one that is left out.
    set: (value) =>
      client.mutate(
        `mutation ($input: ${inputType}!) { result: ${type}Update(${type}: $input) ${OUTCOME} }`,
        { input: { id, seo: { ...seo, [key]: value } } },
      ),
  };
}

const tagOwnerSchema = z.object({
  id: z.string(),
  handle: z.string(),
  blog: z.object({ handle: z.string() }).optional(),
  tag: z.object({ value: z.string(), type: z.string(), compareDigest: z.string() }).nullable(),
});

/** Pages, blogs and articles have no `seo`; themes read two metafields instead. */
export async function tagField(
  client: ShopifyClient,
  type: 'page' | 'blog' | 'article',
  { handle, blog }: { handle: string; blog?: string },
  seoKey: SeoKey,
): Promise<Field> {
  const key = `${seoKey}_tag`;
  const { owners } = await client.query(
    `query ($search: String!, $key: String!) {
      owners: ${type}s(first: 25, query: $search) {
        nodes {
          id handle ${type === 'article' ? 'blog { handle }' : ''}
          tag: metafield(namespace: "global", key: $key) { value type compareDigest }
        }
      }
    }`,
    { search: searchFor('handle', handle), key },
    z.object({ owners: z.object({ nodes: z.array(tagOwnerSchema) }) }),
  );
  const match = owners.nodes.find((node) => node.handle === handle && node.blog?.handle === blog);
  const { id, tag } = found(match, type);
  const identifier = { ownerId: id, namespace: 'global', key };
  const guard = {
    type: tag?.type ?? 'single_line_text_field',
    compareDigest: tag?.compareDigest ?? null,
  };
  return {
    value: tag?.value ?? null,
    set: (value) =>
      value === null
        ? client.mutate(
            `mutation ($input: MetafieldIdentifierInput!) {
              result: metafieldsDelete(metafields: [$input]) ${OUTCOME}
            }`,
            { input: identifier },
          )
        : client.mutate(
            `mutation ($input: MetafieldsSetInput!) {
              result: metafieldsSet(metafields: [$input]) ${OUTCOME}
            }`,
            { input: { ...identifier, ...guard, value } },
          ),
  };
}

const fileSchema = z.object({
  id: z.string(),
  alt: z.string().nullable(),
  image: z.object({ url: z.url() }).nullish(),
});

export async function altField(client: ShopifyClient, imageUrl: string): Promise<Field> {
  // Older themes ask for a size in the name, as in loaf_600x.jpg.
  const shown = fileName(imageUrl);
  for (const name of new Set([shown, shown.replace(/_(\d+x\d*|x\d+)(@\dx)?(?=\.\w+$)/, '')])) {
    const { files } = await client.query(
      `query ($search: String!) {
        files(first: 25, query: $search) { nodes { id alt ... on MediaImage { image { url } } } }
      }`,
      { search: searchFor('filename', unescape(name)) },
      z.object({ files: z.object({ nodes: z.array(fileSchema) }) }),
    );
    const file = files.nodes.find(({ image }) => image && fileName(image.url) === name);
    if (!file) continue;
    return {
      value: file.alt,
      set: (value) =>
        client.mutate(
          `mutation ($input: FileUpdateInput!) { result: fileUpdate(files: [$input]) ${OUTCOME} }`,
          { input: { id: file.id, alt: value ?? '' } },
        ),
    };
  }
  throw new CmsError('Shopify has no such image among the store’s files.');
}
