import { Hono } from 'hono';

import { listen, type ListenOptions } from '../http';
import { ACCESS_TOKEN, createApi } from './api';
import { createPages } from './pages';
import { openSeller } from './seller';
import { LOCATION_ID, openTill, SIGNATURE_KEY, usualBehaviour, type Behaviour } from './till';

export interface SquareOptions extends ListenOptions {
  now?: () => Date;
  /** Where webhooks go. */
  notificationUrl?: string;
  stateFile?: string;
}

/** One seller's Square: payment links, orders, payments, refunds, webhooks and hosted pages. */
export async function startSquare(options: SquareOptions = {}) {
  const { now = () => new Date(), notificationUrl, stateFile } = options;
  const origin = (): string => server.url;
  const seller = openSeller(stateFile);
  const till = openTill({ seller, now, origin, notificationUrl });
  const app = new Hono()
    .route('/v2', createApi(seller, till, now, origin))
    .route('/', createPages(seller, till));
  const server = await listen(app, options);

  return {
    ...server,
    ...till,
    close: () => server.close().then(seller.flush),
    seller,
    accessToken: ACCESS_TOKEN,
    locationId: LOCATION_ID,
    signatureKey: SIGNATURE_KEY,
    /** Sets how Square misbehaves from now on. Without an argument, it stops. */
    behave: (changes: Partial<Behaviour> = usualBehaviour) =>
      void Object.assign(till.behaviour, changes),
    linkAt: (url: string) => seller.links.find(({ id }) => url.endsWith(`/${id}`))!,
    /** Presses a button on the hosted page, as the buyer would. */
    visit: (url: string, choice: 'pay' | 'decline' | 'leave') =>
      fetch(url, { method: 'POST', body: new URLSearchParams({ choice }), redirect: 'manual' }),
  };
}
