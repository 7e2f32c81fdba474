import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { apiClient } from '../../../test/client';
import { startTestServer } from '../../../test/server';
import { DAY } from '../../platform/clock';
import { locations as locationsTable } from '../locations/schema';

let t;
beforeAll(async () => {
  t = await startTestServer();
});
afterAll(() => t.close());

let users = 0;
const addUser = (locations = []) =>
  t.google.addUser({ email: `user${++users}@example.test`, locations }).email;
async function agency() {
  const owner = await t.onboard(addUser([{}, {}, {}]));
  const ids = owner.locations.map(({ id }) => id);
  const group = (name, locationIds) => owner.api('POST /groups', { body: { name, locationIds } });
  return {
    ...owner,
    ids,
    mine: await group('Mine', [ids[0]]),
    theirs: await group('Theirs', ids.slice(1)),
  };
}
const calls = async (api, query = {}) =>
  (await api('GET /performance', { query: { days: 7, ...query } })).figures.calls.total;
async function link(api, role = 'viewer') {
  const { id, url } = await api('POST /invitations', {
    body: { name: 'Sam', access: { role, groupIds: null } },
  });
  return { id, body: { token: url.split('/').pop() } };
}

describe('invitations', () => {
  it('works once, and not after 7 days or withdrawal', async () => {
    const { api } = await agency();
    const [first, second] = [await t.signIn(addUser()), await t.signIn(addUser())];
    const [used, withdrawn, expired] = [await link(api), await link(api), await link(api)];
    const accept = (caller, { body }) => caller('POST /invitations/accept', { body });

    expect(await t.stranger('POST /invitations/preview', used)).toMatchObject({
      role: 'viewer',
      limited: false,
    });
    await expect(accept(api, used)).rejects.toThrow('already a member');
    await accept(first, used);
    expect(await first('GET /me')).toMatchObject({
      workspace: { role: 'viewer' },
      workspaces: [{ role: 'owner' }, { role: 'viewer' }],
    });
    await api('DELETE /invitations/{invitationId}', { params: { invitationId: withdrawn.id } });
    for (const spent of [used, withdrawn])
      await expect(accept(second, spent)).rejects.toThrow('Ask for a new link');
    t.clock.advance(7 * DAY);
    await expect(accept(second, expired)).rejects.toThrow('Ask for a new link');
  });
});

describe('a limited member', () => {
  it('sees only their groups, in lists and totals', async () => {
    const { api: owner, ids, mine, theirs } = await agency();
    const { api } = await t.join(owner, 'manager', [mine.id]);
    await t.join(owner, 'viewer', [theirs.id]);

    expect([await calls(owner), await calls(api)]).toEqual([84, 28]);
    expect(await api('GET /groups')).toEqual([mine]);
    expect(await api('GET /sync')).toMatchObject({ total: 1 });
    expect((await api('GET /members')).map(({ role }) => role)).toEqual(['owner', 'manager']);
    for (const query of [{ location: ids[1] }, { group: theirs.id }]) {
      await expect(calls(api, query)).rejects.toMatchObject({ code: 'not_found' });
    }
  });

  it('sees nothing, not everything, once their group is deleted', async () => {
    const { api: owner, mine } = await agency();
    const { api } = await t.join(owner, 'viewer', [mine.id]);
    await owner('DELETE /groups/{groupId}', { params: { groupId: mine.id } });
    expect([await api('GET /locations'), await calls(api)]).toEqual([[], null]);
  });

  it('is confined by the database, whatever the query', async () => {
    const { workspaceId, ids } = await agency();
    const scope = { workspaceId, limits: { groupIds: [], locationIds: [ids[2]] } };
    const rows = await t.deps.db.tenant(scope, (tx) => tx.select().from(locationsTable));
    expect(rows.map(({ id }) => id)).toEqual([ids[2]]);
  });
});

describe('members', () => {
  it('loses access, tokens, links and their own Google connection at once on removal', async () => {
    const { api: owner } = await agency();
    const { api, own, userId, email } = await t.join(owner, 'owner');
    await t.connect(api, email);
    const { token } = await api('POST /api-tokens', { body: { name: 'Sheets' } });
    const backDoor = await link(api, 'owner');

    await owner('DELETE /members/{userId}', { params: { userId } });
    await expect(api('GET /locations')).rejects.toMatchObject({ code: 'not_a_member' });
    await expect(
      apiClient(t.url, { authorization: `Bearer ${token}` })('GET /locations'),
    ).rejects.toMatchObject({ status: 401 });
    await expect(own('POST /invitations/accept', backDoor)).rejects.toMatchObject({
      code: 'not_found',
    });
    expect(await owner('GET /connections')).toHaveLength(1);
    expect((await owner('GET /activity')).entries[0]).toMatchObject({
      kind: 'access',
      summary: `removed ${email}`,
    });
  });

  it('always keeps an owner, and everyone keeps a workspace', async () => {
    const { api: owner, userId, workspaceId } = await agency();
    const demote = () =>
      owner('PUT /members/{userId}', {
        params: { userId },
        body: { role: 'viewer', groupIds: null },
      });
    await expect(demote()).rejects.toThrow('needs an owner');
    await expect(owner('POST /workspace/leave')).rejects.toThrow('needs an owner');

    await t.join(owner, 'owner');
    await demote();
    await owner('POST /workspace/leave');
    const { workspaces } = await owner('GET /me');
    expect(workspaces).toMatchObject([{ role: 'owner' }]);
    expect(workspaces[0].id).not.toBe(workspaceId);
  });
});

describe('API tokens', () => {
  it('reads what its member may see, and does nothing else', async () => {
    const { api: owner, mine } = await agency();
    const { api } = await t.join(owner, 'manager', [mine.id]);
    const { id, token } = await api('POST /api-tokens', { body: { name: 'Sheets' } });
    const tool = apiClient(t.url, { authorization: `Bearer ${token}` });

    expect(await calls(tool)).toBe(28);
    await expect(tool('POST /sync', { body: {} })).rejects.toMatchObject({ status: 403 });
    await expect(tool('GET /account')).rejects.toMatchObject({ status: 403 });
    await api('DELETE /api-tokens/{apiTokenId}', { params: { apiTokenId: id } });
    await expect(calls(tool)).rejects.toMatchObject({ status: 401 });
  });
});
