import { ordersApi } from '@local-seo/core/api/orders';
import { bodyLimit } from 'hono/body-limit';

import { implement, onJob, onSchedule, type Feature } from '../../platform/feature';
import { getCatalogue } from './catalogue';
import { checkOrder, checkoutAddress, payOrder, RETURN_PATH } from './checkout';
import { reconcileJob } from './events';
import { reconcileCheckout } from './reconcile';
import { getOrder, listOrders } from './service';
import { refundUnusedCover, sweepCheckouts, sweepRefunds } from './sweeps';
import { receiveWebhook, WEBHOOK_PATH } from './webhook';

export const ordersFeature: Feature = {
  routes: implement(ordersApi, {
    'GET /catalogue': ({ deps, query }) => getCatalogue(deps, query.platform),
    'GET /orders': ({ deps, actor, query }) => listOrders(deps, actor, query.before),
    'GET /orders/{orderId}': ({ deps, actor, params }) => getOrder(deps, actor, params.orderId),
    'POST /orders/{orderId}/pay': ({ deps, actor, params, body }) =>
      payOrder(deps, actor, params.orderId, body.platform),
    'POST /orders/{orderId}/check': ({ deps, actor, params }) =>
      checkOrder(deps, actor, params.orderId),
  }),
  jobs: [
    onJob(reconcileJob, reconcileCheckout),
    onSchedule('* * * * *', 'sweep-checkouts', sweepCheckouts),
    onSchedule('40 * * * *', 'sweep-refunds', sweepRefunds),
    onSchedule('10 * * * *', 'refund-unused-cover', refundUnusedCover),
  ],
  mount(app, deps) {
    app.post(WEBHOOK_PATH, bodyLimit({ maxSize: 256 * 1024 }), async (http) => {
      const signature = http.req.header('x-square-hmacsha256-signature') ?? '';
      await receiveWebhook(deps, Buffer.from(await http.req.arrayBuffer()), signature);
      return http.body(null, 204);
    });
    // Square is not known to accept a phone's own scheme as the address to return to.
    app.get(`${RETURN_PATH}/:platform/:orderId{[0-9a-f-]+}`, (http) =>
      http.redirect(checkoutAddress(deps, http.req.param('platform'), http.req.param('orderId'))),
    );
  },
};
