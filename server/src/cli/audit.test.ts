import { execFile } from 'node:child_process';

import { startWebsite } from '@local-seo/standins/website/website';
import { parse } from 'csv-parse/sync';
import { afterAll, expect, test } from 'vitest';

const website = await startWebsite({});
afterAll(() => website.close());

const audit = (...args) =>
  new Promise((resolve) => {
    const command = ['--import', 'tsx', 'server/src/cli/main.ts', 'audit', ...args];
    execFile(process.execPath, command, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

test('--json prints pages and issues, and progress stays on stderr', async () => {
  const { code, stdout, stderr } = await audit(website.url, '--json');
  const { pages, issues, pagesCrawled, healthScore } = JSON.parse(stdout);
  expect({ code, pagesCrawled }).toEqual({ code: 0, pagesCrawled: 12 });
  expect(healthScore).toBeLessThan(100);
  expect(stderr).toContain('pages read');
  const pageUrl = `${website.url}/about/`;
  expect(pages.find(({ url }) => url === pageUrl)).toMatchObject({
    status: 200,
    title: null,
    canonical: pageUrl,
    h1: ['About our practice'],
  });
  expect(
    issues.find((issue) => issue.pageUrl === pageUrl && issue.type === 'metaTitle'),
  ).toMatchObject({
    rule: 'title-missing',
    element: null,
    currentValue: null,
    proposedValue: 'About our practice | Larkspur Family Dental',
  });
});

test('--csv prints a row for each issue', async () => {
  const rows = parse((await audit(website.url, '--csv')).stdout, { columns: true, bom: true });
  expect(rows.filter(({ rule }) => rule === 'link-broken')).toMatchObject([
    { pageUrl: `${website.url}/new-patients/` },
  ]);
});

test('the summary gives the score, and says that a crawl was capped', async () => {
  const { code, stdout } = await audit(website.url, '--max-pages', '2');
  expect(code).toBe(0);
  expect(stdout).toMatch(/Health score: \d+ of 100\n2 pages crawled.*\nCapped: .*2 pages/);
});

test.each([
  [[`${website.url}/nothing/`], 'Site unreachable. It answers 404.'],
  [['not a site'], 'not a website address'],
  [[website.url, '--max-pages', '50001'], 'from 1 to 50000'],
])('%j fails with its cause', async (args, cause) => {
  expect(await audit(...args)).toEqual({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining(cause),
  });
});
