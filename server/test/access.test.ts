import { roles } from '@local-seo/core/roles';
import { afterAll, describe, expect, test } from 'vitest';

import { apiClient } from './client';
import { furnish, STAFF_ONLY, startServerFor } from './furnish';
import { allRows, difference, idsIn, readReply, tableOf, unzip } from './traces';
import { leastCaller, readOperations, validRequests } from './valid-requests';

const t = await startServerFor(2);
afterAll(() => t.close());
const [w, other] = await Promise.all([furnish(t, 'quillon'), furnish(t, 'zephyrine')]);
const operations = await readOperations(t);
const furnishedRows = await allRows(t.query);

/** Any call counts towards a limit, and marks its token as used. */
const isBookkeeping = (row) => ['rate_limits', 'pacers'].includes(tableOf(row));
const rowsNow = async () =>
  (await allRows(t.query))
    .filter((row) => !isBookkeeping(row))
    .map((row) => row.replace(/"last_(used|seen)_at": [^,}]+/, ''));

/** The rows that `work` adds, changes or removes, with the jobs that it starts. */
async function changesOf(work) {
  await t.settle();
  const before = await rowsNow();
  await work();
  await t.settle();
  return difference(before, await rowsNow());
}

async function call(api, key, request) {
  const reply = await readReply(await api.send(key, request));
  expect(reply.status, reply.body).toBeLessThan(500);
  expect(reply.text).not.toMatch(new RegExp(`${STAFF_ONLY}|staff@demo`));
  return reply;
}

async function expectSuccess(api, key, request) {
  const reply = await call(request.by ?? api, key, request);
  expect(reply.ok, reply.body).toBe(true);
  await t.settle();
  return reply;
}

/** The traces in a reply, but for the ids that the caller sent. */
const leaks = (traces, reply, request) =>
  traces.find(reply.text).filter((trace) => !JSON.stringify(request).includes(trace));

const hasIds = (part) => idsIn(part ?? {}).length > 0;

/** The same request with one location in place of its group. */
const byLocation = ({ query, body, ...rest }, { locationId: location }) => [
  ...(query?.group ? [{ ...rest, query: { location } }] : []),
  ...(body?.group ? [{ ...rest, body: { ...body, group: undefined, location } }] : []),
];

/** Words that an intruder types and may keep as their own would look like a leak. */
const withIdsOnly = (request) =>
  JSON.parse(
    JSON.stringify(request)
      .replaceAll(w.name, 'intruder')
      .replaceAll(w.south.spareWebsite.url, t.website.url),
  );

/** Sends `theirs` as someone outside it, whole and then under a path of the intruder's `own`. */
async function expectKeptOut(api, key, { theirs, own, branch, traces }) {
  const whole = key === 'POST /groups/match' ? theirs : withIdsOnly(theirs);
  const attempts = [whole, ...byLocation(whole, branch)];
  if (own?.params) attempts.push({ ...whole, params: own.params });
  const changes = await changesOf(async () => {
    for (const request of attempts) {
      const reply = await call(api, key, request);
      expect(leaks(traces, reply, request)).toEqual([]);
      if (request === whole && theirs.params)
        expect(reply.status, reply.body).toBeOneOf([400, 403, 404, 409]);
    }
  });
  expect(changes.filter((row) => traces.find(row).length > 0)).toEqual([]);
}

test('there is a valid request for every operation, and for no other', () => {
  expect(Object.keys(validRequests).sort()).toEqual(
    operations.map(({ key }) => String(key)).sort(),
  );
});

test('only these operations are public, and a viewer’s only writes ask for a sync', () => {
  const open = (access) =>
    operations.filter((one) => one['x-access'] === access).map(({ key }) => String(key));
  expect(open('public').sort()).toEqual([
    'GET /cms/wordpress-plugin',
    'GET /server',
    'POST /auth/apple',
    'POST /auth/finish',
    'POST /auth/start',
    'POST /invitations/preview',
  ]);
  expect(open('viewer').filter((key) => !key.startsWith('GET'))).toEqual([
    'POST /sync',
    'POST /reviews/sync',
  ]);
});

describe('the tables', () => {
  test('each holds something of a furnished workspace, or is known not to', () => {
    const filled = new Set(furnishedRows.map(tableOf));
    const mayBeEmpty = ['auth_flows', 'push_tickets', 'staff'];
    return expect(
      t
        .query(`select tablename from pg_tables where schemaname = 'public'`)
        .then((rows) =>
          rows
            .map(({ tablename }) => tablename)
            .filter((name) => !filled.has(name) && !mayBeEmpty.includes(name)),
        ),
    ).resolves.toEqual([]);
  });

  test('each has a primary key, and is under a policy or closed to members', async () => {
    const tables = await t.query(`select relname as name, relrowsecurity as confined,
        has_table_privilege('local_seo_tenant', t.oid, 'select, insert, update, delete') as open,
        exists (select from pg_constraint where conrelid = t.oid and contype = 'p') as keyed,
        exists (select from pg_attribute where attrelid = t.oid and attname = 'workspace_id') as owned
      from pg_class t where relkind = 'r' and relnamespace = 'public'::regnamespace`);
    expect(tables.filter(({ keyed }) => !keyed)).toEqual([]);
    expect(tables.filter(({ open, owned, confined }) => (open || owned) && !confined)).toEqual([]);
  });

  test('a workspace’s transaction reads no row of another', async () => {
    const open = await t.query(`select tablename from pg_policies where schemaname = 'public'`);
    const selects = open.map(
      ({ tablename }) => `select to_jsonb(t)::text as row from ${tablename} t`,
    );
    const { rows } = await t.deps.db.tenant(other, (tx) => tx.execute(selects.join(' union all ')));
    const text = rows.map(({ row }) => row).join('\n');
    expect(other.traces.find(text)).toContain(other.south.siteId);
    expect(w.traces.find(text)).toEqual([]);
  });
});

test('the data export holds the workspace, and no credential', async () => {
  const files = unzip(await w.api('GET /account/export'));
  const text = Object.values(files).join('\n');
  const { north, south } = w;
  const own = [north.reviewId, south.siteId, south.links.orderId, north.content.ids[0], w.email];
  for (const trace of own) expect(text).toContain(trace);

  const stored = furnishedRows.flatMap((row) => [
    ...row.matchAll(/"\w+_(sealed|digest)": "(.+?)"/g),
  ]);
  const opened = stored.flatMap(([, kind, value]) =>
    kind === 'sealed' ? t.deps.secrets.open(value) : [],
  );
  const typed = [w.token, north.spareWebsite.webhook.secret, 'ExpoPushToken'];
  const secrets = [...stored.map((match) => match[2]), ...opened, ...typed];
  expect(stored.length).toBeGreaterThan(20);
  expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  expect(other.traces.find(text)).toEqual([]);
  expect(text).not.toMatch(new RegExp(`${STAFF_ONLY}|staff@demo`));
});

describe.each(operations)('$key', (operation) => {
  const { key, 'x-access': access, 'x-whole-workspace': isForWholeWorkspace } = operation;
  const isRead = key.startsWith('GET');
  const build = (workspace, b, caller) => validRequests[key]({ t, w: workspace, b, caller });
  const allowed = leastCaller(w, operation);

  if (access === 'public') {
    test('works for a stranger', async () => {
      await expectSuccess(t.stranger, key, await build(w, w.south, allowed));
    });
    return;
  }

  test('works for its least role, and for nobody outside or below', async () => {
    await t.query('delete from rate_limits');
    const theirs = await build(w, w.south, allowed);
    const token = apiClient(t.url, { authorization: `Bearer ${w.token}` });
    const limited = w.north.client.api;
    const isTokenAllowed = isRead && access === 'viewer';
    const isLimitedAllowed = !isForWholeWorkspace && access !== 'owner';
    const below = roles.slice(0, Math.max(0, roles.indexOf(access)));
    const refused = [
      [t.stranger, 401],
      [other.api.inWorkspace(w.workspaceId), 403],
      ...below.map((role) => [w.members[role].api, 403]),
      ...(isTokenAllowed ? [] : [[token, 403]]),
      ...(isLimitedAllowed ? [] : [[limited, 403]]),
    ];
    const changes = await changesOf(async () => {
      for (const [api, status] of refused)
        expect((await call(api, key, theirs)).status).toBe(status);
    });
    expect(changes).toEqual([]);

    // A write that names nothing would only act on the intruder's own workspace.
    const { params, query, body } = theirs;
    if (isRead || [params, query, body].some(hasIds) || body?.googleNames || body?.text) {
      const isMixed = params && [query, body].some(hasIds);
      const own = isMixed && (await build(other, other.south, other.api));
      await expectKeptOut(other.api, key, { theirs, own, branch: w.south, traces: w.traces });
      if (isLimitedAllowed) {
        const ownBranch = isMixed && (await build(w, w.north, limited));
        const { traces } = w.south;
        await expectKeptOut(limited, key, { theirs, own: ownBranch, branch: w.south, traces });
      }
    }

    if (isTokenAllowed) await expectSuccess(token, key, theirs);
    const reply = await expectSuccess(allowed, key, theirs);
    expect(other.traces.find(reply.text)).toEqual([]);
  });

  if (isForWholeWorkspace || access === 'owner') return;

  test('gives a limited member their own group, and nothing of the other', async () => {
    const { api } = w.north.client;
    const request = await build(w, w.north, api);
    const reply = await expectSuccess(api, key, request);
    expect(w.south.traces.find(reply.text)).toEqual([]);
    if (!request.query?.group) return;

    // Sums leave no trace, so their All must equal what a manager sees for that group.
    const all = await expectSuccess(api, key, {});
    expect(w.south.traces.find(all.text)).toEqual([]);
    if (key === 'GET /reports/pdf') return;
    const { body } = await expectSuccess(w.members.manager.api, key, request);
    expect(all.body).toBe(body.replaceAll(`group=${w.north.groupId}`, 'location=all'));
  });
});
