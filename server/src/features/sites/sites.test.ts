import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

import { startTestServer } from '../../../test/server';
import { addAuditedSite, auditAgain, startEditableSite } from '../../../test/sites';
import { DAY, MINUTE } from '../../platform/clock';
import { locationsPurged } from '../locations/events';
import { issues, sites } from './schema';

let t, api, workspaceId, locations, site, params, stopped, unlisted;
beforeAll(async () => {
  [stopped, unlisted] = await Promise.all([startEditableSite(), startEditableSite()]);
  t = await startTestServer({ origins: [stopped.url] });
  await stopped.close();
  ({ api, workspaceId, locations } = await t.onboard('owner@demo.example'));
  site = await addAuditedSite(t, api);
  params = { siteId: site.id };
});
afterEach(() => (t.website.control.intercept = undefined));
afterAll(() => Promise.all([t.close(), unlisted.close()]));

const read = () => api('GET /sites/{siteId}', { params });
const start = () => api('POST /sites/{siteId}/crawl', { params });
const until = (check) => vi.waitFor(check, { timeout: 25_000, interval: 100 });

/** Starts an audit that cannot get past one page. */
async function startStuck() {
  t.website.control.intercept = ({ url }) =>
    url.endsWith('/about/') ? new Promise(() => {}) : undefined;
  await start();
  await until(async () => expect((await read()).crawl.pagesCrawled).toBeGreaterThan(0));
}

describe('adding a website', () => {
  it('audits it at once', async () => {
    expect(site).toMatchObject({ pagesCrawled: 12, fixedIssues: 0, crawl: { state: 'done' } });
    const groups = await api('GET /sites/{siteId}/issue-groups', { params });
    expect(groups.map(({ rule }) => rule.id)).toEqual(
      expect.arrayContaining(['title-missing', 'alt-missing', 'link-broken']),
    );
  });

  it('takes an address as typed, and does not add one site twice', async () => {
    const url = ` ${t.website.url.replace('http://', '')}/about/?utm_source=maps `;
    await expect(api('POST /sites', { body: { url } })).resolves.toMatchObject({
      id: site.id,
      url: site.url,
    });
    await t.settle();
    expect(await api('GET /sites')).toHaveLength(1);
  });

  it.each([
    ['a server that is down', () => stopped.url, /^Site unreachable\. .*could not be reached/],
    ['a private address', () => unlisted.url, /^Site unreachable\. .*not on the public internet/],
    ['a missing page', () => `${t.website.url}/nothing`, /^Site unreachable\. .*404/],
    ['another scheme', () => 'ftp://example.test', /must start with http/],
    ['a name', () => 'my shop', /not a website address/],
  ])('refuses %s and names the cause', async (_what, url, cause) => {
    await expect(api('POST /sites', { body: { url: url() } })).rejects.toMatchObject({
      fields: { url: expect.stringMatching(cause) },
    });
  });
});

describe('the crawl lock', () => {
  it('lets one of several simultaneous audits start', async () => {
    t.website.control.intercept = () => new Promise(() => {});
    const results = await Promise.all([1, 2, 3].map(() => start().catch(({ code }) => code)));
    expect(results.filter((code) => code === 'crawl_in_progress')).toHaveLength(2);
    await api('DELETE /sites/{siteId}/crawl', { params });
    await t.settle();
  });

  it('shows progress, and is freed by a cancel, which keeps the earlier result', async () => {
    const { crawl: _crawl, ...before } = await read();
    await startStuck();
    await api('DELETE /sites/{siteId}/crawl', { params });
    await t.settle();
    expect(await read()).toMatchObject({ ...before, crawl: { state: 'cancelled' } });
  });

  it('is released when a crawl has crashed', async () => {
    await t.query(
      `insert into crawls (workspace_id, site_id, state, queued_at, heartbeat_at)
       values ($1, $2, 'crawling', $3, $3)`,
      [workspaceId, site.id, t.clock.now()],
    );
    await t.sweep('release-crashed-crawls');
    await expect(start()).rejects.toMatchObject({ code: 'crawl_in_progress' });
    t.clock.advance(4 * MINUTE);
    await t.sweep('release-crashed-crawls');
    expect((await read()).crawl).toMatchObject({
      state: 'failed',
      message: expect.stringMatching(/interrupted/),
    });
    expect((await auditAgain(t, api, site.id)).crawl.state).toBe('done');
  });

  it('is freed by a site that turns the audit away, and no issue changes', async () => {
    const { crawl: _crawl, ...before } = await read();
    t.website.control.intercept = () => new Response('No', { status: 403 });
    const after = await auditAgain(t, api, site.id);
    expect(after).toMatchObject({ ...before, crawl: { state: 'failed' } });
    expect(after.crawl.message).toMatch(/^Blocked by the site/);
  });
});

it('audits again each week, unless that is turned off', async () => {
  async function auditsAfter(days) {
    const { crawl } = await read();
    t.clock.advance(days * DAY);
    await t.sweep('queue-weekly-crawls');
    return (await read()).crawl.id !== crawl.id;
  }
  expect([await auditsAfter(6), await auditsAfter(1.1)]).toEqual([false, true]);
  await api('PATCH /sites/{siteId}', { params, body: { weekly: false } });
  expect(await auditsAfter(8)).toBe(false);
});

it('shows a site to its own locations, and to members limited to them', async () => {
  const [linked, other] = locations.map(({ id }) => id);
  await api('PATCH /sites/{siteId}', { params, body: { locationIds: [linked] } });
  expect(await api('GET /sites', { query: { location: linked } })).toHaveLength(1);
  expect(await api('GET /sites', { query: { location: other } })).toEqual([]);

  const seenBy = (locationId) =>
    t.deps.db.tenant(
      { workspaceId, limits: { groupIds: [], locationIds: [locationId] } },
      async (tx) => [await tx.$count(sites), await tx.$count(issues)],
    );
  expect([await seenBy(linked), await seenBy(other)]).toEqual([
    [1, site.totalIssues],
    [0, 0],
  ]);
  await api('PATCH /sites/{siteId}', { params, body: { locationIds: [linked, other] } });
});

it('retires a mismatch when its location is unlinked, and does not count it as fixed', async () => {
  const before = await auditAgain(t, api, site.id);
  async function auditWith(locationIds) {
    await api('PATCH /sites/{siteId}', { params, body: { locationIds } });
    return auditAgain(t, api, site.id);
  }
  const mismatch = () => t.query(`select state, retired from issues where rule = 'phone-mismatch'`);
  expect(await auditWith([])).toMatchObject({ fixedIssues: before.fixedIssues });
  expect(await mismatch()).toEqual([{ state: 'open', retired: true }]);
  await auditWith(before.locationIds);
  expect(await mismatch()).toEqual([{ state: 'open', retired: false }]);
});

it('forgets the issues that quote a Google profile when that is purged', async () => {
  const quoting = async () =>
    (await api('GET /sites/{siteId}/issues', { params, query: { rule: 'phone-mismatch' } })).total;
  const { openIssues } = await read();
  expect(await quoting()).toBe(1);
  const locationIds = locations.map(({ id }) => id);
  await t.deps.queue.publish(t.deps.db.system, locationsPurged, { workspaceId, locationIds });
  await t.settle();
  expect([await quoting(), (await read()).openIssues]).toEqual([0, openIssues - 1]);
});

it('removes a site in the middle of an audit, with all that it had', async () => {
  await startStuck();
  await api('DELETE /sites/{siteId}', { params });
  await t.settle();
  expect(await t.query('select id from issues union all select id from crawls')).toEqual([]);
});
