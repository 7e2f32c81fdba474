export const products = ['autoFix', 'citations', 'authority', 'content'] as const;
export type Product = (typeof products)[number];

/** Each product's name, and what its price is for. */
export const productWords: Record<Product, { name: string; unit: string; units: string }> = {
  autoFix: { name: 'SEO auto-fix', unit: 'site', units: 'sites' },
  citations: { name: 'Citation network', unit: 'directory', units: 'directories' },
  authority: { name: 'Authority boost', unit: 'link', units: 'links' },
  content: { name: 'Content', unit: 'piece', units: 'pieces' },
};

/** "1 directory", "135 directories". */
export function countUnits(product: Product, quantity: number) {
  const { unit, units } = productWords[product];
  return `${quantity.toLocaleString('en')} ${quantity === 1 ? unit : units}`;
}

export const buyPlatforms = ['web', 'ios', 'android'] as const;
export type BuyPlatform = (typeof buyPlatforms)[number];

export const orderStates = [
  'pending',
  'paid',
  'inProgress',
  'complete',
  'failed',
  'refunded',
] as const;
export type OrderState = (typeof orderStates)[number];

export const orderStateNames: Record<OrderState, string> = {
  pending: 'Pending',
  paid: 'Paid',
  inProgress: 'In progress',
  complete: 'Complete',
  failed: 'Failed',
  refunded: 'Refunded',
};

export const orderStateTones = {
  pending: 'warning',
  paid: 'accent',
  inProgress: 'accent',
  complete: 'positive',
  failed: 'negative',
  refunded: 'muted',
} as const;

const nextStates: Record<OrderState, OrderState[]> = {
  pending: ['paid', 'failed'],
  // The buyer tries again, or a payment arrives late.
  failed: ['pending', 'paid'],
  paid: ['inProgress', 'complete', 'refunded'],
  inProgress: ['complete', 'refunded'],
  // Delivered work can be lost, and is then owed again.
  complete: ['inProgress', 'refunded'],
  refunded: [],
};

export const canMove = (from: OrderState, to: OrderState) => nextStates[from].includes(to);

const paidStates: OrderState[] = ['paid', 'inProgress', 'complete'];

export const CHECKOUT_MINUTES = 30;
/** After this, what was checked before the order was made is too old to pay for. */
export const RETRY_HOURS = 24;
export const AUTO_FIX_DAYS = 30;

export interface OrderLine {
  /** What the units are for, such as a location's name or a page's address. */
  description: string;
  quantity: number;
}

export const orderName = ({ number }: { number: number }) => `Order ${number}`;

interface Balance {
  amountCents: number;
  refundedCents: number;
  refundingCents: number;
}

/** What is neither refunded nor on its way back. */
export const keptCents = ({ amountCents, refundedCents, refundingCents }: Balance) =>
  amountCents - refundedCents - refundingCents;

/** Whether work may be done for the order: it is paid, and not all of the money is going back. */
export const isPaidFor = (order: Balance & { state: OrderState }) =>
  paidStates.includes(order.state) && keptCents(order) > 0;

/** What is still kept beyond the price of the delivered units. */
export const undeliveredCents = (order: Balance & { delivered: number; unitCents: number }) =>
  Math.max(0, keptCents(order) - order.delivered * order.unitCents);
