import type { InputOf } from '@local-seo/core/api/endpoint';
import type { growthApi } from '@local-seo/core/api/growth';
import { AppError } from '@local-seo/core/errors';
import { contentKindNames, statesOf, type GrowthProduct } from '@local-seo/core/growth';
import { pageOfSite } from '@local-seo/core/growth-forms';
import type { OrderLine } from '@local-seo/core/orders';
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import type { Tx } from '../../platform/database/database';
import type { OrderEvent } from '../orders/events';
import { createOrder, lockPaidOrder } from '../orders/selling';
import { findSite } from '../sites/lookup';
import { batches, type PlannedLine } from './schema';

type Body<Key extends keyof typeof growthApi> =
  InputOf<(typeof growthApi)[Key]> extends { body: infer B } ? B : never;

export type CitationsInput = Body<'POST /growth/citations'>;

type Part = Pick<
  typeof batches.$inferInsert,
  'name' | 'locationId' | 'siteId' | 'details' | 'address' | 'country'
> & { plan: PlannedLine[] };

/** Makes the pending order, and keeps what its lines will be. */
export async function placeOrder(
  deps: Deps,
  tx: Tx,
  actor: Actor,
  input: Parameters<typeof createOrder>[3] & { product: GrowthProduct },
  parts: Part[],
) {
  const { product } = input;
  const { id: orderId, workspaceId } = await createOrder(deps, tx, actor, input);
  let numbered = 0;
  const rows = parts.map((part) => {
    const firstNumber = numbered + 1;
    numbered += part.plan.length;
    const counts = { [statesOf[product][0]]: part.plan.length };
    return { ...part, workspaceId, orderId, product, firstNumber, counts };
  });
  await tx.insert(batches).values(rows);
  return { orderId };
}

const orderForSite = (
  deps: Deps,
  actor: Actor,
  input: Pick<Body<'POST /growth/links'>, 'platform' | 'siteId'> & { product: GrowthProduct },
  itemsFor: (site: { url: string; label: string }) => (OrderLine & { line: PlannedLine })[],
) =>
  deps.db.tenant(actor, async (tx) => {
    const site = await findSite(tx, input.siteId);
    const items = itemsFor(site);
    const lines = items.map(({ description, quantity }) => ({ description, quantity }));
    const plan = items.flatMap(({ line, quantity }) =>
      Array.from({ length: quantity }, () => line),
    );
    const part = { name: site.label, siteId: site.id, plan };
    return placeOrder(deps, tx, actor, { ...input, scope: site.label, lines }, [part]);
  });

export const orderLinks = (
  deps: Deps,
  actor: Actor,
  { targets, ...input }: Body<'POST /growth/links'>,
) =>
  orderForSite(deps, actor, { ...input, product: 'authority' }, (site) =>
    targets.map(({ url, links, anchor }, index) => {
      const targetUrl = pageOfSite(url, site.url);
      if (!targetUrl) {
        const message = `Enter a page of ${site.label}.`;
        throw new AppError('invalid_input', message, { [`targets.${index}.url`]: message });
      }
      const line = { title: '', targetUrl, anchor: anchor || undefined };
      return { description: `Links to ${targetUrl}`, quantity: links, line };
    }),
  );

export const orderContent = (
  deps: Deps,
  actor: Actor,
  { pieces, ...input }: Body<'POST /growth/content'>,
) =>
  orderForSite(deps, actor, { ...input, product: 'content' }, () =>
    pieces.map((line) => ({
      description: `${contentKindNames[line.kind]}: ${line.title}`,
      quantity: 1,
      line,
    })),
  );

/** Turns a paid order's plans into lines. An abandoned checkout therefore leaves none. */
export const openLines = ({ db }: Deps, { orderId, product }: OrderEvent) =>
  db.system.transaction(async (tx) => {
    if (product === 'autoFix' || !(await lockPaidOrder(tx, orderId))) return;
    await tx.execute(sql`
      insert into growth_lines
        (batch_id, order_id, number, state, title, domain, target_url, anchor, kind, brief)
      select id, order_id, first_number + place - 1, ${statesOf[product][0]}, line ->> 'title',
        line ->> 'domain', line ->> 'targetUrl', line ->> 'anchor', line ->> 'kind', line ->> 'brief'
      from growth_batches, jsonb_array_elements(plan) with ordinality as planned (line, place)
      where order_id = ${orderId}`);
    const isUnopened = and(eq(batches.orderId, orderId), isNotNull(batches.plan));
    await tx.update(batches).set({ plan: null }).where(isUnopened);
  });
