import { startPush } from '@local-seo/standins/push/server';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { createPush } from './push';

let expo;
beforeAll(async () => void (expo = await startPush({ accessToken: 'secret' })));
afterAll(() => expo.close());

const pushWith = (token) => createPush({ EXPO_BASE_URL: expo.url, EXPO_ACCESS_TOKEN: token });

it('sends more than one request holds, and matches tickets and receipts to messages', async () => {
  const push = pushWith('secret');
  const tokens = Array.from({ length: 350 }, (_, n) => `ExponentPushToken[${n}]`);
  expo.failDevice(tokens[120], 'DeviceNotRegistered');
  expo.failDevice(tokens[340], 'MismatchSenderId', 'receipt');

  const tickets = await push.send(tokens.map((to) => ({ to, title: 'A', body: 'B', data: {} })));
  expect(tickets.findIndex(({ error }) => error === 'DeviceNotRegistered')).toBe(120);
  expect(expo.deliveredTo(tokens[349])).toMatchObject([{ title: 'A', channelId: 'alerts' }]);

  const receipts = await push.receipts(tickets.flatMap(({ ticketId }) => ticketId ?? []));
  expect(receipts).toHaveLength(349);
  expect(receipts.filter(({ error }) => error)).toEqual([
    { ticketId: tickets[340].ticketId, error: 'MismatchSenderId' },
  ]);
});

it('says which setting to mend', async () => {
  await pushWith('secret').check();
  await expect(pushWith('wrong').check()).rejects.toThrow('Set EXPO_ACCESS_TOKEN');
});
