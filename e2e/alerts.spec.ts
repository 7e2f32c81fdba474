import { addDays } from '@local-seo/core/days';

import { HOUR } from '../server/src/platform/clock';
import { expectAccessible } from './support/axe';
import { expect, phone, test } from './support/fixtures';
import { shots } from './support/screenshots';
import { openAs, openOnboarded } from './support/sign-in';

test.use({ serverOptions: { now: '2027-03-17T09:00:00Z' }, viewport: phone });

const WEEK = '2027-03-08';
const views = { searchMobile: 40, mapsMobile: 20 };
const clicksFalling = (day) => ({
  ...views,
  websiteClicks: { [addDays(WEEK, -1)]: 50, [WEEK]: 20 }[day],
});

test(
  'a swing raises one alert, and its push opens the metric',
  { tag: '@check-9' },
  async ({ page, t }) => {
    const email = 'swing@example.test';
    const { locationIds } = t.google.addUser({ email, locations: [{ title: 'Mill Street' }, {}] });
    const { api } = await t.onboard(email);
    const token = 'ExponentPushToken[phone]';
    await api('PUT /push-token', { body: { token } });
    await openAs(page, t, api, '/settings/notifications');
    await expect(page.getByLabel('Swing threshold')).toHaveValue('30');

    const others = { calls: 4, directions: 5 };
    t.google.changeLocation(locationIds[0], {
      metrics: (day) => ({ ...others, ...clicksFalling(day) }),
    });
    for (const _ of ['the sync', 'a second sync']) {
      t.clock.advance(HOUR);
      await api('POST /sync', { body: {} });
      await t.settle();
    }
    const pushes = t.push.deliveredTo(token);
    expect(pushes).toMatchObject([{ title: 'Website clicks down 60%', data: { kind: 'swing' } }]);

    await page.goto('/');
    await page.getByRole('button', { name: 'Alerts, 1 unread' }).click();
    await expect(
      page.getByRole('button', { name: /Website clicks down 60%.*Unusual/ }),
    ).toHaveCount(1);
    await expectAccessible(page);

    // Where a tap on the push leads. The tap itself is tested under the iOS and Android presets.
    await page.goto(`/alerts/${pushes[0].data.alertId as string}`);
    await expect(page).toHaveURL(/\/metrics\/websiteClicks/);
    await expect(page.getByRole('banner').filter({ visible: true })).toContainText('Mill Street');
    const main = page.getByRole('main').filter({ visible: true });
    await expect(main).toContainText('−60%');
    await expect(main).toContainText('Mar 8 – Mar 14, 2027');
    expect(await api('GET /alerts/unread')).toEqual({ count: 0 });
  },
);

test('the inbox filters, marks read and copes with a deleted location', async ({ page, t }) => {
  const email = 'inbox@example.test';
  const fewerCalls = (day) => ({ ...views, calls: day < WEEK ? 3 : 2 });
  t.google.addUser({ email, locations: [{ metrics: clicksFalling }, { metrics: fewerCalls }] });
  const { api } = await openOnboarded(page, t, email, '/alerts');
  const calls = page.getByRole('button', { name: /Calls down 33.3%.*Within normal variation/ });

  await calls.click();
  await expect(page).toHaveURL(/\/metrics\/calls/);
  await page.goBack();
  await page.getByRole('button', { name: 'Unread', exact: true }).click();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(1);
  await expect(calls).toBeHidden();
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(page.getByRole('heading', { name: 'You are all caught up' })).toBeVisible();
  await page.getByRole('button', { name: 'Show all alerts' }).click();
  await expect(calls).toBeVisible();

  const [{ id, target }] = (await api('GET /alerts')).alerts;
  await api('DELETE /locations/{locationId}', { params: { locationId: target.locationId } });
  await page.goto(`/alerts/${id}`);
  await expect(page.getByRole('heading', { name: 'This alert is no longer here' })).toBeVisible();
  await page.getByRole('button', { name: 'See all alerts' }).click();
  await expect(page.getByRole('button', { name: / down / })).toHaveCount(1);
});

test('notification settings are saved', async ({ page, t }) => {
  t.google.addUser({ email: 'settings@example.test', locations: [{}] });
  const { api } = await openOnboarded(page, t, 'settings@example.test', '/settings/notifications');
  const threshold = page.getByLabel('Swing threshold');

  await page.getByRole('switch', { name: /^Orders/ }).click();
  await page.getByRole('switch', { name: 'Only unusual swings' }).click();
  await threshold.fill('2');
  await threshold.press('Enter');
  await expect(page.getByText('Use a whole number from 5 to 500.')).toBeVisible();
  await shots(page, 'notification-settings', { height: 1500 });
  await threshold.fill('45 %');
  await page.getByRole('button', { name: 'Save threshold' }).click();
  await expect(threshold).toHaveValue('45');
  await expectAccessible(page);

  await expect
    .poll(() => api('GET /alert-settings'))
    .toMatchObject({ review: true, order: false, swingThresholdPct: 45, onlyUnusualSwings: true });
});
