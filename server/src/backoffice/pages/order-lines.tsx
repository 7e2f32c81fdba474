/** @jsxImportSource hono/jsx */
import { idSchema } from '@local-seo/core/api/common';
import { lineStateNames, statesOf, type LineState } from '@local-seo/core/growth';
import { isPaidFor } from '@local-seo/core/orders';

import {
  listLines,
  readWork,
  recheckLines,
  updateLines,
  type Work,
} from '../../features/growth/staff';
import { Field, Filters, Form, plainChoices, Tick } from '../ui/form';
import { offsetOf, PAGE_SIZE, Paging } from '../ui/paging';
import { Badge, Card, MaybeLink, Table, type Column, type Tone } from '../ui/parts';
import { BASE, idParam, textOf, type Change, type Visit } from '../visit';
import { countLines, describeChanges } from './line-changes';

type Row = Awaited<ReturnType<typeof listLines>>['lines'][number];

/** The rest are on each line's own page. */
const TABLE_KEYS = [
  'directory',
  'business',
  'target',
  'kind',
  'title',
  'url',
  'rating',
  'note',
  'reply',
  'proof',
];
const BULK_KEYS = ['state', 'note', 'attested', 'deliveredOn'];

const tones: Partial<Record<LineState, Tone>> = {
  live: 'positive',
  published: 'positive',
  mismatch: 'negative',
  lost: 'negative',
  needsYou: 'warning',
  changesRequested: 'warning',
  submitted: 'accent',
  approved: 'accent',
};

export const LineBadge = ({ state }: { state: LineState }) => (
  <Badge tone={tones[state] ?? 'muted'}>{lineStateNames[state]}</Badge>
);

/** The filters stay in the address through an update, so that work goes on where it was. */
export const searchOf = ({ http }: Visit) => new URL(http.req.url).search;

function filterOf({ http }: Visit, { product }: Work) {
  const states: readonly LineState[] = statesOf[product];
  return {
    search: http.req.query('q')?.trim(),
    state: states.find((state) => state === http.req.query('state')),
    batchId: idSchema.safeParse(http.req.query('batch')).data,
  };
}

function columnsFor(visit: Visit, { order, columns }: Work, rows: Row[]): Column<Row>[] {
  const address = (row: Row) => `${BASE}/orders/${order.id}/lines/${row.id}${searchOf(visit)}`;
  const filled = columns.filter(
    ({ key }) => TABLE_KEYS.includes(key) && rows.some(({ cells }) => cells[key]),
  );
  return [
    [
      <Tick name="page" label="Select all on this page" isBare />,
      ({ id, cells }) => <Tick name="lines" value={id} label={`Select ${cells.line}`} isBare />,
    ],
    [
      'Line',
      (row) => (
        <a class="whole" href={address(row)}>
          {row.cells.line}
        </a>
      ),
    ],
    ['State', ({ state }) => <LineBadge state={state} />],
    ...filled.map(({ key, label }): Column<Row> => [
      label,
      ({ cells }) => <MaybeLink text={cells[key]!} length={120} />,
    ]),
  ];
}

function BulkFields({ work, matching }: { work: Work; matching: number }) {
  const columns = BULK_KEYS.map((key) => work.columns.find((column) => column.key === key)!);
  return (
    <div id="bulk" class="stack bulk" role="group" aria-label="Update the selected lines">
      <div class="row fields">
        {columns.map(({ key, label, choices, input }) => (
          <Field
            name={key}
            label={label}
            type={input === 'date' ? 'date' : 'text'}
            placeholder={choices ? undefined : 'No change'}
            choices={choices && { '': 'No change', ...plainChoices(choices) }}
          />
        ))}
      </div>
      <div class="row">
        <button class="primary">Update selected</button>
        <button name="choice" value="recheck">
          Check selected again
        </button>
        {matching > PAGE_SIZE && (
          <Tick name="all" label={`Select all ${countLines(matching)}, on every page`} />
        )}
      </div>
    </div>
  );
}

export async function linesCard(visit: Visit, work: Work) {
  const { order, product, counts, batches } = work;
  const path = `/orders/${order.id}`;
  const filter = filterOf(visit, work);
  const page = { ...filter, offset: offsetOf(visit), limit: PAGE_SIZE };
  const { lines, matching } = await listLines(visit.deps.db.system, work, page);
  const states = statesOf[product].map((state) => [
    state,
    `${lineStateNames[state]} (${counts[state] ?? 0})`,
  ]);
  const isOpen = isPaidFor(order);
  const files = (
    <>
      <a class="button" href={`${BASE}${path}/export/csv`}>
        Export CSV
      </a>
      <a class="button" href={`${BASE}${path}/export/xlsx`}>
        Export xlsx
      </a>
      {isOpen && (
        <a class="button" href={`${BASE}${path}/import`}>
          Import
        </a>
      )}
    </>
  );
  return (
    <Card title="Lines" actions={files}>
      <p class="muted">
        {work.resolved} of {countLines(work.total)} resolved, {work.waiting} waiting for the
        customer. The order completes when every line is resolved.
      </p>
      <Filters path={path}>
        <Field name="q" label="Name, title or URL" type="search" value={filter.search} />
        <Field
          name="state"
          label="Show"
          choices={{ '': 'Every state', ...Object.fromEntries(states) }}
          value={filter.state}
        />
        {batches.length > 1 && (
          <Field
            name="batch"
            label="For"
            choices={{
              '': 'All',
              ...Object.fromEntries(batches.map(({ id, name }) => [id, name])),
            }}
            value={filter.batchId}
          />
        )}
      </Filters>
      <Form action={`${path}/lines${searchOf(visit)}`} stacked>
        <Table
          rows={lines}
          columns={columnsFor(visit, work, lines).slice(isOpen ? 0 : 1)}
          empty="No lines found."
        />
        <Paging visit={visit} path={path} total={matching} />
        {isOpen && matching > 0 && <BulkFields work={work} matching={matching} />}
      </Form>
    </Card>
  );
}

export const updateSelected: Change = async (visit, tx, form) => {
  const work = await readWork(tx, idParam(visit, 'orderId'));
  const orderId = work.order.id;
  const everyMatch =
    form.has('all') && (await listLines(tx, work, { ...filterOf(visit, work), limit: work.total }));
  const ids = everyMatch
    ? everyMatch.lines.map(({ id }) => id)
    : form.getAll('lines').flatMap((id) => idSchema.safeParse(id).data ?? []);
  const done = { orderId, next: `/orders/${orderId}${searchOf(visit)}` };
  if (textOf(form, 'choice') === 'recheck') {
    const count = await recheckLines(visit.deps, tx, orderId, ids);
    return { ...done, summary: `Asked for another check of ${countLines(count)} with a URL` };
  }
  const edits = BULK_KEYS.map((key) => [key, textOf(form, key) || undefined]);
  return {
    ...done,
    ...describeChanges(await updateLines(visit.deps, tx, orderId, ids, Object.fromEntries(edits))),
  };
};
