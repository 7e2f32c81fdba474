import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { shots } from './support/screenshots';
import { openOnboarded } from './support/sign-in';

test('smoke', async ({ page, t }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'sign-in');
  await openOnboarded(page, t, 'owner@demo.example');
  await page.getByRole('button', { name: 'Switch location' }).click();
  await expectAccessible(page);
  await shots(page, 'shell');
});
