/** @jsxImportSource hono/jsx */
import { serveStatic } from '@hono/node-server/serve-static';
import { AppError } from '@local-seo/core/errors';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { jsxRenderer } from 'hono/jsx-renderer';

import type { Deps } from '../deps';
import { assetPath } from '../platform/assets';
import type { Feature } from '../platform/feature';
import { toAppError } from '../platform/http/errors';
import { addAuditTrail } from './pages/audit-trail';
import { addDirectories } from './pages/directories';
import { addLinePage } from './pages/line';
import { addSheets } from './pages/sheets';
import { addFailedJobs } from './pages/failed-jobs';
import { addOrderPage } from './pages/order';
import { addPrices } from './pages/prices';
import { addQueue } from './pages/queue';
import { addRefunds } from './pages/refunds';
import { addSignIn } from './pages/sign-in';
import { addStaff } from './pages/staff';
import { Layout } from './ui/layout';
import { BASE, type Office } from './visit';

const MAX_BODY_BYTES = 32 * 1024 * 1024;

function createOffice(deps: Deps) {
  const office: Office = new Hono();
  for (const file of ['style.css', 'keys.js']) {
    const root = assetPath('server/assets/backoffice');
    office.get(`/assets/${file}`, serveStatic({ root, path: file }));
  }
  office.use(jsxRenderer(), async (http, next) => {
    http.set('deps', deps);
    http.header('Cache-Control', 'no-store');
    // Browsers name the origin of every post, so no other site can make one with our cookie.
    const isRead = http.req.method === 'GET' || http.req.method === 'HEAD';
    if (!isRead && http.req.header('origin') !== deps.publicUrl) {
      throw new AppError('forbidden', `That form did not come from ${deps.publicUrl}.`);
    }
    await next();
  });
  office.onError((err, http) => {
    const { message, status } = toAppError(err);
    if (status >= 500) deps.log.error({ err }, 'back office request failed');
    http.status(status);
    return http.render(
      <Layout title="That did not work">
        <p role="alert">{message}</p>
        <a class="button" href={BASE}>
          Back to the queue
        </a>
      </Layout>,
    );
  });

  // Everything after this needs a staff session.
  addSignIn(office, deps);
  office.use(bodyLimit({ maxSize: MAX_BODY_BYTES }));
  office.get('/', (http) => http.redirect(`${BASE}/orders`));
  addQueue(office);
  addOrderPage(office);
  addLinePage(office);
  addSheets(office);
  addDirectories(office);
  addRefunds(office);
  addPrices(office);
  addFailedJobs(office);
  addStaff(office);
  addAuditTrail(office);
  return office.all('*', (http) => {
    if (http.req.path === `${BASE}/`) return http.redirect(BASE);
    throw new AppError('not_found', 'There is nothing at this address.');
  });
}

export const backofficeFeature: Feature = {
  mount: (app, deps) => void app.route(BASE, createOffice(deps)),
};
