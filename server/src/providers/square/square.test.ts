import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { startSquare } from '@local-seo/standins/square/server';
import Ajv from 'ajv';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { createSquare } from './square';

const specs = process.env.CONTRACT_SPECS;

let standin;
beforeAll(async () => {
  standin = await startSquare();
});
afterEach(() => {
  standin.behave();
  vi.restoreAllMocks();
});
afterAll(() => standin.close());

const open = (env = {}) =>
  createSquare({
    SQUARE_BASE_URL: standin.url,
    SQUARE_ACCESS_TOKEN: standin.accessToken,
    SQUARE_LOCATION_ID: standin.locationId,
    SQUARE_WEBHOOK_SIGNATURE_KEY: 'key',
    ...env,
  });

const newLink = (square) =>
  square.createLink({
    key: crypto.randomUUID(),
    name: 'Sample',
    quantity: 3,
    unitCents: 250,
    currency: 'USD',
    returnUrl: 'https://app.example.test/back',
  });

test('is absent without credentials, and names the one that is missing', () => {
  expect(createSquare({})).toBeNull();
  expect(() => createSquare({ SQUARE_ACCESS_TOKEN: 'x' })).toThrow(
    'SQUARE_LOCATION_ID: must be set',
  );
});

test('signs the configured address followed by the raw body', () => {
  const read = (url, body, signature = 'btH1aky9PenBX619Eb8WmyIflcQK8zjErCV1cQ30Btg=') =>
    open().readWebhook(url, Buffer.from(body), signature);
  const url = 'https://app.example.test/hook';
  expect(read(url, '{"event_id":"1"}')).toBeUndefined();
  expect(() => read(`${url}/`, '{"event_id":"1"}')).toThrow('signature');
  expect(() => read(url, '{"event_id":"2"}')).toThrow('signature');
  expect(() => read(url, '{"event_id":"1"}', '')).toThrow('signature');
});

test('passes on no card detail', async () => {
  const square = open();
  const link = await newLink(square);
  await standin.visit(link.url, 'pay');
  const [paymentRef] = await square.paymentRefsOf(link.orderRef);
  expect(await square.getPayment(paymentRef)).toEqual({
    id: paymentRef,
    orderId: link.orderRef,
    locationId: standin.locationId,
    status: 'COMPLETED',
    totalMoney: { amount: 750, currency: 'USD' },
    refundIds: [],
    receiptUrl: `${standin.url}/receipt/${paymentRef}`,
  });
});

test('check says which setting is wrong', async () => {
  await open().check();
  await expect(open({ SQUARE_ACCESS_TOKEN: 'x' }).check()).rejects.toThrow('SQUARE_ACCESS_TOKEN');
  await expect(open({ SQUARE_LOCATION_ID: 'x' }).check()).rejects.toThrow('SQUARE_LOCATION_ID');
  await expect(open({ SQUARE_CURRENCY: 'cad' }).check()).rejects.toThrow('takes USD');
});

/** Square's schemas as JSON Schema, closed, so that an invented field fails too. */
function loadSpecification() {
  const refs = new Set<string>();
  const spec = JSON.parse(readFileSync(join(specs, 'square.openapi.json'), 'utf8'), (_, value) => {
    if (value?.type === 'object' && value.properties) value.additionalProperties = false;
    if (value?.nullable === true && !value.type) delete value.nullable;
    if (typeof value?.$ref === 'string') refs.add(value.$ref.split('/').at(-1));
    return value;
  });
  // The specification refers to a few catalogue types that it never defines.
  for (const name of refs) spec.components.schemas[name] ??= {};
  const ajv = new Ajv({
    strict: false,
    validateSchema: false,
    validateFormats: false,
    inlineRefs: false,
  });
  ajv.addSchema({ components: { schemas: spec.components.schemas } }, 'square');
  const problems = (ref, value) => (ajv.validate(`square${ref}`, value) ? [] : ajv.errors);
  const operationOf = (method, path) => {
    const fits = (template) => new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(path);
    return spec.paths[Object.keys(spec.paths).find(fits)][method.toLowerCase()];
  };
  return { problems, operationOf };
}

test.skipIf(!specs)(
  'requests, replies and webhooks fit Square’s specification (needs CONTRACT_SPECS)',
  async () => {
    const exchanges = [];
    const realFetch = fetch;
    vi.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
      const response = await realFetch(url, init);
      const { pathname } = new URL(url);
      if (pathname.startsWith('/v2'))
        exchanges.push({ ...init, pathname, reply: await response.clone().json() });
      return response;
    });
    standin.behave({ holdsWebhooks: true });
    const square = open();
    await square.check();
    const [link, unpaid] = [await newLink(square), await newLink(square)];
    await standin.visit(link.url, 'decline');
    await standin.visit(link.url, 'pay');
    const [paymentRef] = await square.paymentRefsOf(link.orderRef);
    await square.getRefund((await square.refund('one', paymentRef, 250, 'USD')).id);
    await expect(square.refund('two', paymentRef, 750, 'USD')).rejects.toMatchObject({
      isRefusal: true,
    });
    await square.getPayment(paymentRef);
    await square.refundsSince(new Date(0)).next();
    await square.deleteLink(unpaid.linkRef);
    await square.deleteLink(unpaid.linkRef);

    const { problems, operationOf } = loadSpecification();
    const refOf = (part) => part.content['application/json'].schema.$ref;
    expect(exchanges).toHaveLength(11);
    for (const { method, pathname, body, reply } of exchanges) {
      const { requestBody, responses } = operationOf(method, pathname);
      if (body) expect(problems(refOf(requestBody), JSON.parse(body))).toEqual([]);
      expect(problems(refOf(responses[200]), reply)).toEqual([]);
    }
    const events = standin.held.map((body) => JSON.parse(body));
    const schemas = {
      'payment.updated': 'PaymentUpdatedEvent',
      'refund.updated': 'RefundUpdatedEvent',
    };
    expect(events).toHaveLength(4);
    for (const event of events)
      expect(problems(`#/components/schemas/${schemas[event.type]}`, event)).toEqual([]);
    expect(problems('#/components/schemas/Payment', { invented: 1 })).not.toEqual([]);
  },
);
