import type { Page } from '@playwright/test';

/** A location whose every day is the same: 100 × `size` views, and `size` times 1 call, 2 clicks and 3 directions. */
export const steadyLocation = (title: string, size: number) => ({
  title,
  metrics: () => ({
    searchMobile: 60 * size,
    mapsMobile: 40 * size,
    calls: size,
    websiteClicks: 2 * size,
    directions: 3 * size,
  }),
});

export const card = (page: Page, metric: string) =>
  page.getByTestId(`metric-${metric}`).filter({ visible: true });

/** A card's total. */
export const total = (page: Page, metric: string) =>
  card(page, metric)
    .getByText(/^[\d,]+$/)
    .first();

export async function switchTo(page: Page, name: string) {
  await page.getByRole('button', { name: 'Switch location' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
