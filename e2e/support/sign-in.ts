import type { Page } from '@playwright/test';

import { SESSION_COOKIE } from '../../server/src/features/auth/sessions';
import type { Api } from '../../server/test/client';
import type { TestServer } from '../../server/test/server';

/** Gives the browser the session of a caller from `t.signIn` or `t.onboard`, and opens `path`. */
export async function openAs(page: Page, t: TestServer, api: Api, path = '/') {
  const value = api.headers.authorization.replace('Bearer ', '');
  await page.context().addCookies([{ name: SESSION_COOKIE, value, url: t.url, httpOnly: true }]);
  await page.goto(t.url + path);
}

/** Opens the app as a Google user whose profiles are all imported and synced. */
export async function openOnboarded(page: Page, t: TestServer, email: string, path = '/') {
  const member = await t.onboard(email);
  await openAs(page, t, member.api, path);
  return member;
}

/** Answers the stand-in Google's account list and consent page. */
export async function passGoogle(page: Page, email: string, { declineScope = false } = {}) {
  await page.getByRole('link', { name: email }).click();
  if (declineScope) await page.getByRole('checkbox').uncheck();
  await page.getByRole('button', { name: 'Allow' }).click();
}
