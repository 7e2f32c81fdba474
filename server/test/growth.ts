import type { Deps } from '../src/deps';
import { listLines, readWork, updateLines } from '../src/features/growth/staff';
import type { Tx } from '../src/platform/database/database';
import type { Api } from './client';
import { payOrder } from './orders';
import type { TestServer } from './server';

/** Calls a staff service as the back office does, and waits for the checks that follow. */
export async function asStaff<T>(t: TestServer, work: (deps: Deps, tx: Tx) => Promise<T>) {
  const result = await t.deps.db.system.transaction((tx) => work(t.deps, tx));
  await t.settle();
  return result;
}

/** Pays for an order, and gives what staff do with it. */
export async function paidWork(t: TestServer, api: Api, { orderId }: { orderId: string }) {
  const { number } = await payOrder(t, api, orderId);
  const { system } = t.deps.db;
  const lines = async () => (await listLines(system, await readWork(system, orderId))).lines;
  const ids = (await lines()).map(({ id }) => id);
  return {
    orderId,
    number,
    ids,
    lines,
    order: () => api('GET /orders/{orderId}', { params: { orderId } }),
    update: (places: number | number[], edits: Record<string, string>) =>
      asStaff(t, (deps, tx) =>
        updateLines(
          deps,
          tx,
          orderId,
          [places].flat().map((place) => ids[place]),
          edits,
        ),
      ),
  };
}

/** Orders the named directories, or all that match, for a selection with its suggested details. */
export async function orderCitations(api: Api, names?: string[], query = {}) {
  const quote = await api('GET /growth/citation-quote', { query });
  const body = {
    platform: 'web',
    locations: quote.locations.map(({ id, details }) => ({ locationId: id, details })),
    directoryIds: quote.directories
      .filter(({ name }) => names?.includes(name) ?? true)
      .map(({ id }) => id),
  };
  return api('POST /growth/citations', { body });
}
