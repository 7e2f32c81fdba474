import { readFileSync } from 'node:fs';

import { addDays, dayOf } from '@local-seo/core/days';
import { seededLocations } from '@local-seo/standins/sample/locations';

import { fixer } from '../server/test/fixes';
import { addAuditedSite } from '../server/test/sites';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { shots } from './support/screenshots';
import { openAs, openOnboarded } from './support/sign-in';

test.use({ serverOptions: { now: '2027-03-17T09:00:00Z' } });

const usual = { searchMobile: 60, mapsMobile: 40, calls: 20, websiteClicks: 6, directions: 10 };
const poorReview = { rating: 1, comment: 'Waited an hour.', createTime: '2027-03-15T08:00:00Z' };
const branches = [
  {
    title: 'Harbor',
    metrics: (day) => ({ ...usual, ...(day >= '2027-03-08' && { calls: 8, mapsMobile: 30 }) }),
  },
  { title: 'Mill Street', metrics: () => usual, reviews: [poorReview, poorReview] },
  { title: 'Old Town', status: 'suspended' },
  { title: 'Westgate', status: 'unverified' },
];

test(
  'Needs attention is short, and each entry leads on',
  { tag: '@agency' },
  async ({ page, t }) => {
    t.google.addUser({ email: 'chain@example.test', locations: branches });
    await page.setViewportSize({ width: 390, height: 844 });
    await openOnboarded(page, t, 'chain@example.test');
    const entries = page.getByRole('region', { name: 'Needs attention' }).getByRole('link');
    await expect(entries).toHaveText([/1 profile is suspended/]);
    await expect(page.getByRole('button', { name: /^Directions/ })).toBeInViewport({ ratio: 1 });
    await shots(page, 'attention', { height: 844 });

    await page.getByRole('button', { name: 'Show all 4' }).click();
    await expectAccessible(page);
    await entries.filter({ hasText: '2 poor reviews have no reply' }).click();
    await expect(page.getByText('Waited an hour.').filter({ visible: true })).toHaveCount(2);
    await page.getByRole('tab', { name: 'Dashboard' }).click();

    await entries.filter({ hasText: 'Calls down 60%' }).click();
    await expect(
      page.getByRole('list', { name: 'Views or rate' }).getByRole('listitem'),
    ).toHaveText([
      /From views700 → 630 views−10/,
      /From the rate per view200 → 88.9 per 1,000 views−74/,
      /Whole change−84/,
    ]);
    await expectAccessible(page);
  },
);

test('the locations table sorts, filters and exports', { tag: '@agency' }, async ({ page, t }) => {
  t.google.addUser({ email: 'table@example.test', locations: branches });
  await openOnboarded(page, t, 'table@example.test', '/locations?days=7');
  const table = page.getByRole('table', { name: 'By location' });
  await table.getByRole('button', { name: 'Unanswered' }).click();
  await expect(table.getByRole('row').nth(1)).toContainText('Mill Street');
  await page.getByRole('button', { name: 'Order: Sort by total' }).click();
  await page.getByRole('radio', { name: 'Sort by change' }).click();
  await table.getByRole('button', { name: 'Calls' }).click();
  await table.getByRole('button', { name: 'Calls' }).click();
  await expect(table.getByRole('row').nth(1)).toContainText('Harbor');
  await expectAccessible(page);

  await page.getByRole('searchbox', { name: 'Search these locations' }).fill('mill');
  await expect(table.getByRole('row')).toHaveCount(2);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const csv = readFileSync(await (await download).path(), 'utf8');
  expect(csv.trim().split('\r\n').slice(1)).toEqual([expect.stringMatching(/^Mill Street,/)]);

  await table.getByRole('button', { name: 'Mill Street' }).click();
  await expect(page.getByRole('button', { name: 'Switch location' })).toContainText('Mill Street');
  await expect(table).toBeHidden();
});

test('a calm single location sees no list, and reads its search terms', async ({ page, t }) => {
  const keywords = (month) => [
    { keyword: 'dentist near me', count: month === '2027-02' ? 120 : 80 },
    { keyword: 'maple dental', count: 40 },
    { keyword: 'braces', count: 6 },
  ];
  t.google.addUser({ email: 'one@example.test', locations: [{ title: 'Maple Dental', keywords }] });
  await openOnboarded(page, t, 'one@example.test');
  await expect(page.getByRole('link', { name: 'Search terms' })).toBeVisible();
  await expect(page.getByRole('region', { name: 'Needs attention' })).toBeHidden();
  await expect(page.getByRole('table', { name: 'By location' })).toBeHidden();

  await page.getByRole('link', { name: 'Search terms' }).click();
  await expect(page.getByText('Search terms are on their way')).toBeVisible();
  await t.sweep('sweep-search-terms');
  await expect(page.getByRole('table', { name: 'Terms' }).getByRole('row')).toHaveText(
    [/Term/, /dentist near me120\+40/, /maple dentalBrand40/, /bracesfewer than 15/],
    { timeout: 20_000 },
  );
  await expect(page.getByText('40 · 25%')).toBeVisible();
  await expectAccessible(page);
});

test('a fix is marked on the chart, and an edited profile raises an alert', async ({ page, t }) => {
  const email = 'watch@example.test';
  const locations = seededLocations(16);
  const { locationIds } = t.google.addUser({ email, locations });
  const { api } = await t.onboard(email);
  const f = fixer(t, api, (await addAuditedSite(t, api)).id);
  await f.connect({ type: 'other', ...t.website.webhook });
  await f.fix([await f.find('metaTitle', '/about/')]);
  const fixedOn = dayOf(t.clock.now());
  t.google.changeLocation(locationIds[0], { phone: '(503) 555-0666', hours: [] });
  t.clock.advance(6 * 86_400_000);
  await t.sweep('sweep-profile-listings', 'sweep-metrics-syncs', 'sweep-search-terms');

  await openAs(
    page,
    t,
    api,
    `/metrics/calls?from=${addDays(fixedOn, -20)}&to=${addDays(fixedOn, 2)}`,
  );
  await expect(page.getByRole('list', { name: 'Marked on the chart' })).toContainText(
    'Mar 17 · 1 website fix went live',
  );
  await expect(page.getByRole('list', { name: 'Where' })).toContainText('11 other locations');
  await shots(page, 'why', { height: 1500 });

  await page.goto(`${t.url}/`);
  await expect(page.getByRole('table', { name: 'By location' })).toBeVisible();
  await shots(page, 'dashboard-answers', { height: 1900 });
  await page.goto(`${t.url}/locations`);
  await expect(page.getByRole('table', { name: 'By location' })).toBeVisible();
  await shots(page, 'locations-table');
  await page.goto(`${t.url}/search-terms`);
  await expect(page.getByRole('region', { name: 'Rising' })).toContainText('+');
  await shots(page, 'search-terms', { height: 1500 });
  await page.goto(`${t.url}/profile-watch`);
  await expect(page.getByRole('region', { name: 'To complete' })).toContainText('No hours');
  await expectAccessible(page);
  await shots(page, 'profile-watch');

  await page.goto(`${t.url}/alerts`);
  await page.getByText(/^Profile changed at/).click();
  await expect(page.getByRole('region', { name: 'Recent changes' })).toContainText(
    'After: (503) 555-0666',
  );
});
