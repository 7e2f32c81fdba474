import { addDays, dayOf } from '../core/src/days';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { shots } from './support/screenshots';
import { openAs, openOnboarded, passGoogle } from './support/sign-in';
import { card, steadyLocation, switchTo, total } from './support/steady-business';

const threeBranches = [
  steadyLocation('North', 1),
  steadyLocation('South', 2),
  steadyLocation('West', 4),
];

test('calls that rise from 0 to 5 are "new" @check-2', async ({ page, t }) => {
  const busyDay = addDays(dayOf(t.clock.now()), -8);
  const metrics = (day) => ({ searchMobile: 10, calls: day === busyDay ? 5 : 0 });
  t.google.addUser({ email: 'new@example.com', locations: [{ metrics }] });
  await openOnboarded(page, t, 'new@example.com');

  await page.getByRole('button', { name: 'Compare' }).click();
  await expect(card(page, 'calls').getByText('new', { exact: true })).toBeVisible();
  // The total, then each period's side of the comparison.
  await expect(card(page, 'calls').getByText(/^\d+$/)).toHaveText(['5', '5', '0']);
  await expect(card(page, 'directions')).toContainText('no change');
  await expectAccessible(page);
});

test('switching from All to one location changes every card and the chart @check-3', async ({
  page,
  t,
}) => {
  t.google.addUser({ email: 'three@example.com', locations: threeBranches });
  await openOnboarded(page, t, 'three@example.com');
  const chart = page.getByRole('img', { name: 'Views by day' });
  await expect(total(page, 'views')).toHaveText('19,600');
  await chart.hover();
  await expect(chart).toContainText(/Search views420Map views280/);
  await expect(chart.locator('svg')).toContainText('600');

  await switchTo(page, 'South');
  await expect(total(page, 'views')).toHaveText('5,600');
  await expect(total(page, 'calls')).toHaveText('56');
  await expect(total(page, 'websiteClicks')).toHaveText('112');
  await expect(total(page, 'directions')).toHaveText('168');
  await chart.hover();
  await expect(chart).toContainText(/Search views120Map views80/);
  await expect(chart.locator('svg')).not.toContainText('600');

  await page.getByRole('radio', { name: '7 days' }).click();
  await page.reload();
  await expect(total(page, 'calls')).toHaveText('14');
});

test('the metric detail sorts its locations, and a custom range keeps its days', async ({
  page,
  t,
}) => {
  t.google.addUser({ email: 'detail@example.com', locations: threeBranches });
  await openOnboarded(page, t, 'detail@example.com');
  await card(page, 'calls').click();
  await expect(page).toHaveURL('/metrics/calls');
  const table = page.getByRole('table', { name: 'By location' });
  await expect(table.getByRole('row')).toHaveText([
    /Location/,
    /West.*112/,
    /South.*56/,
    /North.*28/,
  ]);
  await table.getByRole('button', { name: 'Calls' }).click();
  await expect(table.getByRole('row').nth(1)).toContainText('North');

  await page.getByRole('radio', { name: 'Custom' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('button', { name: 'Prev' }).click();
  await expectAccessible(page);
  await shots(page, 'calendar');
  await dialog.getByRole('button', { name: '10', exact: true }).click();
  await dialog.getByRole('button', { name: '19', exact: true }).click();
  await dialog.getByRole('button', { name: 'Apply' }).click();
  await expect(total(page, 'calls')).toHaveText('70');
  await page.getByRole('button', { name: 'Show table' }).click();
  const days = page.getByRole('table', { name: 'Calls by day' }).getByRole('row');
  await expect(days.nth(1)).toContainText(' 10, ');
  await expect(days.last()).toContainText(' 19, ');
  await expectAccessible(page);

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('a failing location is "Data delayed", and the totals say what they cover', async ({
  page,
  t,
}) => {
  const { locationIds } = t.google.addUser({
    email: 'delayed@example.com',
    locations: threeBranches,
  });
  const recover = t.google.fail({ api: 'performance', location: locationIds[2] }, 'serverError');
  await openOnboarded(page, t, 'delayed@example.com');
  await expect(page.getByText('Data delayed').first()).toBeVisible();
  await expect(page.getByText('Totals cover 2 of 3 locations')).toBeVisible();
  await expect(total(page, 'calls')).toHaveText('84');

  recover();
  t.clock.advance(2 * 60_000);
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(total(page, 'calls')).toHaveText('196');
  await expect(page.getByText('Data delayed')).toHaveCount(0);
});

test('an expired Google grant prompts to reconnect, and keeps the figures', async ({ page, t }) => {
  t.google.addUser({ email: 'expired@example.com', locations: threeBranches });
  const { api } = await t.onboard('expired@example.com');
  t.google.revokeGrant('expired@example.com');
  t.clock.advance(16 * 60_000);
  await api('POST /sync', { body: {} });
  await t.settle();
  await openAs(page, t, api);
  await expect(total(page, 'calls')).toHaveText('196');

  const reconnect = page.getByRole('button', { name: 'Reconnect', exact: true });
  await reconnect.first().click();
  await passGoogle(page, 'expired@example.com');
  await expect(total(page, 'calls')).toHaveText('196');
  await expect(reconnect).toHaveCount(0);
});

test('500 locations stay searchable, with the recent ones first', async ({ page, t }) => {
  test.slow();
  await openOnboarded(page, t, 'agency@demo.example');
  await expect(page.getByText(/Changes cover \d+ of 500 locations/)).toBeVisible();
  await expect(page.getByRole('table', { name: 'By location' })).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'dashboard', { height: 1500 });

  const switcher = page.getByRole('button', { name: 'Switch location' });
  const dialog = page.getByRole('dialog');
  await switcher.click();
  await expect(dialog.getByRole('button', { name: 'All locations' })).toBeVisible();
  expect(await dialog.getByRole('button').count()).toBeLessThan(60);
  await expectAccessible(page);
  await dialog.getByRole('searchbox').fill('tkc-077');
  await page.keyboard.press('Enter');
  await expect(switcher).toContainText('Tin Kettle Coffee');
  await switcher.click();
  await expect(dialog).toContainText(/RecentTin Kettle Coffee[\w ]+TKC-077/);
  await dialog.getByRole('button', { name: 'All locations' }).click();

  await page.getByRole('button', { name: 'Compare' }).click();
  await card(page, 'views').click();
  await expect(page.getByRole('table', { name: 'By location' })).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'metric', { height: 1500 });
});
