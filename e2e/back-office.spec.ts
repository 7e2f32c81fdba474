import { readFileSync } from 'node:fs';

import { orderCitations } from '../server/test/growth';
import { orderLinks, payOrder } from '../server/test/orders';
import { addAuditedSite } from '../server/test/sites';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { shots } from './support/screenshots';
import { openBackOffice } from './support/staff';

test('staff work an order by keyboard and spreadsheet, and every page is accessible', async ({
  page,
  t,
}) => {
  test.slow();
  async function review(name, height = 900) {
    await expectAccessible(page);
    await shots(page, `office-${name}`, { height });
  }
  const keys = async (...presses) => {
    // The shortcuts' script has run by then.
    await page.waitForLoadState();
    for (const key of presses) await page.keyboard.press(key);
  };
  const { api } = await t.onboard('owner@demo.example');
  const site = await addAuditedSite(t, api);
  await payOrder(t, api, (await orderCitations(api)).orderId);
  await payOrder(t, api, await orderLinks(api, site.id, 3));

  await page.goto('/backoffice');
  await review('sign-in', 500);
  await openBackOffice(page, t);
  await review('queue', 700);
  await keys('j', 'o');
  await expect(page.getByRole('heading', { name: 'Order 1001' })).toBeVisible();

  const status = page.getByRole('status');
  await keys('j', 'x', 'j', 'x', 'b');
  await page.locator('#bulk').getByLabel('State').selectOption('Needs you');
  await keys('Control+Enter');
  await expect(page.getByRole('alert')).toContainText('Tell the customer why');
  await expect(page.getByLabel('Select L1001-2', { exact: true })).toBeChecked();
  await page.getByLabel('Note to customer').fill('Please confirm the code sent to your phone.');
  await review('citations', 1100);
  await keys('Enter');
  await expect(status).toHaveText('Updated 2 lines');

  await page.getByLabel('Show').selectOption('queued');
  await page.getByRole('button', { name: 'Filter' }).click();
  await page.locator('#bulk').getByLabel('State').selectOption('Submitted');
  await page.getByLabel('on every page').check();
  await page.getByRole('button', { name: 'Update selected' }).click();
  await expect(status).toHaveText(/Updated \d{3} lines/);
  await expect(page.getByText('No lines found.')).toBeVisible();

  await keys('g', 'q');
  await page.getByRole('link', { name: 'Order 1002' }).click();
  await page.getByLabel('Rating', { exact: true }).fill('23');
  await page.getByLabel('Provider').fill('Sample Metrics');
  await page.getByRole('button', { name: 'Add rating' }).click();
  await expect(status).toContainText('rating of 23');
  await page.getByLabel('Reason').fill('One publisher withdrew.');
  await page.getByLabel('Amount').fill('149');
  await page.getByRole('button', { name: 'Refund this amount' }).click();
  await expect(status).toContainText('Started a refund of $149.00');
  await review('authority', 1900);

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Export CSV' }).click();
  const edited = readFileSync(await (await download).path(), 'utf8').replace(
    ',,Planned',
    ',family dentist,Planned',
  );
  await page.getByRole('link', { name: 'Import', exact: true }).click();
  await page
    .getByLabel('CSV or xlsx file')
    .setInputFiles({ name: 'lines.csv', mimeType: 'text/csv', buffer: Buffer.from(edited) });
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByRole('cell', { name: 'family dentist' })).toBeVisible();
  await review('import', 700);
  await page.getByRole('button', { name: 'Import 1 line' }).click();
  await page.getByRole('link', { name: 'L1002-1' }).click();
  await expect(page.getByLabel('Anchor')).toHaveValue('family dentist');
  await review('line');

  for (const name of ['Refunds', 'Prices', 'Directories', 'Failed jobs', 'Staff', 'Audit trail']) {
    await keys('g', name[0].toLowerCase());
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    await review(name.split(' ')[0].toLowerCase(), 750);
  }
});
