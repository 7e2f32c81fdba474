import { randomUUID } from 'node:crypto';

import { runAuthFlow, type Api } from './client';
import { addSite, LOGO, piecesFor, type Branch, type Furnished } from './furnish';
import { orderLinks } from './orders';
import type { TestServer } from './server';

/** A request is about branch `b` of workspace `w`, and `caller` will make it. */
interface Scene {
  t: TestServer;
  w: Furnished;
  b: Branch;
  caller: Api;
}

export interface ValidRequest {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  /** Someone else to make it, where it would use the caller up. */
  by?: Api;
}

type Build = (scene: Scene) => ValidRequest | Promise<ValidRequest>;

const platform = 'web';
const each = (keys: string[], build: Build) => Object.fromEntries(keys.map((key) => [key, build]));
const reads = (paths: string, build: Build) =>
  each(
    paths.split(/\s+/).map((path) => `GET ${path}`),
    build,
  );
const fresh = ({ b }: Scene) => `${b.word} ${randomUUID().slice(0, 8)}`;
const site = ({ b }: Scene) => ({ params: { siteId: b.siteId } });
const review = ({ b }: Scene) => ({ params: { reviewId: b.reviewId } });
const access = ({ b }: Scene) => ({ role: 'viewer', groupIds: [b.groupId] });
const newUser = ({ t }: Scene) => t.google.addUser({ email: `${randomUUID()}@example.test` }).email;
const newMember = ({ t, w }: Scene) => t.join(w.api, 'viewer');

/** Something to delete or change: made by its own valid request. */
async function make(scene: Scene, key: string, by = scene.w.api) {
  const reply = await by(key, await validRequests[key](scene));
  await scene.t.settle();
  return reply;
}

const made =
  (key: string, param: string, { byCaller = false } = {}): Build =>
  async (scene) => ({
    params: { [param]: (await make(scene, key, byCaller ? scene.caller : undefined)).id },
  });

const withBody =
  (build: Build, body: (scene: Scene) => unknown): Build =>
  async (scene) => ({ ...(await build(scene)), body: await body(scene) });

const spareSite = ({ t, w, b }: Scene) => addSite(t, w.api, b.spareWebsite, b.locationId);
const onSpareSite: Build = async (scene) => ({ params: (await spareSite(scene)).params });

const nextFix = async ({ b }: Scene) =>
  (await b.f.preview({ type: 'metaDescription' })).items
    .concat((await b.f.preview()).items)
    .find(({ proposed, obstacle }) => proposed && !obstacle);
const issue: Build = async (scene) => ({ params: { issueId: (await nextFix(scene)).issueId } });

async function unpaidFix(scene: Scene) {
  const f = await spareSite(scene);
  await f.choose([await f.find('metaTitle', '/about/')]);
  return f;
}

const newOrder: Build = async ({ w, b }) => ({
  params: { orderId: await orderLinks(w.api, b.siteId) },
});

const invitation: Build = async (scene) => ({
  body: { token: (await make(scene, 'POST /invitations')).url.split('/').pop() },
});

/** Lets the spare site answer as a WordPress without our plugin does. */
function asWordPress({ b: { spareWebsite } }: Scene) {
  const home = spareWebsite.url;
  const authentication = { 'application-passwords': { endpoints: { authorization: home } } };
  const answer = { home, namespaces: [], authentication, capabilities: { manage_options: true } };
  spareWebsite.control.intercept = ({ url }) =>
    url.includes('rest_route') ? Response.json(answer) : undefined;
  return { endpoint: home, platform };
}

/** A request that succeeds, for every operation. Each first sets up what it needs, as the owner. */
export const validRequests: Record<string, Build> = {
  ...reads(
    `/server /me /account /account/export /connections /profiles /locations /groups /alerts
    /alerts/unread /alert-settings /reply-settings /saved-replies /catalogue /orders /members
    /invitations /activity /api-tokens /cms/wordpress-plugin /reports/zip /report-brand
    /report-links /report-emails`,
    () => ({}),
  ),
  ...reads(
    `/performance /performance/locations /sync /score /reviews /reviews/summary /reviews/export
    /reviews/sync /reviews/links /sites /growth /growth/citations /growth/citation-quote
    /growth/links /growth/content /answers/attention /answers/change /answers/events
    /answers/search-terms /answers/profiles /answers/locations /answers/locations/export
    /reports/pdf /reports/csv`,
    ({ b }) => ({ query: { group: b.groupId } }),
  ),
  ...each(['POST /sync', 'POST /reviews/sync'], ({ b }) => ({ body: { location: b.locationId } })),

  'POST /auth/start': () => ({
    body: { provider: 'google', intent: 'signIn', platform, challenge: 'c'.repeat(43) },
  }),
  'POST /auth/apple': async ({ t }) => {
    const body = { provider: 'apple', intent: 'signIn', platform, challenge: 'c'.repeat(43) };
    const { url } = await t.stranger('POST /auth/start', { body });
    const { state, nonce } = Object.fromEntries(new URL(url).searchParams);
    const code = t.apple.nativeCode(nonce, { email: 'sheet@example.test' });
    return { body: { state, code, name: null } };
  },
  'POST /auth/finish': async (scene) => {
    const walk = (url: string) => scene.t.google.authorize(url, { email: newUser(scene) });
    return { body: (await runAuthFlow(scene.t.stranger, {}, walk)).finish };
  },
  ...each(['POST /auth/sign-out', 'POST /workspace/leave'], async (scene) => ({
    by: (await newMember(scene)).api,
  })),
  'POST /account/delete': async (scene) => ({
    by: (await newMember(scene)).api,
    body: { confirm: 'delete' },
  }),
  'DELETE /account/devices/{deviceId}': async ({ t, caller }) => {
    const second = await t.signIn((await caller('GET /me')).user.email);
    const { devices } = await second('GET /account');
    return { params: { deviceId: devices.find(({ current }) => current).id } };
  },

  'PUT /connections/{connectionId}/replies': ({ w }) => ({
    params: { connectionId: w.connectionId },
    body: { allowed: true },
  }),
  'DELETE /connections/{connectionId}': async (scene) => {
    const { connectionId } = await scene.t.connect(scene.w.api, newUser(scene));
    return { params: { connectionId } };
  },
  'POST /profiles/refresh': () => ({}),
  'POST /locations/import': ({ w }) => ({ body: { googleNames: [w.spareName] } }),
  'PATCH /locations/{locationId}': ({ b }) => ({
    params: { locationId: b.locationId },
    body: { archived: false },
  }),
  'DELETE /locations/{locationId}': async (scene) => {
    await make(scene, 'POST /locations/import');
    const all = await scene.w.api('GET /locations');
    return { params: { locationId: all.find(({ title }) => title.startsWith('Spare')).id } };
  },
  'POST /groups': (scene) => ({ body: { name: fresh(scene), locationIds: [scene.b.locationId] } }),
  'PATCH /groups/{groupId}': ({ b }) => ({
    params: { groupId: b.groupId },
    body: { name: `Group ${b.word}`, locationIds: [b.locationId] },
  }),
  'DELETE /groups/{groupId}': made('POST /groups', 'groupId'),
  'POST /groups/match': ({ b }) => ({ body: { text: b.word } }),

  'POST /alerts/read': () => ({ body: { kind: 'swing' } }),
  'POST /alerts/{alertId}/read': async ({ caller, b }) => {
    const { alerts } = await caller('GET /alerts', { query: { kind: 'review' } });
    return { params: { alertId: alerts.find((one) => JSON.stringify(one).includes(b.word)).id } };
  },
  'PATCH /alert-settings': () => ({ body: { swingThresholdPct: 40 } }),
  'PUT /push-token': () => ({ body: { token: `ExpoPushToken[${randomUUID()}]` } }),

  'GET /reviews/{reviewId}': review,
  'POST /reviews/{reviewId}/suggestion': withBody(review, () => ({ offered: ['Thank you.'] })),
  'PUT /reviews/{reviewId}/draft': withBody(review, (scene) => ({ text: fresh(scene) })),
  'PUT /reviews/{reviewId}/reply': withBody(review, async (scene) => {
    const { reply } = await scene.w.api('GET /reviews/{reviewId}', review(scene));
    return { text: fresh(scene), replaces: reply?.version ?? null };
  }),
  'DELETE /reviews/{reviewId}/reply': async (scene) => {
    await make(scene, 'PUT /reviews/{reviewId}/reply');
    const { reply } = await scene.w.api('GET /reviews/{reviewId}', review(scene));
    return { ...review(scene), query: { version: reply.version } };
  },
  'DELETE /reviews/{reviewId}/approval': async (scene) => {
    const { api, members } = scene.w;
    await api('PATCH /reply-settings', { body: { requireApproval: true } });
    await make(scene, 'PUT /reviews/{reviewId}/reply', members.responder.api);
    await api('PATCH /reply-settings', { body: { requireApproval: false } });
    return review(scene);
  },
  'PUT /reviews/{reviewId}/assignee': withBody(review, ({ b }) => ({ userId: b.client.userId })),
  'PATCH /reply-settings': ({ w }) => ({ body: { signOff: `All at ${w.name}` } }),
  'POST /saved-replies': ({ w }) => ({ body: { name: randomUUID(), text: `From ${w.name}.` } }),
  'PUT /saved-replies/{savedReplyId}': withBody(
    made('POST /saved-replies', 'savedReplyId'),
    () => ({ name: randomUUID(), text: 'Come again.' }),
  ),
  'DELETE /saved-replies/{savedReplyId}': made('POST /saved-replies', 'savedReplyId'),

  ...reads(
    ['', '/report', '/issue-groups', '/issues', '/issues.csv', '/cms', '/cms/suggestion']
      .map((path) => `/sites/{siteId}${path}`)
      .join(' '),
    site,
  ),
  ...reads('/sites/{siteId}/fixes /sites/{siteId}/fixes/preview', async (scene) => ({
    ...site(scene),
    query: { issue: (await scene.b.f.latest()).issueId },
  })),
  'POST /sites': ({ b }) => ({ body: { url: b.spareWebsite.url, locationIds: [b.locationId] } }),
  'PATCH /sites/{siteId}': withBody(site, ({ b }) => ({ locationIds: [b.locationId] })),
  ...each(['DELETE /sites/{siteId}', 'DELETE /sites/{siteId}/cms'], onSpareSite),
  ...each(['POST /sites/{siteId}/crawl', 'DELETE /sites/{siteId}/crawl'], site),
  'POST /sites/{siteId}/ignore': withBody(site, async (scene) => ({
    ignored: true,
    issueIds: [
      (
        await scene.w.api('GET /sites/{siteId}/issues', {
          ...site(scene),
          query: { type: 'other' },
        })
      ).issues[0].id,
    ],
  })),
  'GET /issues/{issueId}': issue,
  'PATCH /issues/{issueId}': withBody(issue, (scene) => ({
    proposedValue: `Gentle dental care for the whole family, six days a week, at ${fresh(scene)}.`,
  })),

  'PUT /sites/{siteId}/cms': withBody(onSpareSite, ({ b }) => ({
    type: 'other',
    ...b.spareWebsite.webhook,
  })),
  'POST /sites/{siteId}/cms/test': site,
  'POST /sites/{siteId}/cms/approval': withBody(onSpareSite, asWordPress),
  'POST /sites/{siteId}/cms/approval/finish': async (scene) => {
    const key = 'POST /sites/{siteId}/cms/approval';
    const request = await validRequests[key](scene);
    const back = new URL((await scene.caller(key, request)).url).searchParams.get('success_url');
    const { headers } = await fetch(`${back}&user_login=pat&password=abcd`, { redirect: 'manual' });
    const ticket = new URL(headers.get('location')!).searchParams.get('approval');
    return { params: request.params, body: { ticket } };
  },
  'POST /sites/{siteId}/fixes': withBody(site, async (scene) => {
    const { issueId, proposed } = await nextFix(scene);
    return { items: [{ issueId, value: proposed }] };
  }),
  'POST /sites/{siteId}/fixes/resume': async (scene) => ({
    params: (await unpaidFix(scene)).params,
    body: { platform },
  }),
  ...each(
    ['POST /sites/{siteId}/fixes/retry', 'POST /sites/{siteId}/fixes/publish'],
    withBody(site, async ({ b }) => ({ fixId: (await b.f.latest()).id })),
  ),
  'POST /fixes/{fixId}/overwrite': async ({ b }) => ({
    params: { fixId: (await b.f.latest()).id },
  }),
  'POST /fixes/{fixId}/undo': async (scene) => {
    await make(scene, 'POST /sites/{siteId}/fixes');
    return { params: { fixId: (await scene.b.f.latest()).id }, body: {} };
  },
  'DELETE /fixes/{fixId}': async (scene) => ({
    params: { fixId: (await (await unpaidFix(scene)).latest()).id },
  }),

  'GET /orders/{orderId}': ({ b }) => ({ params: { orderId: b.links.orderId } }),
  'POST /orders/{orderId}/pay': withBody(newOrder, () => ({ platform })),
  'POST /orders/{orderId}/check': newOrder,
  'GET /growth/citations/{setId}': async ({ w, b }) => {
    const [{ id }] = await w.api('GET /growth/citations', { query: { group: b.groupId } });
    return { params: { setId: id } };
  },
  'POST /growth/citations': async ({ w, b }) => {
    const quote = await w.api('GET /growth/citation-quote', { query: { location: b.locationId } });
    const locations = [{ locationId: b.locationId, details: quote.locations[0].details }];
    return { body: { platform, locations, directoryIds: [quote.directories[0].id] } };
  },
  'POST /growth/listings/{lineId}/answer': async ({ b }) => {
    await b.citations.update(0, { state: 'Needs you', note: 'What is the code on the postcard?' });
    return { params: { lineId: b.citations.ids[0] }, body: { message: 'It is 4711.' } };
  },
  'POST /growth/links': ({ b }) => ({
    body: { platform, siteId: b.siteId, targets: [{ url: '/', links: 1, anchor: 'dentist' }] },
  }),
  'POST /growth/content': ({ b }) => ({
    body: { platform, siteId: b.siteId, pieces: piecesFor(b.word) },
  }),
  'GET /growth/content/{lineId}': ({ b }) => ({ params: { lineId: b.content.ids[0] } }),
  'POST /growth/content/{lineId}/review': async (scene) => {
    const params = { lineId: scene.b.content.ids[0] };
    await scene.b.content.update(0, { draft: fresh(scene) });
    const { revision } = await scene.w.api('GET /growth/content/{lineId}', { params });
    return { params, body: { revision, changes: 'Shorter, please.' } };
  },

  'PUT /report-brand': ({ w }) => ({ body: { name: `${w.name} agency`, color: '#2453D6' } }),
  'PUT /report-brand/logo': () => ({ body: { base64: LOGO } }),
  'POST /report-links': ({ b }) => ({ body: { name: b.word, group: b.groupId, expiresInDays: 9 } }),
  'DELETE /report-links/{reportLinkId}': made('POST /report-links', 'reportLinkId'),
  'POST /report-emails': async ({ b, caller }) => {
    const { email: address } = (await caller('GET /me')).user;
    for (const { id, ...old } of (await caller('GET /report-emails')).emails) {
      const params = { reportEmailId: id };
      if (old.address === address)
        await caller('DELETE /report-emails/{reportEmailId}', { params });
    }
    return { body: { kind: 'weekly', group: b.groupId, address } };
  },
  ...each(
    ['POST /report-emails/{reportEmailId}/sample', 'DELETE /report-emails/{reportEmailId}'],
    made('POST /report-emails', 'reportEmailId', { byCaller: true }),
  ),

  'PATCH /workspace': ({ w }) => ({ body: { name: `${w.name} & partners` } }),
  'PUT /members/{userId}': async (scene) => ({
    params: { userId: (await newMember(scene)).userId },
    body: access(scene),
  }),
  'DELETE /members/{userId}': async (scene) => ({
    params: { userId: (await newMember(scene)).userId },
  }),
  'POST /invitations': (scene) => ({ body: { name: fresh(scene), access: access(scene) } }),
  'DELETE /invitations/{invitationId}': made('POST /invitations', 'invitationId'),
  'POST /invitations/preview': invitation,
  'POST /invitations/accept': async (scene) => ({
    ...(await invitation(scene)),
    by: await scene.t.signIn(newUser(scene)),
  }),
  'POST /api-tokens': ({ w }) => ({ body: { name: `${w.name} sheet` } }),
  'DELETE /api-tokens/{apiTokenId}': made('POST /api-tokens', 'apiTokenId', { byCaller: true }),
};

/** The operations of the OpenAPI document, each with a key such as `GET /groups`. */
export async function readOperations(t: TestServer) {
  const { paths } = await (await fetch(`${t.url}/api/openapi.json`)).json();
  return Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      key: `${method.toUpperCase()} ${path.replace('/api/v1', '')}`,
    })),
  );
}

/** The member with the least role that an operation allows. */
export const leastCaller = (w: Furnished, operation: object): Api =>
  (w.members[operation['x-access']] ?? w.members.viewer).api;
