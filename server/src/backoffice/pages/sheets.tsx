/** @jsxImportSource hono/jsx */
import { found } from '@local-seo/core/errors';
import { orderName } from '@local-seo/core/orders';
import contentDisposition from 'content-disposition';
import { and, eq, lt } from 'drizzle-orm';

import {
  applyImport,
  CLEAR,
  exportLines,
  previewImport,
  readSheet,
} from '../../features/growth/sheets';
import { readWork } from '../../features/growth/staff';
import { DAY, later } from '../../platform/clock';
import { pendingImports } from '../schema';
import { Field, Form } from '../ui/form';
import { Layout } from '../ui/layout';
import { Card, shorten, Table } from '../ui/parts';
import {
  act,
  BASE,
  fieldError,
  idParam,
  orShowAgain,
  show,
  visitOf,
  type Change,
  type Http,
  type Office,
  type Page,
  type Visit,
} from '../visit';
import { countLines, describeChanges } from './line-changes';

const ROWS_SHOWN = 300;

const isThisImport = (visit: Visit) =>
  and(
    eq(pendingImports.id, idParam(visit, 'importId')),
    eq(pendingImports.orderId, idParam(visit, 'orderId')),
  );

const Rest = ({ of }: { of: unknown[] }) =>
  of.length > ROWS_SHOWN ? <p class="muted">And {of.length - ROWS_SHOWN} more.</p> : null;

async function previewCard(visit: Visit) {
  const tx = visit.deps.db.system;
  const [pending] = await tx.select().from(pendingImports).where(isThisImport(visit));
  const { id, orderId, rows } = found(pending, 'upload');
  const { changedLines, changes, errors } = await previewImport(visit.deps, tx, orderId, rows);
  if (errors.length > 0) {
    return (
      <Card title="Errors">
        <p class="notice negative" role="alert">
          Nothing can be imported until every row is right. Mend the file and upload it again.
        </p>
        <Table
          rows={errors.slice(0, ROWS_SHOWN)}
          empty=""
          columns={[
            ['Row', ({ row }) => row],
            ['Problem', ({ message }) => message],
          ]}
        />
        <Rest of={errors} />
      </Card>
    );
  }
  const confirm = changedLines > 0 && (
    <Form action={`/orders/${orderId}/import/${id}`}>
      <button class="primary">Import {countLines(changedLines)}</button>
    </Form>
  );
  return (
    <Card title="Preview" actions={confirm}>
      <Table
        rows={changes.slice(0, ROWS_SHOWN)}
        empty="The file matches the order as it stands, so there is nothing to import."
        columns={[
          ['Row', ({ row }) => row],
          ['Line', ({ label, title }) => `${label} ${title}`],
          ['Column', ({ field }) => field],
          ['Now', ({ before }) => shorten(before)],
          ['After the import', ({ after }) => shorten(after)],
        ]}
      />
      <Rest of={changes} />
    </Card>
  );
}

const importPage: Page = async (visit) => {
  const { order } = await readWork(visit.deps.db.system, idParam(visit, 'orderId'));
  const back = <a href={`${BASE}/orders/${order.id}`}>Back to {orderName(order)}</a>;
  return (
    <Layout title="Import lines" actions={back}>
      <Card>
        <p class="muted">
          Export the lines, fill them in and upload the file. Rows are matched by their Line column.
          An empty cell changes nothing, and {CLEAR} empties one.
        </p>
        <Form action={`/orders/${order.id}/import`} hasFile>
          <Field
            name="file"
            label="CSV or xlsx file"
            type="file"
            accept=".csv,.tsv,.txt,.xlsx"
            required
          />
          <button>Preview</button>
        </Form>
      </Card>
      {visit.http.req.param('importId') && (await previewCard(visit))}
    </Layout>
  );
};

const upload = (http: Http) =>
  orShowAgain(http, importPage, async (form) => {
    const { db, clock } = http.var.deps;
    const { order } = await readWork(db.system, idParam(visitOf(http), 'orderId'));
    const file = form.get('file');
    if (!(file instanceof Blob)) throw fieldError('file', 'Choose a file.');
    const rows = await readSheet(new Uint8Array(await file.arrayBuffer()));
    await db.system
      .delete(pendingImports)
      .where(lt(pendingImports.createdAt, later(clock.now(), -DAY)));
    const [pending] = await db.system
      .insert(pendingImports)
      .values({ orderId: order.id, rows, createdAt: clock.now() })
      .returning({ id: pendingImports.id });
    return http.redirect(`${BASE}/orders/${order.id}/import/${pending!.id}`, 303);
  });

const confirmImport: Change = async (visit, tx) => {
  const [pending] = await tx.delete(pendingImports).where(isThisImport(visit)).returning();
  const { orderId, rows } = found(pending, 'upload');
  const { summary, detail } = describeChanges(
    (await applyImport(visit.deps, tx, orderId, rows)).changes,
  );
  return { summary: `${summary} from a file`, detail, orderId, next: `/orders/${orderId}` };
};

export function addSheets(office: Office) {
  for (const format of ['csv', 'xlsx'] as const) {
    office.get(`/orders/:orderId/export/${format}`, async (http) => {
      const orderId = idParam(visitOf(http), 'orderId');
      const { name, type, content } = await exportLines(http.var.deps.db.system, orderId, format);
      return http.body(content, 200, {
        'Content-Type': type,
        'Content-Disposition': contentDisposition(name),
      });
    });
  }
  office.get('/orders/:orderId/import/:importId?', show(importPage));
  office.post('/orders/:orderId/import', upload);
  office.post('/orders/:orderId/import/:importId', act(importPage, confirmImport));
}
