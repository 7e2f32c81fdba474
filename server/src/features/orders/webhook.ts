import { eq } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { squareOf } from './catalogue';
import { reconcileJob } from './events';
import { checkouts, payments } from './schema';

export const WEBHOOK_PATH = '/square/webhook';

/**
 * A webhook only makes us ask Square how things stand, so duplicates and their order cannot
 * matter, and nothing of its body is kept but the payment's id.
 */
export async function receiveWebhook(deps: Deps, body: Buffer, signature: string) {
  const { db, queue, publicUrl } = deps;
  // Behind a proxy the request's own address is not the one that Square signed.
  const { paymentRef, orderRef } =
    squareOf(deps).readWebhook(publicUrl + WEBHOOK_PATH, body, signature) ?? {};
  if (!paymentRef) return;
  const [known] = await db.system
    .select({ checkoutId: checkouts.id })
    .from(checkouts)
    .leftJoin(payments, eq(payments.checkoutId, checkouts.id))
    .where(orderRef ? eq(checkouts.orderRef, orderRef) : eq(payments.ref, paymentRef))
    .limit(1);
  // The seller's other sales are reported here too.
  if (known) await queue.enqueue(db.system, reconcileJob, { ...known, paymentRef });
}
