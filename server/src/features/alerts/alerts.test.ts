import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/server';
import { DAY, MINUTE } from '../../platform/clock';
import { reviewsChanged } from '../reviews/events';
import { raiseAlerts } from './raise';

let t;
beforeAll(async () => {
  t = await startTestServer({ env: { EXPO_TIMEOUT_MS: '2000' } });
});
afterAll(() => t.close());

async function onboard(locations = [{}]) {
  const email = `${randomUUID()}@example.test`;
  t.google.addUser({ email, locations });
  const user = await t.onboard(email);
  return { ...user, email, token: await register(user.api) };
}

async function register(api, token = `ExponentPushToken[${randomUUID()}]`) {
  await api('PUT /push-token', { body: { token } });
  return token;
}

const news = ({ workspaceId, locations }, changes = {}) => ({
  workspaceId,
  kind: 'review',
  key: randomUUID(),
  title: 'New 2★ review',
  body: 'Too slow.',
  target: { type: 'review', reviewId: randomUUID() },
  locationId: locations[0].id,
  ...changes,
});

async function endPoll({ workspaceId }) {
  await t.deps.queue.publish(t.deps.db.system, reviewsChanged, { workspaceId, locationIds: [] });
  await t.settle();
}

async function raise(...alerts) {
  await t.deps.db.tenant(alerts[0], (tx) => raiseAlerts(t.deps, tx, alerts));
  await endPoll(alerts[0]);
}

const titles = async (api, query) =>
  (await api('GET /alerts', { query })).alerts.map(({ title }) => title);
const pushed = (token) => t.push.deliveredTo(token).map(({ title }) => title);
const isRegistered = async (token) =>
  (await t.query('select from push_tokens where token = $1', [token])).length > 0;

/** Another user, who joins the owner's workspace and sees only `locationIds` if they are given. */
async function join(owner, role, locationIds) {
  const group =
    locationIds && (await owner.api('POST /groups', { body: { name: randomUUID(), locationIds } }));
  const member = await t.join(owner.api, role, group ? [group.id] : null);
  return { ...member, token: await register(member.api) };
}

describe('the inbox', () => {
  it('holds an alert once, however often and however many raise it', async () => {
    const user = await onboard();
    const alert = news(user);
    await Promise.all([raise(alert, alert), raise(alert), raise(alert)]);
    await raise(alert);

    const { alerts } = await user.api('GET /alerts');
    expect(alerts).toMatchObject([{ title: alert.title, target: alert.target, read: false }]);
    expect(t.push.deliveredTo(user.token)).toMatchObject([
      {
        title: 'New 2★ review',
        body: 'Too slow.',
        data: { kind: 'review', refId: alert.target.reviewId, alertId: alerts[0].id },
      },
    ]);
  });

  it('pages, filters, counts and marks read', async () => {
    const user = await onboard();
    const { api } = user;
    const reviews = Array.from({ length: 60 }, (_, n) => news(user, { title: `Review ${n}` }));
    await raise(...reviews, news(user, { kind: 'order', title: 'Paid' }));

    const first = await api('GET /alerts');
    const second = await api('GET /alerts', { query: { before: first.next } });
    expect([first.alerts.length, second.alerts.length, second.next]).toEqual([50, 11, null]);
    expect([first.alerts[0].title, second.alerts.at(-1).title]).toEqual(['Paid', 'Review 0']);
    expect(await titles(api, { kind: 'order' })).toEqual(['Paid']);

    await api('POST /alerts/{alertId}/read', { params: { alertId: first.alerts[1].id } });
    expect(await api('GET /alerts/unread')).toEqual({ count: 60 });
    await api('POST /alerts/read', { body: { kind: 'review' } });
    expect(await titles(api, { unread: true })).toEqual(['Paid']);
    await api('POST /alerts/read', { body: {} });
    expect(await api('GET /alerts/unread')).toEqual({ count: 0 });
  });

  it('leaves out the kinds that a member turned off, for that member alone', async () => {
    const owner = await onboard();
    const member = await join(owner, 'manager');
    await member.api('PATCH /alert-settings', { body: { review: false } });
    const settings = await member.api('PATCH /alert-settings', { body: { swingThresholdPct: 45 } });
    expect(settings).toMatchObject({ review: false, order: true, swingThresholdPct: 45 });
    await raise(news(owner), news(owner, { kind: 'order', title: 'Paid' }));

    expect(await titles(owner.api)).toEqual(['Paid', 'New 2★ review']);
    expect([await titles(member.api), pushed(member.token)]).toEqual([['Paid'], ['Paid']]);
    const [{ id }] = (await owner.api('GET /alerts')).alerts;
    await expect(
      member.api('POST /alerts/{alertId}/read', { params: { alertId: id } }),
    ).rejects.toMatchObject({ status: 404 });
  });

  it.each([4, 501, 12.5, '30'])('refuses the threshold %j', async (swingThresholdPct) => {
    const { api } = await onboard([]);
    await expect(
      api('PATCH /alert-settings', { body: { swingThresholdPct } }),
    ).rejects.toMatchObject({ fields: { swingThresholdPct: 'Use a whole number from 5 to 500.' } });
  });

  it('gives a limited member only their locations, whoever raises the alert', async () => {
    const owner = await onboard([{}, {}]);
    const [north, south] = owner.locations.map(({ id }) => id);
    const member = await join(owner, 'viewer', [north]);
    await raise(
      news(owner, { title: 'North', locationId: north }),
      news(owner, { title: 'South', locationId: south }),
      news(owner, { title: 'Whole workspace', locationId: null }),
      news(owner, { title: 'For managers', locationId: north, role: 'manager' }),
    );
    const southOnly = { ...owner, limits: { groupIds: [], locationIds: [south] } };
    await t.deps.db.tenant(southOnly, (tx) =>
      raiseAlerts(t.deps, tx, [news(owner, { title: 'By South', locationId: south })]),
    );
    await endPoll(owner);

    expect([await titles(member.api), pushed(member.token)]).toEqual([['North'], ['North']]);
    expect(await titles(owner.api)).toHaveLength(5);
    expect(await t.query('select from alerts where user_id = $1', [member.userId])).toHaveLength(1);
  });

  it('tells a limited member only of the orders that they can see', async () => {
    const owner = await onboard([{}, {}]);
    const [north, south] = owner.locations.map(({ id }) => id);
    const member = await join(owner, 'manager', [north]);
    for (const [title, locationIds] of Object.entries({ North: [north], Both: [north, south] })) {
      const [{ id: orderId }] = await t.query(
        `insert into orders (workspace_id, location_ids, product, state, scope, lines, quantity,
           unit_cents, amount_cents, currency, created_at, expires_at)
         values ($1, $2, 'citations', 'failed', '', '[]', 1, 1, 1, 'USD', now(), now()) returning id`,
        [owner.workspaceId, locationIds],
      );
      const target = { type: 'order', orderId };
      await raise(news(owner, { kind: 'order', title, target, locationId: null }));
    }
    expect([await titles(member.api), pushed(member.token)]).toEqual([['North'], ['North']]);
    expect(await titles(owner.api)).toEqual(['Both', 'North']);
  });

  it('loses an alert with its location', async () => {
    const user = await onboard();
    await raise(news(user));
    const [{ id }] = (await user.api('GET /alerts')).alerts;
    await user.api('DELETE /locations/{locationId}', {
      params: { locationId: user.locations[0].id },
    });
    expect(await titles(user.api)).toEqual([]);
    await expect(
      user.api('POST /alerts/{alertId}/read', { params: { alertId: id } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('push', () => {
  it('sends up to five alerts singly, and more as one summary', async () => {
    const user = await onboard();
    const some = (length) => Array.from({ length }, () => news(user));
    await raise(...some(5));
    expect(pushed(user.token)).toHaveLength(5);
    await raise(...some(5), news(user, { kind: 'order' }));
    expect(t.push.deliveredTo(user.token).slice(5)).toMatchObject([
      { title: '6 new alerts', body: '5 review alerts, 1 order update', data: { kind: 'summary' } },
    ]);
    expect(await titles(user.api)).toHaveLength(11);
  });

  it('counts the reviews of one poll together, though it stores them one by one', async () => {
    const user = await onboard();
    for (let count = 0; count < 6; count++) {
      const alert = news(user);
      await t.deps.db.tenant(alert, (tx) => raiseAlerts(t.deps, tx, [alert]));
      await t.settle();
    }
    await endPoll(user);
    expect(pushed(user.token)).toEqual(['6 new alerts']);
  });

  it('shortens a long alert to fit', async () => {
    const user = await onboard();
    await raise(news(user, { title: '😀'.repeat(900), body: '😀'.repeat(4000) }));
    expect(pushed(user.token)).toEqual([`${'😀'.repeat(119)}…`]);
  });

  it('reaches every device, until it signs out or someone else signs in on it', async () => {
    const user = await onboard();
    const tablet = await t.signIn(user.email);
    const tabletToken = await register(tablet);
    const sharedToken = await register(await t.signIn(user.email));
    await raise(news(user, { title: 'First' }));
    await tablet('POST /auth/sign-out');
    await register((await onboard([])).api, sharedToken);
    await raise(news(user, { title: 'Second' }));

    expect([user.token, tabletToken, sharedToken].map(pushed)).toEqual([
      ['First', 'Second'],
      ['First'],
      ['First'],
    ]);
  });

  it('drops a token that a ticket or a receipt calls dead, and no other', async () => {
    const user = await onboard();
    const [byTicket, byReceipt, misconfigured] = [
      await register(await t.signIn(user.email)),
      await register(await t.signIn(user.email)),
      await register(await t.signIn(user.email)),
    ];
    t.push.failDevice(byTicket, 'DeviceNotRegistered');
    t.push.failDevice(byReceipt, 'DeviceNotRegistered', 'receipt');
    t.push.failDevice(misconfigured, 'InvalidCredentials', 'receipt');
    const standing = () =>
      Promise.all([user.token, byTicket, byReceipt, misconfigured].map(isRegistered));

    await raise(news(user));
    await t.sweep('read-push-receipts');
    expect(await standing()).toEqual([true, false, true, true]);
    t.clock.advance(16 * MINUTE);
    await t.sweep('read-push-receipts');
    expect(await standing()).toEqual([true, false, false, true]);
    expect(await t.query('select from push_tickets')).toEqual([]);
  });

  it.each([503, 'nonsense', 'hang'])(
    'fills the inbox through %s, and tries again',
    async (kind) => {
      const user = await onboard();
      t.push.fail(kind);
      await raise(news(user));
      t.push.fail(null);
      expect([await titles(user.api), pushed(user.token)]).toEqual([['New 2★ review'], []]);

      for (const _ of [1, 2]) {
        t.clock.advance(6 * MINUTE);
        await t.sweep('sweep-pushes');
        expect(pushed(user.token)).toEqual(['New 2★ review']);
      }
    },
  );

  it('gives up after an hour, and forgets the alert after 28 days', async () => {
    const user = await onboard();
    t.push.failDevice(user.token, 'MessageRateExceeded');
    await raise(news(user));
    t.clock.advance(61 * MINUTE);
    await t.sweep('sweep-pushes');
    t.push.failDevice(user.token, null);
    t.clock.advance(27 * DAY);
    await t.sweep('sweep-pushes', 'remove-old-alerts');
    expect([await titles(user.api), pushed(user.token)]).toEqual([['New 2★ review'], []]);

    t.clock.advance(DAY);
    await t.sweep('remove-old-alerts');
    expect(await titles(user.api)).toEqual([]);
  });
});
