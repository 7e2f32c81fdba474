import { existsSync } from 'node:fs';

import { buildIfNeeded, installIfNeeded } from './setup.js';

installIfNeeded();
buildIfNeeded();

if (existsSync('.env')) process.loadEnvFile();
const settings = ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET', 'DATABASE_URL', 'PUBLIC_URL'];
process.argv.splice(2, 0, settings.some((name) => process.env[name]) ? 'serve' : 'demo');
await import(new URL('../dist/local-seo.js', import.meta.url).href);
