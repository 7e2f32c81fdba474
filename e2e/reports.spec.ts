import { readFileSync } from 'node:fs';

import { canReadPdfs, pdfText, sampleLogo } from '../server/test/reports';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { shots } from './support/screenshots';
import { openAs } from './support/sign-in';
import { steadyLocation, switchTo } from './support/steady-business';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name });

async function download(page, control) {
  const [file] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

async function upload(page, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a logo').click();
  await (await chooser).setFiles({ name, mimeType: 'image/png', buffer });
}

test('delivers a branded client report as a PDF, a link and an email @agency', async ({
  page,
  t,
  browser,
}) => {
  test.skip(!canReadPdfs, 'Poppler is not installed');
  test.slow();
  const titles = ['Harbour Bakery', 'Mill Lane Bakery', 'Other Client'];
  const profiles = titles.map((title, index) => steadyLocation(title, index + 1));
  t.google.addUser({ email: 'agency@example.com', locations: profiles });
  const { api, locations } = await t.onboard('agency@example.com');
  const ids = locations.map(({ id }) => id);
  await api('POST /groups', { body: { name: 'Bakeries', locationIds: ids.slice(0, 2) } });
  await api('POST /groups', { body: { name: 'Others', locationIds: ids.slice(2) } });

  await openAs(page, t, api, '/settings/branding');
  await upload(page, 'notes.png', Buffer.from('not a picture'));
  await expect(page.getByText(/^Use a PNG, JPEG/)).toBeVisible();
  await upload(page, 'logo.png', await sampleLogo().png().toBuffer());
  await expect(button(page, 'Change logo')).toBeVisible();
  await field(page, 'Agency name').fill('Sample Agency');
  await field(page, 'Colour').fill('0b6e5f');
  await button(page, 'Save').click();
  await expect(page.getByText('Branding saved')).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'branding');

  await page.goto('/');
  await button(page, 'Report').click();
  await expect(button(page, 'New link')).toBeDisabled();
  await switchTo(page, 'Bakeries');
  const pdf = await download(page, button(page, 'Download PDF'));
  expect(pdfText(pdf.bytes)).toMatch(/Sample Agency.*Bakeries.*8,400 84 168 252/);
  expect((await download(page, button(page, 'All 2 groups (zip)'))).name).toMatch(/\.zip$/);

  await button(page, 'Schedule').click();
  await field(page, 'Send to').fill('baker@example.com');
  await shots(page, 'report-email');
  await button(page, 'Schedule email').click();
  await button(page, 'Actions for baker@example.com').click();
  await button(page, 'Send me a copy now').click();
  await expect(page.getByText('Sent to agency@example.com')).toBeVisible();

  await button(page, 'New link').click();
  await field(page, 'Who is it for?').fill('The baker');
  await shots(page, 'report-link');
  await button(page, 'Make the link').click();
  const link = await field(page, 'Link').inputValue();

  const client = await (await browser.newContext()).newPage();
  await client.goto(link);
  await expect(client.getByRole('heading', { name: 'Bakeries' })).toBeVisible();
  await expect(client.getByRole('cell', { name: 'Mill Lane Bakery' })).toBeVisible();
  await expect(client.getByText('Other Client')).toHaveCount(0);
  await expectAccessible(client);
  await shots(client, 'client-report', { height: 2000 });
  const theirs = await download(client, client.getByRole('link', { name: 'Download PDF' }));
  expect(pdfText(theirs.bytes)).toBe(pdfText(pdf.bytes));

  await page.reload();
  await expect(page.getByText(/^Opened /)).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'reports', { height: 1100 });
  await button(page, 'Actions for The baker').click();
  await button(page, 'Revoke').click();
  await page
    .getByRole('dialog', { name: /^Revoke/ })
    .getByRole('button', { name: 'Revoke' })
    .click();
  await expect(page.getByText('Link revoked')).toBeVisible();
  await client.reload();
  await expect(client.getByText('This link no longer works')).toBeVisible();

  await t.query(`update report_emails set due_at = created_at`);
  await t.sweep('sweep-report-emails');
  await client.goto(t.mail.url);
  await client.getByRole('link', { name: 'To baker@example.com' }).click();
  await shots(client, 'report-mail');
  await client.getByRole('link', { name: 'Unsubscribe' }).click();
  await button(client, 'Unsubscribe').click();
  await expect(client.getByRole('heading', { name: 'You are unsubscribed' })).toBeVisible();
  await client.context().close();
});
