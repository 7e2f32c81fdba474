// Keeps the ledger's refunds and Square's in step.
import { and, eq } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import type { SquarePayment, SquareRefund } from '../../providers/square/replies';
import { SquareFailure } from '../../providers/square/square';
import { squareOf } from './catalogue';
import { payments, refunds } from './schema';

const states = {
  PENDING: 'pending',
  COMPLETED: 'completed',
  REJECTED: 'failed',
  FAILED: 'failed',
} as const;

export const refundsOf = (tx: Tx, checkoutId: string) =>
  tx
    .select({ refund: refunds, currency: payments.currency })
    .from(refunds)
    .innerJoin(payments, eq(payments.ref, refunds.paymentRef))
    .where(eq(payments.checkoutId, checkoutId))
    .orderBy(refunds.createdAt);

/** Sends what is owed. Its id is the idempotency key, so sending twice refunds once. */
export async function sendRefunds(deps: Deps, checkoutId: string) {
  for (const { refund, currency } of await refundsOf(deps.db.system, checkoutId)) {
    if (refund.state !== 'owed') continue;
    const outcome = await squareOf(deps)
      .refund(refund.id, refund.paymentRef, refund.amountCents, currency)
      .then(
        // Whatever its status: `bookRefunds` settles it together with its order.
        ({ id }) => ({ state: 'pending', ref: id }) as const,
        (error: unknown) => {
          if (!(error instanceof SquareFailure && error.isRefusal)) throw error;
          return { state: 'failed', problem: error.reason } as const;
        },
      );
    await deps.db.system
      .update(refunds)
      .set(outcome)
      .where(and(eq(refunds.id, refund.id), eq(refunds.state, 'owed')));
  }
}

/** Square's account of the payment's refunds, apart from those known to be settled. */
export async function fetchRefunds(deps: Deps, payment: SquarePayment) {
  const refs = new Set(payment.refundIds);
  const known = await deps.db.system
    .select()
    .from(refunds)
    .where(eq(refunds.paymentRef, payment.id));
  for (const { ref, state } of known) {
    if (ref && state === 'pending') refs.add(ref);
    else if (ref) refs.delete(ref);
  }
  return Promise.all([...refs].map(squareOf(deps).getRefund));
}

/** The checkouts whose refunds the ledger has otherwise than Square has these. */
export async function checkoutsBehind(tx: Tx, seen: SquareRefund[]) {
  const rows = await tx
    .select({ payment: payments, ref: refunds.ref, state: refunds.state })
    .from(payments)
    .leftJoin(refunds, eq(refunds.paymentRef, payments.ref))
    .where(
      anyOf(
        payments.ref,
        seen.flatMap(({ paymentId }) => paymentId ?? []),
      ),
    );
  const behind = seen.flatMap(({ id, paymentId, status }) => {
    const own = rows.filter(({ payment }) => payment.ref === paymentId);
    const booked = own.find(({ ref }) => ref === id);
    const isBehind = booked ? booked.state === 'pending' : states[status] !== 'failed';
    return (isBehind && own[0]?.payment.checkoutId) || [];
  });
  return new Set(behind);
}

/** The checkout must be locked. A settled refund stays settled, however stale `seen` is. */
export async function bookRefunds(deps: Deps, tx: Tx, paymentRef: string, seen: SquareRefund[]) {
  const known = await tx.select().from(refunds).where(eq(refunds.paymentRef, paymentRef));
  for (const { id: ref, status, amountMoney } of seen) {
    const state = states[status];
    if (known.some((refund) => refund.ref === ref)) {
      await tx
        .update(refunds)
        .set({ state, problem: state === 'failed' ? status : null })
        .where(and(eq(refunds.ref, ref), eq(refunds.state, 'pending')));
      continue;
    }
    // It was made in Square's dashboard, unless it is one of ours whose reply is still to come.
    if (state === 'failed' || known.some((refund) => refund.state === 'owed')) continue;
    const createdAt = deps.clock.now();
    await tx
      .insert(refunds)
      .values({ paymentRef, ref, amountCents: amountMoney.amount, state, createdAt });
  }
}
