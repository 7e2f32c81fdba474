import { Readable } from 'node:stream';

import { emailKindNames } from '@local-seo/core/reports';
import contentDisposition from 'content-disposition';
import { Hono, type Context } from 'hono';
import { createMiddleware } from 'hono/factory';

import type { Deps } from '../../deps';
import { CSV_TYPE } from '../../platform/csv';
import { toAppError } from '../../platform/http/errors';
import { rateLimit } from '../../platform/http/rate-limit';
import { downloadCsv, downloadPdf } from './downloads';
import { findSubscription, setSubscribed } from './emails';
import { gatherReport } from './gather';
import { openLink } from './links';
import { noticeOf, reportPageOf } from './view/page';
import { presentReport } from './view/present';

const attached = (name: string, type: string) => ({
  'Content-Type': type,
  'Content-Disposition': contentDisposition(name),
});

/** Pages that anyone with their token may open. */
function tokenPages(deps: Deps, name: string, perMinute: number) {
  const limit = rateLimit(deps, name, perMinute);
  const admit = createMiddleware(async (http, next) => {
    http.header('Cache-Control', 'no-store');
    http.header('X-Robots-Tag', 'noindex, nofollow');
    await limit(http);
    await next();
  });
  return new Hono().use(admit).onError((err, http) => {
    const { code, message, status } = toAppError(err);
    if (status >= 500) deps.log.error({ err }, 'request failed');
    // Unknown, expired, revoked and orphaned links all look alike.
    const notice =
      code === 'not_found'
        ? noticeOf('This link no longer works', 'Ask whoever sent it for a new one.')
        : noticeOf('This page cannot be shown right now', message);
    return http.html(notice, status);
  });
}

export const clientPages = (deps: Deps) =>
  tokenPages(deps, 'client-links', 60)
    .get('/:token', async (http) => {
      const { maker, query } = await openLink(deps, http.req.param('token'));
      const view = presentReport(await gatherReport(deps, maker, query));
      return http.html(reportPageOf(view, http.req.path));
    })
    .get('/:token/report.pdf', async (http) => {
      const { maker, query } = await openLink(deps, http.req.param('token'));
      const { name, content } = await downloadPdf(deps, maker, query);
      return http.body(content, 200, attached(name, 'application/pdf'));
    })
    .get('/:token/figures.csv', async (http) => {
      const { maker, query } = await openLink(deps, http.req.param('token'));
      const { name, content } = await downloadCsv(deps, maker, query);
      const bytes = Readable.toWeb(Readable.from(content, { objectMode: false }));
      return http.body(bytes as ReadableStream, 200, attached(name, CSV_TYPE));
    });

async function showSubscription(deps: Deps, http: Context, token: string) {
  const email = await findSubscription(deps, token);
  if (!email) return http.html(noticeOf('This email has stopped', 'It is no longer being sent.'));
  const what = `this ${emailKindNames[email.kind].toLowerCase()}`;
  const button = (label: string, path: string) => (
    <form method="post" action={`/unsubscribe/${token}${path}`} class="actions">
      <button>{label}</button>
    </form>
  );
  return http.html(
    email.dueAt
      ? noticeOf('You are subscribed', `${email.address} gets ${what}.`, button('Unsubscribe', ''))
      : noticeOf(
          'You are unsubscribed',
          `${email.address} no longer gets ${what}.`,
          button('Subscribe again', '/undo'),
        ),
  );
}

/** Only a POST changes anything, since mail scanners open every link. */
export const unsubscribePages = (deps: Deps) =>
  tokenPages(deps, 'unsubscribe', 300)
    .get('/:token', (http) => showSubscription(deps, http, http.req.param('token')))
    .post('/:token/:undo{undo}?', async (http) => {
      const { token, undo } = http.req.param();
      await setSubscribed(deps, token, !!undo);
      return showSubscription(deps, http, token);
    });
