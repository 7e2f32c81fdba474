import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { addAuditedSite } from '../server/test/sites';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { shots } from './support/screenshots';
import { openAs, openOnboarded } from './support/sign-in';

const AUDIT = { timeout: 45_000 };

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const count = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

let users = 0;
async function openAudited(page: Page, t) {
  const { email } = t.google.addUser({ email: `seo${++users}@example.test`, locations: [{}] });
  const { api } = await t.onboard(email);
  const site = await addAuditedSite(t, api);
  await openAs(page, t, api, '/seo');
  return site;
}

test.afterEach(({ t }) => void (t.website.control.intercept = undefined));

test('adds the website from the profiles, and audits it', async ({ page, t }) => {
  await openOnboarded(page, t, 'owner@demo.example', '/seo');
  await expect(page.getByRole('heading', { name: 'Add your website' })).toBeVisible();
  await shots(page, 'empty');
  await button(page, 'Add website').click();
  const address = page.getByRole('textbox', { name: 'Website address' });
  await expect(address).toHaveValue(t.website.url);

  await address.fill(`${t.website.url}/nothing`);
  await button(page, 'Add and run audit').click();
  await expect(shown(page, /^Site unreachable/)).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'add');

  await address.fill(t.website.url);
  await button(page, 'Add and run audit').click();
  await expect(shown(page, '12 pages audited')).toBeVisible(AUDIT);
  await expect(button(page, /Phone number differs/)).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'audit', { height: 1500 });

  await button(page, 'Website actions').click();
  const saving = page.waitForEvent('download');
  await button(page, 'Export issues as CSV').click();
  expect(readFileSync(await (await saving).path(), 'utf8')).toContain('link-broken');
});

test('Run audit is disabled while a crawl is in progress @check-6', async ({ page, t }) => {
  await openAudited(page, t);
  t.website.control.intercept = ({ url }) =>
    url.endsWith('/about/') ? new Promise(() => {}) : undefined;
  await button(page, 'Run audit').click();
  await expect(shown(page, /\d+ pages? read/)).toBeVisible(AUDIT);
  await expect(button(page, 'Run audit')).toBeDisabled();
  await page.reload();
  await expect(button(page, 'Run audit')).toBeDisabled();
  await expectAccessible(page);
  await shots(page, 'running');

  await button(page, 'Cancel audit').click();
  await expect(button(page, 'Run audit')).toBeEnabled();
  await expect(shown(page, '12 pages audited')).toBeVisible();
});

test('edits a proposal, ignores the issue, and sees what the next audit changed', async ({
  page,
  t,
}) => {
  const site = await openAudited(page, t);
  await button(page, /^Page has no title/).click();
  await expect(button(page, /^\/about\//)).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'issues');
  await button(page, /^\/about\//).click();

  await page.getByRole('textbox', { name: 'Proposed value' }).fill('Meet  our dentists ');
  await expect(page.getByRole('group', { name: 'Search result preview' })).toContainText(
    'Meet our dentists',
  );
  await expectAccessible(page);
  await shots(page, 'issue', { height: 1150 });
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Proposed value' })).toHaveValue(
    'Meet our dentists',
  );

  await button(page, 'Ignore this issue').click();
  await expect(button(page, 'Stop ignoring')).toBeVisible();
  await page.goto('/seo');
  await expect(count(page, `Open: ${site.openIssues - 1}`)).toBeVisible();

  t.website.edit('/', 'altText', 'Our office', '/images/office.svg');
  t.website.edit('/', 'metaDescription', null);
  await button(page, 'Run audit').click();
  await expect(count(page, 'Fixed: 1')).toBeVisible(AUDIT);
  await expect(button(page, /^Newly fixed/)).toBeVisible();
  await shots(page, 'changed', { height: 1100 });
  await button(page, /^New 1/).click();
  await expect(button(page, /^Home page/)).toContainText(/description/i);
});

test('is read-only offline, and can be removed', async ({ page, context, t }) => {
  await openAudited(page, t);
  await expect(button(page, 'Run audit')).toBeEnabled();
  await context.setOffline(true);
  await expect(button(page, 'Run audit')).toBeDisabled();
  await expect(shown(page, '12 pages audited')).toBeVisible();
  await context.setOffline(false);

  await button(page, 'Website actions').click();
  await button(page, 'Website settings').click();
  await expect(page.getByRole('switch', { name: 'Audit every week' })).toBeChecked();
  await expectAccessible(page);
  await shots(page, 'settings');
  await button(page, 'Remove website').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove website' }).click();
  await expect(page.getByRole('heading', { name: 'Add your website' })).toBeVisible();
});
