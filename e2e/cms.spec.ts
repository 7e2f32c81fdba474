import { startWebflow } from '@local-seo/standins/webflow/webflow';

import { canRunWordPress, startWordPress } from '../wordpress-plugin/test/wordpress';
import { expectAccessible } from './support/axe';
import { button, payAndSeeFixes, shown, siteOwner, SOON } from './support/fixing';
import { expect, test } from './support/fixtures';
import { shots } from './support/screenshots';

let wp, webflow;

test.use({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
  async serverOptions({}, provide) {
    webflow ??= await startWebflow();
    if (canRunWordPress('Connecting WordPress')) wp ??= await startWordPress({ connector: false });
    await provide({ origins: [webflow.url, ...(wp ? [wp.url] : [])] });
  },
});

test.afterAll(() => Promise.all([webflow?.close(), wp?.close()]));

test('connects WordPress through its approval page, and notices the plugin', async ({
  page,
  t,
}) => {
  test.skip(!wp, 'WordPress is not installed');
  test.slow();
  await (await siteOwner(page, t, wp.url)).open('/cms');
  await expect(shown(page, 'It looks like WordPress.')).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'wordpress');
  await button(page, 'Approve in WordPress').click();

  // The page moves the focus a moment after it loads, which would cut typing short.
  await expect(page.locator('#user_login')).toBeFocused(SOON);
  await page.locator('#user_login').fill(wp.username);
  await page.locator('#user_pass').fill('sample-password');
  await button(page, 'Log In').click();
  await button(page, /^Yes, I approve/).click(SOON);
  await expect(shown(page, 'Add the connector plugin')).toBeVisible(SOON);
  await expect(page).toHaveURL(/\/cms$/);
  await expectAccessible(page);
  await shots(page, 'plugin');

  const saving = page.waitForEvent('download');
  await button(page, 'Download plugin').click();
  await wp.installPlugin(await (await saving).path());
  await expect(shown(page, 'What we can fix here')).toBeVisible(SOON);
});

test('a Webflow fix awaits publish until it is allowed', async ({ page, t }) => {
  const owner = await siteOwner(page, t, webflow.url);
  await owner.connect({ type: 'webflow', ...webflow.api });
  await owner.open('/fixes/new?type=altText');
  await page.getByLabel(/^New value/).fill('A potter’s wheel');
  await expect(page.getByRole('checkbox', { name: /Publish the changed/ })).not.toBeChecked();
  await shots(page, 'webflow');
  await button(page, 'Fix 1 value').click();
  await payAndSeeFixes(page);
  await expect(button(page, 'Awaiting publish (1)')).toBeVisible(SOON);
  expect(webflow.publishes).toEqual([]);
  await shots(page, 'awaiting-publish');

  await button(page, 'Publish page').click();
  await button(page, 'Publish').click();
  await expect(button(page, 'Fixed (1)')).toBeVisible(SOON);
});
