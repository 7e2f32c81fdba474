import type { Api } from './client';
import { payOrder } from './orders';
import type { TestServer } from './server';

/** Does to one site what a user does on the fix screens. Each action waits for the jobs it starts. */
export function fixer(t: TestServer, api: Api, siteId: string) {
  const params = { siteId };
  const settled = (call: Promise<unknown>) => call.then(t.settle);
  const preview = (query = {}) => api('GET /sites/{siteId}/fixes/preview', { params, query });
  const list = (query = {}) => api('GET /sites/{siteId}/fixes', { params, query });

  async function choose(candidates, options = {}) {
    const items = candidates.map(({ issueId, proposed }) => ({ issueId, value: proposed }));
    const body = { items, ...options };
    return (await api('POST /sites/{siteId}/fixes', { params, body })).orderId;
  }

  return {
    params,
    preview,
    list,
    choose,
    site: () => api('GET /sites/{siteId}', { params }),
    connect: (body: object) => api('PUT /sites/{siteId}/cms', { params, body }),
    latest: async () => (await list()).items[0],

    /** The open value of that kind on the page whose address ends so. */
    async find(type: string, path: string) {
      const { items } = await preview({ type });
      return items.find(({ pageUrl }) => new URL(pageUrl).pathname === path);
    },

    /** Chooses, and pays if that is asked. */
    async fix(candidates, options = {}) {
      const orderId = await choose(candidates, options);
      if (orderId) await payOrder(t, api, orderId);
      await t.settle();
      return orderId;
    },

    all: (action: 'retry' | 'publish') =>
      settled(api(`POST /sites/{siteId}/fixes/${action}`, { params, body: {} })),

    act: (action: 'undo' | 'overwrite', fixId: string, body = {}) =>
      settled(api(`POST /fixes/{fixId}/${action}`, { params: { fixId }, body })),

    /** Lets time pass, and the sweep run. */
    async wait(milliseconds: number) {
      t.clock.advance(milliseconds);
      await t.sweep('sweep-fixes');
    },
  };
}
