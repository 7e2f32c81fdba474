import { dayOf } from '@local-seo/core/days';
import { orderName } from '@local-seo/core/orders';

import type { Deps } from '../../deps';
import type { Tx } from '../../platform/database/database';
import { raiseAlerts, type NewAlert } from '../alerts/raise';
import type { OrderRow } from '../orders/schema';
import type { Line } from './schema';
import { sourceOf } from './shown-line';

interface News {
  /** News of one topic is told once a day for an order, however many lines it is true of. */
  topic: string;
  title: string;
  body: string;
}

function newsOf(product: OrderRow['product'], before: Line, after: Line): News | undefined {
  const { id, state, title, note } = after;
  const own = (heading: string, body: string) => ({
    topic: `${state}:${id}`,
    title: heading,
    body,
  });
  const daily = (heading: string, body: string) => ({ topic: state, title: heading, body });
  if (after.revision > before.revision) {
    return { topic: `draft:${id}:${after.revision}`, title: 'A draft is ready', body: title };
  }
  if (state === before.state) return undefined;
  if (after.misses > before.misses) {
    const what = product === 'authority' ? `The link from ${sourceOf(after)}` : title;
    const heading = product === 'authority' ? 'A link was lost' : 'A delivered page has gone';
    return own(heading, `${what} can no longer be found. It is back with our staff.`);
  }
  if (product === 'citations') {
    if (state === 'live') return daily('Listings are going live', `${title} shows your details.`);
    if (state === 'mismatch')
      return daily('A listing has a mismatch', `${title} shows other details.`);
    if (state === 'needsYou') return daily('A listing needs you', `${title}: ${note}`);
    if (state === 'rejected') return daily('A listing was rejected', `${title}: ${note}`);
  }
  if (state === 'live') return own('A link is live', `${sourceOf(after)} links to your site.`);
  if (state === 'published') return own('A page is published', title);
  if (state === 'cancelled') return daily('Part of an order was cancelled', note ?? '');
  return undefined;
}

/** Tells the customer what changed in their order. */
export async function announce(
  deps: Deps,
  tx: Tx,
  order: OrderRow,
  changes: { before: Line; after: Line }[],
) {
  const byTopic = new Map<string, NewAlert>();
  for (const { before, after } of changes) {
    const news = newsOf(order.product, before, after);
    if (!news || byTopic.has(news.topic)) continue;
    byTopic.set(news.topic, {
      workspaceId: order.workspaceId,
      kind: 'order',
      key: `work:${order.id}:${news.topic}:${dayOf(deps.clock.now())}`,
      title: news.title,
      body: `${orderName(order)} · ${news.body}`,
      target: { type: 'order', orderId: order.id },
    });
  }
  await raiseAlerts(deps, tx, [...byTopic.values()]);
}
