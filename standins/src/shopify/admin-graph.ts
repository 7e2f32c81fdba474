import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { buildClientSchema, buildSchema } from 'graphql';

/** The corner of the Admin API that this stand-in serves, for when Shopify's own is not at hand. */
const SERVED = `
  schema { query: QueryRoot mutation: Mutation }
  type QueryRoot {
    shop: Shop!
    currentAppInstallation: AppInstallation!
    productByIdentifier(identifier: HandleInput!): Listing
    collectionByIdentifier(identifier: HandleInput!): Listing
    pages(first: Int, query: String): ContentConnection!
    blogs(first: Int, query: String): ContentConnection!
    articles(first: Int, query: String): ContentConnection!
    files(first: Int, query: String): FileConnection!
  }
  type Mutation {
    productUpdate(product: ProductUpdateInput): Payload
    collectionUpdate(collection: CollectionUpdateInput): Payload
    metafieldsSet(metafields: [MetafieldsSetInput!]!): Payload
    metafieldsDelete(metafields: [MetafieldIdentifierInput!]!): Payload
    fileUpdate(files: [FileUpdateInput!]!): Payload
  }
  type Shop { myshopifyDomain: String! primaryDomain: Domain! }
  type Domain { host: String! }
  type AppInstallation { accessScopes: [AccessScope!]! }
  type AccessScope { handle: String! }
  type SEO { title: String description: String }
  type Listing { id: ID! seo: SEO! }
  type Metafield { value: String! type: String! compareDigest: String! }
  type Content { id: ID! handle: String! blog: Content metafield(namespace: String, key: String!): Metafield }
  type ContentConnection { nodes: [Content!]! }
  interface File { id: ID! alt: String }
  type Image { url: String! }
  type MediaImage implements File { id: ID! alt: String image: Image }
  type FileConnection { nodes: [File!]! }
  type UserError { message: String! }
  type Payload { userErrors: [UserError!]! }
  input HandleInput { handle: String }
  input SEOInput { title: String description: String }
  input ProductUpdateInput { id: ID seo: SEOInput }
  input CollectionUpdateInput { id: ID! seo: SEOInput }
  input MetafieldIdentifierInput { ownerId: ID! namespace: String! key: String! }
  input MetafieldsSetInput {
    ownerId: ID! namespace: String key: String! type: String value: String! compareDigest: String
  }
  input FileUpdateInput { id: ID! alt: String }`;

/** With `specsDir`, every query is validated and run against Shopify's published schema. */
export function adminGraph(specsDir: string | undefined) {
  if (!specsDir) return buildSchema(SERVED);
  const file = readFileSync(join(specsDir, 'shopify-admin-2026-10.introspection.json.gz'));
  return buildClientSchema(JSON.parse(gunzipSync(file).toString()).data);
}
