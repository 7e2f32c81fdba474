import { afterAll, beforeAll, expect, it } from 'vitest';

import { startTestServer } from '../../../test/server';

let t, api, titleOf;
beforeAll(async () => {
  t = await startTestServer();
  const locations = [
    { title: 'Café Luna, Old Town', storeCode: '007' },
    { title: 'Salt & Stone', storeCode: 'NW-12' },
    { title: 'Twin North', storeCode: 'T1' },
    { title: 'Twin South', storeCode: 'T1' },
  ];
  const owner = await t.onboard(t.google.addUser({ email: 'lists@example.test', locations }).email);
  api = owner.api;
  titleOf = (id) => owner.locations.find((location) => location.id === id).title;
});
afterAll(() => t.close());

const both = ['Café Luna, Old Town', 'Salt & Stone'];

it.each([
  ['007\nNW-12', both],
  ['7, nw12', both],
  ['007;NW-12', both],
  ['cafe luna, old town\r\n\r\nSalt and Stone\r\n', both],
  ['Our stores\n\nBusiness name;STORE CODE\nwhatever;7\nSalt & Stone;', both],
  ['Business name\nCafé Luna, Old Town\nSalt & Stone', both],
  ['Store code,Name\nT1,Twin South', ['Twin South']],
])('matches %j, pasted or uploaded', async (text, titles) => {
  for (const body of [{ text }, { file: Buffer.from(text).toString('base64') }]) {
    expect((await api('POST /groups/match', { body })).locationIds.map(titleOf)).toEqual(titles);
  }
});

it('uses no line that fits several locations or none, and shows why', async () => {
  expect(await api('POST /groups/match', { body: { text: 'T1\nNowhere' } })).toEqual({
    locationIds: [],
    lines: [
      { text: 'T1', fits: ['Twin North', 'Twin South'] },
      { text: 'Nowhere', fits: [] },
    ],
  });
});

it.each([
  ['Store code,Name\n\n', 'The list has no store codes or names.'],
  ['7,'.repeat(10_001), 'A list can name at most 10,000 locations.'],
])('refuses an empty or endless list (%#)', async (text, message) => {
  await expect(api('POST /groups/match', { body: { text } })).rejects.toThrow(message);
});
