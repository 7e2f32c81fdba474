import { createHmac, timingSafeEqual } from 'node:crypto';

import { AppError } from '@local-seo/core/errors';
import { currencies, type Currency } from '@local-seo/core/money';
import type { SquareClient } from 'square';
import { z } from 'zod';

import { originSetting, readOptionalSettings, type Env } from '../../platform/settings';
import {
  linkReply,
  locationReply,
  orderReply,
  paymentReply,
  refundPageReply,
  refundReply,
  webhookBody,
} from './replies';

const DEADLINE_MS = 15_000;

const hosts = {
  production: 'https://connect.squareup.com',
  sandbox: 'https://connect.squareupsandbox.com',
};

const shape = {
  SQUARE_ACCESS_TOKEN: z.string(),
  SQUARE_LOCATION_ID: z.string(),
  SQUARE_WEBHOOK_SIGNATURE_KEY: z.string(),
  SQUARE_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  SQUARE_CURRENCY: z.string().toUpperCase().pipe(z.enum(currencies)).default('USD'),
  SQUARE_BASE_URL: originSetting.optional(),
};

const advice: Record<number, string> = {
  401: 'Square refused SQUARE_ACCESS_TOKEN. Check it, and SQUARE_ENVIRONMENT.',
  403: 'SQUARE_ACCESS_TOKEN may not read the location in SQUARE_LOCATION_ID.',
  404: 'SQUARE_LOCATION_ID is not a location of this Square account.',
};

/** Holds only Square's status and code: the SDK's own errors quote the whole reply. */
export class SquareFailure extends AppError {
  readonly httpStatus: number | undefined;
  readonly reason: string;

  constructor(httpStatus?: number, reason = 'no answer') {
    super('provider_failed', `Square did not answer properly (${reason}). Please try again.`);
    this.httpStatus = httpStatus;
    this.reason = reason;
  }

  /** Square understood the request and did not do it. After any other failure it may have. */
  get isRefusal() {
    return [400, 402, 404, 422].includes(this.httpStatus ?? 0);
  }
}

/** For `catch`: Square does not know the thing. */
function orNull(error: unknown) {
  if (error instanceof SquareFailure && error.httpStatus === 404) return null;
  throw error;
}

/** It holds up the process for a second or more, and a server without Square never needs it. */
const loadSdk = () => import('./sdk');

interface LinkRequest {
  /** The idempotency key, and our reference on Square's order. */
  key: string;
  name: string;
  quantity: number;
  unitCents: number;
  currency: Currency;
  returnUrl: string;
}

export function createSquare(env: Env) {
  const settings = readOptionalSettings(shape, env, [
    'SQUARE_ACCESS_TOKEN',
    'SQUARE_LOCATION_ID',
    'SQUARE_WEBHOOK_SIGNATURE_KEY',
  ]);
  if (!settings) return null;
  const locationId = settings.SQUARE_LOCATION_ID;
  const options = {
    token: settings.SQUARE_ACCESS_TOKEN,
    baseUrl: settings.SQUARE_BASE_URL ?? hosts[settings.SQUARE_ENVIRONMENT],
    // Jobs do the retrying.
    maxRetries: 0,
  };

  async function call<Schema extends z.ZodType>(
    schema: Schema,
    send: (client: SquareClient, deadline: { abortSignal: AbortSignal }) => Promise<unknown>,
  ) {
    const sdk = await loadSdk();
    const deadline = { abortSignal: AbortSignal.timeout(DEADLINE_MS) };
    const reply = await send(new sdk.SquareClient(options), deadline).catch((error: unknown) => {
      if (!(error instanceof sdk.SquareError) || !error.statusCode) throw new SquareFailure();
      throw new SquareFailure(error.statusCode, error.errors[0]?.code);
    });
    const parsed = schema.safeParse(reply);
    if (!parsed.success) throw new SquareFailure(200, 'unexpected reply');
    return parsed.data;
  }

  return {
    locationId,
    currency: settings.SQUARE_CURRENCY,

    /** Before serving, so that no request waits behind the first payment. */
    warmUp: loadSdk,

    /** For `doctor`: reads the location, which changes nothing. */
    async check() {
      const { status, currency } = await call(locationReply, (client, by) =>
        client.locations.get({ locationId }, by),
      ).catch((error: SquareFailure) => {
        throw new Error(advice[error.httpStatus ?? 0] ?? error.message);
      });
      if (status !== 'ACTIVE') throw new Error('SQUARE_LOCATION_ID names an inactive location.');
      if (currency === settings.SQUARE_CURRENCY) return;
      throw new Error(`The Square location takes ${currency}: set SQUARE_CURRENCY to that.`);
    },

    createLink({ key, name, quantity, unitCents, currency, returnUrl }: LinkRequest) {
      const basePriceMoney = { amount: BigInt(unitCents), currency };
      const lineItems = [{ name, quantity: String(quantity), basePriceMoney }];
      const request = {
        idempotencyKey: key,
        order: { locationId, referenceId: key, lineItems },
        checkoutOptions: {
          redirectUrl: returnUrl,
          allowTipping: false,
          enableCoupon: false,
          enableLoyalty: false,
        },
      };
      return call(linkReply, (client, by) => client.checkout.paymentLinks.create(request, by));
    },

    deleteLink: (id: string) =>
      call(z.object({}), (client, by) => client.checkout.paymentLinks.delete({ id }, by)).catch(
        orNull,
      ),

    /** Null if the order is not one of this Square account's. */
    paymentRefsOf: (orderId: string) =>
      call(orderReply, (client, by) => client.orders.get({ orderId }, by)).catch(orNull),

    getPayment: (paymentId: string) =>
      call(paymentReply, (client, by) => client.payments.get({ paymentId }, by)),

    getRefund: (refundId: string) =>
      call(refundReply, (client, by) => client.refunds.get({ refundId }, by)),

    /** The location's refunds that were made or changed since then, a page at a time. */
    async *refundsSince(since: Date) {
      const request = { locationId, updatedAtBeginTime: since.toISOString() };
      let cursor: string | null | undefined;
      do {
        const page = await call(refundPageReply, (client, by) =>
          client.refunds.list({ ...request, cursor }, by),
        );
        yield page.refunds;
        cursor = page.cursor;
      } while (cursor);
    },

    refund(key: string, paymentId: string, cents: number, currency: Currency) {
      const amountMoney = { amount: BigInt(cents), currency };
      const request = { idempotencyKey: key, paymentId, amountMoney };
      return call(refundReply, (client, by) => client.refunds.refundPayment(request, by));
    },

    /** What a webhook is about. The SDK's own check does not compare in constant time. */
    readWebhook(notificationUrl: string, body: Buffer, signature: string) {
      const hmac = createHmac('sha256', settings.SQUARE_WEBHOOK_SIGNATURE_KEY);
      const expected = hmac.update(notificationUrl).update(body).digest();
      const given = Buffer.from(signature, 'base64');
      if (given.length !== expected.length || !timingSafeEqual(given, expected)) {
        throw new AppError('forbidden', 'The signature does not match.');
      }
      return webhookBody.safeParse(JSON.parse(body.toString())).data;
    },
  };
}
