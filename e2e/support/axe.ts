import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails on whatever axe rates serious or critical. */
export async function expectAccessible(page: Page) {
  // A hovered button is slightly faded.
  await page.mouse.move(0, 0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  const found = serious.flatMap(({ id, nodes }) =>
    nodes.slice(0, 3).map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
  );
  expect(found).toEqual([]);
}
