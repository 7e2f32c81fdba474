// The wording and action of each entry. Things of a kind share one, so the list stays short.
import type { AttentionEntry as Entry } from '@local-seo/core/api/answers';
import { addDays, dayOf } from '@local-seo/core/days';
import { growthProducts, type GrowthProduct } from '@local-seo/core/growth';
import { orderName, productWords } from '@local-seo/core/orders';
import { describeSwing, type Swing } from '@local-seo/core/swing';

import { POOR_FOR_DAYS } from '../reviews/figures';

const NAMED_DROPS = 3;
const NAMED_SITES = 3;

interface Named {
  title: string;
}

export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? one : many}`;

const total = (parts: { count: number }[]) => parts.reduce((sum, { count }) => sum + count, 0);

/** "Main Street", or "Main Street and 3 more". */
const namesOf = ([first, ...rest]: Named[]) =>
  rest.length > 0
    ? `${first!.title} and ${rest.length.toLocaleString('en-US')} more`
    : first!.title;

export function connectionEntries(cutOff: Named[], mayReconnect: boolean): Entry[] {
  if (cutOff.length === 0) return [];
  return [
    {
      kind: 'connection',
      title: `${counted(cutOff.length, 'location is', 'locations are')} cut off from Google`,
      detail: namesOf(cutOff),
      action: { label: mayReconnect ? 'Reconnect' : 'View', path: '/settings' },
    },
  ];
}

export function statusEntries(
  kind: 'suspended' | 'unverified',
  profiles: Named[],
  within: string,
): Entry[] {
  if (profiles.length === 0) return [];
  return [
    {
      kind,
      title: `${counted(profiles.length, 'profile is', 'profiles are')} ${kind}`,
      detail: namesOf(profiles),
      action: { label: 'View', path: `/profile-watch?${within}&show=${kind}` },
    },
  ];
}

export function reviewEntries(
  poor: (Named & { count: number; newestPoorId: string })[],
  { within, now, mayReply }: { within: string; now: Date; mayReply: boolean },
): Entry[] {
  if (poor.length === 0) return [];
  const since = addDays(dayOf(now), -POOR_FOR_DAYS);
  const path =
    total(poor) === 1
      ? `/reviews/${poor[0]!.newestPoorId}`
      : `/reviews?${within}&status=unreplied&ratings=1,2&since=${since}`;
  return [
    {
      kind: 'reviews',
      title: `${counted(total(poor), 'poor review has', 'poor reviews have')} no reply`,
      detail: namesOf(poor),
      action: { label: mayReply ? 'Reply' : 'Read', path },
    },
  ];
}

export function dropEntries(drops: (Named & { id: string; swing: Swing })[], within: string) {
  const entries = drops.slice(0, NAMED_DROPS).map(({ id, title, swing }): Entry => {
    const { metric, range } = swing;
    const words = describeSwing(swing, title);
    const path = `/metrics/${metric}?location=${id}&from=${range.from}&to=${range.to}&compare=previous`;
    return {
      kind: 'drop',
      title: words.title,
      detail: words.body,
      action: { label: 'See why', path },
    };
  });
  const rest = drops.slice(NAMED_DROPS);
  if (rest.length > 0) {
    entries.push({
      kind: 'drop',
      title: `Unusual drops at ${counted(rest.length, 'more location')}`,
      detail: namesOf(rest),
      action: { label: 'View', path: `/locations?${within}&days=7&compare=previous&show=drops` },
    });
  }
  return entries;
}

export function fixEntries(sites: (Named & { id: string; count: number })[]): Entry[] {
  const entryOf = (some: typeof sites, path: string): Entry => ({
    kind: 'fixes',
    title: `${counted(total(some), 'website fix was', 'website fixes were')} lost`,
    detail: namesOf(some),
    action: { label: 'View', path },
  });
  if (sites.length > NAMED_SITES) return [entryOf(sites, '/seo')];
  return sites.map((site) => entryOf([site], `/seo/${site.id}/fixes?state=reopened`));
}

export const orderEntries = (
  orders: { product: GrowthProduct; number: number; waiting: number }[],
  within: string,
) =>
  growthProducts.flatMap((product): Entry[] => {
    const own = orders
      .filter((order) => order.product === product)
      .map((order) => ({ title: orderName(order), count: order.waiting }));
    if (own.length === 0) return [];
    const thing = product === 'content' ? 'draft' : 'listing';
    return [
      {
        kind: 'order',
        title: `${counted(total(own), `${thing} waits`, `${thing}s wait`)} for you`,
        detail: `${productWords[product].name}: ${namesOf(own)}`,
        action: { label: 'Open', path: `/growth?${within}&product=${product}` },
      },
    ];
  });
