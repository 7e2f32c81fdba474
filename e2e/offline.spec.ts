import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { shots } from './support/screenshots';
import { openOnboarded } from './support/sign-in';
import { steadyLocation, switchTo, total } from './support/steady-business';

async function openAndSave(page, t, email: string) {
  t.google.addUser({ email, locations: [steadyLocation('North', 1), steadyLocation('South', 2)] });
  await openOnboarded(page, t, email);
  await expect(total(page, 'calls')).toHaveText('84');
  await page.evaluate(() => navigator.serviceWorker.ready);
}

async function expectSavedDashboard(page) {
  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(total(page, 'calls')).toHaveText('84');
  await expect(page.getByText(/^Last updated \w+ \d+, \d{4}, \d+:\d\d/).first()).toBeVisible();
  await expect(page.getByRole('img', { name: 'Views by day' }).locator('svg')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Refresh' })).toBeDisabled();
}

test('in airplane mode the Dashboard shows saved data with its time, and writes are off @check-10', async ({
  page,
  context,
  t,
}) => {
  await openAndSave(page, t, 'plane@example.com');
  await context.setOffline(true);
  await expectSavedDashboard(page);
  await expectAccessible(page);
  await shots(page, 'offline');

  // Another selection's figures must not stand in for ones that were never fetched.
  await switchTo(page, 'South');
  await expect(page.getByText('Not saved on this device')).toBeVisible();
  await switchTo(page, 'Manage groups');
  await expect(page.getByRole('button', { name: 'New group' })).toBeDisabled();

  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'New group' })).toBeEnabled();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(total(page, 'calls')).toHaveText('56');
});

test('it survives two reloads without a server, and recovers by itself', async ({ page, t }) => {
  await openAndSave(page, t, 'down@example.com');
  await t.restart(async () => {
    for (const _ of [1, 2]) {
      await page.reload();
      await expectSavedDashboard(page);
    }
  });
  await expect(page.getByText('You are offline')).toBeHidden();
});

test('saved Google data expires after 30 days', async ({ page, t }) => {
  await openAndSave(page, t, 'old@example.com');
  await t.restart(async () => {
    await page.clock.setSystemTime(Date.now() + 31 * 86_400_000);
    await page.reload();
    await expect(page.getByText('Not saved on this device')).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain('North');
  });
});
