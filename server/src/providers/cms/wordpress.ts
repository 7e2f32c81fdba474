import { siteLabel } from '@local-seo/core/sites';
import { z } from 'zod';

import { CmsError, fully, once, siteHost, type Cms, type CmsContext } from './cms';
import { cmsRequest, explain } from './cms-request';

export interface WordPressSettings {
  endpoint: string;
  username: string;
  password: string;
}

/** Marks the application passwords that WordPress's approval page made for us. */
const APP_ID = '6f1d2c0e-5b7a-4c1e-9a43-0d8e2f6b7c51';
const NAMESPACE = 'local-seo/v1';

const LOGIN_REFUSED =
  'WordPress refused the sign-in. Check the username, and use an application password, not your ' +
  'usual one. If both are right, your host may be dropping the Authorization header.';
const NOT_ADMINISTRATOR = 'This WordPress user is not an administrator. Connect as one.';
const NO_PLUGIN = 'The Local SEO Connector plugin is not active on this site.';

const indexSchema = z.object({
  home: z.string(),
  namespaces: z.array(z.string()),
  // PHP writes an empty object as [].
  authentication: z
    .object({
      'application-passwords': z.object({
        endpoints: z.object({ authorization: z.url({ protocol: /^https?$/ }) }),
      }),
    })
    .nullable()
    .catch(null),
});

const fixSchema = z.object({ value: z.string().nullable() });

/** This form works under every permalink setting, which /wp-json/ does not. */
const routeUrl = (endpoint: string, route: string, query: Record<string, string> = {}) =>
  `${endpoint.replace(/\/$/, '')}/index.php?${new URLSearchParams({ rest_route: route, ...query }).toString()}`;

async function readIndex({ dispatcher, siteUrl }: CmsContext, endpoint: string) {
  const url = routeUrl(endpoint, '/', { _fields: 'home,namespaces,authentication' });
  const blocked = 'WordPress’s REST API is blocked, probably by a security plugin or a firewall.';
  const index = await cmsRequest({ name: 'WordPress', dispatcher, url }, indexSchema).catch(
    explain({ 401: blocked, 403: blocked, 404: 'There is no WordPress at this address.' }),
  );
  if (siteHost(index.home) !== siteHost(siteUrl)) {
    throw new CmsError(`This WordPress runs ${siteHost(index.home)}, not ${siteHost(siteUrl)}.`);
  }
  if (!index.authentication) {
    throw new CmsError(
      'Application passwords are switched off on this site. They need https, and security ' +
        'plugins such as Wordfence have a setting that disables them.',
    );
  }
  const { authorization } = index.authentication['application-passwords'].endpoints;
  return { home: index.home, hasPlugin: index.namespaces.includes(NAMESPACE), authorization };
}

/** WordPress's own page for approving us. It sends the new password to `returnUrl`. */
export async function approvalUrl(context: CmsContext, endpoint: string, returnUrl: string) {
  const url = new URL((await readIndex(context, endpoint)).authorization);
  url.searchParams.set('app_name', 'Local SEO Dashboard');
  url.searchParams.set('app_id', APP_ID);
  url.searchParams.set('success_url', returnUrl);
  url.searchParams.set('reject_url', returnUrl);
  return url.href;
}

/** Writes only through our plugin: saving a post, as core's routes do, can strip its content. */
export function wordPress(context: CmsContext, settings: WordPressSettings): Cms {
  const { endpoint, username, password } = settings;
  const base = {
    name: 'WordPress',
    dispatcher: context.dispatcher,
    headers: {
      authorization: `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`,
    },
  };
  const get = <S extends z.ZodType>(route: string, query: Record<string, string>, schema: S) =>
    cmsRequest({ ...base, url: routeUrl(endpoint, route, query) }, schema);
  const loadIndex = once(() => readIndex(context, endpoint));
  const explainPlugin = explain({ 401: LOGIN_REFUSED, 404: NO_PLUGIN });

  return {
    async test() {
      const { hasPlugin } = await loadIndex();
      const { capabilities } = await get(
        '/wp/v2/users/me',
        { context: 'edit' },
        z.object({ capabilities: z.record(z.string(), z.unknown()) }),
      ).catch(explain({ 401: LOGIN_REFUSED }));
      if (!capabilities.manage_options) throw new CmsError(NOT_ADMINISTRATOR);
      if (!hasPlugin) throw new CmsError(NO_PLUGIN, { needsPlugin: true });
      await get(`/${NAMESPACE}/status`, {}, z.object({ version: z.string() }));
      return { metaTitle: fully, metaDescription: fully, canonical: fully, altText: fully };
    },

    async obstacle({ pageUrl }) {
      const root = siteLabel((await loadIndex()).home);
      const isServed = `${siteLabel(pageUrl.replace(/\?.*/, ''))}/`.startsWith(`${root}/`);
      return isServed ? null : `This page is outside the WordPress at ${root}.`;
    },

    async read({ kind, pageUrl, imageUrl }, live) {
      const query = { kind, pageUrl, ...(imageUrl && { imageUrl }) };
      const { value } = await get(`/${NAMESPACE}/fixes`, query, fixSchema).catch(explainPlugin);
      // An earlier fix that stepped aside for the owner's own value must not come back.
      return value === live ? value : null;
    },

    async write({ kind, pageUrl, imageUrl, value }) {
      const url = routeUrl(endpoint, `/${NAMESPACE}/fixes`);
      const body = JSON.stringify({ kind, pageUrl, imageUrl, value });
      await cmsRequest({ ...base, url, method: 'POST', body }, fixSchema).catch(explainPlugin);
    },

    async revoke() {
      const route = '/wp/v2/users/me/application-passwords';
      const { uuid, app_id } = await get(
        `${route}/introspect`,
        {},
        z.object({ uuid: z.guid(), app_id: z.string() }),
      );
      // A password that the user typed may be in use elsewhere.
      if (app_id !== APP_ID) return;
      const url = routeUrl(endpoint, `${route}/${uuid}`);
      await cmsRequest({ ...base, url, method: 'DELETE' }, z.unknown());
    },
  };
}
