import { createHmac, randomUUID } from 'node:crypto';

import { paymentResource } from './resources';
import { newId, type Link, type Payment, type Refund, type Seller } from './seller';

export const LOCATION_ID = 'LSTANDIN00001';
export const SIGNATURE_KEY = 'stand-in-signature-key';

/** What a test may set, to have Square misbehave. */
export interface Behaviour {
  /** Answers 503 and does nothing. */
  isDown: boolean;
  /** Does what a write asks, and then answers 500. */
  losesReplies: boolean;
  refusesDeletes: boolean;
  /** Webhooks wait in `held` until they are passed to `deliver`. */
  holdsWebhooks: boolean;
  /** What becomes of a new refund just after it is reported as pending. */
  refundOutcome: Refund['status'];
  beforeDelete?: (link: Link) => Promise<unknown>;
}

export const usualBehaviour: Behaviour = {
  isDown: false,
  losesReplies: false,
  refusesDeletes: false,
  holdsWebhooks: false,
  refundOutcome: 'COMPLETED',
  beforeDelete: undefined,
};

interface TillOptions {
  seller: Seller;
  now: () => Date;
  origin: () => string;
  notificationUrl?: string;
}

/** Moves money, and tells the seller's webhook. */
export function openTill({ seller, now, origin, notificationUrl }: TillOptions) {
  const behaviour = { ...usualBehaviour };
  const held: string[] = [];

  /** Resolves to the receiver's status, or 0 if it did not answer. */
  async function deliver(body: string, signatureKey = SIGNATURE_KEY) {
    if (!notificationUrl) return 0;
    const signature = createHmac('sha256', signatureKey).update(notificationUrl + body);
    const response = await fetch(notificationUrl, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'x-square-hmacsha256-signature': signature.digest('base64'),
      },
      body,
      signal: AbortSignal.timeout(10_000),
    }).catch(() => null);
    await response?.body?.cancel();
    return response?.status ?? 0;
  }

  async function notify(type: 'payment' | 'refund', resource: { id: string }) {
    seller.save();
    const body = JSON.stringify({
      merchant_id: 'MSTANDIN00001',
      type: `${type}.updated`,
      event_id: randomUUID(),
      created_at: now().toISOString(),
      data: { type, id: resource.id, object: { [type]: resource } },
    });
    if (behaviour.holdsWebhooks) held.push(body);
    else await deliver(body);
  }

  async function setPaymentStatus(payment: Payment, status: Payment['status']) {
    payment.status = status;
    await notify('payment', paymentResource(seller, payment, origin()));
    return payment;
  }

  async function setRefundStatus(refund: Refund, status: Refund['status']) {
    refund.status = status;
    refund.updated_at = now().toISOString();
    await notify('refund', refund);
    const payment = seller.payments.find(({ id }) => id === refund.payment_id)!;
    await setPaymentStatus(payment, payment.status);
  }

  return {
    behaviour,
    held,
    deliver,
    setPaymentStatus,
    setRefundStatus,
    charge(link: Link, oddities: Partial<Payment> = {}) {
      const payment: Payment = {
        id: newId(),
        order_id: link.orderId,
        location_id: link.locationId,
        status: 'COMPLETED',
        amount_money: link.total,
        created_at: now().toISOString(),
        ...oddities,
      };
      seller.payments.push(payment);
      return setPaymentStatus(payment, payment.status);
    },
    /** Null if that much is not left. */
    startRefund(payment: Payment, amount: number, reason?: string) {
      const left = payment.amount_money.amount - seller.refundedOf(payment);
      if (payment.status !== 'COMPLETED' || amount > left) return null;
      const refund: Refund = {
        id: `${payment.id}_${newId()}`,
        payment_id: payment.id,
        status: 'PENDING',
        amount_money: { ...payment.amount_money, amount },
        reason,
        created_at: now().toISOString(),
        updated_at: now().toISOString(),
      };
      seller.refunds.push(refund);
      return refund;
    },
  };
}

export type Till = ReturnType<typeof openTill>;
