import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { shots } from './support/screenshots';
import { openAs, openOnboarded, passGoogle } from './support/sign-in';
import { steadyLocation, total } from './support/steady-business';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('invites a client who sees only their group, until they are removed @agency', async ({
  page,
  t,
  browser,
}) => {
  const locations = [
    { ...steadyLocation('Harbour Bakery', 1), storeCode: '007' },
    { ...steadyLocation('Mill Lane Bakery', 2), storeCode: '008' },
    steadyLocation('Other Client', 10),
  ];
  t.google.addUser({ email: 'agency@example.com', name: 'Sample Agency', locations });
  t.google.addUser({ email: 'client@example.com', name: 'Sample Client' });
  await openOnboarded(page, t, 'agency@example.com', '/settings');

  await page.getByRole('button', { name: 'Groups' }).click();
  await page
    .getByRole('button', { name: /New group|Create/ })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Bakeries');
  await button(page, 'Fill from a list').click();
  await page
    .getByRole('textbox', { name: 'Store codes or names' })
    .fill('7\nmill lane bakery\nNowhere');
  await button(page, 'Preview').click();
  await expect(page.getByText('2 of 3 lines matched.')).toBeVisible();
  await shots(page, 'group-list');
  await button(page, 'Add 2 locations').click();
  await button(page, 'Create group').click();
  await expect(page.getByText('Group saved')).toBeVisible();

  await page.goto('/settings/team');
  await button(page, 'Invite').click();
  await page.getByRole('textbox', { name: 'Who is it for?' }).fill('The bakery');
  await page.getByRole('switch', { name: 'Only some groups' }).click();
  await button(page, 'Make a link').click();
  await expect(page.getByText('Choose at least one group.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Bakeries' }).click();
  await expectAccessible(page);
  await shots(page, 'invite');
  await button(page, 'Make a link').click();
  const link = await page.getByRole('textbox', { name: 'Link' }).inputValue();

  const client = await (await browser.newContext()).newPage();
  await client.goto(link);
  await expect(client.getByText('Join Sample Agency’s workspace')).toBeVisible();
  await expectAccessible(client);
  await shots(client, 'invitation');
  await button(client, 'Continue with Google').click();
  await passGoogle(client, 'client@example.com', { declineScope: true });
  await button(client, 'Join workspace').click();
  await expect(total(client, 'calls')).toHaveText('84');
  await expect(client.getByText('Other Client')).toHaveCount(0);
  await client.getByRole('button', { name: 'Switch location' }).click();
  await shots(client, 'workspace-switcher');

  await page.reload();
  await expect(page.getByText('Responder · Bakeries')).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'team');
  await page.getByRole('button', { name: 'Sample Client' }).click();
  await button(page, 'Remove').click();
  await page.getByRole('dialog').last().getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText('Member removed')).toBeVisible();
  await client.reload();
  await expect(client.getByRole('button', { name: 'Connect Google' })).toBeVisible();
  await client.goto(link);
  await expect(client.getByText('This link no longer works')).toBeVisible();

  await page.goto('/settings/activity');
  await expect(page.getByText('Sample Agency removed Sample Client')).toBeVisible();
  await shots(page, 'activity');
  await client.context().close();
});

test('makes an API token that reads figures, and revokes it', async ({ page, t }) => {
  await openAs(page, t, await t.signIn('empty@demo.example'), '/settings/api-tokens');
  await button(page, 'New token').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Spreadsheet');
  await button(page, 'Make token').click();
  const token = await page.getByRole('textbox', { name: 'Token' }).inputValue();
  const status = async () =>
    (await fetch(`${t.url}/api/v1/performance`, { headers: { authorization: `Bearer ${token}` } }))
      .status;
  expect(await status()).toBe(200);

  await page.reload();
  await expect(page.getByText(/Used /)).toBeVisible();
  await shots(page, 'api-tokens');
  await button(page, 'Revoke').click();
  await page.getByRole('dialog').last().getByRole('button', { name: 'Revoke' }).click();
  await expect.poll(status).toBe(401);
});
