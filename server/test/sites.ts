import type { Api } from './client';
import type { TestServer } from './server';

/** Adds a site, by default the sample website linked to every location, and awaits its audit. */
export async function addAuditedSite(t: TestServer, api: Api, url = t.website.url) {
  const locationIds = (await api('GET /locations')).map(({ id }) => id);
  const { id } = await api('POST /sites', { body: { url, locationIds } });
  await t.settle();
  return api('GET /sites/{siteId}', { params: { siteId: id } });
}

/** Runs another audit, and returns the site as it is afterwards. */
export async function auditAgain(t: TestServer, api: Api, siteId: string) {
  await api('POST /sites/{siteId}/crawl', { params: { siteId } });
  await t.settle();
  return api('GET /sites/{siteId}', { params: { siteId } });
}
