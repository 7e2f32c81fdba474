/** @jsxImportSource hono/jsx */
import { found } from '@local-seo/core/errors';
import { desc, eq, getTableColumns, ilike, sql } from 'drizzle-orm';

import { orders } from '../../features/orders/schema';
import { auditTrail } from '../schema';
import { Field, Filters } from '../ui/form';
import { Layout } from '../ui/layout';
import { containing, offsetOf, PAGE_SIZE, Paging } from '../ui/paging';
import { Card, OrderLink, shorten, Table, Time } from '../ui/parts';
import { BASE, show, type Office, type Page } from '../visit';

const DETAIL_SHOWN = 200;

function Detail({ id, detail }: { id: number; detail: string | null }) {
  if (!detail) return null;
  return (
    <p class="muted prose">
      {shorten(detail, DETAIL_SHOWN)}{' '}
      {detail.length > DETAIL_SHOWN && <a href={`${BASE}/audit/${id}`}>See all</a>}
    </p>
  );
}

const auditPage: Page = async (visit) => {
  const search = visit.http.req.query('q') ?? '';
  const rows = await visit.deps.db.system
    .select({
      // An import's detail can run to megabytes.
      entry: {
        ...getTableColumns(auditTrail),
        detail: sql<string | null>`left(${auditTrail.detail}, ${DETAIL_SHOWN + 1})`,
      },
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
            ['Change', ({ entry }) => [entry.summary, <Detail {...entry} />]],
          ]}
        />
        <Paging visit={visit} path="/audit" total={rows[0]?.total ?? 0} />
      </Card>
    </Layout>
  );
};

export function addAuditTrail(office: Office) {
  office.get('/audit', show(auditPage));
  office.get('/audit/:id{[0-9]{1,12}}', async (http) => {
    const isIt = eq(auditTrail.id, Number(http.req.param('id')));
    const [entry] = await http.var.deps.db.system.select().from(auditTrail).where(isIt);
    const { summary, detail } = found(entry, 'entry');
    return http.text(`${summary}\n\n${detail ?? ''}`);
  });
}
