import type { Order } from '@local-seo/core/api/orders';

import { go, redirect } from '../../navigation/go';

/** Leads to where an order's work is shown, and where another is made. */
export function openWork({ product, siteId }: Order, { replace = false } = {}) {
  const open = replace ? redirect : go;
  if (product === 'autoFix') open('Fixes', { siteId: siteId! });
  else open('Growth', { product });
}

export const workLabel = ({ product }: Order) =>
  product === 'autoFix' ? 'See the fixes' : 'See the work';
