import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { shots } from './support/screenshots';
import { openOnboarded, passGoogle } from './support/sign-in';
import { steadyLocation, switchTo, total } from './support/steady-business';

const locations = [
  steadyLocation('North', 1),
  steadyLocation('South', 2),
  steadyLocation('West', 4),
];

const press = (page, name: string | RegExp) => page.getByRole('button', { name }).click();
const openTab = (page, name: string) => page.getByRole('tab', { name }).click();

async function actOn(page, title: string, action: string) {
  await press(page, `Actions for ${title}`);
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

test('deleting a location drops the combined totals @check-11', async ({ page, t }) => {
  t.google.addUser({ email: 'delete@example.com', locations });
  await openOnboarded(page, t, 'delete@example.com');
  await expect(total(page, 'calls')).toHaveText('196');
  await switchTo(page, 'West');

  await press(page, 'Settings');
  await press(page, /^Locations \d/);
  await expectAccessible(page);
  await shots(page, 'locations');
  await actOn(page, 'West', 'Delete');
  await expectAccessible(page);
  await press(page, 'Delete location');
  await expect(page.getByRole('radio', { name: 'Active (2)' })).toBeVisible();

  await openTab(page, 'Dashboard');
  await expect(page.getByRole('button', { name: 'Switch location: All locations' })).toBeVisible();
  await expect(total(page, 'calls')).toHaveText('84');
});

test('an archived location leaves the totals until it is restored', async ({ page, t }) => {
  t.google.addUser({ email: 'archive@example.com', locations });
  await openOnboarded(page, t, 'archive@example.com', '/settings/locations');
  await actOn(page, 'North', 'Archive');
  await expect(page.getByRole('radio', { name: 'Archived (1)' })).toBeVisible();
  await openTab(page, 'Dashboard');
  await expect(total(page, 'calls')).toHaveText('168');

  await page.goto('/settings/locations');
  await page.getByRole('radio', { name: 'Archived (1)' }).click();
  await actOn(page, 'North', 'Restore');
  await expect(page.getByText('Nothing is archived')).toBeVisible();
  await openTab(page, 'Dashboard');
  await expect(total(page, 'calls')).toHaveText('196');
});

test('a group is created, totalled, renamed and deleted', async ({ page, t }) => {
  t.google.addUser({ email: 'groups@example.com', locations });
  await openOnboarded(page, t, 'groups@example.com', '/settings/groups');
  const name = page.getByRole('textbox', { name: 'Name', exact: true });
  await press(page, 'New group');
  await press(page, 'Create group');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await name.fill('Coast');
  await page.getByRole('checkbox', { name: 'North' }).click();
  await page.getByRole('checkbox', { name: 'West' }).press('Space');
  await expectAccessible(page);
  await shots(page, 'group');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Create group');
  await expect(page.getByRole('button', { name: 'Coast 2 locations' })).toBeVisible();

  await openTab(page, 'Dashboard');
  await switchTo(page, 'Coast');
  await expect(total(page, 'calls')).toHaveText('140');

  await switchTo(page, 'Manage groups');
  await press(page, 'Coast 2 locations');
  await name.fill('Seaside');
  await press(page, 'Save group');
  await press(page, 'Seaside 2 locations');
  await press(page, /^Delete$/);
  await press(page, 'Delete group');
  await expect(page.getByText('No groups yet')).toBeVisible();
  await openTab(page, 'Dashboard');
  await expect(total(page, 'calls')).toHaveText('196');
});

test('a second Google account is added, allowed to reply and disconnected', async ({ page, t }) => {
  t.google.addUser({ email: 'first@example.com', locations });
  t.google.addUser({ email: 'second@example.com', locations: [steadyLocation('East', 8)] });
  const { api } = await openOnboarded(page, t, 'first@example.com', '/settings/google');
  await press(page, 'Add another Google account');
  await passGoogle(page, 'second@example.com');
  await press(page, 'Import 1 location');
  await expect(total(page, 'calls')).toHaveText('420');

  await press(page, 'Settings');
  await page.getByRole('button', { name: /^Google accounts/ }).click();
  await page.getByRole('switch', { name: 'Allow replies' }).nth(1).click();
  await expect(page.getByText('Allowed since')).toBeVisible();
  expect(await api('GET /connections')).toMatchObject([
    { email: 'first@example.com', repliesAllowedAt: null },
    { email: 'second@example.com', repliesAllowedAt: expect.any(String) },
  ]);
  await expectAccessible(page);
  await shots(page, 'settings', { height: 1500 });

  await actOn(page, 'second@example.com', 'Disconnect');
  await press(page, 'Disconnect');
  await expect(page.getByRole('switch', { name: 'Allow replies' })).toHaveCount(1);
});

test('an unknown address says so, and leads back', async ({ page, t }) => {
  await openOnboarded(page, t, 'owner@demo.example', '/no/such/screen');
  await press(page, 'Go to the Dashboard');
  await expect(total(page, 'views')).toBeVisible();
  await shots(page, 'owner');

  // The Dashboard stays mounted beneath another tab.
  await openTab(page, 'Score');
  await expect(page).toHaveURL('/score');
  await expectAccessible(page);
});

test('a mistyped link says so, and a reload asks before it loses typing', async ({ page, t }) => {
  await openOnboarded(page, t, 'owner@demo.example', '/seo/not-an-id');
  await expect(page.getByText('This link is cut short or mistyped.')).toBeVisible();

  await page.goto('/settings/replies');
  await page.getByLabel('Sign-off').click();
  await page.getByLabel('Sign-off').fill('The team');
  await expect(page.getByRole('button', { name: 'Save reply settings' })).toBeVisible();
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await expect(page.getByLabel('Sign-off')).toHaveValue('The team');
});
