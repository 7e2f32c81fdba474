import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/server';
import { addAuditedSite, auditAgain, cleanPage, startEditableSite } from '../../../test/sites';
import { setIssueState } from './issue-state';

let t, web, api, workspaceId, site, params;
beforeAll(async () => {
  web = await startEditableSite();
  t = await startTestServer({ origins: [web.url] });
  ({ api, workspaceId } = await t.onboard('empty@demo.example'));
});
afterAll(() => Promise.all([t.close(), web.close()]));

const untitled = (path, body = '') => cleanPage(path, { title: '', body });
const status =
  (code, headers = {}) =>
  () =>
    new Response('', { status: code, headers });

beforeEach(async () => {
  if (site) await api('DELETE /sites/{siteId}', { params });
  web.pages.clear();
  web.unlinked.clear();
  web.pages.set('/a', untitled('/a'));
});

async function add() {
  site = await addAuditedSite(t, api, web.url);
  params = { siteId: site.id };
}
const again = async () => (site = await auditAgain(t, api, site.id));
const list = async (view, query = {}) =>
  (
    await api('GET /sites/{siteId}/issues', {
      params,
      query: { view, rule: 'title-missing', ...query },
    })
  ).issues;
const paths = async (view) => (await list(view)).map(({ pageUrl }) => new URL(pageUrl).pathname);
const read = () => api('GET /sites/{siteId}', { params });
const report = () => api('GET /sites/{siteId}/report', { params });
const setState = (ids, state) =>
  t.deps.db.tenant({ workspaceId }, (tx) => setIssueState(tx, site.id, ids, state, t.clock.now()));

describe('issues across audits', () => {
  it('keep their identity, count as fixed when gone, and reopen', async () => {
    await add();
    const first = site;
    const [issue] = await list('open');
    expect(issue).toMatchObject({ type: 'metaTitle', autoFixable: true, state: 'open' });
    expect((await report()).changes).toBeNull();

    web.pages.set('/a', cleanPage('/a'));
    await again();
    expect(await list('newlyFixed')).toMatchObject([{ id: issue.id, state: 'fixed' }]);
    // A title weighs 4, of the 20 that two pages can lose.
    expect(site).toMatchObject({
      healthScore: first.healthScore + 20,
      totalIssues: first.totalIssues,
      fixedIssues: 1,
    });

    web.pages.set('/a', untitled('/a')).set('/b', untitled('/b'));
    await again();
    expect(await list('reopened')).toMatchObject([{ id: issue.id, state: 'open', fixedAt: null }]);
    expect(await paths('new')).toEqual(['/b']);
    const { changes, history } = await report();
    expect(changes).toMatchObject({ reopened: 1, newlyFixed: 0, retired: 0 });
    expect(history.map(({ healthScore }) => healthScore)).toEqual([
      first.healthScore,
      first.healthScore + 20,
      site.healthScore,
    ]);
  });

  it('retires those of pages that are gone, and keeps those of a page that fails', async () => {
    const all = ['/a', '/deleted', '/moved', '/removed', '/unlinked'];
    for (const path of all) web.pages.set(path, untitled(path));
    await add();
    web.pages.set('/moved', status(301, { location: '/' }));
    web.pages.set('/deleted', status(404)).set('/removed', status(410));
    web.unlinked.add('/unlinked');
    await again();
    expect(await paths('retired')).toEqual(all.slice(1));
    expect(site).toMatchObject({ pagesCrawled: 2, fixedIssues: 0 });
    expect((await list('open', { rule: undefined })).length).toBe(site.openIssues);

    web.pages.set('/a', status(403));
    await again();
    expect(await paths('open')).toEqual(['/a']);
    expect((await report()).unread).toMatchObject({ count: 1, pages: [{ url: `${web.url}/a` }] });
  });

  it('are not retired by a capped audit, which says that it was capped', async () => {
    await add();
    await api('PATCH /sites/{siteId}', { params, body: { maxPages: 1 } });
    await again();
    expect([site.pagesCrawled, await paths('open')]).toEqual([1, ['/a']]);
    expect((await report()).capped).toMatch(/limit of 1 page/);
  });

  it('are left alone while being fixed, and when fixed during the audit', async () => {
    web.pages.set('/b', untitled('/b'));
    await add();
    const [a, b] = await list('open');
    await setState([a.id], 'fixing');
    web.pages.set('/a', cleanPage('/a')).set('/b', async (origin) => {
      await setState([b.id], 'fixed');
      return untitled('/b')(origin);
    });
    await again();
    expect(await list('open')).toMatchObject([{ id: a.id, state: 'fixing' }]);
    expect([await paths('fixed'), site.fixedIssues]).toEqual([['/b'], 1]);
  });
});

describe('a user', () => {
  it('ignores issues, which leaves the counts and the score, also after another audit', async () => {
    await add();
    const before = site;
    await api('POST /sites/{siteId}/ignore', {
      params,
      body: { ignored: true, rule: 'title-missing' },
    });
    const ignoring = {
      healthScore: before.healthScore + 20,
      totalIssues: before.totalIssues - 1,
      ignoredIssues: 1,
    };
    expect(await read()).toMatchObject(ignoring);
    expect(await again()).toMatchObject(ignoring);

    const issueIds = (await list('ignored')).map(({ id }) => id);
    await api('POST /sites/{siteId}/ignore', { params, body: { ignored: false, issueIds } });
    expect(await read()).toMatchObject({ healthScore: before.healthScore, ignoredIssues: 0 });
  });

  it('edits a proposal, which later audits keep', async () => {
    await add();
    const [{ id: issueId }] = await list('open');
    const edit = (proposedValue) =>
      api('PATCH /issues/{issueId}', { params: { issueId }, body: { proposedValue } });
    await expect(edit('  ')).rejects.toMatchObject({
      fields: { proposedValue: expect.stringMatching(/Write a value/) },
    });
    await edit(' Drains\n cleared ');
    await again();
    expect(await api('GET /issues/{issueId}', { params: { issueId } })).toMatchObject({
      proposedValue: 'Drains cleared',
      rule: { id: 'title-missing', severity: 'critical' },
    });
    await setState([issueId], 'fixing');
    await expect(edit('Too late')).rejects.toMatchObject({ code: 'conflict' });
  });

  it('pages through and exports more issues than one batch holds, with page text as text', async () => {
    const images = Array.from({ length: 300 }, (_, index) => `<img src="/photo${index}.jpg">`).join(
      '',
    );
    const formula = `=HYPERLINK("x") \u0000 ${'very long '.repeat(12)}`;
    web.pages
      .set('/a', untitled('/a', images))
      .set('/b', cleanPage('/b', { title: formula, body: images }));
    await add();
    const groups = await api('GET /sites/{siteId}/issue-groups', { params });
    expect(groups.find(({ rule }) => rule.id === 'alt-missing').count).toBe(600);
    expect(groups.reduce((sum, { count }) => sum + count, 0)).toBe(site.openIssues);
    const pages = await Promise.all(
      [0, 200, 400].map((offset) => list('open', { rule: 'alt-missing', offset, limit: 200 })),
    );
    expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(600);

    const file = await api('GET /sites/{siteId}/issues.csv', { params });
    const rows = parse<Record<string, string>>(file, { bom: true, columns: true });
    expect(rows).toHaveLength(site.totalIssues);
    expect(rows.find(({ Rule }) => Rule === 'title-too-long')).toMatchObject({
      Page: `${web.url}/b`,
      Status: 'Open',
      'Current value': expect.stringMatching(/^'=HYPERLINK/),
    });
  });
});
