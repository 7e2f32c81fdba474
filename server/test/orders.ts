import type { Api } from './client';
import type { TestServer } from './server';

export async function paymentPage(api: Api, orderId: string): Promise<string> {
  const input = { params: { orderId }, body: { platform: 'web' } };
  return (await api('POST /orders/{orderId}/pay', input)).url;
}

/** Pays on Square's page, waits for what follows, and returns the order. */
export async function payOrder(t: TestServer, api: Api, orderId: string) {
  await t.square.visit(await paymentPage(api, orderId), 'pay');
  await t.settle();
  return api('GET /orders/{orderId}', { params: { orderId } });
}
