import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { Hono } from 'hono';
import { html } from 'hono/html';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { listen, page, type ListenOptions } from '../http';

const KEPT_MESSAGES = 200;
const account = { user: 'standin', password: 'standin-password' };

const refusal = (responseCode: number) => Object.assign(new Error('Refused'), { responseCode });

/** A real SMTP server on loopback that delivers nowhere, and pages that show what it received. */
export async function startMail(at: ListenOptions = {}) {
  const received: { id: number; recipients: string[]; email: Email }[] = [];
  const refusals = new Map<string, number | null>();

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, _session, done) {
      if (username === account.user && password === account.password)
        done(null, { user: username });
      else done(refusal(535));
    },
    onRcptTo({ address }, _session, done) {
      const code = refusals.get(address);
      done(code ? refusal(code) : undefined);
    },
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      const keep = (email: Email) => {
        received.push({ id: (received.at(-1)?.id ?? 0) + 1, recipients, email });
        received.splice(0, received.length - KEPT_MESSAGES);
        done();
      };
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(keep, done);
    },
  });
  // A client that hangs up is no fault of the server's.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const find = (id: string) => received.find((message) => message.id === Number(id))?.email;
  const app = new Hono()
    .get('/', (c) => {
      const items = received.toReversed().map(({ id, recipients, email }) => {
        const files = email.attachments.map(
          ({ filename, disposition }, index) =>
            disposition === 'attachment' &&
            html`<a href="/${id}/${index}"><small>${filename}</small></a>`,
        );
        const to = html`<small>To ${recipients.join(', ')}</small>`;
        return html`<li><a href="/${id}">${email.subject}${to}</a>${files}</li>`;
      });
      const list = html`<ul class="choices">
        ${items}
      </ul>`;
      return c.html(page('a mail server', items.length > 0 ? 'Sent mail' : 'No mail yet', list));
    })
    .get('/:id', (c) => {
      const id = c.req.param('id');
      const email = find(id);
      if (!email) return c.notFound();
      const indexOf = (cid: string) =>
        email.attachments.findIndex(({ contentId }) => contentId === `<${cid}>`);
      return c.html(
        email.html?.replace(/"cid:(.+?)"/g, (_, cid) => `/${id}/${indexOf(cid)}`) ?? '',
      );
    })
    .get('/:id/:index', (c) => {
      const file = find(c.req.param('id'))?.attachments[Number(c.req.param('index'))];
      if (!file) return c.notFound();
      return c.body(file.content as ArrayBuffer, 200, { 'Content-Type': file.mimeType });
    });
  const pages = await listen(app, at);

  return {
    url: pages.url,
    smtp: { host: '127.0.0.1', port: (smtp.server.address() as AddressInfo).port, ...account },
    /** Oldest first. */
    receivedBy: (address: string) =>
      received.filter(({ recipients }) => recipients.includes(address)).map(({ email }) => email),
    /** Answers mail for this address with an SMTP error code, until this is called with `null`. */
    refuse: (address: string, code: number | null) => void refusals.set(address, code),
    close: () => Promise.all([pages.close(), new Promise<void>((done) => smtp.close(done))]),
  };
}
