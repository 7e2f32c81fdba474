// A quick sample of `npm run bench -- trial-input`.
import { afterAll, beforeAll, expect, test } from 'vitest';

import { badSheets, badSites } from './bad-files';
import { badApiRequests, badPageRequests } from './bad-requests';
import { furnish, startServerFor } from './furnish';
import { readOperations } from './valid-requests';

const seed = 'test';

let t, w;
beforeAll(async () => {
  t = await startServerFor(1);
  w = await furnish(t, 'quillon');
}, 240_000);
afterAll(() => t.close());

test.for([
  ['API requests', async () => badApiRequests(t, w, await readOperations(t), { seed, count: 3 })],
  ['requests for pages', () => badPageRequests(t, w, { seed, count: 4 })],
  ['websites', () => badSites({ seed, count: 5, repeats: 2000 })],
  ['spreadsheets', () => badSheets({ seed, count: 12, repeats: 2000 })],
])('malformed %s are read, or refused clearly', { timeout: 300_000 }, async ([, start]) => {
  const outcomes = [];
  for await (const outcome of await start()) outcomes.push(outcome);
  expect(outcomes.length).toBeGreaterThan(4);
  expect(outcomes.filter(({ fault }) => fault)).toEqual([]);
});
