import type { FixTarget } from '@local-seo/core/fixes';

import {
  CmsError,
  fileName,
  notAtAll,
  once,
  partly,
  siteHost,
  type Cms,
  type CmsContext,
} from './cms';
import { webflowClient, type WebflowSettings } from './webflow-client';

const NO_CANONICAL = 'Webflow’s API cannot change a canonical.';
const NOT_STATIC =
  'This is not a static page. A collection’s pages share one template, which we never rewrite.';
const NOT_AN_ASSET = 'This image is not among the site’s assets.';

/** No page or asset has this id. */
const NOBODY = '0'.repeat(24);

/** A site token cannot list its scopes, but a write to nothing is refused differently without one. */
const mayWrite = (attempt: Promise<unknown>) =>
  attempt.then(Boolean, (error: unknown) => {
    if (!(error instanceof CmsError) || error.details.retryAfterMs !== undefined) throw error;
    return error.details.status !== 403;
  });

export function webflow({ dispatcher, siteUrl }: CmsContext, settings: WebflowSettings): Cms {
  const client = webflowClient(dispatcher, settings);
  const host = siteHost(siteUrl);

  const site = once(async () => {
    for (const { id, shortName, customDomains } of await client.sites()) {
      const domains = customDomains.filter((domain) => siteHost(domain.url) === host);
      if (domains.length > 0 || host === `${shortName}.webflow.io`) {
        return { id, domainIds: domains.map((domain) => domain.id) };
      }
    }
    throw new CmsError(`This token is for another Webflow site, not ${host}.`);
  });
  const staticPages = once(async () => {
    const pages = await client.pages((await site()).id);
    const editable = pages.filter((p) => !(p.collectionId || p.draft || p.archived || p.isBranch));
    return new Map(editable.map((page) => [page.publishedPath, page.id]));
  });
  const assets = once(async () => {
    const all = await client.assets((await site()).id);
    return new Map(all.map((asset) => [fileName(asset.hostedUrl), asset.id]));
  });

  async function pageId(pageUrl: string) {
    const { pathname, search } = new URL(pageUrl);
    const id = !search && (await staticPages()).get(pathname.replace(/(?<=.)\/$/, ''));
    if (!id) throw new CmsError(NOT_STATIC);
    return id;
  }

  /** The page or asset that holds the value. An image needs its page too, to publish it. */
  async function holderId({ kind, pageUrl, imageUrl }: FixTarget) {
    if (kind === 'canonical') throw new CmsError(NO_CANONICAL);
    const page = await pageId(pageUrl);
    if (!imageUrl) return page;
    const asset = (await assets()).get(fileName(imageUrl));
    if (!asset) throw new CmsError(NOT_AN_ASSET);
    return asset;
  }

  const seoKey = ({ kind }: FixTarget) => (kind === 'metaTitle' ? 'title' : 'description');

  async function readSeo(id: string) {
    const { seo } = await client.page(id);
    return { title: seo?.title ?? '', description: seo?.description ?? '' };
  }

  return {
    async test() {
      await staticPages();
      const tags = (await mayWrite(client.setSeo(NOBODY, { title: '', description: '' })))
        ? partly('Static pages, once published; not collection items.')
        : notAtAll('The token needs read and write access to Pages.');
      const altText = (await mayWrite(client.setAlt(NOBODY, '')))
        ? partly('Images on static pages that take their alt text from the asset.')
        : notAtAll('The token needs read and write access to Assets.');
      return { metaTitle: tags, metaDescription: tags, canonical: notAtAll(NO_CANONICAL), altText };
    },

    obstacle: (target) =>
      holderId(target).then(
        () => null,
        (error: unknown) => {
          if (error instanceof CmsError && error.details.retryAfterMs === undefined) {
            return error.message;
          }
          throw error;
        },
      ),

    async read(target) {
      const id = await holderId(target);
      if (target.imageUrl) return (await client.asset(id)).altText ?? null;
      return (await readSeo(id))[seoKey(target)];
    },

    async write(change) {
      const [id, value] = [await holderId(change), change.value ?? ''];
      if (change.imageUrl) await client.setAlt(id, value);
      // Both fields are sent, since Webflow does not promise to keep one that is left out.
      else await client.setSeo(id, { ...(await readSeo(id)), [seoKey(change)]: value });
    },

    async publish(pageUrl) {
      const { id, domainIds } = await site();
      await client.publishPage(id, await pageId(pageUrl), domainIds);
    },
  };
}
