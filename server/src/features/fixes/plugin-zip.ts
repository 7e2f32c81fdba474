import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { zipSync } from 'fflate';

import { assetPath } from '../../platform/assets';
import type { Download } from '../../platform/feature';

const SLUG = 'local-seo-connector';

/** WordPress expects one folder, named for the plugin. */
export async function pluginZip(): Promise<Download> {
  const folder = assetPath(`wordpress-plugin/${SLUG}`);
  const files: Record<string, Uint8Array> = {};
  for (const name of await readdir(folder)) files[name] = await readFile(join(folder, name));
  return { name: `${SLUG}.zip`, content: new Uint8Array(zipSync({ [SLUG]: files })) };
}
