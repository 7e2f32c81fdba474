/** @jsxImportSource hono/jsx */
import { desc, eq, ilike, sql } from 'drizzle-orm';

import { orders } from '../../features/orders/schema';
import { auditTrail } from '../schema';
import { Field, Filters } from '../ui/form';
import { Layout } from '../ui/layout';
import { containing, offsetOf, PAGE_SIZE, Paging } from '../ui/paging';
import { Card, OrderLink, Table, Time } from '../ui/parts';
import { show, type Office, type Page } from '../visit';

const auditPage: Page = async (visit) => {
  const search = visit.http.req.query('q') ?? '';
  const rows = await visit.deps.db.system
    .select({
      entry: auditTrail,
      order: { id: orders.id, number: orders.number },
      total: sql`count(*) over ()`.mapWith(Number),
    })
    .from(auditTrail)
    .leftJoin(orders, eq(orders.id, auditTrail.orderId))
    .where(
      ilike(
        sql`concat_ws(' ', ${auditTrail.email}, ${auditTrail.summary}, ${auditTrail.detail}, 'Order ' || ${orders.number})`,
        containing(search),
      ),
    )
    .orderBy(desc(auditTrail.id))
    .limit(PAGE_SIZE)
    .offset(offsetOf(visit));
  return (
    <Layout title="Audit trail">
      <Card>
        <Filters path="/audit">
          <Field name="q" label="Person, order or change" type="search" value={search} />
        </Filters>
        <Table
          rows={rows}
          empty="No changes found."
          columns={[
            ['When', ({ entry }) => <Time at={entry.at} />],
            ['Who', ({ entry }) => entry.email],
            ['Order', ({ order }) => <OrderLink order={order} />],
            ['Change', ({ entry }) => [entry.summary, <p class="muted prose">{entry.detail}</p>]],
          ]}
        />
        <Paging visit={visit} path="/audit" total={rows[0]?.total ?? 0} />
      </Card>
    </Layout>
  );
};

export const addAuditTrail = (office: Office) => office.get('/audit', show(auditPage));
