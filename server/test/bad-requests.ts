import { createApp } from '../src/app';
import { badTexts, isAddressField, seeded, spoil } from './bad-values';
import { signInStaff, type Furnished, type Sending } from './furnish';
import type { TestServer } from './server';
import { leastCaller, validRequests } from './valid-requests';

/** `fault` says how an answer fell short of a clear refusal or a success. */
export interface Outcome {
  what: string;
  ms: number;
  isRefused: boolean;
  fault?: string;
}

export const DEADLINE_MS = 30_000;
const MEGABYTE = 1024 * 1024;

async function attempt(t: TestServer, what: string, send: (init: Sending) => Promise<Response>) {
  await t.query('delete from rate_limits');
  const started = performance.now();
  const outcome = (isRefused: boolean, fault?: string): Outcome => ({
    what,
    isRefused,
    fault,
    ms: performance.now() - started,
  });
  try {
    // A server may hang up on a body that it has refused, so no connection is used twice.
    const headers = { connection: 'close' };
    const response = await send({
      headers,
      signal: AbortSignal.timeout(DEADLINE_MS),
      redirect: 'manual',
    });
    const { status } = response;
    const text = await response.text();
    const isClear = status < 400 || status === 431 || /"message":"[^"]|<h1/.test(text);
    return outcome(
      status >= 400,
      status < 500 && isClear ? undefined : `${status} ${text.slice(0, 200)}`,
    );
  } catch (error) {
    return outcome(false, `${String(error)}: ${String(error.cause)}`);
  }
}

const encode = (value: unknown) =>
  Buffer.from(typeof value === 'string' ? value : (JSON.stringify(value) ?? ''))
    .toString('latin1')
    .replace(/[^\w%-]/g, (byte) => `%${byte.charCodeAt(0).toString(16).padStart(2, '0')}`);

const queryString = (query: object) =>
  Object.entries(query)
    .map(([name, value]) => `${name}=${encode(value)}`)
    .join('&');

const brokenBodies = (json: string) => [
  { what: 'no body', body: '' },
  { what: 'half a body', body: json.slice(0, json.length / 2) },
  { what: 'bytes that are no text', body: Buffer.from([0xff, 0xfe, 0, 0x80]) },
  { what: 'deep lists', body: '['.repeat(200_000) + ']'.repeat(200_000) },
  { what: 'deep objects', body: `${'{"a":'.repeat(100_000)}1${'}'.repeat(100_000)}` },
  { what: 'a prototype', body: `{"__proto__":{"a":1},${json.slice(1)}` },
  { what: 'a form', body: json, headers: { 'content-type': 'multipart/form-data' } },
  { what: 'plain text', body: json, headers: { 'content-type': 'text/plain' } },
];

const brokenHeaders = [
  { authorization: 'Bearer' },
  { authorization: 'Bearer e30.e30.e30' },
  { authorization: 'Bearer lseo_ÿ' },
  { authorization: '', cookie: 'session=%zz; =; session' },
  { 'x-workspace': 'ÿ' },
  { 'x-request-id': 'ÿ'.repeat(999), 'accept-encoding': ';q=', range: 'bytes=9-1' },
].map((headers) => ({ what: JSON.stringify(headers).slice(0, 60), headers }));

/** Every way in which one operation's valid request is spoiled. */
function spoiledRequests(operation, { params = {}, query = {}, body }, origin: string) {
  const parameters = (operation.parameters ?? []).flatMap(({ name, in: place, schema }) => {
    const [part, valid] = place === 'path' ? ['params', params] : ['query', query];
    return spoil(schema, valid[name], { size: 9000, origin }, name).map(({ what, value }) => ({
      what,
      [part]: { ...valid, [name]: value },
    }));
  });
  const schema = operation.requestBody?.content['application/json'].schema;
  const bodies = schema && [
    ...spoil(schema, body, { size: MEGABYTE / 2, origin }, 'body').map(({ what, value }) => ({
      what,
      get body() {
        return JSON.stringify(value) ?? '';
      },
    })),
    ...brokenBodies(JSON.stringify(body)),
  ];
  return [...parameters, ...(bodies ?? []), ...brokenHeaders];
}

/** Sends each operation an oversized request, and up to `count` spoiled ones. */
export async function* badApiRequests(t: TestServer, w: Furnished, operations, { seed, count }) {
  for (const operation of operations) {
    const { key, requestBody } = operation;
    const [method, path] = key.split(' ');
    const caller = leastCaller(w, operation);
    await t.query('delete from rate_limits');
    const valid = await validRequests[key]({ t, w, b: w.south, caller });
    const all = spoiledRequests(operation, valid, w.south.spareWebsite.url);
    const oversized = requestBody ? [{ what: '12 MB', body: ' '.repeat(12 * MEGABYTE) }] : [];
    const chosen = [...oversized, ...seeded(`${seed} ${key}`).sample(all, count)];

    for (const { what, params = valid.params, query = valid.query, headers, ...rest } of chosen) {
      const filled = path.replace(/\{(\w+)\}/g, (_, name) => encode(params[name]));
      const url = `${t.url}/api/v1${filled}?${queryString(query ?? {})}`;
      const body = rest.body ?? JSON.stringify(valid.body);
      const identity = (valid.by ?? caller).headers;
      yield await attempt(t, `${key}: ${what}`, (init) =>
        fetch(url, {
          ...init,
          method,
          body,
          headers: { 'content-type': 'application/json', ...identity, ...init.headers, ...headers },
        }),
      );
    }
    await t.settle();
    // What was accepted must not spoil the next operation's valid request.
    await w.api('PATCH /locations/{locationId}', {
      params: { locationId: w.south.locationId },
      body: { archived: false },
    });
    for (const repair of [
      'PATCH /groups/{groupId}',
      'PATCH /sites/{siteId}',
      'PUT /connections/{connectionId}/replies',
    ]) {
      if (key === repair) await w.api(key, valid);
    }
  }
}

/** The fields of the back office's forms and filters, and of the providers' callbacks. */
const fieldNames = `all amount assignee batch category cause choice code countries day domain dueOn
  email error extent file isOffered kept lines name note page password platforms price product
  provider q rating reason state text ticket title url user user_login`.split(/\s+/);

/** Sends `count` requests to each route outside the API, as staff, with any of the fields spoiled. */
export async function* badPageRequests(t: TestServer, w: Furnished, { seed, count }) {
  const { links, sharedUrl, spareWebsite } = w.south;
  const known = { orderId: links.orderId, lineId: links.ids[1], token: sharedUrl.split('/').pop() };
  const usual = { ...known, id: '1', product: 'content', platform: 'web', undo: 'undo' };
  const routes = createApp(t.deps).routes.filter(
    ({ method, path }) =>
      method !== 'ALL' && !path.startsWith('/api/v1') && !path.endsWith('sign-out'),
  );
  const staff = await signInStaff(t);

  for (const key of new Set(routes.map(({ method, path }) => `${method} ${path}`))) {
    const [method, pattern] = key.split(' ');
    const random = seeded(`${seed} ${key}`);
    for (let round = 0; round < count; round++) {
      const bad = () => encode(random.pick(badTexts));
      const path = pattern.replace(
        /:(\w+)[^/]*|\*/g,
        (_, name) => (random.below(4) > 0 && usual[name]) || bad(),
      );
      const fields = random
        .sample(fieldNames, random.pick([2, 8, fieldNames.length]))
        .map(
          (name) => `${name}=${isAddressField(name) ? encode(`${spareWebsite.url}/`) : ''}${bad()}`,
        )
        .join('&');
      const type =
        random.below(8) > 0
          ? 'application/x-www-form-urlencoded'
          : 'multipart/form-data; boundary=x';
      const body = round === 0 ? 'x'.repeat(33 * MEGABYTE) : fields;
      yield await attempt(t, `${method} ${path.slice(0, 120)} (round ${round})`, (init) =>
        method === 'GET'
          ? staff(`${path}?${fields}`, init)
          : staff(path, {
              ...init,
              method,
              body,
              headers: { ...init.headers, 'content-type': type },
            }),
      );
    }
    await t.settle();
  }
}
