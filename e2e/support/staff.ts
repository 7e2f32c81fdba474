import { expect, type Page } from '@playwright/test';

import type { TestServer } from '../../server/test/server';

/** Signs in to the back office as its administrator, and waits for the queue. */
export async function openBackOffice(page: Page, t: TestServer) {
  await page.goto(`${t.url}/backoffice`);
  await page.getByRole('link', { name: 'Continue with Google' }).click();
  await page.getByRole('link', { name: 'staff@demo.example' }).click();
  await page.getByRole('button', { name: 'Allow' }).click();
  await expect(page.getByRole('heading', { name: 'Queue' })).toBeVisible();
}
