import { Hono, type Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';

import { linkResource, orderResource, paymentResource } from './resources';
import { newId, type Seller } from './seller';
import { LOCATION_ID, type Till } from './till';

export const ACCESS_TOKEN = 'stand-in-access-token';

const PAGE_SIZE = 100;

const money = z.object({ amount: z.int().positive(), currency: z.string() });

const linkRequest = z.object({
  idempotency_key: z.string().max(192).optional(),
  order: z.object({
    location_id: z.literal(LOCATION_ID),
    reference_id: z.string().max(40).optional(),
    line_items: z
      .array(
        z.object({
          name: z.string().max(512),
          quantity: z.string().regex(/^\d{1,12}$/),
          base_price_money: money.extend({ currency: z.literal('USD') }),
        }),
      )
      .min(1),
  }),
  checkout_options: z.object({ redirect_url: z.url().max(2048).optional() }).optional(),
});

const refundRequest = z.object({
  idempotency_key: z.string().min(1).max(45),
  payment_id: z.string(),
  amount_money: money,
  reason: z.string().max(192).optional(),
});

function refuse(status: number, category: string, code: string, detail: string): never {
  const res = Response.json({ errors: [{ category, code, detail }] }, { status });
  throw new HTTPException(status as 400, { res });
}

const invalid = (code: string, detail: string) =>
  refuse(400, 'INVALID_REQUEST_ERROR', code, detail);
const missing = () => refuse(404, 'INVALID_REQUEST_ERROR', 'NOT_FOUND', 'Resource not found.');
const broken = (status: 500 | 503) =>
  refuse(
    status,
    'API_ERROR',
    status === 500 ? 'INTERNAL_SERVER_ERROR' : 'SERVICE_UNAVAILABLE',
    'Try again.',
  );

async function read<Schema extends z.ZodType>(http: Context, schema: Schema) {
  const result = schema.safeParse(await http.req.json());
  return result.success ? result.data : invalid('INVALID_VALUE', z.prettifyError(result.error));
}

export function createApi(seller: Seller, till: Till, now: () => Date, origin: () => string) {
  const { behaviour } = till;

  /** The id of what `make` made, now or when this key was first used. */
  function once(request: { idempotency_key?: string }, make: () => string) {
    const text = JSON.stringify(request);
    const used = (seller.keys[request.idempotency_key ?? newId()] ??= {
      request: text,
      id: make(),
    });
    if (used.request !== text) invalid('IDEMPOTENCY_KEY_REUSED', 'The key had another request.');
    seller.save();
    return used.id;
  }
  const byId = <T extends { id: string }>(list: T[], id: string) =>
    list.find((item) => item.id === id) ?? missing();

  return new Hono()
    .use(async (http, next) => {
      if (behaviour.isDown) broken(503);
      if (http.req.header('authorization') !== `Bearer ${ACCESS_TOKEN}`) {
        refuse(401, 'AUTHENTICATION_ERROR', 'UNAUTHORIZED', 'The request could not be authorized.');
      }
      await next();
      if (behaviour.losesReplies && http.req.method !== 'GET') broken(500);
    })
    .get('/locations/:id', (http) => {
      const location = { id: LOCATION_ID, status: 'ACTIVE', currency: 'USD' };
      return http.json({ location: byId([location], http.req.param('id')) });
    })
    .post('/online-checkout/payment-links', async (http) => {
      const request = await read(http, linkRequest);
      const { location_id, reference_id, line_items } = request.order;
      const id = once(request, () => {
        const amount = line_items.reduce(
          (sum, item) => sum + Number(item.quantity) * item.base_price_money.amount,
          0,
        );
        const link = {
          id: newId(),
          orderId: newId(),
          locationId: location_id,
          referenceId: reference_id,
          items: line_items,
          total: { amount, currency: 'USD' },
          redirectUrl: request.checkout_options?.redirect_url,
          createdAt: now().toISOString(),
          isDeleted: false,
        };
        seller.links.push(link);
        return link.id;
      });
      const link = byId(seller.links, id);
      return http.json({
        payment_link: linkResource(link, origin()),
        related_resources: { orders: [orderResource(seller, link)] },
      });
    })
    .delete('/online-checkout/payment-links/:id', async (http) => {
      const link = byId(seller.links, http.req.param('id'));
      await behaviour.beforeDelete?.(link);
      if (link.isDeleted) missing();
      if (behaviour.refusesDeletes) broken(500);
      // Square does not document this case, so the stand-in takes the less helpful reading.
      if (seller.isPaid(link)) invalid('BAD_REQUEST', 'The order is already paid.');
      link.isDeleted = true;
      seller.save();
      return http.json({ id: link.id, cancelled_order_id: link.orderId });
    })
    .get('/orders/:id', (http) => {
      const link = seller.links.find(({ orderId }) => orderId === http.req.param('id'));
      return http.json({ order: orderResource(seller, link ?? missing()) });
    })
    .get('/payments/:id', (http) => {
      const payment = byId(seller.payments, http.req.param('id'));
      return http.json({ payment: paymentResource(seller, payment, origin()) });
    })
    .post('/refunds', async (http) => {
      const request = await read(http, refundRequest);
      const payment = byId(seller.payments, request.payment_id);
      const id = once(request, () => {
        const started = till.startRefund(payment, request.amount_money.amount, request.reason);
        const detail = 'The amount exceeds what is available to refund.';
        return started?.id ?? refuse(400, 'REFUND_ERROR', 'REFUND_AMOUNT_INVALID', detail);
      });
      const refund = byId(seller.refunds, id);
      const reply = http.json({ refund });
      // Its webhooks overtake the reply, as they can at Square.
      if (refund.status === 'PENDING') await till.setRefundStatus(refund, behaviour.refundOutcome);
      return reply;
    })
    .get('/refunds', (http) => {
      const { updated_at_begin_time: since = '', cursor = '0' } = http.req.query();
      const all = seller.refunds.filter(({ updated_at }) => updated_at >= since).reverse();
      const end = Number(cursor) + PAGE_SIZE;
      const refunds = all.slice(Number(cursor), end);
      return http.json({
        refunds: refunds.length > 0 ? refunds : undefined,
        cursor: end < all.length ? String(end) : undefined,
      });
    })
    .get('/refunds/:id', (http) =>
      http.json({ refund: byId(seller.refunds, http.req.param('id')) }),
    );
}
