import { readFileSync } from 'node:fs';

import jsQR from 'jsqr';

import { MINUTE } from '../server/src/platform/clock';
import { history, onboardWithReviews } from '../server/test/reviews';
import { expectAccessible } from './support/axe';
import { expect, phone, test } from './support/fixtures';
import { shots } from './support/screenshots';
import { openAs } from './support/sign-in';

const poor = { reviewer: 'Maya Thorne', rating: 2, comment: 'I waited 45 minutes.' };
const shop = { title: 'Corner Cafe', categories: [{ id: 'cafe', name: 'Cafe' }] };

const button = (page, name) => page.getByRole('button', { name, exact: true });
const row = (page, name) => page.getByRole('button', { name: new RegExp(name) });
const field = (page) => page.getByRole('textbox', { name: 'Your reply' });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const oneShop = (t, reviews, location = shop) =>
  onboardWithReviews(t, [{ ...location, reviews: history(t, reviews) }]);
const repliesAt = (t, owner) =>
  t.google.reviews(owner.googleIds[0]).flatMap(({ reply }) => reply?.comment ?? []);
const draftOf = async ({ api, reviews }) =>
  (await api('GET /reviews/{reviewId}', { params: { reviewId: reviews[0].id } })).draft;

test('keeps a draft and offers Copy when Allow replies is refused @check-5', async ({
  page,
  context,
  t,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.setViewportSize(phone);
  const owner = await oneShop(t, [poor]);
  await openAs(page, t, owner.api, '/reviews');
  await row(page, 'Maya Thorne').click();
  await button(page, 'Suggest reply').click();
  await expect(field(page)).toHaveValue(/wait|delay/);
  const text = await field(page).inputValue();

  await button(page, 'Send').click();
  await expect(page.getByRole('dialog', { name: 'Allow replies?' })).toContainText(
    'never change your listing',
  );
  await button(page, 'Not now').click();
  await button(page, 'Copy reply').click();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(text);
  expect(await draftOf(owner)).toMatchObject({ text, state: 'draft' });
  expect(owner.requests().filter(({ method }) => method === 'PUT')).toEqual([]);
  await expectAccessible(page);
  await shots(page, 'refused');

  await page.reload();
  await expect(field(page)).toHaveValue(text);
  await button(page, 'Send').click();
  await button(page, 'Allow replies').click();
  await expect(shown(page, 'Pending at Google')).toBeVisible();
  expect(repliesAt(t, owner)).toEqual([text]);
});

test('drafts offline, and sends nothing by itself @check-10', async ({ page, context, t }) => {
  const owner = await oneShop(t, [poor]);
  await owner.allowReplies();
  await openAs(page, t, owner.api, '/reviews');
  await expect(row(page, 'Maya Thorne')).toBeVisible();
  await context.setOffline(true);
  await expect(shown(page, 'Last updated')).toBeVisible();
  await row(page, 'Maya Thorne').click();
  await button(page, 'Suggest reply').click();
  await expect(field(page)).toHaveValue(/wait|delay/);
  await field(page).fill('Written on a plane.');
  await expect(button(page, 'Send')).toBeDisabled();
  await page.keyboard.press('Control+Enter');

  // The app restarts before the server has heard of the draft.
  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/reviews');
  await expect(row(page, 'Maya Thorne')).toContainText('Draft');
  await expect
    .poll(() => draftOf(owner))
    .toMatchObject({ text: 'Written on a plane.', state: 'draft' });
  expect(repliesAt(t, owner)).toEqual([]);
});

test("a deleted location's reviews vanish @check-11", async ({ page, t }) => {
  const { api, locations } = await onboardWithReviews(t, [
    { title: 'A', reviews: history(t, [poor]) },
    { title: 'B', reviews: history(t, [{ reviewer: 'Ben Ito' }]) },
  ]);
  await openAs(page, t, api, '/reviews');
  await expect(row(page, 'Maya Thorne')).toBeVisible();
  await api('DELETE /locations/{locationId}', { params: { locationId: locations[0].id } });
  await page.reload();
  await expect(shown(page, 'from 1 review')).toBeVisible();
  await expect(row(page, 'Ben Ito')).toBeVisible();
  await expect(row(page, 'Maya Thorne')).toHaveCount(0);
});

test('clears the inbox by keyboard, then edits and deletes a reply', async ({ page, t }) => {
  const owner = await oneShop(t, [poor, { reviewer: 'Ben Ito' }]);
  await owner.allowReplies();
  await openAs(page, t, owner.api, '/reviews?status=unreplied');
  for (const name of ['Maya Thorne', 'Ben Ito']) {
    await expect(row(page, name)).toBeVisible();
    await page.keyboard.press('j');
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await page.keyboard.press('s');
    await expect(field(page)).not.toHaveValue('');
    await page.keyboard.press('Control+Enter');
    await expect(row(page, name)).toHaveCount(0);
  }
  await expect(shown(page, 'All caught up')).toBeVisible();
  t.clock.advance(11 * MINUTE);
  await t.sweep('sweep-review-syncs');
  await button(page, 'Show all reviews').click();
  await expect(row(page, 'Maya Thorne')).toContainText('Posted');

  await button(page, 'Edit reply').click();
  await field(page).fill('Second thoughts.');
  await button(page, 'Send').click();
  await expect.poll(() => repliesAt(t, owner)).toContain('Second thoughts.');
  await button(page, 'Delete').click();
  await button(page, 'Delete reply').click();
  await expect(row(page, 'Ben Ito')).toContainText('Needs a reply');
  expect(repliesAt(t, owner)).toHaveLength(1);
});

test("moves on from a phone, and a colleague's reply does not take what is typed", async ({
  page,
  t,
}) => {
  await page.setViewportSize(phone);
  const owner = await oneShop(t, [poor, { reply: 'Done' }, { reviewer: 'Ben Ito' }]);
  await owner.allowReplies();
  await openAs(page, t, owner.api, `/reviews?review=${owner.reviews[0].id}`);
  await field(page).fill('Half a thought');
  await expect(shown(page, 'Draft saved.')).toBeVisible();
  const params = { reviewId: owner.reviews[0].id };
  await owner.api('PUT /reviews/{reviewId}/reply', { params, body: { text: 'From a colleague.' } });
  await t.settle();
  await button(page, 'Send').click();
  await expect(shown(page, 'From a colleague.')).toBeVisible();
  await expect(field(page)).toHaveValue('Half a thought');
  await shots(page, 'colleague');

  await button(page, 'Next unreplied').click();
  await expect(page.getByRole('heading', { name: 'Ben Ito' })).toBeVisible();
  await expect(field(page)).toHaveValue('');
});

test('guards privacy, and replaces an unseen reply only when told to', async ({ page, t }) => {
  const owner = await oneShop(t, [poor], {
    title: 'Bright Dental',
    categories: [{ id: 'dentist', name: 'Dentist' }],
  });
  await owner.allowReplies();
  await openAs(page, t, owner.api, `/reviews?review=${owner.reviews[0].id}`);
  await field(page).pressSequentially('Sorry Maya, ');
  await expect(shown(page, 'Draft saved.')).toBeVisible();
  await field(page).pressSequentially('your root canal ran late.');
  await expect(field(page)).toHaveValue('Sorry Maya, your root canal ran late.');
  await expect(shown(page, 'The reviewer’s name: “Maya”')).toBeVisible();
  await expect(shown(page, 'treatment: “your root canal”')).toBeVisible();
  await expectAccessible(page);
  await shots(page, 'guard');
  await button(page, 'Send').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Use neutral wording').click();
  const text = await field(page).inputValue();

  t.google.replyElsewhere(owner.googleIds[0], 'r0', 'From the front desk.');
  await button(page, 'Send').click();
  await expect(shown(page, 'Someone has replied on Google')).toBeVisible();
  expect(repliesAt(t, owner)).toEqual(['From the front desk.']);
  await button(page, 'Send').click();
  await button(page, 'Replace it').click();
  await expect.poll(() => repliesAt(t, owner)).toEqual([text]);
});

test('scrolls, filters, translates and exports', async ({ page, t }) => {
  const reviews = Array.from({ length: 70 }, (_, n) => ({
    reviewer: `Guest ${n}`,
    rating: 5 - (n % 5),
  }));
  const owner = await oneShop(t, [
    ...reviews,
    { reviewer: 'Luis', comment: 'Muy bien\n\n(Translated by Google)\nVery good' },
  ]);
  await openAs(page, t, owner.api, '/reviews');
  await row(page, 'Guest 1').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(row(page, 'Luis')).toBeVisible({ timeout: 500 });
  }).toPass();
  await expectAccessible(page);

  await page.getByRole('searchbox').pressSequentially('very goo');
  await expect(row(page, 'Guest')).toHaveCount(0);
  await row(page, 'Luis').click();
  await button(page, 'Show translation').click();
  await expect(shown(page, 'Translated by Google: Very good')).toBeVisible();

  await button(page, 'Clear search').click();
  await button(page, 'Rating: Any rating').click();
  await page.getByRole('radio', { name: '1 star', exact: true }).click();
  await expect(row(page, 'Guest').first()).toContainText('Guest 4');
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  expect(
    readFileSync(await (await download).path(), 'utf8')
      .trim()
      .split('\n'),
  ).toHaveLength(15);
});

test('a responder reuses a saved reply, and a manager approves it', async ({ page, t }) => {
  const owner = await oneShop(t, [poor]);
  await owner.allowReplies();
  const responder = await t.join(owner.api, 'responder');
  const path = `/reviews?review=${owner.reviews[0].id}`;
  await openAs(page, t, owner.api, '/settings/replies');
  await page.getByRole('switch', { name: 'Require approval' }).click();
  await shots(page, 'settings');
  await button(page, 'Save reply settings').click();
  await expect(shown(page, 'Reply settings saved')).toBeVisible();
  await page.goto('/settings/saved-replies');
  await button(page, 'New saved reply').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Apology');
  await page.getByRole('textbox', { name: 'Text' }).fill('All at {location} are sorry.');
  await button(page, 'Save').click();
  await expect(button(page, 'Delete Apology')).toBeVisible();
  await expectAccessible(page);
  await page.goto(path);
  await button(page, 'Assigned to: Unassigned').click();
  await page.getByRole('radio', { name: responder.email }).click();
  await expect(row(page, 'Maya Thorne')).toContainText('Assigned to');

  // A browser opens on a member's oldest workspace.
  await t.query('delete from members where user_id = $1 and workspace_id <> $2', [
    responder.userId,
    owner.workspaceId,
  ]);
  await openAs(page, t, responder.api, path);
  await expect(button(page, 'Submit for approval')).toBeVisible();
  await button(page, 'Saved replies').click();
  await row(page, 'Apology').click();
  await button(page, 'Submit for approval').click();
  await expect(row(page, 'Maya Thorne')).toContainText('Awaiting approval');
  expect(repliesAt(t, owner)).toEqual([]);

  await openAs(page, t, owner.api, path);
  await expect(button(page, 'Send back')).toBeVisible();
  await shots(page, 'approval');
  await button(page, 'Approve and send').click();
  await expect.poll(() => repliesAt(t, owner)).toEqual(['All at Corner Cafe are sorry.']);
});

test("prints a card whose QR code is Google's link", async ({ page, t }) => {
  const { api } = await t.onboard('owner@demo.example');
  await openAs(page, t, api, '/reviews');
  await expect(shown(page, 'Median time to reply')).toBeVisible();
  await shots(page, 'inbox');
  await button(page, 'Ask for reviews').click();
  await button(page, 'Print all 2').click();
  await expectAccessible(page);
  await shots(page, 'ask');

  const links = await api('GET /reviews/links');
  const cards = page.frameLocator('#print-frame').locator('section');
  await expect(cards.locator('h2')).toHaveText(links.map(({ title }) => title));
  const pixels = await cards
    .locator('path')
    .last()
    .evaluate((path) => {
      const canvas = document.createElement('canvas').getContext('2d')!;
      Object.assign(canvas.canvas, { width: 300, height: 300 });
      canvas.fillStyle = 'white';
      canvas.fillRect(0, 0, 300, 300);
      canvas.fillStyle = 'black';
      canvas.scale(4, 4);
      canvas.fill(new Path2D(path.getAttribute('d')!));
      return [...canvas.getImageData(0, 0, 300, 300).data];
    });
  expect(jsQR(Uint8ClampedArray.from(pixels), 300, 300)?.data).toBe(links[1].url);
});
