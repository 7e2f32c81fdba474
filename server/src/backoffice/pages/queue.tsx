/** @jsxImportSource hono/jsx */
import { dayOf } from '@local-seo/core/days';
import { formatMoney } from '@local-seo/core/money';
import { orderStateNames, orderStates, products, productWords } from '@local-seo/core/orders';
import { and, desc, eq, ilike, isNull, lt, sql } from 'drizzle-orm';
import { z } from 'zod';

import { orders, refunds } from '../../features/orders/schema';
import { workspaces } from '../../features/workspaces/schema';
import { staffEmails } from '../access';
import { orderNotes, orderPlans } from '../schema';
import { Field, Filters, plainChoices } from '../ui/form';
import { Layout } from '../ui/layout';
import { containing, offsetOf, PAGE_SIZE, Paging } from '../ui/paging';
import { Badge, Card, OrderBadge, OrderLink, Table } from '../ui/parts';
import { BASE, show, type Office, type Page } from '../visit';

const USUAL_DAYS = 30;

/** The day that staff set, or else the usual time after payment. */
export const dueOn = sql<string | null>`coalesce(${orderPlans.dueOn},
  (${orders.paidAt} at time zone 'utc')::date + ${USUAL_DAYS}::int)::text`;

const kept = sql`${orders.amountCents} - ${orders.refundedCents} - ${orders.refundingCents}`;

/** Auto-fix needs no staff. A complete order stays until what was never delivered is refunded. */
const needsWork = sql<boolean>`(${orders.product} <> 'autoFix' and case
  when ${orders.state} in ('paid', 'inProgress') then ${kept} > 0
  else ${orders.state} = 'complete' and ${kept} > ${orders.delivered} * ${orders.unitCents} end)`;

const filterSchema = z.object({
  q: z.string().catch(''),
  state: z.enum(['open', 'overdue', 'all', ...orderStates]).catch('open'),
  product: z.enum(['', ...products]).catch(''),
  assignee: z.string().catch(''),
});

function conditionOf(
  { q, state, product, assignee }: z.output<typeof filterSchema>,
  today: string,
) {
  const byState = () => {
    if (state === 'open') return needsWork;
    if (state === 'overdue') return and(needsWork, lt(dueOn, today));
    return state === 'all' ? undefined : eq(orders.state, state);
  };
  const words = sql`concat_ws(' ', 'Order', ${orders.number}, ${orders.scope}, ${workspaces.name}, ${orders.paymentRef})`;
  const byAssignee =
    assignee === 'nobody' ? isNull(orderPlans.assignee) : eq(orderPlans.assignee, assignee);
  return and(
    byState(),
    q ? ilike(words, containing(q)) : undefined,
    product ? eq(orders.product, product) : undefined,
    assignee ? byAssignee : undefined,
  );
}

const stateChoices = { open: 'Needs work', overdue: 'Overdue', all: 'Any', ...orderStateNames };
const productChoices = {
  '': 'Any',
  ...Object.fromEntries(products.map((product) => [product, productWords[product].name])),
};

const queuePage: Page = async (visit) => {
  const { deps, http } = visit;
  const filter = filterSchema.parse(http.req.query());
  const today = dayOf(deps.clock.now());
  const isWorkList = filter.state === 'open' || filter.state === 'overdue';
  const rows = await deps.db.system
    .select({
      order: orders,
      customer: workspaces.name,
      assignee: orderPlans.assignee,
      due: dueOn,
      isOpen: needsWork,
      notes: deps.db.system.$count(orderNotes, eq(orderNotes.orderId, orders.id)),
      total: sql`count(*) over ()`.mapWith(Number),
    })
    .from(orders)
    .innerJoin(workspaces, eq(workspaces.id, orders.workspaceId))
    .leftJoin(orderPlans, eq(orderPlans.orderId, orders.id))
    .where(conditionOf(filter, today))
    .orderBy(...(isWorkList ? [dueOn, orders.number] : [desc(orders.number)]))
    .limit(PAGE_SIZE)
    .offset(offsetOf(visit));
  const assignees = {
    '': 'Anyone',
    nobody: 'Nobody',
    ...plainChoices(await staffEmails(deps, deps.db.system)),
  };
  const refused = await deps.db.system.$count(refunds, eq(refunds.state, 'failed'));

  return (
    <Layout title="Queue">
      {refused > 0 && (
        <p class="notice negative">
          Square refused {refused === 1 ? 'a refund' : `${refused} refunds`}.{' '}
          <a href={`${BASE}/refunds`}>See what is owed</a>
        </p>
      )}
      <Card>
        <Filters path="/orders">
          <Field name="q" label="Order, customer or payment" type="search" value={filter.q} />
          <Field name="state" label="State" choices={stateChoices} value={filter.state} />
          <Field name="product" label="Product" choices={productChoices} value={filter.product} />
          <Field name="assignee" label="Assignee" choices={assignees} value={filter.assignee} />
        </Filters>
        <Table
          rows={rows}
          empty={
            isWorkList
              ? 'No order like that needs work. Set State to Any to see the others.'
              : 'No orders found.'
          }
          columns={[
            ['Order', ({ order }) => <OrderLink order={order} />],
            ['Product', ({ order }) => productWords[order.product].name],
            ['For', ({ order, customer }) => [order.scope, <p class="muted">{customer}</p>]],
            [
              'State',
              ({ order, isOpen }) =>
                isOpen && order.state === 'complete' ? (
                  <Badge tone="warning">Refund due</Badge>
                ) : (
                  <OrderBadge state={order.state} />
                ),
            ],
            ['Delivered', ({ order }) => `${order.delivered} of ${order.quantity}`],
            ['Amount', ({ order }) => formatMoney(order.amountCents, order.currency)],
            ['Assignee', ({ assignee }) => assignee],
            [
              'Due',
              ({ due, isOpen }) =>
                isOpen &&
                due && [
                  <time>{due}</time>,
                  ' ',
                  due < today && <Badge tone="negative">Overdue</Badge>,
                ],
            ],
            ['Notes', ({ notes }) => notes || ''],
          ]}
        />
        <Paging visit={visit} path="/orders" total={rows[0]?.total ?? 0} />
      </Card>
    </Layout>
  );
};

export const addQueue = (office: Office) => office.get('/orders', show(queuePage));
