/** @jsxImportSource hono/jsx */
import { formatMoney } from '@local-seo/core/money';
import { countUnits, orderName, productWords } from '@local-seo/core/orders';
import { eq } from 'drizzle-orm';

import { readWork } from '../../features/growth/staff';
import type { OrderRow } from '../../features/orders/schema';
import { findOrder, historyOf } from '../../features/orders/service';
import { users, workspaces } from '../../features/workspaces/schema';
import type { Tx } from '../../platform/database/database';
import { Layout } from '../ui/layout';
import { Card, Facts, OrderBadge, Table, Time } from '../ui/parts';
import { act, BASE, idParam, show, type Office, type Page } from '../visit';
import { linesCard, updateSelected } from './order-lines';
import { changeRatings, ratingsCard } from './order-ratings';
import { addNote, planCard, savePlan } from './order-plan';
import { refund, RefundCard } from './order-refund';

async function summaryCard(tx: Tx, order: OrderRow) {
  const [workspace] = await tx
    .select()
    .from(workspaces)
    .where(eq(workspaces.id, order.workspaceId));
  const [buyer] = order.createdBy
    ? await tx.select().from(users).where(eq(users.id, order.createdBy))
    : [];
  const money = (cents: number) => cents > 0 && formatMoney(cents, order.currency);
  return (
    <Card title={productWords[order.product].name} actions={<OrderBadge state={order.state} />}>
      <Facts
        facts={{
          For: order.scope,
          Customer: workspace?.name,
          Buyer: buyer?.email,
          Delivered: `${order.delivered} of ${countUnits(order.product, order.quantity)}`,
          Price: `${money(order.amountCents)}, at ${money(order.unitCents)} each`,
          Refunded: money(order.refundedCents),
          'Being refunded': money(order.refundingCents),
          Paid: order.paidAt && <Time at={order.paidAt} />,
          'Covers until': order.coversUntil && <Time at={order.coversUntil} />,
          'Square payment': order.paymentRef,
        }}
      />
    </Card>
  );
}

const orderPage: Page = async (visit) => {
  const tx = visit.deps.db.system;
  const order = await findOrder(tx, idParam(visit, 'orderId'));
  const work = order.product !== 'autoFix' && order.paidAt && (await readWork(tx, order.id));
  const changes = <a href={`${BASE}/audit?q=Order+${order.number}`}>Changes by staff</a>;
  return (
    <Layout title={orderName(order)}>
      <div class="columns">
        {await summaryCard(tx, order)}
        {await planCard(visit, order)}
      </div>
      {work && (await linesCard(visit, work))}
      {work && order.product === 'authority' && (await ratingsCard(visit, order))}
      <div class="columns">
        <Card title="History" actions={changes}>
          <Table
            rows={await historyOf(tx, order.id)}
            empty="Nothing yet."
            columns={[
              ['When', ({ at }) => <Time at={at} />],
              ['What', ({ note }) => note],
            ]}
          />
        </Card>
        <RefundCard order={order} />
      </div>
    </Layout>
  );
};

export function addOrderPage(office: Office) {
  office.get('/orders/:orderId', show(orderPage));
  office.post('/orders/:orderId/plan', act(orderPage, savePlan));
  office.post('/orders/:orderId/notes', act(orderPage, addNote));
  office.post('/orders/:orderId/refund', act(orderPage, refund));
  office.post('/orders/:orderId/lines', act(orderPage, updateSelected));
  office.post('/orders/:orderId/ratings', act(orderPage, changeRatings('add')));
  office.post('/orders/:orderId/ratings/remove', act(orderPage, changeRatings('remove')));
}
