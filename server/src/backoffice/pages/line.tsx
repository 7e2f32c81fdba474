/** @jsxImportSource hono/jsx */
import { found } from '@local-seo/core/errors';
import { isPaidFor, orderName } from '@local-seo/core/orders';

import { listLines, readWork, updateLines, type Work } from '../../features/growth/staff';
import { Field, Form, plainChoices } from '../ui/form';
import { Layout } from '../ui/layout';
import { Card, Facts, MaybeLink } from '../ui/parts';
import { act, BASE, idParam, show, textOf, type Change, type Office, type Page } from '../visit';
import { describeChanges } from './line-changes';
import { LineBadge, searchOf } from './order-lines';

const hints: Record<Work['product'], string> = {
  citations: 'Needs you and Rejected need a note.',
  authority: 'Cancelled needs a note.',
  content: 'Saving a draft sends it to the customer, who approves it before it is published.',
};

const inputTypes = { url: 'text', date: 'date', long: 'prose' } as const;

/** The form also carries each value as it was shown, so that only what was typed over is saved. */
const SHOWN = 'shown.';

const linePage: Page = async (visit) => {
  const tx = visit.deps.db.system;
  const work = await readWork(tx, idParam(visit, 'orderId'));
  const { order, columns, product } = work;
  const { lines } = await listLines(tx, work, { lineId: idParam(visit, 'lineId') });
  const { id, state, cells } = found(lines[0], 'line');
  const isOpen = isPaidFor(order);
  const facts = columns
    .filter(({ key, editable }) => key !== 'line' && cells[key] && !(editable && isOpen))
    .map(({ key, label }) => [label, <MaybeLink text={cells[key]!} />]);
  const editable = columns.filter((column) => column.editable);
  const refused = visit.http.var.refusal?.values;
  const back = (
    <a href={`${BASE}/orders/${order.id}${searchOf(visit)}`}>Back to {orderName(order)}</a>
  );
  return (
    <Layout title={`Line ${cells.line}`} actions={back}>
      <div class="columns">
        <Card title="Details" actions={<LineBadge state={state} />}>
          <Facts facts={Object.fromEntries(facts)} />
        </Card>
        {isOpen && (
          <Card title="Update">
            <p class="muted">
              Giving a URL starts the check. Only that check, or checking by hand, delivers a line.{' '}
              {hints[product]}
            </p>
            <Form action={`/orders/${order.id}/lines/${id}${searchOf(visit)}`} stacked>
              <div class="row fields wide">
                {editable.map(({ key, label, choices, input }) => (
                  <Field
                    name={key}
                    label={label}
                    value={cells[key]}
                    type={input && inputTypes[input]}
                    choices={choices && plainChoices(choices)}
                  />
                ))}
              </div>
              {editable.map(({ key }) => (
                <input
                  type="hidden"
                  name={SHOWN + key}
                  value={refused ? textOf(refused, SHOWN + key) : cells[key]}
                />
              ))}
              <button class="primary">Save</button>
            </Form>
          </Card>
        )}
      </div>
    </Layout>
  );
};

const save: Change = async (visit, tx, form) => {
  const orderId = idParam(visit, 'orderId');
  const isTypedOver = (key: string) =>
    !form.has(SHOWN + key) || textOf(form, key) !== textOf(form, SHOWN + key);
  const edits = Object.fromEntries(
    [...form.keys()].filter(isTypedOver).map((key) => [key, textOf(form, key)]),
  );
  const changes = await updateLines(visit.deps, tx, orderId, [idParam(visit, 'lineId')], edits);
  return { ...describeChanges(changes), orderId, next: `/orders/${orderId}${searchOf(visit)}` };
};

export function addLinePage(office: Office) {
  office.get('/orders/:orderId/lines/:lineId', show(linePage));
  office.post('/orders/:orderId/lines/:lineId', act(linePage, save));
}
