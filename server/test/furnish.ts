import { startWebsite } from '@local-seo/standins/website/website';

import { DAY, later, MINUTE } from '../src/platform/clock';
import { addRating } from '../src/features/growth/ratings';
import { runAuthFlow, type Api } from './client';
import { fixer } from './fixes';
import { asStaff, orderCitations, paidWork } from './growth';
import { orderLinks, watchOrder } from './orders';
import { allReviews, history } from './reviews';
import { startTestServer, type TestServer } from './server';
import { allRows, tracer } from './traces';

/** Written wherever only staff may read. */
export const STAFF_ONLY = 'forstaffalone';

export const LOGO =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

type Website = Awaited<ReturnType<typeof startWebsite>>;

/** A test server with enough websites to furnish that many workspaces. */
export async function startServerFor(
  workspaces: number,
  options: Parameters<typeof startTestServer>[0] = {},
) {
  const start = () => startWebsite({ now: () => t.clock.now() });
  const all = await Promise.all(Array.from({ length: 4 * workspaces }, start));
  const origins = [...all.map(({ url }) => url), ...(options.origins ?? [])];
  const t = await startTestServer({ ...options, origins });
  const { close } = t;
  return Object.assign(t, {
    websites: [...all],
    close: () => Promise.all([close(), ...all.map((website) => website.close())]),
  });
}

export type Sending = Omit<RequestInit, 'headers'> & { headers?: Record<string, string> };

/** Posts and reads the back office's pages as its administrator. */
export async function signInStaff(t: TestServer) {
  const cookies = new Map<string, string>();
  async function send(path: string, init: Sending = {}) {
    const cookie = [...cookies.values()].join('; ');
    const response = await fetch(new URL(path, t.url), {
      ...init,
      headers: { cookie, origin: t.url, ...init.headers },
      redirect: 'manual',
    });
    for (const line of response.headers.getSetCookie())
      cookies.set(line.split('=')[0], line.split(';')[0]);
    return response;
  }
  const next = async (path: string) => (await send(path)).headers.get('location')!;
  const email = 'staff@demo.example';
  await send(
    await next(await t.google.authorize(await next('/backoffice/sign-in/google'), { email })),
  );
  return send;
}

function googleLocation(t: TestServer, word: string, website: Website, size: number) {
  const fell = later(t.clock.now(), -10 * DAY).toISOString();
  return {
    title: `Dental ${word}`,
    storeCode: word,
    website: website.url,
    address: {
      lines: [`1 ${word} Street`],
      town: 'Alder Falls',
      region: 'OR',
      postalCode: '97001',
    },
    metrics: (day: string) => ({ searchMobile: 40 * size, calls: (day < fell ? 9 : 3) * size }),
    keywords: [{ keyword: `dentist near ${word}`, count: 20 * size }],
    reviews: history(t, [
      { rating: 2, comment: `A long wait at ${word}.` },
      { rating: 5, comment: `Très bien, ${word} 😀\nThank you`, reply: `Thanks from ${word}.` },
      { rating: size, comment: null },
    ]),
  };
}

export async function addSite(t: TestServer, api: Api, website: Website, locationId: string) {
  const body = { url: website.url, locationIds: [locationId] };
  const f = fixer(t, api, (await api('POST /sites', { body })).id);
  await t.settle();
  await f.connect({ type: 'other', ...website.webhook });
  return f;
}

export const piecesFor = (word: string) => [
  { kind: 'blog', title: `Flossing at ${word}`, brief: `Explain how ${word} teaches flossing.` },
];

/** One client of an agency: a location in a group of its own, with a site and every product. */
async function furnishBranch(t: TestServer, api: Api, word: string, websites: Website[]) {
  const [website, spareWebsite] = websites;
  const locationId = (await api('GET /locations')).find((one) => one.storeCode === word).id;
  const { id: groupId } = await api('POST /groups', {
    body: { name: `Group ${word}`, locationIds: [locationId] },
  });
  const client = await t.join(api, 'manager', [groupId]);
  const group = { group: groupId };

  const [{ id: reviewId }] = await allReviews(api, group);
  const params = { reviewId };
  await api('PUT /reviews/{reviewId}/draft', { params, body: { text: `Sorry, from ${word}.` } });
  await api('PUT /reviews/{reviewId}/assignee', { params, body: { userId: client.userId } });

  const f = await addSite(t, api, website, locationId);
  const { siteId } = f.params;
  await f.fix([await f.find('metaTitle', '/about/')]);

  const citations = await paidWork(t, api, await orderCitations(api, ['Yelp'], group));
  const links = await paidWork(t, api, { orderId: await orderLinks(api, siteId) });
  const body = { platform: 'web', siteId, pieces: piecesFor(word) };
  const content = await paidWork(t, api, await api('POST /growth/content', { body }));
  await content.update(0, { draft: `A draft about ${word}.` });
  await links.update(0, { url: `${t.publishers.url}/${word}`, state: 'Live' });
  const rating = { siteId, day: '', rating: '31', provider: 'Ahrefs' };
  await asStaff(t, (deps, tx) => addRating(deps, tx, rating));
  const unpaid = watchOrder(t, api, await orderLinks(api, siteId, 1));
  const { link: openLink } = await unpaid.open();

  const staff = await signInStaff(t);
  const forms = {
    notes: { text: `${STAFF_ONLY} ${word}` },
    plan: { assignee: 'staff@demo.example', dueOn: '2100-01-01' },
    refund: { extent: 'part', amount: '10', reason: `Late work for ${word}`, kept: '29800' },
  };
  for (const [form, fields] of Object.entries(forms)) {
    const init = { method: 'POST', body: new URLSearchParams(fields) };
    const response = await staff(`/backoffice/orders/${links.orderId}/${form}`, init);
    if (response.status !== 303) throw new Error(`${form}: ${await response.text()}`);
  }
  const sheet = new FormData();
  sheet.set(
    'file',
    new File([`Line,Note to customer\nL${links.number}-2,${STAFF_ONLY}`], 'lines.csv'),
  );
  await staff(`/backoffice/orders/${links.orderId}/import`, { method: 'POST', body: sheet });

  const shared = await api('POST /report-links', {
    body: { ...group, name: word, expiresInDays: 30 },
  });
  await api('POST /report-emails', { body: { ...group, kind: 'monthly', address: client.email } });

  const hosts = websites.map(({ url }) => new URL(url).host);
  const traces = tracer([word, ...hosts, client.email], [locationId, groupId, siteId]);
  const work = { citations, links, content, unpaid, openLink, sharedUrl: shared.url };
  return { word, locationId, groupId, siteId, reviewId, client, spareWebsite, f, traces, ...work };
}

/**
 * Fills a workspace with something of every feature, through the API and the stand-ins. All that is
 * typed holds `name`, and what belongs to one of its two branches holds that branch's `word`.
 */
export async function furnish(t: Awaited<ReturnType<typeof startServerFor>>, name: string) {
  const [email, words] = [`${name}@example.test`, [`${name}north`, `${name}south`]];
  const websites = words.map(() => t.websites.splice(0, 2));
  const locations = words.map((word, at) => googleLocation(t, word, websites[at][0], at + 1));
  const google = t.google.addUser({ email, name: `Olive ${name}`, locations });
  const { api, userId, workspaceId } = await t.onboard(email);

  const link = { provider: 'apple', intent: 'link' };
  const { finish } = await runAuthFlow(api, link, async (url) => t.apple.authorize(url, { email }));
  await api('POST /auth/finish', { body: finish });
  const [{ id: connectionId }] = await api('GET /connections');
  await api('PUT /connections/{connectionId}/replies', {
    params: { connectionId },
    body: { allowed: true },
  });
  await api('PUT /push-token', { body: { token: `ExpoPushToken[${name}]` } });
  await api('PATCH /alert-settings', { body: { swingThresholdPct: 25 } });
  await api('PATCH /reply-settings', { body: { signOff: `The ${name} team` } });
  await api('POST /saved-replies', { body: { name, text: `Thank you, from ${name}.` } });
  await api('POST /invitations', { body: { name, access: { role: 'viewer', groupIds: null } } });
  const { token } = await api('POST /api-tokens', { body: { name } });
  await api('PUT /report-brand', { body: { name, color: '#2453D6' } });
  await api('PUT /report-brand/logo', { body: { base64: LOGO } });

  const [viewer, responder, manager] = await Promise.all(
    ['viewer', 'responder', 'manager'].map((role) => t.join(api, role)),
  );
  const [north, south] = await Promise.all(
    words.map((word, at) => furnishBranch(t, api, word, websites[at])),
  );

  for (const [at, id] of google.locationIds.entries()) {
    t.google.addReview(id, { rating: 1, comment: `Nobody answers at ${words[at]}.` });
    t.google.changeLocation(id, { phone: '(503) 555-0199' });
  }
  const spareName = `locations/${t.google.addLocation(email, { title: `Spare ${name}` })}`;
  t.clock.advance(2 * MINUTE);
  await api('POST /reviews/sync', { body: {} });
  await api('POST /profiles/refresh');
  await t.settle();
  await t.sweep('sweep-search-terms');

  const hosts = websites.flat().map(({ url }) => new URL(url).host);
  const traces = tracer([name, google.sub, ...google.locationIds, ...hosts], [workspaceId, userId]);
  const rows = await allRows(t.query);
  for (const one of [traces, north.traces, south.traces]) one.follow(rows);
  const members = { viewer, responder, manager, owner: { api, userId, email } };
  const ids = { workspaceId, userId, connectionId, spareName };
  return { name, email, api, token, members, north, south, traces, ...ids };
}

export type Furnished = Awaited<ReturnType<typeof furnish>>;
export type Branch = Furnished['north'];
