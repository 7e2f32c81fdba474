import type { Offer } from '@local-seo/core/api/orders';
import { AppError } from '@local-seo/core/errors';
import { products, type BuyPlatform, type Product } from '@local-seo/core/orders';
import { eq } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Tx } from '../../platform/database/database';
import { prices } from './schema';

const NOT_SET_UP = 'Purchases are not set up on this server.';

export function squareOf({ square }: Deps) {
  if (!square) throw new AppError('not_set_up', NOT_SET_UP);
  return square;
}

export const currencyOf = ({ square }: Deps) => square?.currency ?? 'USD';

export async function readPrice(deps: Deps, tx: Tx, product: Product) {
  const [row] = await tx.select().from(prices).where(eq(prices.product, product));
  const currency = currencyOf(deps);
  // A price set in another currency is no price in this one.
  const unitCents = row?.currency === currency ? row.unitCents : null;
  return { product, unitCents, currency, platforms: row?.platforms };
}

async function readOffer(deps: Deps, tx: Tx, product: Product, platform: BuyPlatform) {
  const { unitCents, currency, platforms } = await readPrice(deps, tx, product);
  const offer = (unavailable: string | null): Offer => ({ unitCents, currency, unavailable });
  if (!deps.square) return offer(NOT_SET_UP);
  if (unitCents === null) return offer('This is not on sale yet.');
  return offer(platforms?.includes(platform) ? null : 'This cannot be bought here.');
}

export async function getCatalogue(deps: Deps, platform: BuyPlatform) {
  const offers: Partial<Record<Product, Offer>> = {};
  for (const product of products) {
    offers[product] = await readOffer(deps, deps.db.system, product, platform);
  }
  return offers as Record<Product, Offer>;
}

/** The price of one unit. Throws, with the reason, unless the product is on sale. */
export async function priceOnSale(deps: Deps, tx: Tx, product: Product, platform: BuyPlatform) {
  const { unitCents, currency, unavailable } = await readOffer(deps, tx, product, platform);
  if (unavailable || unitCents === null) throw new AppError('not_set_up', unavailable!);
  return { unitCents, currency };
}

export async function setPrice(
  deps: Deps,
  tx: Tx,
  product: Product,
  price: { unitCents: number | null; platforms: BuyPlatform[] },
) {
  const set = { ...price, currency: currencyOf(deps) };
  await tx
    .insert(prices)
    .values({ product, ...set })
    .onConflictDoUpdate({ target: prices.product, set });
}
