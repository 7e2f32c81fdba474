// Runs in app/ after Expo's web export: completes the service worker and checks the size budget.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { FIRST_SCREEN_BUDGET, firstScreenBytes } from './first-screen';

const SCRIPTS = '/_expo/static/js/web';

const scripts = readdirSync(`dist${SCRIPTS}`).map((name) => `${SCRIPTS}/${name}`);
const files = ['/index.html', '/icon.svg', ...scripts];
const name = createHash('sha256')
  .update(readFileSync('dist/index.html'))
  .update(files.join())
  .digest('hex');
const worker = readFileSync('public/service-worker.js', 'utf8');
writeFileSync(
  'dist/service-worker.js',
  `const BUILD = ${JSON.stringify({ name, files })};\n${worker}`,
);

const bytes = firstScreenBytes('dist');
console.log(`JavaScript before the first screen: ${Math.round(bytes / 1000)} KB gzipped`);
if (bytes > FIRST_SCREEN_BUDGET) {
  throw new Error(
    `That is over the budget of ${FIRST_SCREEN_BUDGET / 1000} KB. See "Loading" in docs/app-development.md.`,
  );
}
