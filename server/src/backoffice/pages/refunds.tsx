/** @jsxImportSource hono/jsx */
import { formatMoney } from '@local-seo/core/money';
import { desc, eq, sql } from 'drizzle-orm';

import { resolveFailedRefund } from '../../features/orders/refunds';
import { checkouts, orders, payments, refunds } from '../../features/orders/schema';
import { Form } from '../ui/form';
import { Layout } from '../ui/layout';
import { offsetOf, PAGE_SIZE, Paging } from '../ui/paging';
import { Badge, Card, OrderLink, Table, Time } from '../ui/parts';
import { act, idParam, show, textOf, type Change, type Office, type Page } from '../visit';

const badges = {
  owed: <Badge tone="warning">Waiting to be sent</Badge>,
  pending: <Badge tone="accent">With Square</Badge>,
  completed: <Badge tone="positive">Completed</Badge>,
  failed: <Badge tone="negative">Refused</Badge>,
  dropped: <Badge tone="muted">Closed</Badge>,
};

const refundsPage: Page = async (visit) => {
  const rows = await visit.deps.db.system
    .select({
      refund: refunds,
      currency: payments.currency,
      order: { id: orders.id, number: orders.number },
      total: sql`count(*) over ()`.mapWith(Number),
    })
    .from(refunds)
    .innerJoin(payments, eq(payments.ref, refunds.paymentRef))
    .innerJoin(checkouts, eq(checkouts.id, payments.checkoutId))
    .leftJoin(orders, eq(orders.id, checkouts.orderId))
    .orderBy(desc(eq(refunds.state, 'failed')), desc(refunds.createdAt))
    .limit(PAGE_SIZE)
    .offset(offsetOf(visit));
  return (
    <Layout title="Refunds">
      <p class="muted">
        Start a refund on its order’s page. One that Square refused comes first here, and is still
        owed until you send it again or give it up.
      </p>
      <Card>
        <Table
          rows={rows}
          empty="No refunds yet."
          columns={[
            ['Order', ({ order }) => (order ? <OrderLink order={order} /> : 'Account deleted')],
            ['Amount', ({ refund, currency }) => formatMoney(refund.amountCents, currency)],
            ['State', ({ refund }) => [badges[refund.state], ' ', refund.problem]],
            ['Started', ({ refund }) => <Time at={refund.createdAt} />],
            ['Square payment', ({ refund }) => refund.paymentRef],
            [
              '',
              ({ refund }) =>
                refund.state === 'failed' && (
                  <Form action={`/refunds/${refund.id}`}>
                    <button name="choice" value="retry">
                      Send again
                    </button>
                    <button name="choice" value="drop" class="quiet">
                      Give up
                    </button>
                  </Form>
                ),
            ],
          ]}
        />
        <Paging visit={visit} path="/refunds" total={rows[0]?.total ?? 0} />
      </Card>
    </Layout>
  );
};

const resolve: Change = async (visit, tx, form) => {
  const isRetry = textOf(form, 'choice') !== 'drop';
  const refund = await resolveFailedRefund(visit.deps, tx, idParam(visit, 'refundId'), isRetry);
  const what = `the refused refund on payment ${refund.paymentRef}`;
  return { summary: isRetry ? `Sent ${what} again` : `Gave up ${what}`, next: '/refunds' };
};

export function addRefunds(office: Office) {
  office.get('/refunds', show(refundsPage));
  office.post('/refunds/:refundId', act(refundsPage, resolve));
}
