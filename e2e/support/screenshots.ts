import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

/**
 * With `SHOTS` set to a folder, saves the page as it stands to `<name>.png` there: phone and
 * desktop, light and dark, in one picture for a person to review. Needs ImageMagick.
 */
export async function shots(page: Page, name: string, { height = 900 } = {}) {
  const folder = process.env.SHOTS;
  if (!folder) return;
  mkdirSync(join(folder, 'single'), { recursive: true });
  const before = page.viewportSize()!;
  const files: string[] = [];
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const width of [390, 1280]) {
      await page.setViewportSize({ width, height });
      await page.waitForTimeout(500);
      const path = join(folder, 'single', `${name}-${width}-${colorScheme}.png`);
      await page.screenshot({ path });
      files.push(path);
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(before);
  const row = (pair: string[]) => ['(', ...pair, '-border', '6', '+append', ')'];
  const rows = [...row(files.slice(0, 2)), ...row(files.slice(2))];
  execFileSync('convert', [
    '-bordercolor',
    'gray',
    ...rows,
    '-append',
    join(folder, `${name}.png`),
  ]);
}
