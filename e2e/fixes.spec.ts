import { expectAccessible } from './support/axe';
import { button, payAndSeeFixes, shown, siteOwner, SOON } from './support/fixing';
import { expect, test } from './support/fixtures';
import { shots } from './support/screenshots';

const html = async (t, path: string) => (await fetch(t.website.url + path)).text();

test.afterEach(({ t }) => void (t.website.control.intercept = undefined));

test('Fix opens Checkout, and once paid the title is fixed @check-7', async ({ page, t }) => {
  const owner = await siteOwner(page, t);
  const fixedCount = (count: number) => page.getByRole('group', { name: `Fixed: ${count}` });
  await owner.open();
  await expect(fixedCount(0)).toBeVisible();

  await button(page, /Connect your CMS/).click();
  await expect(page.getByLabel('Webhook address')).toHaveValue(t.website.webhook.endpoint);
  await expect(shown(page, t.website.webhook.secret)).toBeVisible();
  await page.getByLabel('Signing secret').fill('a-wrong-secret-of-some-length');
  await button(page, 'Test and connect').click();
  await expect(shown(page, 'Check the secret')).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'connect');
  await page.getByLabel('Signing secret').fill(t.website.webhook.secret);
  await button(page, 'Test and connect').click();
  await expect(shown(page, 'What we can fix here')).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'connected');

  const { issueId } = await owner.find('metaTitle', '/about/');
  await owner.open(`/issues/${issueId}`);
  await page.getByLabel('Proposed value').fill('About Larkspur Family Dental');
  await shots(page, 'issue');
  await button(page, 'Fix').click();
  await expect(page).toHaveURL(/\/checkout\//);
  expect(await html(t, '/about/')).not.toContain('<title>');

  await payAndSeeFixes(page);
  await expect(shown(page, /^Verified on the live page/)).toBeVisible(SOON);
  expect(await html(t, '/about/')).toContain('<title>About Larkspur Family Dental</title>');
  await button(page, 'See the site’s issues').click();
  await expect(fixedCount(1)).toBeVisible();
  await shots(page, 'site', { height: 1100 });

  await owner.open(`/issues/${issueId}`);
  await expect(button(page, 'Undo')).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'receipt');
  await button(page, 'Undo').click();
  await button(page, 'Undo fix').click();
  await expect(button(page, 'Fix')).toBeVisible(SOON);
  expect(await html(t, '/about/')).not.toContain('<title>');
});

test('without a CMS, gives each change to copy and sells nothing', async ({ page, context, t }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const owner = await siteOwner(page, t);
  const { issueId } = await owner.find('metaTitle', '/about/');
  await owner.open(`/issues/${issueId}`);
  await button(page, 'Fix').click();
  await page.getByLabel('New value: Title of /about/').fill('Teeth & <more>');
  await button(page, 'Copy HTML').click();
  await expect(shown(page, 'HTML copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    '<title>Teeth &amp; &lt;more&gt;</title>',
  );
  await expect(button(page, /^Fix \d/)).toHaveCount(0);
  await expectAccessible(page);
  await shots(page, 'manual');
});

test('fixes a selection, asks before overwriting, and retries a failure', async ({ page, t }) => {
  const owner = await siteOwner(page, t);
  await owner.connect({ type: 'other', ...t.website.webhook });
  await owner.open();
  await button(page, 'Fix all').click();
  await page.getByRole('checkbox', { name: /selected/ }).uncheck();
  for (const name of [
    'Title of /contact/',
    'Canonical of /new-patients/',
    'Description of /services/emergency/',
  ]) {
    await page.getByRole('checkbox', { name }).check();
  }
  const title = page.getByLabel('New value: Title of /contact/');
  await title.fill('');
  await button(page, 'Fix 3 values').click();
  await expect(shown(page, /^Write a value/)).toBeVisible();
  await title.fill('Book a dental visit in Alder Falls');
  await expectAccessible(page);
  await shots(page, 'preview');

  t.website.edit('/contact/', 'metaTitle', 'Call us today');
  t.website.control.intercept = async (request) =>
    (await request.clone().text()).includes('"canonical"')
      ? Response.json({ message: 'This page is locked for editing' }, { status: 409 })
      : undefined;
  await button(page, 'Fix 3 values').click();
  await payAndSeeFixes(page);
  await expect(shown(page, 'This page is locked for editing')).toBeVisible(SOON);
  await expect(shown(page, 'Call us today')).toBeVisible(SOON);
  await expect(button(page, 'Fixed (1)')).toBeVisible(SOON);
  await expectAccessible(page);
  await shots(page, 'fixes', { height: 1400 });

  t.website.control.intercept = undefined;
  await button(page, 'Retry').click();
  await button(page, 'Overwrite').click();
  await expect(button(page, 'Fixed (3)')).toBeVisible(SOON);
  expect(await html(t, '/contact/')).toContain('<title>Book a dental visit in Alder Falls');

  await page.context().setOffline(true);
  await expect(button(page, 'Undo').first()).toBeDisabled();
});
