import type { Api } from './client';
import type { TestServer } from './server';

async function paymentPage(api: Api, orderId: string): Promise<string> {
  const input = { params: { orderId }, body: { platform: 'web' } };
  return (await api('POST /orders/{orderId}/pay', input)).url;
}

/** Pays on Square's page, waits for what follows, and returns the order. */
export async function payOrder(t: TestServer, api: Api, orderId: string) {
  await t.square.visit(await paymentPage(api, orderId), 'pay');
  await t.settle();
  return api('GET /orders/{orderId}', { params: { orderId } });
}

/** A pending order of `links` backlinks, at the sample price of $149 each. */
export async function orderLinks(api: Api, siteId: string, links = 2): Promise<string> {
  const body = { platform: 'web', siteId, targets: [{ url: '/', links, anchor: '' }] };
  return (await api('POST /growth/links', { body })).orderId;
}

/** Readers of one order, on our side and at Square. */
export function watchOrder(t: TestServer, api: Api, orderId: string) {
  return {
    orderId,
    read: () => api('GET /orders/{orderId}', { params: { orderId } }),
    /** Taps Pay, and gives the link as Square holds it. */
    async open() {
      const url = await paymentPage(api, orderId);
      return { url, link: t.square.linkAt(url) };
    },
    async alerts() {
      const { alerts } = await api('GET /alerts');
      const own = alerts.filter(({ target }) => target.orderId === orderId);
      return own.map(({ title }) => title.replace(/^Order \d+: /, '')).reverse();
    },
  };
}

export async function passMinutes(t: TestServer, minutes: number) {
  t.clock.advance(minutes * 60_000);
  await t.sweep('sweep-checkouts', 'refund-unused-cover');
}
