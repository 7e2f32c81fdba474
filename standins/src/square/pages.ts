import { Hono } from 'hono';
import { html } from 'hono/html';

import { page } from '../http';
import type { Link, Money, Seller } from './seller';
import type { Till } from './till';

const dollars = ({ amount, currency }: Money) =>
  (amount / 100).toLocaleString('en-US', { style: 'currency', currency });

const checkoutPage = (link: Link, problem?: string) =>
  page(
    'Square',
    `Pay ${dollars(link.total)}`,
    html`${link.items.map((item) => html`<p>${item.name} × ${item.quantity}</p>`)}
      <p class="muted">No card is needed. Choose what happens.</p>
      ${problem && html`<p role="alert"><strong>${problem}</strong></p>`}
      <form method="post" class="actions">
        <button name="choice" value="pay" class="primary">Pay</button>
        <button name="choice" value="decline">Decline</button>
        <button name="choice" value="leave">Leave</button>
      </form>`,
  );

const closedPage = () =>
  page('Square', 'This link can no longer be paid', html`<p>It is paid, or was withdrawn.</p>`);

/** The hosted checkout and the receipt. */
export function createPages(seller: Seller, till: Till) {
  const payable = (id: string) =>
    seller.links.find((link) => link.id === id && !link.isDeleted && !seller.isPaid(link));

  return new Hono()
    .get('/u/:id', (http) => {
      const link = payable(http.req.param('id'));
      return link ? http.html(checkoutPage(link)) : http.html(closedPage(), 404);
    })
    .post('/u/:id', async (http) => {
      const { choice } = await http.req.parseBody();
      const link = payable(http.req.param('id'));
      if (!link) return http.html(closedPage(), 404);
      if (choice === 'decline') {
        await till.charge(link, { status: 'FAILED' });
        return http.html(checkoutPage(link, 'The card was declined. Try another.'), 402);
      }
      // Square has no address for cancelling. Leaving goes to the same one, which proves nothing.
      if (choice === 'pay') await till.charge(link);
      if (link.redirectUrl) return http.redirect(link.redirectUrl, 303);
      return http.html(page('Square', 'Done', html`<p>You can close this page.</p>`));
    })
    .get('/receipt/:id', (http) => {
      const payment = seller.payments.find(({ id }) => id === http.req.param('id'));
      if (!payment) return http.notFound();
      const refunded = { ...payment.amount_money, amount: seller.refundedOf(payment) };
      const body = html`<p>Paid ${dollars(payment.amount_money)}, refunded ${dollars(refunded)}.</p>
        <p class="muted">Payment ${payment.id}</p>`;
      return http.html(page('Square', 'Receipt', body));
    });
}
