import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/server';
import { DAY, MINUTE } from '../../platform/clock';

let t;
beforeAll(async () => {
  t = await startTestServer();
});
afterEach(() => t.google.clearFailures());
afterAll(() => t.close());

let users = 0;
const addUser = (description) =>
  t.google.addUser({ email: `user${++users}@example.test`, ...description });
const many = (length, make = () => ({})) => Array.from({ length }, make);
async function nextDay() {
  t.clock.advance(DAY + MINUTE);
  await t.sweep('sweep-profile-listings');
}

describe('profiles', () => {
  it('pages through accounts and locations, and lists one that two accounts share once', async () => {
    const shared = { title: 'Shared' };
    const accounts = [
      { locations: [shared, ...many(120)] },
      ...many(22, () => ({ locations: [{}] })),
    ];
    const api = await t.signIn(addUser({ locations: [shared], accounts }).email);
    const { state, profiles } = await api('GET /profiles');
    expect([state, profiles.length]).toEqual(['ready', 143]);
  });

  it('reads optional fields and every status', async () => {
    const statuses = ['open', 'unverified', 'suspended', 'closedTemporarily', 'closedPermanently'];
    const described = statuses.map((status, index) => ({
      status,
      title: `Shop ${index}`,
      address: null,
      phone: null,
    }));
    const { locations } = await t.onboard(addUser({ locations: described }).email);
    expect(locations).toMatchObject(
      statuses.map((status) => ({ status, address: null, phone: null, website: null })),
    );
  });

  it.each([
    ['quotaZero', 'quotaZero'],
    ['serviceDisabled', 'apiDisabled'],
    ['rateLimit', 'delayed'],
    ['scope', 'reconnect'],
  ])('tells %s from an account without profiles', async (failure, problem) => {
    const { email } = addUser({ locations: [{}] });
    t.google.fail({ api: 'accounts', user: email }, failure);
    expect(await (await t.signIn(email))('GET /profiles')).toEqual({
      state: 'ready',
      problem,
      profiles: [],
    });
  });
});

describe('locations', () => {
  it('imports once, follows edits, and never brings a deleted one back', async () => {
    const { email, locationIds } = addUser({ locations: [{ title: 'A' }, { title: 'B' }] });
    const { api, locations } = await t.onboard(email);
    const googleNames = locationIds.map((id) => `locations/${id}`);
    expect(await api('POST /locations/import', { body: { googleNames } })).toEqual({ imported: 0 });

    await api('DELETE /locations/{locationId}', { params: { locationId: locations[0].id } });
    t.google.changeLocation(locationIds[1], { title: 'Renamed' });
    await nextDay();
    expect(await api('GET /locations')).toMatchObject([{ title: 'Renamed' }]);
  });

  it("refuses a profile of someone else's", async () => {
    const theirs = addUser({ locations: [{}] });
    await t.signIn(theirs.email);
    const api = await t.signIn(addUser({ locations: [{}] }).email);
    const body = { googleNames: [`locations/${theirs.locationIds[0]}`] };
    await expect(api('POST /locations/import', { body })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('moves a location that two connections see to the one that still works', async () => {
    const shared = {};
    const [first, second] = [addUser({ locations: [shared] }), addUser({ locations: [shared] })];
    const { api } = await t.onboard(first.email);
    const { connectionId } = await t.connect(api, second.email);
    t.google.revokeGrant(first.email);
    await nextDay();
    expect(await api('GET /locations')).toMatchObject([{ connectionId }]);
    expect((await api('GET /sync')).problems).toEqual([]);
  });

  it('revokes a disconnected account only when no other workspace uses it', async () => {
    const { email } = addUser({ locations: [{}] });
    const [own, agency] = [
      await t.signIn(email),
      await t.signIn(addUser({}).email, { declineScope: true }),
    ];
    await t.connect(agency, email);
    for (const [api, isGranted] of [
      [agency, true],
      [own, false],
    ]) {
      const [{ id }] = await api('GET /connections');
      await api('DELETE /connections/{connectionId}', { params: { connectionId: id } });
      await t.settle();
      expect(t.google.grantedScopes(email).length > 0).toBe(isGranted);
    }
  });
});

describe('groups', () => {
  it('creates, renames, refills and deletes, with unique names and own locations only', async () => {
    const { api, locations } = await t.onboard(addUser({ locations: many(2) }).email);
    const other = await t.onboard(addUser({ locations: [{}] }).email);
    const [a, b] = locations.map(({ id }) => id);

    const group = await api('POST /groups', {
      body: { name: ' North ', locationIds: [a, a, other.locations[0].id] },
    });
    expect(group).toMatchObject({ name: 'North', locationIds: [a] });
    await expect(
      api('POST /groups', { body: { name: 'NORTH', locationIds: [] } }),
    ).rejects.toMatchObject({
      fields: { name: 'Another group already has this name.' },
    });

    const params = { groupId: group.id };
    await api('PATCH /groups/{groupId}', { params, body: { name: 'north' } });
    await api('PATCH /groups/{groupId}', { params, body: { locationIds: [b] } });
    expect(await api('GET /groups')).toEqual([{ id: group.id, name: 'north', locationIds: [b] }]);
    await api('DELETE /groups/{groupId}', { params });
    expect([await api('GET /groups'), (await api('GET /locations')).length]).toEqual([[], 2]);
  });
});
