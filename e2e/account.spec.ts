import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';

import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { shots } from './support/screenshots';
import { openOnboarded, passGoogle } from './support/sign-in';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('signs in with Apple, is asked to connect Google, and links it', async ({ page, t }) => {
  t.google.addUser({ email: 'second@example.com' });
  await page.goto('/');
  await button(page, 'Continue with Apple').click();
  await page.getByRole('checkbox', { name: 'Hide my email' }).check();
  await button(page, 'Continue').click();
  await expect(button(page, 'Connect Google')).toBeVisible();

  await page.goto('/settings/account');
  await expect(page.getByText('@privaterelay.appleid.com')).toBeVisible();
  await button(page, 'Continue with Google').click();
  await passGoogle(page, 'second@example.com');
  await expect(page.getByText('second@example.com')).toBeVisible();
});

test('revokes a device, exports the data and deletes a shared workspace with the account', async ({
  page,
  t,
}) => {
  t.google.addUser({ email: 'leaving@example.com', name: 'Sample Owner', locations: [{}] });
  const otherDevice = await t.signIn('leaving@example.com');
  const { api } = await openOnboarded(page, t, 'leaving@example.com', '/settings/account');
  await t.join(api, 'viewer');

  await expect(button(page, 'Revoke')).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'account');
  await button(page, 'Revoke').click();
  await expect(page.getByText('Device signed out')).toBeVisible();
  await expect(otherDevice('GET /me')).rejects.toMatchObject({ status: 401 });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export my data').click(),
  ]);
  expect(Object.keys(unzipSync(readFileSync(await download.path())))).toContain('you/users.jsonl');

  await button(page, 'Delete account').click();
  await page.getByRole('textbox').fill('Delete ');
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'for everyone' }).click();
  await shots(page, 'delete-account');
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Continue with Google')).toBeVisible();
  await expect(api('GET /me')).rejects.toMatchObject({ status: 401 });
});
