// The seller's books in the shapes of Square's API.
import type { Link, Payment, Seller } from './seller';

export const linkResource = (link: Link, origin: string) => ({
  id: link.id,
  version: 1,
  order_id: link.orderId,
  checkout_options: { redirect_url: link.redirectUrl },
  url: `${origin}/u/${link.id}`,
  long_url: `${origin}/u/${link.id}`,
  created_at: link.createdAt,
});

export function orderResource(seller: Seller, link: Link) {
  const tenders = seller.tendersOf(link).map((payment) => ({
    id: payment.id,
    type: 'CARD',
    payment_id: payment.id,
    amount_money: payment.amount_money,
  }));
  const unpaidState = link.isDeleted ? 'CANCELED' : 'DRAFT';
  return {
    id: link.orderId,
    location_id: link.locationId,
    reference_id: link.referenceId,
    line_items: link.items,
    total_money: link.total,
    // A paid order is never completed by itself.
    state: seller.isPaid(link) ? 'OPEN' : unpaidState,
    created_at: link.createdAt,
    ...(tenders.length > 0 && { tenders }),
  };
}

export function paymentResource(seller: Seller, payment: Payment, origin: string) {
  const refundIds = seller.refundsOf(payment).map(({ id }) => id);
  return {
    ...payment,
    updated_at: payment.created_at,
    total_money: payment.amount_money,
    source_type: 'CARD',
    card_details: {
      card: { card_brand: 'VISA', last_4: '1111', exp_month: 12, exp_year: 2040, bin: '411111' },
    },
    ...(payment.status === 'COMPLETED' && { receipt_url: `${origin}/receipt/${payment.id}` }),
    ...(refundIds.length > 0 && {
      refund_ids: refundIds,
      refunded_money: { ...payment.amount_money, amount: seller.refundedOf(payment) },
    }),
  };
}
