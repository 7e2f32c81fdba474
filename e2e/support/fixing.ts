import type { Page } from '@playwright/test';

import { fixer } from '../../server/test/fixes';
import type { TestServer } from '../../server/test/server';
import { addAuditedSite } from '../../server/test/sites';
import { openAs } from './sign-in';

/** For what waits on a job. */
export const SOON = { timeout: 45_000 };

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

let owners = 0;

/** A new user with an audited site. `open` takes a path under that site's screen. */
export async function siteOwner(page: Page, t: TestServer, url?: string) {
  const { email } = t.google.addUser({ email: `fixer${++owners}@example.test`, locations: [{}] });
  const { api } = await t.onboard(email);
  const site = await addAuditedSite(t, api, url);
  const open = (path = '') => openAs(page, t, api, `/seo/${site.id}${path}`);
  return { ...fixer(t, api, site.id), open };
}

/** From Checkout through Square's page to the list of fixes. */
export async function payAndSeeFixes(page: Page) {
  await button(page, /^Pay \$/).click();
  await button(page, 'Pay').click();
  await button(page, 'See the fixes').click(SOON);
}
