import { fixer } from '../server/test/fixes';
import { orderLinks, passMinutes } from '../server/test/orders';
import { addAuditedSite } from '../server/test/sites';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { shots } from './support/screenshots';
import { openAs } from './support/sign-in';

let owner;

async function ownerWithSite(t) {
  const { api } = await t.onboard('owner@demo.example');
  return { api, site: await addAuditedSite(t, api) };
}

test.beforeEach(async ({ t }) => {
  owner ??= await ownerWithSite(t);
});

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

test(
  'a cancelled checkout is pending, fails after 30 minutes, and runs no fix',
  { tag: '@check-8' },
  async ({ page, t }) => {
    const { api, site } = owner;
    await fixer(t, api, site.id).connect({ type: 'other', ...t.website.webhook });
    await openAs(page, t, api, `/seo/${site.id}/fixes/new?type=metaTitle`);
    await page.getByRole('button', { name: /^Fix \d+ values?/ }).click();
    await expect(page.getByRole('heading', { name: 'SEO auto-fix' })).toBeVisible();
    await shots(page, 'checkout');
    await page.getByRole('button', { name: 'Pay $49.00' }).click();

    await expect(page.getByText('stand-in for Square')).toBeVisible();
    await page.goBack();
    await expect(shown(page, 'Payment not completed')).toBeVisible();
    await expect(shown(page, 'Pending')).toBeVisible();

    await passMinutes(t, 30);
    await expect(shown(page, 'Payment failed')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Try again: pay $49.00' })).toBeEnabled();
    await expectAccessible(page);
    await shots(page, 'checkout-failed');
    await page.goto('/orders');
    await expect(shown(page, 'Failed')).toBeVisible();

    await t.sweep('sweep-fixes');
    expect(t.website.received).toEqual([]);
    expect(await fixer(t, api, site.id).site()).toMatchObject({ fixedIssues: 0 });
  },
);

test('a declined card, then a payment whose webhook is lost, end in a receipt', async ({
  page,
  t,
}) => {
  await openAs(page, t, owner.api, `/checkout/${await orderLinks(owner.api, owner.site.id)}`);
  await page.getByRole('button', { name: 'Pay $298.00' }).click();
  await page.getByRole('button', { name: 'Decline' }).click();
  await page.getByRole('button', { name: 'Leave' }).click();
  await expect(shown(page, 'The card was declined')).toBeVisible();

  t.square.behave({ holdsWebhooks: true });
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('button', { name: 'Pay', exact: true }).click();
  await expect(shown(page, 'Payment received')).toBeVisible();
  await shots(page, 'checkout-paid');

  await page.getByRole('button', { name: 'View receipt' }).click();
  await expect(page.getByRole('link', { name: 'Square’s receipt' })).toBeVisible();
  await expect(shown(page, '$298.00 paid')).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'order');

  await page.goto('/settings');
  await page.getByRole('button', { name: /^Orders/ }).click();
  await expect(page.getByRole('button', { name: /Authority boost.*Paid/ })).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'orders');
});
