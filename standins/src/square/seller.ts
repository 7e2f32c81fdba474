import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

export interface Money {
  amount: number;
  currency: string;
}

export interface Link {
  id: string;
  orderId: string;
  locationId: string;
  referenceId?: string;
  items: { name: string; quantity: string; base_price_money: Money }[];
  total: Money;
  redirectUrl?: string;
  createdAt: string;
  isDeleted: boolean;
}

export interface Payment {
  id: string;
  order_id: string;
  location_id: string;
  status: 'APPROVED' | 'PENDING' | 'COMPLETED' | 'CANCELED' | 'FAILED';
  amount_money: Money;
  created_at: string;
}

export interface Refund {
  id: string;
  payment_id: string;
  status: 'PENDING' | 'COMPLETED' | 'REJECTED' | 'FAILED';
  amount_money: Money;
  reason?: string;
  created_at: string;
  updated_at: string;
}

interface Books {
  links: Link[];
  payments: Payment[];
  refunds: Refund[];
  /** By idempotency key: the request that used it, and the id of what that made. */
  keys: Record<string, { request: string; id: string }>;
}

export const newId = () => randomBytes(12).toString('hex').toUpperCase();

/** One seller's books. With a file, they outlive the process. */
export function openSeller(file?: string) {
  const books: Books =
    file && existsSync(file)
      ? JSON.parse(readFileSync(file, 'utf8'))
      : { links: [], payments: [], refunds: [], keys: {} };

  /** A declined card leaves no tender on the order. */
  const tendersOf = (link: Link) =>
    books.payments.filter(
      ({ order_id, status }) => order_id === link.orderId && status !== 'FAILED',
    );
  const refundsOf = (payment: Payment) =>
    books.refunds.filter((refund) => refund.payment_id === payment.id);

  let nextWrite: NodeJS.Timeout | undefined;
  function flush() {
    clearTimeout(nextWrite);
    nextWrite = undefined;
    if (!file) return;
    writeFileSync(`${file}.new`, JSON.stringify(books));
    renameSync(`${file}.new`, file);
  }

  return {
    ...books,
    tendersOf,
    refundsOf,
    isPaid: (link: Link) => tendersOf(link).some(({ status }) => status === 'COMPLETED'),
    refundedOf: (payment: Payment) =>
      refundsOf(payment)
        .filter(({ status }) => status === 'PENDING' || status === 'COMPLETED')
        .reduce((sum, refund) => sum + refund.amount_money.amount, 0),
    flush,
    /** Soon, so that a burst of sales is one write. */
    save: () => void (nextWrite ??= setTimeout(flush, 1000)),
  };
}

export type Seller = ReturnType<typeof openSeller>;
