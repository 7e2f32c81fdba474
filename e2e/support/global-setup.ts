import { existsSync } from 'node:fs';

import { prepareEngine } from '../../server/test/engines';
import { hasPostgres } from '../../server/test/postgres';

export default async function setup() {
  if (!existsSync('app/dist/index.html')) throw new Error('Build the web app first: npm run build');
  // PostgreSQL copies a database faster, and does not share the test's thread.
  const { template, close } = await prepareEngine(hasPostgres ? 'postgres' : 'embedded');
  process.env.TEST_DATABASE_TEMPLATE = template;
  return close;
}
