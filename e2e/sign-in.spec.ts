import { expectAccessible } from './support/axe';
import { expect, phone, test } from './support/fixtures';
import { shots } from './support/screenshots';
import { openAs, openOnboarded, passGoogle } from './support/sign-in';
import { steadyLocation, total } from './support/steady-business';

const continueWithGoogle = (page) =>
  page.getByRole('button', { name: 'Continue with Google' }).click();

test('a first sign-in imports both profiles and shows their combined totals @check-1', async ({
  page,
  t,
}) => {
  t.google.addUser({
    email: 'two@example.com',
    locations: [steadyLocation('North', 1), steadyLocation('South', 2)],
  });
  await page.setViewportSize(phone);
  await page.goto('/');
  await expect(page.getByText('We never change your listing')).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'sign-in');
  await continueWithGoogle(page);
  await passGoogle(page, 'two@example.com');

  await expect(page).toHaveURL('/import');
  await expect(page.getByRole('checkbox', { name: 'North' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'South' })).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Import 2 locations' }).click();

  await expect(total(page, 'views')).toHaveText('8,400');
  await expect(total(page, 'calls')).toHaveText('84');
  await expect(total(page, 'websiteClicks')).toHaveText('168');
  await expect(total(page, 'directions')).toHaveText('252');
  await expect(page).toHaveURL('/');
  await expectAccessible(page);
});

test('cancelling stays on Sign-in with a message, and a deep link survives the next try', async ({
  page,
  t,
}) => {
  t.google.addUser({
    email: 'link@example.com',
    locations: [steadyLocation('North', 1), steadyLocation('South', 2)],
  });
  const { locations } = await t.onboard('link@example.com');
  await page.goto(`/metrics/calls?location=${locations[1].id}&days=7`);
  await continueWithGoogle(page);
  await page.getByRole('link', { name: 'link@example.com' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText('Sign-in was cancelled')).toBeVisible();

  await continueWithGoogle(page);
  await passGoogle(page, 'link@example.com');
  await expect(total(page, 'calls')).toHaveText('14');
  await expect(page).toHaveURL('/metrics/calls');
  await expect(page.getByRole('button', { name: 'Switch location: South' })).toBeVisible();
});

test('unticking business access leads to Connect Google, and on to Import', async ({ page, t }) => {
  t.google.addUser({ email: 'wary@example.com', locations: [steadyLocation('North', 1)] });
  await page.goto('/');
  await continueWithGoogle(page);
  await passGoogle(page, 'wary@example.com', { declineScope: true });
  await expect(page).toHaveURL('/connect');
  await expectAccessible(page);
  await shots(page, 'connect');
  await page.getByRole('button', { name: 'Connect Google' }).click();
  await passGoogle(page, 'wary@example.com');
  await expect(page.getByRole('button', { name: 'Import 1 location' })).toBeEnabled();
});

test('an account without profiles offers to switch, and 500 can be searched and chosen', async ({
  page,
  t,
}) => {
  await openAs(page, t, await t.signIn('empty@demo.example'));
  await expect(page.getByText('No business profiles on this Google account')).toBeVisible();
  await page.getByRole('button', { name: 'Switch account' }).click();
  await passGoogle(page, 'agency@demo.example');

  await expect(page.getByRole('button', { name: 'Import 500 locations' })).toBeEnabled();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
  await expectAccessible(page);
  await shots(page, 'import');
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await page.getByRole('searchbox').fill('finch cafe');
  await page.getByRole('checkbox', { name: 'Select all 20 found' }).click();
  await page.getByRole('button', { name: 'Import 20 locations' }).click();
  await expect(page.getByText('20 locations. Choose one')).toBeVisible();
});

test('signing out ends the session and wipes the device', async ({ page, t }) => {
  t.google.addUser({
    email: 'leaver@example.com',
    locations: [steadyLocation('Private Branch', 1)],
  });
  const { api } = await openOnboarded(page, t, 'leaver@example.com');
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('Private Branch');

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  expect(await stored()).not.toMatch(/Private Branch|leaver/);
  await expect(api('GET /me')).rejects.toMatchObject({ code: 'unauthenticated' });
});
