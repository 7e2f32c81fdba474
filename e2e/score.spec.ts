import { addDays, dayOf } from '@local-seo/core/days';

import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { shots } from './support/screenshots';
import { openOnboarded } from './support/sign-in';

test.use({ serverOptions: { now: '2027-03-17T09:00:00Z' } });

const usual = { searchMobile: 40, mapsMobile: 20, calls: 10, websiteClicks: 6, directions: 10 };
const fromFebruary = (changes) => (day) => ({ ...usual, ...(day >= '2027-02-15' && changes) });

test('two weeks of data show "Collecting data"', { tag: '@check-4' }, async ({ page, t }) => {
  const historyStart = addDays(dayOf(t.clock.now()), -16);
  t.google.addUser({ email: 'new@example.test', locations: [{ historyStart }] });
  await openOnboarded(page, t, 'new@example.test');
  await page.getByRole('tab', { name: 'Score' }).click();

  await expect(page.getByRole('heading', { name: 'Collecting data' })).toBeVisible();
  await expect(page.getByText('The first score is due in 14 days, on Mar 31, 2027.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Dominance score' })).toBeHidden();
  await expectAccessible(page);
  await shots(page, 'score-collecting');
});

test('the biggest faller leads to its weakest input and next step', async ({ page, t }) => {
  const locations = [
    { title: 'Steady' },
    { title: 'Mill Street', metrics: fromFebruary({ calls: 5 }) },
    { title: 'Harbor', metrics: fromFebruary({ mapsMobile: 18 }) },
    { title: 'Brand new', historyStart: '2027-03-01' },
  ];
  t.google.addUser({ email: 'chain@example.test', locations });
  await openOnboarded(page, t, 'chain@example.test', '/score');

  await expect(page.getByText('average of 3 of 4 locations')).toBeVisible();
  const rows = page.getByRole('table', { name: 'Scores by location' }).getByRole('row');
  await expect(rows.nth(1)).toContainText('Mill Street');
  await expect(rows.last()).toContainText('Collecting data');
  await page.getByRole('button', { name: 'Score', exact: true }).click();
  await expect(rows.nth(1)).toContainText('Steady');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Mill Street Score 93' }).click();
  await expect(page.getByRole('img', { name: 'Dominance score: 93 out of 100' })).toBeVisible();
  await expect(
    page.getByText('Calls average 35 a week; your strong weeks reach 70.'),
  ).toBeVisible();
  await page.getByRole('button', { name: 'See calls by day' }).click();
  await expect(page).toHaveURL(/\/metrics\/calls/);
});
