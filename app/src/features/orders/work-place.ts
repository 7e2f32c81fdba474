import type { Order } from '@local-seo/core/api/orders';

import { goToPath } from '../../navigation/go';

/** Leads to where an order's work is shown, and where another is made. */
export function openWork({ product, siteId }: Order, { replace = false } = {}) {
  goToPath(product === 'autoFix' ? `/seo/${siteId}/fixes` : `/growth?product=${product}`, {
    replace,
  });
}

export const workLabel = ({ product }: Order) =>
  product === 'autoFix' ? 'See the fixes' : 'See the progress';
