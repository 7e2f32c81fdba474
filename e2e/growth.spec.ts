import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { DAY } from '../server/src/platform/clock';
import { addAuditedSite } from '../server/test/sites';
import { expectAccessible } from './support/axe';
import { expect, phone, test } from './support/fixtures';
import { shots } from './support/screenshots';
import { openAs, openOnboarded } from './support/sign-in';
import { openBackOffice } from './support/staff';

const branch = (title: string, lines: string[], phone: string | null) => ({
  title,
  phone,
  address: { lines, town: 'Salem', region: 'OR', postalCode: '97301' },
  categories: [{ id: 'dentist', name: 'Dentist' }],
});
const north = branch('Maple Dental North', ['12 Main Street', 'Suite 4'], '(503) 555-0142');
const south = branch('Maple Dental South', ['80 River Road'], null);

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

async function review(page: Page, name: string, height?: number) {
  await expectAccessible(page);
  await shots(page, name, { height });
}

async function openWithSite(page: Page, t, email: string) {
  t.google.addUser({ email, locations: [north] });
  const { api } = await t.onboard(email);
  await addAuditedSite(t, api);
  await openAs(page, t, api, '/growth');
}

/** Pays, returns to Growth, and opens the order in the back office in a second tab. */
async function payAndOpenOrder(page: Page, t) {
  await button(page, 'Go to checkout').click();
  await button(page, /^Pay \$/).click();
  await button(page, 'Pay').click();
  await expect(page.getByText('Payment received')).toBeVisible();
  const orderId = /checkout\/([\w-]+)/.exec(page.url())![1];
  await t.settle();
  await button(page, 'See the work').click();

  const staff = await page.context().newPage();
  await openBackOffice(staff, t);
  const orderUrl = `${t.url}/backoffice/orders/${orderId}`;
  return {
    staff,
    orderUrl,
    async fill(line: number, fields: Record<string, string>) {
      await staff.goto(orderUrl);
      await staff.getByRole('link', { name: new RegExp(`^L\\d+-${line}$`) }).click();
      for (const [label, value] of Object.entries(fields)) {
        const field = staff.getByLabel(label, { exact: true });
        await (label === 'State' ? field.selectOption(value) : field.fill(value));
      }
      await button(staff, 'Save').click();
      await staff.waitForURL(orderUrl);
    },
  };
}

async function refresh(page: Page, t) {
  await t.settle();
  await page.bringToFront();
  await page.reload();
}

test('citations: two locations in one checkout, an import, a mismatch and a question @growth', async ({
  page,
  t,
}) => {
  t.google.addUser({ email: 'citations@example.com', locations: [north, south] });
  await openOnboarded(page, t, 'citations@example.com', '/growth');
  await expect(shown(page, /promise no ranking/)).toBeVisible();
  await review(page, 'cards');
  await button(page, 'Buy citations').click();
  await expect(page.getByRole('heading', { name: /^1\d\d matching directories$/ })).toBeVisible();
  await review(page, 'buy-citations', 1500);

  await button(page, 'Go to checkout').click();
  await expect(page.getByRole('alert')).toContainText('Maple Dental South: Enter the phone number');
  await button(page, 'Edit Maple Dental South').click();
  await page.getByLabel('Phone').fill('503 555 0177');
  await page.getByLabel('Monday hours').fill('9-5');
  await button(page, 'Use these details').click();
  await expect(shown(page, /Write it like/)).toBeVisible();
  await review(page, 'details');
  await page.getByLabel('Monday hours').fill('10am-4pm');
  await button(page, 'Use these details').click();
  await expect(shown(page, /Mon 10:00–16:00/)).toBeVisible();

  await page
    .getByRole('checkbox', { name: /^Select all/ })
    .last()
    .click();
  for (const name of ['Manta', 'Superpages', 'Yelp']) {
    await page.getByRole('searchbox', { name: 'Search directories' }).fill(name);
    await page.getByRole('checkbox', { name: new RegExp(`^${name}`) }).click();
  }
  await expect(shown(page, /^6 listings ×/)).toBeVisible();
  await page.getByRole('checkbox', { name: /are correct/ }).click();
  const { staff, orderUrl, fill } = await payAndOpenOrder(page, t);
  await expect(shown(page, '0 of 6')).toBeVisible();

  await staff.goto(orderUrl);
  const download = staff.waitForEvent('download');
  await staff.getByRole('link', { name: 'Export CSV' }).click();
  const exported = await readFile(await (await download).path(), 'utf8');
  expect(exported).toContain('503 555 0177');
  const listing = {
    title: north.title,
    address: '12 Main St #4, Salem, OR 97301',
    phone: '503.555.0142',
  };
  const urls = [listing, { ...listing, phone: '(503) 555-0124' }].map((one) =>
    t.publishers.publish('listing', one),
  );
  const filled = urls.reduce((csv, url) => csv.replace('Queued,,', `Queued,${url},`), exported);
  await staff.getByRole('link', { name: 'Import' }).click();
  await staff
    .getByLabel('CSV or xlsx file')
    .setInputFiles({ name: 'lines.csv', mimeType: 'text/csv', buffer: Buffer.from(filled) });
  await button(staff, 'Preview').click();
  await button(staff, 'Import 2 lines').click();
  await staff.waitForURL(orderUrl);
  await fill(3, {
    State: 'Needs you',
    'Note to customer': 'Yelp is calling with a code. What is it?',
  });

  await refresh(page, t);
  await expect(shown(page, '1 of 3 live · 50% consistent')).toBeVisible();
  await review(page, 'citations');
  await page.getByRole('button', { name: /^Maple Dental North/ }).click();
  await expect(page.getByRole('group', { name: 'Manta' })).toContainText(/Live.*Checked/);
  await expect(page.getByRole('group', { name: 'Superpages' })).toContainText(
    /Mismatch.*Your phone\(503\) 555-0142Superpages shows\(503\) 555-0124/,
  );
  await review(page, 'listings', 1400);

  await button(page, 'Answer').click();
  await page.getByLabel('Your answer').fill('It is 4821.');
  await button(page, 'Send').click();
  await expect(page.getByRole('group', { name: 'Yelp' })).toContainText('Queued');
  await staff.reload();
  await expect(staff.getByText('It is 4821.')).toBeVisible();
});

test('authority: a link goes live, is lost, and is refunded @growth', async ({ page, t }) => {
  await openWithSite(page, t, 'links@example.com');
  await button(page, 'Buy links').click();
  await page.getByLabel('Page', { exact: true }).fill('https://elsewhere.example/');
  await button(page, 'Go to checkout').click();
  await expect(shown(page, /^Enter a page of/)).toBeVisible();
  await page.getByLabel('Page', { exact: true }).fill('/services');
  await review(page, 'buy-links');
  const { staff, orderUrl, fill } = await payAndOpenOrder(page, t);

  const post = {
    title: 'Choosing a family dentist',
    target: `${t.website.url}/services/`,
    anchor: 'a Salem dentist',
    rel: 'sponsored',
  };
  const url = t.publishers.publish('post', post);
  await fill(1, { URL: url, 'Domain rating': '48', 'Rating provider': 'Ahrefs' });
  for (const [day, rating] of [
    ['2025-01-10', '11'],
    ['2025-02-10', '14'],
  ]) {
    await staff.getByLabel('Rating', { exact: true }).fill(rating);
    await staff.getByLabel('Provider', { exact: true }).fill('Ahrefs');
    await staff.getByLabel('Measured on').fill(day);
    await button(staff, 'Add rating').click();
    await expect(staff.getByRole('cell', { name: rating, exact: true })).toBeVisible();
  }
  await refresh(page, t);
  const link = page.getByRole('group', { name: post.title });
  await expect(link).toContainText(
    /Live.*\/services.*a Salem dentist.*sponsored.*48 \(Ahrefs.*Checked/,
  );
  await expect(button(page, /^Order \d+/)).toContainText('Complete');
  await expect(shown(page, /Up 3 since Jan 10, 2025/)).toBeVisible();
  await review(page, 'links', 1400);

  t.publishers.change(url, { condition: 'gone' });
  for (const days of [7, 1, 1]) {
    t.clock.advance(days * DAY);
    await t.sweep('sweep-proofs');
  }
  await refresh(page, t);
  await expect(link).toContainText(/Lost.*back with our staff/);
  await shots(page, 'lost', { height: 1100 });

  await staff.context().clearCookies({ path: '/backoffice' });
  await openBackOffice(staff, t);
  await staff.locator(`a[href="${new URL(orderUrl).pathname}"]`).click();
  await staff.getByLabel('Reason, which the customer sees').fill('The publisher closed.');
  await staff.locator('button[value=all]').click();
  await expect(staff.getByText('The publisher closed.').first()).toBeVisible();
  await refresh(page, t);
  await expect(button(page, /^Order \d+/)).toContainText('Refunded');
  await page.getByRole('button', { name: /^Alerts/ }).click();
  await expect(shown(page, 'A link was lost')).toBeVisible();
});

test('content: a brief, a change, an approval and a published page @growth', async ({
  page,
  t,
}) => {
  await page.setViewportSize(phone);
  await openWithSite(page, t, 'content@example.com');
  await button(page, 'Buy content').click();
  const title = 'A child’s first visit to the dentist';
  await page.getByLabel('Topic or working title').fill(title);
  await page.getByLabel('Brief').fill('For nervous parents in Salem. Mention Saturdays.');
  await review(page, 'buy-content');
  const { fill } = await payAndOpenOrder(page, t);

  await fill(1, { Draft: 'Bring them early.' });
  await refresh(page, t);
  await expect(shown(page, '1 draft needs your answer.')).toBeVisible();
  await button(page, new RegExp(`^${title}`)).click();
  await button(page, 'Ask for changes').click();
  await page.getByLabel('What should change?').fill('Saturdays are missing.');
  await button(page, 'Send').click();
  await expect(shown(page, 'Changes requested')).toBeVisible();

  const text =
    'Bring your child before their first birthday.\n\nWe are open on Saturday mornings too.';
  await fill(1, { Draft: text });
  await refresh(page, t);
  await expect(shown(page, /open on Saturday mornings/)).toBeVisible();
  await review(page, 'draft');
  await button(page, 'Approve draft').click();
  await button(page, 'Approve').click();
  await expect(shown(page, 'Our staff publish it next.')).toBeVisible();

  await fill(1, { URL: t.publishers.publish('piece', { title, text }) });
  await t.settle();
  await page.goto('/growth');
  await expect(button(page, new RegExp(`^${title}`))).toContainText(
    /Blog post · .* · \w+ \d+, \d{4}.*\/piece\/\d+Published/,
  );
  await review(page, 'content');
});

test('in airplane mode Buy is disabled @check-10', async ({ page, context, t }) => {
  t.google.addUser({ email: 'plane@example.com', locations: [north] });
  await openOnboarded(page, t, 'plane@example.com', '/growth');
  await expect(button(page, 'Buy citations')).toBeEnabled();
  await context.setOffline(true);
  await expect(shown(page, /^Last updated/)).toBeVisible();
  for (const product of ['citations', 'links', 'content']) {
    await expect(button(page, `Buy ${product}`)).toBeDisabled();
  }

  await context.setOffline(false);
  await button(page, 'Buy citations').click();
  await expect(button(page, 'Go to checkout')).toBeEnabled();
  await context.setOffline(true);
  await expect(button(page, 'Go to checkout')).toBeDisabled();
});
